import { randomUUID } from "node:crypto";
import { stat } from "node:fs/promises";
import { parse } from "node:path";
import type { Media, MediaKind, UploadMetadata } from "@tern/protocol/media";
import { fileTypeFromFile } from "file-type";
import type { ServerContext } from "../context";
import { addSeconds } from "../core/clock";
import { runInTemporaryDirectory } from "../core/temporary-directory";
import { UNUSED_UPLOAD_SECONDS } from "./cleanup";
import { processImage } from "./processing/image";
import type { ProcessedFile } from "./processing/processed-file";
import { processVideo } from "./processing/video";
import { processVoice } from "./processing/voice";
import { insertDeletionCheck, insertMedia } from "./queries";
import { getStorageKey } from "./storage/keys";

export interface NewMedia extends UploadMetadata {
	/** Generated when omitted. Storing the same file under the same id again changes nothing. */
	id?: string;
	ownerId: string;
}

async function processDocument(path: string): Promise<ProcessedFile> {
	// Any bytes are a valid document, including an archive that the detector cannot parse.
	const detectedType = await fileTypeFromFile(path).catch(() => undefined);
	return { path, mime: detectedType?.mime ?? "application/octet-stream" };
}

const PROCESSORS: Record<MediaKind, (inputPath: string, outputDirectory: string) => Promise<ProcessedFile>> = {
	image: processImage,
	video: processVideo,
	voice: processVoice,
	file: processDocument,
};

/** Stores `file` as it is. The media is deleted after `UNUSED_UPLOAD_SECONDS` unless a row references it by then. */
export async function storeProcessedFile(
	{ database, clock, adapters }: ServerContext,
	file: ProcessedFile,
	{ id = randomUUID(), ownerId, kind, fileName, waveform }: NewMedia,
): Promise<Media> {
	const media: Media = {
		id,
		ownerId,
		kind,
		mime: file.mime,
		bytes: (await stat(file.path)).size,
		fileName: file.extension ? `${parse(fileName).name}.${file.extension}` : fileName,
		width: file.width ?? null,
		height: file.height ?? null,
		durationMs: file.durationMs ?? null,
		waveform: waveform ?? null,
	};
	await insertDeletionCheck(database, id, addSeconds(clock.now(), UNUSED_UPLOAD_SECONDS));
	await adapters.mediaStorage.writeObject(getStorageKey(id, "original"), file.path);
	if (file.thumbnailPath) await adapters.mediaStorage.writeObject(getStorageKey(id, "thumbnail"), file.thumbnailPath);
	await insertMedia(database, media, clock.now());
	return media;
}

/** Validates, converts and stores the local file at `filePath`, which it leaves in place. */
export function storeMediaFile(context: ServerContext, filePath: string, newMedia: NewMedia): Promise<Media> {
	return runInTemporaryDirectory(async (directory) =>
		storeProcessedFile(context, await PROCESSORS[newMedia.kind](filePath, directory), newMedia),
	);
}
