import { MAX_GROUP_MEMBERS } from "@tern/protocol/conversations";
import type { Member } from "@tern/protocol/members";
import { foldMessageText } from "@tern/protocol/search";
import { normalizeUsername } from "@tern/protocol/users";
import { type Database, queryIds, queryOptionalRow, queryRows } from "../core/database";
import type { Membership } from "../memberships/queries";
import { PROFILE_COLUMNS } from "../users/queries";

/** Lists the owner, the admins, then the rest by seniority. A subscriber sees no subscribers. */
export function listMembers(database: Database, viewer: Membership, query: string): Promise<Member[]> {
	return queryRows(
		database,
		`SELECT ${PROFILE_COLUMNS}, role FROM memberships JOIN users ON users.id = user_id
		WHERE conversation_id = $1 AND (role <> 'subscriber' OR $2 <> 'subscriber')
			AND (starts_with(username, $3) OR strpos(fold_message_text(display_name), $3) > 0)
		ORDER BY role = 'owner' DESC, role = 'admin' DESC, join_order LIMIT $4`,
		[viewer.conversationId, viewer.role, foldMessageText(normalizeUsername(query)), MAX_GROUP_MEMBERS],
	);
}

/** Includes the owner. */
export function listAdminIds(database: Database, conversationId: string): Promise<string[]> {
	return queryIds(
		database,
		"SELECT user_id AS id FROM memberships WHERE conversation_id = $1 AND role IN ('owner', 'admin')",
		[conversationId],
	);
}

/** Returns the longest-standing admin, else the longest-standing member. A subscriber never inherits a channel. */
export async function findSuccessorId(database: Database, conversationId: string): Promise<string | undefined> {
	const row = await queryOptionalRow<{ id: string }>(
		database,
		`SELECT user_id AS id FROM memberships WHERE conversation_id = $1 AND role IN ('admin', 'member')
		ORDER BY role = 'admin' DESC, join_order LIMIT 1`,
		[conversationId],
	);
	return row?.id;
}

export async function deleteMembership(database: Database, conversationId: string, userId: string): Promise<void> {
	await database.query("DELETE FROM memberships WHERE conversation_id = $1 AND user_id = $2", [conversationId, userId]);
}

export async function insertRemoval(database: Database, conversationId: string, userId: string): Promise<void> {
	await database.query("INSERT INTO removed_members (conversation_id, user_id) VALUES ($1, $2)", [
		conversationId,
		userId,
	]);
}

export async function hasRemoval(database: Database, conversationId: string, userId: string): Promise<boolean> {
	const { rowCount } = await database.query("SELECT FROM removed_members WHERE conversation_id = $1 AND user_id = $2", [
		conversationId,
		userId,
	]);
	return rowCount === 1;
}
