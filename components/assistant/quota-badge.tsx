import { useQuery } from "@tanstack/react-query";
import { PLAN_RULES } from "@tern/protocol/plans";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Svg, { Circle } from "react-native-svg";
import { FittedText } from "@/components/ui/text";
import { useClient } from "@/contexts/session-context";
import { getUsageQuery } from "@/src/api/assistant-queries";
import { RADIUS, SPACING } from "@/theme/metrics";
import { createStylesHook, useThemeColors } from "@/theme/theme-context";

const RING = { cx: 8, cy: 8, r: 6, fill: "none", strokeWidth: 2.5 };
const RING_CIRCUMFERENCE = 2 * Math.PI * RING.r;

interface QuotaBadgeProps {
	variant: "pill" | "subtitle";
}

/** On a paid plan it appears only close to the fair-use limit. */
export function QuotaBadge({ variant }: QuotaBadgeProps): ReactNode {
	const { t } = useTranslation();
	const styles = useStyles();
	const colors = useThemeColors();
	const { data: usage } = useQuery(getUsageQuery(useClient()));
	if (!usage) return null;
	const { usedCount, dailyLimit } = usage;
	const remainingCount = Math.max(0, dailyLimit - usedCount);
	if (remainingCount > PLAN_RULES.free.dailyAssistantReplies) return null;

	const isPill = variant === "pill";
	return (
		<View style={[styles.badge, isPill && styles.pill]}>
			<Svg aria-hidden width={15} height={15} viewBox="0 0 16 16">
				<Circle {...RING} stroke={colors.accent} strokeOpacity={0.2} />
				<Circle
					{...RING}
					stroke={colors.accent}
					strokeDasharray={[(RING_CIRCUMFERENCE * remainingCount) / dailyLimit, RING_CIRCUMFERENCE]}
					transform="rotate(-90 8 8)"
				/>
			</Svg>
			<FittedText
				variant="caption"
				weight={isPill ? "semibold" : "regular"}
				color={isPill ? "textPrimary" : "textSecondary"}
				style={styles.text}
			>
				{t("assistant.quota", { remainingCount, dailyLimit })}
			</FittedText>
		</View>
	);
}

const useStyles = createStylesHook((colors) => ({
	badge: { maxWidth: "100%", flexDirection: "row", alignItems: "center", gap: SPACING.sm },
	text: { flexShrink: 1 },
	pill: {
		paddingHorizontal: SPACING.lg,
		paddingVertical: SPACING.sm,
		borderRadius: RADIUS.full,
		backgroundColor: colors.surfaceElevated,
	},
}));
