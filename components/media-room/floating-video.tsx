import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { clamp, useAnimatedStyle, useSharedValue } from "react-native-reanimated";
import { useMainParticipant } from "@/hooks/useMainParticipant";
import { SPACING } from "@/theme/metrics";
import { FLOATING_TILE_SIZE, RemoteTile } from "./video-tile";

/** Below the return bar and a screen's header. */
const TOP_OFFSET = 170;

interface FloatingVideoProps {
	onPress(): void;
}

/** The room's main video, draggable over the rest of the app. Screen readers use the return bar instead. */
export function FloatingVideo({ onPress }: FloatingVideoProps): ReactNode {
	const participant = useMainParticipant();
	const { width, height } = useWindowDimensions();
	const offsetX = useSharedValue(0);
	const offsetY = useSharedValue(0);
	const animatedStyle = useAnimatedStyle(() => ({
		transform: [{ translateX: offsetX.get() }, { translateY: offsetY.get() }],
	}));

	const minX = FLOATING_TILE_SIZE.width + 2 * SPACING.lg - width;
	const maxY = height - TOP_OFFSET - FLOATING_TILE_SIZE.height - SPACING.lg;
	const gesture = Gesture.Race(
		Gesture.Pan().onChange(({ changeX, changeY }) => {
			offsetX.set(clamp(offsetX.get() + changeX, minX, 0));
			offsetY.set(clamp(offsetY.get() + changeY, 0, maxY));
		}),
		Gesture.Tap().runOnJS(true).onStart(onPress),
	);

	if (!participant?.isCameraOn) return null;
	return (
		<GestureDetector gesture={gesture}>
			<Animated.View style={[styles.window, animatedStyle]}>
				<RemoteTile participant={participant} layer="low" variant="floating" />
			</Animated.View>
		</GestureDetector>
	);
}

const styles = StyleSheet.create({
	window: { position: "absolute", top: TOP_OFFSET, right: SPACING.lg, ...FLOATING_TILE_SIZE },
});
