import { randomUUID } from "node:crypto";
import { describe, expect, test } from "vitest";
import { deleteUnusedMedia } from "../../src/media/cleanup";
import { deleteUserMedia } from "../../src/media/delete-user-media";
import { createDirectChat, listMessages, sendText } from "../support/chats";
import { createGroupChat } from "../support/groups";
import { listStoredObjects, uploadFile, uploadPhoto } from "../support/media";
import { setUpServer } from "../support/test-server";
import { createTestUser, signInAgain } from "../support/users";

const DAY_SECONDS = 86_400;
const server = await setUpServer();

function sendMedia(sender, conversationId, { id, kind }, fields = {}) {
	return sender.sendRequest("message:send", { conversationId, clientId: randomUUID(), kind, mediaId: id, ...fields });
}

async function sendPhoto(sender, conversationId) {
	return (await sendMedia(sender, conversationId, await uploadPhoto(server, sender))).data;
}

async function getDownloadStatus(user, { mediaId }) {
	return (await user.api.get(`/media/${mediaId}`)).status;
}

async function listObjectsAfterCleanup(mediaId) {
	await deleteUnusedMedia(server.context);
	return listStoredObjects(server, `media/${mediaId}`);
}

describe("sending", () => {
	test("a photo arrives with its caption and dimensions, live and in history", async () => {
		const { ana, ben, conversationId } = await createDirectChat(server);
		await sendMedia(ana, conversationId, await uploadPhoto(server, ana), { body: "Look" });
		const expected = { kind: "image", body: "Look", media: { width: 80, height: 40, fileName: "photo.jpg" } };
		expect(await ben.waitForEvent("message:new")).toMatchObject(expected);
		expect(await listMessages(ben, conversationId)).toMatchObject([expected]);
	});

	test("another user's upload cannot be attached", async () => {
		const { ana, ben, conversationId } = await createDirectChat(server);
		expect((await sendMedia(ben, conversationId, await uploadPhoto(server, ana))).error.code).toBe("not_found");
	});

	test("a received photo cannot be attached except by forwarding", async () => {
		const { ana, ben, conversationId } = await createDirectChat(server);
		const { id, media } = await sendPhoto(ana, conversationId);
		expect((await sendMedia(ben, conversationId, media)).error.code).toBe("forbidden");
		expect((await sendMedia(ben, conversationId, media, { forwardedFromId: id })).data.media).toEqual({
			...media,
			ownerId: ben.id,
		});
	});

	test("a forward ignores the mediaId in its payload", async () => {
		const { ana, ben, conversationId } = await createDirectChat(server);
		const { id } = await sendText(ana, conversationId, "Hi");
		const ack = await sendMedia(ben, conversationId, await uploadPhoto(server, ana), { forwardedFromId: id });
		expect(ack.data).toMatchObject({ kind: "text", mediaId: null, media: null });
	});

	test("a document cannot be sent as a photo", async () => {
		const { ana, conversationId } = await createDirectChat(server);
		const { body } = await uploadFile(server, ana, "file", "x");
		const ack = await sendMedia(ana, conversationId, { id: body.id, kind: "image" });
		expect(ack.error.fields).toEqual({ mediaId: 'has kind "file", expected "image"' });
	});
});

describe("reading", () => {
	test("a member can download and a non-member cannot", async () => {
		const { ana, ben, conversationId } = await createDirectChat(server);
		const message = await sendPhoto(ana, conversationId);
		expect(await getDownloadStatus(ben, message)).toBe(200);
		expect(await getDownloadStatus(await createTestUser(server), message)).toBe(404);
	});

	test("a removed member loses access, also through an earlier playback link", async () => {
		const { ana, ben, conversationId } = await createGroupChat(server);
		const message = await sendPhoto(ben, conversationId);
		const { body: link } = await ben.api.post(`/media/${message.mediaId}/playback-links`);
		await ana.api.delete(`/conversations/${conversationId}/members/${ben.id}`);
		expect(await getDownloadStatus(ben, message)).toBe(404);
		expect((await fetch(server.url + link.path)).status).toBe(404);
	});

	test("the sender loses access at expiry", async () => {
		const { ana, conversationId } = await createDirectChat(server);
		await ana.api.patch(`/conversations/${conversationId}`, { disappearSeconds: DAY_SECONDS });
		const message = await sendPhoto(ana, conversationId);
		server.clock.advanceSeconds(DAY_SECONDS);
		expect(await getDownloadStatus(await signInAgain(server, ana), message)).toBe(404);
	});

	test("the gallery lists one category, newest first", async () => {
		const { ana, ben, conversationId } = await createDirectChat(server);
		await sendPhoto(ana, conversationId);
		await sendMedia(ana, conversationId, (await uploadFile(server, ana, "file", "x")).body);
		await sendPhoto(ana, conversationId);
		const { body } = await ben.api.get(`/conversations/${conversationId}/media?category=visual`);
		expect(body.messages.map((message) => message.sequence)).toEqual([3, 1]);
	});

	test("a non-member cannot list the gallery", async () => {
		const { conversationId } = await createDirectChat(server);
		const otherUser = await createTestUser(server);
		expect((await otherUser.api.get(`/conversations/${conversationId}/media`)).status).toBe(404);
	});
});

describe("deletion", () => {
	test("deleting for everyone deletes the bytes", async () => {
		const { ana, conversationId } = await createDirectChat(server);
		const { id, mediaId } = await sendPhoto(ana, conversationId);
		await ana.sendRequest("message:delete", { messageId: id, deleteScope: "everyone" });
		await expect.poll(() => listStoredObjects(server, `media/${mediaId}`)).toEqual([]);
	});

	test("a forward keeps the bytes when the original is deleted", async () => {
		const { ana, ben, conversationId } = await createDirectChat(server);
		const { id, media } = await sendPhoto(ana, conversationId);
		await sendMedia(ben, conversationId, media, { forwardedFromId: id });
		await ana.sendRequest("message:delete", { messageId: id, deleteScope: "everyone" });
		expect(await listObjectsAfterCleanup(media.id)).toEqual(["original", "thumbnail"]);
	});

	test("deleting a group deletes its media", async () => {
		const { ana, conversationId } = await createGroupChat(server);
		const { mediaId } = await sendPhoto(ana, conversationId);
		await ana.api.delete(`/conversations/${conversationId}`);
		expect(await listObjectsAfterCleanup(mediaId)).toEqual([]);
	});

	test("a direct chat's media is deleted once both members have deleted the chat", async () => {
		const { ana, ben, conversationId } = await createDirectChat(server);
		const { mediaId } = await sendPhoto(ana, conversationId);
		await ana.api.delete(`/conversations/${conversationId}`);
		expect(await listObjectsAfterCleanup(mediaId)).toEqual(["original", "thumbnail"]);
		await ben.api.delete(`/conversations/${conversationId}`);
		expect(await listObjectsAfterCleanup(mediaId)).toEqual([]);
	});

	test("after a day, an unsent upload is deleted and a sent one is kept", async () => {
		const { ana, conversationId } = await createDirectChat(server);
		const unsentMedia = await uploadPhoto(server, ana);
		const { mediaId } = await sendPhoto(ana, conversationId);
		server.clock.advanceSeconds(DAY_SECONDS);
		expect(await listObjectsAfterCleanup(unsentMedia.id)).toEqual([]);
		expect(await listObjectsAfterCleanup(mediaId)).toEqual(["original", "thumbnail"]);
	});

	test("deleteUserMedia deletes the avatar and unsent uploads at once", async () => {
		const ana = await createTestUser(server);
		const [avatar, unsentMedia] = [await uploadPhoto(server, ana), await uploadPhoto(server, ana)];
		await ana.api.put("/users/me/avatar", { mediaId: avatar.id });
		await deleteUserMedia(server.context, ana.id);
		expect(await listStoredObjects(server, `media/${avatar.id}`)).toEqual([]);
		expect(await listStoredObjects(server, `media/${unsentMedia.id}`)).toEqual([]);
	});
});
