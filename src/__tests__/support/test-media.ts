import { createMemoryBlobStore } from "@/dev/services/fake-files";
import { createFakeMediaServices } from "@/dev/services/fake-media";
import { NO_MEASUREMENTS } from "@/src/services/media-picker/types";
import { getMediaFileQuery } from "@/src/sync/media-cache";
import { getMessageSource } from "@/src/utils/media-sources";
import { createDirectChat, listCachedMessages } from "./test-client";
import { waitUntil } from "./wait-until";

/** A direct chat whose devices expose their files as `blobs`. */
export async function createMediaChat(server) {
	const chat = await createDirectChat(server);
	for (const device of [chat.ana, chat.ben]) {
		device.blobs = createMemoryBlobStore();
		const fakeDevice = { storage: device.services.storage, askUser: async () => true };
		Object.assign(device.services, createFakeMediaServices(fakeDevice, device.blobs));
	}
	return chat;
}

export function createPickedDocument({ blobs }, content) {
	const blob = new Blob([content]);
	return {
		...NO_MEASUREMENTS,
		kind: "file",
		uri: blobs.createUri(blob),
		bytes: blob.size,
		fileName: "Relatório.txt",
		mime: "text/plain",
	};
}

export async function waitForMediaMessage(device, conversationId) {
	let message;
	await waitUntil(async () => {
		message = (await listCachedMessages(device, conversationId)).find(({ media }) => media);
		expect(message).toBeDefined();
	});
	return message;
}

/** Downloads through the device's cache. */
export async function readAttachment({ client, blobs }, message) {
	const uri = await client.queryClient.fetchQuery(getMediaFileQuery(client, getMessageSource(message, "original")));
	return Buffer.from(await (await blobs.resolveUri(uri)).arrayBuffer());
}

export function waitForNoFiles({ services }, directory) {
	return waitUntil(async () => expect(await services.files.listFiles(directory)).toEqual([]));
}
