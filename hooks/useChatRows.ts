import type { Conversation } from "@tern/protocol/conversations";
import type { Message } from "@tern/protocol/messages";
import { useMemo, useState } from "react";
import { useClient } from "@/contexts/session-context";
import { buildChatRows, type ChatRow, type UnreadRange } from "@/src/utils/chat-rows";
import { useRecords } from "./useStore";

export function useChatRows(
	{ type, receipts, lastReadSequence, lastChangeId, unreadCount }: Conversation,
	messages: Message[],
): ChatRow[] {
	const { userId, stores } = useClient();
	const pendingChanges = useRecords(stores.pendingChanges);
	// Fixed when the chat opens, so the divider stays after its messages are marked read.
	const [unreadRange] = useState<UnreadRange>({ lastReadSequence, lastSequence: lastChangeId, unreadCount });
	return useMemo(
		() => buildChatRows({ messages, userId, receipts, isGroup: type === "group", unreadRange, pendingChanges }),
		[messages, userId, receipts, type, unreadRange, pendingChanges],
	);
}
