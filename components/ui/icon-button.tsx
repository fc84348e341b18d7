import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { RADIUS, SIZE } from "@/theme/metrics";
import { useThemeColors } from "@/theme/theme-context";
import { BUTTON_COLORS, type ButtonVariant } from "./button";
import { Icon, type IconComponent } from "./icon";
import { PressableScale, type PressableScaleProps } from "./pressable-scale";

interface IconButtonProps extends Omit<PressableScaleProps, "children"> {
	icon: IconComponent;
	label: string;
	variant?: ButtonVariant;
}

export function IconButton({ icon, label, variant = "secondary", style, ...props }: IconButtonProps): ReactNode {
	const colors = useThemeColors();
	const { background, content } = BUTTON_COLORS[variant];
	return (
		<PressableScale
			aria-label={label}
			{...props}
			style={[styles.button, { backgroundColor: colors[background] }, style]}
		>
			<Icon icon={icon} color={content} />
		</PressableScale>
	);
}

const styles = StyleSheet.create({
	button: {
		width: SIZE.touchTarget,
		height: SIZE.touchTarget,
		borderRadius: RADIUS.full,
		alignItems: "center",
		justifyContent: "center",
	},
});
