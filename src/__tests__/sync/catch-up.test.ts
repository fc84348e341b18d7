import { range } from "es-toolkit";
import { updateAccount } from "@/src/actions/account";
import { markConversationRead, markMessagesRead, updateMembership } from "@/src/actions/conversations";
import { loadOlderMessages, sendTextMessage } from "@/src/actions/messages";
import { storeConversation } from "@/src/sync/conversations";
import { syncMessages } from "@/src/sync/messages";
import {
	createDirectChat,
	createSecondDevice,
	listCachedMessages,
	relaunchApp,
	sendTexts,
	waitForCachedBodies,
} from "../support/test-client";
import { setUpServer } from "../support/test-server";
import { waitUntil } from "../support/wait-until";

const server = setUpServer();

const listNumbers = (first, last) => range(first, last + 1).map(String);

function waitForConversation({ client }, conversationId, expectedFields) {
	return waitUntil(() => expect(client.stores.conversations.get(conversationId)).toMatchObject(expectedFields));
}

/** Both devices have the message "0" from Ana. */
async function createStartedChat() {
	const chat = await createDirectChat(server);
	await sendTextMessage(chat.ana.client, chat.conversationId, "0");
	await waitForCachedBodies(chat.ben, chat.conversationId, ["0"]);
	await waitForConversation(chat.ana, chat.conversationId, { receipts: [{ deliveredSequence: 1 }] });
	await chat.ben.client.syncQueue.runTask(() => {});
	return chat;
}

describe("catch-up", () => {
	it("leaves no hole when a live message arrives during it", async () => {
		const { ana, ben, conversationId } = await createStartedChat();
		ben.setOnline(false);
		await sendTexts(ana, conversationId, listNumbers(1, 130));
		ben.client.socket.once("connect", () => sendTexts(ana, conversationId, ["131"]));
		ben.setOnline(true);
		await waitForCachedBodies(ben, conversationId, listNumbers(0, 131));
		await waitForConversation(ben, conversationId, { unreadCount: 132, lastMessage: { body: "131" } });
	});

	it("reloads the newest messages when far behind, and pages back from there", async () => {
		const { ana, ben, conversationId } = await createStartedChat();
		ben.setOnline(false);
		await sendTexts(ana, conversationId, listNumbers(1, 500));
		ben.setOnline(true);
		await waitForCachedBodies(ben, conversationId, listNumbers(301, 500));
		ben.client.stores.messageCache.retainShard(conversationId);
		await loadOlderMessages(ben.client, conversationId);
		await waitForCachedBodies(ben, conversationId, listNumbers(251, 500));
	});

	it("shows one copy of a message whose ack was lost before a restart", async () => {
		const { ana, ben, conversationId } = await createStartedChat();
		ana.proxy.dropsResponses = true;
		await sendTextMessage(ana.client, conversationId, "On my way");
		await waitForCachedBodies(ben, conversationId, ["0", "On my way"]);
		ana.setOnline(false);
		await relaunchApp(ana);
		ana.setOnline(true);
		await waitUntil(() => expect(ana.client.stores.outbox.getAll()).toEqual([]));
		await waitForCachedBodies(ana, conversationId, ["0", "On my way"]);
		await waitForConversation(ben, conversationId, { unreadCount: 2 });
	});

	it("orders messages by the server, whatever the device clock says", async () => {
		const { ana, ben, conversationId } = await createDirectChat(server);
		const fastClock = jest.spyOn(Date.prototype, "toISOString").mockReturnValue("2099-01-01T00:00:00.000Z");
		await sendTextMessage(ana.client, conversationId, "Lunch?");
		fastClock.mockRestore();
		await waitForCachedBodies(ben, conversationId, ["Lunch?"]);
		await sendTexts(ben, conversationId, ["Yes"]);
		await sendTextMessage(ana.client, conversationId, "Noon");
		await waitForCachedBodies(ana, conversationId, ["Lunch?", "Yes", "Noon"]);
	});

	it("goes offline when the socket stops answering without closing", async () => {
		const { ana, conversationId } = await createStartedChat();
		ana.proxy.dropsResponses = true;
		await sendTextMessage(ana.client, conversationId, "one");
		await waitUntil(() => expect(ana.client.stores.connectionStatus.get()).toBe("offline"));
	});

	it("sends a read that happened offline", async () => {
		const { ana, ben, conversationId } = await createStartedChat();
		ben.setOnline(false);
		markConversationRead(ben.client, conversationId);
		ben.setOnline(true);
		await waitForConversation(ana, conversationId, { receipts: [{ readSequence: 1 }] });
	});

	it("caches the first unread message when many follow the chat list's unread count", async () => {
		const { ana, ben, conversationId } = await createStartedChat();
		await waitForConversation(ben, conversationId, { unreadCount: 1 });
		const bodies = Array(60).fill("Filler");
		await ben.client.syncQueue.runTask(async () => {
			await ben.client.stores.messageCache.deleteShard(conversationId);
			await sendTexts(ana, conversationId, bodies);
			await syncMessages(ben.client, conversationId);
		});
		await waitForCachedBodies(ben, conversationId, ["0", ...bodies]);
	});

	it("keeps a partial read when an older unread count arrives", async () => {
		const { ana, ben, conversationId } = await createStartedChat();
		await sendTexts(ana, conversationId, ["1", "2"]);
		await waitForConversation(ben, conversationId, { unreadCount: 3 });
		const olderConversation = ben.client.stores.conversations.get(conversationId);
		markMessagesRead(ben.client, (await listCachedMessages(ben, conversationId)).slice(0, 2));
		storeConversation(ben.client, olderConversation);
		expect(ben.client.stores.conversations.get(conversationId).unreadCount).toBe(1);
	});

	it("withdraws read ticks when the user turns receipts off", async () => {
		const { ana, ben, conversationId } = await createStartedChat();
		markConversationRead(ben.client, conversationId);
		await waitForConversation(ana, conversationId, { receipts: [{ readSequence: 1 }] });
		await updateAccount(ana.client, { readReceipts: false });
		await waitForConversation(ana, conversationId, { receipts: [{ readSequence: 0 }] });
	});
});

describe("a second device", () => {
	it("shows what the first one sends", async () => {
		const { ana, conversationId } = await createStartedChat();
		const tablet = await createSecondDevice(server, ana);
		await sendTextMessage(ana.client, conversationId, "From my phone");
		await waitForCachedBodies(tablet, conversationId, ["0", "From my phone"]);
	});

	it("clears its unread count when the first one reads", async () => {
		const { ben, conversationId } = await createStartedChat();
		const tablet = await createSecondDevice(server, ben);
		await waitForConversation(tablet, conversationId, { unreadCount: 1 });
		markConversationRead(ben.client, conversationId);
		await waitForConversation(tablet, conversationId, { unreadCount: 0 });
	});

	it("follows a pin and a mute made offline before a relaunch", async () => {
		const { ana, conversationId } = await createStartedChat();
		const tablet = await createSecondDevice(server, ana);
		ana.setOnline(false);
		await updateMembership(ana.client, conversationId, { pinned: true });
		await updateMembership(ana.client, conversationId, { muted: true });
		await ana.client.stores.persister.saveAllStores();
		await relaunchApp(ana);
		ana.setOnline(true);
		await waitForConversation(tablet, conversationId, { pinned: true, muted: true });
	});

	it("follows a pin", async () => {
		const { ana, conversationId } = await createStartedChat();
		const tablet = await createSecondDevice(server, ana);
		await updateMembership(ana.client, conversationId, { pinned: true });
		await waitForConversation(tablet, conversationId, { pinned: true });
	});
});
