import { ApiError } from "@tern/protocol/errors";
import type { InvitePreview } from "@tern/protocol/members";
import type { ServerContext } from "../context";
import { lockConversation } from "../conversations/queries";
import { type Database, runTransaction } from "../core/database";
import { announceMemberChange, recordMemberEvent } from "../groups/member-events";
import { hasRemoval } from "../groups/queries";
import { admitMembers } from "../memberships/admission";
import { addUsersToRoom } from "../memberships/socket-rooms";
import { findInvitePreview } from "./queries";

export async function requireInvitePreview(database: Database, code: string): Promise<InvitePreview> {
	const preview = await findInvitePreview(database, code);
	if (!preview) throw new ApiError("invalid_invite_link", "code is unknown or revoked");
	return preview;
}

/** Returns the conversation's id. For a current member it changes nothing. */
export async function joinConversation(context: ServerContext, userId: string, code: string): Promise<string> {
	const { conversationId, type } = await requireInvitePreview(context.database, code);
	const conversation = { conversationId, conversationType: type };
	const now = context.clock.now();

	const change = await runTransaction(context.database, async (transaction) => {
		await lockConversation(transaction, conversationId);
		if (await hasRemoval(transaction, conversationId, userId))
			throw new ApiError("removed_by_admin", `an admin removed the caller from conversationId=${conversationId}`);
		const userIds = await admitMembers(transaction, conversation, [userId], now);
		if (userIds.length === 0) return undefined;
		const systemMessageIds = await recordMemberEvent(transaction, conversation, userId, { type: "member_joined" }, now);
		return { conversation, userIds, systemMessageIds };
	});

	if (change) {
		addUsersToRoom(context, conversationId, change.userIds);
		await announceMemberChange(context, change);
	}
	return conversationId;
}
