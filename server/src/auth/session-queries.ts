import type { DeviceSession } from "@tern/protocol/auth";
import { ApiError } from "@tern/protocol/errors";
import { type Database, queryOptionalRow, queryRows } from "../core/database";
import type { TokenClaims } from "./tokens";

const CLAIM_COLUMNS = `id AS "sessionId", user_id AS "userId", generation`;

/** Throws for a suspended or deleted user. The row lock orders the insert against those changes. */
export async function insertSession(
	database: Database,
	userId: string,
	now: Date,
	deviceName?: string,
): Promise<TokenClaims> {
	const claims = await queryOptionalRow<TokenClaims>(
		database,
		`INSERT INTO sessions (user_id, created_at, refreshed_at, device_name)
		SELECT id, $2, $2, $3 FROM users WHERE id = $1 AND suspended_at IS NULL AND deleted_at IS NULL FOR SHARE
		RETURNING ${CLAIM_COLUMNS}`,
		[userId, now, deviceName],
	);
	if (!claims) throw new ApiError("account_suspended", `userId=${userId} is suspended or deleted`);
	return claims;
}

/** The current session first, then the most recently active. */
export function listSessions(database: Database, userId: string, currentSessionId: string): Promise<DeviceSession[]> {
	return queryRows(
		database,
		`SELECT id, device_name AS "deviceName", id = $2 AS "isCurrent", refreshed_at AS "lastActiveAt"
		FROM sessions WHERE user_id = $1 ORDER BY "isCurrent" DESC, refreshed_at DESC`,
		[userId, currentSessionId],
	);
}

export async function requireOwnSession(database: Database, userId: string, sessionId: string): Promise<void> {
	const { rowCount } = await database.query("SELECT FROM sessions WHERE user_id = $1 AND id = $2", [userId, sessionId]);
	if (rowCount === 0) throw new ApiError("not_found", `sessionId=${sessionId} does not exist`);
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
