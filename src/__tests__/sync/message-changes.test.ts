import Toast from "react-native-toast-message";
import { removeMember } from "@/src/actions/groups";
import {
	closePoll,
	deleteMessageForEveryone,
	deleteMessageForMe,
	editMessage,
	setMessagePinned,
	toggleReaction,
	votePoll,
} from "@/src/actions/message-changes";
import {
	deleteUnsentMessage,
	forwardMessage,
	loadHistoryWindow,
	loadOlderMessages,
	sendPoll,
	sendTextMessage,
} from "@/src/actions/messages";
import { setUserBlocked } from "@/src/actions/safety";
import { getPinnedMessagesQuery } from "@/src/api/message-queries";
import { sendRequest } from "@/src/api/socket";
import { createGroupChat } from "../support/groups";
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
const POLL = { question: "Which trail?", options: ["Cliff", "Ridge"], multi: false, anonymous: false };

function waitForCachedMessages(device, conversationId, expectedMessages) {
	return waitUntil(async () =>
		expect(await listCachedMessages(device, conversationId)).toMatchObject(expectedMessages),
	);
}

function waitForNoPendingChanges({ client }) {
	return waitUntil(() => expect(client.stores.pendingChanges.getAll()).toEqual([]));
}

function serializeQueryCache({ client }) {
	return JSON.stringify(client.queryClient.getQueriesData({}));
}

/** Ana's tablet has the newest 50 of 120 messages. The oldest is "Gate code". */
async function createLongChat() {
	const { ana, conversationId } = await createDirectChat(server);
	const [oldMessage] = await sendTexts(ana, conversationId, ["Gate code", ...Array(119).fill("Filler")]);
	const tablet = await createSecondDevice(server, ana);
	await waitForCachedBodies(tablet, conversationId, Array(50).fill("Filler"));
	return { ana, tablet, conversationId, oldMessage };
}

describe("changes to messages", () => {
	it("reach a device that was offline, although no message is new", async () => {
		const { ana, ben, conversationId } = await createDirectChat(server);
		await sendTexts(ana, conversationId, ["Gate code 4471", "Ferry at 8"]);
		await sendPoll(ana.client, conversationId, POLL);
		await waitForCachedBodies(ben, conversationId, ["Gate code 4471", "Ferry at 8", "Which trail?"]);
		const [code, ferry, poll] = await listCachedMessages(ben, conversationId);
		ben.setOnline(false);
		await deleteMessageForEveryone(ana.client, code.id);
		await setMessagePinned(ana.client, ferry.id, true);
		await votePoll(ana.client, poll.id, [1]);
		await waitForNoPendingChanges(ana);
		ben.setOnline(true);
		await waitForCachedMessages(ben, conversationId, [
			{ body: null },
			{ pinned: true },
			{ poll: { voteCounts: [0, 1] } },
		]);
	});

	it("keep the user's own reaction when someone else reacts", async () => {
		const { ana, ben, conversationId } = await createDirectChat(server);
		const [message] = await sendTexts(ana, conversationId, ["Lunch?"]);
		await toggleReaction(ben.client, message, "👍");
		await waitForNoPendingChanges(ben);
		await toggleReaction(ana.client, message, "🔥");
		await waitForCachedMessages(ben, conversationId, [{ changeId: 3, ownReaction: "👍" }]);
	});

	it.each([
		["everyone", (client, message) => deleteMessageForEveryone(client, message.id)],
		["me", deleteMessageForMe],
	])("erase text deleted for %s from the queries for quotes, pins and old history", async (_scope, deleteMessage) => {
		const { ana, tablet, conversationId, oldMessage } = await createLongChat();
		await setMessagePinned(ana.client, oldMessage.id, true);
		await waitForNoPendingChanges(ana);
		await loadHistoryWindow(tablet.client, conversationId, oldMessage.id);
		await tablet.client.queryClient.prefetchQuery(getPinnedMessagesQuery(tablet.client, conversationId));
		expect(serializeQueryCache(tablet)).toContain("Gate code");
		await deleteMessage(ana.client, oldMessage);
		await waitUntil(() => expect(serializeQueryCache(tablet)).not.toContain("Gate code"));
	});

	it("keep the loaded older pages after a delete for me", async () => {
		const { ana, tablet, conversationId, oldMessage } = await createLongChat();
		await loadOlderMessages(tablet.client, conversationId);
		await loadOlderMessages(tablet.client, conversationId);
		await deleteMessageForMe(ana.client, oldMessage);
		await waitForCachedBodies(tablet, conversationId, Array(119).fill("Filler"));
	});

	it("fail a queued forward whose original was deleted, without keeping its text", async () => {
		const { ana, ben, conversationId } = await createDirectChat(server);
		const [message] = await sendTexts(ana, conversationId, ["Gate code"]);
		ben.setOnline(false);
		await forwardMessage(ben.client, conversationId, message);
		await deleteMessageForEveryone(ana.client, message.id);
		await waitForNoPendingChanges(ana);
		ben.setOnline(true);
		await waitUntil(() =>
			expect(ben.client.stores.outbox.getAll()).toMatchObject([
				{ status: "failed", payload: { body: "That message is no longer here." } },
			]),
		);
	});
});

describe("changes made offline", () => {
	/** Ana is offline, and both devices have her text "Train at 6" and her poll. */
	async function createOfflineChat() {
		const chat = await createDirectChat(server);
		await sendTexts(chat.ana, chat.conversationId, ["Train at 6"]);
		await sendPoll(chat.ana.client, chat.conversationId, POLL);
		await waitForCachedBodies(chat.ana, chat.conversationId, ["Train at 6", "Which trail?"]);
		const [text, poll] = await listCachedMessages(chat.ana, chat.conversationId);
		chat.ana.setOnline(false);
		return { ...chat, text, poll };
	}

	it("go out in order after a force-quit", async () => {
		const { ana, ben, conversationId, text, poll } = await createOfflineChat();
		await editMessage(ana.client, text, "Train at 7");
		await editMessage(ana.client, text, "Train at 8");
		await deleteMessageForEveryone(ana.client, poll.id);
		await relaunchApp(ana);
		ana.setOnline(true);
		await waitForCachedBodies(ben, conversationId, ["Train at 8", null]);
	});

	it("leave a forward with the text that its original had when it was forwarded", async () => {
		const { ana, ben, conversationId, text } = await createOfflineChat();
		await editMessage(ana.client, text, "Train at 7");
		await editMessage(ana.client, text, "Train at 8");
		await sendTextMessage(ana.client, conversationId, "Again:");
		await forwardMessage(ana.client, conversationId, text);
		await deleteMessageForEveryone(ana.client, text.id);
		ana.setOnline(true);
		await waitForCachedBodies(ben, conversationId, [null, "Which trail?", "Again:", "Train at 8"]);
	});

	it("show the previous message in the chat list after a delete for me", async () => {
		const { ana, conversationId, poll } = await createOfflineChat();
		await deleteMessageForMe(ana.client, poll);
		expect(ana.client.stores.conversations.get(conversationId).lastMessage.body).toBe("Train at 6");
	});

	it.each([
		["delete for me", deleteMessageForMe],
		["delete for everyone", (client, { id }) => deleteMessageForEveryone(client, id)],
		["poll closure", (client, { id }) => closePoll(client, id)],
	])("report no refusal for a %s that the server has already applied", async (_name, changeMessage) => {
		const showToast = jest.spyOn(Toast, "show").mockClear();
		const { ana, poll } = await createOfflineChat();
		await changeMessage(ana.client, poll);
		await changeMessage(ana.client, poll);
		ana.setOnline(true);
		await waitForNoPendingChanges(ana);
		expect(showToast).not.toHaveBeenCalled();
	});

	it("hold a refusal back until the app is in the foreground", async () => {
		const showToast = jest.spyOn(Toast, "show").mockClear();
		const { ana, ben, conversationId, text } = await createOfflineChat();
		await toggleReaction(ana.client, text, "👍");
		await deleteMessageForEveryone(ana.client, text.id);
		await setUserBlocked(ben.client, ana.client.userId, true);
		ana.setForeground(false);
		ana.setOnline(true);
		await waitForCachedBodies(ben, conversationId, [null, "Which trail?"]);
		expect(showToast).not.toHaveBeenCalled();
		ana.setForeground(true);
		await waitForNoPendingChanges(ana);
		expect(showToast).toHaveBeenCalledTimes(1);
	});

	it("promise no draft for an edit in a conversation that is gone", async () => {
		const showToast = jest.spyOn(Toast, "show").mockClear();
		const { ana, ben, conversationId } = await createGroupChat(server);
		const [message] = await sendTexts(ben, conversationId, ["Train at 6"]);
		ben.setOnline(false);
		ben.setForeground(false);
		await editMessage(ben.client, message, "Train at 7");
		await removeMember(ana.client, conversationId, ben.client.userId);
		ben.setOnline(true);
		await waitUntil(() => expect(ben.client.stores.conversations.get(conversationId)).toBeUndefined());
		ben.setForeground(true);
		await waitForNoPendingChanges(ben);
		expect(showToast.mock.calls).toMatchObject([[{ text1: expect.stringMatching(/^Your edit wasn't saved\. /) }]]);
	});

	it("are not queued when they cannot be saved", async () => {
		const { ana, text } = await createOfflineChat();
		jest.spyOn(ana.services.storage, "setItem").mockRejectedValue(new Error("Disk full"));
		await expect(editMessage(ana.client, text, "Train at 7")).rejects.toThrow("Disk full");
		expect(ana.client.stores.pendingChanges.getAll()).toEqual([]);
	});
});

describe("a change that always gets a server error", () => {
	/** The server fails each `eventName` that Ana sends for the first of her two messages. */
	async function createChatWithFault(eventName, error = { code: "internal_error", message: "internal server error" }) {
		const chat = await createDirectChat(server);
		for (const body of ["one", "two"]) await sendTextMessage(chat.ana.client, chat.conversationId, body);
		await waitForCachedBodies(chat.ana, chat.conversationId, ["one", "two"]);
		const [first, second] = await listCachedMessages(chat.ana, chat.conversationId);
		const { socket } = chat.ana.client;
		const emitWithAck = socket.emitWithAck.bind(socket);
		const getErrorAck = jest.fn(async () => ({ ok: false, error }));
		jest
			.spyOn(socket, "emitWithAck")
			.mockImplementation((name, payload) =>
				name === eventName && payload.messageId === first.id ? getErrorAck() : emitWithAck(name, payload),
			);
		return { ...chat, first, second, getErrorAck };
	}

	async function exhaustAttempts(device) {
		for (let attempts = 1; attempts < 10; attempts++) {
			await waitUntil(() => expect(device.client.stores.pendingChanges.getAll()).toMatchObject([{ attempts }]));
			// A reconnection skips the backoff.
			device.setOnline(true);
		}
		await waitForNoPendingChanges(device);
	}

	it("delays the later changes of its own message only", async () => {
		const { ana, ben, conversationId, first, second } = await createChatWithFault("reaction:set");
		await toggleReaction(ana.client, first, "👍");
		await editMessage(ana.client, first, "one, edited");
		await editMessage(ana.client, second, "two, edited");
		await waitForCachedBodies(ben, conversationId, ["one", "two, edited"]);
	});

	it("fails at its tenth attempt", async () => {
		const { ana, first, getErrorAck } = await createChatWithFault("reaction:set");
		await toggleReaction(ana.client, first, "👍");
		await exhaustAttempts(ana);
		expect(getErrorAck).toHaveBeenCalledTimes(10);
	});

	it("restores the message of a failed delete for me", async () => {
		const { ana, conversationId, first } = await createChatWithFault("message:delete");
		await deleteMessageForMe(ana.client, first);
		await exhaustAttempts(ana);
		await waitForCachedBodies(ana, conversationId, ["one", "two"]);
	});

	it("counts no attempt for a rate limit", async () => {
		const rateLimit = { code: "rate_limited", message: "rate limited", retryAfter: 0.01 };
		const { ana, first, getErrorAck } = await createChatWithFault("reaction:set", rateLimit);
		await toggleReaction(ana.client, first, "👍");
		await waitUntil(() => expect(getErrorAck.mock.calls.length).toBeGreaterThan(10));
	});
});

describe("deleting an unsent message", () => {
	it("deletes it for the recipient when only its ack was lost, also after a force-quit", async () => {
		const { ana, ben, conversationId } = await createDirectChat(server);
		ana.proxy.dropsResponses = true;
		await sendTextMessage(ana.client, conversationId, "Wrong chat");
		await waitForCachedBodies(ben, conversationId, ["Wrong chat"]);
		ana.setOnline(false);
		deleteUnsentMessage(ana.client, ana.client.stores.outbox.getAll()[0].clientId);
		await ana.client.stores.saveOutbox();
		await relaunchApp(ana);
		ana.setOnline(true);
		await waitForCachedBodies(ben, conversationId, [null]);
	});

	it("deletes it when the send reaches the server after the cancellation", async () => {
		const { ana, ben, conversationId } = await createDirectChat(server);
		const tablet = await createSecondDevice(server, ana);
		ana.setOnline(false);
		await sendTextMessage(ana.client, conversationId, "Wrong chat");
		const [{ clientId, payload }] = ana.client.stores.outbox.getAll();
		deleteUnsentMessage(ana.client, clientId);
		ana.setOnline(true);
		await waitUntil(() => expect(ana.client.stores.cancelledSends.get(clientId).acknowledgedAtMs).not.toBeNull());
		await sendRequest(tablet.client.socket, "message:send", payload);
		await waitForCachedBodies(ben, conversationId, [null]);
	});
});
