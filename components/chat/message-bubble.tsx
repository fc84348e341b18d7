import Forward from "lucide-react-native/icons/forward";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { LargeEmojiMessage } from "@/components/emoji/large-emoji-message";
import { SenderName } from "@/components/groups/message-sender";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import type { MessageRow } from "@/src/utils/chat-rows";
import { formatTime } from "@/src/utils/dates";
import { getLargeEmojiCodes } from "@/src/utils/emoji-text";
import { BUBBLE_PADDING, RADIUS, SPACING } from "@/theme/metrics";
import { createStylesHook } from "@/theme/theme-context";
import { MessageContent } from "./message-content";
import { MessageQuote } from "./message-quote";

export type MessageBubbleProps = Omit<MessageRow, "type" | "key">;

export function MessageBubble({ message, status, isRunStart, showsSender, readCount }: MessageBubbleProps): ReactNode {
	const { t } = useTranslation();
	const styles = useStyles();
	const isOwn = status !== undefined;
	const secondaryColor = isOwn ? "onPrimarySecondary" : "textSecondary";
	const time = formatTime(message.createdAt);
	const timeLabel = message.editedAt ? t("chat.editedAt", { time }) : time;
	const label = readCount > 0 ? t("groups.readBy", { time: timeLabel, readCount }) : timeLabel;
	const senderName = showsSender && isRunStart && <SenderName userId={message.senderId} />;

	const isPlainText = message.kind === "text" && !message.replyToId && !message.forwardedFromId;
	const emojiCodes = isPlainText && getLargeEmojiCodes(message.body ?? "");
	if (emojiCodes) return <LargeEmojiMessage emojiCodes={emojiCodes} header={senderName} footer={{ label, status }} />;

	return (
		<View
			style={[
				styles.bubble,
				isOwn ? styles.ownBubble : styles.incomingBubble,
				!isRunStart && (isOwn ? styles.continuedOwnBubble : styles.continuedIncomingBubble),
			]}
		>
			{senderName}
			{message.forwardedFromId && (
				<View style={styles.forwardedLabel}>
					<Icon icon={Forward} color={secondaryColor} size={14} />
					<Text variant="caption" color={secondaryColor}>
						{t("chat.forward.forwarded")}
					</Text>
				</View>
			)}
			{message.replyToId && (
				<View style={styles.quote}>
					<MessageQuote conversationId={message.conversationId} messageId={message.replyToId} isOnPrimary={isOwn} />
				</View>
			)}
			<MessageContent
				message={message}
				isOwn={isOwn}
				hasHeader={Boolean((showsSender && isRunStart) || message.forwardedFromId || message.replyToId)}
				footer={{ label, status }}
			/>
		</View>
	);
}

const useStyles = createStylesHook((colors) => ({
	bubble: {
		paddingHorizontal: BUBBLE_PADDING.horizontal,
		paddingVertical: BUBBLE_PADDING.vertical,
		borderRadius: RADIUS.lg,
		overflow: "hidden",
	},
	ownBubble: { borderBottomRightRadius: RADIUS.xs, backgroundColor: colors.primary },
	incomingBubble: { borderBottomLeftRadius: RADIUS.xs, backgroundColor: colors.surface },
	continuedOwnBubble: { borderTopRightRadius: RADIUS.xs },
	continuedIncomingBubble: { borderTopLeftRadius: RADIUS.xs },
	forwardedLabel: { flexDirection: "row", alignItems: "center", gap: SPACING.xs, marginBottom: SPACING.xxs },
	quote: { marginHorizontal: -SPACING.sm, marginBottom: SPACING.xs },
}));
