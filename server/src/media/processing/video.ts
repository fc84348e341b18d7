import { join } from "node:path";
import { ApiError } from "@tern/protocol/errors";
import sharp from "sharp";
import { createThumbnail } from "./image";
import { createUnreadableMediaError, type ProcessedFile } from "./processed-file";
import { runOnUpload } from "./run-on-upload";

/** The codecs and pixel formats that phones play, which are copied. Any other is converted to H.264. */
const COPIED_FORMATS = [
	{ codec: "h264", pixelFormats: ["yuv420p", "yuvj420p"], options: ["-c:v", "copy"] },
	{ codec: "hevc", pixelFormats: ["yuv420p", "yuvj420p", "yuv420p10le"], options: ["-c:v", "copy", "-tag:v", "hvc1"] },
];
const H264_OPTIONS = [
	["-c:v", "libx264", "-preset", "veryfast", "-pix_fmt", "yuv420p"],
	["-vf", "scale=trunc(iw/2)*2:trunc(ih/2)*2"],
].flat();

interface ProbeResult {
	streams: { codec_type: string; codec_name?: string; pix_fmt?: string }[];
	format: { duration: string };
}

async function probeVideo(path: string): Promise<ProbeResult> {
	const options = [["-of", "json", "-show_entries", "stream=codec_type,codec_name,pix_fmt:format=duration"]];
	return JSON.parse(await runOnUpload("ffprobe", "video", path, options));
}

/** Keeps one video and one audio track. Tags and data tracks, which hold the location, are dropped. */
async function convertToMp4(inputPath: string, outputPath: string): Promise<void> {
	const { streams } = await probeVideo(inputPath);
	const video = streams.find((stream) => stream.codec_type === "video");
	const audioCodec = streams.find((stream) => stream.codec_type === "audio")?.codec_name;
	if (!video?.codec_name) throw createUnreadableMediaError("has no video track");
	const copiedFormat = COPIED_FORMATS.find(
		({ codec, pixelFormats }) => codec === video.codec_name && pixelFormats.includes(video.pix_fmt ?? ""),
	);
	await runOnUpload("ffmpeg", "video", inputPath, [
		["-xerror", "-map", "0:v:0", "-map", "0:a:0?", "-map_metadata", "-1", "-map_chapters", "-1"],
		copiedFormat?.options ?? H264_OPTIONS,
		["-c:a", audioCodec === "aac" ? "copy" : "aac"],
		["-movflags", "+faststart", outputPath],
	]);
}

/** Measures an MP4 that phones can already play, and writes its thumbnail to `outputDirectory`. */
export async function describeMp4(path: string, outputDirectory: string): Promise<ProcessedFile> {
	const framePath = join(outputDirectory, "frame.png");
	// ffmpeg rotates the frame, so its dimensions are the displayed ones.
	await runOnUpload("ffmpeg", "video", path, [["-frames:v", "1", "-vf", "scale=iw*sar:ih", framePath]]);
	const { width, height } = await sharp(framePath).metadata();
	const durationMs = Math.round(Number((await probeVideo(path)).format.duration) * 1000);
	const thumbnailPath = await createThumbnail(framePath, outputDirectory);
	return { path, mime: "video/mp4", extension: "mp4", thumbnailPath, width, height, durationMs };
}

export async function processVideo(inputPath: string, outputDirectory: string): Promise<ProcessedFile> {
	const path = join(outputDirectory, "video.mp4");
	try {
		await convertToMp4(inputPath, path);
		return await describeMp4(path, outputDirectory);
	} catch (error) {
		throw error instanceof ApiError
			? error
			: createUnreadableMediaError("is not a complete MP4, MOV, WebM or AVI video");
	}
}
