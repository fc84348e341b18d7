import { type ReactNode, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Animated, {
	ReduceMotion,
	useSharedValue,
	withDelay,
	withRepeat,
	withSequence,
	withTiming,
} from "react-native-reanimated";
import { RADIUS, SPACING } from "@/theme/metrics";
import { createStylesHook } from "@/theme/theme-context";

const APPEAR_DELAY_MS = 300;
const LINE_WIDTHS = ["72%", "55%", "80%", "48%", "66%"] as const;

/** Pulsing placeholder rows. They appear after a delay, so a fast load does not flash. */
export function SkeletonRows(): ReactNode {
	const { t } = useTranslation();
	const styles = useStyles();
	const opacity = useSharedValue(0);

	useEffect(() => {
		const pulse = withRepeat(withTiming(0.5, { duration: 700 }), -1, true);
		opacity.set(withDelay(APPEAR_DELAY_MS, withSequence(withTiming(1), pulse), ReduceMotion.Never));
	}, [opacity]);

	return (
		<Animated.View accessible role="progressbar" aria-label={t("common.loading")} style={[styles.list, { opacity }]}>
			{LINE_WIDTHS.map((width) => (
				<View key={width} style={styles.row}>
					<View style={styles.circle} />
					<View style={styles.lines}>
						<View style={[styles.line, { width: "40%" }]} />
						<View style={[styles.line, { width }]} />
					</View>
				</View>
			))}
		</Animated.View>
	);
}

const useStyles = createStylesHook((colors) => ({
	list: { flexGrow: 1, gap: SPACING.xl, padding: SPACING.xl },
	row: { flexDirection: "row", alignItems: "center", gap: SPACING.lg },
	circle: { width: 52, height: 52, borderRadius: RADIUS.full, backgroundColor: colors.surface },
	lines: { flex: 1, gap: SPACING.md },
	line: { height: 14, borderRadius: RADIUS.full, backgroundColor: colors.surface },
}));
