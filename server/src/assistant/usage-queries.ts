import type { AssistantUsage } from "@tern/protocol/assistant";
import { type Database, queryOptionalRow } from "../core/database";

type UsagePeriod = Omit<AssistantUsage, "dailyLimit">;

const PERIOD_COLUMNS = `used_count AS "usedCount", reset_at AS "resetAt"`;

export function findCurrentPeriod(database: Database, userId: string, now: Date): Promise<UsagePeriod | undefined> {
	return queryOptionalRow(
		database,
		`SELECT ${PERIOD_COLUMNS} FROM assistant_usage WHERE user_id = $1 AND reset_at > $2`,
		[userId, now],
	);
}

/** Returns undefined at `dailyLimit`. The check and the increment are one statement, under the row lock. */
export function incrementUsedCount(
	database: Database,
	userId: string,
	{ now, nextResetAt, dailyLimit }: { now: Date; nextResetAt: Date; dailyLimit: number },
): Promise<UsagePeriod | undefined> {
	return queryOptionalRow(
		database,
		`INSERT INTO assistant_usage AS stored (user_id, used_count, reset_at) VALUES ($1, 1, $3)
		ON CONFLICT (user_id) DO UPDATE SET
			used_count = CASE WHEN stored.reset_at > $2 THEN stored.used_count + 1 ELSE 1 END,
			summary_credit_count = CASE WHEN stored.reset_at > $2 THEN stored.summary_credit_count ELSE 0 END,
			reset_at = CASE WHEN stored.reset_at > $2 THEN stored.reset_at ELSE $3 END
		WHERE stored.reset_at <= $2 OR stored.used_count < $4
		RETURNING ${PERIOD_COLUMNS}`,
		[userId, now, nextResetAt, dailyLimit],
	);
}

/** Does nothing when the period that ends at `resetAt` has been replaced. */
export async function decrementUsedCount(database: Database, userId: string, resetAt: string): Promise<void> {
	await database.query("UPDATE assistant_usage SET used_count = used_count - 1 WHERE user_id = $1 AND reset_at = $2", [
		userId,
		resetAt,
	]);
}

export async function addSummaryCredit(database: Database, userId: string): Promise<void> {
	await database.query(
		"UPDATE assistant_usage SET summary_credit_count = summary_credit_count + 1 WHERE user_id = $1",
		[userId],
	);
}

/** Returns whether there was a credit to spend. */
export async function spendSummaryCredit(database: Database, userId: string): Promise<boolean> {
	const { rowCount } = await database.query(
		`UPDATE assistant_usage SET summary_credit_count = summary_credit_count - 1
		WHERE user_id = $1 AND summary_credit_count > 0`,
		[userId],
	);
	return rowCount === 1;
}
