import { randomUUID } from "node:crypto";
import { createWriteStream } from "node:fs";
import { stat } from "node:fs/promises";
import { join } from "node:path";
import type { Readable } from "node:stream";
import { pipeline } from "node:stream/promises";
import { checkFileSize, uploadMetadataSchema } from "@tern/protocol/media";
import { DataStore, ERRORS, Upload } from "@tus/server";
import type { ServerContext } from "../../context";
import { runInTemporaryDirectory } from "../../core/temporary-directory";
import { getUser } from "../../users/queries";
import { deleteUpload } from "../cleanup";
import { getUploadPrefix } from "../storage/keys";
import { appendUploadPart, findUpload, insertUpload } from "./queries";

/** One user's tus uploads, with offsets in PostgreSQL and bytes in `MediaStorage`. */
export class UploadStore extends DataStore {
	override extensions = ["creation", "termination"];

	constructor(
		private readonly context: ServerContext,
		private readonly ownerId: string,
	) {
		super();
	}

	override async create(upload: Upload): Promise<Upload> {
		const { database, clock, rateLimiter } = this.context;
		const { kind, fileName, waveform } = uploadMetadataSchema.parse(upload.metadata ?? {});
		const metadata = { kind, fileName, ...(waveform && { waveform: waveform.join() }) };
		const totalBytes = upload.size ?? 0;
		checkFileSize(totalBytes, (await getUser(database, this.ownerId)).plan);
		await rateLimiter.consumePoints("uploadsPerUser", this.ownerId);
		await insertUpload(database, { id: upload.id, ownerId: this.ownerId, metadata, totalBytes }, clock.now());
		return upload;
	}

	override async getUpload(id: string): Promise<Upload> {
		const row = await findUpload(this.context.database, this.ownerId, id);
		if (!row) throw ERRORS.FILE_NOT_FOUND;
		return new Upload({ id, size: row.totalBytes, offset: row.receivedBytes, metadata: row.metadata });
	}

	/** Stores one request's body as a part, and returns the new offset. */
	override write(body: Readable, id: string, offset: number): Promise<number> {
		const { database, clock, adapters } = this.context;
		return runInTemporaryDirectory(async (directory) => {
			const partPath = join(directory, "part");
			await pipeline(body, createWriteStream(partPath));
			const part = { key: `${getUploadPrefix(id)}/${randomUUID()}`, offset, bytes: (await stat(partPath)).size };
			if (part.bytes === 0) return offset;

			await adapters.mediaStorage.writeObject(part.key, partPath);
			if (await appendUploadPart(database, id, part, clock.now())) return offset + part.bytes;
			// The upload may have been deleted while this part was on its way to storage.
			if (!(await findUpload(database, this.ownerId, id))) await deleteUpload(this.context, id);
			throw ERRORS.INVALID_OFFSET;
		});
	}

	override async remove(id: string): Promise<void> {
		await this.getUpload(id);
		await deleteUpload(this.context, id);
	}
}
