import { describe, expect, it } from "vitest";
import { createDirectChat, sendText } from "../support/chats";
import { connectSocket } from "../support/socket-client";
import { setUpServer } from "../support/test-server";

const server = await setUpServer();

async function listPresences(user) {
	return (await user.api.get("/presences")).body.presences;
}

async function createChatWhereAnaWrote() {
	const chat = await createDirectChat(server);
	await sendText(chat.ana, chat.conversationId, "Hi");
	return chat;
}

describe("presence", () => {
	it("is revealed by writing to someone, not by being written to", async () => {
		const { ana, ben } = await createChatWhereAnaWrote();
		expect(await listPresences(ben)).toMatchObject([{ userId: ana.id, online: true }]);
		expect(await listPresences(ana)).toEqual([]);
	});

	it("turns into a last-seen time at disconnect", async () => {
		const { ana, ben } = await createChatWhereAnaWrote();
		ana.socket.disconnect();
		expect((await ben.waitForEvent("presence", (presence) => !presence.online)).lastSeenAt).toMatch(/^\d{4}-.+Z$/);
	});

	it("stays online while any device is in the foreground", async () => {
		const { ana, ben } = await createChatWhereAnaWrote();
		await connectSocket(server, ana);
		await ana.sendRequest("presence", { online: false });
		expect(await listPresences(ben)).toMatchObject([{ online: true }]);
	});

	it("is blank when the user hides last seen", async () => {
		const { ana, ben } = await createChatWhereAnaWrote();
		await ana.api.patch("/users/me", { showLastSeen: false });
		expect(await listPresences(ben)).toEqual([{ userId: ana.id, online: false, lastSeenAt: null }]);
	});
});

describe("typing", () => {
	it("reaches the other member", async () => {
		const { ana, ben, conversationId } = await createChatWhereAnaWrote();
		ana.socket.emit("typing", { conversationId });
		expect(await ben.waitForEvent("typing")).toEqual({ conversationId, userId: ana.id });
	});
});
