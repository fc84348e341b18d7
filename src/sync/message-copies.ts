import type { InfiniteData, QueryFilters } from "@tanstack/react-query";
import type { Message } from "@tern/protocol/messages";
import { isEqual } from "es-toolkit/predicate/isEqual";
import { getPinnedMessagesQuery, type MessageList } from "@/src/api/message-queries";
import type { AppClient } from "@/src/client";

// Besides shards, messages are held by chat list previews and by queries: quotes, pins, old history and so on.
// Such a query has "messages" in its key, and its data is a `MessageList` or pages of them.

type MessageQueryData = MessageList | InfiniteData<MessageList>;

const MESSAGE_QUERIES: QueryFilters = { predicate: ({ queryKey }) => queryKey.includes("messages") };

/** Replaces the messages of every message query, including the results of fetches that are in flight. */
function transformQueriedMessages({ queryClient }: AppClient, transform: (messages: Message[]) => Message[]): void {
	function transformList(list: MessageList): MessageList {
		return { ...list, messages: transform(list.messages) };
	}

	function transformQueries(): void {
		queryClient.setQueriesData<MessageQueryData>(MESSAGE_QUERIES, (data) => {
			if (!data) return undefined;
			const nextData: MessageQueryData =
				"pages" in data ? { ...data, pages: data.pages.map(transformList) } : transformList(data);
			// Writing equal data would mark an invalidated query as fresh.
			return isEqual(nextData, data) ? undefined : nextData;
		});
	}

	transformQueries();
	// Without `cancelRefetch`, this starts no request and only waits for the running ones.
	if (queryClient.isFetching(MESSAGE_QUERIES)) {
		void queryClient
			.refetchQueries({ ...MESSAGE_QUERIES, fetchStatus: "fetching" }, { cancelRefetch: false })
			.then(transformQueries);
	}
}

/** Applies edits, deletions and other changes to the copies of `messages` that are outside their shard. */
export function updateMessageCopies(client: AppClient, messages: Message[]): void {
	const changedMessages = messages.filter(({ changeId, sequence }) => changeId > sequence);
	if (changedMessages.length === 0) return;
	const changesById = new Map(changedMessages.map((message) => [message.id, message]));

	function applyChange(copy: Message): Message {
		const change = changesById.get(copy.id);
		return change && change.changeId >= copy.changeId ? { ...copy, ...change } : copy;
	}

	transformQueriedMessages(client, (copies) => copies.map(applyChange));
	for (const message of changedMessages) {
		const { conversationId } = message;
		const lastMessage = client.stores.conversations.get(conversationId)?.lastMessage;
		if (lastMessage) client.stores.conversations.update(conversationId, { lastMessage: applyChange(lastMessage) });
		if (message.pinned) refreshPinsIfMissing(client, message);
	}
}

function refreshPinsIfMissing(client: AppClient, { id, conversationId }: Message): void {
	const { queryClient } = client;
	const { queryKey } = getPinnedMessagesQuery(client, conversationId);
	if (queryClient.getQueryData<MessageList>(queryKey)?.messages.some((pin) => pin.id === id)) return;
	// Invalidation alone would reuse a first fetch that began before the pin.
	void queryClient.cancelQueries({ queryKey }).then(() => queryClient.invalidateQueries({ queryKey }));
}

export function listQueriedMessages({ queryClient }: AppClient): Message[] {
	return queryClient
		.getQueriesData<MessageQueryData>(MESSAGE_QUERIES)
		.flatMap(([, data]) => (data && "pages" in data ? data.pages : (data ?? [])))
		.flatMap((list) => list.messages);
}

export function removeQueriedMessages(client: AppClient, isRemoved: (message: Message) => boolean): void {
	transformQueriedMessages(client, (messages) => messages.filter((message) => !isRemoved(message)));
}

/** For changes that the device cannot apply one by one: discards unused message queries and refetches the others. */
export function refreshMessageQueries({ queryClient }: AppClient): void {
	queryClient.removeQueries({ ...MESSAGE_QUERIES, type: "inactive", fetchStatus: "idle" });
	void queryClient.invalidateQueries(MESSAGE_QUERIES);
}
