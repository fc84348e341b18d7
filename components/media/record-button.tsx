import ChevronUp from "lucide-react-native/icons/chevron-up";
import Lock from "lucide-react-native/icons/lock";
import Mic from "lucide-react-native/icons/mic";
import { type ReactNode, useRef } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from "react-native-reanimated";
import { Icon } from "@/components/ui/icon";
import { FLOATING_SHADOW, MOTION, RADIUS, SIZE, SPACING } from "@/theme/metrics";
import { createStylesHook } from "@/theme/theme-context";

const CANCEL_DISTANCE = 100;
const LOCK_DISTANCE = 70;
const HELD_SCALE = 1.35;

export type HoldResult = "released" | "cancelled" | "locked";

interface RecordButtonProps {
	isRecording: boolean;
	onHoldStart(): void;
	onHoldEnd(result: HoldResult): void;
}

/** Hold to record, slide left to cancel, slide up to lock. A screen reader's activation starts locked. */
export function RecordButton({ isRecording, onHoldStart, onHoldEnd }: RecordButtonProps): ReactNode {
	const { t } = useTranslation();
	const styles = useStyles();
	const isHeldRef = useRef(false);
	const offset = useSharedValue({ x: 0, y: 0 });
	const animatedStyle = useAnimatedStyle(() => ({
		transform: [
			{ translateX: offset.get().x },
			{ translateY: offset.get().y },
			{ scale: withSpring(isRecording ? HELD_SCALE : 1, MOTION.spring) },
		],
	}));

	function startHold(): void {
		isHeldRef.current = true;
		onHoldStart();
	}

	function endHold(result: HoldResult): void {
		if (!isHeldRef.current) return;
		isHeldRef.current = false;
		offset.set({ x: 0, y: 0 });
		onHoldEnd(result);
	}

	const hold = Gesture.Pan()
		.runOnJS(true)
		.minDistance(0)
		.onBegin(startHold)
		.onUpdate(({ translationX, translationY }) => {
			if (isHeldRef.current) offset.set({ x: Math.min(0, translationX), y: Math.min(0, translationY) });
			if (translationX < -CANCEL_DISTANCE) endHold("cancelled");
			else if (translationY < -LOCK_DISTANCE) endHold("locked");
		})
		.onTouchesUp(() => endHold("released"))
		// When the system takes the touch away, nothing is sent or lost.
		.onFinalize(() => endHold("locked"));

	return (
		<View>
			{isRecording && (
				<View style={styles.lockHint}>
					<Icon icon={Lock} color="textSecondary" size={18} />
					<Icon icon={ChevronUp} color="textSecondary" size={18} />
				</View>
			)}
			<GestureDetector gesture={hold}>
				<View
					accessible
					collapsable={false}
					role="button"
					aria-label={t("media.voice.record")}
					accessibilityActions={[{ name: "activate" }]}
					onAccessibilityAction={() => {
						startHold();
						endHold("locked");
					}}
				>
					<Animated.View style={[styles.button, animatedStyle]}>
						<Icon icon={Mic} color="onPrimary" />
					</Animated.View>
				</View>
			</GestureDetector>
		</View>
	);
}

const useStyles = createStylesHook((colors) => ({
	button: { padding: (SIZE.touchTarget - SIZE.icon) / 2, borderRadius: RADIUS.full, backgroundColor: colors.primary },
	lockHint: {
		position: "absolute",
		bottom: LOCK_DISTANCE,
		width: SIZE.touchTarget,
		alignItems: "center",
		gap: SPACING.sm,
		paddingVertical: SPACING.lg,
		borderRadius: RADIUS.full,
		boxShadow: FLOATING_SHADOW,
		backgroundColor: colors.surface,
	},
}));
