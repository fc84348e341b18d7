import { createFieldError } from "@tern/protocol/errors";
import { insertSystemMessage } from "../conversations/system-messages";
import type { Database } from "../core/database";
import type { RoomTransaction } from "../media-rooms/membership";
import { requirePostingMembership } from "../memberships/queries";
import { broadcastStoredMessage } from "../messages/broadcast-message";

export async function requireMeetingChat(database: Database, hostId: string, conversationId: string): Promise<void> {
	const { conversationType } = await requirePostingMembership(database, hostId, conversationId);
	if (conversationType === "channel") throw createFieldError("conversationId", "is a channel");
}

/** The card holds only the meeting's id, so a member who is not invited learns nothing else about it. */
export async function postMeetingCard(
	{ context, database, runAfterCommit }: RoomTransaction,
	hostId: string,
	meetingId: string,
	conversationId: string,
): Promise<void> {
	await requireMeetingChat(database, hostId, conversationId);
	const messageId = await insertSystemMessage(
		database,
		{ conversationId, actorId: hostId, event: { type: "meeting_scheduled", meetingId } },
		context.clock.now(),
	);
	runAfterCommit(() => broadcastStoredMessage(context, "message:new", messageId));
}
