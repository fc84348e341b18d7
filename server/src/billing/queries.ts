import { PRODUCTS, type StoreName, type Subscription } from "@tern/protocol/billing";
import { type Database, queryOptionalRow, queryRows } from "../core/database";
import type { StoreSubscription } from "./stores/types";

export interface SubscriptionKey {
	store: StoreName;
	externalId: string;
}

interface SubscriptionRecord extends SubscriptionKey, StoreSubscription {
	userId: string;
	fetchedAt: Date;
	refreshAt: Date | null;
}

const SUBSCRIPTION_COLUMNS = `store, product_id AS "productId", status, expires_at AS "expiresAt", will_renew AS "willRenew"`;

/** The subscriptions that have not ended. The one that grants the most comes first. */
export function listSubscriptions(database: Database, userId: string): Promise<Subscription[]> {
	return queryRows(
		database,
		`SELECT ${SUBSCRIPTION_COLUMNS} FROM current_subscriptions WHERE user_id = $1
		ORDER BY is_entitled DESC, seat_count DESC, expires_at DESC`,
		[userId],
	);
}

export function findEntitledSubscription(
	database: Database,
	{ store, externalId }: SubscriptionKey,
): Promise<(Subscription & { userId: string }) | undefined> {
	return queryOptionalRow(
		database,
		`SELECT ${SUBSCRIPTION_COLUMNS}, user_id AS "userId" FROM current_subscriptions
		WHERE store = $1 AND external_id = $2 AND is_entitled`,
		[store, externalId],
	);
}

export async function findOwnerId(
	database: Database,
	store: StoreName,
	externalId: string | undefined,
): Promise<string | undefined> {
	const row = await queryOptionalRow<{ userId: string }>(
		database,
		`SELECT user_id AS "userId" FROM subscriptions WHERE store = $1 AND external_id = $2`,
		[store, externalId],
	);
	return row?.userId;
}

/** Keeps the stored row when it was fetched later than `record`. */
export async function upsertSubscription(database: Database, record: SubscriptionRecord): Promise<void> {
	const { plan, seatCount } = PRODUCTS[record.productId];
	await database.query(
		`INSERT INTO subscriptions (
			store, external_id, replaced_external_id,
			user_id, product_id, plan, seat_count, status, expires_at, will_renew, fetched_at, refresh_at
		) VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12)
		ON CONFLICT (store, external_id) DO UPDATE SET
			replaced_external_id = coalesce($3, subscriptions.replaced_external_id),
			(user_id, product_id, plan, seat_count, status, expires_at, will_renew, fetched_at, refresh_at)
				= ($4, $5, $6, $7, $8, $9, $10, $11, $12)
		WHERE subscriptions.fetched_at <= $11`,
		[
			record.store,
			record.externalId,
			record.replacedExternalId,
			record.userId,
			record.productId,
			plan,
			seatCount,
			record.status,
			record.expiresAt,
			record.willRenew,
			record.fetchedAt,
			record.refreshAt,
		],
	);
}

/** Returns up to `limit` subscriptions that are due for a refresh, and moves their refresh to `retryAt`. */
export function claimDueSubscriptions(
	database: Database,
	{ now, retryAt, limit }: { now: Date; retryAt: Date; limit: number },
): Promise<(SubscriptionKey & { expiresAt: string })[]> {
	return queryRows(
		database,
		`UPDATE subscriptions SET refresh_at = $2
		WHERE (store, external_id) IN (
			SELECT store, external_id FROM subscriptions WHERE refresh_at <= $1
			ORDER BY refresh_at LIMIT $3 FOR UPDATE SKIP LOCKED
		)
		RETURNING store, external_id AS "externalId", expires_at AS "expiresAt"`,
		[now, retryAt, limit],
	);
}

/** Returns the owner's id, unless the subscription has been deleted. */
export async function markExpired(
	database: Database,
	{ store, externalId }: SubscriptionKey,
	refreshAt: Date | null,
): Promise<string | undefined> {
	const row = await queryOptionalRow<{ userId: string }>(
		database,
		`UPDATE subscriptions SET status = 'expired', refresh_at = $3 WHERE store = $1 AND external_id = $2
		RETURNING user_id AS "userId"`,
		[store, externalId, refreshAt],
	);
	return row?.userId;
}

export async function deleteSubscriptions(database: Database, userId: string): Promise<void> {
	await database.query("DELETE FROM subscriptions WHERE user_id = $1", [userId]);
}
