import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { ConversationProps } from "@/components/groups/conversation-props";
import { Text } from "@/components/ui/text";
import { TypingDots } from "@/components/ui/typing-dots";
import { useClient } from "@/contexts/session-context";
import { useShortName } from "@/hooks/useProfile";
import { SPACING } from "@/theme/metrics";

interface TypingLabelProps extends ConversationProps {
	userIds: string[];
	variant: "bodySmall" | "caption";
}

export function TypingLabel({ conversation, userIds, variant }: TypingLabelProps): ReactNode {
	const { t } = useTranslation();
	const { userId: ownId } = useClient();
	const name = useShortName(userIds[0] ?? ownId);
	return (
		<View style={styles.label}>
			<Text variant={variant} color="accent" numberOfLines={1} style={styles.text}>
				{conversation.peer ? t("chat.typing") : t("groups.typing", { name, count: userIds.length })}
			</Text>
			<TypingDots />
		</View>
	);
}

const styles = StyleSheet.create({
	label: { flexDirection: "row", alignItems: "center", gap: SPACING.xs },
	text: { flexShrink: 1 },
});
