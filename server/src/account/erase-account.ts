import { findParticipant } from "@tern/protocol/calls";
import { eraseBillingData } from "../billing/erase-billing-data";
import { changeCall, removeParticipants } from "../calls/change-call";
import { listLiveCalls } from "../calls/queries";
import type { ServerContext } from "../context";
import { getConversationRoom } from "../core/rooms";
import { leaveAllGroupsAndChannels } from "../groups/leave-conversation";
import { deleteUserMedia } from "../media/delete-user-media";
import { eraseUserMeetings } from "../meetings/delete-meeting";
import { broadcastMemberChange } from "../memberships/broadcasts";
import { listLinks } from "../planner/calendars/link-queries";
import { disconnectCalendar } from "../planner/calendars/links";
import { closeDirectConversations, deleteUserRows, eraseConversationContent } from "./erasure-queries";

async function leaveLiveCalls(context: ServerContext, userId: string): Promise<void> {
	const calls = await listLiveCalls(context.database, userId);
	for (const { id } of calls.filter((call) => findParticipant(call, userId))) {
		await changeCall(context, id, (transaction) => removeParticipants(transaction, id, [userId]));
	}
}

async function eraseMessages({ database, io }: ServerContext, userId: string): Promise<void> {
	for (const conversationId of await eraseConversationContent(database, userId)) {
		io.to(getConversationRoom(conversationId)).emit("conversation:update", { conversationId });
	}
}

/** Erases everything that belongs to a user whose `deleted_at` is set. Every step is idempotent. */
export async function eraseAccountData(context: ServerContext, userId: string): Promise<void> {
	const { database } = context;
	await closeDirectConversations(database, userId);
	// These two find their targets through the user's memberships, so they run before the user leaves.
	await broadcastMemberChange(context, userId);
	await leaveLiveCalls(context, userId);
	await leaveAllGroupsAndChannels(context, userId);
	await eraseMessages(context, userId);
	for (const link of await listLinks(database, userId)) await disconnectCalendar(context, userId, link.id);
	await eraseUserMeetings(context, userId);
	await eraseBillingData(context, userId);
	await deleteUserRows(database, userId);
	// Last, because media is deleted only when nothing references it.
	await deleteUserMedia(context, userId);
}
