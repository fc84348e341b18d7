import { existsSync } from "node:fs";
import { stat } from "node:fs/promises";
import { basename, join } from "node:path";
import { TRACK_SOURCES, type TrackSource } from "@tern/protocol/media-rooms";
import { attempt, chunk, compact, mapAsync, orderBy, partition, sumBy, uniq } from "es-toolkit";
import { runProgram } from "../../core/run-program";
import { listTrackFileNames } from "../working-files";
import { formatSeconds, runFfmpeg } from "./ffmpeg";

const CONVERSION_CONCURRENCY = 4;
const MAX_CAMERA_USER_COUNT = 4;
const TRACK_FILE_NAME = /-user-(?<feedId>[\da-f-]{36})-\d+-(?:audio|video)-(?<mid>\d+)\.mjr$/;
/** A track that received no packet holds only the file signature. */
const EMPTY_TRACK_BYTES = 8;

/** Fills the gaps that lost packets leave, so that later sound keeps its time. */
export const FILL_GAPS_FILTER = "aresample=48000:async=1:first_pts=0";
/** The added silence ends the last utterance. */
const DETECT_SILENCE_FILTER = "apad=pad_dur=2,silencedetect=noise=-45dB:duration=1,ametadata=print:file=-";
const MIN_UTTERANCE_MS = 150;
const UTTERANCE_MARGIN_MS = 250;

interface Interval {
	startMs: number;
	endMs: number;
}

/** One participant's microphone, camera or screen. Its interval is Unix time on the SFU's clock. */
export interface Track extends Interval {
	userId: string;
	source: TrackSource;
	path: string;
	/** The parts with sound, from the start of the track. */
	utterances: Interval[];
}

/** A packet capture, as Janus wrote it. */
type RawTrack = Omit<Track, "startMs" | "utterances">;

async function detectUtterances(audioPath: string): Promise<Interval[]> {
	const output = await runFfmpeg([
		["-i", audioPath],
		["-af", `${FILL_GAPS_FILTER},${DETECT_SILENCE_FILTER}`, "-f", "null", "-"],
	]);
	// Starts and ends of silence alternate.
	const boundariesMs = [...output.matchAll(/silence_(?:start|end)=(\S+)/g)].map(
		([, seconds]) => Number(seconds) * 1000,
	);
	return chunk([0, ...boundariesMs], 2)
		.filter(([startMs = 0, endMs = 0]) => endMs - startMs >= MIN_UTTERANCE_MS)
		.map(([startMs = 0, endMs = 0]) => ({
			startMs: Math.max(0, startMs - UTTERANCE_MARGIN_MS),
			endMs: endMs + UTTERANCE_MARGIN_MS,
		}));
}

/** Writes the format that transcription models read: 16 kHz mono WAV. */
export async function extractUtterance(track: Track, { startMs, endMs }: Interval, outputPath: string): Promise<void> {
	await runFfmpeg([
		["-i", track.path, "-af", FILL_GAPS_FILTER],
		["-ss", formatSeconds(startMs), "-to", formatSeconds(endMs), "-ar", "16000", "-ac", "1", "-bitexact", outputPath],
	]);
}

/** Returns false when ffmpeg runs and rejects the file, as it does for a video without a keyframe. */
async function isDecodable(path: string): Promise<boolean> {
	if (!existsSync(path)) return false;
	try {
		await runFfmpeg([["-i", path, "-frames", "1", "-abort_on", "empty_output", "-f", "null", "-"]]);
		return true;
	} catch (error) {
		if (typeof (error as { code?: unknown }).code !== "number") throw error;
		return false;
	}
}

/** The time of a capture's first packet. Returns undefined when a crash of the SFU has cut the header off. */
async function readStartMs(capturePath: string): Promise<number | undefined> {
	const headerJson = await runProgram("janus-pp-rec", ["--json", capturePath]);
	const [, header] = attempt((): { u: number } => JSON.parse(headerJson));
	return header ? header.u / 1000 : undefined;
}

/** Returns undefined for a track that cannot be decoded. */
async function convertTrack(
	{ userId, source, path: inputPath, endMs }: RawTrack,
	outputDirectory: string,
): Promise<Track | undefined> {
	const startMs = await readStartMs(inputPath);
	if (startMs === undefined) return undefined;
	const path = join(outputDirectory, `${basename(inputPath)}.${source === "microphone" ? "opus" : "webm"}`);
	await runProgram("janus-pp-rec", ["--debug-level=1", inputPath, path]);
	if (!(await isDecodable(path))) return undefined;
	const utterances = source === "microphone" ? await detectUtterances(path) : [];
	return { userId, source, path, utterances, startMs, endMs };
}

/** Omits empty tracks, and those of deleted accounts. */
async function listRawTracks(directory: string, userIdsByFeedId: Map<string, string>): Promise<RawTrack[]> {
	const rawTracks = [];
	for (const fileName of await listTrackFileNames(directory)) {
		const { feedId = "", mid } = TRACK_FILE_NAME.exec(fileName)?.groups ?? {};
		const userId = userIdsByFeedId.get(feedId);
		const source = TRACK_SOURCES[Number(mid)];
		const path = join(directory, fileName);
		const { size, mtimeMs } = await stat(path);
		if (userId && source && size > EMPTY_TRACK_BYTES) rawTracks.push({ userId, source, path, endMs: mtimeMs });
	}
	return rawTracks;
}

/** The cameras of the `MAX_CAMERA_USER_COUNT` participants who speak most in `tracks`. */
function selectCameras(cameras: RawTrack[], tracks: Track[]): RawTrack[] {
	function getSpeechMs(userId: string): number {
		const utterances = tracks.filter((track) => track.userId === userId).flatMap((track) => track.utterances);
		return sumBy(utterances, ({ startMs, endMs }) => endMs - startMs);
	}
	const rankedCameras = orderBy(cameras, [({ userId }) => getSpeechMs(userId), "userId"], ["desc"]);
	const userIds = uniq(rankedCameras.map(({ userId }) => userId)).slice(0, MAX_CAMERA_USER_COUNT);
	return cameras.filter(({ userId }) => userIds.includes(userId));
}

/** Converts Janus's packet captures to playable files: every microphone and screen, and the cameras to be shown. */
export async function convertTracks(
	inputDirectory: string,
	outputDirectory: string,
	userIdsByFeedId: Map<string, string>,
): Promise<Track[]> {
	async function convertAll(rawTracks: RawTrack[]): Promise<Track[]> {
		const options = { concurrency: CONVERSION_CONCURRENCY };
		return compact(await mapAsync(rawTracks, (rawTrack) => convertTrack(rawTrack, outputDirectory), options));
	}

	const rawTracks = await listRawTracks(inputDirectory, userIdsByFeedId);
	const [cameras, microphonesAndScreens] = partition(rawTracks, ({ source }) => source === "camera");
	const tracks = await convertAll(microphonesAndScreens);
	return [...tracks, ...(await convertAll(selectCameras(cameras, tracks)))];
}
