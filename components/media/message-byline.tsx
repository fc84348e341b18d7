import type { Message } from "@tern/protocol/messages";
import { router } from "expo-router";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Icon } from "@/components/ui/icon";
import { PressableScale } from "@/components/ui/pressable-scale";
import { Text } from "@/components/ui/text";
import { useSenderName } from "@/hooks/useSenderName";
import { formatSentAt } from "@/src/utils/media-text";
import { SIZE, SPACING } from "@/theme/metrics";

interface MessageBylineProps {
	message: Message;
}

/** Who sent a message and when, for media shown outside the chat. Pressing it shows the message in the chat. */
export function MessageByline({ message }: MessageBylineProps): ReactNode {
	const { t } = useTranslation();
	const senderName = useSenderName(message);
	const sentAt = formatSentAt(message);
	return (
		<PressableScale
			aria-label={t("media.showInChat", { senderName, sentAt })}
			onPress={() => router.dismissTo(`/chat/${message.conversationId}?messageId=${message.id}`)}
			style={styles.byline}
		>
			<View style={styles.nameRow}>
				<Text variant="bodySmall" weight="semibold" numberOfLines={1} style={styles.name}>
					{senderName}
				</Text>
				<Icon icon={ChevronRight} color="textSecondary" size={14} />
			</View>
			<Text variant="caption" color="textSecondary" numberOfLines={1}>
				{sentAt}
			</Text>
		</PressableScale>
	);
}

const styles = StyleSheet.create({
	byline: { minHeight: SIZE.touchTarget, justifyContent: "center" },
	nameRow: { flexDirection: "row", alignItems: "center", gap: SPACING.xxs },
	name: { flexShrink: 1 },
});
