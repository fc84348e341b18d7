import { PRODUCT_IDS, type ProductId } from "@tern/protocol/billing";
import { ApiError } from "@tern/protocol/errors";
import { Platform } from "react-native";
import { createAxiosInstance } from "@/src/api/http-client";
import type { BillingService, StorePurchase } from "@/src/services/billing/types";
import { createId } from "@/src/utils/ids";
import type { FakeDevice } from "./fake-device";

/** Storage keys that configure the fake. In the browser preview they are in `sessionStorage`. */
export const FAKE_BILLING_KEYS = {
	/** "offline", "cancelled", "pending" or "declined". */
	failure: "billing/failure",
	/** A product id that the store account bought outside the app, for the next restore to find. */
	entitlement: "billing/entitlement",
	/** Devices with the same value share an Apple or Google account. */
	storeAccountId: "billing/storeAccountId",
};

const PRICES: Record<ProductId, string> = {
	"tern.pro.monthly": "$7.99",
	"tern.business.5.monthly": "$74.99",
	"tern.business.10.monthly": "$139.99",
	"tern.business.25.monthly": "$329.99",
};

/** Buys from the dev server's fake App Store, or its fake Google Play on Android. */
export function createFakeBillingService(apiUrl: string, { storage, askUser }: FakeDevice): BillingService {
	const store = Platform.OS === "android" ? "google" : "apple";
	const api = createAxiosInstance(`${apiUrl}/fake-store`);

	function throwUnavailable(): never {
		throw new ApiError("store_unavailable", "the fake store is unreachable");
	}

	async function requireOnline(): Promise<void> {
		if ((await storage.getItem(FAKE_BILLING_KEYS.failure)) === "offline") throwUnavailable();
	}

	async function sendRequest<Result>(path: string, body: object = {}): Promise<Result> {
		await requireOnline();
		const storeAccountId = (await storage.getItem(FAKE_BILLING_KEYS.storeAccountId)) ?? createId();
		await storage.setItem(FAKE_BILLING_KEYS.storeAccountId, storeAccountId);
		return (await api.post<Result>(path, { ...body, store, storeAccountId }).catch(throwUnavailable)).data;
	}

	function createPurchase(fields: Omit<StorePurchase, "finishPurchase">): StorePurchase {
		return { ...fields, async finishPurchase() {} };
	}

	async function getEntitlements(): Promise<StorePurchase[]> {
		if (!(await storage.getItem(FAKE_BILLING_KEYS.storeAccountId))) return [];
		return (await sendRequest<StorePurchase[]>("/entitlements")).map(createPurchase);
	}

	return {
		store,
		getEntitlements,
		async getPlans() {
			await requireOnline();
			return PRODUCT_IDS.map((productId) => ({ productId, displayPrice: PRICES[productId], currency: "USD" }));
		},
		async purchasePlan(productId, purchaserId) {
			const failure = await storage.getItem(FAKE_BILLING_KEYS.failure);
			if (failure === "cancelled" || failure === "pending") return { status: failure };
			if (failure === "declined") throw new ApiError("purchase_failed", "the fake store declined the payment");
			if (!(await askUser(`Test store: subscribe for ${PRICES[productId]} a month?`))) return { status: "cancelled" };
			return {
				status: "purchased",
				purchase: createPurchase(await sendRequest("/purchase", { productId, purchaserId })),
			};
		},
		async restorePurchases() {
			await requireOnline();
			const productId = await storage.getItem(FAKE_BILLING_KEYS.entitlement);
			if (productId) await sendRequest("/purchase", { productId });
			await storage.multiRemove([FAKE_BILLING_KEYS.entitlement]);
			return getEntitlements();
		},
		async manageSubscription(productId) {
			await sendRequest("/renewal", {
				productId,
				willRenew: await askUser("Test store: keep renewing this subscription?"),
			});
		},
		onPurchaseUpdate: () => () => {},
	};
}
