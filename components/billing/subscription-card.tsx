import { PRODUCTS, type Subscription } from "@tern/protocol/billing";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import ExternalLink from "lucide-react-native/icons/external-link";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Banner } from "@/components/ui/banner";
import { Card } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { ListRow } from "@/components/ui/list-row";
import { useClient } from "@/contexts/session-context";
import { getSubscriptionStatusText } from "@/src/utils/plan-text";
import { showErrorToast } from "@/src/utils/toast";

interface SubscriptionCardProps {
	subscription: Subscription;
}

export function SubscriptionCard({ subscription }: SubscriptionCardProps): ReactNode {
	const { t } = useTranslation();
	const { billing } = useClient().services;
	const { productId, status } = subscription;
	const { plan, seatCount } = PRODUCTS[productId];
	const store = t(`billing.stores.${subscription.store}`);
	const isFromDeviceStore = subscription.store === billing.store;
	return (
		<>
			{(status === "grace_period" || status === "on_hold") && (
				<Banner variant="warning" icon={CircleAlert}>
					{t("billing.paymentFailed", { store })}
				</Banner>
			)}
			<Card
				title={t("billing.subscriptionTitle", { plan: t(`billing.plans.${plan}`) })}
				footer={t(isFromDeviceStore ? "billing.cancelHint" : "billing.otherStoreHint", { store })}
			>
				<ListRow title={t("billing.status")} value={getSubscriptionStatusText(subscription)} />
				{seatCount > 0 && <ListRow title={t("teams.seats")} value={String(seatCount)} />}
				<ListRow title={t("billing.billedBy")} value={store} />
				{isFromDeviceStore && (
					<ListRow
						title={t("billing.manageSubscription")}
						color="accent"
						trailing={<Icon icon={ExternalLink} color="accent" size={18} />}
						onPress={() => billing.manageSubscription(productId).catch(showErrorToast)}
					/>
				)}
			</Card>
		</>
	);
}
