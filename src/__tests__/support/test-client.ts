import { sortBy } from "es-toolkit";
import { updateAccount } from "@/src/actions/account";
import { signIn, signUp } from "@/src/actions/auth";
import { dismissContactsPrompt } from "@/src/actions/contacts";
import { openDirectConversation } from "@/src/actions/conversations";
import { restoreSession } from "@/src/actions/session";
import { sendRequest } from "@/src/api/socket";
import { createId } from "@/src/utils/ids";
import { registerCleanup } from "./cleanup";
import { createTestDevice } from "./test-device";
import { waitUntil } from "./wait-until";

export const PASSWORD = "correct horse battery";

/** Sets `device.client`, and stops that client when the test ends. */
export function attachClient(device, client) {
	registerCleanup(client.stop);
	return Object.assign(device, { client });
}

function waitForFirstSync({ client }) {
	return waitUntil(() => expect(client.stores.hasLoadedChatList.get()).toBe(true));
}

/** A device with a new account and a running `AppClient`. */
export async function createSignedInDevice(server, displayName = "Test User") {
	const device = await createTestDevice(server);
	attachClient(device, await signUp(device.services, { identifier: `${createId()}@example.com`, password: PASSWORD }));
	await updateAccount(device.client, { displayName });
	dismissContactsPrompt(device.client);
	await waitForFirstSync(device);
	return device;
}

export async function signInOnNewDevice(server, identifier, password = PASSWORD) {
	const device = await createTestDevice(server);
	await waitForFirstSync(attachClient(device, await signIn(device.services, { identifier, password })));
	return device;
}

export function createSecondDevice(server, { client }) {
	return signInOnNewDevice(server, client.stores.currentUser.get().email);
}

/** A force-quit, which saves nothing further, then a launch. */
export async function relaunchApp(device) {
	await device.client.stop();
	attachClient(device, await restoreSession(device.services));
}

export async function createDirectChat(server) {
	const ana = await createSignedInDevice(server, "Ana");
	const ben = await createSignedInDevice(server, "Ben");
	return { ana, ben, conversationId: await openDirectConversation(ana.client, ben.client.userId) };
}

/** Sends past the outbox, and resolves to the stored messages. */
export function sendTexts({ client }, conversationId, bodies) {
	return Promise.all(
		bodies.map((body) =>
			sendRequest(client.socket, "message:send", { conversationId, clientId: createId(), kind: "text", body }),
		),
	);
}

export async function listCachedMessages({ client }, conversationId) {
	const shard = await client.stores.messageCache.openShard(conversationId);
	return sortBy(shard.messages.getAll(), ["sequence"]);
}

export function waitForCachedBodies(device, conversationId, expectedBodies) {
	return waitUntil(async () => {
		const messages = await listCachedMessages(device, conversationId);
		expect(messages.map((message) => message.body)).toEqual(expectedBodies);
	});
}
