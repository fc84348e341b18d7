import { createFieldError } from "@tern/protocol/errors";
import type { UserProfile } from "@tern/protocol/users";
import { Router } from "express";
import type { ServerContext } from "../context";
import { insertSystemMessage } from "../conversations/system-messages";
import { type Database, queryRows } from "../core/database";
import { parseIdParameter } from "../core/http";
import type { RoomTransaction } from "../media-rooms/membership";
import { requirePostingMembership } from "../memberships/queries";
import { broadcastStoredMessage } from "../messages/broadcast-message";
import { PROFILE_COLUMNS } from "../users/queries";

async function requireMeetingChat(database: Database, hostId: string, conversationId: string): Promise<void> {
	const { conversationType } = await requirePostingMembership(database, hostId, conversationId);
	if (conversationType === "channel") throw createFieldError("conversationId", "is a channel");
}

/** The other members whom `hostId` may invite, longest-standing first. */
function listInvitableMembers(database: Database, hostId: string, conversationId: string): Promise<UserProfile[]> {
	return queryRows(
		database,
		`SELECT ${PROFILE_COLUMNS} FROM memberships JOIN users ON users.id = user_id
		WHERE conversation_id = $2 AND user_id <> $1 AND deleted_at IS NULL AND NOT is_blocked($1, user_id)
		ORDER BY joined_at, display_name`,
		[hostId, conversationId],
	);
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

export function createChatMeetingRoutes({ database }: ServerContext): Router {
	return Router().get("/conversations/:id/invitees", async (request, response) => {
		const conversationId = parseIdParameter(request);
		await requireMeetingChat(database, request.userId, conversationId);
		response.json({ invitees: await listInvitableMembers(database, request.userId, conversationId) });
	});
}
