import type { Conversation } from "@tern/protocol/conversations";
import { sortBy } from "es-toolkit";
import { useMemo, useState } from "react";
import { useClient } from "@/contexts/session-context";
import type { MessageShard } from "@/src/stores/message-shard";
import { buildChatRows, type ChatRow, type UnreadRange } from "@/src/utils/chat-rows";
import { getUnsentMessage } from "@/src/utils/messages";
import { useRecords } from "./useStore";

/** The chat's stored messages in server order, then its unsent ones. */
export function useChatRows(
	{ id, receipts, lastReadSequence, lastChangeId }: Conversation,
	shard: MessageShard,
): ChatRow[] {
	const { userId, stores } = useClient();
	const storedMessages = useRecords(shard.messages);
	const outboxItems = useRecords(stores.outbox);
	// Fixed when the chat opens, so the divider stays after its messages are marked read.
	const [unreadRange] = useState<UnreadRange>({ lastReadSequence, lastSequence: lastChangeId });

	return useMemo(() => {
		const unsentItems = outboxItems.filter((item) => item.payload.conversationId === id);
		const unsentMessages = sortBy(unsentItems, ["queueIndex"]).map((item) => getUnsentMessage(item, userId));
		return buildChatRows({
			messages: [...sortBy(storedMessages, ["sequence"]), ...unsentMessages],
			userId,
			receipts,
			unreadRange,
		});
	}, [id, storedMessages, outboxItems, userId, receipts, unreadRange]);
}
