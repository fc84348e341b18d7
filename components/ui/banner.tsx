import type { ReactNode } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import { RADIUS, SIZE, SPACING } from "@/theme/metrics";
import { useThemeColors } from "@/theme/theme-context";
import { Icon, type IconComponent } from "./icon";
import { Text } from "./text";

interface BannerProps {
	variant: "accent" | "warning" | "danger";
	icon: IconComponent;
	style?: StyleProp<ViewStyle>;
	children: ReactNode;
}

export function Banner({ variant, icon, style, children }: BannerProps): ReactNode {
	const colors = useThemeColors();
	return (
		<View
			accessible
			role="alert"
			aria-live="polite"
			style={[styles.banner, { backgroundColor: colors[`${variant}Subtle`] }, style]}
		>
			<Icon icon={icon} color={variant} size={16} />
			<Text variant="caption" color={variant} style={styles.text}>
				{children}
			</Text>
		</View>
	);
}

const styles = StyleSheet.create({
	banner: {
		minHeight: SIZE.smallControl,
		flexDirection: "row",
		alignItems: "center",
		gap: SPACING.md,
		paddingHorizontal: 14,
		paddingVertical: SPACING.md,
		borderRadius: RADIUS.lg,
	},
	text: { flex: 1 },
});
