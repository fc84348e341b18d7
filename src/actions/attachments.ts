import { isCancelledError } from "@tanstack/react-query";
import { checkFileSize, type Media } from "@tern/protocol/media";
import type { Plan } from "@tern/protocol/plans";
import type { AppClient } from "@/src/client";
import type { PickedFile } from "@/src/services/media-picker/types";
import type { Services } from "@/src/services/types";
import { getMediaFileQuery } from "@/src/sync/media-cache";
import { createId } from "@/src/utils/ids";
import { getMessageSource, getQueuedSource, type MediaMessage } from "@/src/utils/media-sources";
import { queueMessage } from "./messages";

interface AttachmentSelection {
	files: PickedFile[];
	refusals: { file: PickedFile; error: unknown }[];
}

export interface AttachmentOptions {
	conversationId: string;
	/** The caption. */
	body?: string;
	replyToId?: string;
}

/** Sets apart the files that are empty or over the limit of `plan`. */
export function partitionAttachments(pickedFiles: PickedFile[], plan: Plan): AttachmentSelection {
	const selection: AttachmentSelection = { files: [], refusals: [] };
	for (const file of pickedFiles) {
		try {
			checkFileSize(file.bytes, plan);
			selection.files.push(file);
		} catch (error) {
			selection.refusals.push({ file, error });
		}
	}
	return selection;
}

export function discardAttachments({ services }: AppClient, files: PickedFile[]): void {
	// The next launch deletes whatever this fails to.
	for (const { uri } of files) services.files.deleteTemporaryFile(uri).catch(() => {});
}

/** Queues a file that is in the queue directory. Until it is uploaded, its media id is the message's `clientId`. */
export function queueAttachment(client: AppClient, media: Media, options: AttachmentOptions): Promise<void> {
	return queueMessage(client, { ...options, clientId: media.id, kind: media.kind, mediaId: media.id }, media);
}

/** Resolves once the file and its message are on disk. */
export async function sendAttachment(
	client: AppClient,
	{ uri, ...properties }: PickedFile,
	options: AttachmentOptions,
): Promise<void> {
	const media = { ...properties, id: createId(), ownerId: client.userId };
	await client.services.files.moveFile(uri, getQueuedSource(media).path);
	await queueAttachment(client, media, options);
}

/** Resolves to a local URI, or to undefined when the download is cancelled. */
async function downloadOriginal(client: AppClient, message: MediaMessage): Promise<string | undefined> {
	try {
		return await client.queryClient.fetchQuery(getMediaFileQuery(client, getMessageSource(message, "original")));
	} catch (error) {
		if (!isCancelledError(error)) throw error;
	}
}

export function cancelDownload(client: AppClient, message: MediaMessage): void {
	const { queryKey } = getMediaFileQuery(client, getMessageSource(message, "original"));
	void client.queryClient.cancelQueries({ queryKey });
}

export async function openAttachment(client: AppClient, message: MediaMessage): Promise<void> {
	const uri = await downloadOriginal(client, message);
	if (uri) await client.services.files.openFile(uri, message.media.fileName);
}

export async function shareAttachment(client: AppClient, message: MediaMessage): Promise<void> {
	const uri = await downloadOriginal(client, message);
	if (uri) await client.services.files.shareFile(uri, message.media.fileName);
}

/** Resolves to false when the download is cancelled. */
export async function saveAttachmentToPhotos(client: AppClient, message: MediaMessage): Promise<boolean> {
	const uri = await downloadOriginal(client, message);
	if (uri) await client.services.photoLibrary.saveFile(uri);
	return uri !== undefined;
}

/** Erases cached media, queued attachments and temporary files. */
export async function eraseMediaFiles({ files }: Services): Promise<void> {
	const paths = [...(await files.listFiles("cache")), ...(await files.listFiles("queue"))];
	for (const path of paths) await files.deleteFile(path);
	await files.deleteTemporaryFiles();
}
