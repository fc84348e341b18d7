import { createConnectedUser } from "./chats";

export function getTimeInMinutes(minutes) {
	return new Date(Date.now() + minutes * 60_000).toISOString();
}

export function scheduleMeeting(host, fields = {}) {
	return host.api.post("/meetings", {
		title: "Budget review",
		startAt: getTimeInMinutes(0),
		durationMin: 30,
		...fields,
	});
}

/** Ana has invited Ben, but not Cleo. */
export async function createScheduledMeeting(server, { plan = "pro", ...fields } = {}) {
	const [ana, ben, cleo] = await Promise.all([
		createConnectedUser(server, { displayName: "Ana", plan }),
		createConnectedUser(server, { displayName: "Ben" }),
		createConnectedUser(server, { displayName: "Cleo" }),
	]);
	const { body: meeting } = await scheduleMeeting(ana, { inviteeIds: [ben.id], ...fields });
	return { ana, ben, cleo, meeting, path: `/meetings/${meeting.id}`, linkPath: `/meeting-links/${meeting.linkCode}` };
}

export async function getErrorCode(request) {
	return (await request).body.error?.code;
}
