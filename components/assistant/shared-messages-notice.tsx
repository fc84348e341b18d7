import type { SharedMessage } from "@tern/protocol/assistant";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronUp from "lucide-react-native/icons/chevron-up";
import EyeOff from "lucide-react-native/icons/eye-off";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Icon } from "@/components/ui/icon";
import { PressableScale } from "@/components/ui/pressable-scale";
import { Text } from "@/components/ui/text";
import { getTextPreview } from "@/src/utils/message-preview";
import { SIZE, SPACING } from "@/theme/metrics";

interface SharedMessagesNoticeProps {
	messages: SharedMessage[];
	scope: "chat" | "message";
}

/** Says how many messages go to the model, and lists them on request. */
export function SharedMessagesNotice({ messages, scope }: SharedMessagesNoticeProps): ReactNode {
	const { t } = useTranslation();
	const [isExpanded, setIsExpanded] = useState(false);
	return (
		<View>
			<PressableScale aria-expanded={isExpanded} onPress={() => setIsExpanded(!isExpanded)} style={styles.toggle}>
				<Icon icon={EyeOff} color="textSecondary" size={14} />
				<Text variant="caption" color="textSecondary" style={styles.label}>
					{scope === "message"
						? t("assistant.ask.sharesSelected")
						: t("assistant.ask.sharesLatest", { count: messages.length })}
				</Text>
				<Icon icon={isExpanded ? ChevronUp : ChevronDown} color="textSecondary" size={14} />
			</PressableScale>
			{isExpanded && (
				<Text variant="caption" color="textSecondary" style={styles.list}>
					{messages.map(({ author, text }) => `${author}: ${getTextPreview(text)}`).join("\n")}
				</Text>
			)}
		</View>
	);
}

const styles = StyleSheet.create({
	toggle: {
		minHeight: SIZE.touchTarget,
		flexDirection: "row",
		alignItems: "center",
		justifyContent: "center",
		gap: SPACING.sm,
	},
	label: { flexShrink: 1 },
	list: { paddingHorizontal: SPACING.xl, lineHeight: 20 },
});
