import {
	deleteMessageForEveryone,
	deleteMessageForMe,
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
import { getPinnedMessagesQuery } from "@/src/api/message-queries";
import { sendRequest } from "@/src/api/socket";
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
		await toggleReaction(ana.client, message, "🔥");
		await waitForCachedMessages(ben, conversationId, [{ changeId: 3, ownReaction: "👍" }]);
	});

	it.each([
		["everyone", (client, message) => deleteMessageForEveryone(client, message.id)],
		["me", deleteMessageForMe],
	])("erase text deleted for %s from the queries for quotes, pins and old history", async (_scope, deleteMessage) => {
		const { ana, tablet, conversationId, oldMessage } = await createLongChat();
		await setMessagePinned(ana.client, oldMessage.id, true);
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
		ben.setOnline(true);
		await waitUntil(() =>
			expect(ben.client.stores.outbox.getAll()).toMatchObject([
				{ status: "failed", payload: { body: "That message is no longer here." } },
			]),
		);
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
