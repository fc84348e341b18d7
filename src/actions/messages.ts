import { type SendMessageInput, sendMessageSchema } from "@tern/protocol/messages";
import { hasVisibleCharacter } from "@tern/protocol/text";
import { sendEvent } from "@/src/api/socket";
import type { AppClient } from "@/src/client";
import { cancelSend } from "@/src/sync/cancelled-sends";
import { fetchOlderMessages, syncMessages } from "@/src/sync/messages";
import { addToOutbox } from "@/src/sync/outbox";
import { createId } from "@/src/utils/ids";

/** Resolves once the message is on disk. Rejects, with nothing queued, when it is invalid or cannot be saved. */
export async function queueMessage(client: AppClient, input: SendMessageInput): Promise<void> {
	addToOutbox(client, sendMessageSchema.parse(input));
	try {
		await client.stores.saveOutbox();
	} catch (error) {
		client.stores.outbox.delete(input.clientId);
		throw error;
	}
}

export function sendTextMessage(
	client: AppClient,
	conversationId: string,
	body: string,
	replyToId?: string,
): Promise<void> {
	return queueMessage(client, { conversationId, clientId: createId(), kind: "text", body, replyToId });
}

export function retryUnsentMessage(client: AppClient, clientId: string): void {
	const item = client.stores.outbox.get(clientId);
	if (item) addToOutbox(client, item.payload);
}

export function deleteUnsentMessage(client: AppClient, clientId: string): void {
	client.stores.outbox.delete(clientId);
	cancelSend(client, clientId);
	// A failure leaves the save to the next autosave.
	client.stores.saveOutbox().catch(() => {});
}

/** Offline, or after a failure, the next catch-up does the sync. */
export function requestMessageSync(client: AppClient, conversationId: string): void {
	if (client.socket.connected) client.syncQueue.enqueueTask(() => syncMessages(client, conversationId));
}

export function loadOlderMessages(client: AppClient, conversationId: string): Promise<void> {
	return client.syncQueue.runTask(() => fetchOlderMessages(client, conversationId));
}

export function saveDraft({ stores }: AppClient, conversationId: string, text: string): void {
	if (hasVisibleCharacter(text) && stores.conversations.get(conversationId)) stores.drafts.set(conversationId, text);
	else stores.drafts.delete(conversationId);
}

export function sendTypingEvent(client: AppClient, conversationId: string): void {
	sendEvent(client.socket, "typing", { conversationId });
}
