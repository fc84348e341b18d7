import { randomUUID } from "node:crypto";
import { describe, expect, it } from "vitest";
import { createConnectedUser, createDirectChat, createTextPayload, getConversation, sendText } from "../support/chats";
import { setUpServer } from "../support/test-server";
import { createTestUser } from "../support/users";

const server = await setUpServer();

describe("direct conversation", () => {
	it("is one conversation when both people create it at once", async () => {
		const [ana, ben] = [await createTestUser(server), await createTestUser(server)];
		const [first, second] = await Promise.all([
			ana.api.post("/conversations", { type: "direct", memberIds: [ben.id] }),
			ben.api.post("/conversations", { type: "direct", memberIds: [ana.id] }),
		]);
		expect(second).toMatchObject({ status: 201, body: { id: first.body.id } });
	});

	it("is refused for an unknown user", async () => {
		const ana = await createTestUser(server);
		expect((await ana.api.post("/conversations", { type: "direct", memberIds: [randomUUID()] })).status).toBe(404);
	});

	it("is not listed for the other person while it is empty", async () => {
		const { ben } = await createDirectChat(server);
		expect((await ben.api.get("/conversations")).body.conversations).toEqual([]);
	});

	it("is listed with its peer, last message and unread count", async () => {
		const { ana, ben, conversationId } = await createDirectChat(server);
		await sendText(ana, conversationId, "Lunch?");
		await sendText(ana, conversationId, "Noon");
		expect((await ben.api.get("/conversations")).body.conversations).toMatchObject([
			{ peer: { displayName: "Ana" }, lastMessage: { body: "Noon" }, unreadCount: 2, lastChangeId: 2 },
		]);
	});

	it("keeps pin and mute per member", async () => {
		const { ana, ben, conversationId } = await createDirectChat(server);
		await sendText(ana, conversationId, "Hi");
		await ana.api.patch(`/conversations/${conversationId}/membership`, { pinned: true, muted: true });
		expect(await getConversation(ana, conversationId)).toMatchObject({ pinned: true, muted: true });
		expect(await getConversation(ben, conversationId)).toMatchObject({ pinned: false, muted: false });
	});
});

describe("a non-member", () => {
	async function createChatWithOutsider() {
		const chat = await createDirectChat(server);
		const outsider = await createConnectedUser(server);
		return { ...chat, outsider, message: await sendText(chat.ana, chat.conversationId, "Gate code 4471") };
	}

	it.each([
		["get", "", undefined],
		["get", "/messages", undefined],
		["patch", "/membership", { muted: true }],
	])("is refused %s /conversations/:id%s", async (method, suffix, body) => {
		const { outsider, conversationId } = await createChatWithOutsider();
		expect((await outsider.api[method](`/conversations/${conversationId}${suffix}`, body)).body.error.code).toBe(
			"not_member",
		);
	});

	it.each(["message:send", "message:sync", "message:status", "typing"])("is refused %s", async (eventName) => {
		const { outsider, conversationId, message } = await createChatWithOutsider();
		const payload = {
			...createTextPayload(conversationId, "Hi"),
			lastSeenId: 0,
			messageId: message.id,
			status: "read",
		};
		expect((await outsider.sendRequest(eventName, payload)).error.code).toBe("not_member");
	});

	it("receives no message events", async () => {
		const { outsider } = await createChatWithOutsider();
		expect(await outsider.listEvents("message:new")).toEqual([]);
	});
});
