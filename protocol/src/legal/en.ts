export const legal = {
	privacy: {
		title: "Privacy Policy",
		sections: {
			sale: {
				heading: "Your data is never sold",
				body: "Tern has no advertising and no tracking. We use your data only to run the features you use.",
			},
			account: {
				heading: "Your account",
				body: "We keep your name, username, email or phone number, country, time zone and settings, and a hash of your password. Other people see your name and username, never your email or number.",
			},
			calls: {
				heading: "Your calls",
				body: "Calls are encrypted between your phone and our server, not end to end, and are not recorded. We keep who took part, when and for how long. To ring your phone, we send the caller's or group's name through Apple's or Google's push service.",
			},
			meetings: {
				heading: "Your meetings",
				body: "We keep a meeting's title, time and members. If its host can record, you are told before you join, and a banner shows during recording. Recorded speech is sent to our transcription service, and the transcript, with speakers' names, to Juno's model host. The host and invitees can open the recording, transcript and summary until the host deletes the meeting. Deleting your account deletes the meetings you hosted and your lines in every transcript; other hosts keep their recordings and summaries.",
			},
			messages: {
				heading: "Your messages",
				body: "Messages are encrypted on their way to our server and where they are stored on your phone. They are kept on the server so that all your devices stay in sync. A message you schedule waits there until it is sent or you delete it. Chats are not end-to-end encrypted.",
			},
			media: {
				heading: "Photos, videos and files",
				body: "Location and other camera details are removed from photos and videos before anyone receives them. Anything you send as a file stays exactly as it is. We delete an attachment when the last message that uses it is deleted or disappears. Anyone on Tern can see your profile photo.",
			},
			assistant: {
				heading: "Juno",
				body: "Juno is off until you agree to use it. Your question, its context, your name, language and time zone, and any chat messages you choose to share then pass through our server to an AI model host. So do the titles and times of your open tasks and two days of your calendar when you ask about your day, and a voice message when you transcribe it. We don't store or log them in readable form, unless you report a reply. Your topics are stored encrypted with a key that only your phones have. Speech becomes text on your phone where it can, and otherwise through your phone's speech service. You can turn Juno off in Settings.",
			},
			contacts: {
				heading: "Your contacts",
				body: "If you allow it, the phone numbers in your address book are sent to our server to find people you know. They are compared and then discarded. Names never leave your phone.",
			},
			reports: {
				heading: "Blocks and reports",
				body: "We keep the list of people you block. When someone reports a message or one of Juno's replies, we keep a copy of its text so that we can review it, even if the original is deleted.",
			},
			notifications: {
				heading: "Notifications",
				body: "Notifications reach your phone through Apple or Google, with the sender's name and the start of the message. Turn off previews in Settings to leave both out. The text of a disappearing message is never included.",
			},
			planner: {
				heading: "Your tasks and calendars",
				body: "Tasks are kept on the server so that all your devices stay in sync. If you connect Google or Outlook, we keep your account's address, its access tokens in encrypted form, and the titles and times of its events, and we send it the titles and deadlines of your tasks. Disconnecting erases what we kept. Other events in your phone's calendar leave it only when you ask Juno about your day or use “Find a time”, and we don't keep them. If you share your free and busy times, people in your groups and people you have written to can find out when you are free, but never what your events are.",
			},
			billing: {
				heading: "Your plan and team",
				body: "Apple or Google takes your payment and gets a random identifier for your account. We keep your subscription's status and never see your payment details. If you join a team, its admin sees the team's total messages, call minutes and meetings, never their content or who they were with.",
			},
			activity: {
				heading: "Your activity",
				body: "Only people you have written to directly can see when you are online. You can turn off last seen and read receipts in Settings.",
			},
			crashes: {
				heading: "Devices and crash reports",
				body: "We keep the model and system version of each phone you are signed in on. If Tern fails, a report goes to Firebase Crashlytics, a Google service, with those details, an installation ID and where the failure happened. It never holds messages or names. You can turn reports off in Settings.",
			},
			deletion: {
				heading: "Exporting and deleting",
				body: "You can export your data or delete your account in Settings. Deleting erases your profile, messages and their forwarded copies, files, Juno topics, meetings and tasks straight away. Other people see empty messages from “Deleted account”. They keep the recordings and summaries of meetings they hosted, tasks they made from your messages, and anything they copied or saved.",
			},
			retention: {
				heading: "How long we keep it",
				body: "We keep your data while you have an account. Signing out erases it from your phone. Our logs hold no messages, email addresses or phone numbers.",
			},
		},
	},
	terms: {
		title: "Terms of Service",
		sections: {
			eligibility: {
				heading: "Who can use Tern",
				body: "You must be at least 13, or older where your country's law requires it. Keep your password to yourself: you are responsible for what is done with your account.",
			},
			content: {
				heading: "Your content",
				body: "What you write and share is yours. You allow us to store it and deliver it to the people you choose, and nothing more.",
			},
			conduct: {
				heading: "What isn't allowed",
				body: "We don't tolerate abuse or objectionable content. Don't use Tern to harass, threaten, defraud or impersonate anyone, to send spam, to exploit children or to share anything illegal. We may suspend accounts that do.",
			},
			subscriptions: {
				heading: "Subscriptions",
				body: "Pro and Business renew every month until you cancel in the App Store or Google Play, which also handle refunds. Deleting the app or your account doesn't cancel them. Unlimited Juno messages are subject to fair use of 1,000 a day.",
			},
			emergencies: {
				heading: "No emergency calls",
				body: "Tern cannot reach emergency services. Use your phone's own dialler.",
			},
			availability: {
				heading: "The service",
				body: "We work to keep Tern available but can't promise that it always will be. As far as the law allows, it is provided as it is. You can stop using it at any time.",
			},
		},
	},
};
