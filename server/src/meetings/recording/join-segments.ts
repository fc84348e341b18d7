import { writeFile } from "node:fs/promises";
import { join } from "node:path";
import { chunk, sumBy } from "es-toolkit";
import type { ServerContext } from "../../context";
import { downloadSegment, getSegmentFileName } from "../working-files";
import { FRAME_MS } from "./encode-segment";
import { formatSeconds, runFfmpeg } from "./ffmpeg";
import type { Segment } from "./queries";

const DOWNLOAD_BATCH_SIZE = 4;
/** Upper bounds for an MP4's index. A video frame and its three audio frames typically take 30 bytes. */
const INDEX_BYTES_PER_FRAME = 128;
const INDEX_HEADER_BYTES = 4_096;

export async function downloadSegments(
	context: ServerContext,
	meetingId: string,
	segments: Segment[],
	directory: string,
): Promise<void> {
	for (const batch of chunk(segments, DOWNLOAD_BATCH_SIZE))
		await Promise.all(batch.map(({ id }) => downloadSegment(context, meetingId, id, directory)));
}

/** Joins the segments that were downloaded to `directory`, without encoding. Returns the path of the MP4. */
export async function joinSegments(segments: Segment[], directory: string): Promise<string> {
	const listPath = join(directory, "segments.txt");
	const outputPath = join(directory, "recording.mp4");
	await writeFile(
		listPath,
		segments.map(
			({ id, durationMs }) => `file ${getSegmentFileName(id)}\nduration ${formatSeconds(durationMs ?? 0)}\n`,
		),
	);
	const frameCount = Math.ceil(sumBy(segments, ({ durationMs }) => durationMs ?? 0) / FRAME_MS);
	await runFfmpeg([
		// The segments' packets are whole and have timestamps, so parsing them would only take time.
		["-fflags", "+noparse+nofillin", "-f", "concat", "-auto_convert", "0", "-i", listPath],
		// Reserves room for the index at the start. `-movflags +faststart` would rewrite the whole file to move it there.
		["-c", "copy", "-moov_size", String(INDEX_HEADER_BYTES + frameCount * INDEX_BYTES_PER_FRAME), outputPath],
	]);
	return outputPath;
}
