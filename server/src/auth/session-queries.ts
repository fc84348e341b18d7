import { type Database, queryOptionalRow, queryRow } from "../core/database";
import type { TokenClaims } from "./tokens";

const CLAIM_COLUMNS = `id AS "sessionId", user_id AS "userId", generation`;

export function insertSession(database: Database, userId: string, now: Date): Promise<TokenClaims> {
	return queryRow(
		database,
		`INSERT INTO sessions (user_id, created_at, refreshed_at) VALUES ($1, $2, $2) RETURNING ${CLAIM_COLUMNS}`,
		[userId, now],
	);
}

/** Records the first use of the current generation. Returns whether the session exists. */
export async function confirmSession(
	database: Database,
	{ sessionId, generation }: TokenClaims,
	now: Date,
): Promise<boolean> {
	const { rowCount } = await database.query({
		name: "confirm_session",
		text: `WITH confirmation AS (
			UPDATE sessions SET generation_confirmed_at = $3
			WHERE id = $1 AND generation = $2 AND generation_confirmed_at IS NULL
		)
		SELECT FROM sessions WHERE id = $1`,
		values: [sessionId, generation, now],
	});
	return rowCount === 1;
}

/**
 * Moves the session to the generation after `claims.generation`. A repeat returns that same
 * generation, unless the device confirmed it before `graceStart`.
 */
export function rotateSession(
	database: Database,
	claims: TokenClaims,
	now: Date,
	graceStart: Date,
): Promise<TokenClaims | undefined> {
	return queryOptionalRow(
		database,
		`UPDATE sessions SET
			generation = $2 + 1,
			generation_confirmed_at = CASE WHEN generation = $2 THEN NULL ELSE generation_confirmed_at END,
			refreshed_at = $3
		WHERE id = $1 AND (
			generation = $2
			OR (generation = $2 + 1 AND (generation_confirmed_at IS NULL OR generation_confirmed_at > $4))
		)
		RETURNING ${CLAIM_COLUMNS}`,
		[claims.sessionId, claims.generation, now, graceStart],
	);
}

export async function deleteSession(database: Database, sessionId: string): Promise<void> {
	await database.query("DELETE FROM sessions WHERE id = $1", [sessionId]);
}

export async function deleteUserSessions(database: Database, userId: string): Promise<void> {
	await database.query("DELETE FROM sessions WHERE user_id = $1", [userId]);
}

export async function deleteSessionsRefreshedBefore(database: Database, time: Date): Promise<void> {
	await database.query("DELETE FROM sessions WHERE refreshed_at < $1", [time]);
}
