import type { Database } from "../core/database";

/** Held until the transaction ends. */
export async function lockEntitlements(transaction: Database): Promise<void> {
	await transaction.query("SELECT pg_advisory_xact_lock(hashtext('entitlements'))");
}

export async function updatePlans(database: Database, userIds: string[]): Promise<void> {
	await database.query("UPDATE users SET plan = compute_plan(id) WHERE id = ANY($1) AND plan <> compute_plan(id)", [
		userIds,
	]);
}
