import { useInfiniteQuery } from "@tanstack/react-query";
import { MESSAGE_PAGE_SIZE } from "@tern/protocol/limits";
import type { Message } from "@tern/protocol/messages";
import { getSearchTerms } from "@tern/protocol/search";
import { uniqBy } from "es-toolkit/array/uniqBy";
import { useIsFocused } from "expo-router";
import { useClient } from "@/contexts/session-context";
import { searchMessages } from "@/src/actions/search";
import { findMatchingText } from "@/src/utils/search-highlight";
import { useChangedMessages } from "./useChangedMessages";
import { useDebouncedQuery } from "./useDebouncedQuery";

export interface MessageSearch {
	messages: Message[];
	/** The terms that `messages` match. */
	terms: string[];
	isLoading: boolean;
	isFromCache: boolean;
	error: Error | null;
	loadMore(): void;
	retrySearch(): void;
}

/** Searches one conversation, or all of them when `conversationId` is omitted. */
export function useMessageSearch(typedQuery: string, conversationId?: string): MessageSearch {
	const client = useClient();
	const isFocused = useIsFocused();
	const query = useDebouncedQuery(typedQuery.trim());
	const terms = getSearchTerms(query);
	const { data, error, isFetching, hasNextPage, fetchNextPage, refetch } = useInfiniteQuery({
		queryKey: ["search", "messages", conversationId, terms],
		queryFn: ({ pageParam }) => searchMessages(client, { query, conversationId, offset: pageParam }),
		initialPageParam: 0,
		getNextPageParam: ({ hasMore }, pages) => (hasMore ? pages.length * MESSAGE_PAGE_SIZE : null),
		// Regaining focus refetches, which adds the messages that were sent meanwhile.
		enabled: isFocused && terms.length > 0,
		gcTime: 0,
	});
	// A message that arrives between two pages shifts the offsets.
	const messages = useChangedMessages(uniqBy(data?.pages.flatMap((page) => page.messages) ?? [], ({ id }) => id));

	return {
		// An edit or a deletion reaches the loaded results, and can end a match.
		messages: messages.filter((message) => findMatchingText(message, terms)),
		terms,
		isLoading: isFetching || query !== typedQuery.trim(),
		isFromCache: data?.pages.some((page) => page.isFromCache) ?? false,
		error,
		loadMore() {
			if (hasNextPage && !isFetching && !error) void fetchNextPage();
		},
		retrySearch: () => void refetch(),
	};
}
