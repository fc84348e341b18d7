import { randomBytes } from "node:crypto";
import { partitionAttachments, sendAttachment } from "@/src/actions/attachments";
import { deleteMessageForEveryone, deleteMessageForMe } from "@/src/actions/message-changes";
import { deleteUnsentMessage } from "@/src/actions/messages";
import { signOut } from "@/src/actions/session";
import { deleteUpload, fetchUploadOffset } from "@/src/api/uploads";
import { recordCachedFile } from "@/src/sync/media-cache";
import { relaunchApp } from "../support/test-client";
import {
	createMediaChat,
	createPickedDocument,
	readAttachment,
	waitForMediaMessage,
	waitForNoFiles,
} from "../support/test-media";
import { setUpServer } from "../support/test-server";
import { waitUntil } from "../support/wait-until";

const MEGABYTE = 1024 * 1024;
const server = setUpServer();

function sendDocument(device, conversationId, content = "Pier 4") {
	return sendAttachment(device.client, createPickedDocument(device, content), { conversationId });
}

/** Sends a document whose first part never finishes. Resolves to its outbox item and the part's abort signal. */
async function startStalledUpload(device, conversationId) {
	const uploadRange = jest
		.spyOn(device.services.files, "uploadRange")
		.mockImplementationOnce(
			(_uri, _range, { signal }) => new Promise((_resolve, reject) => signal.addEventListener("abort", reject)),
		);
	await sendDocument(device, conversationId);
	await waitUntil(() => expect(uploadRange).toHaveBeenCalled());
	return { item: device.client.stores.outbox.getAll()[0], signal: uploadRange.mock.calls[0][2].signal };
}

describe("uploading", () => {
	test("a file queued offline is sent after a restart", async () => {
		const { ana, ben, conversationId } = await createMediaChat(server);
		ana.setOnline(false);
		await sendDocument(ana, conversationId);
		await relaunchApp(ana);
		ana.setOnline(true);
		const message = await waitForMediaMessage(ben, conversationId);
		expect(message.media.fileName).toBe("Relatório.txt");
		expect(String(await readAttachment(ben, message))).toBe("Pier 4");
		await waitForNoFiles(ana, "queue");
	});

	test("an upload cut at 60% resumes at 60%", async () => {
		const { ana, ben, conversationId } = await createMediaChat(server);
		const content = randomBytes(10 * MEGABYTE);
		const { uploadRange } = ana.services.files;
		const offsetsInMegabytes = [];
		ana.services.files.uploadRange = async (uri, range, request) => {
			offsetsInMegabytes.push(range.offset / MEGABYTE);
			if (offsetsInMegabytes.length === 4) throw new Error("connection reset");
			return uploadRange(uri, range, request);
		};
		await sendDocument(ana, conversationId, content);
		const message = await waitForMediaMessage(ben, conversationId);
		expect(offsetsInMegabytes).toEqual([0, 2, 4, 6, 6, 8]);
		expect((await readAttachment(ben, message)).equals(content)).toBe(true);
	});

	test("an upload that the server has swept starts again", async () => {
		const { ana, ben, conversationId } = await createMediaChat(server);
		const { item } = await startStalledUpload(ana, conversationId);
		await deleteUpload(ana.client, item.uploadPath);
		await relaunchApp(ana);
		expect((await waitForMediaMessage(ben, conversationId)).media.bytes).toBe(6);
	});

	test("cancelling aborts the transfer and deletes the file on both sides", async () => {
		const { ana, conversationId } = await createMediaChat(server);
		const { item, signal } = await startStalledUpload(ana, conversationId);
		deleteUnsentMessage(ana.client, item.clientId);
		expect(signal.aborted).toBe(true);
		await waitForNoFiles(ana, "queue");
		await waitUntil(() =>
			expect(fetchUploadOffset(ana.client, item.uploadPath)).rejects.toMatchObject({ code: "not_found" }),
		);
	});

	test("a 700 MB video is refused on Free as it is picked", () => {
		const file = { kind: "video", fileName: "trip.mov", bytes: 700 * MEGABYTE };
		expect(partitionAttachments([file], "free")).toMatchObject({
			files: [],
			refusals: [{ file, error: { code: "file_too_large" } }],
		});
	});
});

describe("the media cache", () => {
	async function createChatWithDownload({ disappearSeconds = null } = {}) {
		const { ana, ben, conversationId } = await createMediaChat(server);
		await ana.client.api.patch(`/conversations/${conversationId}`, { disappearSeconds });
		await sendDocument(ana, conversationId);
		const message = await waitForMediaMessage(ben, conversationId);
		await readAttachment(ben, message);
		return { ana, ben, conversationId, message };
	}

	async function relaunchOffline(device) {
		device.setOnline(false);
		await device.client.stores.persister.saveAllStores();
		await relaunchApp(device);
	}

	test("a downloaded file opens offline after a restart", async () => {
		const { ben, message } = await createChatWithDownload();
		await relaunchOffline(ben);
		expect(String(await readAttachment(ben, message))).toBe("Pier 4");
	});

	test("delete for everyone erases the recipient's copy", async () => {
		const { ana, ben, message } = await createChatWithDownload();
		await deleteMessageForEveryone(ana.client, message.id);
		await waitForNoFiles(ben, "cache");
	});

	test("delete for me erases the copy", async () => {
		const { ben, message } = await createChatWithDownload();
		await deleteMessageForMe(ben.client, message);
		await waitForNoFiles(ben, "cache");
	});

	test("deleting the chat erases the copy", async () => {
		const { ben, conversationId } = await createChatWithDownload();
		await ben.client.api.delete(`/conversations/${conversationId}`);
		await waitForNoFiles(ben, "cache");
	});

	test("expiry erases the copy while offline", async () => {
		const { ben } = await createChatWithDownload({ disappearSeconds: 86_400 });
		await relaunchOffline(ben);
		ben.client.stores.clockOffsetMs.set(2 * 86_400_000);
		await waitForNoFiles(ben, "cache");
	});

	test("sign-out erases cached and queued files", async () => {
		const { ben, conversationId } = await createChatWithDownload();
		ben.setOnline(false);
		await sendDocument(ben, conversationId);
		await signOut(ben.client);
		expect(await ben.blobs.listPaths()).toEqual([]);
	});

	test("past 512 MB the least recently used file is evicted", async () => {
		const { ana } = await createMediaChat(server);
		const { cachedFiles } = ana.client.stores.media;
		cachedFiles.set("cache/recent", { path: "cache/recent", bytes: 200 * MEGABYTE, lastUsedAtMs: 2 });
		cachedFiles.set("cache/old", { path: "cache/old", bytes: 200 * MEGABYTE, lastUsedAtMs: 1 });
		recordCachedFile(ana.client, { path: "cache/new" }, 200 * MEGABYTE);
		expect(cachedFiles.getAll().map(({ path }) => path)).toEqual(["cache/recent", "cache/new"]);
	});

	test("a download renews an expired access token", async () => {
		const { ana, ben, conversationId } = await createMediaChat(server);
		await sendDocument(ana, conversationId);
		const message = await waitForMediaMessage(ben, conversationId);
		await server.callMethod("clock.advanceSeconds", 16 * 60);
		expect(String(await readAttachment(ben, message))).toBe("Pier 4");
	});
});
