import type { InfiniteData, QueryKey, UseInfiniteQueryOptions, UseQueryOptions } from "@tanstack/react-query";
import { hasErrorCode } from "@tern/protocol/errors";
import { MESSAGE_PAGE_SIZE } from "@tern/protocol/limits";
import type { ListMessagesInput, Message, MessageInfo, MessagePage } from "@tern/protocol/messages";
import type { AppClient } from "@/src/client";

/** The data of a query with "messages" in its key. `src/sync/message-copies.ts` keeps it current. */
export interface MessageList {
	messages: Message[];
}

async function fetchResource<Data>(
	client: AppClient,
	conversationId: string,
	path: string,
	params?: object,
): Promise<Data> {
	const response = await client.api.get<Data>(`/conversations/${conversationId}/${path}`, { params });
	return response.data;
}

/** The list is empty when the user cannot see the message. */
export function getMessageQuery(
	client: AppClient,
	conversationId: string,
	messageId: string,
): UseQueryOptions<MessageList> {
	return {
		queryKey: ["conversations", conversationId, "messages", messageId],
		async queryFn() {
			try {
				return {
					messages: [await fetchResource<Message>(client, conversationId, `messages/${encodeURIComponent(messageId)}`)],
				};
			} catch (error) {
				if (hasErrorCode(error, "not_found")) return { messages: [] };
				throw error;
			}
		},
		staleTime: Infinity,
	};
}

export function getPinnedMessagesQuery(client: AppClient, conversationId: string): UseQueryOptions<MessageList> {
	return {
		queryKey: ["conversations", conversationId, "messages", "pinned"],
		queryFn: () => fetchResource(client, conversationId, "pinned-messages"),
	};
}

/** The history around `anchorSequence`, which pages in both directions. */
export function getHistoryWindowQuery(
	client: AppClient,
	conversationId: string,
	anchorSequence: number,
): UseInfiniteQueryOptions<MessagePage, Error, InfiniteData<MessagePage>, QueryKey, ListMessagesInput> {
	return {
		queryKey: ["conversations", conversationId, "messages", "window", anchorSequence],
		queryFn: ({ pageParam }) => fetchResource(client, conversationId, "messages", pageParam),
		initialPageParam: { beforeSequence: anchorSequence + MESSAGE_PAGE_SIZE / 2 },
		getPreviousPageParam: ({ messages, hasMore }) => (hasMore ? { beforeSequence: messages[0]?.sequence ?? 0 } : null),
		getNextPageParam({ messages, hasMore }, _pages, { afterSequence }) {
			const isNewestPage = afterSequence !== undefined && !hasMore;
			return isNewestPage ? null : { afterSequence: messages.at(-1)?.sequence ?? afterSequence ?? anchorSequence };
		},
		staleTime: Infinity,
	};
}

/** The key includes `changeId`, so that a new reaction or vote fetches the lists again. */
export function getMessageInfoQuery(
	client: AppClient,
	{ id, conversationId, changeId }: Message,
): UseQueryOptions<MessageInfo> {
	return {
		queryKey: ["conversations", conversationId, "message-info", id, changeId],
		queryFn: () => fetchResource(client, conversationId, `messages/${id}/info`),
		placeholderData: (previousInfo) => previousInfo,
	};
}
