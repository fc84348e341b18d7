import Check from "lucide-react-native/icons/check";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Icon } from "@/components/ui/icon";
import { RADIUS, SIZE } from "@/theme/metrics";
import { createStylesHook } from "@/theme/theme-context";

interface SelectionMarkProps {
	isSelected: boolean;
}

export function SelectionMark({ isSelected }: SelectionMarkProps): ReactNode {
	const styles = useStyles();
	return (
		<View style={[styles.mark, isSelected && styles.selectedMark]}>
			{isSelected && <Icon icon={Check} color="onAccent" size={14} />}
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
	selectedMark: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
