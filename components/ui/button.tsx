import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { ColorToken } from "@/theme/colors";
import { RADIUS, SIZE, SPACING } from "@/theme/metrics";
import { useThemeColors } from "@/theme/theme-context";
import { Icon, type IconComponent } from "./icon";
import { PressableScale, type PressableScaleProps } from "./pressable-scale";
import { Spinner } from "./spinner";
import { Text } from "./text";

export const BUTTON_COLORS = {
	primary: { background: "primary", content: "onPrimary" },
	secondary: { background: "surface", content: "textPrimary" },
	elevated: { background: "surfaceElevated", content: "textPrimary" },
	translucent: { background: "translucent", content: "black" },
	onBrand: { background: "translucentSubtle", content: "white" },
	overlay: { background: "mediaOverlay", content: "white" },
	danger: { background: "dangerSolid", content: "white" },
	plain: { background: "transparent", content: "textPrimary" },
	link: { background: "transparent", content: "accent" },
} satisfies Record<string, { background: ColorToken; content: ColorToken }>;

export type ButtonVariant = keyof typeof BUTTON_COLORS;

interface ButtonProps extends Omit<PressableScaleProps, "children"> {
	label: string;
	variant?: ButtonVariant;
	size?: "regular" | "small";
	icon?: IconComponent;
	isBusy?: boolean;
}

export function Button({
	label,
	variant = "primary",
	size = "regular",
	icon,
	isBusy,
	style,
	...props
}: ButtonProps): ReactNode {
	const colors = useThemeColors();
	const { background, content } = BUTTON_COLORS[variant];
	const isSmall = size === "small";
	return (
		<PressableScale
			aria-label={label}
			aria-busy={isBusy}
			hitSlop={isSmall ? SPACING.xs : 0}
			{...props}
			style={[styles.button, isSmall && styles.small, { backgroundColor: colors[background] }, style]}
		>
			<View style={[styles.content, isBusy && styles.hidden]}>
				{icon && <Icon icon={icon} color={content} size={isSmall ? 17 : 20} />}
				<Text
					variant={isSmall ? "bodySmall" : "body"}
					weight="semibold"
					color={content}
					isCentered
					style={styles.label}
				>
					{label}
				</Text>
			</View>
			{isBusy && <Spinner color={content} style={StyleSheet.absoluteFill} />}
		</PressableScale>
	);
}

const styles = StyleSheet.create({
	button: {
		minHeight: SIZE.control,
		paddingHorizontal: SPACING.xxl,
		paddingVertical: SPACING.xs,
		borderRadius: RADIUS.full,
		justifyContent: "center",
	},
	small: { minHeight: SIZE.smallControl, paddingHorizontal: 14 },
	content: { flexDirection: "row", alignItems: "center", justifyContent: "center", gap: SPACING.md },
	label: { flexShrink: 1 },
	hidden: { opacity: 0 },
});
