import type { IncomingHttpHeaders } from "node:http";
import type { ProductId, SubscriptionStatus } from "@tern/protocol/billing";

export const STORE_TIMEOUT_MS = 10_000;

/** A subscription's current state, as its store reports it. */
export interface StoreSubscription {
	productId: ProductId;
	status: SubscriptionStatus;
	expiresAt: Date;
	willRenew: boolean;
	/** The user id that the app attached to the purchase. Absent for a purchase made outside the app. */
	purchaserId?: string;
	replacedExternalId?: string;
	/** Present while the store waits for an acknowledgement, without which it refunds the purchase. */
	acknowledgePurchase?(): Promise<void>;
}

export interface StoreNotification {
	headers: IncomingHttpHeaders;
	body: unknown;
}

/** Each method rejects with an `ApiError` for input that is not authentic, and with another error when the store fails. */
export interface ReceiptVerifier {
	/** Returns the external id of the subscription that `receipt` names. A receipt says nothing of its current state. */
	parseReceipt(receipt: string): Promise<string>;
	/** Returns the external id of the subscription that changed, if the notification concerns one. */
	parseNotification(notification: StoreNotification): Promise<string | undefined>;
	/** Returns undefined for an unknown subscription or product, and for a test purchase that is not allowed. */
	fetchSubscription(externalId: string, now: Date): Promise<StoreSubscription | undefined>;
}
