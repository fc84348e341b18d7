import { readdir } from "node:fs/promises";
import { join } from "node:path";
import sharp from "sharp";

/** Resolves to the raw `Response`. */
export function fetchAs(server, user, path, { headers = {}, ...options } = {}) {
	return fetch(server.url + path, { ...options, headers: { Authorization: `Bearer ${user.accessToken}`, ...headers } });
}

export async function downloadBytes(server, user, path) {
	return Buffer.from(await (await fetchAs(server, user, path)).arrayBuffer());
}

/** A multipart upload. Resolves to `{ status, body }`. */
export async function uploadFile(server, user, kind, content, fileName = "upload.bin") {
	const form = new FormData();
	form.set("kind", kind);
	form.set("file", new Blob([content]), fileName);
	const response = await fetchAs(server, user, "/media", { method: "POST", body: form });
	return { status: response.status, body: await response.json() };
}

export function createImage(width = 80, height = 40) {
	return sharp({ create: { width, height, channels: 3, background: "teal" } });
}

export async function uploadPhoto(server, user) {
	return (await uploadFile(server, user, "image", await createImage().jpeg().toBuffer(), "photo.jpg")).body;
}

/** The names of the objects under `prefix` in the server's media directory. */
export function listStoredObjects(server, prefix) {
	return readdir(join(server.context.config.MEDIA_DIRECTORY, prefix)).catch(() => []);
}

export function createTusClient(server, user) {
	const sendRequest = (method, path, headers = {}, body?) =>
		fetchAs(server, user, path, { method, body, headers: { "Tus-Resumable": "1.0.0", ...headers } });
	const requestUpload = (length) =>
		sendRequest("POST", "/media/uploads", {
			"Upload-Length": length,
			"Upload-Metadata": `kind ${btoa("file")},fileName ${btoa("notes.txt")}`,
		});
	return {
		sendRequest,
		requestUpload,
		/** Resolves to the upload's path. */
		createUpload: async (length) => (await requestUpload(length)).headers.get("Location"),
		getOffset: async (path) => Number((await sendRequest("HEAD", path)).headers.get("Upload-Offset")),
		sendPart: (path, offset, body) =>
			sendRequest("PATCH", path, { "Upload-Offset": offset, "Content-Type": "application/offset+octet-stream" }, body),
	};
}
