import { randomBytes } from "node:crypto";
import { afterAll, expect, onTestFinished, test } from "vitest";
import { startDevServer } from "../../../dev/server/dev-server";
import { deleteUnusedMedia } from "../../src/media/cleanup";
import { createTusClient, downloadBytes, fetchAs, uploadFile, uploadPhoto } from "../support/media";
import { startSeaweedFs } from "../support/seaweedfs";
import { setUpServer } from "../support/test-server";
import { createTestUser } from "../support/users";

const seaweedFs = await startSeaweedFs();
afterAll(seaweedFs.stop);
const server = await setUpServer(seaweedFs.environment);
const ana = await createTestUser(server);

test("a file of several S3 parts keeps its bytes", async () => {
	const content = randomBytes(12 * 1024 * 1024);
	const { body } = await uploadFile(server, ana, "file", content);
	expect((await downloadBytes(server, ana, `/media/${body.id}`)).equals(content)).toBe(true);
});

test("a range is read from the bucket", async () => {
	const { body } = await uploadFile(server, ana, "file", "0123456789");
	const response = await fetchAs(server, ana, `/media/${body.id}`, { headers: { Range: "bytes=2-4" } });
	expect(await response.text()).toBe("234");
});

test("an upload started on one server resumes on another", async () => {
	const { DATABASE_URL } = server.context.config;
	const secondServer = await startDevServer({ ...seaweedFs.environment, DATABASE_URL, PORT: "0", LOG_LEVEL: "silent" });
	onTestFinished(secondServer.stop);
	const path = await createTusClient(server, ana).createUpload(10);
	await createTusClient(server, ana).sendPart(path, 0, "012345");

	await createTusClient(secondServer, ana).sendPart(path, 6, "6789");

	const { body } = await ana.api.post(`${path}/complete`);
	expect(String(await downloadBytes(secondServer, ana, `/media/${body.id}`))).toBe("0123456789");
	expect(await seaweedFs.listKeys("uploads/")).toEqual([]);
});

test("deleting media removes its objects from the bucket", async () => {
	const { id } = await uploadPhoto(server, ana);
	expect(await seaweedFs.listKeys(`media/${id}/`)).toEqual([`media/${id}/original`, `media/${id}/thumbnail`]);
	server.clock.advanceSeconds(25 * 3600);
	await deleteUnusedMedia(server.context);
	expect(await seaweedFs.listKeys(`media/${id}/`)).toEqual([]);
});
