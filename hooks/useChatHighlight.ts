import type { FlashListRef } from "@shopify/flash-list";
import { type RefObject, useEffect, useEffectEvent, useState } from "react";
import { type ChatRow, findMessageRowIndex } from "@/src/utils/chat-rows";
import type { ChatJump } from "./useChatJump";

const HIGHLIGHT_DURATION_MS = 1_800;

interface ChatHighlight {
	messageId?: string;
	/** The list cannot scroll before it calls this. */
	handleLoad(): void;
}

/** Scrolls to the message of each new `jump` and highlights it briefly. */
export function useChatHighlight(
	listRef: RefObject<FlashListRef<ChatRow> | null>,
	rows: ChatRow[],
	jump: ChatJump | undefined,
): ChatHighlight {
	const [isListLoaded, setIsListLoaded] = useState(false);
	const [finishedJump, setFinishedJump] = useState<ChatJump>();

	const scrollToMessage = useEffectEvent((messageId: string) => {
		void listRef.current?.scrollToIndex({ index: findMessageRowIndex(rows, messageId), viewPosition: 0.4 });
	});

	useEffect(() => {
		if (!isListLoaded || !jump?.messageId) return;
		scrollToMessage(jump.messageId);
		const timer = setTimeout(() => setFinishedJump(jump), HIGHLIGHT_DURATION_MS);
		return () => clearTimeout(timer);
	}, [isListLoaded, jump]);

	return { messageId: jump === finishedJump ? undefined : jump?.messageId, handleLoad: () => setIsListLoaded(true) };
}
