import { createWriteStream } from "node:fs";
import { mkdir, readdir, rm } from "node:fs/promises";
import { join } from "node:path";
import { pipeline } from "node:stream/promises";
import { ApiError } from "@tern/protocol/errors";
import type { TranscriptLine } from "@tern/protocol/meetings";
import type { ServerContext } from "../context";

// Raw tracks are in RECORDING_DIRECTORY. Composed segments and speech to transcribe are in media storage.

type LineReference = Pick<TranscriptLine, "id" | "speakerId">;

/** The SFU writes the open segment's tracks here. */
export function getRoomDirectory({ config }: ServerContext, meetingId: string): string {
	if (!config.RECORDING_DIRECTORY) throw new ApiError("feature_unavailable", "RECORDING_DIRECTORY is not configured");
	return join(config.RECORDING_DIRECTORY, meetingId);
}

export function getSegmentDirectory(context: ServerContext, meetingId: string, segmentId: number): string {
	return join(getRoomDirectory(context, meetingId), String(segmentId));
}

/** Creates `directory` when it is missing. */
export async function listTrackFileNames(directory: string): Promise<string[]> {
	await mkdir(directory, { recursive: true });
	return (await readdir(directory)).filter((fileName) => fileName.endsWith(".mjr"));
}

export function getSegmentKey(meetingId: string, segmentId: number): string {
	return `meetings/${meetingId}/segments/${segmentId}`;
}

export function getSpeakerPrefix(meetingId: string, speakerId: string): string {
	return `meetings/${meetingId}/speech/${speakerId}`;
}

export function getSpeechPrefix(meetingId: string, line: LineReference): string {
	return `${getSpeakerPrefix(meetingId, line.speakerId)}/${line.id}`;
}

export function getSpeechKey(meetingId: string, line: LineReference): string {
	return `${getSpeechPrefix(meetingId, line)}/audio`;
}

export function getSegmentFileName(segmentId: number): string {
	return `segment-${segmentId}.mp4`;
}

/** Returns the path of the copy in `directory`. */
export async function downloadSegment(
	{ adapters }: ServerContext,
	meetingId: string,
	segmentId: number,
	directory: string,
): Promise<string> {
	const path = join(directory, getSegmentFileName(segmentId));
	await pipeline(await adapters.mediaStorage.readObject(getSegmentKey(meetingId, segmentId)), createWriteStream(path));
	return path;
}

export async function deleteSegmentFiles(context: ServerContext, meetingId: string): Promise<void> {
	await context.adapters.mediaStorage.deleteObjects(`meetings/${meetingId}/segments`);
	if (context.config.RECORDING_DIRECTORY)
		await rm(getRoomDirectory(context, meetingId), { recursive: true, force: true });
}

export async function deleteSpeechFiles({ adapters }: ServerContext, meetingId: string): Promise<void> {
	await adapters.mediaStorage.deleteObjects(`meetings/${meetingId}/speech`);
}

export async function deleteWorkingFiles(context: ServerContext, meetingId: string): Promise<void> {
	await deleteSegmentFiles(context, meetingId);
	await context.adapters.mediaStorage.deleteObjects(`meetings/${meetingId}`);
}
