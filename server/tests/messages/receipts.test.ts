import { describe, expect, it } from "vitest";
import { createDirectChat, getConversation, listMessages, sendNumberedTexts } from "../support/chats";
import { setUpServer } from "../support/test-server";

const server = await setUpServer();

async function createChatWithThreeMessages() {
	const chat = await createDirectChat(server);
	return { ...chat, messages: await sendNumberedTexts(chat.ana, chat.conversationId, 3) };
}

function sendStatus(user, { conversationId, id }, status) {
	return user.sendRequest("message:status", { conversationId, messageId: id, status });
}

describe("receipts", () => {
	it("tell the sender how far the recipient has read", async () => {
		const { ana, ben, messages } = await createChatWithThreeMessages();
		await sendStatus(ben, messages[1], "read");
		expect(await ana.listEvents("message:status")).toMatchObject([{ userId: ben.id, status: "read", sequence: 2 }]);
	});

	it("set the status of the sender's messages in a page", async () => {
		const { ana, ben, conversationId, messages } = await createChatWithThreeMessages();
		await sendStatus(ben, messages[0], "read");
		await sendStatus(ben, messages[1], "delivered");
		expect((await listMessages(ana, conversationId)).map((message) => message.status)).toEqual([
			"read",
			"delivered",
			"sent",
		]);
	});

	it("never move backwards", async () => {
		const { ben, conversationId, messages } = await createChatWithThreeMessages();
		await sendStatus(ben, messages[1], "read");
		await sendStatus(ben, messages[0], "read");
		expect(await getConversation(ben, conversationId)).toMatchObject({ lastReadSequence: 2, unreadCount: 1 });
	});

	it.each(["ana", "ben"])("reveal only delivery when %s has read receipts off", async (name) => {
		const chat = await createChatWithThreeMessages();
		await chat[name].api.patch("/users/me", { readReceipts: false });
		await sendStatus(chat.ben, chat.messages[2], "delivered");
		await sendStatus(chat.ben, chat.messages[2], "read");
		expect(await chat.ana.listEvents("message:status")).toMatchObject([{ status: "delivered" }]);
		expect(await getConversation(chat.ana, chat.conversationId)).toMatchObject({
			lastMessage: { status: "delivered" },
			receipts: [{ deliveredSequence: 3, readSequence: 0 }],
		});
	});
});
