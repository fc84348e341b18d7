import { clamp } from "es-toolkit/math/clamp";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { Text } from "@/components/ui/text";
import { formatMediaDuration } from "@/src/utils/media-text";
import { SIZE } from "@/theme/metrics";
import { Waveform } from "./waveform";

/** Less than the reply swipe's, so that a drag on the waveform seeks. */
const DRAG_ACTIVATION_DISTANCE = 5;
const ACCESSIBILITY_STEP_MS = 5_000;

interface VoiceScrubberProps {
	levels: number[] | null;
	durationMs: number;
	/** Undefined before playback starts. */
	positionMs?: number;
	isOnPrimary?: boolean;
	onSeek(positionMs: number): void;
}

/** The waveform and time of a recording. A tap or a drag seeks. */
export function VoiceScrubber({ levels, durationMs, positionMs, isOnPrimary, onSeek }: VoiceScrubberProps): ReactNode {
	const { t } = useTranslation();
	const [width, setWidth] = useState(1);
	const [dragPositionMs, setDragPositionMs] = useState<number>();
	const shownPositionMs = dragPositionMs ?? positionMs;
	const timeText = [shownPositionMs, durationMs]
		.filter((time) => time !== undefined)
		.map(formatMediaDuration)
		.join(" / ");

	function getPositionMs(x: number): number {
		return clamp(x / width, 0, 1) * durationMs;
	}

	const drag = Gesture.Pan()
		.runOnJS(true)
		.activeOffsetX([-DRAG_ACTIVATION_DISTANCE, DRAG_ACTIVATION_DISTANCE])
		.onUpdate(({ x }) => setDragPositionMs(getPositionMs(x)))
		.onEnd(({ x }) => onSeek(getPositionMs(x)))
		.onFinalize(() => setDragPositionMs(undefined));
	const tap = Gesture.Tap()
		.runOnJS(true)
		.onStart(({ x }) => onSeek(getPositionMs(x)));

	return (
		<GestureDetector gesture={Gesture.Race(drag, tap)} touchAction="pan-y">
			<View
				accessible
				role="slider"
				aria-label={t("media.voice.position")}
				aria-valuetext={timeText}
				accessibilityActions={[{ name: "increment" }, { name: "decrement" }]}
				onAccessibilityAction={({ nativeEvent }) => {
					const stepMs = nativeEvent.actionName === "increment" ? ACCESSIBILITY_STEP_MS : -ACCESSIBILITY_STEP_MS;
					onSeek(clamp((positionMs ?? 0) + stepMs, 0, durationMs));
				}}
				onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
				style={styles.scrubber}
			>
				<Waveform
					levels={levels}
					progress={(shownPositionMs ?? 0) / durationMs}
					color={isOnPrimary ? "accentOnPrimary" : "accent"}
				/>
				<Text
					variant="label"
					weight="regular"
					color={isOnPrimary ? "onPrimarySecondary" : "textSecondary"}
					style={styles.time}
				>
					{timeText}
				</Text>
			</View>
		</GestureDetector>
	);
}

const styles = StyleSheet.create({
	scrubber: { flex: 1, minHeight: SIZE.touchTarget, justifyContent: "space-between" },
	time: { fontVariant: ["tabular-nums"] },
});
