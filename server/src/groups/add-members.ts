import type { ServerContext } from "../context";
import { lockConversation } from "../conversations/queries";
import { runTransaction } from "../core/database";
import { admitMembers, requireAddableUsers } from "../memberships/admission";
import { requireAdmin } from "../memberships/queries";
import { addUsersToRoom } from "../memberships/socket-rooms";
import { announceMemberChange, recordMemberEvent } from "./member-events";

/** Adds all of `memberIds` or none. */
export async function addMembers(
	context: ServerContext,
	actorId: string,
	conversationId: string,
	memberIds: string[],
): Promise<void> {
	const now = context.clock.now();
	const change = await runTransaction(context.database, async (transaction) => {
		await lockConversation(transaction, conversationId);
		const conversation = await requireAdmin(transaction, actorId, conversationId);
		await requireAddableUsers(transaction, actorId, memberIds);
		const userIds = await admitMembers(transaction, conversation, memberIds, now);
		if (userIds.length === 0) return undefined;
		const event = { type: "members_added", userIds } as const;
		const systemMessageIds = await recordMemberEvent(transaction, conversation, actorId, event, now);
		return { conversation, userIds, systemMessageIds };
	});
	if (!change) return;

	addUsersToRoom(context, conversationId, change.userIds);
	await announceMemberChange(context, change);
}
