import { expect, onTestFinished, test, vi } from "vitest";
import { createDirectChat, createTextPayload, sendNumberedTexts, sendText } from "../support/chats";
import { createGroupChat } from "../support/groups";
import { listMessagePushes, moveToBackground, registerPushToken } from "../support/push";
import { setUpServer } from "../support/test-server";

const server = await setUpServer();

async function listBodies(token) {
	return (await listMessagePushes(server, token)).map(({ alert }) => alert.body);
}

test("a recipient in the background gets the sender, text, badge and route", async () => {
	const { ana, ben, conversationId } = await createDirectChat(server);
	const token = await moveToBackground(ben);
	await sendText(ana, conversationId, "Train at 6");
	expect(await listMessagePushes(server, token)).toMatchObject([
		{ alert: { title: "Ana", body: "Train at 6" }, badgeCount: 1, data: { route: `/chat/${conversationId}` } },
	]);
});

test.each([
	["group", "Ana: Hello"],
	["channel", "Hello"],
])("a %s message is titled with its conversation", async (type, expectedBody) => {
	const { ana, ben, conversationId } = await createGroupChat(server, { type });
	const token = await moveToBackground(ben);
	await sendText(ana, conversationId, "Hello");
	expect(await listMessagePushes(server, token)).toMatchObject([{ alert: { title: "Book club", body: expectedBody } }]);
});

test("a repeated send makes one notification", async () => {
	const { ana, ben, conversationId } = await createDirectChat(server);
	const token = await moveToBackground(ben);
	const payload = createTextPayload(conversationId, "Train at 6");
	await ana.sendRequest("message:send", payload);
	await ana.sendRequest("message:send", payload);
	expect(await listBodies(token)).toEqual(["Train at 6"]);
});

test("the sender is not notified", async () => {
	const { ana, conversationId } = await createDirectChat(server);
	const token = await moveToBackground(ana);
	await sendText(ana, conversationId, "Hello");
	expect(await listBodies(token)).toEqual([]);
});

test("a recipient with the app open is not notified", async () => {
	const { ana, ben, conversationId } = await createDirectChat(server);
	const token = await registerPushToken(ben);
	await sendText(ana, conversationId, "Hello");
	expect(await listBodies(token)).toEqual([]);
});

test("a recipient whose connection ends before the message is delivered is notified", async () => {
	const { ana, ben, conversationId } = await createDirectChat(server);
	const token = await registerPushToken(ben);
	await sendText(ana, conversationId, "Hello");
	await server.context.messageNotifier.flushQueue();
	ben.socket.disconnect();
	await expect.poll(() => listBodies(token), { timeout: 20_000 }).toEqual(["Hello"]);
});

test("messages to online recipients cost no query each", async () => {
	const { ana, ben, conversationId } = await createDirectChat(server);
	await registerPushToken(ben);
	const querySpy = vi.spyOn(server.context.database, "query");
	onTestFinished(() => querySpy.mockRestore());
	await sendNumberedTexts(ana, conversationId, 1000);
	await server.context.messageNotifier.flushQueue();
	expect(querySpy.mock.calls.length).toBeLessThan(200);
});

test("a muted group announces only mentions", async () => {
	const { ana, ben, conversationId } = await createGroupChat(server);
	await ben.api.patch(`/conversations/${conversationId}/membership`, { muted: true });
	const token = await moveToBackground(ben);
	await sendText(ana, conversationId, "Hello");
	await sendText(ana, conversationId, `@${ben.username} yours?`);
	expect(await listBodies(token)).toEqual([`Ana: @${ben.username} yours?`]);
});

test("a blocked sender's group message is not announced", async () => {
	const { ana, ben, conversationId } = await createGroupChat(server);
	await ben.api.put(`/blocks/${ana.id}`);
	const token = await moveToBackground(ben);
	await sendText(ana, conversationId, "Hello");
	expect(await listBodies(token)).toEqual([]);
});

test("a disappearing message is announced without its text", async () => {
	const { ana, ben, conversationId } = await createDirectChat(server);
	await ana.api.patch(`/conversations/${conversationId}`, { disappearSeconds: 86_400 });
	const token = await moveToBackground(ben);
	await sendText(ana, conversationId, "Room 412");
	expect(await listBodies(token)).toEqual(["Disappearing message"]);
});

test("a 3D emoji is announced in its Unicode form", async () => {
	const { ana, ben, conversationId } = await createDirectChat(server);
	const token = await moveToBackground(ben);
	await sendText(ana, conversationId, "Nice 🔥\ufe0d");
	expect(await listBodies(token)).toEqual(["Nice 🔥"]);
});

test("deleting a message withdraws its notification", async () => {
	const { ana, ben, conversationId } = await createDirectChat(server);
	const token = await moveToBackground(ben);
	const message = await sendText(ana, conversationId, "Wrong chat");
	await server.context.messageNotifier.flushQueue();
	await ana.sendRequest("message:delete", { messageId: message.id, deleteScope: "everyone" });
	await expect
		.poll(() => server.fakes.push.listPushes(token).at(-1).data, { timeout: 20_000 })
		.toEqual({ type: "dismiss", tag: message.id });
});
