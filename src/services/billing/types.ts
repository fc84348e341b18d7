import type { ProductId, StoreName } from "@tern/protocol/billing";
import type { Unsubscribe } from "@/src/utils/subscriptions";

export interface StoreProduct {
	productId: ProductId;
	/** The monthly price, formatted by the store. */
	displayPrice: string;
	/** ISO 4217. */
	currency: string;
}

/** It grants nothing until the server has verified its receipt. */
export interface StorePurchase {
	productId: ProductId;
	receipt: string;
	/** The user id that the purchase was made for. Absent for a purchase made outside the app. */
	purchaserId?: string;
	/** Tells the store that the purchase was delivered. */
	finishPurchase(): Promise<void>;
}

/** A "pending" purchase awaits a parent's approval or a slow payment. */
export type PurchaseResult = { status: "purchased"; purchase: StorePurchase } | { status: "cancelled" | "pending" };

/** A failure rejects with `store_unavailable`, or with `purchase_failed` once the payment sheet is open. */
export interface BillingService {
	store: StoreName;
	/** The products that the store offers to this user. */
	getPlans(): Promise<StoreProduct[]>;
	/** Opens the payment sheet. The new subscription replaces the store account's current one. */
	purchasePlan(productId: ProductId, userId: string): Promise<PurchaseResult>;
	/** The store account's active subscriptions. Never prompts. */
	getEntitlements(): Promise<StorePurchase[]>;
	/** Like `getEntitlements`, after a sync that may ask the user to sign in to the store. */
	restorePurchases(): Promise<StorePurchase[]>;
	/** Opens the store's page for cancelling and for payment methods. */
	manageSubscription(productId: ProductId): Promise<void>;
	/** Also fires for renewals, redeemed codes and pending purchases that complete. */
	onPurchaseUpdate(listener: () => void): Unsubscribe;
}
