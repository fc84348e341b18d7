import { afterAll, expect, test } from "vitest";
import { startDevServer } from "../../../dev/server/dev-server";
import { getConversationRoom } from "../../src/core/rooms";
import { sendText } from "../support/chats";
import { addMember, createGroupChat, removeMember } from "../support/groups";
import { createHttpClient } from "../support/http-client";
import { setUpServer } from "../support/test-server";

const server = await setUpServer();
const { DATABASE_URL, MEDIA_DIRECTORY } = server.context.config;
/** Without Redis, none of this server's broadcasts reach `server`, as if it crashed after each commit. */
const isolatedServer = await startDevServer({ DATABASE_URL, MEDIA_DIRECTORY, PORT: "0", LOG_LEVEL: "silent" });
afterAll(isolatedServer.stop);

function switchToIsolatedServer(user) {
	return { api: createHttpClient(isolatedServer, user.accessToken) };
}

/** Ben is removed, and his socket is in the room as if the revocation were still on its way. */
async function createDelayedRevocation(type) {
	const chat = await createGroupChat(server, { type });
	await removeMember(switchToIsolatedServer(chat.ana), chat.conversationId, chat.ben);
	await chat.ben.waitForEvent("conversation:remove");
	const { database, io } = server.context;
	await expect.poll(() => database.totalCount - database.idleCount).toBe(0);
	io.in(chat.ben.socket.id).socketsJoin(getConversationRoom(chat.conversationId));
	return chat;
}

test("a removal reaches the member's socket through the database alone", async () => {
	const { ana, ben, conversationId } = await createGroupChat(server);
	await removeMember(switchToIsolatedServer(ana), conversationId, ben);
	expect(await ben.waitForEvent("conversation:remove")).toEqual({ conversationId });
});

test("a sign-out closes the device's socket through the database alone", async () => {
	const { ben } = await createGroupChat(server);
	await switchToIsolatedServer(ben).api.post("/auth/signout", { refreshToken: ben.refreshToken });
	await expect.poll(() => ben.socket.connected).toBe(false);
});

test.each(["group", "channel"])("a new %s message skips a removed member who is still in the room", async (type) => {
	const { ana, ben, conversationId } = await createDelayedRevocation(type);
	await sendText(ana, conversationId, "Secret");
	expect(JSON.stringify(await ben.listEvents("message:new"))).not.toContain("Secret");
});

test("an edit skips a removed member who is still in the room", async () => {
	const { ana, ben, conversationId } = await createDelayedRevocation("group");
	const { id: messageId } = await sendText(ana, conversationId, "Secret");
	await ana.sendRequest("message:edit", { messageId, body: "Edited secret" });
	expect(await ben.listEvents("message:update")).toEqual([]);
});

test("a member who is added again at once receives messages", async () => {
	const { ana, ben, conversationId } = await createGroupChat(server);
	await removeMember(ana, conversationId, ben);
	await addMember(ana, conversationId, ben);
	await sendText(ana, conversationId, "Welcome back");
	expect(await ben.waitForEvent("message:new", ({ kind }) => kind === "text")).toMatchObject({ body: "Welcome back" });
});
