import type { Conversation } from "@tern/protocol/conversations";
import { type Database, queryOptionalRow, queryRow, queryRows } from "../core/database";
import { createNotMemberError } from "../memberships/queries";
import { SELECT_VISIBLE_MESSAGES } from "../messages/queries";
import { PROFILE_COLUMNS } from "../users/queries";

/** `$1` is the viewer's id and `$2` the current time. */
const SELECT_CONVERSATIONS = `
	SELECT
		conversations.id,
		conversations.type,
		conversations.title,
		conversations.owner_id AS "ownerId",
		conversations.disappear_seconds AS "disappearSeconds",
		conversations.created_at AS "createdAt",
		conversations.last_change_id AS "lastChangeId",
		viewer.role,
		viewer.muted,
		viewer.pinned,
		viewer.cache_version AS "cacheVersion",
		viewer.read_sequence AS "lastReadSequence",
		viewer.delivered_sequence AS "lastDeliveredSequence",
		(
			SELECT to_json(profile) FROM (
				SELECT ${PROFILE_COLUMNS} FROM memberships JOIN users ON users.id = user_id
				WHERE conversations.type = 'direct' AND conversation_id = conversations.id AND user_id <> $1
			) profile
		) AS peer,
		(
			SELECT count(*) FROM visible_messages($1, $2)
			WHERE conversation_id = conversations.id AND sequence > viewer.read_sequence
				AND sender_id <> $1 AND kind <> 'system' AND NOT deleted
		) AS "unreadCount",
		(
			SELECT to_json(newest_message) FROM (
				${SELECT_VISIBLE_MESSAGES} WHERE message.conversation_id = conversations.id ORDER BY message.sequence DESC LIMIT 1
			) newest_message
		) AS "lastMessage",
		(
			SELECT coalesce(json_agg(receipt), '[]') FROM (
				SELECT user_id AS "userId", delivered_sequence AS "deliveredSequence", read_sequence AS "readSequence"
				FROM visible_receipts($1) WHERE conversation_id = conversations.id ORDER BY user_id
			) receipt
		) AS receipts
	FROM memberships viewer
	JOIN conversations ON conversations.id = viewer.conversation_id
	WHERE viewer.user_id = $1
		AND (conversations.type <> 'direct' OR conversations.last_change_id > 0 OR viewer.has_opened)`;

export function listConversations(database: Database, viewerId: string, now: Date): Promise<Conversation[]> {
	return queryRows(database, SELECT_CONVERSATIONS, [viewerId, now]);
}

export async function requireConversation(
	database: Database,
	viewerId: string,
	now: Date,
	conversationId: string,
): Promise<Conversation> {
	const conversation = await queryOptionalRow<Conversation>(
		database,
		`${SELECT_CONVERSATIONS} AND conversations.id = $3`,
		[viewerId, now, conversationId],
	);
	if (!conversation) throw createNotMemberError(conversationId);
	return conversation;
}

/** Returns the id of the pair's conversation, creating it when it does not exist. */
export async function upsertDirectConversation(
	database: Database,
	userId: string,
	peerId: string,
	now: Date,
): Promise<string> {
	const { id } = await queryRow<{ id: string }>(
		database,
		`WITH conversation AS (
			INSERT INTO conversations (type, owner_id, direct_key, created_at) VALUES ('direct', $1, $3, $4)
			-- Unlike DO NOTHING, this update makes RETURNING yield the existing row.
			ON CONFLICT (direct_key) DO UPDATE SET type = 'direct'
			RETURNING id
		), members AS (
			INSERT INTO memberships (conversation_id, user_id, role, has_opened, joined_at)
			SELECT id, user_id, 'member', user_id = $1, $4 FROM conversation, unnest(ARRAY[$1, $2]::uuid[]) user_id
			ON CONFLICT (conversation_id, user_id) DO UPDATE SET has_opened = true WHERE excluded.has_opened
		)
		SELECT id FROM conversation`,
		[userId, peerId, [userId, peerId].sort().join(":"), now],
	);
	return id;
}
