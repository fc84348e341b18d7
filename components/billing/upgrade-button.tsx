import { findUpgradePlan, type Plan, type PlanRules } from "@tern/protocol/plans";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import type { StyleProp, ViewStyle } from "react-native";
import { Button } from "@/components/ui/button";
import { Overlay } from "@/components/ui/overlay";
import { useCurrentUser } from "@/hooks/useCurrentUser";
import { Paywall } from "./paywall";

interface UpgradeButtonProps {
	limit: keyof PlanRules;
	style?: StyleProp<ViewStyle>;
	onPaywallClose?(): void;
}

/**
 * Opens the paywall at the cheapest plan that raises `limit`, and is absent when none does.
 * The paywall is an overlay, so a sheet, form or meeting under it keeps its state.
 */
export function UpgradeButton({ limit, style, onPaywallClose }: UpgradeButtonProps): ReactNode {
	const { t } = useTranslation();
	const upgradePlan = findUpgradePlan(useCurrentUser().plan, limit);
	const [paywallPlan, setPaywallPlan] = useState<Plan>();

	function closePaywall(): void {
		setPaywallPlan(undefined);
		onPaywallClose?.();
	}

	return (
		<>
			{upgradePlan && (
				<Button label={t("billing.seePlans")} style={style} onPress={() => setPaywallPlan(upgradePlan)} />
			)}
			{paywallPlan && (
				<Overlay onClose={closePaywall}>
					<Paywall initialPlan={paywallPlan} onClose={closePaywall} />
				</Overlay>
			)}
		</>
	);
}
