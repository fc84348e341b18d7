import { createWriteStream } from "node:fs";
import { join } from "node:path";
import { pipeline } from "node:stream/promises";
import { ApiError, createFieldError } from "@tern/protocol/errors";
import { type Media, uploadMetadataSchema } from "@tern/protocol/media";
import type { ServerContext } from "../../context";
import { runInTemporaryDirectory } from "../../core/temporary-directory";
import { deleteUpload } from "../cleanup";
import { findMedia } from "../queries";
import { storeMediaFile } from "../store-media";
import { findUpload, type UploadRow } from "./queries";

function storeJoinedParts(context: ServerContext, { id, ownerId, metadata, partKeys }: UploadRow): Promise<Media> {
	return runInTemporaryDirectory(async (directory) => {
		const filePath = join(directory, "upload");
		for (const key of partKeys) {
			await pipeline(await context.adapters.mediaStorage.readObject(key), createWriteStream(filePath, { flags: "a" }));
		}
		return storeMediaFile(context, filePath, { ...uploadMetadataSchema.parse(metadata), id, ownerId });
	});
}

/** Turns a fully received upload into media with the same id. A repeat returns that media. */
export async function completeUpload(context: ServerContext, ownerId: string, uploadId: string): Promise<Media> {
	const upload = await findUpload(context.database, ownerId, uploadId);
	const existingMedia = await findMedia(context.database, uploadId);
	if (existingMedia?.ownerId === ownerId) return existingMedia;
	if (!upload) throw new ApiError("not_found", `uploadId=${uploadId} does not exist`);
	if (upload.receivedBytes < upload.totalBytes)
		throw createFieldError("id", `has receivedBytes=${upload.receivedBytes} of totalBytes=${upload.totalBytes}`);

	const media = await storeJoinedParts(context, upload);
	await deleteUpload(context, uploadId);
	return media;
}
