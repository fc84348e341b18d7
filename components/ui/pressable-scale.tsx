import type { ReactNode } from "react";
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { DISABLED_OPACITY, MOTION } from "@/theme/metrics";

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

export interface PressableScaleProps extends Omit<PressableProps, "style" | "onPressIn" | "onPressOut" | "onPress"> {
	style?: StyleProp<ViewStyle>;
	onPress?(): void;
}

/** A button that shrinks slightly while pressed. */
export function PressableScale({ style, onPress, ...props }: PressableScaleProps): ReactNode {
	const scale = useSharedValue(1);
	const animatedStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
	return (
		<AnimatedPressable
			role="button"
			{...props}
			onPress={() => onPress?.()}
			onPressIn={() => scale.set(withTiming(0.97, { duration: MOTION.pressMs }))}
			onPressOut={() => scale.set(withTiming(1, { duration: MOTION.pressMs }))}
			style={[style, props.disabled && { opacity: DISABLED_OPACITY }, animatedStyle]}
		/>
	);
}
