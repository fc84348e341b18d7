import { describe, expect, test } from "vitest";
import { fetchAs, uploadFile } from "../support/media";
import { setUpServer } from "../support/test-server";
import { createTestUser, signInAgain } from "../support/users";

const server = await setUpServer();
const ana = await createTestUser(server);
const { body: media } = await uploadFile(server, ana, "file", "0123456789");

test.each([
	["bytes=2-4", "234", "bytes 2-4/10"],
	["bytes=7-", "789", "bytes 7-9/10"],
	["bytes=-2", "89", "bytes 8-9/10"],
	["bytes=8-99", "89", "bytes 8-9/10"],
])("the range %s returns %s", async (range, expectedBody, expectedRange) => {
	const response = await fetchAs(server, ana, `/media/${media.id}`, { headers: { Range: range } });
	expect([response.status, response.headers.get("Content-Range")]).toEqual([206, expectedRange]);
	expect(await response.text()).toBe(expectedBody);
});

test("a range past the end is refused", async () => {
	const response = await fetchAs(server, ana, `/media/${media.id}`, { headers: { Range: "bytes=10-" } });
	expect([response.status, response.headers.get("Content-Range")]).toEqual([416, "bytes */10"]);
});

test("an HTML document is served so that it cannot run", async () => {
	const { body } = await uploadFile(server, ana, "file", "<script>alert(1)</script>", "my page.html");
	const { headers } = await ana.api.get(`/media/${body.id}`);
	expect(Object.fromEntries(headers)).toMatchObject({
		"content-type": "application/octet-stream",
		"content-disposition": 'attachment; filename="my page.html"',
		"content-security-policy": "default-src 'none'; sandbox",
		"x-content-type-options": "nosniff",
	});
});

test("a download needs an access token", async () => {
	expect((await fetch(`${server.url}/media/${media.id}`)).status).toBe(401);
});

test("another user cannot read an unsent upload", async () => {
	const ben = await createTestUser(server);
	expect((await ben.api.get(`/media/${media.id}`)).status).toBe(404);
	expect((await ben.api.post(`/media/${media.id}/playback-links`)).status).toBe(404);
});

describe("playback links", () => {
	async function createLink(user) {
		return server.url + (await user.api.post(`/media/${media.id}/playback-links`)).body.path;
	}

	test.each([
		[12, 200],
		[14, 401],
	])("after %i hours a link gives status %i", async (hours, expectedStatus) => {
		const url = await createLink(ana);
		server.clock.advanceSeconds(hours * 3600);
		expect((await fetch(url)).status).toBe(expectedStatus);
	});

	test("a link opens no other media", async () => {
		const { body: otherMedia } = await uploadFile(server, ana, "file", "other");
		expect((await fetch((await createLink(ana)).replace(media.id, otherMedia.id))).status).toBe(401);
	});

	test("a link ends when its device signs out", async () => {
		const device = await signInAgain(server, ana);
		const url = await createLink(device);
		await device.api.post("/auth/signout", { refreshToken: device.refreshToken });
		expect((await fetch(url)).status).toBe(401);
	});
});
