import { memo, type ReactNode } from "react";
import { View } from "react-native";
import { CatchUpButton } from "@/components/assistant/catch-up";
import { Text } from "@/components/ui/text";
import { useToday } from "@/hooks/useToday";
import { formatUnreadCount } from "@/src/utils/chat-list";
import { formatDay } from "@/src/utils/dates";
import { SPACING } from "@/theme/metrics";
import { createStylesHook } from "@/theme/theme-context";

interface DaySeparatorProps {
	time: string;
}

export const DaySeparator = memo(function DaySeparator({ time }: DaySeparatorProps): ReactNode {
	const todayMs = useToday();
	const styles = useStyles();
	return (
		<Text role="heading" variant="caption" weight="medium" color="textSecondary" isCentered style={styles.day}>
			{formatDay(time, todayMs)}
		</Text>
	);
});

interface UnreadDividerProps {
	unreadCount: number;
	firstSequence: number;
	onCatchUp(firstSequence: number): void;
}

export const UnreadDivider = memo(function UnreadDivider({
	unreadCount,
	firstSequence,
	onCatchUp,
}: UnreadDividerProps): ReactNode {
	const styles = useStyles();
	return (
		<View style={styles.unread}>
			<View style={styles.unreadHeading}>
				<View style={styles.line} />
				<Text role="heading" variant="caption" weight="semibold" color="accent" isCentered style={styles.unreadLabel}>
					{formatUnreadCount(unreadCount)}
				</Text>
				<View style={styles.line} />
			</View>
			<CatchUpButton onPress={() => onCatchUp(firstSequence)} />
		</View>
	);
});

const useStyles = createStylesHook((colors) => ({
	day: { paddingTop: SPACING.xl, paddingBottom: SPACING.xxs },
	unread: {
		alignItems: "center",
		gap: SPACING.md,
		paddingHorizontal: SPACING.lg,
		paddingTop: SPACING.lg,
		paddingBottom: SPACING.xs,
	},
	unreadHeading: { alignSelf: "stretch", flexDirection: "row", alignItems: "center", gap: SPACING.lg },
	unreadLabel: { flexShrink: 1 },
	line: { flex: 1, height: 1, opacity: 0.35, backgroundColor: colors.accent },
}));
