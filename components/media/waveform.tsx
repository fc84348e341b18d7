import { MAX_WAVEFORM_LEVEL, WAVEFORM_LENGTH } from "@tern/protocol/media";
import { range } from "es-toolkit/math/range";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { ColorToken } from "@/theme/colors";
import { RADIUS } from "@/theme/metrics";
import { useThemeColors } from "@/theme/theme-context";

const HEIGHT = 26;
const MIN_BAR_HEIGHT = 3;
const BAR_INDEXES = range(WAVEFORM_LENGTH);

interface WaveformProps {
	levels: number[] | null;
	/** The fraction of the bars that are drawn in `color`. */
	progress: number;
	color: ColorToken;
}

export function Waveform({ levels, progress, color }: WaveformProps): ReactNode {
	const colors = useThemeColors();
	return (
		<View aria-hidden style={styles.waveform}>
			{BAR_INDEXES.map((index) => {
				const height = Math.max(MIN_BAR_HEIGHT, ((levels?.[index] ?? 0) / MAX_WAVEFORM_LEVEL) * HEIGHT);
				const backgroundColor = index < progress * WAVEFORM_LENGTH ? colors[color] : colors.borderStrong;
				return <View key={index} style={[styles.bar, { height, backgroundColor }]} />;
			})}
		</View>
	);
}

const styles = StyleSheet.create({
	waveform: { height: HEIGHT, flexDirection: "row", alignItems: "center", justifyContent: "space-between" },
	bar: { width: 2.5, flexShrink: 1, borderRadius: RADIUS.full },
});
