import type { ReactNode } from "react";
import { View } from "react-native";
import { playHaptic } from "@/src/utils/haptics";
import { FLOATING_SHADOW, RADIUS, SPACING } from "@/theme/metrics";
import { createStylesHook } from "@/theme/theme-context";
import { PressableScale } from "./pressable-scale";
import { Text } from "./text";

interface SegmentedControlProps<Value extends string> {
	options: { value: Value; label: string }[];
	value: Value;
	onChange(value: NoInfer<Value>): void;
}

export function SegmentedControl<Value extends string>({
	options,
	value,
	onChange,
}: SegmentedControlProps<Value>): ReactNode {
	const styles = useStyles();

	function handleSelect(selectedValue: Value): void {
		if (selectedValue === value) return;
		playHaptic("selection");
		onChange(selectedValue);
	}

	return (
		<View role="radiogroup" style={styles.track}>
			{options.map((option) => (
				<PressableScale
					key={option.value}
					role="radio"
					aria-checked={option.value === value}
					hitSlop={{ top: SPACING.sm, bottom: SPACING.sm }}
					onPress={() => handleSelect(option.value)}
					style={[styles.segment, option.value === value && styles.selectedSegment]}
				>
					<Text
						variant="bodySmall"
						weight="medium"
						color={option.value === value ? "textPrimary" : "textSecondary"}
						isCentered
					>
						{option.label}
					</Text>
				</PressableScale>
			))}
		</View>
	);
}

const useStyles = createStylesHook((colors) => ({
	track: { flexDirection: "row", padding: 3, borderRadius: RADIUS.full, backgroundColor: colors.surface },
	segment: { flex: 1, minHeight: 34, justifyContent: "center", borderRadius: RADIUS.full },
	selectedSegment: { backgroundColor: colors.surfaceSelected, boxShadow: FLOATING_SHADOW },
}));
