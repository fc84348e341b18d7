import { describe, expect, it } from "vitest";
import { requireNotBlocked } from "../../src/blocks/queries";
import { createDirectChat, createTextPayload, getConversation, sendText } from "../support/chats";
import { addMember, createGroupChat, removeMember } from "../support/groups";
import { setUpServer } from "../support/test-server";

const server = await setUpServer();

/** Ana has written to Ben, then blocked him. */
async function createBlockedChat() {
	const chat = await createDirectChat(server);
	await sendText(chat.ana, chat.conversationId, "Hi");
	await chat.ben.waitForEvent("presence");
	await chat.ana.api.put(`/blocks/${chat.ben.id}`);
	return chat;
}

function createGroupWith(owner, user) {
	return owner.api.post("/conversations", { type: "group", title: "Choir", memberIds: [user.id] });
}

describe("a block", () => {
	it.each(["ana", "ben"])("refuses a direct message from %s", async (senderName) => {
		const chat = await createBlockedChat();
		const ack = await chat[senderName].sendRequest("message:send", createTextPayload(chat.conversationId, "Hello?"));
		expect(ack.error.code).toBe("blocked");
	});

	it("refuses a timer change, which would post a message", async () => {
		const { ben, conversationId } = await createBlockedChat();
		const { body } = await ben.api.patch(`/conversations/${conversationId}`, { disappearSeconds: 86_400 });
		expect(body.error.code).toBe("blocked");
	});

	it("drops typing events", async () => {
		const { ana, ben, conversationId } = await createBlockedChat();
		await ben.sendRequest("typing", { conversationId });
		expect(await ana.listEvents("typing")).toEqual([]);
	});

	it("hides that the blocker has read a message", async () => {
		const { ana, ben, conversationId } = await createDirectChat(server);
		const message = await sendText(ben, conversationId, "Hello?");
		await ana.api.put(`/blocks/${ben.id}`);
		await ana.sendRequest("message:status", { conversationId, messageId: message.id, status: "read" });
		expect((await getConversation(ben, conversationId)).lastMessage.status).toBe("delivered");
	});

	it("hides presence", async () => {
		const { ana, ben } = await createBlockedChat();
		expect(await ben.listEvents("presence")).toContainEqual({ userId: ana.id, online: false, lastSeenAt: null });
		expect((await ben.api.get("/presences")).body.presences).toEqual([]);
	});

	it("keeps the blocker out of a new group", async () => {
		const { ana, ben } = await createBlockedChat();
		expect((await createGroupWith(ben, ana)).body.error.code).toBe("member_not_addable");
	});

	it("keeps the blocker out of an existing group", async () => {
		const { ana, ben, conversationId } = await createGroupChat(server);
		await removeMember(ben, conversationId, ben);
		await ben.api.put(`/blocks/${ana.id}`);
		expect((await addMember(ana, conversationId, ben)).body.error.code).toBe("member_not_addable");
	});

	it("makes requireNotBlocked throw", async () => {
		const { ana, ben } = await createBlockedChat();
		await expect(requireNotBlocked(server.context.database, ben.id, [ana.id])).rejects.toMatchObject({
			code: "blocked",
		});
	});

	it("does not silence anyone in a shared group", async () => {
		const { ana, ben, conversationId } = await createGroupChat(server);
		await ana.api.put(`/blocks/${ben.id}`);
		expect((await sendText(ben, conversationId, "Chapter 3?")).body).toBe("Chapter 3?");
	});

	it("is shown only to the blocker", async () => {
		const { ana, ben, conversationId } = await createBlockedChat();
		expect((await ana.api.get("/blocks")).body.users).toMatchObject([{ displayName: "Ben" }]);
		expect((await getConversation(ana, conversationId)).isPeerBlocked).toBe(true);
		expect((await getConversation(ben, conversationId)).isPeerBlocked).toBe(false);
	});

	it.each([
		["ana", true],
		["ben", false],
	])("when %s deletes it, lets messages through: %s", async (userName, isAccepted) => {
		const chat = await createBlockedChat();
		const otherUser = userName === "ana" ? chat.ben : chat.ana;
		await chat[userName].api.delete(`/blocks/${otherUser.id}`);
		const ack = await chat.ben.sendRequest("message:send", createTextPayload(chat.conversationId, "Hello?"));
		expect(ack.ok).toBe(isAccepted);
	});
});

describe("groupAddPolicy", () => {
	it('"nobody" refuses and names the entry of memberIds', async () => {
		const { ana, ben } = await createDirectChat(server);
		await ben.api.patch("/users/me", { groupAddPolicy: "nobody" });
		expect((await createGroupWith(ana, ben)).body.error.fields).toEqual({
			"memberIds.0": "does not allow the caller to add them",
		});
	});

	it.each([
		["ben", 201],
		["ana", 403],
	])('"messaged", set by ben after %s wrote, gives ana %i', async (senderName, expectedStatus) => {
		const chat = await createDirectChat(server);
		await sendText(chat[senderName], chat.conversationId, "Hi");
		await chat.ben.api.patch("/users/me", { groupAddPolicy: "messaged" });
		expect((await createGroupWith(chat.ana, chat.ben)).status).toBe(expectedStatus);
	});
});
