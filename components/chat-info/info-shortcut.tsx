import type { ReactNode } from "react";
import { Icon, type IconComponent } from "@/components/ui/icon";
import { PressableScale } from "@/components/ui/pressable-scale";
import { FittedText } from "@/components/ui/text";
import { RADIUS, SPACING } from "@/theme/metrics";
import { createStylesHook } from "@/theme/theme-context";

interface InfoShortcutProps {
	icon: IconComponent;
	label: string;
	/** For a `label` that is shortened to fit. */
	accessibilityLabel?: string;
	onPress(): void;
}

/** One tile in the row under a conversation's name. */
export function InfoShortcut({ icon, label, accessibilityLabel = label, onPress }: InfoShortcutProps): ReactNode {
	const styles = useStyles();
	return (
		<PressableScale aria-label={accessibilityLabel} onPress={onPress} style={styles.tile}>
			<Icon icon={icon} />
			<FittedText variant="caption" weight="medium">
				{label}
			</FittedText>
		</PressableScale>
	);
}

const useStyles = createStylesHook((colors) => ({
	tile: {
		flex: 1,
		minHeight: 62,
		alignItems: "center",
		justifyContent: "center",
		gap: SPACING.xxs,
		padding: SPACING.xs,
		borderRadius: RADIUS.lg,
		backgroundColor: colors.surface,
	},
}));
