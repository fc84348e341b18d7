import type { Message } from "@tern/protocol/messages";
import type { SystemEvent } from "@tern/protocol/system-events";
import Phone from "lucide-react-native/icons/phone";
import Timer from "lucide-react-native/icons/timer";
import { memo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Icon, type IconComponent } from "@/components/ui/icon";
import { Span, Text } from "@/components/ui/text";
import { useSystemText } from "@/hooks/useSystemText";
import { SPACING } from "@/theme/metrics";

const EVENT_ICONS: Partial<Record<SystemEvent["type"], IconComponent>> = {
	call: Phone,
	timer_changed: Timer,
};

interface SystemMessageProps {
	message: Message;
}

export const SystemMessage = memo(function SystemMessage({ message }: SystemMessageProps): ReactNode {
	const segments = useSystemText(message);
	const icon = message.systemEvent && EVENT_ICONS[message.systemEvent.type];
	return (
		<View role="listitem" style={styles.row}>
			{icon && <Icon icon={icon} color="textSecondary" size={14} />}
			<Text variant="caption" color="textSecondary" isCentered style={styles.text}>
				{segments.map(({ text, isName }, index) => (
					// biome-ignore lint/suspicious/noArrayIndexKey: segments have no identity but their index.
					<Span key={index} weight={isName ? "semibold" : undefined}>
						{text}
					</Span>
				))}
			</Text>
		</View>
	);
});

const styles = StyleSheet.create({
	row: {
		flexDirection: "row",
		alignItems: "center",
		justifyContent: "center",
		gap: SPACING.sm,
		paddingHorizontal: SPACING.xxxl,
		paddingTop: SPACING.md,
	},
	text: { flexShrink: 1 },
});
