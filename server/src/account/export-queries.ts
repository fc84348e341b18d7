import { type Database, queryRows } from "../core/database";

const MESSAGE_BATCH_SIZE = 1_000;

/** The export's lists by name. `$1` is the user's id. */
export const SECTION_QUERIES = {
	scheduledMessages: `SELECT conversation_id AS "conversationId", body, send_at AS "sendAt" FROM scheduled_messages WHERE sender_id = $1`,
	reactions: `SELECT message_id AS "messageId", emoji_code AS "emojiCode" FROM reactions WHERE user_id = $1`,
	pollVotes: `SELECT message_id AS "messageId", option_index AS "optionIndex" FROM poll_votes WHERE user_id = $1`,
	calls: `
		SELECT conversation_id AS "conversationId", kind, calls.state, started_at AS "startedAt", ended_at AS "endedAt"
		FROM call_participants JOIN calls ON calls.id = call_id WHERE user_id = $1 ORDER BY started_at`,
	meetings: `
		SELECT title, start_at AS "startAt", duration_min AS "durationMin", state, role, response,
			CASE WHEN can_open_results THEN summary END AS summary
		FROM meeting_viewers JOIN meetings ON meetings.id = meeting_id WHERE user_id = $1 ORDER BY start_at`,
	subscriptions: `SELECT store, product_id AS "productId", status, expires_at AS "expiresAt" FROM subscriptions WHERE user_id = $1`,
	teams: `SELECT name, joined_at AS "joinedAt" FROM team_members JOIN teams ON teams.id = team_id WHERE user_id = $1`,
	tasks: `
		SELECT title, notes, deadline, progress, status, created_at AS "createdAt"
		FROM tasks WHERE user_id = $1 AND NOT is_deleted ORDER BY created_at`,
	calendarLinks: `SELECT provider, account_label AS "accountLabel", state FROM calendar_links WHERE user_id = $1`,
	blockedUsers: "SELECT username FROM blocks JOIN users ON users.id = blocked_id WHERE blocker_id = $1",
	reports: `SELECT target_type AS "targetType", reason, details, created_at AS "createdAt" FROM reports WHERE reporter_id = $1`,
	devices: `SELECT device_name AS "deviceName", created_at AS "createdAt" FROM sessions WHERE user_id = $1`,
};

/** The next batch, oldest first. Omits disappearing messages, which must not outlive their timer in a file. */
export function listExportedMessages(
	database: Database,
	viewerId: string,
	now: Date,
	conversationId: string,
	afterSequence: number,
): Promise<{ sequence: number }[]> {
	return queryRows(
		database,
		`SELECT message.id, conversation_id AS "conversationId", sequence, sender.username AS "senderUsername", message.kind,
			body, poll, media.file_name AS "fileName", reply_to_id AS "replyToId", message.created_at AS "createdAt"
		FROM visible_messages($1, $2) message
		JOIN conversations ON conversations.id = conversation_id
		-- A channel's posts do not name their authors.
		LEFT JOIN users sender ON sender.id = sender_id AND (conversations.type <> 'channel' OR sender_id = $1)
		LEFT JOIN media ON media.id = media_id
		WHERE conversation_id = $3 AND sequence > $4 AND message.kind <> 'system' AND NOT deleted AND expires_at IS NULL
		ORDER BY sequence LIMIT $5`,
		[viewerId, now, conversationId, afterSequence, MESSAGE_BATCH_SIZE],
	);
}
