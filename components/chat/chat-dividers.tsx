import { memo, type ReactNode } from "react";
import { View } from "react-native";
import { CatchUpButton } from "@/components/assistant/catch-up";
import { Text } from "@/components/ui/text";
import { formatUnreadCount } from "@/src/utils/chat-list";
import { formatDay } from "@/src/utils/dates";
import { SPACING } from "@/theme/metrics";
import { createStylesHook } from "@/theme/theme-context";

interface DaySeparatorProps {
	time: string;
}

export const DaySeparator = memo(function DaySeparator({ time }: DaySeparatorProps): ReactNode {
	const styles = useStyles();
	return (
		<Text role="heading" variant="caption" weight="medium" color="textSecondary" isCentered style={styles.day}>
			{formatDay(time)}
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
			<View style={styles.line} />
			<Text role="heading" variant="caption" weight="semibold" color="accent" isCentered style={styles.unreadLabel}>
				{formatUnreadCount(unreadCount)}
			</Text>
			<CatchUpButton onPress={() => onCatchUp(firstSequence)} />
			<View style={styles.line} />
		</View>
	);
});

const useStyles = createStylesHook((colors) => ({
	day: { paddingTop: SPACING.xl, paddingBottom: SPACING.xxs },
	unread: {
		flexDirection: "row",
		alignItems: "center",
		gap: SPACING.lg,
		paddingHorizontal: SPACING.lg,
		paddingTop: SPACING.lg,
		paddingBottom: SPACING.xs,
	},
	unreadLabel: { flexShrink: 1 },
	line: { flex: 1, height: 1, opacity: 0.35, backgroundColor: colors.accent },
}));
