import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { playHaptic } from "@/src/utils/haptics";
import { RADIUS, SIZE, SPACING } from "@/theme/metrics";
import { createStylesHook } from "@/theme/theme-context";
import { PressableScale } from "./pressable-scale";
import { Text } from "./text";

interface ChipProps {
	label: string;
	count?: number;
	countColor?: "accent" | "danger";
	isSelected: boolean;
	onPress(): void;
}

export function Chip({ label, count = 0, countColor = "accent", isSelected, onPress }: ChipProps): ReactNode {
	const styles = useStyles();

	function handlePress(): void {
		playHaptic("selection");
		onPress();
	}

	return (
		<PressableScale
			role="radio"
			aria-checked={isSelected}
			hitSlop={SPACING.xs}
			onPress={handlePress}
			style={[styles.chip, isSelected && styles.selectedChip]}
		>
			<Text variant="bodySmall" weight="medium" color={isSelected ? "onPrimary" : "textPrimary"}>
				{label}
			</Text>
			{count > 0 && (
				<Text variant="bodySmall" weight="semibold" color={isSelected ? "accentOnPrimary" : countColor}>
					{count}
				</Text>
			)}
		</PressableScale>
	);
}

interface ChipGroupProps {
	children: ReactNode;
}

/** A full-width row of chips that scrolls sideways. */
export function ChipGroup({ children }: ChipGroupProps): ReactNode {
	const styles = useStyles();
	return (
		<View role="radiogroup">
			<ScrollView
				horizontal
				showsHorizontalScrollIndicator={false}
				keyboardShouldPersistTaps="handled"
				contentContainerStyle={styles.group}
			>
				{children}
			</ScrollView>
		</View>
	);
}

const useStyles = createStylesHook((colors) => ({
	chip: {
		minHeight: SIZE.smallControl,
		flexDirection: "row",
		alignItems: "center",
		gap: SPACING.sm,
		paddingHorizontal: 14,
		borderRadius: RADIUS.full,
		backgroundColor: colors.surface,
	},
	selectedChip: { backgroundColor: colors.primary },
	group: { gap: SPACING.md, paddingHorizontal: SPACING.xl, paddingVertical: SPACING.xs },
}));
