import { findUpgradePlan, PLANS, type PlanRules } from "@tern/protocol/plans";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { ListRow } from "@/components/ui/list-row";
import { Sheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import { useCurrentUser } from "@/hooks/useCurrentUser";
import { formatAllowance } from "@/src/utils/plan-text";
import { SPACING } from "@/theme/metrics";
import { UpgradeButton } from "./upgrade-button";

interface UpgradeSheetProps {
	/** The plan rule that the user has run into. */
	limit: keyof PlanRules;
	onClose(): void;
}

/** Names the limit and compares it across the plans. */
export function UpgradeSheet({ limit, onClose }: UpgradeSheetProps): ReactNode {
	const { t } = useTranslation();
	const currentPlan = useCurrentUser().plan;
	return (
		<Sheet title={t(`billing.limits.${limit}.title`)} onClose={onClose}>
			<ScrollView contentContainerStyle={styles.content}>
				<Text color="textSecondary" style={styles.message}>
					{t(`billing.limits.${limit}.message`)}
				</Text>
				<Card title={findUpgradePlan(currentPlan, limit) && t("billing.upgradeForMore")}>
					{PLANS.map((plan) => (
						<ListRow
							key={plan}
							title={t(`billing.plans.${plan}`)}
							subtitle={plan === currentPlan ? t("billing.currentPlan") : undefined}
							value={formatAllowance(plan, limit)}
						/>
					))}
				</Card>
				<View style={styles.buttons}>
					<UpgradeButton limit={limit} onPaywallClose={onClose} />
					<Button label={t("billing.close")} variant="secondary" onPress={onClose} />
				</View>
			</ScrollView>
		</Sheet>
	);
}

const styles = StyleSheet.create({
	content: { gap: SPACING.xl, paddingHorizontal: SPACING.xl },
	buttons: { gap: SPACING.md },
	message: { paddingHorizontal: SPACING.xs },
});
