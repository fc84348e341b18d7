import { ApiError, hasErrorCode } from "@tern/protocol/errors";
import type { Media } from "@tern/protocol/media";
import { completeUpload, createUpload, deleteUpload, fetchUploadOffset, uploadPart } from "@/src/api/uploads";
import type { AppClient } from "@/src/client";
import { getQueuedSource } from "@/src/utils/media-sources";
import { trackProgress } from "./media-cache";

/** The most that the app holds in memory, and the most that an interruption can cost. */
const PART_BYTES = 2 * 1024 * 1024;

/** Sends the file from `startOffset` on, and completes the upload. `media.id` is the outbox item's `clientId`. */
async function finishUpload(
	client: AppClient,
	media: Media,
	{ uploadPath, startOffset }: { uploadPath: string; startOffset: number },
	signal: AbortSignal,
): Promise<Media> {
	const { path } = getQueuedSource(media);
	const file = await client.services.files.findFile(path);
	if (!file) throw new ApiError("not_found", `no queued file for clientId=${media.id}`);

	return trackProgress(client, path, async (onProgress) => {
		onProgress(startOffset);
		for (let offset = startOffset; offset < file.bytes; offset += PART_BYTES) {
			const part = { uri: file.uri, offset, length: Math.min(PART_BYTES, file.bytes - offset) };
			await uploadPart(client, uploadPath, part, { signal, onProgress: (bytes) => onProgress(offset + bytes) });
			// A long upload that keeps advancing must not run out of attempts.
			client.stores.outbox.update(media.id, { attempts: 0 });
		}
		return completeUpload(client, uploadPath, signal);
	});
}

function ignoreNotFound(error: unknown): undefined {
	if (!hasErrorCode(error, "not_found")) throw error;
}

/** Resolves to undefined when the server has swept the upload. */
async function resumeUpload(
	client: AppClient,
	media: Media,
	uploadPath: string,
	signal: AbortSignal,
): Promise<Media | undefined> {
	const startOffset = await fetchUploadOffset(client, uploadPath).catch(ignoreNotFound);
	// An upload without an offset may be one that an earlier attempt completed.
	if (startOffset === undefined) return completeUpload(client, uploadPath, signal).catch(ignoreNotFound);
	return finishUpload(client, media, { uploadPath, startOffset }, signal);
}

/** Uploads an outbox item's file, continuing where an earlier attempt stopped. Deleting the item cancels it. */
export async function uploadAttachment(client: AppClient, media: Media, stopSignal: AbortSignal): Promise<Media> {
	const { outbox, saveOutbox } = client.stores;
	const controller = new AbortController();
	let uploadPath = outbox.get(media.id)?.uploadPath;

	function abortIfCancelled(): void {
		if (stopSignal.aborted || !outbox.get(media.id)) controller.abort();
	}

	const unsubscribe = outbox.subscribe(abortIfCancelled, media.id);
	stopSignal.addEventListener("abort", abortIfCancelled);
	abortIfCancelled();
	try {
		const resumedMedia = uploadPath && (await resumeUpload(client, media, uploadPath, controller.signal));
		if (resumedMedia) return resumedMedia;
		uploadPath = await createUpload(client, media);
		outbox.update(media.id, { uploadPath });
		await saveOutbox();
		return await finishUpload(client, media, { uploadPath, startOffset: 0 }, controller.signal);
	} catch (error) {
		// If this request fails too, the server sweeps the upload later.
		if (uploadPath && !outbox.get(media.id)) deleteUpload(client, uploadPath).catch(() => {});
		throw error;
	} finally {
		unsubscribe();
		stopSignal.removeEventListener("abort", abortIfCancelled);
	}
}
