import { createFieldError } from "@tern/protocol/errors";
import { MAX_VOICE_DURATION_MS } from "@tern/protocol/media";
import { fileTypeFromFile } from "file-type";
import { parseFile } from "music-metadata";
import { createUnreadableMediaError, type ProcessedFile } from "./processed-file";

/** A recorder stops a moment after it is told to. */
const DURATION_TOLERANCE_MS = 900;

/** By detected type. Android's recorder labels its audio as MP4. */
const AUDIO_FORMATS: Record<string, { mime: string; extension: string }> = {
	m4a: { mime: "audio/mp4", extension: "m4a" },
	mp4: { mime: "audio/mp4", extension: "m4a" },
	aac: { mime: "audio/aac", extension: "aac" },
	mp3: { mime: "audio/mpeg", extension: "mp3" },
	wav: { mime: "audio/wav", extension: "wav" },
	ogg: { mime: "audio/ogg", extension: "ogg" },
	opus: { mime: "audio/ogg", extension: "ogg" },
	webm: { mime: "audio/webm", extension: "webm" },
};

/** Measures the recording and keeps its bytes, so voice messages need no ffmpeg. */
export async function processVoice(inputPath: string): Promise<ProcessedFile> {
	const detectedType = (await fileTypeFromFile(inputPath))?.ext ?? "unknown";
	const audioFormat = AUDIO_FORMATS[detectedType];
	if (!audioFormat) throw createUnreadableMediaError(`has type "${detectedType}", which is not supported audio`);

	const metadata = await parseFile(inputPath, { duration: true, skipCovers: true }).catch(() => undefined);
	if (!metadata?.format.duration || metadata.format.hasVideo)
		throw createUnreadableMediaError("is not a complete audio recording");
	const durationMs = Math.round(metadata.format.duration * 1000);
	if (durationMs > MAX_VOICE_DURATION_MS + DURATION_TOLERANCE_MS)
		throw createFieldError("file", `durationMs=${durationMs} exceeds maxDurationMs=${MAX_VOICE_DURATION_MS}`);
	return { path: inputPath, ...audioFormat, durationMs };
}
