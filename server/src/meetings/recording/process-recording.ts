import { writeFile } from "node:fs/promises";
import { basename, join } from "node:path";
import { mapAsync } from "es-toolkit";
import type { ServerContext } from "../../context";
import { runInTemporaryDirectory } from "../../core/temporary-directory";
import { storeMediaFile } from "../../media/store-media";
import { broadcastMeetingUpdate } from "../notifications";
import { COMPOSITION_QUEUE, enqueueProcessing, type Processor, SUMMARY_QUEUE } from "../processing-queues";
import { findMeetingRow, type MeetingRow } from "../queries";
import { deleteSegmentFiles, deleteWorkingFiles, downloadSegment } from "../working-files";
import { composeSegment } from "./compose-segment";
import { formatSeconds, runFfmpeg } from "./ffmpeg";
import { deleteSegments, listClosedSegments, markRecordingFailed, type Segment, saveRecording } from "./queries";

const DOWNLOAD_CONCURRENCY = 4;

/** Composes in order, including segments that close meanwhile. Returns all composed segments. */
async function composeSegments(context: ServerContext, meeting: MeetingRow): Promise<Segment[]> {
	const segments = await listClosedSegments(context.database, meeting.id);
	const nextSegment = segments.find(({ durationMs }) => durationMs === null);
	await enqueueProcessing(context, SUMMARY_QUEUE, { meetingId: meeting.id });
	if (!nextSegment) return segments;
	await composeSegment(context, meeting, nextSegment, segments.slice(0, segments.indexOf(nextSegment)));
	return composeSegments(context, meeting);
}

/** Joins the segments into the meeting's one MP4, without encoding. */
async function joinSegments(context: ServerContext, meeting: MeetingRow, segments: Segment[]): Promise<void> {
	const media = await runInTemporaryDirectory(async (directory) => {
		async function createListEntry({ id, durationMs }: Segment): Promise<string> {
			const path = await downloadSegment(context, meeting.id, id, directory);
			return `file ${basename(path)}\nduration ${formatSeconds(durationMs ?? 0)}\n`;
		}
		const listPath = join(directory, "segments.txt");
		const outputPath = join(directory, "recording.mp4");
		await writeFile(listPath, await mapAsync(segments, createListEntry, { concurrency: DOWNLOAD_CONCURRENCY }));
		await runFfmpeg([["-f", "concat", "-auto_convert", "0", "-i", listPath, "-c", "copy", outputPath]]);
		return storeMediaFile(context, outputPath, { ownerId: meeting.hostId, kind: "video", fileName: "recording.mp4" });
	});
	await saveRecording(context.database, meeting.id, media.id, Math.max(...segments.map(({ id }) => id)));
	await broadcastMeetingUpdate(context, meeting.id);
}

async function processRecording(context: ServerContext, meetingId: string): Promise<void> {
	const meeting = await findMeetingRow(context.database, meetingId);
	if (!meeting) return deleteWorkingFiles(context, meetingId);
	if (meeting.recordingState === "failed") return enqueueProcessing(context, SUMMARY_QUEUE, { meetingId });

	const segments = await composeSegments(context, meeting);
	if (meeting.recordingState === "processing" && !meeting.recordingStartedAt)
		await joinSegments(context, meeting, segments);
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
