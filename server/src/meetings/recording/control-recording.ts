import { mkdir, rename, rm } from "node:fs/promises";
import { join } from "node:path";
import { ApiError } from "@tern/protocol/errors";
import type { Meeting } from "@tern/protocol/meetings";
import { PLAN_RULES } from "@tern/protocol/plans";
import { requireAdapter, type ServerContext } from "../../context";
import { addSeconds } from "../../core/clock";
import type { RoomTransaction } from "../../media-rooms/membership";
import { findRoom } from "../../media-rooms/queries";
import type { RecorderCommand } from "../../media-rooms/sfu-client";
import { getUser } from "../../users/queries";
import { changeLiveMeeting, changeMeeting, requireHost, requireParticipant } from "../change-meeting";
import { announceStatus } from "../notifications";
import { COMPOSITION_QUEUE, enqueueProcessing } from "../processing-queues";
import { getRoomDirectory, getSegmentDirectory, listTrackFileNames } from "../working-files";
import { findOpenSegment, insertSegment, markRecording, markRecordingStopped, markSegmentClosed } from "./queries";

/** When a meeting ends, about this much is left to compose and transcribe. */
export const SEGMENT_SECONDS = 60;

/** A failure is only logged, because the next `syncRecorder` corrects it. */
async function sendRecorderCommand(
	{ context, database }: RoomTransaction,
	meetingId: string,
	command: RecorderCommand,
): Promise<void> {
	const room = await findRoom(database, meetingId);
	try {
		if (room) await requireAdapter(context, "sfu").controlRecorder(room, command);
	} catch (error) {
		context.logger.warn({ error, meetingId, command }, "recorder command failed");
	}
}

/** Makes the SFU close its files, and hands them to the composition job. "restart" also opens the next segment. */
async function closeSegment(
	transaction: RoomTransaction,
	meetingId: string,
	segmentId: number,
	command: "stop" | "restart",
): Promise<void> {
	const { context, database, runAfterCommit } = transaction;
	const roomDirectory = getRoomDirectory(context, meetingId);
	const segmentDirectory = getSegmentDirectory(context, meetingId, segmentId);
	// Listed first, because a restart adds the next segment's files.
	const fileNames = await listTrackFileNames(roomDirectory);
	await sendRecorderCommand(transaction, meetingId, command);
	const now = context.clock.now();
	await mkdir(segmentDirectory, { recursive: true });
	await Promise.all(fileNames.map((name) => rename(join(roomDirectory, name), join(segmentDirectory, name))));
	await markSegmentClosed(database, segmentId, now);
	if (command === "restart") await insertSegment(database, meetingId, now);
	runAfterCommit(() => enqueueProcessing(context, COMPOSITION_QUEUE, { meetingId }));
}

/** Tracks outside a segment mean that the SFU missed a stop. They were written without the banner. */
async function discardStrayTracks(transaction: RoomTransaction, meetingId: string): Promise<void> {
	const directory = getRoomDirectory(transaction.context, meetingId);
	const fileNames = await listTrackFileNames(directory);
	if (fileNames.length > 0) await sendRecorderCommand(transaction, meetingId, "stop");
	await Promise.all(fileNames.map((name) => rm(join(directory, name))));
}

/** Makes the SFU match the meeting, also after the SFU has restarted, and rotates a full segment. */
export async function syncRecorder(transaction: RoomTransaction, meetingId: string): Promise<void> {
	const segment = await findOpenSegment(transaction.database, meetingId);
	if (!segment) return discardStrayTracks(transaction, meetingId);
	const isFull = addSeconds(new Date(segment.startedAt), SEGMENT_SECONDS) <= transaction.context.clock.now();
	if (isFull) await closeSegment(transaction, meetingId, segment.id, "restart");
	else await sendRecorderCommand(transaction, meetingId, "start");
}

/** Does nothing unless the meeting is being recorded. */
export async function finishRecording(transaction: RoomTransaction, meetingId: string): Promise<void> {
	const segment = await findOpenSegment(transaction.database, meetingId);
	if (!segment) return;
	await closeSegment(transaction, meetingId, segment.id, "stop");
	await markRecordingStopped(transaction.database, meetingId);
	await announceStatus(transaction, meetingId, { recordingStartedAt: null });
}

export async function startRecording(context: ServerContext, userId: string, meetingId: string): Promise<Meeting> {
	const recordedMeeting = await changeMeeting(context, userId, meetingId, async (transaction, meeting) => {
		const { database } = transaction;
		requireHost(meeting, userId);
		await requireParticipant(database, meeting, userId);
		const { plan } = await getUser(database, userId);
		if (!PLAN_RULES[plan].canRecordMeetings)
			throw new ApiError("recording_not_in_plan", `plan "${plan}" cannot record`);
		if (!meeting.allowRecording) throw new ApiError("forbidden", `meetingId=${meetingId} has allowRecording=false`);
		if (meeting.recordingStartedAt) return;

		const now = context.clock.now();
		await discardStrayTracks(transaction, meetingId);
		await markRecording(database, meetingId, PLAN_RULES[plan].hasMeetingSummaries, now);
		await insertSegment(database, meetingId, now);
		await announceStatus(transaction, meetingId, { recordingStartedAt: now.toISOString() });
	});
	// The SFU starts only after the banner has been committed and sent.
	await changeLiveMeeting(context, meetingId, (transaction) => syncRecorder(transaction, meetingId));
	return recordedMeeting;
}

export function stopRecording(context: ServerContext, userId: string, meetingId: string): Promise<Meeting> {
	return changeMeeting(context, userId, meetingId, (transaction, meeting) => {
		requireHost(meeting, userId);
		return finishRecording(transaction, meetingId);
	});
}
