import { FILL_GAPS_FILTER } from "./convert-tracks";
import { formatSeconds, runFfmpeg } from "./ffmpeg";
import { FULL_FRAME, type Layer } from "./layout";

/** One video frame lasts exactly three AAC frames, so segments of whole frames join without drift. */
export const FRAME_MS = 64;
const FRAME_RATE = `1000/${FRAME_MS}`;
const BACKGROUND_COLOR = "0x1A1C1F";
/** A video's first and last frames are held this long, to cover the wait for a keyframe at each rotation. */
const FRAME_HOLD_MS = 2_000;

const ENCODER_OPTIONS = [
	["-c:v", "libx264", "-preset", "veryfast", "-crf", "27", "-maxrate", "700k", "-bufsize", "1400k"],
	["-g", "64", "-pix_fmt", "yuv420p", "-threads", "2"],
	// The encoder's priming packet would add 21 ms of sound at each join.
	["-c:a", "aac", "-ac", "1", "-b:a", "64k", "-bsf:a", "noise=amount=0:drop=lt(pts\\,0)"],
].flat();

interface Composition {
	layers: Layer[];
	sounds: { path: string; offsetMs: number }[];
	durationMs: number;
}

/** Draws input `index` over the picture labelled `canvas<index>`. */
function buildLayerFilter({ offsetMs, rectangle, share }: Layer, index: number): string {
	const { x, y, width, height } = rectangle;
	const filters = [
		`setpts=PTS-STARTPTS+${formatSeconds(offsetMs)}/TB`,
		`fps=${FRAME_RATE}:eof_action=pass${offsetMs < FRAME_HOLD_MS ? ":start_time=0" : ""}`,
		// A sender changes its frame size whenever it adapts to its network.
		`scale=${width}:${height}:force_original_aspect_ratio=decrease:force_divisible_by=2:flags=bilinear:eval=frame`,
		`pad=${width}:${height}:-1:-1:${BACKGROUND_COLOR}:eval=frame`,
		`tpad=stop_mode=clone:stop_duration=${formatSeconds(FRAME_HOLD_MS)}`,
	];
	const visibility = share
		? `eof_action=repeat:enable='between(t,${formatSeconds(share.startMs)},${formatSeconds(share.endMs)})'`
		: "eof_action=pass";
	return `[${index}:v]${filters.join(",")}[layer${index}];
		[canvas${index}][layer${index}]overlay=${x}:${y}:${visibility}[canvas${index + 1}]`;
}

function buildFilterGraph({ layers, sounds }: Composition): string {
	const soundLabels = sounds.map((_sound, index) => `[sound${index}]`);
	return [
		`color=${BACKGROUND_COLOR}:size=${FULL_FRAME.width}x${FULL_FRAME.height}:rate=${FRAME_RATE}[canvas0]`,
		...layers.map(buildLayerFilter),
		"anullsrc=sample_rate=48000:channel_layout=mono[silence]",
		...sounds.map(
			({ offsetMs }, index) =>
				`[${layers.length + index}:a]${FILL_GAPS_FILTER},adelay=${Math.round(offsetMs)}:all=1${soundLabels[index]}`,
		),
		`[silence]${soundLabels.join("")}amix=inputs=${sounds.length + 1}:normalize=0,alimiter[audio]`,
	].join(";");
}

/** Every segment has the same format, so that joining them needs no encoding. */
export async function encodeSegment(composition: Composition, outputPath: string): Promise<void> {
	const { layers, sounds, durationMs } = composition;
	await runFfmpeg([
		// By default, a change of frame size restarts the whole filter graph.
		...[...layers, ...sounds].map(({ path }) => ["-reinit_filter", "0", "-i", path]),
		["-filter_complex", buildFilterGraph(composition)],
		["-map", `[canvas${layers.length}]`, "-map", "[audio]", "-t", formatSeconds(durationMs)],
		[...ENCODER_OPTIONS, outputPath],
	]);
}

export async function extractLastFrame(videoPath: string, outputPath: string): Promise<void> {
	await runFfmpeg([["-sseof", "-1", "-i", videoPath, "-update", "1", outputPath]]);
}
