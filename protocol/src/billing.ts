import { z } from "zod";
import type { Plan } from "./plans";

export const STORE_NAMES = ["apple", "google"] as const;
export type StoreName = (typeof STORE_NAMES)[number];

/** The monthly subscriptions, in ascending rank. Both stores use these ids. */
export const PRODUCTS = {
	"tern.pro.monthly": { plan: "pro", seatCount: 0 },
	"tern.business.5.monthly": { plan: "business", seatCount: 5 },
	"tern.business.10.monthly": { plan: "business", seatCount: 10 },
	"tern.business.25.monthly": { plan: "business", seatCount: 25 },
} as const satisfies Record<string, { plan: Plan; seatCount: number }>;

export type ProductId = keyof typeof PRODUCTS;
export const PRODUCT_IDS = Object.keys(PRODUCTS) as ProductId[];

export function isProductId(id: string | undefined): id is ProductId {
	return PRODUCT_IDS.includes(id as ProductId);
}

/** After a failed payment the store keeps a subscription in "grace_period", then puts it "on_hold". */
export type SubscriptionStatus = "active" | "grace_period" | "on_hold" | "paused" | "pending" | "expired" | "revoked";

export function isEntitledStatus(status: SubscriptionStatus): boolean {
	return status === "active" || status === "grace_period";
}

export interface Subscription {
	store: StoreName;
	productId: ProductId;
	status: SubscriptionStatus;
	/** The end of the paid period or of the grace period. */
	expiresAt: string;
	willRenew: boolean;
}

export interface BillingState {
	/** The user's subscriptions that have not ended. The one that grants the most comes first. */
	subscriptions: Subscription[];
	/** The stores whose receipts this server can verify. The app starts no purchase in any other. */
	configuredStores: StoreName[];
}

const MAX_RECEIPT_LENGTH = 20_000;

export const receiptSchema = z.object({
	store: z.enum(STORE_NAMES),
	/** The App Store's signed transaction, or Google Play's purchase token. */
	receipt: z
		.string()
		.max(MAX_RECEIPT_LENGTH)
		.regex(/^[\w-][\w.-]*$/, "is not a signed transaction or a purchase token"),
});

export type ReceiptInput = z.infer<typeof receiptSchema>;
