import type { ReactNode } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import { RADIUS, SPACING } from "@/theme/metrics";
import { createStylesHook } from "@/theme/theme-context";
import { Text } from "./text";

interface CardProps {
	title?: string;
	/** An explanation under the card. */
	footer?: string;
	style?: StyleProp<ViewStyle>;
	children: ReactNode;
}

/** A group of rows. */
export function Card({ title, footer, style, children }: CardProps): ReactNode {
	const styles = useStyles();
	return (
		<View style={styles.section}>
			{title !== undefined && (
				<Text role="heading" variant="bodySmall" weight="semibold" color="textSecondary" style={styles.title}>
					{title}
				</Text>
			)}
			<View style={[styles.card, style]}>
				<View style={styles.rows}>{children}</View>
			</View>
			{footer !== undefined && (
				<Text variant="caption" color="textSecondary" style={styles.footer}>
					{footer}
				</Text>
			)}
		</View>
	);
}

const useStyles = createStylesHook((colors) => ({
	section: { gap: SPACING.sm },
	title: { marginTop: SPACING.xs },
	card: { borderRadius: RADIUS.xl, overflow: "hidden", backgroundColor: colors.surface },
	// Clips the separator of the last row.
	rows: { marginBottom: -StyleSheet.hairlineWidth },
	footer: { paddingHorizontal: SPACING.xl },
}));
