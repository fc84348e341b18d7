import { range } from "es-toolkit/math/range";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { BackButton } from "@/components/ui/back-button";
import { HeaderRow } from "@/components/ui/screen-header";
import { Text } from "@/components/ui/text";
import { RADIUS, SPACING } from "@/theme/metrics";
import { createStylesHook } from "@/theme/theme-context";

const STEP_COUNT = 3;

interface StepHeaderProps {
	/** Counted from 1. */
	step: number;
	onBack?(): void;
}

export function StepHeader({ step, onBack }: StepHeaderProps): ReactNode {
	const { t } = useTranslation();
	const styles = useStyles();
	return (
		<HeaderRow>
			<View style={styles.side}>{onBack && <BackButton onPress={onBack} />}</View>
			{range(STEP_COUNT).map((index) => (
				<View key={index} style={[styles.segment, index < step && styles.reachedSegment]} />
			))}
			<Text variant="caption" color="textSecondary" style={[styles.side, styles.counter]}>
				{t("auth.step", { step, stepCount: STEP_COUNT })}
			</Text>
		</HeaderRow>
	);
}

const useStyles = createStylesHook((colors) => ({
	side: { flex: 1 },
	counter: { textAlign: "right" },
	segment: { width: 28, height: SPACING.xs, borderRadius: RADIUS.full, backgroundColor: colors.surfacePressed },
	reachedSegment: { backgroundColor: colors.primary },
}));
