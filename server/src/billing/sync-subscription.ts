import { isEntitledStatus } from "@tern/protocol/billing";
import { idSchema } from "@tern/protocol/text";
import { clamp, compact } from "es-toolkit";
import type { ServerContext } from "../context";
import { addSeconds } from "../core/clock";
import type { Database } from "../core/database";
import { changeEntitlements } from "../plans/change-entitlements";
import { listUserIdsWithTeammates } from "../teams/queries";
import { findProfile } from "../users/queries";
import { findOwnerId, type SubscriptionKey, upsertSubscription } from "./queries";
import { callStore } from "./stores/call-store";
import type { StoreSubscription } from "./stores/types";

export const MIN_REFRESH_SECONDS = 15 * 60;
const MAX_REFRESH_SECONDS = 86_400;

/** At expiry, and daily before it in case a notification is lost. */
function getRefreshTime({ status, expiresAt }: StoreSubscription, now: Date): Date | null {
	if (status === "expired" || status === "revoked") return null;
	if (!isEntitledStatus(status)) return addSeconds(now, MAX_REFRESH_SECONDS);
	const remainingSeconds = (expiresAt.getTime() - now.getTime()) / 1000;
	return addSeconds(now, clamp(remainingSeconds, MIN_REFRESH_SECONDS, MAX_REFRESH_SECONDS));
}

/** Undefined when the purchase names no account, or a deleted one. */
async function findPurchaserId(database: Database, { purchaserId }: StoreSubscription): Promise<string | undefined> {
	const { data: userId } = idSchema.safeParse(purchaserId);
	return userId && (await findProfile(database, userId))?.id;
}

/**
 * Fetches a subscription's state from its store, saves it and updates the plans that depend on it. Receipts and
 * notifications only trigger this fetch, so their age, order and repetition do not matter.
 *
 * The subscription goes to `claimantId` only when it has neither a purchaser nor a previous owner.
 * Returns false when the store does not know it.
 */
export async function syncSubscription(
	context: ServerContext,
	{ store, externalId }: SubscriptionKey,
	claimantId?: string,
): Promise<boolean> {
	const fetchedAt = context.clock.now();
	const subscription = await callStore(context, store, (verifier) => verifier.fetchSubscription(externalId, fetchedAt));
	if (!subscription) return false;

	await changeEntitlements(context, async (transaction) => {
		const previousOwnerIds = compact([
			await findOwnerId(transaction, store, externalId),
			await findOwnerId(transaction, store, subscription.replacedExternalId),
		]);
		const userId = (await findPurchaserId(transaction, subscription)) ?? previousOwnerIds[0] ?? claimantId;
		if (!userId) return [];
		const refreshAt = getRefreshTime(subscription, fetchedAt);
		await upsertSubscription(transaction, { ...subscription, store, externalId, userId, fetchedAt, refreshAt });
		return listUserIdsWithTeammates(transaction, [userId, ...previousOwnerIds]);
	});

	// A purchase that no account owns stays unacknowledged, and the store refunds it.
	if (subscription.acknowledgePurchase && (await findOwnerId(context.database, store, externalId))) {
		// The store waits three days, so the daily refresh retries a failure in time.
		await subscription
			.acknowledgePurchase()
			.catch((error) => context.logger.warn({ error, store }, "acknowledging a purchase failed"));
	}
	return true;
}
