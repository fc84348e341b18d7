import { describe, expect, it } from "vitest";
import { createDirectChat, getConversation, sendNumberedTexts, sendText } from "../support/chats";
import { setUpServer } from "../support/test-server";

const server = await setUpServer();

describe("a long unread history", () => {
	it("stops the unread count at 1,000", async () => {
		const { ana, ben, conversationId } = await createDirectChat(server);
		await sendNumberedTexts(ana, conversationId, 1_005);
		expect((await getConversation(ben, conversationId)).unreadCount).toBe(1_000);
	});

	it("counts unread messages on both sides of sequence 1,000 once", async () => {
		const { ana, ben, conversationId } = await createDirectChat(server);
		await sendNumberedTexts(ben, conversationId, 998);
		await sendNumberedTexts(ana, conversationId, 3);
		expect((await getConversation(ben, conversationId)).unreadCount).toBe(3);
	});

	it("finds a mention beyond the counted messages", async () => {
		const { ana, ben } = await createDirectChat(server);
		const { body: group } = await ana.api.post("/conversations", { type: "group", title: "Crew", memberIds: [ben.id] });
		await ben.api.patch("/users/me", { username: "ben_mentioned" });
		await sendNumberedTexts(ana, group.id, 1_005);
		await sendText(ana, group.id, "Are you in, @ben_mentioned?");
		expect((await getConversation(ben, group.id)).hasUnreadMention).toBe(true);
	});
});
