import { act, screen } from "@testing-library/react-native";
import { joinMeeting, setRecording } from "@/src/actions/meeting-room";
import { createMeeting } from "@/src/actions/meetings";
import { enableSystemCalls, listOpenTracks } from "../support/calls";
import { fillField, pressButton, renderApp } from "../support/render-app";
import { createSignedInDevice, signInOnNewDevice } from "../support/test-client";
import { setUpServer } from "../support/test-server";
import { waitUntil } from "../support/wait-until";

const server = setUpServer();

/** A Pro host has started a meeting, and the invited Ben has its pre-join check open. */
async function renderLobby() {
	const host = await signInOnNewDevice(server, "alex@tern.test", "tern-dev-password");
	const ben = await createSignedInDevice(server, "Ben");
	const fields = { title: "Budget review", durationMin: 30, allowRecording: true };
	const meeting = await createMeeting(host.client, { ...fields, inviteeIds: [ben.client.userId] });
	await joinMeeting(host.client, meeting.id, { hasSeenRecordingNotice: true });
	await renderApp(ben, `/meet/${meeting.linkCode}`);
	await waitForTracks(ben, ["microphone", "user"]);
	return { host, ben, meetingId: meeting.id };
}

async function renderRoom() {
	const fixture = await renderLobby();
	await pressButton("Join now");
	await screen.findByRole("button", { name: "Leave" });
	return fixture;
}

function waitForTracks(device, expectedTrackIds) {
	return waitUntil(() => expect(listOpenTracks(device)).toEqual(expectedTrackIds));
}

describe("the schedule form", () => {
	it("explains to a Free user that recording needs a plan", async () => {
		await renderApp(await createSignedInDevice(server), "/meeting/new");
		await pressButton("Allow recording", "switch");
		await screen.findByText("Recording isn't in your plan");
	});

	it("refuses a start that has passed", async () => {
		await renderApp(await createSignedInDevice(server), "/meeting/new");
		await fillField("Title", "Budget review");
		await pressButton(/Starts.*date/i);
		await fillField("Date (YYYY-MM-DD)", "2020-01-01");
		await pressButton("Schedule meeting");
		await screen.findByText("Choose a time that hasn't passed.");
	});
});

describe("the pre-join check", () => {
	it("says that the meeting may be recorded", async () => {
		await renderLobby();
		expect(screen.getByText(/^The host may record this meeting/)).toBeOnTheScreen();
	});

	it("releases the camera and microphone when the user goes back", async () => {
		const { ben } = await renderLobby();
		await pressButton("Back");
		await waitForTracks(ben, []);
	});

	it("carries the user's choice of devices into the room", async () => {
		const { ben } = await renderLobby();
		await pressButton("Camera", "switch");
		await pressButton("Join now");
		await screen.findByRole("button", { name: "Leave" });
		expect(listOpenTracks(ben)).toEqual(["microphone"]);
	});
});

describe("the room", () => {
	it("shows that it is recorded, also when minimised", async () => {
		const { host, meetingId } = await renderRoom();
		await setRecording(host.client, meetingId, true);
		await screen.findByText("This meeting is being recorded");
		await pressButton("Minimise meeting");
		await screen.findByRole("button", { name: "Recording · Return to meeting" });
	});

	it("ends a screen share that the user stops from the status bar", async () => {
		const { host, ben, meetingId } = await renderRoom();
		await pressButton("Share", "switch");
		await screen.findByText("You're sharing your screen");
		await act(async () => ben.services.screenCapture.endCapture());
		await waitUntil(async () =>
			expect((await host.client.api.get(`/meetings/${meetingId}`)).data.presenterId).toBeNull(),
		);
	});

	it("stops every capture when the user hangs up on the system call screen", async () => {
		const { ben, meetingId } = await renderRoom();
		enableSystemCalls(ben);
		await pressButton("Share", "switch");
		await screen.findByText("You're sharing your screen");
		ben.services.systemCalls.emitEvent({ type: "end", callId: meetingId });
		await waitForTracks(ben, []);
	});
});
