import { isEntitledStatus, type ProductId, type StoreName } from "@tern/protocol/billing";
import express, { Router } from "express";
import type { FakeStores } from "./fake-stores";
import type { FakeSubscription } from "./subscription-table";

interface StorefrontRequest {
	store: StoreName;
	storeAccountId: string;
	productId: ProductId;
	purchaserId?: string;
}

/** The device's side of both fake stores, which `dev/services/fake-billing.ts` calls through the dev server. */
export function createStorefrontRoutes(stores: FakeStores): Router {
	const router = Router();

	/** The store account's subscription. Without one, a subscription of no store account that `isMatch` accepts. */
	function findSubscription(
		{ store, storeAccountId }: StorefrontRequest,
		isMatch: (subscription: FakeSubscription) => boolean = () => false,
	): FakeSubscription | undefined {
		const subscriptions = stores.table.listSubscriptions(store).filter(({ status }) => isEntitledStatus(status));
		return (
			subscriptions.find((subscription) => subscription.storeAccountId === storeAccountId) ??
			subscriptions.find((subscription) => !subscription.storeAccountId && isMatch(subscription))
		);
	}

	async function formatPurchase(subscription: FakeSubscription): Promise<object> {
		const { productId, purchaserId, store } = subscription;
		return { productId, purchaserId, receipt: await stores[store].createReceipt(subscription) };
	}

	router.post("/entitlements", async ({ body }, response) => {
		const subscription = findSubscription(body);
		response.json(subscription ? [await formatPurchase(subscription)] : []);
	});

	router.post("/purchase", async ({ body }, response) => {
		const previous = findSubscription(body, ({ purchaserId }) => purchaserId === body.purchaserId);
		if (previous) previous.status = "expired";
		// A plan change keeps the App Store's original transaction id, and gets a new Google Play token.
		const link = previous && (body.store === "apple" ? { id: previous.id } : { replacedId: previous.id });
		response.json(await formatPurchase(stores.table.addSubscription({ ...body, ...link })));
	});

	router.post("/renewal", async ({ body, socket }, response) => {
		const subscription = findSubscription(body, ({ productId }) => productId === body.productId);
		if (subscription) {
			subscription.willRenew = body.willRenew;
			await stores[subscription.store].sendNotification(`http://127.0.0.1:${socket.localPort}`, subscription);
		}
		response.json({});
	});

	return Router().use("/fake-store", express.json(), router);
}
