import Check from "lucide-react-native/icons/check";
import type { ReactNode } from "react";
import { type StyleProp, View, type ViewStyle } from "react-native";
import { Icon } from "@/components/ui/icon";
import { RADIUS, SIZE } from "@/theme/metrics";
import { createStylesHook, useThemeColors } from "@/theme/theme-context";

interface SelectionMarkProps {
	isSelected: boolean;
	isOnPrimary?: boolean;
	style?: StyleProp<ViewStyle>;
}

export function SelectionMark({ isSelected, isOnPrimary, style }: SelectionMarkProps): ReactNode {
	const styles = useStyles();
	const accentColor = useThemeColors()[isOnPrimary ? "accentOnPrimary" : "accent"];
	return (
		<View style={[styles.mark, style, isSelected && { borderColor: accentColor, backgroundColor: accentColor }]}>
			{isSelected && <Icon icon={Check} color={isOnPrimary ? "primary" : "onAccent"} size={14} />}
		</View>
	);
}

const useStyles = createStylesHook((colors) => ({
	mark: {
		width: SIZE.icon,
		height: SIZE.icon,
		alignItems: "center",
		justifyContent: "center",
		borderRadius: RADIUS.full,
		borderWidth: 1.5,
		borderColor: colors.borderStrong,
	},
}));
