import type { Page } from "@playwright/test";
import { toggleControl } from "../support/calls";
import { getButton } from "../support/chat";
import { expect } from "../support/fixtures";
import { endMeeting, openMeetingsTab, scheduleRecordedMeeting } from "../support/meetings";
import { probeRecording } from "../support/recordings";
import { expectFlowingStreams, test } from "../support/webrtc";

const PROCESSING_TIMEOUT_MS = 5 * 60_000;

/** Alex is muted, and records at least 12 s of Maya, whose microphone repeats one sentence. */
async function recordMeeting(alex: Page, maya: Page) {
	await scheduleRecordedMeeting(alex, "Budget review", "maya");
	await getButton(alex, "Start").click();
	await toggleControl(alex, "Mute");
	await getButton(alex, "Start meeting").click();
	await openMeetingsTab(maya);
	await getButton(maya, "Join").click();
	await getButton(maya, "Join now").click();
	await expectFlowingStreams(alex, "audio", 1);

	await toggleControl(alex, "Record");
	const banner = maya.getByText("This meeting is being recorded").locator("..");
	await banner.getByText(/0:(1[2-9]|[2-5]\d)/).waitFor({ timeout: 60_000 });
	await endMeeting(alex);
}

test("a Pro host's recorded meeting has a recording and a summary @webrtc", async ({ openSignedInDevice, server }) => {
	test.slow();
	const [alex, maya] = await Promise.all([openSignedInDevice("alex"), openSignedInDevice("maya")]);
	await recordMeeting(alex, maya);

	await expect(alex.getByRole("heading", { name: "Summary by Juno" })).toBeVisible({ timeout: PROCESSING_TIMEOUT_MS });
	const prompt = server.fakes.modelHost.listRequests()[0].messages.at(-1).content;
	expect(prompt).toMatch(/\["Maya Okafor","[^"]*finish the project/);
	expect(prompt).not.toContain("Alex");

	await expect(getButton(alex, "Play recording")).toBeVisible();
	expect(await probeRecording(server)).toEqual({
		codecs: ["h264", "aac"],
		isOverTenSeconds: true,
		hasSound: true,
		hasPicture: true,
	});
});
