import { ApiError, hasErrorCode } from "@tern/protocol/errors";
import type { ServerContext } from "../context";
import { deleteConversationRow, lockConversation } from "../conversations/queries";
import { type Database, runTransaction } from "../core/database";
import { listMemberships, requireMembership } from "../memberships/queries";
import { closeConversationRoom, removeUserFromRoom } from "../memberships/socket-rooms";
import { announceMemberChange, type MemberChange, recordMemberEvent } from "./member-events";
import { transferOwnership } from "./ownership";
import { deleteMembership, findSuccessorId } from "./queries";

async function endMembership(
	transaction: Database,
	userId: string,
	conversationId: string,
	now: Date,
): Promise<MemberChange | "conversation_deleted"> {
	await lockConversation(transaction, conversationId);
	const membership = await requireMembership(transaction, userId, conversationId);
	if (membership.conversationType === "direct")
		throw new ApiError("forbidden", `conversationId=${conversationId} is direct and cannot be left`);

	await deleteMembership(transaction, conversationId, userId);
	const systemMessageIds = await recordMemberEvent(transaction, membership, userId, { type: "member_left" }, now);
	if (membership.role === "owner") {
		const successorId = await findSuccessorId(transaction, conversationId);
		if (!successorId) {
			await deleteConversationRow(transaction, conversationId);
			return "conversation_deleted";
		}
		systemMessageIds.push(await transferOwnership(transaction, conversationId, userId, successorId, now));
	}
	return { conversation: membership, userIds: [], systemMessageIds };
}

/** An owner's conversation passes to a successor. Without one, it is deleted. */
export async function leaveConversation(context: ServerContext, userId: string, conversationId: string): Promise<void> {
	const result = await runTransaction(context.database, (transaction) =>
		endMembership(transaction, userId, conversationId, context.clock.now()),
	);
	if (result === "conversation_deleted") return closeConversationRoom(context, conversationId);
	removeUserFromRoom(context, conversationId, userId);
	await announceMemberChange(context, result);
}

/** For account deletion. Safe to repeat after a failure. */
export async function leaveAllGroupsAndChannels(context: ServerContext, userId: string): Promise<void> {
	for (const { conversationId, conversationType } of await listMemberships(context.database, userId)) {
		if (conversationType === "direct") continue;
		await leaveConversation(context, userId, conversationId).catch((error) => {
			// An admin may have removed the user since the list was read.
			if (!hasErrorCode(error, "not_member")) throw error;
		});
	}
}
