import { execFileSync } from "node:child_process";
import { randomUUID } from "node:crypto";
import { existsSync } from "node:fs";
import { readdir, readFile, truncate } from "node:fs/promises";
import { join } from "node:path";
import { expect, it, vi } from "vitest";
import { encodeFrames, writeTrackFile } from "../../../dev/server/fakes/fake-track-files";
import { requireProgram } from "../../../dev/server/program";
import { runInTemporaryDirectory } from "../../src/core/temporary-directory";
import { getStorageKey } from "../../src/media/storage/keys";
import { resumeProcessing } from "../../src/meetings/jobs";
import { COMPOSITION_QUEUE, runProcessingJob } from "../../src/meetings/processing-queues";
import { convertTracks } from "../../src/meetings/recording/convert-tracks";
import { recordingProcessor } from "../../src/meetings/recording/process-recording";
import { summaryProcessor } from "../../src/meetings/summary/process-summary";
import { getRoomDirectory } from "../../src/meetings/working-files";
import { createRecordedMeeting, pauseMeetingJobs, sweepRoomsAt } from "../support/meetings";
import { setUpServer } from "../support/test-server";

requireProgram("ffmpeg");
requireProgram("janus-pp-rec");
const server = await setUpServer();
const { context } = server;
await pauseMeetingJobs(server);
server.fakes.transcriptionHost.recognizeSpeech = async () => "Hello";

const START_MS = Date.now();
const RED_VIDEO = await encodeFrames("video", "color=red:size=320x180", 2);
const BLUE_PORTRAIT_VIDEO = await encodeFrames("video", "color=blue:size=90x160", 2);
const SILENCE = await encodeFrames("audio", "anullsrc", 4);
/** Two seconds of silence, then two of sound. */
const LATE_SOUND = await encodeFrames("audio", "sine,adelay=2000", 4);

function addTrack({ meeting }, feedId, source, frames) {
	return writeTrackFile(getRoomDirectory(context, meeting.id), { feedId, source, frames, startMs: START_MS });
}

/** Runs the last attempt of both jobs, and resolves to the meeting as Ana sees it. */
async function runJobs({ ana, path, meeting }) {
	for (const processor of [recordingProcessor, summaryProcessor])
		await runProcessingJob(context, processor, { meetingId: meeting.id, failureCount: 2 });
	return (await ana.api.get(path)).body;
}

async function endAndProcess(fixture) {
	server.clock.advanceSeconds(70);
	await fixture.ana.api.post(`${fixture.path}/end`);
	return runJobs(fixture);
}

function getRecordingPath({ recordingMediaId }) {
	return join(context.config.MEDIA_DIRECTORY, getStorageKey(recordingMediaId, "original"));
}

/** "red", "blue" or "background", at mid-height and `x` pixels from the left. */
function getColorAt(meeting, seconds, x = 640) {
	const path = getRecordingPath(meeting);
	const options = `-frames:v 1 -vf crop=2:2:${x}:360 -pix_fmt rgb24 -f rawvideo -`.split(" ");
	const [red, , blue] = execFileSync("ffmpeg", ["-v", "error", "-ss", String(seconds), "-i", path, ...options]);
	if (red > 200) return "red";
	return blue > 200 ? "blue" : "background";
}

it("shows two cameras side by side", async () => {
	const fixture = await createRecordedMeeting(server);
	await addTrack(fixture, fixture.anaFeedId, "camera", RED_VIDEO);
	await addTrack(fixture, fixture.benFeedId, "camera", BLUE_PORTRAIT_VIDEO);
	const meeting = await endAndProcess(fixture);
	expect([getColorAt(meeting, 1, 320), getColorAt(meeting, 1, 960)].sort()).toEqual(["blue", "red"]);
});

it("shows the camera of the one who speaks, among more cameras than fit", async () => {
	const fixture = await createRecordedMeeting(server);
	const userIdsByFeedId = new Map(["a", "b", "c", "d", "e"].map((userId) => [randomUUID(), userId]));
	const feedIds = [...userIdsByFeedId.keys()];
	for (const feedId of feedIds) await addTrack(fixture, feedId, "camera", RED_VIDEO);
	await addTrack(fixture, feedIds[0], "microphone", LATE_SOUND);
	const tracks = await runInTemporaryDirectory((directory) =>
		convertTracks(getRoomDirectory(context, fixture.meeting.id), directory, userIdsByFeedId),
	);
	const cameraUserIds = tracks.filter(({ source }) => source === "camera").map(({ userId }) => userId);
	expect(cameraUserIds.sort()).toEqual(["a", "c", "d", "e"]);
});

it("follows a camera that changes its frame size", async () => {
	const fixture = await createRecordedMeeting(server);
	await addTrack(fixture, fixture.anaFeedId, "camera", [...RED_VIDEO, ...BLUE_PORTRAIT_VIDEO]);
	const meeting = await endAndProcess(fixture);
	expect([getColorAt(meeting, 1), getColorAt(meeting, 3), getColorAt(meeting, 3, 100)]).toEqual([
		"red",
		"blue",
		"background",
	]);
});

it("keeps a still screen in the picture of the next segment", async () => {
	const fixture = await createRecordedMeeting(server);
	await fixture.ben.api.put(`${fixture.path}/screen-share`);
	await addTrack(fixture, fixture.benFeedId, "screen", BLUE_PORTRAIT_VIDEO);
	await sweepRoomsAt(server, 60);
	await addTrack(fixture, fixture.anaFeedId, "camera", [...RED_VIDEO, ...RED_VIDEO]);
	expect(getColorAt(await endAndProcess(fixture), 5.5)).toBe("blue");
});

it("places a later segment's speech at its time in the recording", async () => {
	const fixture = await createRecordedMeeting(server);
	await addTrack(fixture, fixture.anaFeedId, "microphone", SILENCE);
	await sweepRoomsAt(server, 60);
	await addTrack(fixture, fixture.benFeedId, "microphone", LATE_SOUND);
	const { recordingDurationMs } = await endAndProcess(fixture);
	const { lines } = (await fixture.ana.api.get(`${fixture.path}/transcript`)).body;
	expect(Math.round(recordingDurationMs / 1000)).toBe(8);
	expect(lines.map((line) => [line.speakerId, Math.round(line.offsetMs / 1000)])).toEqual([[fixture.ben.id, 6]]);
});

it("keeps a silent recording, with no speech to summarise", async () => {
	const fixture = await createRecordedMeeting(server);
	await addTrack(fixture, fixture.anaFeedId, "microphone", SILENCE);
	expect(await endAndProcess(fixture)).toMatchObject({ recordingState: "ready", summaryState: "no_speech" });
});

it.each([
	["has no keyframe", RED_VIDEO.slice(1)],
	["has a single frame", RED_VIDEO.slice(0, 1)],
])("is not failed by a video that %s", async (_name, frames) => {
	const fixture = await createRecordedMeeting(server);
	await addTrack(fixture, fixture.anaFeedId, "microphone", SILENCE);
	await addTrack(fixture, fixture.anaFeedId, "camera", frames);
	expect((await endAndProcess(fixture)).recordingState).toBe("ready");
});

it.each([
	["its header", 20],
	["a packet", 1_500],
])("is not failed by a track that the SFU cut off in %s", async (_name, byteCount) => {
	const fixture = await createRecordedMeeting(server);
	await addTrack(fixture, fixture.anaFeedId, "microphone", LATE_SOUND);
	const directory = getRoomDirectory(context, fixture.meeting.id);
	for (const fileName of await readdir(directory)) await truncate(join(directory, fileName), byteCount);
	await addTrack(fixture, fixture.anaFeedId, "camera", RED_VIDEO);
	expect((await endAndProcess(fixture)).recordingState).toBe("ready");
});

it("writes the index before the media, so that playback starts and seeks at once", async () => {
	const fixture = await createRecordedMeeting(server);
	await addTrack(fixture, fixture.anaFeedId, "camera", RED_VIDEO);
	const content = await readFile(getRecordingPath(await endAndProcess(fixture)), "latin1");
	expect(content.match(/moov|mdat/g).slice(0, 2)).toEqual(["moov", "mdat"]);
});

it("joins what the host recorded before and after a stop", async () => {
	const fixture = await createRecordedMeeting(server);
	await addTrack(fixture, fixture.anaFeedId, "camera", RED_VIDEO);
	await fixture.ana.api.post(`${fixture.path}/recording/stop`);
	await runJobs(fixture);
	await fixture.ana.api.post(`${fixture.path}/recording/start`);
	await addTrack(fixture, fixture.anaFeedId, "camera", BLUE_PORTRAIT_VIDEO);
	const meeting = await endAndProcess(fixture);
	expect([getColorAt(meeting, 1), getColorAt(meeting, 3)]).toEqual(["red", "blue"]);
});

it("saves the recording when the host leaves a meeting that goes on", async () => {
	const fixture = await createRecordedMeeting(server);
	await addTrack(fixture, fixture.anaFeedId, "camera", RED_VIDEO);
	await fixture.ana.api.post(`${fixture.path}/leave`);
	expect(await runJobs(fixture)).toMatchObject({ state: "live", recordingState: "ready" });
});

it("keeps the raw tracks through a failure, and deletes them after the retry", async () => {
	const fixture = await createRecordedMeeting(server);
	await addTrack(fixture, fixture.anaFeedId, "microphone", LATE_SOUND);
	vi.spyOn(context.adapters.mediaStorage, "writeObject").mockRejectedValueOnce(new Error("disk full"));
	expect(await endAndProcess(fixture)).toMatchObject({ recordingState: "failed", summaryState: "failed" });

	await fixture.ana.api.post(`${fixture.path}/retry`);
	expect(await runJobs(fixture)).toMatchObject({ recordingState: "ready", summaryState: "ready" });
	expect(existsSync(getRoomDirectory(context, fixture.meeting.id))).toBe(false);
});

it("queues a meeting again when its job was lost with a process", async () => {
	const { ana, path, meeting } = await createRecordedMeeting(server);
	await ana.api.post(`${path}/end`);
	await context.jobQueue.purgeQueue(COMPOSITION_QUEUE);
	await resumeProcessing(context);
	const jobs = await context.jobQueue.fetch(COMPOSITION_QUEUE, { batchSize: 100 });
	expect(jobs.map(({ data }) => data.meetingId)).toContain(meeting.id);
});
