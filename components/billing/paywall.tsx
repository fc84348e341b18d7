import { useQuery } from "@tanstack/react-query";
import { PRODUCT_IDS, PRODUCTS, type ProductId } from "@tern/protocol/billing";
import type { Plan } from "@tern/protocol/plans";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { LegalDocument } from "@/components/legal-document";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { MessageScreen } from "@/components/ui/message-screen";
import { Overlay } from "@/components/ui/overlay";
import { Screen } from "@/components/ui/screen";
import { SegmentedControl } from "@/components/ui/segmented-control";
import { Text } from "@/components/ui/text";
import { useClient } from "@/contexts/session-context";
import { useIsCompactHeight } from "@/hooks/useIsCompactHeight";
import { getBillingQuery } from "@/src/api/billing-queries";
import { SPACING } from "@/theme/metrics";
import { PaywallHeader } from "./paywall-header";
import { type LegalDocumentName, PaywallNotice } from "./paywall-notice";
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
	const insets = useSafeAreaInsets();
	const isCompact = useIsCompactHeight();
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

	const closeDocument = (): void => setDocumentName(undefined);

	if (documentName) {
		// An overlay, so that Android's Back returns to the plans.
		return (
			<Overlay onClose={closeDocument}>
				<LegalDocument name={documentName} onBack={closeDocument} />
			</Overlay>
		);
	}
	if (purchasedId) {
		const textKey = `billing.purchased.${PRODUCTS[purchasedId].plan}` as const;
		return (
			<MessageScreen>
				<EmptyState title={t(`${textKey}.title`)} message={t(`${textKey}.message`)}>
					<Button label={t("common.continue")} onPress={onClose} />
				</EmptyState>
			</MessageScreen>
		);
	}

	const notice = <PaywallNotice onOpenDocument={setDocumentName} />;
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
					{isCompact && notice}
					<Text variant="caption" color="textSecondary" isCentered>
						{t(`billing.paywall.terms.${store}`)}
					</Text>
				</View>
			</ScrollView>
			<View style={[styles.footer, { paddingBottom: Math.max(insets.bottom, SPACING.lg) }]}>
				<PurchaseButton
					productId={productIds[plan]}
					subscription={subscription}
					onPurchased={setPurchasedId}
					onClose={onClose}
				/>
				{!isCompact && notice}
			</View>
		</Screen>
	);
}

const styles = StyleSheet.create({
	screen: { paddingTop: 0 },
	footer: { gap: SPACING.md, paddingHorizontal: SPACING.xl, paddingTop: SPACING.md },
	body: { gap: SPACING.lg, paddingHorizontal: SPACING.xl, paddingBottom: SPACING.md },
});
