import { describe, expect, it } from "vitest";
import { createDirectChat, getConversation, listMessages, sendText } from "../support/chats";
import { createGroupChat, listSystemEvents } from "../support/groups";
import { setUpServer } from "../support/test-server";

const server = await setUpServer();

function updateConversation(user, conversationId, changes) {
	return user.api.patch(`/conversations/${conversationId}`, changes);
}

describe("updating a conversation", () => {
	it("renames a group and posts a system message", async () => {
		const { ana, ben, conversationId } = await createGroupChat(server);
		await updateConversation(ana, conversationId, { title: "  Film   club " });
		expect(await getConversation(ben, conversationId)).toMatchObject({
			title: "Film club",
			lastMessage: { systemEvent: { type: "title_changed", title: "Film club" } },
		});
	});

	it("posts nothing when no value changes", async () => {
		const { ana, conversationId } = await createGroupChat(server);
		await updateConversation(ana, conversationId, { title: "Book club", description: "", disappearSeconds: null });
		expect(await listSystemEvents(ana, conversationId)).toEqual([{ type: "group_created" }]);
	});

	it("lets either person of a direct chat set a timer for later messages", async () => {
		const { ana, ben, conversationId } = await createDirectChat(server);
		await updateConversation(ben, conversationId, { disappearSeconds: 86_400 });
		const { createdAt, expiresAt } = await sendText(ana, conversationId, "PIN 8820");
		expect(Date.parse(expiresAt) - Date.parse(createdAt)).toBe(86_400_000);
	});

	it("turns the timer off with null", async () => {
		const { ana, conversationId } = await createDirectChat(server);
		await updateConversation(ana, conversationId, { disappearSeconds: 86_400 });
		await updateConversation(ana, conversationId, { disappearSeconds: null });
		expect((await sendText(ana, conversationId, "Morning")).expiresAt).toBeNull();
	});

	it("is refused to a group member who is not an admin", async () => {
		const { ben, conversationId } = await createGroupChat(server);
		expect((await updateConversation(ben, conversationId, { disappearSeconds: 86_400 })).status).toBe(403);
	});

	it.each([
		["disappearSeconds", 5],
		["title", "Us"],
	])("refuses %s=%s in a direct chat", async (field, value) => {
		const { ana, conversationId } = await createDirectChat(server);
		const { body } = await updateConversation(ana, conversationId, { [field]: value });
		expect(body.error.fields).toHaveProperty(field);
	});
});

it("deleting a group erases it from every member's devices", async () => {
	const { ana, ben, conversationId } = await createGroupChat(server);
	await sendText(ben, conversationId, "Chapter 3?");
	await ana.api.delete(`/conversations/${conversationId}`);
	expect(await ben.listEvents("conversation:remove")).toEqual([{ conversationId }]);
	expect((await ben.api.get("/conversations")).body.conversations).toEqual([]);
});

describe("deleting a direct chat", () => {
	async function createChatDeletedByBen() {
		const { ana, ben, conversationId } = await createDirectChat(server);
		const message = await sendText(ana, conversationId, "Old");
		await ben.sendRequest("message:status", { conversationId, messageId: message.id, status: "read" });
		await ben.api.delete(`/conversations/${conversationId}`);
		return { ana, ben, conversationId };
	}

	it("removes it from the user's list", async () => {
		const { ben } = await createChatDeletedByBen();
		expect((await ben.api.get("/conversations")).body.conversations).toEqual([]);
	});

	it("changes nothing for the other person", async () => {
		const { ana, conversationId } = await createChatDeletedByBen();
		expect(await listMessages(ana, conversationId)).toMatchObject([{ body: "Old", status: "read" }]);
	});

	it("lets the next message bring it back without its history", async () => {
		const { ana, ben, conversationId } = await createChatDeletedByBen();
		await sendText(ana, conversationId, "New");
		expect((await getConversation(ben, conversationId)).unreadCount).toBe(1);
		expect(await listMessages(ben, conversationId)).toMatchObject([{ body: "New" }]);
	});
});

describe("hasUnreadMention", () => {
	it.each([
		["Thanks @BEN_1!", "ben_1", true],
		["你好@ben_2你好", "ben_2", true],
		["Thanks @ben_30", "ben_3", false],
		["Write to info@ben_4.com", "ben_4", false],
		["See example.com/@ben_5", "ben_5", false],
	])("after %j is, for @%s, %s", async (body, username, expectedValue) => {
		const { ana, ben, conversationId } = await createGroupChat(server);
		await ben.api.patch("/users/me", { username });
		await sendText(ana, conversationId, body);
		expect((await getConversation(ben, conversationId)).hasUnreadMention).toBe(expectedValue);
	});
});
