import type { ReactNode } from "react";
import { View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";
import { playHaptic } from "@/src/utils/haptics";
import { MOTION, RADIUS, SPACING } from "@/theme/metrics";
import { createStylesHook } from "@/theme/theme-context";
import { ListRow, type ListRowProps } from "./list-row";

const THUMB_TRAVEL = 20;

interface SwitchRowProps extends Pick<ListRowProps, "title" | "subtitle" | "icon"> {
	isOn: boolean;
	onChange(isOn: boolean): void;
}

/** The whole row is the switch. */
export function SwitchRow({ isOn, onChange, ...props }: SwitchRowProps): ReactNode {
	const styles = useStyles();
	const thumbStyle = useAnimatedStyle(() => ({
		transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: MOTION.fadeMs }) }],
	}));

	function handlePress(): void {
		playHaptic("selection");
		onChange(!isOn);
	}

	return (
		<ListRow
			{...props}
			role="switch"
			aria-checked={isOn}
			onPress={handlePress}
			trailing={
				<View style={[styles.track, isOn && styles.activeTrack]}>
					<Animated.View style={[styles.thumb, thumbStyle]} />
				</View>
			}
		/>
	);
}

const useStyles = createStylesHook((colors) => ({
	track: { width: 51, padding: SPACING.xxs, borderRadius: RADIUS.full, backgroundColor: colors.borderStrong },
	activeTrack: { backgroundColor: colors.accent },
	thumb: { width: 27, height: 27, borderRadius: RADIUS.full, backgroundColor: colors.white },
}));
