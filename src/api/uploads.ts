import type { Media, MediaProperties } from "@tern/protocol/media";
import { fromByteArray } from "base64-js";
import type { AppClient } from "@/src/client";
import type { TransferRequest } from "@/src/services/files/types";
import type { PickedFile } from "@/src/services/media-picker/types";
import { runTransfer } from "./transfers";

const TUS_HEADERS = { "Tus-Resumable": "1.0.0" };
/** The server converts a video before it answers. */
const COMPLETION_TIMEOUT_MS = 15 * 60_000;

function encodeMetadata({ kind, fileName, waveform }: MediaProperties): string {
	return Object.entries({ kind, fileName, waveform: waveform?.join() })
		.filter(([, value]) => value)
		.map(([name, value]) => `${name} ${fromByteArray(new TextEncoder().encode(value))}`)
		.join();
}

/** Starts a resumable upload and resolves to its path. */
export async function createUpload({ api }: AppClient, media: MediaProperties): Promise<string> {
	const response = await api.post("/media/uploads", undefined, {
		headers: { ...TUS_HEADERS, "Upload-Length": media.bytes, "Upload-Metadata": encodeMetadata(media) },
	});
	return String(response.headers.location);
}

export async function fetchUploadOffset(client: AppClient, uploadPath: string): Promise<number> {
	// A HEAD response has no error body for `client.api` to interpret.
	const response = await runTransfer(client, uploadPath, () =>
		client.api.head(uploadPath, { headers: TUS_HEADERS, validateStatus: null }),
	);
	return Number(response.headers["upload-offset"]);
}

export async function uploadPart(
	client: AppClient,
	uploadPath: string,
	{ uri, ...range }: { uri: string; offset: number; length: number },
	options: Pick<TransferRequest, "signal" | "onProgress">,
): Promise<void> {
	const partHeaders = {
		...TUS_HEADERS,
		"Upload-Offset": String(range.offset),
		"Content-Type": "application/offset+octet-stream",
	};
	await runTransfer(client, uploadPath, ({ url, headers }) =>
		client.services.files.uploadRange(uri, range, { ...options, url, headers: { ...headers, ...partHeaders } }),
	);
}

export async function completeUpload({ api }: AppClient, uploadPath: string, signal: AbortSignal): Promise<Media> {
	const response = await api.post<Media>(`${uploadPath}/complete`, undefined, {
		signal,
		timeout: COMPLETION_TIMEOUT_MS,
	});
	return response.data;
}

export async function deleteUpload({ api }: AppClient, uploadPath: string): Promise<void> {
	await api.delete(uploadPath, { headers: TUS_HEADERS });
}

/** Uploads a small file in one request. */
export async function uploadWholeFile(client: AppClient, { uri, kind, fileName }: PickedFile): Promise<Media> {
	const { body = "" } = await runTransfer(client, "/media", (request) =>
		client.services.files.uploadForm(uri, { kind, fileName }, request),
	);
	return JSON.parse(body);
}
