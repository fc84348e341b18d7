import { type Database, queryOptionalRow, queryRow } from "../core/database";

export const ERASED_MESSAGE_ASSIGNMENTS = `
	deleted = true, body = NULL, media_id = NULL, poll = NULL,
	reply_to_id = NULL, forwarded_from_id = NULL, pinned = false, edited_at = NULL`;

/** Takes the conversation's row lock until the transaction ends. */
export async function assignNextChangeId(
	transaction: Database,
	conversationId: string,
	messageId: string,
): Promise<void> {
	await transaction.query(
		`WITH counter AS (UPDATE conversations SET last_change_id = last_change_id + 1 WHERE id = $1 RETURNING last_change_id)
		UPDATE messages SET change_id = last_change_id FROM counter WHERE id = $2`,
		[conversationId, messageId],
	);
}

export async function updateBody(database: Database, messageId: string, body: string, now: Date): Promise<void> {
	await database.query("UPDATE messages SET body = $2, edited_at = $3 WHERE id = $1", [messageId, body, now]);
}

/** Leaves an empty row, which tells devices that sync later to erase their copy. */
export async function eraseContent(database: Database, messageId: string): Promise<void> {
	await database.query(
		`WITH deleted_reactions AS (DELETE FROM reactions WHERE message_id = $1),
			deleted_votes AS (DELETE FROM poll_votes WHERE message_id = $1)
		UPDATE messages SET ${ERASED_MESSAGE_ASSIGNMENTS} WHERE id = $1`,
		[messageId],
	);
}

export async function hideMessage(
	database: Database,
	userId: string,
	conversationId: string,
	messageId: string,
): Promise<void> {
	await database.query(
		`WITH hidden AS (INSERT INTO hidden_messages (message_id, user_id) VALUES ($3, $1) ON CONFLICT DO NOTHING)
		UPDATE memberships SET cache_version = cache_version + 1 WHERE user_id = $1 AND conversation_id = $2`,
		[userId, conversationId, messageId],
	);
}

export async function findUndeletedMessageId(
	database: Database,
	senderId: string,
	now: Date,
	clientId: string,
): Promise<string | undefined> {
	const row = await queryOptionalRow<{ id: string }>(
		database,
		"SELECT id FROM visible_messages($1, $2) WHERE sender_id = $1 AND client_id = $3 AND NOT deleted",
		[senderId, now, clientId],
	);
	return row?.id;
}

export async function countPinnedMessages(database: Database, conversationId: string, now: Date): Promise<number> {
	const { count } = await queryRow<{ count: number }>(
		database,
		"SELECT count(*) FROM messages WHERE conversation_id = $1 AND pinned AND (expires_at IS NULL OR expires_at > $2)",
		[conversationId, now],
	);
	return count;
}

export async function updatePinned(database: Database, messageId: string, pinned: boolean): Promise<void> {
	await database.query("UPDATE messages SET pinned = $2 WHERE id = $1", [messageId, pinned]);
}

export async function upsertReaction(
	database: Database,
	userId: string,
	messageId: string,
	emojiCode: string,
	now: Date,
): Promise<void> {
	await database.query(
		`INSERT INTO reactions (user_id, message_id, emoji_code, created_at) VALUES ($1, $2, $3, $4)
		ON CONFLICT (message_id, user_id) DO UPDATE SET emoji_code = $3, created_at = $4`,
		[userId, messageId, emojiCode, now],
	);
}

export async function deleteReaction(database: Database, userId: string, messageId: string): Promise<void> {
	await database.query("DELETE FROM reactions WHERE user_id = $1 AND message_id = $2", [userId, messageId]);
}

export async function replaceVotes(
	transaction: Database,
	userId: string,
	messageId: string,
	optionIndexes: number[],
): Promise<void> {
	await transaction.query("DELETE FROM poll_votes WHERE user_id = $1 AND message_id = $2", [userId, messageId]);
	await transaction.query(
		"INSERT INTO poll_votes (user_id, message_id, option_index) SELECT $1, $2, unnest($3::integer[])",
		[userId, messageId, optionIndexes],
	);
}

export async function markPollClosed(database: Database, messageId: string): Promise<void> {
	await database.query("UPDATE messages SET poll_closed = true WHERE id = $1", [messageId]);
}
