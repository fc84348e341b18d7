import { type UseQueryResult, useQuery } from "@tanstack/react-query";
import type { Message } from "@tern/protocol/messages";
import { orderBy } from "es-toolkit/array/orderBy";
import { uniqBy } from "es-toolkit/array/uniqBy";
import { EMPTY_SHARD } from "@/contexts/chat-context";
import { useClient } from "@/contexts/session-context";
import { getPinnedMessagesQuery } from "@/src/api/message-queries";
import { useChangedMessages } from "./useChangedMessages";
import { useMessageShard } from "./useMessageShard";
import { useRecords } from "./useStore";

interface PinnedMessages {
	/** The newest first. */
	messages: Message[];
	query: UseQueryResult;
}

/** A chat's pinned messages. Those in its shard are available offline. */
export function usePinnedMessages(conversationId: string): PinnedMessages {
	const shard = useMessageShard(conversationId) ?? EMPTY_SHARD;
	const cachedMessages = useRecords(shard.messages);
	const query = useQuery(getPinnedMessagesQuery(useClient(), conversationId));
	const candidates = useChangedMessages(uniqBy([...cachedMessages, ...(query.data?.messages ?? [])], ({ id }) => id));
	return {
		messages: orderBy(
			candidates.filter(({ pinned }) => pinned),
			["sequence"],
			["desc"],
		),
		query,
	};
}
