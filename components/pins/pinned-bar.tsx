import { router } from "expo-router";
import Pin from "lucide-react-native/icons/pin";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Icon } from "@/components/ui/icon";
import { PressableRow } from "@/components/ui/pressable-row";
import { Text } from "@/components/ui/text";
import { UserText } from "@/components/ui/user-text";
import { jumpToMessage } from "@/hooks/useChatJump";
import { usePinnedMessages } from "@/hooks/usePinnedMessages";
import { getMessagePreview } from "@/src/utils/message-preview";
import { RADIUS, SIZE, SPACING } from "@/theme/metrics";
import { createStylesHook } from "@/theme/theme-context";

interface PinnedBarProps {
	conversationId: string;
}

/** Shows one pinned message. A tap jumps to it and moves on to the next older one. */
export function PinnedBar({ conversationId }: PinnedBarProps): ReactNode {
	const { t } = useTranslation();
	const styles = useStyles();
	const { messages } = usePinnedMessages(conversationId);
	const [tapCount, setTapCount] = useState(0);
	const message = messages[tapCount % messages.length];
	if (!message) return null;

	function handlePress(messageId: string): void {
		jumpToMessage(messageId);
		setTapCount(tapCount + 1);
	}

	return (
		<View style={styles.bar}>
			<PressableRow
				accessibilityHint={t("chat.goToMessage")}
				onPress={() => handlePress(message.id)}
				style={styles.pin}
			>
				<View style={styles.segments}>
					{messages.map(({ id }) => (
						<View key={id} style={[styles.segment, id === message.id && styles.currentSegment]} />
					))}
				</View>
				<View style={styles.labels}>
					<Text variant="caption" weight="semibold" color="accent">
						{t("chat.pins.barTitle")}
					</Text>
					<UserText variant="caption" numberOfLines={1} text={getMessagePreview(message)} />
				</View>
			</PressableRow>
			<PressableRow
				aria-label={t("chat.pins.showAll")}
				onPress={() => router.navigate(`/chat/${conversationId}/pinned`)}
				style={styles.listButton}
			>
				<Icon icon={Pin} color="textSecondary" size={18} />
			</PressableRow>
		</View>
	);
}

const useStyles = createStylesHook((colors) => ({
	bar: {
		flexDirection: "row",
		marginHorizontal: SPACING.lg,
		marginVertical: SPACING.xs,
		overflow: "hidden",
		borderRadius: RADIUS.md,
		borderWidth: 1,
		borderColor: colors.border,
	},
	pin: { flex: 1, flexDirection: "row", gap: SPACING.md, paddingLeft: 14, paddingVertical: 5 },
	segments: { width: 3, flexDirection: "column-reverse", gap: 1, marginVertical: SPACING.xxs },
	segment: { flex: 1, borderRadius: RADIUS.full, backgroundColor: colors.border },
	currentSegment: { minHeight: SPACING.sm, backgroundColor: colors.accent },
	labels: { flex: 1 },
	listButton: { width: SIZE.control, alignItems: "center", justifyContent: "center" },
}));
