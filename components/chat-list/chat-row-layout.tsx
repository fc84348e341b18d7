import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "@/components/ui/text";
import { SPACING } from "@/theme/metrics";
import { createStylesHook } from "@/theme/theme-context";

export const CHAT_AVATAR_SIZE = 52;

interface ChatRowLayoutProps {
	avatar: ReactNode;
	title: string;
	/** Follows the title. */
	titleMark?: ReactNode;
	time?: ReactNode;
	preview: ReactNode;
	/** Ends the preview line. */
	badge?: ReactNode;
}

export function ChatRowLayout({ avatar, title, titleMark, time, preview, badge }: ChatRowLayoutProps): ReactNode {
	const styles = useStyles();
	return (
		<View style={styles.row}>
			{avatar}
			<View style={styles.content}>
				<View style={styles.line}>
					<Text variant="bodyStrong" numberOfLines={1} style={styles.title}>
						{title}
					</Text>
					<View style={styles.titleMark}>{titleMark}</View>
					<View style={styles.line}>{time}</View>
				</View>
				<View style={styles.line}>
					<View style={styles.preview}>{preview}</View>
					{badge}
				</View>
			</View>
		</View>
	);
}

const useStyles = createStylesHook((colors) => ({
	row: { flexDirection: "row", alignItems: "center", gap: SPACING.lg, paddingLeft: SPACING.xl },
	content: {
		flex: 1,
		minHeight: 70,
		justifyContent: "center",
		gap: SPACING.xxs,
		paddingVertical: SPACING.md,
		paddingRight: SPACING.xl,
		borderBottomWidth: StyleSheet.hairlineWidth,
		borderBottomColor: colors.border,
	},
	line: { minHeight: 22, flexDirection: "row", alignItems: "center", gap: SPACING.sm },
	title: { flexShrink: 1 },
	titleMark: { flexGrow: 1, alignItems: "flex-start" },
	preview: { flex: 1 },
}));
