import { expect, test } from "vitest";
import { deleteExpiredMessages } from "../../src/expiry/jobs";
import { getConversation, listMessages, sendText } from "../support/chats";
import { dumpDatabase } from "../support/database-dump";
import { addMember, createGroupChat, removeMember } from "../support/groups";
import { setUpServer } from "../support/test-server";
import { signInAgain } from "../support/users";

const server = await setUpServer();
const DAY_SECONDS = 86_400;

async function createTimedChat() {
	const chat = await createGroupChat(server);
	await sendText(chat.ana, chat.conversationId, "Before the timer");
	await chat.ana.api.patch(`/conversations/${chat.conversationId}`, { disappearSeconds: DAY_SECONDS });
	return { ...chat, message: await sendText(chat.ana, chat.conversationId, "PIN 8820") };
}

test("no endpoint returns an expired message before the job runs", async () => {
	const { ben, conversationId } = await createTimedChat();
	server.clock.advanceSeconds(DAY_SECONDS);
	const device = await signInAgain(server, ben);
	const responses = [
		await listMessages(device, conversationId),
		await getConversation(device, conversationId),
		(await device.api.get("/messages/search?query=pin")).body.messages,
		(await ben.sendRequest("message:sync", { conversationId, lastSeenId: 0 })).data,
	];
	expect(responses).not.toContain(undefined);
	expect(JSON.stringify(responses)).not.toContain("PIN 8820");
});

test("the job removes an expired message from the database", async () => {
	await createTimedChat();
	server.clock.advanceSeconds(DAY_SECONDS);
	await deleteExpiredMessages(server.context);
	expect(await dumpDatabase(server)).not.toContain("PIN 8820");
});

test("the job keeps messages that have not expired or have no timer", async () => {
	const { ben, conversationId } = await createTimedChat();
	server.clock.advanceSeconds(DAY_SECONDS - 600);
	await deleteExpiredMessages(server.context);
	const messages = await listMessages(await signInAgain(server, ben), conversationId);
	expect(messages.flatMap(({ body }) => body ?? [])).toEqual(["Before the timer", "PIN 8820"]);
});

test("members are told which messages expired", async () => {
	const { ben, conversationId, message } = await createTimedChat();
	server.clock.advanceSeconds(DAY_SECONDS);
	await deleteExpiredMessages(server.context);
	expect(await ben.waitForEvent("message:expire")).toEqual({ conversationId, messageIds: [message.id] });
});

test("a member is not told of messages from before they joined", async () => {
	const { ana, cleo, conversationId } = await createTimedChat();
	await removeMember(ana, conversationId, cleo);
	await addMember(ana, conversationId, cleo);
	const laterMessage = await sendText(ana, conversationId, "Welcome");
	server.clock.advanceSeconds(DAY_SECONDS);
	await deleteExpiredMessages(server.context);
	expect(await cleo.waitForEvent("message:expire")).toEqual({ conversationId, messageIds: [laterMessage.id] });
});
