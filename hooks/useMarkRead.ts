import type { Conversation } from "@tern/protocol/conversations";
import type { Message } from "@tern/protocol/messages";
import { useEffect } from "react";
import { useThrottledCallback } from "use-debounce";
import { useClient } from "@/contexts/session-context";
import { markMessagesRead } from "@/src/actions/conversations";
import { isUnsentMessage } from "@/src/utils/messages";
import { useIsScreenVisible } from "./useIsScreenVisible";

/** Scrolling through unread messages sends at most one receipt in this interval. */
const RECEIPT_INTERVAL_MS = 500;

/** Marks the chat read up to `viewedSequence`, while the user can see the screen. */
export function useMarkRead({ unreadCount }: Conversation, messages: Message[], viewedSequence: number): void {
	const client = useClient();
	const isVisible = useIsScreenVisible();
	const markRead = useThrottledCallback((lastSequence: number) => {
		const viewedMessages = messages.filter((message) => !isUnsentMessage(message) && message.sequence <= lastSequence);
		markMessagesRead(client, viewedMessages);
	}, RECEIPT_INTERVAL_MS);

	// A message can be on screen before `unreadCount` includes it.
	useEffect(() => {
		if (isVisible && viewedSequence > 0 && unreadCount > 0) markRead(viewedSequence);
	}, [isVisible, viewedSequence, unreadCount, markRead]);

	useEffect(() => () => markRead.flush(), [markRead]);
}
