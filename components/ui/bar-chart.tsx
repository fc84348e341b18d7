import { clamp } from "es-toolkit/math/clamp";
import { type ReactNode, useState } from "react";
import { type AccessibilityActionEvent, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { DISABLED_OPACITY, SPACING } from "@/theme/metrics";
import { createStylesHook } from "@/theme/theme-context";

const CHART_HEIGHT = 92;

interface BarChartProps {
	label: string;
	/** What a screen reader announces for the current selection. */
	valueText: string;
	values: number[];
	selectedIndex: number | undefined;
	onSelect(index: number | undefined): void;
}

/** A tap or a sideways drag selects a bar. A tap on the selected bar clears the selection. */
export function BarChart({ label, valueText, values, selectedIndex, onSelect }: BarChartProps): ReactNode {
	const styles = useStyles();
	const [width, setWidth] = useState(1);
	const maxValue = Math.max(1, ...values);
	const bars = values.map((value, index) => ({ index, height: (value / maxValue) * CHART_HEIGHT }));
	const getIndexAt = (x: number): number => clamp(Math.floor((x / width) * values.length), 0, values.length - 1);

	const gesture = Gesture.Race(
		Gesture.Pan()
			.runOnJS(true)
			.activeOffsetX([-SPACING.md, SPACING.md])
			.onUpdate(({ x }) => onSelect(getIndexAt(x))),
		Gesture.Tap()
			.runOnJS(true)
			.onStart(({ x }) => onSelect(getIndexAt(x) === selectedIndex ? undefined : getIndexAt(x))),
	);

	function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
		const index = (selectedIndex ?? values.length) + (nativeEvent.actionName === "increment" ? 1 : -1);
		onSelect(index < values.length ? Math.max(index, 0) : undefined);
	}

	return (
		<GestureDetector gesture={gesture}>
			<View
				accessible
				role="slider"
				aria-label={label}
				aria-valuetext={valueText}
				accessibilityActions={[{ name: "increment" }, { name: "decrement" }]}
				onAccessibilityAction={handleAccessibilityAction}
				onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
				style={styles.chart}
			>
				{bars.map(({ index, height }) => (
					<View
						key={index}
						style={[
							styles.bar,
							{ height, width: `${70 / values.length}%` },
							height === 0 && styles.emptyBar,
							selectedIndex !== undefined && index !== selectedIndex && styles.unselectedBar,
						]}
					/>
				))}
			</View>
		</GestureDetector>
	);
}

const useStyles = createStylesHook((colors) => ({
	chart: {
		height: CHART_HEIGHT,
		flexDirection: "row",
		alignItems: "flex-end",
		justifyContent: "space-around",
		marginTop: SPACING.xs,
	},
	bar: { minHeight: 2, borderRadius: SPACING.xs, backgroundColor: colors.accent },
	emptyBar: { backgroundColor: colors.border },
	unselectedBar: { opacity: DISABLED_OPACITY },
}));
