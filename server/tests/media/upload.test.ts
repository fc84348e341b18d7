import { randomBytes } from "node:crypto";
import { once } from "node:events";
import { readFile } from "node:fs/promises";
import { request as createRequest } from "node:http";
import { json } from "node:stream/consumers";
import { PLAN_RULES } from "@tern/protocol/plans";
import sharp from "sharp";
import { describe, expect, onTestFinished, test, vi } from "vitest";
import { createVoiceWav } from "../../../dev/server/seed/voice-wav";
import { createImage, downloadBytes, fetchAs, uploadFile } from "../support/media";
import { setUpServer } from "../support/test-server";
import { createTestUser } from "../support/users";

const server = await setUpServer();
const ana = await createTestUser(server);
const FORM_TYPE = { "Content-Type": "multipart/form-data; boundary=b" };
const FILE_PART_HEADER = '--b\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n';

async function getStoredImage(path) {
	return sharp(await downloadBytes(server, ana, path)).metadata();
}

describe("photos", async () => {
	const rotatedPhoto = await createImage(2000, 1000)
		.withMetadata({ orientation: 6 })
		.withExifMerge({ IFD3: { GPSLatitudeRef: "N", GPSLatitude: "51/1 30/1 0/1" } })
		.jpeg()
		.toBuffer();
	const { body: media } = await uploadFile(server, ana, "image", rotatedPhoto, "photo.jpg");

	test("a rotated photo is stored upright", async () => {
		expect(media).toMatchObject({ mime: "image/jpeg", width: 1000, height: 2000, durationMs: null });
		expect(await getStoredImage(`/media/${media.id}`)).toMatchObject({ width: 1000, height: 2000 });
	});

	test("a photo loses its EXIF data", async () => {
		expect((await sharp(rotatedPhoto).metadata()).exif).toBeDefined();
		expect((await getStoredImage(`/media/${media.id}`)).exif).toBeUndefined();
	});

	test("a photo gets a thumbnail", async () => {
		expect(await getStoredImage(`/media/${media.id}/thumbnail`)).toMatchObject({ width: 360, height: 720 });
	});

	test("a rotated HEIC photo becomes an upright JPEG", async () => {
		const heic = await readFile(new URL("rotated-128x64.heic", import.meta.url));
		const { body } = await uploadFile(server, ana, "image", heic, "IMG_1.HEIC");
		expect(body).toMatchObject({ mime: "image/jpeg", fileName: "IMG_1.jpg", width: 64, height: 128 });
	});

	test("the content decides the type, not the name", async () => {
		const { body } = await uploadFile(server, ana, "image", await createImage().png().toBuffer(), "chart.jpg");
		expect(body).toMatchObject({ mime: "image/png", fileName: "chart.png" });
	});

	test("an animation keeps its frames and reports the size of one", async () => {
		const frames = await Promise.all([createImage().png().toBuffer(), createImage().negate().png().toBuffer()]);
		const gif = await sharp(frames, { join: { animated: true } })
			.gif()
			.toBuffer();
		const { body } = await uploadFile(server, ana, "image", gif);
		expect(body).toMatchObject({ width: 80, height: 40 });
		expect((await getStoredImage(`/media/${body.id}`)).pages).toBe(2);
	});

	test("an animation reports its duration", async () => {
		const frames = await Promise.all([createImage().png().toBuffer(), createImage().negate().png().toBuffer()]);
		const gif = sharp(frames, { join: { animated: true } }).gif({ delay: [100, 400] });
		expect((await uploadFile(server, ana, "image", await gif.toBuffer())).body.durationMs).toBe(500);
	});

	test("transparency becomes white in a JPEG", async () => {
		const tiff = await createImage().ensureAlpha(0).tiff({ compression: "lzw" }).toBuffer();
		const { body } = await uploadFile(server, ana, "image", tiff);
		const pixels = await sharp(await downloadBytes(server, ana, `/media/${body.id}`))
			.raw()
			.toBuffer();
		expect([...pixels.subarray(0, 3)]).toEqual([255, 255, 255]);
	});

	test("a long screenshot keeps a legible width", async () => {
		const { body } = await uploadFile(server, ana, "image", await createImage(1080, 8640).jpeg().toBuffer());
		expect(body).toMatchObject({ width: 1024, height: 8192 });
	});

	test("a photo over 100 megapixels is refused from its header", async () => {
		const jpeg = await createImage().jpeg().toBuffer();
		const frameHeaderIndex = jpeg.indexOf(Buffer.from([0xff, 0xc0]));
		jpeg.writeUInt16BE(10_001, frameHeaderIndex + 5);
		jpeg.writeUInt16BE(10_000, frameHeaderIndex + 7);
		expect((await uploadFile(server, ana, "image", jpeg)).body.error.code).toBe("image_too_large");
	});

	test.each([
		["a truncated JPEG", rotatedPhoto.subarray(0, rotatedPhoto.length / 2)],
		["HTML", "<html><script>alert(1)</script></html>"],
		["SVG", '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'],
	])("%s is refused as a photo", async (_name, content) => {
		const { status, body } = await uploadFile(server, ana, "image", content, "photo.jpg");
		expect([status, body.error.code]).toEqual([415, "media_unreadable"]);
	});
});

describe("voice messages", () => {
	test("the server measures the duration", async () => {
		const { body } = await uploadFile(server, ana, "voice", createVoiceWav(2500));
		expect(body).toMatchObject({ mime: "audio/wav", durationMs: 2500 });
	});

	test("a recording over 15 minutes is refused", async () => {
		const { body } = await uploadFile(server, ana, "voice", createVoiceWav(901_000));
		expect(body.error.fields).toEqual({ file: "durationMs=901000 exceeds maxDurationMs=900000" });
	});

	test("a file that is not audio is refused", async () => {
		expect((await uploadFile(server, ana, "voice", "not audio", "voice.m4a")).body.error.code).toBe("media_unreadable");
	});
});

describe("documents", () => {
	test("a document keeps its bytes", async () => {
		const content = randomBytes(200_000);
		const { body } = await uploadFile(server, ana, "file", content);
		expect((await downloadBytes(server, ana, `/media/${body.id}`)).equals(content)).toBe(true);
	});

	test.each(["Relatório 100% (final).PDF", "تقرير 📎.txt", "a;b='c'.tar.gz"])("the name %s is kept", async (name) => {
		expect((await uploadFile(server, ana, "file", "x", name)).body.fileName).toBe(name);
	});

	test("a name loses its directories", async () => {
		expect((await uploadFile(server, ana, "file", "x", "../../notes.txt")).body.fileName).toBe("notes.txt");
	});
});

describe("refusals", () => {
	function startUpload(headers = {}) {
		const request = createRequest(`${server.url}/media`, {
			method: "POST",
			headers: { Authorization: `Bearer ${ana.accessToken}`, ...FORM_TYPE, ...headers },
		});
		onTestFinished(() => void request.destroy());
		request.write(FILE_PART_HEADER);
		return request;
	}

	test.each(["image", "video", "voice", "file"])("an empty %s is refused", async (kind) => {
		expect((await uploadFile(server, ana, kind, "")).body.error.code).toBe("file_empty");
	});

	test("an unknown kind is refused by field name", async () => {
		expect((await uploadFile(server, ana, "sticker", "x")).body.error.fields).toHaveProperty("kind");
	});

	test("a JSON body is refused", async () => {
		expect((await ana.api.post("/media", { kind: "file" })).status).toBe(400);
	});

	test.each([
		["ends early", `${FILE_PART_HEADER}abc`],
		["has no file", "--b--\r\n"],
	])("a form that %s is refused", async (_name, body) => {
		expect((await fetchAs(server, ana, "/media", { method: "POST", headers: FORM_TYPE, body })).status).toBe(400);
	});

	test("a declared length over the plan's limit is refused before the body arrives", async () => {
		const [response] = await once(startUpload({ "Content-Length": 700 * 1024 * 1024 }), "response");
		expect((await json(response)).error).toEqual({
			code: "file_too_large",
			message: 'file exceeds maxFileBytes=524288000 for plan "free"',
		});
	});

	test("a body of undeclared length is refused as it passes the limit", async () => {
		const limit = vi.spyOn(PLAN_RULES.free, "maxFileBytes", "get").mockReturnValue(1000);
		onTestFinished(() => limit.mockRestore());
		const request = startUpload();
		request.write(Buffer.alloc(2000));
		const [response] = await once(request, "response");
		expect(response.statusCode).toBe(413);
	});

	test("a video is unavailable without ffmpeg", async () => {
		vi.stubEnv("PATH", "/nonexistent");
		onTestFinished(() => void vi.unstubAllEnvs());
		expect((await uploadFile(server, ana, "video", "x")).body.error.code).toBe("feature_unavailable");
	});
});
