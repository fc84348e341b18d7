import { type Database, queryOptionalRow } from "../core/database";

interface StoredCode {
	identifier: string;
	scope: string;
	codeHash: string;
}

/** Replaces any earlier code for the same identifier and scope. */
export async function upsertCode(database: Database, code: StoredCode, expiresAt: Date): Promise<void> {
	await database.query(
		`INSERT INTO verification_codes (identifier, scope, code_hash, expires_at) VALUES ($1, $2, $3, $4)
		ON CONFLICT (identifier, scope) DO UPDATE SET code_hash = $3, expires_at = $4, attempt_count = 0`,
		[code.identifier, code.scope, code.codeHash, expiresAt],
	);
}

/** Counts one attempt and returns whether it matched. A match spends all remaining attempts. */
export async function recordCodeAttempt(
	database: Database,
	code: StoredCode,
	maxAttempts: number,
	now: Date,
): Promise<boolean> {
	const row = await queryOptionalRow<{ isMatch: boolean }>(
		database,
		`UPDATE verification_codes SET attempt_count = CASE WHEN code_hash = $3 THEN $4 ELSE attempt_count + 1 END
		WHERE identifier = $1 AND scope = $2 AND attempt_count < $4 AND expires_at > $5
		RETURNING code_hash = $3 AS "isMatch"`,
		[code.identifier, code.scope, code.codeHash, maxAttempts, now],
	);
	return row?.isMatch ?? false;
}

export async function deleteExpiredCodes(database: Database, now: Date): Promise<void> {
	await database.query("DELETE FROM verification_codes WHERE expires_at <= $1", [now]);
}
