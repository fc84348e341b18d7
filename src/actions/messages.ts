import { ApiError } from "@tern/protocol/errors";
import type { Media } from "@tern/protocol/media";
import { type Message, type SendMessageInput, sendMessageSchema } from "@tern/protocol/messages";
import type { CreatePollInput } from "@tern/protocol/polls";
import { hasVisibleCharacter } from "@tern/protocol/text";
import { getHistoryWindowQuery, getMessageQuery } from "@/src/api/message-queries";
import { sendEvent } from "@/src/api/socket";
import type { AppClient } from "@/src/client";
import { cancelSend } from "@/src/sync/cancelled-sends";
import { fetchOlderMessages, syncMessages } from "@/src/sync/messages";
import { addToOutbox } from "@/src/sync/outbox";
import { createId } from "@/src/utils/ids";

/** Resolves once the message is on disk. Rejects, with nothing queued, when it is invalid or cannot be saved. */
export async function queueMessage(client: AppClient, input: SendMessageInput, media?: Media): Promise<void> {
	addToOutbox(client, sendMessageSchema.parse(input), media);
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

export function sendPoll(
	client: AppClient,
	conversationId: string,
	poll: CreatePollInput,
	replyToId?: string,
): Promise<void> {
	return queueMessage(client, { conversationId, clientId: createId(), kind: "poll", poll, replyToId });
}

export function forwardMessage(client: AppClient, conversationId: string, original: Message): Promise<void> {
	// Parsing keeps only the content fields that the kind has.
	const input = sendMessageSchema.parse({
		conversationId,
		clientId: createId(),
		forwardedFromId: original.id,
		kind: original.kind,
		body: original.body ?? undefined,
		mediaId: original.mediaId,
		poll: original.poll,
	});
	return queueMessage(client, input, original.media ?? undefined);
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

export async function loadPagesAround(client: AppClient, conversationId: string, sequence: number): Promise<void> {
	const windowQuery = getHistoryWindowQuery(client, conversationId, sequence);
	// Pages left from an earlier jump may end before messages that have arrived since.
	client.queryClient.removeQueries({ queryKey: windowQuery.queryKey, type: "inactive" });
	await client.queryClient.fetchInfiniteQuery({ ...windowQuery, pages: 2 });
}

/** Loads the two pages around a message that is not in the shard, and returns the message's sequence. */
export async function loadHistoryWindow(client: AppClient, conversationId: string, messageId: string): Promise<number> {
	const {
		messages: [message],
	} = await client.queryClient.fetchQuery(getMessageQuery(client, conversationId, messageId));
	if (!message) throw new ApiError("message_gone", `messageId=${messageId} is not visible`);
	await loadPagesAround(client, conversationId, message.sequence);
	return message.sequence;
}

export function saveDraft({ stores }: AppClient, conversationId: string, text: string): void {
	if (hasVisibleCharacter(text) && stores.conversations.get(conversationId)) stores.drafts.set(conversationId, text);
	else stores.drafts.delete(conversationId);
}

export function sendTypingEvent(client: AppClient, conversationId: string): void {
	sendEvent(client.socket, "typing", { conversationId });
}
