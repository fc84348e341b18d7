import type { Conversation } from "@tern/protocol/conversations";
import { maxBy } from "es-toolkit/array/maxBy";
import { getExpiryMs, type MessagePredicate } from "@/src/utils/expiry";
import { isUnreadMessage } from "@/src/utils/messages";
import type { ClientStores } from "./client-stores";
import type { MessageShard, SyncCursor } from "./message-shard";

export function getServerTimeMs({ clockOffsetMs }: ClientStores): number {
	return Date.now() + clockOffsetMs.get();
}

/** Whether the shard holds every message that counts as unread. */
export function hasAllUnreadMessages(cursor: SyncCursor | null | undefined, conversation: Conversation): boolean {
	if (!cursor || cursor.lastSeenId < conversation.lastChangeId) return false;
	return cursor.oldestCachedSequence <= conversation.lastReadSequence + 1;
}

/** The earliest expiry among a conversation's stored messages, without loading its shard. */
export function getConversationExpiryMs({ messageCache }: ClientStores, { id, lastMessage }: Conversation): number {
	return Math.min(messageCache.index.get(id)?.nextExpiryMs ?? Infinity, getExpiryMs(lastMessage));
}

function eraseFromShard({ messages, cursor }: MessageShard, isErased: MessagePredicate): void {
	messages.runTransaction(() => {
		for (const message of messages.getAll().filter(isErased)) {
			messages.delete(message.id);
			const currentCursor = cursor.get();
			if (currentCursor && message.expiresAt && getExpiryMs(message) > (currentCursor.erasedThroughMs ?? 0)) {
				cursor.set({ ...currentCursor, erasedThroughMs: getExpiryMs(message) });
			}
		}
	});
}

/** Erases the messages that match `isErased` from a conversation's shard, list preview and unread count. */
export async function eraseMessages(
	{ conversations, messageCache, currentUser }: ClientStores,
	conversationId: string,
	isErased: MessagePredicate,
): Promise<void> {
	const shard = messageCache.index.get(conversationId) && (await messageCache.openShard(conversationId));
	if (shard) eraseFromShard(shard, isErased);

	const conversation = conversations.get(conversationId);
	if (!conversation) return;
	const { lastMessage, lastChangeId, lastReadSequence } = conversation;
	const remainingMessages = shard?.messages.getAll().filter(({ sequence }) => sequence <= lastChangeId) ?? [];
	const unreadCount = remainingMessages.filter((message) =>
		isUnreadMessage(message, currentUser.get().id, lastReadSequence),
	).length;
	const unreadState = { unreadCount, hasUnreadMention: conversation.hasUnreadMention && unreadCount > 0 };

	if (lastMessage && isErased(lastMessage)) {
		const newestMessage = maxBy(remainingMessages, ({ sequence }) => sequence) ?? null;
		conversations.update(conversationId, { ...unreadState, lastMessage: newestMessage });
	} else if (hasAllUnreadMessages(shard?.cursor.get(), conversation)) {
		conversations.update(conversationId, unreadState);
	}
}

/** Loads only the shards that hold an expired message. */
export async function eraseExpiredMessages(stores: ClientStores): Promise<void> {
	const nowMs = getServerTimeMs(stores);
	for (const change of stores.pendingChanges.getAll()) {
		if (getExpiryMs(change) <= nowMs) stores.pendingChanges.delete(change.id);
	}
	for (const conversation of stores.conversations.getAll()) {
		if (getConversationExpiryMs(stores, conversation) > nowMs) continue;
		await eraseMessages(stores, conversation.id, (message) => getExpiryMs(message) <= nowMs);
	}
}
