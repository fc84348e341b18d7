import { createWriteStream } from "node:fs";
import { stat } from "node:fs/promises";
import { join } from "node:path";
import { finished, pipeline } from "node:stream/promises";
import { createFieldError } from "@tern/protocol/errors";
import { checkFileSize, createFileTooLargeError, type Media, uploadMetadataSchema } from "@tern/protocol/media";
import { PLAN_RULES, type Plan } from "@tern/protocol/plans";
import busboy, { type Busboy } from "busboy";
import type { Request } from "express";
import type { ServerContext } from "../../context";
import { runInTemporaryDirectory } from "../../core/temporary-directory";
import { getUser } from "../../users/queries";
import { storeMediaFile } from "../store-media";

/** An upper bound for a form's boundaries and text fields. */
const MAX_FORM_OVERHEAD_BYTES = 16_384;

function createFormParser(request: Request, fileSize: number): Busboy {
	try {
		const limits = { files: 1, fields: 8, fieldSize: 1024, fileSize };
		return busboy({ headers: request.headers, defParamCharset: "utf8", limits });
	} catch {
		throw createFieldError("payload", "is not multipart/form-data");
	}
}

/** Writes the part `file` to `filePath` and resolves to the text fields. Rejects as soon as it passes the limit of `plan`. */
function receiveForm(request: Request, filePath: string, plan: Plan): Promise<Record<string, string>> {
	// busboy reports a file that reaches its limit, and a file of exactly maxFileBytes is allowed.
	const parser = createFormParser(request, PLAN_RULES[plan].maxFileBytes + 1);
	const fields: Record<string, string> = {};
	let fileWrite: Promise<void> | undefined;

	return new Promise<Record<string, string>>((resolve, reject) => {
		function finishForm(): void {
			if (fileWrite) fileWrite.then(() => resolve(fields), reject);
			else reject(createFieldError("file", "is missing"));
		}

		function rejectForm(): void {
			reject(createFieldError("payload", "is truncated or malformed multipart/form-data"));
		}

		parser.on("field", (name, value) => {
			fields[name] = value;
		});
		parser.on("file", (_name, file, { filename = "" }) => {
			fields.fileName ??= filename;
			fileWrite = pipeline(file, createWriteStream(filePath));
			fileWrite.catch(reject);
			file.on("limit", () => reject(createFileTooLargeError(plan)));
		});
		parser.on("error", rejectForm).on("finish", finishForm);
		finished(request).catch(rejectForm);
		request.pipe(parser);
	}).finally(() => {
		request.unpipe(parser).resume();
		parser.destroy();
	});
}

export async function receiveMultipartUpload(context: ServerContext, request: Request): Promise<Media> {
	const ownerId = request.userId;
	await context.rateLimiter.consumePoints("uploadsPerUser", ownerId);
	const { plan } = await getUser(context.database, ownerId);
	if (Number(request.get("Content-Length")) > PLAN_RULES[plan].maxFileBytes + MAX_FORM_OVERHEAD_BYTES)
		throw createFileTooLargeError(plan);

	return runInTemporaryDirectory(async (directory) => {
		const filePath = join(directory, "upload");
		const metadata = uploadMetadataSchema.parse(await receiveForm(request, filePath, plan));
		checkFileSize((await stat(filePath)).size, plan);
		return storeMediaFile(context, filePath, { ...metadata, ownerId });
	});
}
