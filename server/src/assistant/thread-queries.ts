import type { CreateThreadInput, EncryptedMessage, EncryptedThread, UpdateThreadInput } from "@tern/protocol/assistant";
import { ApiError } from "@tern/protocol/errors";
import { type Database, queryOptionalRow, queryRow, queryRows } from "../core/database";

/** Stores `fingerprint` unless the user has one. Returns the stored value either way. */
export async function registerKeyFingerprint(database: Database, userId: string, fingerprint: string): Promise<string> {
	const row = await queryRow<{ fingerprint: string }>(
		database,
		`INSERT INTO assistant_keys AS stored (user_id, fingerprint) VALUES ($1, $2)
		ON CONFLICT (user_id) DO UPDATE SET fingerprint = stored.fingerprint
		RETURNING fingerprint`,
		[userId, fingerprint],
	);
	return row.fingerprint;
}

/** The user's threads cascade. */
export async function deleteKeyFingerprint(database: Database, userId: string): Promise<void> {
	await database.query("DELETE FROM assistant_keys WHERE user_id = $1", [userId]);
}

export async function requireOwnThread(database: Database, userId: string, threadId: string): Promise<void> {
	const row = await queryOptionalRow(database, "SELECT FROM assistant_threads WHERE id = $1 AND user_id = $2", [
		threadId,
		userId,
	]);
	if (!row) throw new ApiError("not_found", `no thread with id=${threadId}`);
}

/** The `limit` newest threads, or all of them. */
export function listThreads(database: Database, userId: string, limit?: number): Promise<EncryptedThread[]> {
	return queryRows(
		database,
		`SELECT
			threads.id,
			encrypted_topic AS "encryptedTopic",
			encrypted_context AS "encryptedContext",
			updated_at AS "updatedAt",
			to_json(last_message) AS "lastMessage"
		FROM assistant_threads threads, LATERAL (
			SELECT id, role, ciphertext FROM assistant_messages WHERE thread_id = threads.id ORDER BY sequence DESC LIMIT 1
		) last_message
		WHERE user_id = $1
		ORDER BY updated_at DESC LIMIT $2`,
		[userId, limit],
	);
}

export async function insertThread(
	database: Database,
	userId: string,
	input: Pick<CreateThreadInput, "id" | "encryptedTopic">,
	now: Date,
): Promise<void> {
	await database.query(
		`INSERT INTO assistant_threads (id, user_id, encrypted_topic, updated_at) VALUES ($1, $2, $3, $4)
		ON CONFLICT DO NOTHING`,
		[input.id, userId, input.encryptedTopic, now],
	);
}

export async function updateThread(database: Database, threadId: string, changes: UpdateThreadInput): Promise<void> {
	await database.query(
		`UPDATE assistant_threads
		SET encrypted_topic = coalesce($2, encrypted_topic), encrypted_context = coalesce($3, encrypted_context)
		WHERE id = $1`,
		[threadId, changes.encryptedTopic, changes.encryptedContext],
	);
}

export async function deleteThread(database: Database, threadId: string): Promise<void> {
	await database.query("DELETE FROM assistant_threads WHERE id = $1", [threadId]);
}

export function listThreadMessages(database: Database, threadId: string): Promise<EncryptedMessage[]> {
	return queryRows(
		database,
		"SELECT id, role, ciphertext FROM assistant_messages WHERE thread_id = $1 ORDER BY sequence",
		[threadId],
	);
}

/** A repeated `message.id` replaces the ciphertext and keeps the position. */
export async function upsertThreadMessage(
	database: Database,
	threadId: string,
	message: EncryptedMessage,
	now: Date,
): Promise<void> {
	await database.query(
		`WITH thread AS (UPDATE assistant_threads SET updated_at = $5 WHERE id = $1 RETURNING id)
		INSERT INTO assistant_messages (thread_id, id, role, ciphertext, created_at)
		SELECT thread.id, $2, $3, $4, $5 FROM thread
		ON CONFLICT (thread_id, id) DO UPDATE SET ciphertext = excluded.ciphertext`,
		[threadId, message.id, message.role, message.ciphertext, now],
	);
}
