import { expect, test } from "vitest";
import { deleteAbandonedUploads } from "../../src/media/cleanup";
import { createTusClient, downloadBytes, listStoredObjects } from "../support/media";
import { setUpServer } from "../support/test-server";
import { createTestUser } from "../support/users";

const MEGABYTE = 1024 * 1024;
const server = await setUpServer();
const ana = await createTestUser(server);
const tus = createTusClient(server, ana);

/** Six of ten bytes. */
async function createPartialUpload() {
	const path = await tus.createUpload(10);
	await tus.sendPart(path, 0, "012345");
	return path;
}

function listParts(path) {
	return listStoredObjects(server, path.replace("/media/", ""));
}

test("an upload that stopped at 60% resumes from there", async () => {
	const path = await createPartialUpload();
	expect(await tus.getOffset(path)).toBe(6);
	await tus.sendPart(path, 6, "6789");
	const { body: media } = await ana.api.post(`${path}/complete`);
	expect(String(await downloadBytes(server, ana, `/media/${media.id}`))).toBe("0123456789");
	expect(await listParts(path)).toEqual([]);
});

test("completing twice returns the same media", async () => {
	const path = await createPartialUpload();
	await tus.sendPart(path, 6, "6789");
	const { body: media } = await ana.api.post(`${path}/complete`);
	expect(await ana.api.post(`${path}/complete`)).toMatchObject({ status: 201, body: media });
});

test("a partial upload cannot be completed", async () => {
	const { body } = await ana.api.post(`${await createPartialUpload()}/complete`);
	expect(body.error.fields).toEqual({ id: "has receivedBytes=6 of totalBytes=10" });
});

test("a part at the wrong offset is refused", async () => {
	expect((await tus.sendPart(await createPartialUpload(), 2, "23")).status).toBe(409);
});

test("a part beyond the declared length is refused", async () => {
	expect((await tus.sendPart(await createPartialUpload(), 6, "6789X")).status).toBe(413);
});

test("another user cannot see, continue, complete or cancel an upload", async () => {
	const path = await createPartialUpload();
	const ben = await createTestUser(server);
	const bensTus = createTusClient(server, ben);
	expect((await bensTus.sendRequest("HEAD", path)).status).toBe(404);
	expect((await bensTus.sendPart(path, 6, "6789")).status).toBe(404);
	expect((await ben.api.post(`${path}/complete`)).status).toBe(404);
	expect((await bensTus.sendRequest("DELETE", path)).status).toBe(404);
});

test.each([
	["free", 500 * MEGABYTE, 201],
	["free", 500 * MEGABYTE + 1, 413],
	["pro", 2048 * MEGABYTE, 201],
	["pro", 2048 * MEGABYTE + 1, 413],
	["pro", 0, 400],
])("on plan %s, declaring %i bytes gives status %i", async (plan, length, expectedStatus) => {
	const user = await createTestUser(server, { plan });
	expect((await createTusClient(server, user).requestUpload(length)).status).toBe(expectedStatus);
});

test("cancelling deletes the received parts", async () => {
	const path = await createPartialUpload();
	await tus.sendRequest("DELETE", path);
	expect(await listParts(path)).toEqual([]);
});

test.each([
	[23, 1],
	[25, 0],
])("after %i idle hours, the sweep leaves %i parts", async (hours, expectedCount) => {
	const path = await createPartialUpload();
	server.clock.advanceSeconds(hours * 3600);
	await deleteAbandonedUploads(server.context);
	expect(await listParts(path)).toHaveLength(expectedCount);
});
