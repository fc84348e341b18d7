import { ApiError } from "@tern/protocol/errors";
import { isMeetingOver } from "@tern/protocol/meetings";
import type { ServerContext } from "../context";
import { requestMediaCleanup } from "../media/cleanup";
import { changeLiveMeeting, requireHost } from "./change-meeting";
import { deleteMember, listMeetingsOfMember, listMemberIds } from "./member-queries";
import { broadcastMeetingUpdate, emitMeetingUpdate } from "./notifications";
import { COMPOSITION_QUEUE, enqueueProcessing } from "./processing-queues";
import { deleteMeetingRow } from "./queries";
import { closeMeeting, removeParticipant } from "./room/leave-meeting";
import { requireMeeting } from "./viewer-queries";
import { deleteWorkingFiles, getSpeakerPrefix } from "./working-files";

async function eraseMeeting(context: ServerContext, meetingId: string): Promise<void> {
	await changeLiveMeeting(context, meetingId, (transaction, meeting) => closeMeeting(transaction, meeting, "ended"));
	const memberIds = await listMemberIds(context.database, meetingId);
	await deleteWorkingFiles(context, meetingId);
	await deleteMeetingRow(context.database, meetingId);
	// This job deletes whatever a composition that is running now writes later.
	await enqueueProcessing(context, COMPOSITION_QUEUE, { meetingId });
	await requestMediaCleanup(context);
	emitMeetingUpdate(context, meetingId, memberIds);
}

async function eraseMember(context: ServerContext, meetingId: string, userId: string): Promise<void> {
	await changeLiveMeeting(context, meetingId, (transaction, meeting) =>
		removeParticipant(transaction, meeting, userId),
	);
	await context.adapters.mediaStorage.deleteObjects(getSpeakerPrefix(meetingId, userId));
	await deleteMember(context.database, meetingId, userId);
	await broadcastMeetingUpdate(context, meetingId);
}

/** Deletes a past meeting for everyone, with its recording, transcript and summary. */
export async function deleteMeeting(context: ServerContext, userId: string, meetingId: string): Promise<void> {
	const meeting = await requireMeeting(context.database, userId, meetingId);
	requireHost(meeting, userId);
	if (!isMeetingOver(meeting)) throw new ApiError("forbidden", `cannot delete a meeting with state "${meeting.state}"`);
	await eraseMeeting(context, meetingId);
}

/**
 * Deletes the meetings that the user hosts, and their membership and transcript lines in all others.
 * Other hosts keep their recordings and summaries. Safe to repeat.
 */
export async function eraseUserMeetings(context: ServerContext, userId: string): Promise<void> {
	for (const { meetingId, isHost } of await listMeetingsOfMember(context.database, userId)) {
		if (isHost) await eraseMeeting(context, meetingId);
		else await eraseMember(context, meetingId, userId);
	}
}
