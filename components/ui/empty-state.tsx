import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { RADIUS, SPACING } from "@/theme/metrics";
import { useThemeColors } from "@/theme/theme-context";
import { Icon, type IconComponent } from "./icon";
import { Logo } from "./logo";
import { Text } from "./text";

interface EmptyStateProps {
	/** The logo when omitted. */
	icon?: IconComponent;
	variant?: "accent" | "danger";
	title: string;
	message: string;
	/** Buttons for what to do next. */
	children?: ReactNode;
}

export function EmptyState({ icon, variant = "accent", title, message, children }: EmptyStateProps): ReactNode {
	const colors = useThemeColors();
	return (
		<View style={styles.container}>
			<View style={[styles.circle, { backgroundColor: colors[`${variant}Subtle`] }]}>
				{icon ? <Icon icon={icon} color={variant} size={40} /> : <Logo size={58} color={variant} />}
			</View>
			<Text role="heading" variant="title" isCentered>
				{title}
			</Text>
			<Text color="textSecondary" isCentered style={styles.message}>
				{message}
			</Text>
			{children}
		</View>
	);
}

const styles = StyleSheet.create({
	container: { flexGrow: 1, alignItems: "center", justifyContent: "center", gap: SPACING.sm, padding: SPACING.xxxl },
	circle: {
		width: 96,
		height: 96,
		marginBottom: SPACING.lg,
		borderRadius: RADIUS.full,
		alignItems: "center",
		justifyContent: "center",
	},
	message: { maxWidth: 290, marginBottom: 14 },
});
