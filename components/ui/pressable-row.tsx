import type { ReactNode } from "react";
import { Pressable } from "react-native";
import { useThemeColors } from "@/theme/theme-context";
import type { PressableScaleProps } from "./pressable-scale";

/** A list row that highlights while pressed. */
export function PressableRow({ style, onPress, ...props }: PressableScaleProps): ReactNode {
	const colors = useThemeColors();
	return (
		<Pressable
			role="button"
			{...props}
			onPress={() => onPress?.()}
			style={({ pressed }) => [style, pressed && { backgroundColor: colors.surfacePressed }]}
		/>
	);
}
