import type { ReactNode } from "react";
import { type StyleProp, View, type ViewStyle } from "react-native";
import { RADIUS, SPACING } from "@/theme/metrics";
import { createStylesHook } from "@/theme/theme-context";
import { Text } from "./text";

const MAX_DISPLAYED_COUNT = 999;

interface CountBadgeProps {
	count: number;
	size?: "regular" | "small";
	isMuted?: boolean;
	style?: StyleProp<ViewStyle>;
}

export function CountBadge({ count, size = "regular", isMuted, style }: CountBadgeProps): ReactNode {
	const styles = useStyles();
	if (count === 0) return null;
	return (
		<View style={[styles.badge, size === "small" && styles.smallBadge, isMuted && styles.mutedBadge, style]}>
			<Text
				variant={size === "small" ? "label" : "caption"}
				weight="semibold"
				color={isMuted ? "textSecondary" : "onAccent"}
				maxFontSizeMultiplier={1.4}
			>
				{count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
			</Text>
		</View>
	);
}

const useStyles = createStylesHook((colors) => ({
	badge: {
		minWidth: 22,
		minHeight: 22,
		paddingHorizontal: SPACING.sm,
		alignItems: "center",
		justifyContent: "center",
		borderRadius: RADIUS.full,
		backgroundColor: colors.accent,
	},
	smallBadge: { minWidth: 17, minHeight: 17, paddingHorizontal: SPACING.xs },
	mutedBadge: { backgroundColor: colors.surfacePressed },
}));
