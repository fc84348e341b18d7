import type { FlashListRef, ViewToken } from "@shopify/flash-list";
import { compact } from "es-toolkit/array/compact";
import { type RefObject, useEffect, useEffectEvent, useRef, useState } from "react";
import type { LayoutChangeEvent, NativeScrollEvent, NativeSyntheticEvent } from "react-native";
import { type ChatRow, findMessageRowIndex } from "@/src/utils/chat-rows";
import type { ChatJump } from "./useChatJump";

/** Within this distance of the end, the user is reading the latest messages. */
const LATEST_DISTANCE = 120;

/** The threshold is a share of the list, not of the row, because a message can be several screens high. */
export const VIEWABILITY_CONFIG = { viewAreaCoveragePercentThreshold: 3, minimumViewTime: 250 };

interface ChatScroll {
	isAwayFromLatest: boolean;
	/** The sequence of the newest message that has been on screen, or 0. */
	viewedSequence: number;
	/** Opens the list at the target of the jump, otherwise at the first unread message. */
	initialScrollIndex?: number;
	handleScroll(event: NativeSyntheticEvent<NativeScrollEvent>): void;
	/** A token has no `item` when its row was removed during `minimumViewTime`. */
	handleViewableItemsChanged(info: { viewableItems: ViewToken<ChatRow | undefined>[] }): void;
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
	const [initialIndex] = useState(() =>
		jump ? findMessageRowIndex(rows, jump.messageId) : rows.findIndex((row) => row.type === "unread"),
	);
	// Undefined until the list reports its position.
	const [isAtEnd, setIsAtEnd] = useState(initialIndex < 0 ? true : undefined);
	const [viewedSequence, setViewedSequence] = useState(0);
	const listHeightRef = useRef(0);
	const lastRow = rows.at(-1);
	const pendingRowKey = lastRow?.type === "message" && lastRow.message.status === "pending" ? lastRow.key : undefined;
	const [initialPendingRowKey] = useState(pendingRowKey);

	// Sending always reveals the sent message.
	useEffect(() => {
		if (pendingRowKey && pendingRowKey !== initialPendingRowKey) listRef.current?.scrollToEnd({ animated: true });
	}, [listRef, pendingRowKey, initialPendingRowKey]);

	function recordViewedRows(viewedRows: ChatRow[]): void {
		if (viewedRows.length === 0) return;
		const sequences = viewedRows.map((row) => (row.type === "message" ? row.message.sequence : 0));
		setViewedSequence((sequence) => Math.max(sequence, ...sequences));
		setIsAtEnd((value) => value ?? viewedRows.at(-1)?.key === lastRow?.key);
	}

	/**
	 * Covers what FlashList does not report. It compares indexes, so it misses a row that takes another's index.
	 * It also assumes an estimated offset until the first scroll event, which a list that fits on screen never sends.
	 */
	const refreshViewedRows = useEffectEvent(() => {
		const list = listRef.current;
		if (!list) return;
		if (list.getChildContainerDimensions().height <= list.getWindowSize().height) recordViewedRows(rows);
		else list.recomputeViewableItems();
	});

	// The delay also lets FlashList discard the indexes of removed rows, for which `recomputeViewableItems` throws.
	useEffect(() => {
		if (rows.length === 0) return;
		const timer = setTimeout(() => refreshViewedRows(), VIEWABILITY_CONFIG.minimumViewTime);
		return () => clearTimeout(timer);
	}, [rows]);

	return {
		isAwayFromLatest: isAtEnd === false || isDetached,
		viewedSequence,
		initialScrollIndex: initialIndex >= 0 ? initialIndex : undefined,
		handleScroll({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) {
			setIsAtEnd(contentSize.height - layoutMeasurement.height - contentOffset.y < LATEST_DISTANCE);
		},
		handleViewableItemsChanged: ({ viewableItems }) => recordViewedRows(compact(viewableItems.map(({ item }) => item))),
		handleLayout({ nativeEvent: { layout } }) {
			const hasShrunk = layout.height < listHeightRef.current;
			if (hasShrunk && isAtEnd && !isDetached) listRef.current?.scrollToEnd({ animated: false });
			listHeightRef.current = layout.height;
		},
		scrollToLatest: () => listRef.current?.scrollToEnd({ animated: true }),
	};
}
