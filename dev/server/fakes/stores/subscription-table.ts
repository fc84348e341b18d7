import { randomInt } from "node:crypto";
import type { ProductId, StoreName, SubscriptionStatus } from "@tern/protocol/billing";
import { addSeconds, type Clock } from "@tern/server/core/clock";
import type { FakeServer } from "../fake-server";

const PERIOD_SECONDS = 30 * 86_400;

export interface FakeSubscription {
	/** The original transaction id or the purchase token. */
	id: string;
	store: StoreName;
	productId: ProductId;
	status: SubscriptionStatus;
	expiresAt: Date;
	willRenew: boolean;
	isAcknowledged: boolean;
	/** App Store only. */
	environment: "Production" | "Sandbox";
	/** The Tern user id that the app attached to the purchase. */
	purchaserId?: string;
	/** The Apple or Google account that pays. A seeded subscription has none. */
	storeAccountId?: string;
	replacedId?: string;
}

export type NewSubscription = Pick<FakeSubscription, "store" | "productId"> & Partial<FakeSubscription>;

/** The state that both fake stores serve. */
export interface SubscriptionTable {
	/** While true, both stores' server APIs answer 503. */
	isUnavailable: boolean;
	addSubscription(fields: NewSubscription): FakeSubscription;
	/** Renews or expires each subscription whose period has ended, then lists those of `store`. */
	listSubscriptions(store: StoreName): FakeSubscription[];
}

export interface FakeStore extends FakeServer {
	createReceipt(subscription: FakeSubscription): Promise<string>;
	/** Tells the server at `serverUrl` that `subscription` changed. Without one, sends a test notification. */
	sendNotification(serverUrl: string, subscription?: FakeSubscription): Promise<Response>;
}

export function createSubscriptionTable(clock: Clock): SubscriptionTable {
	const subscriptionsById = new Map<string, FakeSubscription>();

	function advancePeriod(subscription: FakeSubscription): void {
		while (subscription.status === "active" && subscription.expiresAt <= clock.now()) {
			if (subscription.willRenew) subscription.expiresAt = addSeconds(subscription.expiresAt, PERIOD_SECONDS);
			else subscription.status = "expired";
		}
	}

	return {
		isUnavailable: false,
		addSubscription(fields) {
			const subscription: FakeSubscription = {
				id: String(randomInt(10 ** 13, 10 ** 14)),
				status: "active",
				expiresAt: addSeconds(clock.now(), PERIOD_SECONDS),
				willRenew: true,
				isAcknowledged: false,
				environment: "Sandbox",
				...fields,
			};
			subscriptionsById.set(subscription.id, subscription);
			return subscription;
		},
		listSubscriptions(store) {
			const subscriptions = [...subscriptionsById.values()].filter((subscription) => subscription.store === store);
			subscriptions.forEach(advancePeriod);
			return subscriptions;
		},
	};
}
