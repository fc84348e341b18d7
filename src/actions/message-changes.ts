import { editMessageSchema, type Message } from "@tern/protocol/messages";
import type { AppClient } from "@/src/client";
import { eraseMessages } from "@/src/stores/message-expiry";
import { queueChange } from "@/src/sync/change-queue";
import { removeQueriedMessages } from "@/src/sync/message-copies";
import type { MessagePredicate } from "@/src/utils/expiry";

// Each of these shows at once, resolves when it is on disk, and is sent when there is a connection.

export async function editMessage(
	client: AppClient,
	{ id, conversationId, expiresAt }: Pick<Message, "id" | "conversationId" | "expiresAt">,
	body: string,
): Promise<void> {
	const payload = editMessageSchema.parse({ messageId: id, body });
	await queueChange(client, { event: "message:edit", payload, conversationId, expiresAt });
}

export function setMessagePinned(client: AppClient, messageId: string, pinned: boolean): Promise<void> {
	return queueChange(client, { event: "message:pin", payload: { messageId, pinned } });
}

/** Choosing the current reaction again removes it. */
export function toggleReaction(client: AppClient, { id, ownReaction }: Message, emojiCode: string): Promise<void> {
	const payload = { messageId: id, emojiCode: emojiCode === ownReaction ? null : emojiCode };
	return queueChange(client, { event: "reaction:set", payload });
}

/** An empty `optionIndexes` retracts the vote. */
export function votePoll(client: AppClient, messageId: string, optionIndexes: number[]): Promise<void> {
	return queueChange(client, { event: "poll:vote", payload: { messageId, optionIndexes } });
}

export function closePoll(client: AppClient, messageId: string): Promise<void> {
	return queueChange(client, { event: "poll:close", payload: { messageId } });
}

export function deleteMessageForEveryone(client: AppClient, messageId: string): Promise<void> {
	return queueChange(client, { event: "message:delete", payload: { messageId, deleteScope: "everyone" } });
}

/** No rule forbids this change, so the stored message is erased at once and the chat list shows the previous one. */
export async function deleteMessageForMe(client: AppClient, { id, conversationId }: Message): Promise<void> {
	await queueChange(client, { event: "message:delete", payload: { messageId: id, deleteScope: "me" }, conversationId });
	const isDeleted: MessagePredicate = (message) => message.id === id;
	removeQueriedMessages(client, isDeleted);
	await eraseMessages(client.stores, conversationId, isDeleted);
}
