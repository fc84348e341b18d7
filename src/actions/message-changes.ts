import type { Message } from "@tern/protocol/messages";
import { sendRequest } from "@/src/api/socket";
import type { AppClient } from "@/src/client";
import { removeQueriedMessages } from "@/src/sync/message-copies";

// These need a connection. The stores change when the server's event arrives, as on the user's other devices.

export function editMessage(client: AppClient, messageId: string, body: string): Promise<void> {
	return sendRequest(client.socket, "message:edit", { messageId, body });
}

export function setMessagePinned(client: AppClient, messageId: string, pinned: boolean): Promise<void> {
	return sendRequest(client.socket, "message:pin", { messageId, pinned });
}

/** Choosing the current reaction again removes it. */
export function toggleReaction(client: AppClient, { id, ownReaction }: Message, emojiCode: string): Promise<void> {
	return sendRequest(client.socket, "reaction:set", {
		messageId: id,
		emojiCode: emojiCode === ownReaction ? null : emojiCode,
	});
}

/** An empty `optionIndexes` retracts the vote. */
export function votePoll(client: AppClient, messageId: string, optionIndexes: number[]): Promise<void> {
	return sendRequest(client.socket, "poll:vote", { messageId, optionIndexes });
}

export function closePoll(client: AppClient, messageId: string): Promise<void> {
	return sendRequest(client.socket, "poll:close", { messageId });
}

export function deleteMessageForEveryone(client: AppClient, messageId: string): Promise<void> {
	return sendRequest(client.socket, "message:delete", { messageId, deleteScope: "everyone" });
}

/** Also removes the message at once, ahead of the reload that the new `cacheVersion` causes. */
export async function deleteMessageForMe(client: AppClient, { id, conversationId }: Message): Promise<void> {
	await sendRequest(client.socket, "message:delete", { messageId: id, deleteScope: "me" });
	const shard = await client.stores.messageCache.openShard(conversationId);
	shard.messages.delete(id);
	removeQueriedMessages(client, (message) => message.id === id);
}
