import { type ReactNode, useEffect } from "react";
import { View } from "react-native";
import Animated, { useSharedValue, withDelay, withRepeat, withTiming } from "react-native-reanimated";
import { RADIUS } from "@/theme/metrics";
import { createStylesHook } from "@/theme/theme-context";

const DOT_DELAYS_MS = [0, 160, 320];

interface DotProps {
	delayMs: number;
}

function Dot({ delayMs }: DotProps): ReactNode {
	const styles = useStyles();
	const opacity = useSharedValue(1);
	useEffect(() => {
		opacity.set(withDelay(delayMs, withRepeat(withTiming(0.3, { duration: 480 }), -1, true)));
	}, [opacity, delayMs]);
	return <Animated.View style={[styles.dot, { opacity }]} />;
}

export function TypingDots(): ReactNode {
	const styles = useStyles();
	return (
		<View aria-hidden style={styles.dots}>
			{DOT_DELAYS_MS.map((delayMs) => (
				<Dot key={delayMs} delayMs={delayMs} />
			))}
		</View>
	);
}

const useStyles = createStylesHook((colors) => ({
	dots: { flexDirection: "row", gap: 3 },
	dot: { width: 5, height: 5, borderRadius: RADIUS.full, backgroundColor: colors.accent },
}));
