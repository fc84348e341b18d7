import { isProductId, PRODUCT_IDS, type ProductId } from "@tern/protocol/billing";
import { ApiError } from "@tern/protocol/errors";
import { compact } from "es-toolkit/array/compact";
import Constants from "expo-constants";
import * as Iap from "expo-iap";
import { Platform } from "react-native";
import type { BillingService, PurchaseResult, StoreProduct, StorePurchase } from "./types";

interface StoreError {
	code?: Iap.ErrorCode;
}

/** Connects first, since Google Play drops idle connections. */
async function callStore<Result>(sendRequest: () => Promise<Result>): Promise<Result> {
	try {
		await Iap.initConnection();
		return await sendRequest();
	} catch (error) {
		throw new ApiError("store_unavailable", `store request failed with code=${(error as StoreError).code}`);
	}
}

async function fetchProducts(productIds: ProductId[]): Promise<Iap.ProductSubscription[]> {
	const products = await callStore(() => Iap.fetchProducts({ skus: productIds, type: "subs" }));
	return (products ?? []) as Iap.ProductSubscription[];
}

/** Google Play sells a base plan as the offer with a single pricing phase. */
function findBaseOffer(product: Iap.ProductSubscription | undefined): Iap.SubscriptionOffer | undefined {
	return product?.subscriptionOffers?.find((offer) => offer.pricingPhasesAndroid?.pricingPhaseList.length === 1);
}

function convertProduct(product: Iap.ProductSubscription): StoreProduct | undefined {
	if (!isProductId(product.id)) return undefined;
	const { displayPrice } = findBaseOffer(product) ?? product;
	return { productId: product.id, displayPrice, currency: product.currency };
}

/** Returns undefined for an unpaid purchase. */
function convertPurchase(purchase: Iap.Purchase): StorePurchase | undefined {
	const { productId, purchaseToken, purchaseState } = purchase;
	if (purchaseState !== "purchased" || !purchaseToken || !isProductId(productId)) return undefined;
	const platformFields = purchase as Partial<Iap.PurchaseIOS & Iap.PurchaseAndroid>;
	return {
		productId,
		receipt: purchaseToken,
		// StoreKit returns a UUID in upper case.
		purchaserId: (platformFields.appAccountToken ?? platformFields.obfuscatedAccountIdAndroid)?.toLowerCase(),
		async finishPurchase() {
			// The server acknowledges Google Play purchases.
			if (Platform.OS === "ios") await callStore(() => Iap.finishTransaction({ purchase, isConsumable: false }));
		},
	};
}

async function getEntitlements(): Promise<StorePurchase[]> {
	return compact((await callStore(() => Iap.getAvailablePurchases())).map(convertPurchase));
}

/** The result arrives as an event, except for an App Store downgrade, where the call returns the current purchase. */
function requestPurchase(
	productId: ProductId,
	request: Iap.RequestSubscriptionPropsByPlatforms,
): Promise<PurchaseResult> {
	const listeners: { remove(): void }[] = [];
	return new Promise<PurchaseResult>((resolve, reject) => {
		function handlePurchase(storePurchase: Iap.Purchase): void {
			const purchase = convertPurchase(storePurchase);
			resolve(purchase ? { status: "purchased", purchase } : { status: "pending" });
		}

		function handleError({ code }: StoreError): void {
			if (code === Iap.ErrorCode.UserCancelled) resolve({ status: "cancelled" });
			else if (code === Iap.ErrorCode.DeferredPayment || code === Iap.ErrorCode.Pending) resolve({ status: "pending" });
			else reject(new ApiError("purchase_failed", `purchase of productId=${productId} failed with code=${code}`));
		}

		listeners.push(
			Iap.purchaseUpdatedListener((purchase) => purchase.productId === productId && handlePurchase(purchase)),
			Iap.purchaseErrorListener(handleError),
		);
		Iap.requestPurchase({ type: "subs", request }).then((result) => {
			const [purchase] = [result].flat();
			if (purchase) handlePurchase(purchase);
		}, handleError);
	}).finally(() => {
		for (const listener of listeners) listener.remove();
	});
}

/** While an expired renewal is unfinished, StoreKit can return it instead of selling the subscription again. */
async function finishExpiredTransactions(): Promise<void> {
	for (const purchase of await Iap.getPendingTransactionsIOS()) {
		if (purchase.expirationDateIOS && purchase.expirationDateIOS < Date.now())
			await Iap.finishTransaction({ purchase, isConsumable: false });
	}
}

async function createGoogleRequest(productId: ProductId, userId: string): Promise<Iap.RequestSubscriptionAndroidProps> {
	const [product] = await fetchProducts([productId]);
	const offerToken = findBaseOffer(product)?.offerTokenAndroid;
	if (!offerToken) throw new ApiError("store_unavailable", `productId=${productId} has no base plan`);
	// Without the current purchase, Google Play would bill for both subscriptions.
	const [currentPurchase] = await getEntitlements();
	return {
		skus: [productId],
		subscriptionOffers: [{ sku: productId, offerToken }],
		obfuscatedAccountId: userId,
		purchaseToken: currentPurchase?.receipt,
		subscriptionProductReplacementParams: currentPurchase && {
			oldProductId: currentPurchase.productId,
			replacementMode: "with-time-proration",
		},
	};
}

export const nativeBillingService: BillingService = {
	store: Platform.OS === "ios" ? "apple" : "google",
	getEntitlements,
	getPlans: async () => compact((await fetchProducts(PRODUCT_IDS)).map(convertProduct)),
	async purchasePlan(productId, userId) {
		if (Platform.OS !== "ios")
			return requestPurchase(productId, { google: await createGoogleRequest(productId, userId) });
		await callStore(finishExpiredTransactions);
		return requestPurchase(productId, { apple: { sku: productId, appAccountToken: userId } });
	},
	async restorePurchases() {
		await callStore(() => Iap.restorePurchases());
		return getEntitlements();
	},
	manageSubscription: (productId) =>
		callStore(() =>
			Iap.deepLinkToSubscriptions({
				skuAndroid: productId,
				packageNameAndroid: Constants.expoConfig?.android?.package,
			}),
		),
	onPurchaseUpdate(listener) {
		const subscription = Iap.purchaseUpdatedListener(listener);
		return () => subscription.remove();
	},
};
