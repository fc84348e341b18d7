import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { clamp, useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;
const SWIPE_DISTANCE = 90;

export type SwipeDirection = "left" | "right" | "down";

interface ZoomableViewProps {
	label: string;
	/** Of the content, which is fitted inside the view. */
	aspectRatio: number;
	/** Called only while not zoomed in. */
	onSwipe(direction: SwipeDirection): void;
	children: ReactNode;
}

/** Pinch or double-tap to zoom, and drag to pan. */
export function ZoomableView({ label, aspectRatio, onSwipe, children }: ZoomableViewProps): ReactNode {
	const { t } = useTranslation();
	const size = useSharedValue({ width: 1, height: 1 });
	const scale = useSharedValue(1);
	const offsetX = useSharedValue(0);
	const offsetY = useSharedValue(0);
	const animatedStyle = useAnimatedStyle(() => ({
		transform: [{ translateX: offsetX.get() }, { translateY: offsetY.get() }, { scale: scale.get() }],
	}));

	/** The scale at which the content fills the view. A long screenshot needs that much to be legible. */
	function getCoverScale(): number {
		"worklet";
		const viewAspectRatio = size.get().width / size.get().height;
		return Math.max(viewAspectRatio / aspectRatio, aspectRatio / viewAspectRatio);
	}

	/** Animates to the nearest transform at which the content leaves no gap that it could cover. */
	function settleTransform(targetScale: number, x: number, y: number): void {
		"worklet";
		const { width, height } = size.get();
		const nextScale = clamp(targetScale, 1, Math.max(MAX_SCALE, 2 * getCoverScale()));
		const contentWidth = Math.min(width, height * aspectRatio) * nextScale;
		const maxX = Math.max(0, contentWidth - width) / 2;
		const maxY = Math.max(0, contentWidth / aspectRatio - height) / 2;
		scale.set(withTiming(nextScale));
		offsetX.set(withTiming(clamp(x, -maxX, maxX)));
		offsetY.set(withTiming(clamp(y, -maxY, maxY)));
	}

	/** `x` and `y` are measured from the centre. */
	function toggleZoom(x: number, y: number): void {
		"worklet";
		const targetScale = scale.get() > 1 ? 1 : Math.max(DOUBLE_TAP_SCALE, getCoverScale());
		settleTransform(targetScale, x * (1 - targetScale), y * (1 - targetScale));
	}

	const pinch = Gesture.Pinch()
		.onChange(({ scaleChange, focalX, focalY }) => {
			const { width, height } = size.get();
			// Keeps the point between the fingers in place.
			offsetX.set(offsetX.get() * scaleChange + (focalX - width / 2) * (1 - scaleChange));
			offsetY.set(offsetY.get() * scaleChange + (focalY - height / 2) * (1 - scaleChange));
			scale.set(scale.get() * scaleChange);
		})
		.onEnd(() => settleTransform(scale.get(), offsetX.get(), offsetY.get()));
	const pan = Gesture.Pan()
		.averageTouches(true)
		.onChange(({ changeX, changeY }) => {
			offsetX.set(offsetX.get() + changeX);
			offsetY.set(offsetY.get() + changeY);
		})
		.onEnd(({ translationX, translationY }) => {
			const isSwipe = scale.get() === 1 && Math.max(Math.abs(translationX), translationY) > SWIPE_DISTANCE;
			const horizontalDirection = translationX < 0 ? "left" : "right";
			if (isSwipe) scheduleOnRN(onSwipe, translationY > Math.abs(translationX) ? "down" : horizontalDirection);
			settleTransform(scale.get(), offsetX.get(), offsetY.get());
		});
	const doubleTap = Gesture.Tap()
		.numberOfTaps(2)
		.maxDistance(30)
		.onStart(({ x, y }) => toggleZoom(x - size.get().width / 2, y - size.get().height / 2));

	return (
		<GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}>
			<View
				accessible
				role="img"
				aria-label={label}
				accessibilityActions={[{ name: "zoom", label: t("media.viewer.zoom") }]}
				onAccessibilityAction={() => toggleZoom(0, 0)}
				onLayout={({ nativeEvent: { layout } }) => size.set({ width: layout.width, height: layout.height })}
				style={styles.viewport}
			>
				<Animated.View style={[StyleSheet.absoluteFill, animatedStyle]}>{children}</Animated.View>
			</View>
		</GestureDetector>
	);
}

const styles = StyleSheet.create({ viewport: { flex: 1, overflow: "hidden" } });
