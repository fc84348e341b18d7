import type { Message } from "@tern/protocol/messages";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { PressableScale } from "@/components/ui/pressable-scale";
import { Text } from "@/components/ui/text";
import { UserText } from "@/components/ui/user-text";
import { jumpToMessage } from "@/hooks/useChatJump";
import { useMessage } from "@/hooks/useMessage";
import { useSenderName } from "@/hooks/useSenderName";
import { getMessagePreview } from "@/src/utils/message-preview";
import { SPACING } from "@/theme/metrics";
import { useThemeColors } from "@/theme/theme-context";

interface MessageQuoteProps {
	conversationId: string;
	messageId: string;
	/** Replaces the sender's name. */
	title?: string;
	isOnPrimary?: boolean;
}

/** Two lines of the current state of another message. A tap jumps to it. */
export function MessageQuote({ conversationId, messageId, title, isOnPrimary }: MessageQuoteProps): ReactNode {
	const { t } = useTranslation();
	const colors = useThemeColors();
	const { message, isLoading } = useMessage(conversationId, messageId);
	const accentColor = isOnPrimary ? "accentOnPrimary" : "accent";
	const textColor = isOnPrimary ? "onPrimary" : "textPrimary";
	const fallbackText = t(isLoading ? "common.loading" : "chat.originalUnavailable");

	return (
		<PressableScale
			accessibilityHint={t("chat.goToMessage")}
			onPress={() => jumpToMessage(messageId)}
			style={styles.quote}
		>
			<View style={[StyleSheet.absoluteFill, styles.tint, { backgroundColor: colors[textColor] }]} />
			<View style={[styles.line, { backgroundColor: colors[accentColor] }]} />
			<View style={styles.labels}>
				<Text variant="caption" weight="semibold" color={accentColor} numberOfLines={1}>
					{title ?? (message ? <SenderName message={message} /> : t("chat.originalMessage"))}
				</Text>
				<UserText
					variant="caption"
					color={textColor}
					numberOfLines={1}
					text={message ? getMessagePreview(message) : fallbackText}
				/>
			</View>
		</PressableScale>
	);
}

function SenderName({ message }: { message: Message }): ReactNode {
	return useSenderName(message);
}

const styles = StyleSheet.create({
	quote: {
		flexDirection: "row",
		gap: SPACING.md,
		paddingHorizontal: 10,
		paddingVertical: SPACING.sm,
		borderRadius: 14,
		overflow: "hidden",
	},
	tint: { opacity: 0.07 },
	line: { width: 3, marginVertical: SPACING.xxs, borderRadius: 2 },
	labels: { flexGrow: 1, flexShrink: 1 },
});
