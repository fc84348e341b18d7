import type { Conversation } from "@tern/protocol/conversations";
import { hasErrorCode } from "@tern/protocol/errors";
import { pick } from "es-toolkit/object/pick";
import { sendEvent } from "@/src/api/socket";
import type { AppClient } from "@/src/client";
import { refreshClockOffset } from "./clock-offset";

// Every function in this file runs inside a sync queue task.

/** Stores a conversation, keeping a read, pin or mute that the server has not seen yet, and reports its delivery. */
export function storeConversation(client: AppClient, conversation: Conversation): void {
	const { id, lastMessage } = conversation;
	const changes: Partial<Conversation> = { ...client.stores.pendingMembershipUpdates.get(id)?.changes };

	const pendingRead = client.stores.pendingReads.get(id);
	const storedConversation = client.stores.conversations.get(id);
	if (pendingRead && pendingRead.sequence >= (lastMessage?.sequence ?? 0)) {
		changes.lastReadSequence = pendingRead.sequence;
		changes.unreadCount = 0;
		changes.hasUnreadMention = false;
	} else if (
		pendingRead &&
		storedConversation?.lastChangeId === conversation.lastChangeId &&
		storedConversation.lastReadSequence > conversation.lastReadSequence
	) {
		Object.assign(changes, pick(storedConversation, ["lastReadSequence", "unreadCount", "hasUnreadMention"]));
	}

	const isUndelivered = lastMessage && lastMessage.sequence > conversation.lastDeliveredSequence;
	const hasIncomingMessage = lastMessage?.senderId !== client.userId || conversation.unreadCount > 0;
	if (isUndelivered && hasIncomingMessage && conversation.type !== "channel") {
		sendEvent(client.socket, "message:status", { conversationId: id, messageId: lastMessage.id, status: "delivered" });
		changes.lastDeliveredSequence = lastMessage.sequence;
	}
	client.stores.conversations.set(id, { ...conversation, ...changes });
}

/** Outbox items stay: the user decides what happens to text that was never sent. */
export async function eraseConversation({ stores, queryClient }: AppClient, conversationId: string): Promise<void> {
	stores.conversations.delete(conversationId);
	stores.pendingReads.delete(conversationId);
	stores.pendingMembershipUpdates.delete(conversationId);
	stores.drafts.delete(conversationId);
	stores.assistant.drafts.delete(conversationId);
	stores.media.voiceDrafts.delete(conversationId);
	queryClient.removeQueries({ queryKey: ["conversations", conversationId] });
	await stores.messageCache.deleteShard(conversationId);
}

export async function refreshConversation(client: AppClient, conversationId: string): Promise<void> {
	try {
		const response = await client.api.get<Conversation>(`/conversations/${conversationId}`);
		storeConversation(client, response.data);
	} catch (error) {
		if (!hasErrorCode(error, "not_member")) throw error;
		await eraseConversation(client, conversationId);
	}
}

export async function sendPendingMembershipUpdates({ api, stores }: AppClient): Promise<void> {
	const { pendingMembershipUpdates } = stores;
	for (const update of pendingMembershipUpdates.getAll()) {
		const { conversationId, changes } = update;
		try {
			await api.patch(`/conversations/${conversationId}/membership`, changes);
		} catch (error) {
			if (!hasErrorCode(error, "not_member")) throw error;
		}
		if (pendingMembershipUpdates.get(conversationId) === update) pendingMembershipUpdates.delete(conversationId);
	}
}

export async function refreshConversationList(client: AppClient): Promise<void> {
	const { conversations, messageCache } = client.stores;
	// Without the offset, a device with a fast clock would erase disappearing messages as they arrive.
	const [{ data }] = await Promise.all([
		client.api.get<{ conversations: Conversation[] }>("/conversations"),
		refreshClockOffset(client),
	]);
	conversations.runTransaction(() => {
		for (const conversation of data.conversations) storeConversation(client, conversation);
	});

	const currentIds = new Set(data.conversations.map(({ id }) => id));
	const storedIds = [
		...conversations.getAll().map(({ id }) => id),
		...messageCache.index.getAll().map((entry) => entry.conversationId),
	];
	for (const id of new Set(storedIds)) if (!currentIds.has(id)) await eraseConversation(client, id);
}
