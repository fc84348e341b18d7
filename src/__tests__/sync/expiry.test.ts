import { editMessage } from "@/src/actions/message-changes";
import { registerCleanup } from "../support/cleanup";
import { createDirectChat, relaunchApp, sendTexts, waitForCachedBodies } from "../support/test-client";
import { setUpServer } from "../support/test-server";
import { waitUntil } from "../support/wait-until";

const server = setUpServer();
const DAY_MS = 86_400_000;
const readSystemTime = Date.now;
/** The null body is the system message about the timer. */
const ALL_BODIES = ["Hello", null, "PIN 8820"];
const REMAINING_BODIES = ["Hello", null];

function setDeviceClockOffset(offsetMs) {
	const spy = jest.spyOn(Date, "now").mockImplementation(() => readSystemTime() + offsetMs);
	registerCleanup(() => spy.mockRestore());
}

/** Ben has two unread messages, of which the second disappears. */
async function createTimedChat(dayCount = 1) {
	const { ana, ben, conversationId } = await createDirectChat(server);
	await sendTexts(ana, conversationId, ["Hello"]);
	await ana.client.api.patch(`/conversations/${conversationId}`, { disappearSeconds: dayCount * 86_400 });
	const [message] = await sendTexts(ana, conversationId, ["PIN 8820"]);
	await waitForCachedBodies(ben, conversationId, ALL_BODIES);
	await waitUntil(() => expect(ben.client.stores.conversations.get(conversationId).unreadCount).toBe(2));
	await ben.client.syncQueue.runTask(() => ben.client.stores.persister.saveAllStores());
	return { ana, ben, conversationId, message };
}

test("an offline device erases a message when its timer fires", async () => {
	const { ben, conversationId, message } = await createTimedChat();
	ben.setOnline(false);
	setDeviceClockOffset(Date.parse(message.expiresAt) - Date.now() - 300);
	await relaunchApp(ben);
	await waitForCachedBodies(ben, conversationId, REMAINING_BODIES);
});

test("the preview and unread count are correct as soon as the app launches offline", async () => {
	const { ben, conversationId } = await createTimedChat();
	ben.setOnline(false);
	setDeviceClockOffset(2 * DAY_MS);
	await relaunchApp(ben);
	expect(ben.client.stores.conversations.get(conversationId)).toMatchObject({
		lastMessage: { kind: "system" },
		unreadCount: 1,
	});
});

test("a chat that nobody opens is erased on disk", async () => {
	const { ben, conversationId } = await createTimedChat();
	ben.setOnline(false);
	setDeviceClockOffset(2 * DAY_MS);
	await relaunchApp(ben);
	await ben.client.stores.persister.saveAllStores();
	const { store } = await ben.client.stores.persister.openStore(`messages/${conversationId}`);
	expect(store.getJson()).toContain("Hello");
	expect(store.getJson()).not.toContain("PIN 8820");
});

test("a pending edit is erased with its message", async () => {
	const { ana, message } = await createTimedChat();
	ana.setOnline(false);
	await editMessage(ana.client, message, "PIN 8821");
	setDeviceClockOffset(2 * DAY_MS);
	ana.setForeground(true);
	await waitUntil(() => expect(ana.client.stores.pendingChanges.getAll()).toEqual([]));
});

test("the preview of a chat without a shard is erased", async () => {
	const { ben, conversationId } = await createTimedChat();
	ben.setOnline(false);
	await ben.client.stores.messageCache.deleteShard(conversationId);
	setDeviceClockOffset(2 * DAY_MS);
	ben.setForeground(true);
	await waitUntil(() => expect(ben.client.stores.conversations.get(conversationId).lastMessage).toBeNull());
});

test("query results lose their expired messages", async () => {
	const { ben, message } = await createTimedChat();
	const { queryClient } = ben.client;
	ben.setOnline(false);
	queryClient.setQueryData(["messages"], { pages: [{ messages: [message] }] });
	setDeviceClockOffset(2 * DAY_MS);
	ben.setForeground(true);
	await waitUntil(() => expect(queryClient.getQueryData(["messages"])).toEqual({ pages: [{ messages: [] }] }));
});

test("a device whose clock is two days fast keeps a one-day message", async () => {
	setDeviceClockOffset(2 * DAY_MS);
	const { ben, conversationId } = await createTimedChat();
	ben.setOnline(false);
	await relaunchApp(ben);
	expect(ben.client.stores.conversations.get(conversationId).lastMessage.body).toBe("PIN 8820");
});

test("a message erased early by a clock jump returns on reconnection", async () => {
	const { ben, conversationId } = await createTimedChat();
	ben.setOnline(false);
	setDeviceClockOffset(2 * DAY_MS);
	ben.setForeground(true);
	await waitForCachedBodies(ben, conversationId, REMAINING_BODIES);
	ben.setOnline(true);
	await waitForCachedBodies(ben, conversationId, ALL_BODIES);
});

test("a 30-day timer stays within the range of setTimeout", async () => {
	const timerSpy = jest.spyOn(globalThis, "setTimeout");
	registerCleanup(() => timerSpy.mockRestore());
	await createTimedChat(30);
	expect(timerSpy.mock.calls.filter(([, delayMs]) => delayMs >= 2 ** 31)).toEqual([]);
});
