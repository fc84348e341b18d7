import type {
	Conversation,
	CreateConversationInput,
	UpdateConversationInput,
	UpdateMembershipInput,
} from "@tern/protocol/conversations";
import { ApiError } from "@tern/protocol/errors";
import { MAX_UNREAD_COUNT } from "@tern/protocol/limits";
import type { Message } from "@tern/protocol/messages";
import { idSchema } from "@tern/protocol/text";
import type { AxiosRequestConfig } from "axios";
import { getUserSearchQuery } from "@/src/api/user-queries";
import type { AppClient } from "@/src/client";
import { refreshConversation, sendPendingMembershipUpdates, storeConversation } from "@/src/sync/conversations";
import { sendPendingReads } from "@/src/sync/receipts";
import { isUnreadMessage } from "@/src/utils/messages";

/** Sends a request that responds with a conversation, stores that, and returns its id. */
function sendConversationRequest(client: AppClient, request: AxiosRequestConfig): Promise<string> {
	return client.syncQueue.runTask(async () => {
		const response = await client.api.request<Conversation>(request);
		storeConversation(client, response.data);
		return response.data.id;
	});
}

/** Returns the new conversation's id. */
export function createConversation(client: AppClient, input: CreateConversationInput): Promise<string> {
	return sendConversationRequest(client, { method: "POST", url: "/conversations", data: input });
}

/** Stores the conversation, and returns whether the user is a member of it. */
export async function loadConversation(client: AppClient, conversationId: string): Promise<boolean> {
	if (!idSchema.safeParse(conversationId).success) return false;
	await client.syncQueue.runTask(() => refreshConversation(client, conversationId));
	return client.stores.conversations.get(conversationId) !== undefined;
}

export async function joinConversation(client: AppClient, inviteCode: string): Promise<void> {
	await sendConversationRequest(client, {
		method: "POST",
		url: `/invite-links/${encodeURIComponent(inviteCode)}/join`,
	});
}

export async function updateConversation(
	client: AppClient,
	conversationId: string,
	changes: UpdateConversationInput,
): Promise<void> {
	await sendConversationRequest(client, { method: "PATCH", url: `/conversations/${conversationId}`, data: changes });
}

export async function leaveConversation(client: AppClient, conversationId: string): Promise<void> {
	await client.api.delete(`/conversations/${conversationId}/members/${client.userId}`);
	client.syncQueue.enqueueTask(() => refreshConversation(client, conversationId));
}

/** Deletes a group or channel for everyone, and a direct conversation for the user only. */
export async function deleteConversation(client: AppClient, conversationId: string): Promise<void> {
	await client.api.delete(`/conversations/${conversationId}`);
	client.syncQueue.enqueueTask(() => refreshConversation(client, conversationId));
}

export function findDirectConversation({ stores }: AppClient, peerId: string): Conversation | undefined {
	return stores.conversations.getAll().find(({ peer }) => peer?.id === peerId);
}

/** Returns the id of the conversation with `peerId`. An existing one opens offline. */
export async function openDirectConversation(client: AppClient, peerId: string): Promise<string> {
	const conversation = findDirectConversation(client, peerId);
	return conversation?.id ?? createConversation(client, { type: "direct", memberIds: [peerId] });
}

/** Returns the id of the direct conversation with the user who has `username`. */
export async function openConversationByUsername(client: AppClient, username: string): Promise<string> {
	const users = await client.queryClient.fetchQuery(getUserSearchQuery(client, username));
	const user = users.find((candidate) => candidate.username === username);
	if (!user) throw new ApiError("not_found", "no user has the given username");
	return openDirectConversation(client, user.id);
}

/** Takes effect at once. Offline, or after a failure, the next catch-up sends it. */
export async function updateMembership(
	client: AppClient,
	conversationId: string,
	changes: UpdateMembershipInput,
): Promise<void> {
	const { conversations, pendingMembershipUpdates } = client.stores;
	const earlierChanges = pendingMembershipUpdates.get(conversationId)?.changes;
	pendingMembershipUpdates.set(conversationId, { conversationId, changes: { ...earlierChanges, ...changes } });
	conversations.update(conversationId, changes);
	if (!client.socket.connected) return;
	await client.syncQueue.runTask(() => sendPendingMembershipUpdates(client)).catch(() => {});
}

/** Too high when `readMessages` has gaps, until the server answers the receipt with its own count. */
function countRemainingUnread(conversation: Conversation, readMessages: Message[], userId: string): number {
	const { unreadCount, lastMessage, lastReadSequence } = conversation;
	if (readMessages.some(({ sequence }) => sequence >= (lastMessage?.sequence ?? 0))) return 0;
	// The real count is unknown, and may stay above the limit.
	if (unreadCount >= MAX_UNREAD_COUNT) return unreadCount;
	const readCount = readMessages.filter((message) => isUnreadMessage(message, userId, lastReadSequence)).length;
	return Math.max(unreadCount - readCount, 0);
}

/**
 * Marks a conversation read up to the last of `messages`, which are in ascending order.
 * Takes effect at once. Offline, the receipt is sent at the next catch-up.
 */
export function markMessagesRead(client: AppClient, messages: Message[]): void {
	const { conversations, pendingReads } = client.stores;
	const message = messages.at(-1);
	const conversation = message && conversations.get(message.conversationId);
	if (!conversation || message.sequence <= conversation.lastReadSequence || conversation.unreadCount === 0) return;

	const { id: messageId, conversationId, sequence } = message;
	if (sequence > (pendingReads.get(conversationId)?.sequence ?? 0))
		pendingReads.set(conversationId, { conversationId, messageId, sequence });
	const unreadCount = countRemainingUnread(conversation, messages, client.userId);
	const hasUnreadMention = conversation.hasUnreadMention && unreadCount > 0;
	conversations.update(conversationId, { lastReadSequence: sequence, unreadCount, hasUnreadMention });
	if (client.socket.connected) client.syncQueue.enqueueTask(() => sendPendingReads(client));
}

export function markConversationRead(client: AppClient, conversationId: string): void {
	const lastMessage = client.stores.conversations.get(conversationId)?.lastMessage;
	if (lastMessage) markMessagesRead(client, [lastMessage]);
}
