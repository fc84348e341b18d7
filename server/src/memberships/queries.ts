import {
	type ConversationType,
	isAdminRole,
	type MemberRole,
	type UpdateMembershipInput,
} from "@tern/protocol/conversations";
import { ApiError } from "@tern/protocol/errors";
import { type Database, queryOptionalRow, queryRows } from "../core/database";

export interface ConversationKey {
	conversationId: string;
	conversationType: ConversationType;
}

export interface Membership extends ConversationKey {
	role: MemberRole;
	/** Whether this is a direct conversation in which either member has blocked the other. */
	isBlocked: boolean;
}

const SELECT_MEMBERSHIPS = `
	SELECT conversation_id AS "conversationId", conversations.type AS "conversationType", role,
		(SELECT count(*) > 0 FROM blocked_conversations WHERE id = conversation_id) AS "isBlocked"
	FROM memberships JOIN conversations ON conversations.id = conversation_id
	WHERE user_id = $1`;

/** The same for a conversation that does not exist, so that ids cannot be probed. */
export function createNotMemberError(conversationId: string): ApiError {
	return new ApiError("not_member", `user is not a member of conversationId=${conversationId}`);
}

export function findMembership(
	database: Database,
	userId: string,
	conversationId: string,
): Promise<Membership | undefined> {
	return queryOptionalRow(database, `${SELECT_MEMBERSHIPS} AND conversation_id = $2`, [userId, conversationId]);
}

export async function requireMembership(
	database: Database,
	userId: string,
	conversationId: string,
): Promise<Membership> {
	const membership = await findMembership(database, userId, conversationId);
	if (!membership) throw createNotMemberError(conversationId);
	return membership;
}

/** For anything that reaches the other members. Throws `blocked` in the direct conversation of a blocked pair. */
export async function requireUnblockedMembership(
	database: Database,
	userId: string,
	conversationId: string,
): Promise<Membership> {
	const membership = await requireMembership(database, userId, conversationId);
	if (membership.isBlocked)
		throw new ApiError("blocked", `a block prevents contact in conversationId=${conversationId}`);
	return membership;
}

export function createCannotPostError({ role, conversationId }: Membership): ApiError {
	return new ApiError("forbidden", `role "${role}" cannot post in conversationId=${conversationId}`);
}

export async function requirePostingMembership(
	database: Database,
	userId: string,
	conversationId: string,
): Promise<Membership> {
	const membership = await requireUnblockedMembership(database, userId, conversationId);
	if (membership.role === "subscriber") throw createCannotPostError(membership);
	return membership;
}

/** Passes for the owner too, and never in a direct conversation. */
export async function requireAdmin(database: Database, userId: string, conversationId: string): Promise<Membership> {
	const membership = await requireMembership(database, userId, conversationId);
	if (!isAdminRole(membership.role))
		throw new ApiError("forbidden", `role "${membership.role}" cannot manage conversationId=${conversationId}`);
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
