import { type Database, queryIds, queryRow, queryRows } from "../core/database";

export interface LastSeen {
	userId: string;
	showLastSeen: boolean;
	lastSeenAt: string | null;
}

const LAST_SEEN_COLUMNS = `users.id AS "userId", show_last_seen AS "showLastSeen", last_seen_at AS "lastSeenAt"`;

/** The one presence rule: `viewer` may see the presence of an `author` who has written to them directly. */
const PRESENCE_PAIRS = `memberships author
	JOIN conversations ON conversations.id = author.conversation_id AND conversations.type = 'direct' AND author.has_posted
	JOIN memberships viewer ON viewer.conversation_id = author.conversation_id AND viewer.user_id <> author.user_id
		AND NOT EXISTS (SELECT FROM blocked_conversations WHERE id = author.conversation_id)`;

export function listPresenceViewerIds(database: Database, userId: string): Promise<string[]> {
	return queryIds(database, `SELECT viewer.user_id AS id FROM ${PRESENCE_PAIRS} WHERE author.user_id = $1`, [userId]);
}

export function listVisibleLastSeen(database: Database, viewerId: string): Promise<LastSeen[]> {
	return queryRows(
		database,
		`SELECT ${LAST_SEEN_COLUMNS} FROM ${PRESENCE_PAIRS} JOIN users ON users.id = author.user_id WHERE viewer.user_id = $1`,
		[viewerId],
	);
}

export function updateLastSeen(database: Database, userId: string, now: Date): Promise<LastSeen> {
	return queryRow(database, `UPDATE users SET last_seen_at = $2 WHERE id = $1 RETURNING ${LAST_SEEN_COLUMNS}`, [
		userId,
		now,
	]);
}

export function getLastSeen(database: Database, userId: string): Promise<LastSeen> {
	return queryRow(database, `SELECT ${LAST_SEEN_COLUMNS} FROM users WHERE id = $1`, [userId]);
}
