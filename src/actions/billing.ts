import { isEntitledStatus, type ProductId, type Subscription } from "@tern/protocol/billing";
import { ApiError, hasErrorCode } from "@tern/protocol/errors";
import { getBillingQuery, invalidateBillingQueries } from "@/src/api/billing-queries";
import type { AppClient } from "@/src/client";
import { getModuleLogger } from "@/src/logger/logger";
import type { PurchaseResult, StorePurchase } from "@/src/services/billing/types";
import { refreshCurrentUser } from "@/src/sync/catch-up";
import type { Unsubscribe } from "@/src/utils/subscriptions";

const logger = getModuleLogger("billing");

/** Resolves once the account and every visible billing or team query are current. */
export async function refreshEntitlements(client: AppClient): Promise<void> {
	await client.syncQueue.runTask(() => refreshCurrentUser(client));
	await invalidateBillingQueries(client);
}

async function redeemPurchase(client: AppClient, { receipt, finishPurchase }: StorePurchase): Promise<Subscription> {
	const response = await client.api.post<Subscription>("/billing/receipts", {
		store: client.services.billing.store,
		receipt,
	});
	await finishPurchase().catch((error) => logger.warn("finishing a purchase failed", { error }));
	await refreshEntitlements(client);
	return response.data;
}

/** Throws, before any payment, when the server could not verify the purchase or the user would pay twice. */
async function requireUsableStore(client: AppClient): Promise<void> {
	const { store } = client.services.billing;
	const { configuredStores, subscriptions } = await client.queryClient.fetchQuery(getBillingQuery(client));
	if (!configuredStores.includes(store))
		throw new ApiError("feature_unavailable", `store "${store}" is not configured`);
	if (subscriptions.some((subscription) => subscription.store !== store && subscription.willRenew)) {
		throw new ApiError("subscribed_in_other_store", `a store other than "${store}" renews a subscription`);
	}
}

/** Resolves to "scheduled" for a downgrade that the store applies at the next renewal. */
export async function purchaseProduct(
	client: AppClient,
	productId: ProductId,
): Promise<PurchaseResult["status"] | "scheduled"> {
	const { billing } = client.services;
	await requireUsableStore(client);
	// A purchase replaces the store account's subscription. Redeeming that one first fails if it is another user's.
	for (const purchase of await billing.getEntitlements()) {
		const subscription = await redeemPurchase(client, purchase).catch((error) => {
			// The store's on-device cache can still list a subscription that has ended.
			if (!hasErrorCode(error, "subscription_inactive")) throw error;
		});
		if (subscription?.productId === productId) return "purchased";
	}

	const result = await billing.purchasePlan(productId, client.userId);
	if (result.status !== "purchased") return result.status;
	try {
		return (await redeemPurchase(client, result.purchase)).productId === productId ? "purchased" : "scheduled";
	} catch (error) {
		// The user has paid. The store's notification or the next connection delivers the plan.
		if (hasErrorCode(error, "network_error") || hasErrorCode(error, "store_unavailable")) return "pending";
		throw error;
	}
}

/** Resolves to whether the store account has a subscription. */
export async function restorePurchases(client: AppClient): Promise<boolean> {
	const purchases = await client.services.billing.restorePurchases();
	for (const purchase of purchases) await redeemPurchase(client, purchase);
	return purchases.length > 0;
}

/** Delivers purchases that completed while the app was closed or offline. */
async function redeemMissedPurchases(client: AppClient): Promise<void> {
	for (const purchase of await client.services.billing.getEntitlements()) {
		if (purchase.purchaserId && purchase.purchaserId !== client.userId) continue;
		const { subscriptions } = await client.queryClient.fetchQuery(getBillingQuery(client));
		const isRedeemed = subscriptions.some(
			({ productId, status }) => productId === purchase.productId && isEntitledStatus(status),
		);
		await (isRedeemed ? purchase.finishPurchase() : redeemPurchase(client, purchase));
	}
}

export function startBilling(client: AppClient): Unsubscribe {
	function checkPurchases(): void {
		redeemMissedPurchases(client).catch((error) => logger.info("redeeming purchases failed", { error }));
	}

	client.socket.on("billing:update", () => invalidateBillingQueries(client));
	client.socket.on("connect", checkPurchases);
	return client.services.billing.onPurchaseUpdate(checkPurchases);
}
