import { readdir, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { describe, expect, it } from "vitest";
import { listClosedSegments, saveRecording } from "../../src/meetings/recording/queries";
import { getRoomDirectory } from "../../src/meetings/working-files";
import { publishFeed } from "../support/calls";
import {
	createLiveMeeting,
	createRecordedMeeting,
	createScheduledMeeting,
	getErrorCode,
	joinMeeting,
	pauseMeetingJobs,
	sweepRoomsAt,
} from "../support/meetings";
import { setUpServer } from "../support/test-server";

const server = await setUpServer();
const { janus } = server.fakes;
await pauseMeetingJobs(server);

async function countSegments(meeting) {
	return (await listClosedSegments(server.context.database, meeting.id)).length;
}

describe("the recording notice", () => {
	it("must be seen before joining a meeting that allows recording", async () => {
		const { ana, path } = await createScheduledMeeting(server, { allowRecording: true });
		expect(await getErrorCode(ana.api.post(`${path}/join`))).toBe("recording_notice_required");
	});

	it("cannot be skipped by allowing recording after the start", async () => {
		const { ana, path } = await createLiveMeeting(server);
		expect(await getErrorCode(ana.api.patch(path, { allowRecording: true }))).toBe("meeting_started");
		expect(await getErrorCode(ana.api.post(`${path}/recording/start`))).toBe("forbidden");
	});

	it("reaches everyone in the room", async () => {
		const { ben } = await createRecordedMeeting(server);
		expect(await ben.listEvents("meeting:status")).toMatchObject([{ recordingStartedAt: expect.any(String) }]);
	});

	it("is in the response to a late join", async () => {
		const { ana, ben, cleo, path } = await createRecordedMeeting(server);
		await ana.api.patch(path, { inviteeIds: [ben.id, cleo.id] });
		expect((await joinMeeting(cleo, path)).body.recordingStartedAt).toEqual(expect.any(String));
	});
});

describe("the recorder", () => {
	it("does not start for a host who has downgraded", async () => {
		const { ana, path } = await createLiveMeeting(server, { allowRecording: true });
		await server.context.database.query("UPDATE users SET plan = 'free' WHERE id = $1", [ana.id]);
		expect(await getErrorCode(ana.api.post(`${path}/recording/start`))).toBe("recording_not_in_plan");
	});

	it("closes a segment every minute and goes on", async () => {
		const { meeting } = await createRecordedMeeting(server);
		await sweepRoomsAt(server, 60);
		await sweepRoomsAt(server, 120);
		expect([await countSegments(meeting), janus.isRecording(meeting.id)]).toEqual([2, true]);
	});

	it("stops and keeps its segment when the host leaves", async () => {
		const { ana, ben, path, meeting } = await createRecordedMeeting(server);
		await ana.api.post(`${path}/leave`);
		expect([await countSegments(meeting), janus.isRecording(meeting.id)]).toEqual([1, false]);
		expect((await ben.api.get(path)).body).toMatchObject({ state: "live", recordingStartedAt: null });
	});

	it("stops when the host has been disconnected for 30 s", async () => {
		const { ana, meeting, benFeedId } = await createRecordedMeeting(server);
		ana.socket.disconnect();
		await expect.poll(() => janus.listFeedIds(meeting.id)).toEqual([benFeedId]);
		await sweepRoomsAt(server, 0);
		await sweepRoomsAt(server, 30);
		expect(janus.isRecording(meeting.id)).toBe(false);
	});

	it("resumes after the SFU restarts", async () => {
		const { ana, meeting } = await createRecordedMeeting(server);
		janus.restart();
		await publishFeed(ana, meeting.id);
		await sweepRoomsAt(server, 0);
		expect(janus.isRecording(meeting.id)).toBe(true);
	});

	it("is not reported as saved when it starts again during a save", async () => {
		const { ana, path, meeting } = await createRecordedMeeting(server);
		// The largest id hides the open segment, as the snapshot of a save that waited for the start's lock does.
		await saveRecording(server.context.database, meeting.id, null, Number.MAX_SAFE_INTEGER);
		expect((await ana.api.get(path)).body.recordingState).toBe("processing");
	});

	it("discards a track that the SFU wrote after the stop", async () => {
		const { ana, path, meeting } = await createRecordedMeeting(server);
		await ana.api.post(`${path}/recording/stop`);
		const directory = getRoomDirectory(server.context, meeting.id);
		await writeFile(join(directory, "stray.mjr"), "");
		await sweepRoomsAt(server, 0);
		expect(await readdir(directory)).not.toContain("stray.mjr");
	});
});
