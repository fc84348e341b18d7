import type { Conversation } from "@tern/protocol/conversations";
import type { Message } from "@tern/protocol/messages";
import type { AppClient } from "@/src/client";
import { canChangeMentionMark } from "@/src/utils/mentions";
import { isUnreadMessage } from "@/src/utils/messages";
import { refreshConversation, storeConversation } from "./conversations";
import { storeMessages, syncMessages } from "./messages";

/** Applies a message from a live event or an ack, and fetches any changes that it skipped. */
export async function applyMessage(client: AppClient, message: Message): Promise<void> {
	const shard = await client.stores.messageCache.openShard(message.conversationId);
	const cursor = shard.cursor.get();
	if (cursor && message.changeId === cursor.lastSeenId + 1) {
		storeMessages(client, shard, [message], { ...cursor, lastSeenId: message.changeId });
	} else if (!cursor || message.changeId > cursor.lastSeenId || shard.messages.get(message.id)) {
		storeMessages(client, shard, [message]);
	} else if (message.senderId === client.userId) {
		// A sync passed this change without the row: it is erased or too old, and must not come back.
		client.stores.outbox.delete(message.clientId);
	}

	await updateChatList(client, message);
	await syncMessages(client, message.conversationId);
}

async function updateChatList(client: AppClient, message: Message): Promise<void> {
	const conversation = client.stores.conversations.get(message.conversationId);
	if (conversation && message.changeId <= conversation.lastChangeId) return;
	if (conversation && canApplyLocally(client, conversation, message)) {
		storeConversation(client, applyNextChange(conversation, message, client.userId));
	} else {
		await refreshConversation(client, message.conversationId);
	}
}

/** The server works out what is unread after a gap, a deletion or a mention, and sends a group's receipts after a first post. */
function canApplyLocally({ stores, userId }: AppClient, conversation: Conversation, message: Message): boolean {
	if (message.changeId !== conversation.lastChangeId + 1 || message.deleted) return false;
	const needsReceipts =
		conversation.type === "group" && message.senderId === userId && conversation.receipts.length === 0;
	return !needsReceipts && !canChangeMentionMark(conversation, message, stores.currentUser.get());
}

function applyNextChange(conversation: Conversation, message: Message, userId: string): Conversation {
	const { lastMessage, unreadCount, lastReadSequence } = conversation;
	const isNew = message.sequence === message.changeId;
	return {
		...conversation,
		lastChangeId: message.changeId,
		lastMessage: isNew || message.id === lastMessage?.id ? message : lastMessage,
		unreadCount: isNew && isUnreadMessage(message, userId, lastReadSequence) ? unreadCount + 1 : unreadCount,
	};
}
