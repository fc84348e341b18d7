import { execFileSync } from "node:child_process";
import { mkdir, utimes, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { TRACK_SOURCES, type TrackSource } from "@tern/protocol/media-rooms";
import { runInTemporaryDirectory } from "@tern/server/core/temporary-directory";
import { range } from "es-toolkit";

// Writes what Janus writes while it records, without a live meeting and faster than real time.

const MAX_PAYLOAD_BYTES = 1_100;
export const PAYLOAD_TYPE = 96;

const FORMATS = {
	audio: { header: { t: "a", c: "opus" }, frameMs: 20, ticksPerMs: 48, encoder: "libopus -b:a 32k -ar 48000" },
	video: {
		header: { t: "v", c: "vp8" },
		frameMs: 40,
		ticksPerMs: 90,
		encoder: "libvpx -b:v 1200k -deadline realtime -r 25",
	},
};

interface TrackFile {
	feedId: string;
	source: TrackSource;
	frames: Buffer[];
	/** Unix time. */
	startMs: number;
}

/** Encodes one of ffmpeg's synthetic sources, such as "color=red", as Opus or VP8 frames. */
export function encodeFrames(kind: keyof typeof FORMATS, filterGraph: string, seconds: number): Promise<Buffer[]> {
	return runInTemporaryDirectory(async (directory) => {
		const runProgram = (program: string, options: string, ...input: string[]): Buffer =>
			execFileSync(program, ["-v", "error", ...input, ...options.split(" ")], { cwd: directory, maxBuffer: 2 ** 26 });
		runProgram("ffmpeg", `-t ${seconds} -c ${FORMATS[kind].encoder} track.webm`, "-f", "lavfi", "-i", filterGraph);
		const data = runProgram("ffmpeg", "-i track.webm -map 0 -c copy -f data -");
		const { packets } = JSON.parse(String(runProgram("ffprobe", "-of json -show_entries packet=size track.webm")));
		let endOffset = 0;
		return packets.map(({ size }: { size: string }) => {
			endOffset += Number(size);
			return data.subarray(endOffset - Number(size), endOffset);
		});
	});
}

/** A VP8 payload starts with a descriptor, which marks the first packet of a frame. */
function splitVideoFrame(frame: Buffer): Buffer[] {
	return range(0, frame.length, MAX_PAYLOAD_BYTES).map((offset) =>
		Buffer.concat([Buffer.of(offset === 0 ? 0x10 : 0), frame.subarray(offset, offset + MAX_PAYLOAD_BYTES)]),
	);
}

function encodeInteger(value: number, byteCount: number): Buffer {
	const buffer = Buffer.alloc(byteCount);
	buffer.writeUIntBE(value, 0, byteCount);
	return buffer;
}

export function createRtpHeader(sequenceNumber: number, timestamp: number, ssrc: number, hasMarker: boolean): Buffer {
	const flags = Buffer.of(0x80, (hasMarker ? 0x80 : 0) | PAYLOAD_TYPE);
	return Buffer.concat([flags, encodeInteger(sequenceNumber, 2), encodeInteger(timestamp, 4), encodeInteger(ssrc, 4)]);
}

/** Writes an MJR file: a JSON header, then each RTP packet with its arrival time and length. */
export async function writeTrackFile(directory: string, { feedId, source, frames, startMs }: TrackFile): Promise<void> {
	const kind = source === "microphone" ? "audio" : "video";
	const { header, frameMs, ticksPerMs } = FORMATS[kind];
	const headerJson = Buffer.from(JSON.stringify({ ...header, s: startMs * 1000, u: startMs * 1000 }));
	const parts = [Buffer.from("MJR00002"), encodeInteger(headerJson.length, 2), headerJson];
	let sequenceNumber = 0;
	for (const [frameIndex, frame] of frames.entries()) {
		const timeMs = (frameIndex + 1) * frameMs;
		const payloads = kind === "video" ? splitVideoFrame(frame) : [frame];
		for (const payload of payloads) {
			sequenceNumber += 1;
			const rtpHeader = createRtpHeader(sequenceNumber, timeMs * ticksPerMs, 1, payload === payloads.at(-1));
			const packet = Buffer.concat([rtpHeader, payload]);
			parts.push(Buffer.from("MEET"), encodeInteger(timeMs, 4), encodeInteger(packet.length, 2), packet);
		}
	}
	const path = join(directory, `videoroom-user-${feedId}-${startMs}-${kind}-${TRACK_SOURCES.indexOf(source)}.mjr`);
	const endedAt = new Date(startMs + frames.length * frameMs);
	await mkdir(directory, { recursive: true });
	await writeFile(path, Buffer.concat(parts));
	await utimes(path, endedAt, endedAt);
}
