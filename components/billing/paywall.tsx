import { useQuery } from "@tanstack/react-query";
import { PRODUCT_IDS, PRODUCTS, type ProductId } from "@tern/protocol/billing";
import type { Plan } from "@tern/protocol/plans";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { LegalDocument } from "@/components/legal-document";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { Screen } from "@/components/ui/screen";
import { SegmentedControl } from "@/components/ui/segmented-control";
import { Text } from "@/components/ui/text";
import { useClient } from "@/contexts/session-context";
import { getBillingQuery } from "@/src/api/billing-queries";
import { SPACING } from "@/theme/metrics";
import { type LegalDocumentName, PaywallFooter } from "./paywall-footer";
import { PaywallHeader } from "./paywall-header";
import { PlanComparison } from "./plan-comparison";
import { PlanOptions } from "./plan-options";
import { PurchaseButton } from "./purchase-button";

const BUSINESS_PRODUCT_IDS = PRODUCT_IDS.filter((productId) => PRODUCTS[productId].plan === "business");

interface PaywallProps {
	initialPlan: Plan;
	onClose(): void;
}

/** It never navigates, because it also opens over sheets, which would hide a pushed route. */
export function Paywall({ initialPlan, onClose }: PaywallProps): ReactNode {
	const { t } = useTranslation();
	const client = useClient();
	const [plan, setPlan] = useState(initialPlan);
	const [selectedTierId, setSelectedTierId] = useState<ProductId>();
	const [purchasedId, setPurchasedId] = useState<ProductId>();
	const [documentName, setDocumentName] = useState<LegalDocumentName>();
	const { store } = client.services.billing;
	const subscription = useQuery(getBillingQuery(client)).data?.subscriptions.find(
		(candidate) => candidate.store === store,
	);
	const subscribedTierId = BUSINESS_PRODUCT_IDS.find((productId) => productId === subscription?.productId);
	const tierId = selectedTierId ?? subscribedTierId ?? "tern.business.5.monthly";
	const productIds = { free: undefined, pro: "tern.pro.monthly", business: tierId } as const;

	if (documentName) return <LegalDocument name={documentName} onBack={() => setDocumentName(undefined)} />;
	if (purchasedId) {
		const textKey = `billing.purchased.${PRODUCTS[purchasedId].plan}` as const;
		return (
			<Screen>
				<EmptyState title={t(`${textKey}.title`)} message={t(`${textKey}.message`)}>
					<Button label={t("common.continue")} onPress={onClose} />
				</EmptyState>
			</Screen>
		);
	}

	return (
		<Screen style={styles.screen}>
			<ScrollView bounces={false}>
				<PaywallHeader plan={plan} onClose={onClose} />
				<View style={styles.body}>
					<PlanOptions selectedPlan={plan} productIds={productIds} onSelect={setPlan} />
					{plan === "business" && (
						<SegmentedControl
							options={BUSINESS_PRODUCT_IDS.map((value) => ({
								value,
								label: t("billing.seatCount", { count: PRODUCTS[value].seatCount }),
							}))}
							value={tierId}
							onChange={setSelectedTierId}
						/>
					)}
					<PlanComparison selectedPlan={plan} />
					<Text variant="caption" color="textSecondary" isCentered>
						{t(`billing.paywall.terms.${store}`)}
					</Text>
				</View>
			</ScrollView>
			<PaywallFooter onOpenDocument={setDocumentName}>
				<PurchaseButton
					productId={productIds[plan]}
					subscription={subscription}
					onPurchased={setPurchasedId}
					onClose={onClose}
				/>
			</PaywallFooter>
		</Screen>
	);
}

const styles = StyleSheet.create({
	screen: { paddingTop: 0 },
	body: { gap: SPACING.lg, paddingHorizontal: SPACING.xl, paddingBottom: SPACING.md },
});
