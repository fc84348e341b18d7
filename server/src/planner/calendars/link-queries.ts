import type { CalendarLink, HostedProvider } from "@tern/protocol/calendars";
import { type Database, queryIds, queryOptionalRow, queryRow, queryRows } from "../../core/database";

/** A link with the fields that never leave the server. */
export interface StoredLink extends CalendarLink {
	encryptedTokens: string;
	syncCursor: string | null;
	/** Null until the first listing after connecting or reconnecting. */
	baselineAt: string | null;
	failureCount: number;
}

const LINK_COLUMNS = `id, user_id AS "userId", provider, account_label AS "accountLabel", last_sync_at AS "lastSyncAt", state`;
const STORED_LINK_COLUMNS = `${LINK_COLUMNS}, encrypted_tokens AS "encryptedTokens", sync_cursor AS "syncCursor",
	baseline_at AS "baselineAt", failure_count AS "failureCount"`;

export function listLinks(database: Database, userId: string): Promise<CalendarLink[]> {
	return queryRows(database, `SELECT ${LINK_COLUMNS} FROM calendar_links WHERE user_id = $1 ORDER BY provider`, [
		userId,
	]);
}

/** Of every user when `userId` is omitted. */
export function listActiveLinkIds(database: Database, userId?: string): Promise<string[]> {
	return queryIds(
		database,
		"SELECT id FROM calendar_links WHERE state = 'active' AND ($1::uuid IS NULL OR user_id = $1)",
		[userId],
	);
}

/** Reconnecting the same account keeps its task mappings. Another account replaces the link. */
export async function upsertLink(
	database: Database,
	userId: string,
	provider: HostedProvider,
	accountLabel: string,
	encryptedTokens: string,
): Promise<CalendarLink> {
	const values = [userId, provider, accountLabel];
	await database.query(
		"DELETE FROM calendar_links WHERE user_id = $1 AND provider = $2 AND account_label <> $3",
		values,
	);
	return queryRow(
		database,
		`INSERT INTO calendar_links (user_id, provider, account_label, encrypted_tokens) VALUES ($1, $2, $3, $4)
		ON CONFLICT (user_id, provider) DO UPDATE
		SET encrypted_tokens = $4, state = 'active', sync_cursor = NULL, baseline_at = NULL, failure_count = 0
		RETURNING ${LINK_COLUMNS}`,
		[...values, encryptedTokens],
	);
}

export function deleteLink(database: Database, userId: string, linkId: string): Promise<StoredLink | undefined> {
	return queryOptionalRow(
		database,
		`DELETE FROM calendar_links WHERE id = $2 AND user_id = $1 RETURNING ${STORED_LINK_COLUMNS}`,
		[userId, linkId],
	);
}

/** Returns undefined when the link is locked, expired or deleted. */
export function lockLink(database: Database, linkId: string, now: Date, until: Date): Promise<StoredLink | undefined> {
	return queryOptionalRow(
		database,
		`UPDATE calendar_links SET locked_until = $3
		WHERE id = $1 AND state = 'active' AND (locked_until IS NULL OR locked_until <= $2)
		RETURNING ${STORED_LINK_COLUMNS}`,
		[linkId, now, until],
	);
}

export async function isLinkActive(database: Database, linkId: string): Promise<boolean> {
	const { rowCount } = await database.query("SELECT FROM calendar_links WHERE id = $1 AND state = 'active'", [linkId]);
	return rowCount === 1;
}

export async function saveLinkTokens(database: Database, linkId: string, encryptedTokens: string): Promise<void> {
	await database.query("UPDATE calendar_links SET encrypted_tokens = $2 WHERE id = $1", [linkId, encryptedTokens]);
}

export async function saveSyncCursor(
	database: Database,
	linkId: string,
	cursor: string,
	baselineAt: Date | null,
): Promise<void> {
	await database.query(
		"UPDATE calendar_links SET sync_cursor = $2, baseline_at = coalesce($3, baseline_at) WHERE id = $1",
		[linkId, cursor, baselineAt],
	);
}

export async function recordSyncSuccess(database: Database, linkId: string, now: Date): Promise<void> {
	await database.query(
		"UPDATE calendar_links SET last_sync_at = $2, locked_until = NULL, failure_count = 0 WHERE id = $1",
		[linkId, now],
	);
}

export async function recordSyncFailure(database: Database, linkId: string, retryAt: Date): Promise<void> {
	await database.query("UPDATE calendar_links SET locked_until = $2, failure_count = failure_count + 1 WHERE id = $1", [
		linkId,
		retryAt,
	]);
}

export async function expireLink(database: Database, linkId: string): Promise<void> {
	await database.query("UPDATE calendar_links SET state = 'expired', locked_until = NULL WHERE id = $1", [linkId]);
}
