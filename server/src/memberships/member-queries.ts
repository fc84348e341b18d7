import type { MemberRole } from "@tern/protocol/conversations";
import { type Database, queryIds, queryRow, queryRows } from "../core/database";

/** Returns the existing users among `userIds`, and whether each lets `actorId` add them to a group or channel. */
export function listCandidates(
	database: Database,
	actorId: string,
	userIds: string[],
): Promise<{ id: string; isAddable: boolean }[]> {
	return queryRows(
		database,
		`SELECT id, id = $1 OR NOT is_blocked($1, id) AND CASE group_add_policy
			WHEN 'everyone' THEN true
			WHEN 'nobody' THEN false
			WHEN 'messaged' THEN EXISTS (
				SELECT FROM memberships author
				JOIN conversations ON conversations.id = author.conversation_id AND conversations.type = 'direct'
				JOIN memberships recipient ON recipient.conversation_id = author.conversation_id
				WHERE author.user_id = users.id AND author.has_posted AND recipient.user_id = $1
			)
		END AS "isAddable"
		FROM users WHERE id = ANY($2) AND deleted_at IS NULL`,
		[actorId, userIds],
	);
}

/** Skips current members. A group's earlier messages stay hidden, and a channel's count as read. */
export function insertMembers(
	database: Database,
	conversationId: string,
	userIds: string[],
	role: MemberRole,
	now: Date,
): Promise<string[]> {
	return queryIds(
		database,
		`WITH lifted_removals AS (DELETE FROM removed_members WHERE conversation_id = $1 AND user_id = ANY($2))
		INSERT INTO memberships (
			conversation_id, user_id, role, joined_at, joined_sequence, delivered_sequence, read_sequence, cache_version
		)
		SELECT id, user_id, $3, $4, CASE type WHEN 'group' THEN last_change_id + 1 ELSE 0 END, last_change_id, last_change_id,
			-- Not 0, so that a device that missed an earlier removal discards that membership's messages.
			last_change_id
		FROM conversations, unnest($2::uuid[]) WITH ORDINALITY AS input (user_id, position)
		WHERE id = $1 ORDER BY position
		ON CONFLICT DO NOTHING
		RETURNING user_id AS id`,
		[conversationId, userIds, role, now],
	);
}

export async function countMembers(database: Database, conversationId: string): Promise<number> {
	const { count } = await queryRow<{ count: number }>(
		database,
		"SELECT count(*) FROM memberships WHERE conversation_id = $1",
		[conversationId],
	);
	return count;
}

/** The role "owner" also sets the conversation's `owner_id`. */
export async function updateRole(
	database: Database,
	conversationId: string,
	userId: string,
	role: MemberRole,
): Promise<void> {
	await database.query(
		`WITH ownership AS (UPDATE conversations SET owner_id = $2 WHERE id = $1 AND $3 = 'owner')
		UPDATE memberships SET role = $3 WHERE conversation_id = $1 AND user_id = $2`,
		[conversationId, userId, role],
	);
}
