import type { Conversation, CreateGroupInput } from "@tern/protocol/conversations";
import { MAX_UNREAD_COUNT } from "@tern/protocol/limits";
import { MENTION_END_PATTERN, MENTION_START_PATTERN } from "@tern/protocol/mentions";
import { type Database, queryRow } from "../core/database";
import { createNotMemberError } from "../memberships/queries";
import { SELECT_VISIBLE_MESSAGES } from "../messages/queries";
import { PROFILE_COLUMNS } from "../users/queries";

export type ConversationSettings = Pick<Conversation, "title" | "description" | "disappearSeconds">;

const UNREAD_MESSAGES = `visible_messages($1, $2)
	WHERE conversation_id = conversations.id AND sequence > viewer.read_sequence
		AND sender_id <> $1 AND kind <> 'system' AND NOT deleted`;

// Reads one range of sequences at a time, because a bitmap scan reads its whole index range whatever the LIMIT.
const COUNT_UNREAD_MESSAGES = `
	SELECT count(*) FROM (
		SELECT FROM generate_series(viewer.read_sequence + 1, conversations.last_change_id, ${MAX_UNREAD_COUNT}) range_start,
			LATERAL (
				SELECT FROM ${UNREAD_MESSAGES} AND sequence >= range_start AND sequence < range_start + ${MAX_UNREAD_COUNT}
				LIMIT ${MAX_UNREAD_COUNT}
			) message
		LIMIT ${MAX_UNREAD_COUNT}
	) unread`;

/** `$1` is the viewer's id and `$2` the current time. */
const SELECT_CONVERSATIONS = `
	SELECT
		conversations.id,
		conversations.type,
		conversations.title,
		conversations.description,
		conversations.avatar_url AS "avatarUrl",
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
		EXISTS (SELECT FROM blocks WHERE blocker_id = $1 AND direct_key = conversations.direct_key) AS "isPeerBlocked",
		(SELECT count(*) FROM memberships WHERE conversation_id = conversations.id) AS "memberCount",
		(${COUNT_UNREAD_MESSAGES}) AS "unreadCount",
		conversations.type = 'group' AND EXISTS (
			SELECT FROM ${UNREAD_MESSAGES}
				-- The condition of messages_mention_idx.
				AND body LIKE '%@%'
				AND body ~* (SELECT '${MENTION_START_PATTERN}' || username || '${MENTION_END_PATTERN}' FROM users WHERE id = $1)
		) AS "hasUnreadMention",
		(
			SELECT to_json(newest_message) FROM (
				${SELECT_VISIBLE_MESSAGES}
				WHERE message.conversation_id = conversations.id AND message.sequence >= viewer.joined_sequence
				ORDER BY message.sequence DESC LIMIT 1
			) newest_message
		) AS "lastMessage",
		(
			SELECT coalesce(json_agg(receipt), '[]') FROM (
				SELECT user_id AS "userId", joined_sequence AS "joinedSequence",
					delivered_sequence AS "deliveredSequence", read_sequence AS "readSequence"
				FROM visible_receipts($1)
				WHERE conversation_id = conversations.id AND (conversations.type = 'direct' OR viewer.has_posted)
				ORDER BY user_id
			) receipt
		) AS receipts
	FROM memberships viewer
	JOIN conversations ON conversations.id = viewer.conversation_id
	WHERE viewer.user_id = $1
		AND CASE
			WHEN conversations.type <> 'direct' OR viewer.has_opened THEN true
			WHEN viewer.joined_sequence = 0 THEN conversations.last_change_id > 0
			-- The viewer deleted the conversation. It returns with the next message.
			ELSE EXISTS (SELECT FROM messages WHERE conversation_id = conversations.id AND sequence >= viewer.joined_sequence)
		END`;

/** Prepared, because planning this statement takes longer than running it. */
export async function listConversations(database: Database, viewerId: string, now: Date): Promise<Conversation[]> {
	const { rows } = await database.query<Conversation>({
		name: "list_conversations",
		text: SELECT_CONVERSATIONS,
		values: [viewerId, now],
	});
	return rows;
}

export async function requireConversation(
	database: Database,
	viewerId: string,
	now: Date,
	conversationId: string,
): Promise<Conversation> {
	const { rows } = await database.query<Conversation>({
		name: "find_conversation",
		text: `${SELECT_CONVERSATIONS} AND conversations.id = $3`,
		values: [viewerId, now, conversationId],
	});
	const [conversation] = rows;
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

/** Returns the id of a new group or channel without members. */
export async function insertConversation(
	database: Database,
	ownerId: string,
	{ type, title, description = "" }: CreateGroupInput,
	now: Date,
): Promise<string> {
	const { id } = await queryRow<{ id: string }>(
		database,
		"INSERT INTO conversations (type, title, description, owner_id, created_at) VALUES ($1, $2, $3, $4, $5) RETURNING id",
		[type, title, description, ownerId, now],
	);
	return id;
}

/** Makes other changes to the conversation wait, so that the roles read afterwards hold until the commit. */
export async function lockConversation(transaction: Database, conversationId: string): Promise<void> {
	await transaction.query("SELECT FROM conversations WHERE id = $1 FOR NO KEY UPDATE", [conversationId]);
}

export function getSettings(database: Database, conversationId: string): Promise<ConversationSettings> {
	return queryRow(
		database,
		`SELECT title, description, disappear_seconds AS "disappearSeconds" FROM conversations WHERE id = $1`,
		[conversationId],
	);
}

export async function updateSettings(
	database: Database,
	conversationId: string,
	{ title, description, disappearSeconds }: ConversationSettings,
): Promise<void> {
	await database.query("UPDATE conversations SET title = $2, description = $3, disappear_seconds = $4 WHERE id = $1", [
		conversationId,
		title,
		description,
		disappearSeconds,
	]);
}

/** Hides a direct conversation, and its history so far, from one member. */
export async function clearDirectConversation(
	database: Database,
	userId: string,
	conversationId: string,
): Promise<void> {
	await database.query(
		`UPDATE memberships
		SET joined_sequence = last_change_id + 1, cache_version = cache_version + 1, has_opened = false, pinned = false
		FROM conversations WHERE conversations.id = $2 AND conversation_id = $2 AND user_id = $1`,
		[userId, conversationId],
	);
	// What both members have cleared is deleted, which also frees its media.
	await database.query(
		`DELETE FROM messages
		WHERE conversation_id = $1 AND sequence < (SELECT min(joined_sequence) FROM memberships WHERE conversation_id = $1)`,
		[conversationId],
	);
}

export async function deleteConversationRow(database: Database, conversationId: string): Promise<void> {
	await database.query("DELETE FROM conversations WHERE id = $1", [conversationId]);
}
