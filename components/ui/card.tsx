import type { ReactNode } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import { RADIUS, SPACING } from "@/theme/metrics";
import { createStylesHook } from "@/theme/theme-context";
import { Text } from "./text";

interface CardProps {
	title?: string;
	/** A control at the end of the title's line. */
	titleAction?: ReactNode;
	/** An explanation under the card. */
	footer?: string;
	style?: StyleProp<ViewStyle>;
	children: ReactNode;
}

/** A group of rows. */
export function Card({ title, titleAction, footer, style, children }: CardProps): ReactNode {
	const styles = useStyles();
	return (
		<View style={styles.section}>
			{title !== undefined && (
				<View style={styles.header}>
					<Text role="heading" variant="bodySmall" weight="semibold" color="textSecondary" style={styles.title}>
						{title}
					</Text>
					{titleAction}
				</View>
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
	header: { flexDirection: "row", alignItems: "center", marginTop: SPACING.xs },
	title: { flex: 1 },
	card: { borderRadius: RADIUS.xl, overflow: "hidden", backgroundColor: colors.surface },
	// Clips the separator of the last row.
	rows: { marginBottom: -StyleSheet.hairlineWidth },
	footer: { paddingHorizontal: SPACING.xl },
}));
