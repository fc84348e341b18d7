import { describe, expect, it } from "vitest";
import { createDirectChat, sendNumberedTexts } from "../support/chats";
import { setUpServer } from "../support/test-server";

const server = await setUpServer();

async function createChatWithMessages(messageCount) {
	const chat = await createDirectChat(server);
	await sendNumberedTexts(chat.ana, chat.conversationId, messageCount);
	return chat;
}

function summarizePage({ messages, ...page }) {
	return { ...page, firstBody: messages[0]?.body, lastBody: messages.at(-1)?.body };
}

describe("history pages", () => {
	it("start with the newest 50 in ascending order", async () => {
		const { ben, conversationId } = await createChatWithMessages(100);
		const { body } = await ben.api.get(`/conversations/${conversationId}/messages`);
		expect(summarizePage(body)).toMatchObject({ firstBody: "51", lastBody: "100", hasMore: true });
	});

	it("continue before a sequence and report the end", async () => {
		const { ben, conversationId } = await createChatWithMessages(100);
		const { body } = await ben.api.get(`/conversations/${conversationId}/messages?beforeSequence=51`);
		expect(summarizePage(body)).toMatchObject({ firstBody: "1", lastBody: "50", hasMore: false });
	});

	it.each(["abc", "-1", "99999999999"])("refuse beforeSequence=%s", async (value) => {
		const { ana, conversationId } = await createDirectChat(server);
		const { body } = await ana.api.get(`/conversations/${conversationId}/messages?beforeSequence=${value}`);
		expect(Object.keys(body.error.fields)).toEqual(["beforeSequence"]);
	});
});

describe("message:sync", () => {
	it("returns the changes after lastSeenId", async () => {
		const { ben, conversationId } = await createChatWithMessages(5);
		const { data } = await ben.sendRequest("message:sync", { conversationId, lastSeenId: 3 });
		expect(summarizePage(data)).toMatchObject({ firstBody: "4", lastBody: "5", nextChangeId: 5, hasMore: false });
	});

	it("ends a full page at the changeId to continue from", async () => {
		const { ben, conversationId } = await createChatWithMessages(201);
		const { data } = await ben.sendRequest("message:sync", { conversationId, lastSeenId: 0 });
		expect(summarizePage(data)).toMatchObject({ firstBody: "1", lastBody: "200", nextChangeId: 200, hasMore: true });
	});
});
