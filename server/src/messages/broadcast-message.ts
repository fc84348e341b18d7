import type { Message } from "@tern/protocol/messages";
import type { ServerContext } from "../context";
import { getConversationRoom, getUserRoom } from "../core/rooms";
import { findBroadcastMessage, listExcludedMemberIds } from "./queries";

/** Sends a stored message to the members who may see it, except `skippedUserIds`. */
export async function broadcastMessage(
	context: ServerContext,
	event: "message:new" | "message:update",
	message: Message,
	skippedUserIds: string[] = [],
): Promise<void> {
	const excludedMemberIds = await listExcludedMemberIds(context.database, context.clock.now(), message);
	context.io
		.to(getConversationRoom(message.conversationId))
		.except([...excludedMemberIds, ...skippedUserIds].map(getUserRoom))
		.emit(event, message);
}

/** Sends the current state of the message `messageId`. */
export async function broadcastStoredMessage(
	context: ServerContext,
	event: "message:new" | "message:update",
	messageId: string,
): Promise<void> {
	const message = await findBroadcastMessage(context.database, context.clock.now(), messageId);
	if (message) await broadcastMessage(context, event, message);
}
