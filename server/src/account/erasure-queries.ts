import { type Database, queryIds } from "../core/database";
import { ERASED_MESSAGE_ASSIGNMENTS } from "../messages/change-queries";

/** `$1` is the user's id. Foreign keys cascade to threads, their messages and calendar mappings. */
const USER_ROW_STATEMENTS = [
	"DELETE FROM hidden_messages WHERE user_id = $1",
	"DELETE FROM scheduled_messages WHERE sender_id = $1",
	"DELETE FROM message_tombstones WHERE sender_id = $1",
	"DELETE FROM removed_members WHERE user_id = $1",
	"DELETE FROM blocks WHERE $1 IN (blocker_id, blocked_id)",
	"DELETE FROM reports WHERE $1 IN (reporter_id, reported_user_id)",
	"DELETE FROM assistant_usage WHERE user_id = $1",
	"DELETE FROM assistant_keys WHERE user_id = $1",
	"DELETE FROM tasks WHERE user_id = $1",
	"DELETE FROM task_counters WHERE user_id = $1",
	`DELETE FROM calls
	WHERE ended_at IS NOT NULL AND group_title IS NULL
		AND conversation_id IN (SELECT conversation_id FROM memberships WHERE user_id = $1)`,
	"DELETE FROM call_participants WHERE user_id = $1",
	"UPDATE call_participants SET inviter_id = NULL WHERE inviter_id = $1",
	"DELETE FROM pgboss.job WHERE strpos(data::text, $1) > 0",
	"DELETE FROM pgboss.archive WHERE strpos(data::text, $1) > 0",
];

export async function deleteUserRows(database: Database, userId: string): Promise<void> {
	for (const sql of USER_ROW_STATEMENTS) await database.query(sql, [userId]);
}

/** Frees the user's identifiers, and leaves a row that holds an id and no personal data. Idempotent. */
export async function markUserDeleted(database: Database, userId: string, now: Date): Promise<void> {
	await database.query(
		`WITH deleted_codes AS (
			DELETE FROM verification_codes USING users
			WHERE users.id = $1 AND (identifier IN (email, phone_e164) OR scope = 'user:' || users.id)
		)
		UPDATE users SET
			deleted_at = coalesce(deleted_at, $2), created_at = coalesce(deleted_at, $2),
			username = '', display_name = '', password_hash = '', avatar_media_id = NULL,
			email = NULL, email_confirmed = DEFAULT, phone_e164 = NULL, region_code = NULL, time_zone = 'UTC',
			language_preference = DEFAULT, system_language = DEFAULT, last_seen_at = NULL, show_last_seen = false,
			read_receipts = false, group_add_policy = DEFAULT, assistant_consent = DEFAULT, suspended_at = NULL,
			share_availability = false
		WHERE id = $1`,
		[userId, now],
	);
}

export async function markUserErased(database: Database, userId: string, now: Date): Promise<void> {
	await database.query("UPDATE users SET erased_at = $2 WHERE id = $1", [userId, now]);
}

export function listUnerasedUserIds(database: Database, deletedBefore: Date): Promise<string[]> {
	const sql = "SELECT id FROM users WHERE deleted_at <= $1 AND erased_at IS NULL";
	return queryIds(database, sql, [deletedBefore]);
}

export async function closeDirectConversations(database: Database, userId: string): Promise<void> {
	await database.query(
		`UPDATE conversations SET direct_key = NULL FROM memberships
		WHERE conversation_id = conversations.id AND user_id = $1 AND direct_key IS NOT NULL`,
		[userId],
	);
}

/**
 * Erases the user's messages, their forwarded copies, and the user's reactions, votes and group photos.
 * Returns the ids of the changed conversations, whose members get a new `cache_version`.
 */
export function eraseConversationContent(database: Database, userId: string): Promise<string[]> {
	return queryIds(
		database,
		`WITH targets AS (
			SELECT id FROM messages WHERE sender_id = $1 AND kind <> 'system'
			UNION
			SELECT id FROM messages WHERE original_sender_id = $1
			UNION
			SELECT messages.id FROM messages JOIN media ON media.id = media_id WHERE owner_id = $1
		), erased_messages AS (
			UPDATE messages SET ${ERASED_MESSAGE_ASSIGNMENTS}
			WHERE id = ANY(ARRAY(TABLE targets)) AND NOT deleted RETURNING conversation_id
		), deleted_reactions AS (
			DELETE FROM reactions WHERE user_id = $1 OR message_id = ANY(ARRAY(TABLE targets)) RETURNING message_id
		), deleted_votes AS (
			DELETE FROM poll_votes WHERE user_id = $1 OR message_id = ANY(ARRAY(TABLE targets)) RETURNING message_id
		), deleted_reports AS (
			DELETE FROM reports WHERE message_id IN (TABLE targets)
		), cleared_avatars AS (
			UPDATE conversations SET avatar_media_id = NULL
			WHERE avatar_media_id IN (SELECT id FROM media WHERE owner_id = $1) RETURNING id
		), changed_conversations AS (
			SELECT id FROM cleared_avatars
			UNION
			SELECT conversation_id FROM erased_messages
			UNION
			SELECT conversation_id FROM messages WHERE id IN (TABLE deleted_reactions UNION TABLE deleted_votes)
		), invalidated_caches AS (
			UPDATE memberships SET cache_version = cache_version + 1 WHERE conversation_id IN (TABLE changed_conversations)
		)
		SELECT id FROM changed_conversations`,
		[userId],
	);
}
