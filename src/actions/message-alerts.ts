import { hasMention } from "@tern/protocol/mentions";
import type { Message } from "@tern/protocol/messages";
import { getBlockedUsersQuery } from "@/src/api/block-queries";
import type { AppClient } from "@/src/client";
import { isUnreadMessage } from "@/src/utils/messages";
import type { Unsubscribe } from "@/src/utils/subscriptions";

const BLOCK_LIST_STALE_MS = 60_000;

/** The server's rules for a push, which it does not send while the app is in the foreground. */
function needsAlert({ stores, userId }: AppClient, message: Message): boolean {
	const conversation = stores.conversations.get(message.conversationId);
	if (!conversation || !isUnreadMessage(message, userId, conversation.lastReadSequence)) return false;
	if (stores.notificationSettings.get().mutedCategories.includes(conversation.type)) return false;
	if (!conversation.muted) return true;
	return conversation.type === "group" && hasMention(message.body ?? "", stores.currentUser.get().username);
}

/** Resolves to true when the block list is unavailable. */
function isSenderBlocked(client: AppClient, { senderId }: Message): Promise<boolean> {
	return client.queryClient.fetchQuery({ ...getBlockedUsersQuery(client), staleTime: BLOCK_LIST_STALE_MS }).then(
		(users) => users.some(({ id }) => id === senderId),
		() => true,
	);
}

/** Reports each live message that the user wants to be notified of, once its conversation is stored. */
export function subscribeToMessageAlerts(client: AppClient, listener: (message: Message) => void): Unsubscribe {
	/** By conversation id. The server broadcasts a message again when its sender retries. */
	const latestSequences = new Map<string, number>();
	let isSubscribed = true;

	async function reportMessage(message: Message): Promise<void> {
		if (!needsAlert(client, message) || (await isSenderBlocked(client, message))) return;
		if (isSubscribed) listener(message);
	}

	function handleMessage(message: Message): void {
		if (message.sequence <= (latestSequences.get(message.conversationId) ?? 0)) return;
		latestSequences.set(message.conversationId, message.sequence);
		// Runs after the task that stores the message. The queue does not wait for the block list.
		client.syncQueue.enqueueTask(() => void reportMessage(message));
	}

	client.socket.on("message:new", handleMessage);
	return () => {
		isSubscribed = false;
		client.socket.off("message:new", handleMessage);
	};
}
