import type { ErrorCode } from "@tern/protocol/errors";
import type { ScheduledFields, ScheduledMessage, ScheduleMessageInput } from "@tern/protocol/scheduled-messages";
import { type Database, queryIds, queryOptionalRow, queryRow, queryRows } from "../core/database";

const COLUMNS = `id, sender_id AS "senderId", conversation_id AS "conversationId", client_id AS "clientId", body,
	reply_to_id AS "replyToId", send_at AS "sendAt", error_code AS "errorCode"`;

export function listScheduledMessages(database: Database, senderId: string): Promise<ScheduledMessage[]> {
	const sql = `SELECT ${COLUMNS} FROM scheduled_messages WHERE sender_id = $1 ORDER BY send_at, sequence`;
	return queryRows(database, sql, [senderId]);
}

/** A repeated `clientId` returns the first row unchanged. */
export function insertScheduledMessage(
	database: Database,
	senderId: string,
	{ conversationId, clientId, body, replyToId, sendAt }: ScheduleMessageInput,
): Promise<ScheduledMessage> {
	return queryRow(
		database,
		`INSERT INTO scheduled_messages (sender_id, conversation_id, client_id, body, reply_to_id, send_at)
		VALUES ($1, $2, $3, $4, $5, $6)
		ON CONFLICT (sender_id, client_id) DO UPDATE SET client_id = $3
		RETURNING ${COLUMNS}`,
		[senderId, conversationId, clientId, body, replyToId, sendAt],
	);
}

/** A new `sendAt` makes a refused message wait again. */
export function updateScheduledRow(
	database: Database,
	senderId: string,
	id: string,
	{ body, sendAt }: Partial<ScheduledFields>,
): Promise<ScheduledMessage | undefined> {
	return queryOptionalRow(
		database,
		`UPDATE scheduled_messages SET
			body = coalesce($3, body),
			send_at = coalesce($4, send_at),
			error_code = CASE WHEN $4 IS NULL THEN error_code END
		WHERE sender_id = $1 AND id = $2
		RETURNING ${COLUMNS}`,
		[senderId, id, body, sendAt],
	);
}

/** Returns whether the row existed. */
export async function deleteScheduledRow(database: Database, senderId: string, id: string): Promise<boolean> {
	const sql = "DELETE FROM scheduled_messages WHERE sender_id = $1 AND id = $2";
	const { rowCount } = await database.query(sql, [senderId, id]);
	return rowCount === 1;
}

export function listDueIds(database: Database, now: Date): Promise<string[]> {
	const sql = "SELECT id FROM scheduled_messages WHERE send_at <= $1 AND error_code IS NULL ORDER BY send_at, sequence";
	return queryIds(database, sql, [now]);
}

/** Returns undefined when the message has been sent, refused, cancelled or postponed in the meantime. */
export function lockDueMessage(transaction: Database, id: string, now: Date): Promise<ScheduledMessage | undefined> {
	return queryOptionalRow(
		transaction,
		`SELECT ${COLUMNS} FROM scheduled_messages WHERE id = $1 AND send_at <= $2 AND error_code IS NULL FOR UPDATE`,
		[id, now],
	);
}

/** A suspension ends the user's sessions, which stops every other way of sending. */
export async function isSenderSuspended(database: Database, senderId: string): Promise<boolean> {
	const { rowCount } = await database.query("SELECT FROM users WHERE id = $1 AND suspended_at IS NOT NULL", [senderId]);
	return rowCount === 1;
}

export async function markRefused(database: Database, id: string, errorCode: ErrorCode): Promise<void> {
	await database.query("UPDATE scheduled_messages SET error_code = $2 WHERE id = $1", [id, errorCode]);
}
