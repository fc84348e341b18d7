import { getDefaultRole, type MemberRole } from "@tern/protocol/conversations";
import { ApiError, createFieldError } from "@tern/protocol/errors";
import type { SystemEvent } from "@tern/protocol/system-events";
import type { ServerContext } from "../context";
import { lockConversation } from "../conversations/queries";
import { type Database, runTransaction } from "../core/database";
import { updateRole } from "../memberships/member-queries";
import { findMembership, type Membership, requireAdmin } from "../memberships/queries";
import { removeUserFromRoom } from "../memberships/socket-rooms";
import { announceMemberChange, recordMemberEvent } from "./member-events";
import { transferOwnership } from "./ownership";
import { deleteMembership, insertRemoval } from "./queries";

interface MemberReference {
	conversationId: string;
	userId: string;
}

/** An admin manages every member but the owner. Returns the admin's membership. */
async function requireManageableMember(
	database: Database,
	actorId: string,
	{ conversationId, userId }: MemberReference,
): Promise<Membership> {
	const actor = await requireAdmin(database, actorId, conversationId);
	const target = await findMembership(database, userId, conversationId);
	if (!target) throw new ApiError("not_found", `userId=${userId} is not a member of conversationId=${conversationId}`);
	if (target.role === "owner") throw new ApiError("forbidden", `userId=${userId} has role "owner"`);
	return actor;
}

export async function removeMember(context: ServerContext, actorId: string, target: MemberReference): Promise<void> {
	const { conversationId, userId } = target;
	const change = await runTransaction(context.database, async (transaction) => {
		await lockConversation(transaction, conversationId);
		const conversation = await requireManageableMember(transaction, actorId, target);
		await deleteMembership(transaction, conversationId, userId);
		await insertRemoval(transaction, conversationId, userId);
		const event: SystemEvent = { type: "member_removed", userIds: [userId] };
		const systemMessageIds = await recordMemberEvent(transaction, conversation, actorId, event, context.clock.now());
		return { conversation, userIds: [], systemMessageIds };
	});

	removeUserFromRoom(context, conversationId, userId);
	await announceMemberChange(context, change);
}

/** The role "owner" transfers ownership, and leaves the previous owner an admin. */
export async function changeRole(
	context: ServerContext,
	actorId: string,
	target: MemberReference,
	role: MemberRole,
): Promise<void> {
	const { conversationId, userId } = target;
	const change = await runTransaction(context.database, async (transaction) => {
		await lockConversation(transaction, conversationId);
		const actor = await requireManageableMember(transaction, actorId, target);
		if (role === "owner") {
			if (actor.role !== "owner") throw new ApiError("forbidden", `role "${actor.role}" cannot transfer ownership`);
			await updateRole(transaction, conversationId, actorId, "admin");
			const messageId = await transferOwnership(transaction, conversationId, actorId, userId, context.clock.now());
			return { conversation: actor, userIds: [userId], systemMessageIds: [messageId] };
		}
		if (role !== "admin" && role !== getDefaultRole(actor.conversationType))
			throw createFieldError("role", `"${role}" does not exist in a ${actor.conversationType}`);
		await updateRole(transaction, conversationId, userId, role);
		return { conversation: actor, userIds: [userId], systemMessageIds: [] };
	});
	await announceMemberChange(context, change);
}
