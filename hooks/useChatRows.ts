import type { Conversation } from "@tern/protocol/conversations";
import type { Message } from "@tern/protocol/messages";
import { useMemo, useState } from "react";
import { useClient } from "@/contexts/session-context";
import { buildChatRows, type ChatRow, type UnreadRange } from "@/src/utils/chat-rows";

export function useChatRows(
	{ type, receipts, lastReadSequence, lastChangeId }: Conversation,
	messages: Message[],
): ChatRow[] {
	const { userId } = useClient();
	// Fixed when the chat opens, so the divider stays after its messages are marked read.
	const [unreadRange] = useState<UnreadRange>({ lastReadSequence, lastSequence: lastChangeId });
	return useMemo(
		() => buildChatRows({ messages, userId, receipts, isGroup: type === "group", unreadRange }),
		[messages, userId, receipts, type, unreadRange],
	);
}
