import type { FlashListRef } from "@shopify/flash-list";
import { type RefObject, useEffect, useRef, useState } from "react";
import type { LayoutChangeEvent, NativeScrollEvent, NativeSyntheticEvent } from "react-native";
import { type ChatRow, findMessageRowIndex } from "@/src/utils/chat-rows";
import type { ChatJump } from "./useChatJump";

/** Within this distance of the end, the user is reading the latest messages. */
const LATEST_DISTANCE = 120;

interface ChatScroll {
	isAtLatest: boolean;
	/** Opens the list at the target of the jump, otherwise at the first unread message. */
	initialScrollIndex?: number;
	handleScroll(event: NativeSyntheticEvent<NativeScrollEvent>): void;
	/** Keeps the latest message in view when the keyboard or the composer shrinks the list. */
	handleLayout(event: LayoutChangeEvent): void;
	scrollToLatest(): void;
}

export function useChatScroll(
	listRef: RefObject<FlashListRef<ChatRow> | null>,
	rows: ChatRow[],
	jump: ChatJump | undefined,
	isDetached: boolean,
): ChatScroll {
	const [isAtEnd, setIsAtEnd] = useState(true);
	const isAtLatest = isAtEnd && !isDetached;
	const [initialIndex] = useState(() =>
		jump ? findMessageRowIndex(rows, jump.messageId) : rows.findIndex((row) => row.type === "unread"),
	);
	const listHeightRef = useRef(0);
	const lastRow = rows.at(-1);
	const pendingRowKey = lastRow?.type === "message" && lastRow.message.status === "pending" ? lastRow.key : undefined;

	// Sending always reveals the sent message.
	useEffect(() => {
		if (pendingRowKey) listRef.current?.scrollToEnd({ animated: true });
	}, [listRef, pendingRowKey]);

	return {
		isAtLatest,
		initialScrollIndex: initialIndex >= 0 ? initialIndex : undefined,
		handleScroll({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) {
			setIsAtEnd(contentSize.height - layoutMeasurement.height - contentOffset.y < LATEST_DISTANCE);
		},
		handleLayout({ nativeEvent: { layout } }) {
			if (isAtLatest && layout.height < listHeightRef.current) listRef.current?.scrollToEnd({ animated: false });
			listHeightRef.current = layout.height;
		},
		scrollToLatest: () => listRef.current?.scrollToEnd({ animated: true }),
	};
}
