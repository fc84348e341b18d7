import type { ServerContext } from "../context";
import { getConversationRoom, getUserRoom } from "../core/rooms";
import { findBroadcastMessage, listExcludedMemberIds } from "./queries";

/** Sends the current state of a stored message to the members who may see it. */
export async function broadcastStoredMessage(
	context: ServerContext,
	event: "message:new" | "message:update",
	messageId: string,
): Promise<void> {
	const now = context.clock.now();
	const message = await findBroadcastMessage(context.database, now, messageId);
	if (!message) return;
	const excludedMemberIds = await listExcludedMemberIds(context.database, now, message);
	context.io
		.to(getConversationRoom(message.conversationId))
		.except(excludedMemberIds.map(getUserRoom))
		.emit(event, message);
}
