import { execFileSync, spawnSync } from "node:child_process";
import { join } from "node:path";
import { toggleControl } from "../support/calls";
import { getButton } from "../support/chat";
import { expect } from "../support/fixtures";
import { endMeeting, openMeetingsTab, scheduleRecordedMeeting } from "../support/meetings";
import { expectFlowingStreams, test } from "../support/webrtc";

/** Part of the sentence that the test microphone repeats. */
const SPOKEN_PHRASE = "finish the project";
const PROCESSING_TIMEOUT_MS = 5 * 60_000;

function probeRecording(path: string) {
	const entries = "stream=codec_name:format=duration";
	const json = execFileSync("ffprobe", ["-v", "error", "-of", "json", "-show_entries", entries, path], {
		encoding: "utf8",
	});
	const { streams, format } = JSON.parse(json);
	const filters = ["-af", "volumedetect", "-vf", "fps=1,signalstats,metadata=print"];
	const { stderr } = spawnSync("ffmpeg", ["-i", path, ...filters, "-f", "null", "-"], { encoding: "utf8" });
	return {
		codecs: streams.map((stream) => stream.codec_name),
		durationSeconds: Number(format.duration),
		maxVolumeDb: Number(/max_volume: (\S+)/.exec(stderr)[1]),
		maxSaturation: Math.max(...stderr.match(/(?<=SATAVG=)\S+/g).map(Number)),
	};
}

test("a Pro host's recorded meeting has a recording and a summary @webrtc", async ({ openSignedInDevice, server }) => {
	test.slow();
	const [alex, maya] = await Promise.all([openSignedInDevice("alex"), openSignedInDevice("maya")]);
	await scheduleRecordedMeeting(alex, "Budget review", "maya");
	await getButton(alex, "Start").click();
	await toggleControl(alex, "Mute");
	await getButton(alex, "Start meeting").click();
	await openMeetingsTab(maya);
	await getButton(maya, "Join").click();
	await expect(maya.getByText("The host may record this meeting.")).toBeVisible();
	await getButton(maya, "Join now").click();
	await expectFlowingStreams(alex, "audio", 1);

	await toggleControl(alex, "Record");
	const banner = maya.getByText("This meeting is being recorded").locator("..");
	await expect(banner).toContainText(/0:(1[2-9]|[2-5]\d)/, { timeout: 60_000 });
	await endMeeting(alex);

	await expect(alex.getByRole("heading", { name: "Summary by Juno" })).toBeVisible({ timeout: PROCESSING_TIMEOUT_MS });
	const prompt = server.fakes.modelHost.listRequests()[0].messages.at(-1).content;
	expect(prompt).toMatch(new RegExp(`\\["Maya Okafor","[^"]*${SPOKEN_PHRASE}`));
	expect(prompt).not.toContain("Alex");

	await expect(getButton(alex, "Play recording")).toBeVisible();
	const { database, config } = server.context;
	const { rows } = await database.query("SELECT recording_media_id AS id FROM meetings");
	const recording = probeRecording(join(config.MEDIA_DIRECTORY, "media", rows[0].id, "original"));
	expect(recording.codecs).toEqual(["h264", "aac"]);
	expect(recording.durationSeconds).toBeGreaterThan(10);
	expect(recording.maxVolumeDb).toBeGreaterThan(-30);
	// The test camera's picture is green, and an empty recording is grey.
	expect(recording.maxSaturation).toBeGreaterThan(15);
});
