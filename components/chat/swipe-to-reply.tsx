import Reply from "lucide-react-native/icons/reply";
import type { ReactNode } from "react";
import { type StyleProp, View, type ViewStyle } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { clamp, useAnimatedStyle, useSharedValue, withSpring } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { Icon } from "@/components/ui/icon";
import { playHaptic } from "@/src/utils/haptics";
import { MOTION, RADIUS, SPACING } from "@/theme/metrics";
import { createStylesHook } from "@/theme/theme-context";

const ACTIVATION_DISTANCE = 14;
const REPLY_DISTANCE = 56;
const MAX_DISTANCE = 80;

interface SwipeToReplyProps {
	/** The row does not move when this is undefined. */
	onReply?(): void;
	style: StyleProp<ViewStyle>;
	children: ReactNode;
}

/** The swipe goes left, because a swipe to the right navigates back on iOS. */
export function SwipeToReply({ onReply, style, children }: SwipeToReplyProps): ReactNode {
	const styles = useStyles();
	const distance = useSharedValue(0);
	const rowStyle = useAnimatedStyle(() => ({ transform: [{ translateX: -distance.get() }] }));
	const iconStyle = useAnimatedStyle(() => {
		const progress = clamp(distance.get() / REPLY_DISTANCE, 0, 1);
		return { opacity: progress, transform: [{ scale: progress }] };
	});

	const swipe = Gesture.Pan()
		.enabled(onReply !== undefined)
		.activeOffsetX(-ACTIVATION_DISTANCE)
		.failOffsetX(ACTIVATION_DISTANCE)
		.failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
		.onUpdate(({ translationX }) => {
			if (distance.get() < REPLY_DISTANCE && -translationX >= REPLY_DISTANCE) scheduleOnRN(playHaptic, "light");
			distance.set(clamp(-translationX, 0, MAX_DISTANCE));
		})
		.onEnd((_event, isCompleted) => {
			if (onReply && isCompleted && distance.get() >= REPLY_DISTANCE) scheduleOnRN(onReply);
			distance.set(withSpring(0, MOTION.spring));
		});

	return (
		<GestureDetector gesture={swipe} touchAction="pan-y">
			<View collapsable={false} style={styles.container}>
				<Animated.View style={[styles.icon, iconStyle]}>
					<Icon icon={Reply} color="accent" size={18} />
				</Animated.View>
				<Animated.View style={[style, rowStyle]}>{children}</Animated.View>
			</View>
		</GestureDetector>
	);
}

const useStyles = createStylesHook((colors) => ({
	container: { justifyContent: "center" },
	icon: {
		position: "absolute",
		right: SPACING.xl,
		padding: 7,
		borderRadius: RADIUS.full,
		backgroundColor: colors.accentSubtle,
	},
}));
