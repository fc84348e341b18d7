import { useInfiniteQuery } from "@tanstack/react-query";
import type { Message } from "@tern/protocol/messages";
import { sortBy } from "es-toolkit/array/sortBy";
import { useMemo } from "react";
import { useClient } from "@/contexts/session-context";
import { getHistoryWindowQuery } from "@/src/api/message-queries";
import type { MessageShard } from "@/src/stores/message-shard";
import { getUnsentMessage } from "@/src/utils/messages";
import { showErrorToast } from "@/src/utils/toast";
import { useOlderMessages } from "./useOlderMessages";
import { useRecords, useStoreValue } from "./useStore";

export interface ChatMessages {
	/** In display order. */
	messages: Message[];
	/** Whether `messages` is old history that does not yet reach the newest message. */
	isDetached: boolean;
	isLoading: boolean;
	requestOlderPage(): void;
	requestNewerPage(): void;
}

const PAGE_OPTIONS = { cancelRefetch: false, throwOnError: true };

/** The chat's stored messages in server order, then its unsent ones. */
function useNewestMessages(conversationId: string, shard: MessageShard): Message[] {
	const { userId, stores } = useClient();
	const storedMessages = useRecords(shard.messages);
	const outboxItems = useRecords(stores.outbox);
	return useMemo(() => {
		const unsentItems = outboxItems.filter((item) => item.payload.conversationId === conversationId);
		const unsentMessages = sortBy(unsentItems, ["queueIndex"]).map((item) => getUnsentMessage(item, userId));
		return [...sortBy(storedMessages, ["sequence"]), ...unsentMessages];
	}, [conversationId, storedMessages, outboxItems, userId]);
}

/**
 * The newest messages or, given `anchorSequence`, a window of older history around it.
 * When paging brings that window up to the shard, the two form one list.
 */
export function useChatMessages(conversationId: string, shard: MessageShard, anchorSequence?: number): ChatMessages {
	const client = useClient();
	const newestMessages = useNewestMessages(conversationId, shard);
	const olderMessages = useOlderMessages(conversationId, shard);
	const oldestCachedSequence = useStoreValue(shard.cursor)?.oldestCachedSequence ?? Infinity;
	const historyWindow = useInfiniteQuery({
		...getHistoryWindowQuery(client, conversationId, anchorSequence ?? 0),
		enabled: anchorSequence !== undefined,
	});

	if (!historyWindow.data) {
		return {
			messages: newestMessages,
			isDetached: false,
			isLoading: olderMessages.isLoading,
			requestOlderPage: olderMessages.requestPage,
			requestNewerPage() {},
		};
	}

	const windowMessages = historyWindow.data.pages.flatMap((page) => page.messages);
	const uncachedMessages = windowMessages.filter(({ sequence }) => sequence < oldestCachedSequence);
	const isDetached = historyWindow.hasNextPage && uncachedMessages.length === windowMessages.length;
	return {
		messages: isDetached ? windowMessages : [...uncachedMessages, ...newestMessages],
		isDetached,
		isLoading: historyWindow.isFetchingPreviousPage || historyWindow.isFetchingNextPage,
		requestOlderPage() {
			if (historyWindow.hasPreviousPage) historyWindow.fetchPreviousPage(PAGE_OPTIONS).catch(showErrorToast);
		},
		requestNewerPage() {
			if (isDetached) historyWindow.fetchNextPage(PAGE_OPTIONS).catch(showErrorToast);
		},
	};
}
