import type { ReactNode } from "react";
import { View } from "react-native";
import type { MessageRow } from "@/src/utils/chat-rows";
import { formatTime } from "@/src/utils/dates";
import { getTextDirection } from "@/src/utils/text-direction";
import { RADIUS, SPACING } from "@/theme/metrics";
import { createStylesHook } from "@/theme/theme-context";
import { MessageFooter, MessageFooterSpacer } from "./message-footer";
import { MessageText } from "./message-text";

export type MessageBubbleProps = Pick<MessageRow, "message" | "status" | "isRunStart">;

export function MessageBubble({ message, status, isRunStart }: MessageBubbleProps): ReactNode {
	const styles = useStyles();
	const isOwn = status !== undefined;
	const text = message.body ?? "";
	const footer = { label: formatTime(message.createdAt), status };
	// Right-to-left text ends on the left, so its last line has no free room under the footer.
	const isFooterOverlaid = getTextDirection(text) === "ltr";

	return (
		<View
			style={[
				styles.bubble,
				isOwn ? styles.ownBubble : styles.incomingBubble,
				!isRunStart && (isOwn ? styles.continuedOwnBubble : styles.continuedIncomingBubble),
			]}
		>
			<MessageText text={text} isOwn={isOwn} trailing={isFooterOverlaid && <MessageFooterSpacer {...footer} />} />
			<MessageFooter {...footer} isOverlaid={isFooterOverlaid} />
		</View>
	);
}

const useStyles = createStylesHook((colors) => ({
	bubble: { paddingHorizontal: 13, paddingVertical: SPACING.md, borderRadius: RADIUS.lg },
	ownBubble: { borderBottomRightRadius: RADIUS.xs, backgroundColor: colors.primary },
	incomingBubble: { borderBottomLeftRadius: RADIUS.xs, backgroundColor: colors.surface },
	continuedOwnBubble: { borderTopRightRadius: RADIUS.xs },
	continuedIncomingBubble: { borderTopLeftRadius: RADIUS.xs },
}));
