import { type ReactNode, useEffect } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { SENDER_COLUMN_WIDTH } from "@/components/groups/message-sender";
import type { MessageRow } from "@/src/utils/chat-rows";
import { RADIUS } from "@/theme/metrics";
import { MessageBubble } from "./message-bubble";

const SINGLE_LINE_HEIGHT = 38;

interface LiftedBubbleProps {
	row: MessageRow;
	/** The width of the bubble in the list. */
	width?: number;
	setIsLifted(isLifted: boolean): void;
}

/** The menu's copy of a bubble. The original is hidden for as long as this is mounted. */
export function LiftedBubble({ row, width, setIsLifted }: LiftedBubbleProps): ReactNode {
	const { key, type, ...bubbleProps } = row;
	const minHeight = SINGLE_LINE_HEIGHT * useWindowDimensions().fontScale;

	useEffect(() => {
		setIsLifted(true);
		return () => setIsLifted(false);
	}, [setIsLifted]);

	return (
		<View
			aria-hidden
			style={[styles.bubble, { width, minHeight, marginLeft: row.showsSender ? SENDER_COLUMN_WIDTH : 0 }]}
		>
			<MessageBubble {...bubbleProps} />
		</View>
	);
}

const styles = StyleSheet.create({
	// A tall bubble is cut off before the menu has to scroll.
	bubble: { flexShrink: 1_000, overflow: "hidden", borderRadius: RADIUS.xs, pointerEvents: "none" },
});
