import { useQuery } from "@tanstack/react-query";
import { isEntitledStatus, PRODUCTS, type ProductId, type Subscription } from "@tern/protocol/billing";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { useClient } from "@/contexts/session-context";
import { useAction } from "@/hooks/useAction";
import { useCurrentUser } from "@/hooks/useCurrentUser";
import { purchaseProduct } from "@/src/actions/billing";
import { getProductsQuery, getTeamQuery } from "@/src/api/billing-queries";
import { getErrorText } from "@/src/utils/error-text";
import { playHaptic } from "@/src/utils/haptics";
import { showErrorToast, showToast } from "@/src/utils/toast";

interface PurchaseButtonProps {
	/** Undefined for the Free plan. */
	productId: ProductId | undefined;
	/** The user's subscription in this device's store. */
	subscription: Subscription | undefined;
	onPurchased(productId: ProductId): void;
	onClose(): void;
}

/** The paywall's main button. It offers a purchase only where one would change something. */
export function PurchaseButton({ productId, subscription, onPurchased, onClose }: PurchaseButtonProps): ReactNode {
	const { t } = useTranslation();
	const client = useClient();
	const { teamId } = useCurrentUser();
	const { data: team } = useQuery(getTeamQuery(client, teamId));
	const { data: products, error, isFetching, refetch } = useQuery(getProductsQuery(client));
	const product = products?.find((candidate) => candidate.productId === productId);
	const hasAssignedSeat = team?.members.some(
		({ id, hasSeat }) => hasSeat && id === client.userId && id !== team.adminId,
	);
	const purchase = useAction(async (purchasedId: ProductId) => {
		const status = await purchaseProduct(client, purchasedId);
		if (status === "purchased") {
			playHaptic("success");
			onPurchased(purchasedId);
		} else if (status !== "cancelled") {
			showToast(t(`billing.paywall.${status}`));
		}
	});

	// Only the store can cancel a subscription or fix its payment.
	if (subscription && (!productId || productId === subscription.productId || !isEntitledStatus(subscription.status))) {
		return (
			<Button
				label={t("billing.manageSubscription")}
				onPress={() => client.services.billing.manageSubscription(subscription.productId).catch(showErrorToast)}
			/>
		);
	}
	if (!productId) return <Button label={t("common.notNow")} variant="secondary" onPress={onClose} />;
	if (hasAssignedSeat) return <Button label={t("billing.paywall.includedInSeat")} disabled />;
	if (!product) {
		return (
			<>
				{!isFetching && (
					<Banner variant="warning" icon={CircleAlert}>
						{error ? getErrorText(error) : t("billing.paywall.notOffered")}
					</Banner>
				)}
				<Button label={t(isFetching ? "common.loading" : "common.tryAgain")} isBusy={isFetching} onPress={refetch} />
			</>
		);
	}
	return (
		<Button
			label={t("billing.paywall.subscribe", {
				plan: t(`billing.plans.${PRODUCTS[productId].plan}`),
				price: product.displayPrice,
			})}
			isBusy={purchase.isPending}
			onPress={() => purchase.run(productId)}
		/>
	);
}
