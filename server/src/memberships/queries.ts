import type { ConversationType, MemberRole, UpdateMembershipInput } from "@tern/protocol/conversations";
import { ApiError } from "@tern/protocol/errors";
import { type Database, queryOptionalRow, queryRows } from "../core/database";

export interface Membership {
	conversationId: string;
	conversationType: ConversationType;
	role: MemberRole;
}

const SELECT_MEMBERSHIPS = `
	SELECT conversation_id AS "conversationId", conversations.type AS "conversationType", role
	FROM memberships JOIN conversations ON conversations.id = conversation_id
	WHERE user_id = $1`;

/** The same for a conversation that does not exist, so that ids cannot be probed. */
export function createNotMemberError(conversationId: string): ApiError {
	return new ApiError("not_member", `user is not a member of conversationId=${conversationId}`);
}

export async function requireMembership(
	database: Database,
	userId: string,
	conversationId: string,
): Promise<Membership> {
	const membership = await queryOptionalRow<Membership>(database, `${SELECT_MEMBERSHIPS} AND conversation_id = $2`, [
		userId,
		conversationId,
	]);
	if (!membership) throw createNotMemberError(conversationId);
	return membership;
}

export function listMemberships(database: Database, userId: string): Promise<Membership[]> {
	return queryRows(database, SELECT_MEMBERSHIPS, [userId]);
}

export async function updateMembership(
	database: Database,
	userId: string,
	conversationId: string,
	changes: UpdateMembershipInput,
): Promise<void> {
	await database.query(
		"UPDATE memberships SET muted = coalesce($3, muted), pinned = coalesce($4, pinned) WHERE user_id = $1 AND conversation_id = $2",
		[userId, conversationId, changes.muted, changes.pinned],
	);
}
