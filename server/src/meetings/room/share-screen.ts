import { ApiError } from "@tern/protocol/errors";
import type { Meeting } from "@tern/protocol/meetings";
import type { ServerContext } from "../../context";
import type { RoomTransaction } from "../../media-rooms/membership";
import { changeMeeting, requireParticipant } from "../change-meeting";
import { announceStatus } from "../notifications";
import { closeScreenShare, insertScreenShare } from "./queries";

export async function endScreenShare(transaction: RoomTransaction, meetingId: string): Promise<void> {
	await closeScreenShare(transaction.database, meetingId, transaction.context.clock.now());
	await announceStatus(transaction, meetingId, { presenterId: null });
}

/** A meeting has one presenter at a time. */
export function startScreenShare(context: ServerContext, userId: string, meetingId: string): Promise<Meeting> {
	return changeMeeting(context, userId, meetingId, async (transaction, meeting) => {
		await requireParticipant(transaction.database, meeting, userId);
		if (meeting.presenterId === userId) return;
		if (meeting.presenterId) throw new ApiError("screen_share_busy", `userId=${meeting.presenterId} is presenting`);
		await insertScreenShare(transaction.database, meetingId, userId, context.clock.now());
		await announceStatus(transaction, meetingId, { presenterId: userId });
	});
}

/** Does nothing unless `userId` is the presenter. */
export function stopScreenShare(context: ServerContext, userId: string, meetingId: string): Promise<Meeting> {
	return changeMeeting(context, userId, meetingId, async (transaction, meeting) => {
		if (meeting.presenterId === userId) await endScreenShare(transaction, meetingId);
	});
}
