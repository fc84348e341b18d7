import { useQuery } from "@tanstack/react-query";
import { router } from "expo-router";
import Layers from "lucide-react-native/icons/layers";
import RotateCcw from "lucide-react-native/icons/rotate-ccw";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { PlanCard } from "@/components/billing/plan-card";
import { SubscriptionCard } from "@/components/billing/subscription-card";
import { Card } from "@/components/ui/card";
import { ListRow } from "@/components/ui/list-row";
import { QueryPlaceholder } from "@/components/ui/query-placeholder";
import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { ScrollContent } from "@/components/ui/scroll-content";
import { Spinner } from "@/components/ui/spinner";
import { useClient } from "@/contexts/session-context";
import { useRestorePurchases } from "@/hooks/useRestorePurchases";
import { getBillingQuery } from "@/src/api/billing-queries";

export default function BillingRoute(): ReactNode {
	const { t } = useTranslation();
	const { data: billing, error, refetch } = useQuery(getBillingQuery(useClient()));
	const restoration = useRestorePurchases();

	function renderContent(): ReactNode {
		if (!billing) return <QueryPlaceholder error={error} onRetry={refetch} />;
		return (
			<ScrollContent>
				<PlanCard hasButton={false} />
				{billing.subscriptions.map((subscription) => (
					<SubscriptionCard key={`${subscription.productId}:${subscription.expiresAt}`} subscription={subscription} />
				))}
				<Card>
					<ListRow icon={Layers} title={t("billing.seePlans")} hasChevron onPress={() => router.navigate("/paywall")} />
					<ListRow
						icon={RotateCcw}
						title={t("billing.restorePurchases")}
						trailing={restoration.isPending && <Spinner />}
						onPress={() => restoration.run()}
					/>
				</Card>
			</ScrollContent>
		);
	}

	return (
		<Screen>
			<ScreenHeader title={t("billing.title")} />
			{renderContent()}
		</Screen>
	);
}
