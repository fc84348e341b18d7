import type { ReactNode } from "react";
import { type StyleProp, View, type ViewStyle } from "react-native";
import { Text } from "@/components/ui/text";
import { RADIUS, SPACING } from "@/theme/metrics";
import { createStylesHook } from "@/theme/theme-context";

interface VideoLabelProps {
	text: string;
	style?: StyleProp<ViewStyle>;
	/** Icons before the text. */
	children?: ReactNode;
}

/** One line that stays readable over any video. */
export function VideoLabel({ text, style, children }: VideoLabelProps): ReactNode {
	const styles = useStyles();
	return (
		<View style={[styles.label, style]}>
			{children}
			<Text variant="caption" weight="medium" color="white" numberOfLines={1} style={styles.text}>
				{text}
			</Text>
		</View>
	);
}

const useStyles = createStylesHook((colors) => ({
	label: {
		maxWidth: "85%",
		flexDirection: "row",
		alignItems: "center",
		gap: SPACING.xs,
		paddingHorizontal: SPACING.md,
		paddingVertical: SPACING.xxs,
		borderRadius: RADIUS.full,
		backgroundColor: colors.mediaOverlay,
	},
	text: { flexShrink: 1 },
}));
