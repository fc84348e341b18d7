import type { Conversation, CreateConversationInput, UpdateMembershipInput } from "@tern/protocol/conversations";
import type { AppClient } from "@/src/client";
import { storeConversation } from "@/src/sync/conversations";
import { sendPendingReads } from "@/src/sync/receipts";

/** Returns the new conversation's id. */
function createConversation(client: AppClient, input: CreateConversationInput): Promise<string> {
	return client.syncQueue.runTask(async () => {
		const response = await client.api.post<Conversation>("/conversations", input);
		storeConversation(client, response.data);
		return response.data.id;
	});
}

/** Returns the id of the conversation with `peerId`. An existing one opens offline. */
export async function openDirectConversation(client: AppClient, peerId: string): Promise<string> {
	const conversation = client.stores.conversations.getAll().find(({ peer }) => peer?.id === peerId);
	return conversation?.id ?? createConversation(client, { type: "direct", memberIds: [peerId] });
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
	conversations.update(conversationId, { lastReadSequence: message.sequence, unreadCount: 0 });
	if (client.socket.connected) client.syncQueue.enqueueTask(() => sendPendingReads(client));
}
