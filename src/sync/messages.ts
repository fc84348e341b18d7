import type { Conversation } from "@tern/protocol/conversations";
import type { Message, MessagePage } from "@tern/protocol/messages";
import { sendRequest } from "@/src/api/socket";
import type { AppClient } from "@/src/client";
import { MAX_SHARD_MESSAGES, type MessageShard, type SyncCursor } from "@/src/stores/message-shard";
import { repeatCancellations } from "./cancelled-sends";
import { eraseUnconfirmedMedia, updateCachedMedia } from "./media-cache";
import { refreshMessageQueries, updateMessageCopies } from "./message-copies";
import { requestMessageProfiles } from "./profiles";

// Every function in this file runs inside a sync queue task.

/** Past this many missed changes, the newest page is cheaper than a sync. */
const MAX_SYNC_CHANGES = 400;

/** The one way that rows from events, acks and pages enter a shard. */
export function storeMessages(
	client: AppClient,
	shard: MessageShard,
	messages: Message[],
	cursor = shard.cursor.get(),
): void {
	shard.messages.runTransaction(() => {
		shard.cursor.set(cursor);
		for (const message of messages) {
			const storedMessage = shard.messages.get(message.id);
			const isOutdated = storedMessage && storedMessage.changeId > message.changeId;
			if (isOutdated || message.sequence < (cursor?.oldestCachedSequence ?? 0)) continue;
			// A broadcast has no viewer-specific fields, so the stored ones are kept.
			shard.messages.set(message.id, { ...storedMessage, ...message });
		}
	});
	requestMessageProfiles(client, messages);
	for (const message of messages) if (message.senderId === client.userId) client.stores.outbox.delete(message.clientId);
	updateMessageCopies(client, messages);
	updateCachedMedia(client, messages);
	repeatCancellations(client, messages);
}

export function isCursorCurrent(cursor: SyncCursor | null | undefined, conversation: Conversation): boolean {
	return cursor?.cacheVersion === conversation.cacheVersion && cursor.lastSeenId >= conversation.lastChangeId;
}

async function fetchPage(client: AppClient, conversationId: string, beforeSequence?: number): Promise<MessagePage> {
	const response = await client.api.get<MessagePage>(`/conversations/${conversationId}/messages`, {
		params: { beforeSequence },
	});
	return response.data;
}

function getOldestCachedSequence(page: MessagePage): number {
	return page.hasMore ? (page.messages[0]?.sequence ?? 0) : 0;
}

/** The newest page, extended back to at least `minCount` messages besides those sent since `conversation` was fetched. */
async function fetchNewestPages(client: AppClient, conversation: Conversation, minCount: number): Promise<MessagePage> {
	const { id, lastChangeId } = conversation;
	let page = await fetchPage(client, id);
	while (page.hasMore && page.messages.filter(({ sequence }) => sequence <= lastChangeId).length < minCount) {
		const olderPage = await fetchPage(client, id, getOldestCachedSequence(page));
		page = { messages: [...olderPage.messages, ...page.messages], hasMore: olderPage.hasMore };
	}
	return page;
}

async function reloadNewestPage(client: AppClient, shard: MessageShard, conversation: Conversation): Promise<void> {
	const unreadCount = Math.min(conversation.unreadCount + 1, MAX_SHARD_MESSAGES);
	// "Delete for me" must not discard the pages that the user has scrolled through.
	const isInvalidated = shard.cursor.get()?.cacheVersion !== conversation.cacheVersion;
	const replacedCount = isInvalidated ? shard.messages.getAll().length : 0;
	const page = await fetchNewestPages(client, conversation, Math.max(unreadCount, replacedCount));
	if (shard.cursor.get()) refreshMessageQueries(client);
	eraseUnconfirmedMedia(client, conversation.id, page.messages);
	shard.messages.runTransaction(() => {
		for (const message of shard.messages.getAll()) shard.messages.delete(message.id);
		storeMessages(client, shard, page.messages, {
			// Read before the page was, so the page includes every change up to it.
			lastSeenId: conversation.lastChangeId,
			oldestCachedSequence: getOldestCachedSequence(page),
			cacheVersion: conversation.cacheVersion,
		});
	});
}

async function fetchChanges(
	client: AppClient,
	shard: MessageShard,
	conversationId: string,
	cursor: SyncCursor,
): Promise<void> {
	const page = await sendRequest(client.socket, "message:sync", { conversationId, lastSeenId: cursor.lastSeenId });
	const nextCursor = { ...cursor, ...shard.cursor.get(), lastSeenId: page.nextChangeId };
	storeMessages(client, shard, page.messages, nextCursor);
	if (page.hasMore) await fetchChanges(client, shard, conversationId, nextCursor);
}

/** Brings a conversation's shard up to the `lastChangeId` in the chat list. */
export async function syncMessages(client: AppClient, conversationId: string): Promise<void> {
	const conversation = client.stores.conversations.get(conversationId);
	if (!conversation) return;
	const shard = await client.stores.messageCache.openShard(conversationId);
	const cursor = shard.cursor.get();
	if (isCursorCurrent(cursor, conversation)) return;

	if (
		cursor?.cacheVersion === conversation.cacheVersion &&
		conversation.lastChangeId - cursor.lastSeenId <= MAX_SYNC_CHANGES
	) {
		await fetchChanges(client, shard, conversationId, cursor);
	} else {
		await reloadNewestPage(client, shard, conversation);
	}
}

export async function fetchOlderMessages(client: AppClient, conversationId: string): Promise<void> {
	const shard = await client.stores.messageCache.openShard(conversationId);
	const cursor = shard.cursor.get();
	if (!cursor?.oldestCachedSequence) return;
	const page = await fetchPage(client, conversationId, cursor.oldestCachedSequence);
	// If the shard was trimmed meanwhile, the page no longer adjoins it.
	if (shard.cursor.get() !== cursor) return;
	storeMessages(client, shard, page.messages, { ...cursor, oldestCachedSequence: getOldestCachedSequence(page) });
}
