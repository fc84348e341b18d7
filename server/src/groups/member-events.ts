import type { SystemEvent } from "@tern/protocol/system-events";
import type { ServerContext } from "../context";
import { broadcastConversationChange, insertSystemMessage } from "../conversations/system-messages";
import type { Database } from "../core/database";
import { getUserRoom } from "../core/rooms";
import type { ConversationKey } from "../memberships/queries";
import { listAdminIds } from "./queries";

/** A committed change to a conversation's members or their roles. */
export interface MemberChange {
	conversation: ConversationKey;
	/** The current members whom the change concerns. */
	userIds: string[];
	systemMessageIds: string[];
}

/** Reports who joined or left a group. A channel gets no message, since its subscribers are private. */
export async function recordMemberEvent(
	transaction: Database,
	{ conversationId, conversationType }: ConversationKey,
	actorId: string,
	event: SystemEvent,
	now: Date,
): Promise<string[]> {
	if (conversationType === "channel") return [];
	return [await insertSystemMessage(transaction, { conversationId, actorId, event }, now)];
}

/** In a channel, a change without a system message reaches only the admins and the users whom it concerns. */
export async function announceMemberChange(
	context: ServerContext,
	{ conversation: { conversationId, conversationType }, userIds, systemMessageIds }: MemberChange,
): Promise<void> {
	if (conversationType === "group" || systemMessageIds.length > 0)
		return broadcastConversationChange(context, conversationId, systemMessageIds);

	for (const userId of new Set([...userIds, ...(await listAdminIds(context.database, conversationId))]))
		context.io.to(getUserRoom(userId)).emit("conversation:update", { conversationId });
}
