import { randomUUID } from "node:crypto";
import { rm } from "node:fs/promises";
import { join } from "node:path";
import type { TranscriptLine } from "@tern/protocol/meetings";
import { sumBy } from "es-toolkit";
import type { ServerContext } from "../../context";
import { runTransaction } from "../../core/database";
import { runInTemporaryDirectory } from "../../core/temporary-directory";
import type { MeetingRow } from "../queries";
import { insertTranscriptLines } from "../summary/queries";
import { downloadSegment, getSegmentDirectory, getSegmentKey, getSpeechKey } from "../working-files";
import { SEGMENT_SECONDS } from "./control-recording";
import { convertTracks, extractUtterance, type Track } from "./convert-tracks";
import { encodeSegment, extractLastFrame, FRAME_MS } from "./encode-segment";
import { layOutSegment } from "./layout";
import { getUserIdsByFeedId, listScreenShares, markSegmentComposed, type Segment } from "./queries";

/** Bounds the blank picture that a server outage leaves. */
const MAX_BLANK_SEGMENT_MS = 2 * SEGMENT_SECONDS * 1000;

interface SegmentTask {
	meetingId: string;
	segment: Segment;
	earlierSegments: Segment[];
	tracks: Track[];
	/** The time of the segment's first packet. */
	originMs: number;
	temporaryDirectory: string;
}

function getDurationMs({ segment, tracks, originMs }: SegmentTask): number {
	const durationMs =
		tracks.length > 0
			? Math.max(...tracks.map(({ endMs }) => endMs)) - originMs
			: Math.min(Date.parse(segment.endedAt) - Date.parse(segment.startedAt), MAX_BLANK_SEGMENT_MS);
	return Math.max(1, Math.round(durationMs / FRAME_MS)) * FRAME_MS;
}

/** A still screen sends no frames, so its picture is carried over from the previous segment. */
async function extractPreviousFrame(context: ServerContext, task: SegmentTask): Promise<string | undefined> {
	const { meetingId, segment, earlierSegments, temporaryDirectory } = task;
	const previousSegment = earlierSegments.at(-1);
	if (previousSegment?.endedAt !== segment.startedAt) return undefined;
	const framePath = join(temporaryDirectory, "previous-frame.png");
	await extractLastFrame(await downloadSegment(context, meetingId, previousSegment.id, temporaryDirectory), framePath);
	return framePath;
}

async function storeVideo(context: ServerContext, task: SegmentTask, durationMs: number): Promise<void> {
	const { meetingId, segment, tracks, originMs, temporaryDirectory } = task;
	const shares = await listScreenShares(context.database, meetingId, segment);
	const hasContinuingShare = shares.some(({ startMs }) => startMs < 0);
	const previousFramePath = hasContinuingShare ? await extractPreviousFrame(context, task) : undefined;
	const layers = layOutSegment({ tracks, originMs, shares, previousFramePath });
	const sounds = tracks
		.filter(({ utterances }) => utterances.length > 0)
		.map(({ path, startMs }) => ({ path, offsetMs: startMs - originMs }));
	const outputPath = join(temporaryDirectory, "output.mp4");
	await encodeSegment({ layers, sounds, durationMs }, outputPath);
	await context.adapters.mediaStorage.writeObject(getSegmentKey(meetingId, segment.id), outputPath);
}

/** Stores each utterance for transcription, and returns the transcript lines that will hold their text. */
async function storeSpeech(context: ServerContext, task: SegmentTask): Promise<Omit<TranscriptLine, "text">[]> {
	const segmentOffsetMs = sumBy(task.earlierSegments, ({ durationMs }) => durationMs ?? 0);
	const lines = [];
	for (const track of task.tracks) {
		for (const utterance of track.utterances) {
			const offsetMs = Math.round(segmentOffsetMs + track.startMs - task.originMs + utterance.startMs);
			const line = { id: randomUUID(), speakerId: track.userId, offsetMs };
			const path = join(task.temporaryDirectory, `${line.id}.wav`);
			await extractUtterance(track, utterance, path);
			await context.adapters.mediaStorage.writeObject(getSpeechKey(task.meetingId, line), path);
			lines.push(line);
		}
	}
	return lines;
}

/** Turns one segment's raw tracks into a video and utterances, then deletes the tracks. */
export async function composeSegment(
	context: ServerContext,
	meeting: MeetingRow,
	segment: Segment,
	earlierSegments: Segment[],
): Promise<void> {
	const meetingId = meeting.id;
	const trackDirectory = getSegmentDirectory(context, meetingId, segment.id);
	const userIdsByFeedId = await getUserIdsByFeedId(context.database, meetingId);
	await runInTemporaryDirectory(async (temporaryDirectory) => {
		const tracks = await convertTracks(trackDirectory, temporaryDirectory, userIdsByFeedId);
		const originMs = Math.min(...tracks.map(({ startMs }) => startMs));
		const task = { meetingId, segment, earlierSegments, tracks, originMs, temporaryDirectory };
		const durationMs = getDurationMs(task);
		await storeVideo(context, task, durationMs);
		const lines = meeting.summaryState && context.adapters.transcriber ? await storeSpeech(context, task) : [];
		await runTransaction(context.database, async (database) => {
			await insertTranscriptLines(database, meetingId, lines);
			await markSegmentComposed(database, segment.id, durationMs);
		});
	});
	await rm(trackDirectory, { recursive: true, force: true });
}
