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
export function useMarkRead(messages: Message[], viewedSequence: number): void {
	const client = useClient();
	const isVisible = useIsScreenVisible();
	const markRead = useThrottledCallback((lastSequence: number) => {
		const viewedMessages = messages.filter((message) => !isUnsentMessage(message) && message.sequence <= lastSequence);
		markMessagesRead(client, viewedMessages);
	}, RECEIPT_INTERVAL_MS);

	useEffect(() => {
		if (isVisible && viewedSequence > 0) markRead(viewedSequence);
	}, [isVisible, viewedSequence, markRead]);

	useEffect(() => () => markRead.flush(), [markRead]);
}
