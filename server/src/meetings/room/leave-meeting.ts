import type { ExitReason, Meeting } from "@tern/protocol/meetings";
import type { ServerContext } from "../../context";
import { closeRoom, getParticipantsRoom, type RoomTransaction, removeMember } from "../../media-rooms/membership";
import { type Device, findMember } from "../../media-rooms/queries";
import { changeMeeting } from "../change-meeting";
import { broadcastAfterCommit } from "../notifications";
import { COMPOSITION_QUEUE, enqueueProcessing } from "../processing-queues";
import { type MeetingRow, markMeetingOver } from "../queries";
import { finishRecording } from "../recording/control-recording";
import { endScreenShare } from "./share-screen";

/** The participant's screen share ends with them, and the recording ends with the host. */
export async function removeParticipant(
	transaction: RoomTransaction,
	meeting: MeetingRow,
	userId: string,
): Promise<void> {
	if (userId === meeting.hostId) await finishRecording(transaction, meeting.id);
	if (userId === meeting.presenterId) await endScreenShare(transaction, meeting.id);
	await removeMember(transaction, meeting.id, userId);
}

/** Does nothing unless `device` is the one that is in the meeting. */
export function leaveMeeting(context: ServerContext, device: Device, meetingId: string): Promise<Meeting> {
	return changeMeeting(context, device.userId, meetingId, async (transaction, meeting) => {
		const member = await findMember(transaction.database, meetingId, device.userId);
		if (member?.sessionId === device.sessionId) await removeParticipant(transaction, meeting, device.userId);
	});
}

/** Ends a live meeting for everyone. */
export async function closeMeeting(
	transaction: RoomTransaction,
	meeting: MeetingRow,
	reason: ExitReason,
): Promise<void> {
	const { context, database, runAfterCommit } = transaction;
	const meetingId = meeting.id;
	await finishRecording(transaction, meetingId);
	if (meeting.presenterId) await endScreenShare(transaction, meetingId);
	await markMeetingOver(database, meetingId, "ended", context.clock.now());
	runAfterCommit(() => context.io.to(getParticipantsRoom(meetingId)).emit("meeting:exit", { meetingId, reason }));
	await closeRoom(transaction, meetingId);
	broadcastAfterCommit(transaction, meetingId);
	if (meeting.recordingState) runAfterCommit(() => enqueueProcessing(context, COMPOSITION_QUEUE, { meetingId }));
}
