import type { Media } from "@tern/protocol/media";
import type { Message } from "@tern/protocol/messages";
import { compact } from "es-toolkit/array/compact";
import { difference } from "es-toolkit/array/difference";
import type { AppClient } from "@/src/client";
import { getModuleLogger } from "@/src/logger/logger";
import type { FilePath } from "@/src/services/files/types";
import type { OutboxItem } from "@/src/stores/schema";
import { getMessageSource, getQueuedSource, hasMedia } from "@/src/utils/media-sources";
import { combineSubscriptions, type Unsubscribe } from "@/src/utils/subscriptions";
import { deleteUnknownFiles, discardFile, recordCachedFile } from "./media-cache";

const logger = getModuleLogger("queued-files");

/** The item's attachment, unless it is a forward of media that the server already has. */
export function getQueuedMedia({ payload, media }: OutboxItem): Media | undefined {
	return payload.forwardedFromId ? undefined : media;
}

function listQueuedPaths({ stores }: AppClient): FilePath[] {
	const attachments = compact(stores.outbox.getAll().map(getQueuedMedia));
	const recordings = stores.media.voiceDrafts.getAll().map((draft) => draft.media);
	return [...attachments, ...recordings].map((media) => getQueuedSource(media).path);
}

/** Moves a sent file into the cache, which spares its sender the download. Never rejects. */
export async function cacheSentFile(client: AppClient, queuedMedia: Media, message: Message): Promise<void> {
	// The server converts photos and videos, and saving or sharing must give its version, without the location.
	if (!hasMedia(message) || message.kind === "image" || message.kind === "video") return;
	const source = getMessageSource(message, "original");
	try {
		const file = await client.services.files.findFile(getQueuedSource(queuedMedia).path);
		if (!file) return;
		await client.services.files.moveFile(file.uri, source.path);
		recordCachedFile(client, source, file.bytes);
	} catch (error) {
		logger.warn("caching a sent file failed", { error });
	}
}

/** Deletes each queued file once neither the outbox nor a voice draft refers to it. */
export function startQueuedFileCleanup(client: AppClient): Unsubscribe {
	let queuedPaths = listQueuedPaths(client);

	function deleteReleasedFiles(): void {
		const previousPaths = queuedPaths;
		queuedPaths = listQueuedPaths(client);
		for (const path of difference(previousPaths, queuedPaths)) discardFile(client, path);
	}

	deleteUnknownFiles(client, "queue", (path) => queuedPaths.includes(path));
	return combineSubscriptions(
		client.stores.outbox.subscribe(deleteReleasedFiles),
		client.stores.media.voiceDrafts.subscribe(deleteReleasedFiles),
	);
}
