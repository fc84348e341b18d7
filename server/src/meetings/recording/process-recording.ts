import type { ServerContext } from "../../context";
import { runInTemporaryDirectory } from "../../core/temporary-directory";
import { describeMp4 } from "../../media/processing/video";
import { storeProcessedFile } from "../../media/store-media";
import { broadcastMeetingUpdate } from "../notifications";
import { COMPOSITION_QUEUE, enqueueProcessing, type Processor, SUMMARY_QUEUE } from "../processing-queues";
import { findMeetingRow, type MeetingRow } from "../queries";
import { deleteSegmentFiles, deleteWorkingFiles } from "../working-files";
import { composeSegment } from "./compose-segment";
import { downloadSegments, joinSegments } from "./join-segments";
import { deleteSegments, listClosedSegments, markRecordingFailed, type Segment, saveRecording } from "./queries";

/** Composes in order, including segments that close meanwhile. Returns all composed segments. */
async function composeSegments(context: ServerContext, meeting: MeetingRow): Promise<Segment[]> {
	const segments = await listClosedSegments(context.database, meeting.id);
	const nextSegment = segments.find(({ durationMs }) => durationMs === null);
	await enqueueProcessing(context, SUMMARY_QUEUE, { meetingId: meeting.id });
	if (!nextSegment) return segments;
	await composeSegment(context, meeting, nextSegment, segments.slice(0, segments.indexOf(nextSegment)));
	return composeSegments(context, meeting);
}

/** Composes the remaining segments, and joins all of them into the meeting's one MP4. */
function createRecording(context: ServerContext, meeting: MeetingRow): Promise<void> {
	const { database } = context;
	return runInTemporaryDirectory(async (directory) => {
		// A long meeting's earlier segments download while its last ones are composed.
		const earlierSegments = (await listClosedSegments(database, meeting.id)).filter(({ durationMs }) => durationMs);
		const tasks = [
			composeSegments(context, meeting),
			downloadSegments(context, meeting.id, earlierSegments, directory),
		] as const;
		// After a failure, the other task must not outlive the job's lock or `directory`.
		await Promise.allSettled(tasks);
		const [segments] = await Promise.all(tasks);
		await downloadSegments(context, meeting.id, segments.slice(earlierSegments.length), directory);

		const file = await describeMp4(await joinSegments(segments, directory), directory);
		const media = await storeProcessedFile(context, file, {
			ownerId: meeting.hostId,
			kind: "video",
			fileName: "recording.mp4",
		});
		await saveRecording(database, meeting.id, media.id, Math.max(...segments.map(({ id }) => id)));
		await broadcastMeetingUpdate(context, meeting.id);
	});
}

async function processRecording(context: ServerContext, meetingId: string): Promise<void> {
	const meeting = await findMeetingRow(context.database, meetingId);
	if (!meeting) return deleteWorkingFiles(context, meetingId);
	if (meeting.recordingState === "failed") return enqueueProcessing(context, SUMMARY_QUEUE, { meetingId });

	if (meeting.recordingState === "processing" && !meeting.recordingStartedAt) await createRecording(context, meeting);
	else await composeSegments(context, meeting);
	// Until the meeting ends, the host may record more, which is joined to the same segments.
	if (meeting.state === "ended") {
		await deleteSegmentFiles(context, meetingId);
		await deleteSegments(context.database, meetingId);
	}
}

export const recordingProcessor: Processor = {
	queueName: COMPOSITION_QUEUE,
	processMeeting: processRecording,
	markFailed: ({ database }, meetingId) => markRecordingFailed(database, meetingId),
};
