import { pipeline } from "node:stream/promises";
import { ApiError } from "@tern/protocol/errors";
import type { Media } from "@tern/protocol/media";
import type { Request, Response } from "express";
import type { ServerContext } from "../context";
import { getStorageKey } from "./storage/keys";
import type { ByteRange } from "./storage/types";

const UNSATISFIABLE_RANGE = -1;

/** Returns undefined when the whole object is to be sent, as it is for a malformed header or several ranges. */
function parseRange(request: Request, response: Response, totalBytes: number): ByteRange | undefined {
	const ranges = request.range(totalBytes, { combine: true });
	if (ranges === UNSATISFIABLE_RANGE) {
		response.set("Content-Range", `bytes */${totalBytes}`);
		throw new ApiError("invalid_range", `Range is outside bytes=${totalBytes}`);
	}
	return typeof ranges === "object" && ranges.type === "bytes" && ranges.length === 1 ? ranges[0] : undefined;
}

async function sendBody(body: NodeJS.ReadableStream, response: Response): Promise<void> {
	response.set("Content-Security-Policy", "default-src 'none'; sandbox");
	await pipeline(body, response).catch((error) => {
		// A player closes its connection whenever it seeks.
		if (error.code !== "ERR_STREAM_PREMATURE_CLOSE") throw error;
	});
}

export async function streamOriginal(
	context: ServerContext,
	media: Media,
	request: Request,
	response: Response,
): Promise<void> {
	const range = parseRange(request, response, media.bytes);
	const body = await context.adapters.mediaStorage.readObject(getStorageKey(media.id, "original"), range);
	if (range) response.status(206).set("Content-Range", `bytes ${range.start}-${range.end}/${media.bytes}`);
	response.attachment(media.fileName).set({
		// A document's bytes are unchecked, so no browser may interpret them.
		"Content-Type": media.kind === "file" ? "application/octet-stream" : media.mime,
		"Content-Length": String(range ? range.end - range.start + 1 : media.bytes),
		"Accept-Ranges": "bytes",
	});
	await sendBody(body, response);
}

export async function streamThumbnail(context: ServerContext, media: Media, response: Response): Promise<void> {
	if (media.kind !== "image" && media.kind !== "video")
		throw new ApiError("not_found", `media of kind "${media.kind}" has no thumbnail`);
	const body = await context.adapters.mediaStorage.readObject(getStorageKey(media.id, "thumbnail"));
	await sendBody(body, response.type("image/webp"));
}
