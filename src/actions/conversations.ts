import type {
	Conversation,
	CreateConversationInput,
	UpdateConversationInput,
	UpdateMembershipInput,
} from "@tern/protocol/conversations";
import { ApiError } from "@tern/protocol/errors";
import { idSchema } from "@tern/protocol/text";
import type { AxiosRequestConfig } from "axios";
import { getUserSearchQuery } from "@/src/api/user-queries";
import type { AppClient } from "@/src/client";
import { refreshConversation, storeConversation } from "@/src/sync/conversations";
import { sendPendingReads } from "@/src/sync/receipts";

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

export async function updateMembership(
	client: AppClient,
	conversationId: string,
	changes: UpdateMembershipInput,
): Promise<void> {
	await client.api.patch(`/conversations/${conversationId}/membership`, changes);
	client.stores.conversations.update(conversationId, changes);
}

/** Takes effect at once. Offline, the receipt is sent at the next catch-up. */
export function markConversationRead(client: AppClient, conversationId: string): void {
	const { conversations, pendingReads } = client.stores;
	const conversation = conversations.get(conversationId);
	const message = conversation?.lastMessage;
	if (!message || message.sequence <= conversation.lastReadSequence || conversation.unreadCount === 0) return;

	pendingReads.set(conversationId, { conversationId, messageId: message.id, sequence: message.sequence });
	conversations.update(conversationId, { lastReadSequence: message.sequence, unreadCount: 0, hasUnreadMention: false });
	if (client.socket.connected) client.syncQueue.enqueueTask(() => sendPendingReads(client));
}
