import type { ReactNode } from "react";
import { View } from "react-native";
import { useAction } from "@/hooks/useAction";
import { RADIUS, SPACING } from "@/theme/metrics";
import { createStylesHook } from "@/theme/theme-context";
import { Button } from "./button";
import { Text } from "./text";

interface NoticeCardProps {
	title: string;
	message: string;
	actionLabel: string;
	onAction(): Promise<unknown>;
}

/** An explanation above a list, with the one step that resolves it. */
export function NoticeCard({ title, message, actionLabel, onAction }: NoticeCardProps): ReactNode {
	const styles = useStyles();
	const action = useAction(onAction);
	return (
		<View style={styles.card}>
			<Text variant="bodyStrong">{title}</Text>
			<Text variant="bodySmall" color="textSecondary">
				{message}
			</Text>
			<Button label={actionLabel} size="small" isBusy={action.isPending} onPress={action.run} style={styles.button} />
		</View>
	);
}

const useStyles = createStylesHook((colors) => ({
	card: {
		gap: SPACING.xs,
		marginHorizontal: SPACING.xl,
		marginVertical: SPACING.md,
		padding: SPACING.xl,
		borderRadius: RADIUS.xl,
		backgroundColor: colors.surface,
	},
	button: { alignSelf: "flex-start", marginTop: SPACING.md },
}));
