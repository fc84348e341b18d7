import { execFileSync } from "node:child_process";
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import sharp from "sharp";
import { afterAll, expect, test } from "vitest";
import { requireProgram } from "../../../dev/server/program";
import { downloadBytes, uploadFile } from "../support/media";
import { setUpServer } from "../support/test-server";
import { createTestUser } from "../support/users";

const ffmpeg = requireProgram("ffmpeg");
const ffprobe = requireProgram("ffprobe");
const server = await setUpServer();
const ana = await createTestUser(server);
const directory = mkdtempSync(join(tmpdir(), "tern-video-test-"));
afterAll(() => rmSync(directory, { recursive: true }));

const PICTURE = "-f lavfi -i testsrc=size=160x120:rate=10:duration=2";
const SOUND = "-f lavfi -i sine=duration=2";

function createClip(fileName, options) {
	execFileSync(ffmpeg, ["-v", "error", ...options.split(" "), fileName], { cwd: directory });
	return readFileSync(join(directory, fileName));
}

/** Writes the matrix of a portrait recording. ffmpeg's option for this differs between versions. */
function rotateClip(clip) {
	const matrixIndex = clip.indexOf("tkhd") + 44;
	for (const [index, value] of [0, 0x10000, 0, -0x10000, 0].entries())
		clip.writeInt32BE(value, matrixIndex + index * 4);
	return clip;
}

function probeClip(clip) {
	writeFileSync(join(directory, "probed"), clip);
	return String(execFileSync(ffprobe, ["-v", "error", "-show_format", "-show_streams", "probed"], { cwd: directory }));
}

test.each([
	["android.mp4", "-metadata location=+51.5007-000.1246/"],
	["iphone.mov", "-movflags use_metadata_tags -metadata com.apple.quicktime.location.ISO6709=+51.5007-000.1246/"],
])("%s loses its location", async (fileName, options) => {
	const clip = createClip(fileName, `${PICTURE} ${SOUND} ${options}`);
	const { body } = await uploadFile(server, ana, "video", clip, fileName);
	expect(probeClip(clip)).toContain("+51.500");
	expect(probeClip(await downloadBytes(server, ana, `/media/${body.id}`))).not.toContain("+51.500");
});

test("a portrait video has upright dimensions and an upright thumbnail", async () => {
	const { body } = await uploadFile(server, ana, "video", rotateClip(createClip("portrait.mp4", PICTURE)));
	expect(body).toMatchObject({ mime: "video/mp4", width: 120, height: 160, durationMs: 2000 });
	const thumbnail = await downloadBytes(server, ana, `/media/${body.id}/thumbnail`);
	expect(await sharp(thumbnail).metadata()).toMatchObject({ width: 120, height: 160 });
});

test("a WebM video becomes H.264 with AAC", async () => {
	const { body } = await uploadFile(server, ana, "video", createClip("clip.webm", `${PICTURE} ${SOUND} -c:v libvpx`));
	const codecs = probeClip(await downloadBytes(server, ana, `/media/${body.id}`)).match(/(?<=codec_name=)\w+/g);
	expect(codecs).toEqual(["h264", "aac"]);
});

test("H.264 with a pixel format that phones cannot decode is converted", async () => {
	const { body } = await uploadFile(server, ana, "video", createClip("yuv444.mp4", `${PICTURE} -pix_fmt yuv444p`));
	expect(probeClip(await downloadBytes(server, ana, `/media/${body.id}`))).toContain("pix_fmt=yuv420p");
});

const indexFirstClip = createClip("index-first.mp4", `${PICTURE} -movflags +faststart`);
createClip("segment.ts", PICTURE);

test.each([
	["a clip cut after its index", indexFirstClip.subarray(0, -1000)],
	["a clip cut before its index", createClip("index-last.mp4", PICTURE).subarray(0, 3000)],
	["audio", createClip("sound.m4a", SOUND)],
	["a playlist", `#EXTM3U\n#EXT-X-TARGETDURATION:2\n#EXTINF:2,\n${directory}/segment.ts\n#EXT-X-ENDLIST\n`],
])("%s is refused as a video", async (_name, content) => {
	expect((await uploadFile(server, ana, "video", content, "clip.mp4")).body.error?.code).toBe("media_unreadable");
});

test.each(["voice.m4a", "voice.mp4"])("the AAC recording %s is accepted as a voice message", async (fileName) => {
	const { body } = await uploadFile(server, ana, "voice", createClip(fileName, SOUND), fileName);
	expect(body).toMatchObject({ mime: "audio/mp4", fileName: "voice.m4a", durationMs: expect.closeTo(2000, -2) });
});

test("a video is refused as a voice message", async () => {
	const { body } = await uploadFile(server, ana, "voice", createClip("with-sound.mp4", `${PICTURE} ${SOUND}`));
	expect(body.error.code).toBe("media_unreadable");
});
