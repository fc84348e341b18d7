import { ApiError } from "@tern/protocol/errors";
import { omit, pick } from "es-toolkit";
import fc from "fast-check";
import { markConversationRead } from "@/src/actions/conversations";
import {
	deleteMessageForEveryone,
	deleteMessageForMe,
	editMessage,
	setMessagePinned,
	toggleReaction,
	votePoll,
} from "@/src/actions/message-changes";
import { deleteUnsentMessage, requestMessageSync, sendPoll, sendTextMessage } from "@/src/actions/messages";
import { createSecondDevice, createSignedInDevice, listCachedMessages, relaunchApp } from "../support/test-client";
import { setUpServer } from "../support/test-server";
import { waitUntil } from "../support/wait-until";

const SEED = Number(process.env.PROPERTY_SEED ?? 20_270_108);
const RUN_COUNT = Number(process.env.PROPERTY_RUN_COUNT ?? 12);
const POLL = { question: "Which trail?", options: ["Cliff", "Ridge", "River"], multi: true, anonymous: false };

const server = setUpServer();

const pickItem = (items, choice) => items[choice % items.length];

/** An operation on one of the device's newest cached messages, so that operations often collide. */
function createMessageOperation(runOperation, isCandidate = (message) => message.kind !== "system") {
	return async ({ device, conversationId, choice }) => {
		const candidates = (await listCachedMessages(device, conversationId)).filter((message) =>
			isCandidate(message, device),
		);
		const message = pickItem(candidates.slice(-5), choice);
		if (message) await runOperation(device.client, message, choice);
	};
}

const OPERATIONS = {
	sendText: ({ device, conversationId, choice }) => sendTextMessage(device.client, conversationId, `Text ${choice}`),
	sendPoll: ({ device, conversationId }) => sendPoll(device.client, conversationId, POLL),
	editMessage: createMessageOperation(
		(client, message, choice) => editMessage(client, message, `Edit ${choice}`),
		({ kind, senderId }, { client }) => kind === "text" && senderId === client.userId,
	),
	deleteForMe: createMessageOperation((client, message) => deleteMessageForMe(client, message)),
	deleteForEveryone: createMessageOperation((client, { id }) => deleteMessageForEveryone(client, id)),
	togglePin: createMessageOperation((client, { id, pinned }) => setMessagePinned(client, id, !pinned)),
	toggleReaction: createMessageOperation((client, message, choice) =>
		toggleReaction(client, message, pickItem(["👍", ":fire:"], choice)),
	),
	votePoll: createMessageOperation(
		(client, { id }, choice) => votePoll(client, id, pickItem([[], [0], [1, 2]], choice)),
		({ poll }) => poll,
	),
	markRead: ({ device, conversationId }) => markConversationRead(device.client, conversationId),
	async toggleMembership({ device, owner, conversationId }) {
		const { userId, stores } = device.client;
		const path = `/conversations/${conversationId}/members`;
		if (userId === owner.client.userId) return;
		if (stores.conversations.get(conversationId)) await owner.client.api.delete(`${path}/${userId}`);
		else await owner.client.api.post(path, { memberIds: [userId] });
	},
	addMember: ({ device, owner, conversationId }) =>
		owner.client.api.post(`/conversations/${conversationId}/members`, { memberIds: [device.client.userId] }),
	async loseAck({ device, conversationId, choice }) {
		device.proxy.dropsResponses = true;
		await sendTextMessage(device.client, conversationId, `Unacknowledged ${choice}`);
		// A round trip on another connection gives the send time to reach the server.
		await server.callMethod("clock.now");
		device.setOnline(choice % 2 === 0);
	},
	deleteUnsent({ device, choice }) {
		const item = pickItem(device.client.stores.outbox.getAll(), choice);
		if (item) deleteUnsentMessage(device.client, item.clientId);
	},
	disconnect: ({ device }) => device.setOnline(false),
	async reconnect({ device }) {
		device.setOnline(true);
		await waitUntil(() => expect(device.client.socket.connected).toBe(true));
	},
	relaunch: ({ device }) => relaunchApp(device),
};

const FREQUENT_OPERATIONS = ["sendText", "toggleReaction", "votePoll", "reconnect"];
const stepArbitrary = fc.record({
	name: fc.oneof(
		...Object.keys(OPERATIONS).map((name) => ({
			arbitrary: fc.constant(name),
			weight: FREQUENT_OPERATIONS.includes(name) ? 3 : 1,
		})),
	),
	deviceIndex: fc.nat(3),
	choice: fc.nat(999),
});

/** Refusals and network errors are expected: steps ignore permissions and connectivity. */
async function runStep(name, parameters) {
	try {
		await OPERATIONS[name](parameters);
	} catch (error) {
		if (!(error instanceof ApiError) || error.code === "internal_error") throw error;
	}
}

/** Leaves out `status`, which a device derives from receipts. An absent own reaction or vote means none. */
function selectChatState(conversation, messages) {
	return {
		...pick(conversation, ["role", "memberCount", "unreadCount"]),
		lastMessage: conversation.lastMessage && pick(conversation.lastMessage, ["id", "body", "deleted"]),
		messages: messages.map((message) => ({ ownReaction: null, ownOptionIndexes: [], ...omit(message, ["status"]) })),
	};
}

async function getCachedState(device, conversationId) {
	const conversation = device.client.stores.conversations.get(conversationId);
	const messages = await listCachedMessages(device, conversationId);
	return conversation ? selectChatState(conversation, messages) : { messages };
}

async function fetchServerState({ client }, conversationId) {
	const { conversations } = (await client.api.get("/conversations")).data;
	const conversation = conversations.find(({ id }) => id === conversationId);
	if (!conversation) return { messages: [] };
	return selectChatState(
		conversation,
		(await client.api.get(`/conversations/${conversationId}/messages`)).data.messages,
	);
}

/** Opens the chat on every device and waits until each equals a fresh load, with nothing left to send. */
async function waitForConvergence(devices, conversationId) {
	await waitUntil(async () => {
		for (const device of devices) {
			requestMessageSync(device.client, conversationId);
			expect(device.client.stores.outbox.getAll().filter((item) => item.status === "pending")).toEqual([]);
			expect(device.client.stores.pendingChanges.getAll()).toEqual([]);
			expect(await getCachedState(device, conversationId)).toEqual(await fetchServerState(device, conversationId));
		}
	});
}

describe("message sync", () => {
	it(
		"leaves every device equal to a fresh load after any sequence of changes and faults",
		async () => {
			// The owner's first device only changes the membership, and stays online.
			const owner = await createSignedInDevice(server, "Ana");
			const ben = await createSignedInDevice(server, "Ben");
			const cleo = await createSignedInDevice(server, "Cleo");
			const devices = [await createSecondDevice(server, owner), ben, await createSecondDevice(server, ben), cleo];
			const group = { type: "group", title: "Allotment", memberIds: [ben.client.userId, cleo.client.userId] };

			const property = fc.asyncProperty(fc.array(stepArbitrary, { minLength: 60, maxLength: 80 }), async (steps) => {
				const conversationId = (await owner.client.api.post("/conversations", group)).data.id;
				await waitForConvergence(devices, conversationId);
				for (const { name, deviceIndex, choice } of steps)
					await runStep(name, { device: devices[deviceIndex], owner, conversationId, choice });
				for (const device of devices) if (!device.proxy.isOnline) device.setOnline(true);
				await waitForConvergence([...devices, owner], conversationId);
			});
			// Shrinking would wait for the convergence timeout once per failing candidate.
			await fc.assert(property, { seed: SEED, numRuns: RUN_COUNT, endOnFailure: true });
		},
		RUN_COUNT * 30_000,
	);
});
