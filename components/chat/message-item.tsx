import type { Message } from "@tern/protocol/messages";
import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet, View } from "react-native";
import { SPACING } from "@/theme/metrics";
import { MessageBubble, type MessageBubbleProps } from "./message-bubble";
import { SendFailure } from "./send-failure";

interface MessageItemProps extends MessageBubbleProps {
	onOpenMenu(message: Message): void;
}

/** One message's row. Its props are primitives and stored records, so only a changed row re-renders. */
export const MessageItem = memo(function MessageItem({ onOpenMenu, ...bubbleProps }: MessageItemProps): ReactNode {
	const { t } = useTranslation();
	const { message, status, isRunStart } = bubbleProps;
	return (
		<View role="listitem" style={[styles.row, status && styles.ownRow, isRunStart && styles.runStartRow]}>
			<Pressable
				accessibilityActions={[{ name: "longpress", label: t("common.options") }]}
				onAccessibilityAction={() => onOpenMenu(message)}
				onLongPress={() => onOpenMenu(message)}
				delayLongPress={300}
				style={styles.bubble}
			>
				<MessageBubble {...bubbleProps} />
			</Pressable>
			{status === "failed" && <SendFailure clientId={message.clientId} />}
		</View>
	);
});

const styles = StyleSheet.create({
	row: { alignItems: "flex-start", paddingHorizontal: SPACING.lg, paddingTop: SPACING.xxs },
	ownRow: { alignItems: "flex-end" },
	runStartRow: { paddingTop: SPACING.md },
	bubble: { maxWidth: "79%" },
});
