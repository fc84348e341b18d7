import { PLAN_RULES, type Plan, type PlanRules } from "@tern/protocol/plans";
import { t } from "i18next";
import type { ReactNode } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { ListRow } from "@/components/ui/list-row";
import { Sheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import { useCurrentUser } from "@/hooks/useCurrentUser";
import { formatFileSize } from "@/src/utils/media-text";
import { SPACING } from "@/theme/metrics";

const PLANS: Plan[] = ["free", "pro", "business"];

function formatAllowance(plan: Plan, limit: keyof PlanRules): string {
	const value = PLAN_RULES[plan][limit];
	if (typeof value === "boolean") return t(value ? "billing.allowance.included" : "billing.allowance.notIncluded");
	switch (limit) {
		case "dailyAssistantReplies":
			return t("billing.allowance.perDay", { value });
		case "maxFileBytes":
			return formatFileSize(value);
		case "maxMeetingDurationMin":
			return value < 60 ? t("common.minutes", { count: value }) : t("billing.allowance.hours", { value: value / 60 });
		default:
			return t("billing.allowance.people", { value });
	}
}

interface UpgradeSheetProps {
	/** The plan rule that the user has run into. */
	limit: keyof PlanRules;
	onClose(): void;
}

/** Names the limit and compares it across the plans. */
export function UpgradeSheet({ limit, onClose }: UpgradeSheetProps): ReactNode {
	const currentPlan = useCurrentUser().plan;
	return (
		<Sheet title={t(`billing.limits.${limit}.title`)} onClose={onClose}>
			<ScrollView contentContainerStyle={styles.content}>
				<Text color="textSecondary" style={styles.message}>
					{t(`billing.limits.${limit}.message`)}
				</Text>
				<Card
					title={
						PLAN_RULES[currentPlan][limit] === PLAN_RULES.business[limit] ? undefined : t("billing.upgradeForMore")
					}
				>
					{PLANS.map((plan) => (
						<ListRow
							key={plan}
							title={t(`billing.plans.${plan}`)}
							subtitle={plan === currentPlan ? t("billing.currentPlan") : undefined}
							value={formatAllowance(plan, limit)}
						/>
					))}
				</Card>
				<Button label={t("billing.close")} variant="secondary" onPress={onClose} />
			</ScrollView>
		</Sheet>
	);
}

const styles = StyleSheet.create({
	content: { gap: SPACING.xl, paddingHorizontal: SPACING.xl },
	message: { paddingHorizontal: SPACING.xs },
});
