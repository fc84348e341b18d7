import { randomUUID } from "node:crypto";
import { describe, expect, it } from "vitest";
import { createConnectedUser, createDirectChat, getConversation, listMessages, sendText } from "../support/chats";
import { addMember, createGroupChat, removeMember } from "../support/groups";
import { connectSocket } from "../support/socket-client";
import { setUpServer } from "../support/test-server";
import { signInAgain } from "../support/users";

const server = await setUpServer();
const HOUR = 3600;

async function reconnectAfterHours(user, hourCount) {
	server.clock.advanceSeconds(hourCount * HOUR);
	return connectSocket(server, await signInAgain(server, user));
}

const editMessage = (user, { id }, body) => user.sendRequest("message:edit", { messageId: id, body });
const deleteMessage = (user, { id }, deleteScope) => user.sendRequest("message:delete", { messageId: id, deleteScope });

describe("message:edit", () => {
	it("broadcasts the new text under the next changeId", async () => {
		const { ana, ben, conversationId } = await createDirectChat(server);
		await editMessage(ana, await sendText(ana, conversationId, "Train at 6"), "Train at 7");
		expect(await ben.waitForEvent("message:update")).toMatchObject({
			body: "Train at 7",
			sequence: 1,
			changeId: 2,
			editedAt: expect.any(String),
		});
	});

	it("refuses anyone but the sender, without consuming a changeId", async () => {
		const { ana, ben, conversationId } = await createGroupChat(server);
		const ack = await editMessage(ana, await sendText(ben, conversationId, "Train at 6"), "Train at 7");
		expect([ack.error.code, (await getConversation(ana, conversationId)).lastChangeId]).toEqual(["forbidden", 2]);
	});

	it.each([
		[47, true],
		[49, false],
	])("after %i hours gives ok=%s", async (hourCount, expectedOk) => {
		const { ana, conversationId } = await createDirectChat(server);
		const message = await sendText(ana, conversationId, "Train at 6");
		expect((await editMessage(await reconnectAfterHours(ana, hourCount), message, "Train at 7")).ok).toBe(expectedOk);
	});

	it("refuses a deleted message", async () => {
		const { ana, conversationId } = await createDirectChat(server);
		const message = await sendText(ana, conversationId, "Train at 6");
		await deleteMessage(ana, message, "everyone");
		expect((await editMessage(ana, message, "Train at 7")).error.code).toBe("message_gone");
	});

	it("refuses a sender who was removed", async () => {
		const { ana, ben, conversationId } = await createGroupChat(server);
		const message = await sendText(ben, conversationId, "Train at 6");
		await removeMember(ana, conversationId, ben);
		expect((await editMessage(ben, message, "Train at 7")).error.code).toBe("not_found");
	});

	it("refuses a blocked sender", async () => {
		const { ana, ben, conversationId } = await createDirectChat(server);
		const message = await sendText(ana, conversationId, "Train at 6");
		await ben.api.put(`/blocks/${ana.id}`);
		expect((await editMessage(ana, message, "Answer me")).error.code).toBe("blocked");
	});

	it("sends nothing to a member who joined after the message", async () => {
		const { ana, conversationId } = await createGroupChat(server);
		const message = await sendText(ana, conversationId, "Train at 6");
		const dana = await createConnectedUser(server);
		await addMember(ana, conversationId, dana);
		await editMessage(ana, message, "Train at 7");
		expect(await dana.listEvents("message:update")).toEqual([]);
	});
});

describe("delete for everyone", () => {
	it("erases the text, pin and reactions", async () => {
		const { ana, ben, conversationId } = await createDirectChat(server);
		const message = await sendText(ana, conversationId, "Gate code 4471");
		await ben.sendRequest("message:pin", { messageId: message.id, pinned: true });
		await ben.sendRequest("reaction:set", { messageId: message.id, emojiCode: "👍" });
		await deleteMessage(ana, message, "everyone");
		expect(await listMessages(ben, conversationId)).toMatchObject([
			{ deleted: true, body: null, pinned: false, reactions: [], ownReaction: null },
		]);
	});

	it.each([
		[47, true],
		[49, false],
	])("by the sender after %i hours gives ok=%s", async (hourCount, expectedOk) => {
		const { ana, conversationId } = await createDirectChat(server);
		const message = await sendText(ana, conversationId, "Gate code 4471");
		expect((await deleteMessage(await reconnectAfterHours(ana, hourCount), message, "everyone")).ok).toBe(expectedOk);
	});

	it("is open to an admin at any time", async () => {
		const { ana, ben, conversationId } = await createGroupChat(server);
		const message = await sendText(ben, conversationId, "Spam");
		expect((await deleteMessage(await reconnectAfterHours(ana, 500), message, "everyone")).ok).toBe(true);
	});

	it("refuses another member", async () => {
		const { ben, cleo, conversationId } = await createGroupChat(server);
		const ack = await deleteMessage(cleo, await sendText(ben, conversationId, "Hello"), "everyone");
		expect(ack.error.code).toBe("forbidden");
	});

	it("refuses a system message", async () => {
		const { ana, conversationId } = await createGroupChat(server);
		const [systemMessage] = await listMessages(ana, conversationId);
		expect((await deleteMessage(ana, systemMessage, "everyone")).error.code).toBe("forbidden");
	});

	it("stays open to a blocked sender", async () => {
		const { ana, ben, conversationId } = await createDirectChat(server);
		const message = await sendText(ana, conversationId, "Gate code 4471");
		await ben.api.put(`/blocks/${ana.id}`);
		expect((await deleteMessage(ana, message, "everyone")).ok).toBe(true);
	});
});

describe("delete for me", () => {
	it("hides the message from that user only", async () => {
		const { ana, ben, conversationId } = await createDirectChat(server);
		await deleteMessage(ben, await sendText(ana, conversationId, "Hello"), "me");
		expect(await listMessages(ben, conversationId)).toEqual([]);
		expect(await listMessages(ana, conversationId)).toMatchObject([{ body: "Hello" }]);
	});

	it("stops later changes from reaching that user", async () => {
		const { ana, ben, conversationId } = await createDirectChat(server);
		const message = await sendText(ana, conversationId, "Hello");
		await deleteMessage(ben, message, "me");
		await editMessage(ana, message, "Hello again");
		expect(await ben.listEvents("message:update")).toEqual([]);
	});
});

describe("message:cancel", () => {
	it("deletes the stored message for everyone", async () => {
		const { ana, ben, conversationId } = await createDirectChat(server);
		const { clientId } = await sendText(ana, conversationId, "Wrong chat");
		await ana.sendRequest("message:cancel", { clientId });
		expect(await listMessages(ben, conversationId)).toMatchObject([{ deleted: true, body: null }]);
	});

	it("ignores another user's clientId", async () => {
		const { ana, ben, conversationId } = await createDirectChat(server);
		const { clientId } = await sendText(ana, conversationId, "Hello");
		await ben.sendRequest("message:cancel", { clientId });
		expect(await listMessages(ben, conversationId)).toMatchObject([{ body: "Hello" }]);
	});

	it("accepts a clientId that was never stored", async () => {
		const ana = await createConnectedUser(server);
		expect((await ana.sendRequest("message:cancel", { clientId: randomUUID() })).ok).toBe(true);
	});
});
