import { PLAN_RULES, PLANS, type Plan, type PlanRules } from "@tern/protocol/plans";
import { t } from "i18next";
import Check from "lucide-react-native/icons/check";
import Minus from "lucide-react-native/icons/minus";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Icon } from "@/components/ui/icon";
import { FittedText, Text } from "@/components/ui/text";
import { formatAllowance } from "@/src/utils/plan-text";
import { RADIUS, SPACING } from "@/theme/metrics";
import { createStylesHook } from "@/theme/theme-context";

const COLUMN_WIDTH_PERCENT = 22;
const LIMITS: (keyof PlanRules)[] = [
	"dailyAssistantReplies",
	"maxMeetingDurationMin",
	"maxMeetingParticipants",
	"maxFileBytes",
	"canRecordMeetings",
	"hasMeetingSummaries",
	"hasTeamManagement",
];

/** The paywall's notice states the fair-use limit behind "Unlimited". */
function formatCell(plan: Plan, limit: keyof PlanRules): string {
	const isUnlimited = limit === "dailyAssistantReplies" && plan !== "free";
	return isUnlimited ? t("billing.allowance.unlimited") : formatAllowance(plan, limit);
}

/** For screen readers: "File size. Free: 500 MB. Pro: 2 GB. Business: 2 GB" */
function getRowLabel(limit: keyof PlanRules): string {
	const cells = PLANS.map((plan) => `${t(`billing.plans.${plan}`)}: ${formatCell(plan, limit)}`);
	return [t(`billing.limits.${limit}.label`), ...cells].join(". ");
}

function renderCell(plan: Plan, limit: keyof PlanRules, isSelected: boolean): ReactNode {
	const value = PLAN_RULES[plan][limit];
	const color = isSelected ? "accent" : "textSecondary";
	if (value === true) return <Icon icon={Check} color={color} size={20} />;
	if (value === false) return <Icon icon={Minus} color="borderStrong" size={16} />;
	return (
		<FittedText variant="caption" weight={isSelected ? "semibold" : "regular"} color={color} isCentered>
			{formatCell(plan, limit)}
		</FittedText>
	);
}

interface PlanComparisonProps {
	selectedPlan: Plan;
}

export function PlanComparison({ selectedPlan }: PlanComparisonProps): ReactNode {
	const styles = useStyles();
	const laterColumnCount = PLANS.length - 1 - PLANS.indexOf(selectedPlan);
	return (
		<View>
			<View style={[styles.highlight, { right: `${laterColumnCount * COLUMN_WIDTH_PERCENT}%` }]} />
			<View aria-hidden style={styles.headerRow}>
				{PLANS.map((plan) => (
					<View key={plan} style={styles.cell}>
						<FittedText variant="caption" weight="semibold" color={plan === selectedPlan ? "accent" : "textPrimary"}>
							{t(`billing.plans.${plan}`)}
						</FittedText>
					</View>
				))}
			</View>
			{LIMITS.map((limit) => (
				<View key={limit} accessible aria-label={getRowLabel(limit)} style={styles.row}>
					<Text variant="bodySmall" maxFontSizeMultiplier={1.4} style={styles.label}>
						{t(`billing.limits.${limit}.label`)}
					</Text>
					{PLANS.map((plan) => (
						<View key={plan} style={styles.cell}>
							{renderCell(plan, limit, plan === selectedPlan)}
						</View>
					))}
				</View>
			))}
		</View>
	);
}

const useStyles = createStylesHook((colors) => ({
	highlight: {
		position: "absolute",
		top: 0,
		bottom: 0,
		width: `${COLUMN_WIDTH_PERCENT}%`,
		borderRadius: RADIUS.md,
		backgroundColor: colors.accentSubtle,
	},
	headerRow: { flexDirection: "row", justifyContent: "flex-end", paddingVertical: SPACING.md },
	row: {
		minHeight: 41,
		flexDirection: "row",
		alignItems: "center",
		borderTopWidth: StyleSheet.hairlineWidth,
		borderTopColor: colors.border,
	},
	label: { flex: 1 },
	cell: { width: `${COLUMN_WIDTH_PERCENT}%`, alignItems: "center" },
}));
