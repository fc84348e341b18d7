import { getButton, getChatRow, getComposer, getMessage, longPress, sendText, startChat } from "../support/chat";
import { expect, test } from "../support/fixtures";
import { createGroup, openChatInfo } from "../support/groups";

test("a mention in a new group marks the chat, and reading it is counted", async ({ openSignedInDevice }) => {
	const [alex, maya] = [await openSignedInDevice("alex"), await openSignedInDevice("maya")];
	await createGroup(alex, "group", "Choir", ["maya"]);
	await getComposer(alex).pressSequentially("Ready, @oka");
	await getButton(alex, "Mention Maya Okafor").click();
	await getButton(alex, "Send").click();

	await getChatRow(maya, "Choir.*Mentions you, Alex: Ready, @maya").click();
	await expect(getMessage(maya, "Ready, @maya")).toContainText("Alex Lindqvist");
	await expect(getMessage(alex, "Ready, @maya")).toContainText("Read by 1");
});

test("an owner who leaves hands the group over", async ({ openSignedInDevice }) => {
	const [alex, maya] = [await openSignedInDevice("alex"), await openSignedInDevice("maya")];
	await createGroup(alex, "group", "Choir", ["maya"]);
	await openChatInfo(alex, "Choir");
	await getButton(alex, "Leave group").click();
	await getButton(alex.getByRole("alertdialog"), "Leave group").click();

	await expect(alex.getByText("No chats yet")).toBeVisible();
	await expect(getChatRow(maya, "Choir")).toContainText("Ownership passed to you");
});

test("an invite link sent in a chat subscribes its recipient to the channel", async ({ openSignedInDevice }) => {
	const [alex, maya] = [await openSignedInDevice("alex"), await openSignedInDevice("maya")];
	await createGroup(alex, "channel", "Notices", []);
	await openChatInfo(alex, "Notices");
	await getButton(alex, "Invite link").click();
	await getButton(alex, "Create link").click();
	const url = await alex.getByText("/join/").innerText();

	await startChat(maya, "alex");
	await sendText(maya, url);
	await maya.getByRole("link", { name: url }).click();
	await getButton(maya, "Join channel").click();
	await expect(maya.getByText("Only admins can post in this channel.")).toBeVisible();
});

test("reporting and blocking a sender stops their messages until they are unblocked", async ({
	openSignedInDevice,
}) => {
	const [alex, maya] = [await openSignedInDevice("alex"), await openSignedInDevice("maya")];
	await startChat(alex, "maya");
	await sendText(alex, "You won a prize");
	await getChatRow(maya, "Alex").click();
	await longPress(getMessage(maya, "You won a prize").getByText("You won a prize"));
	await maya.getByText("Report", { exact: true }).click();
	await maya.getByRole("radio", { name: "Spam or scam" }).click();
	await maya.getByRole("switch", { name: "Also block Alex Lindqvist" }).click();
	await getButton(maya, "Send report").click();
	await expect(maya.getByText("You blocked Alex Lindqvist.")).toBeVisible();

	await sendText(alex, "Hello?");
	await expect(getMessage(alex, "Hello?")).toContainText("You can't contact this person.");

	await getButton(maya, "Unblock").click();
	await getComposer(maya).waitFor();
	await alex.getByText("Tap to retry").click();
	await expect(getMessage(maya, "Hello?")).toBeVisible();
});
