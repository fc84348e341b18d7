import { answerCall, endCall } from "@/src/actions/calls";
import { joinMeeting, muteParticipant } from "@/src/actions/meeting-room";
import { createMeeting } from "@/src/actions/meetings";
import { setCameraOn, setMuted, switchCamera } from "@/src/calls/media-room/local-media";
import { selectSubscriptions } from "@/src/calls/media-room/subscriptions";
import {
	createActiveCall,
	createRingingCall,
	getPeer,
	listOpenTracks,
	startTestCall,
	waitForPhase,
} from "../support/calls";
import { createDirectChat } from "../support/test-client";
import { setUpServer } from "../support/test-server";
import { waitUntil } from "../support/wait-until";

const server = setUpServer();

function denyDevice({ services }, device) {
	services.webRtc.permissions[device].requestPermission = async () => "denied";
}

async function waitForNewFeed(device, previousFeedId = null) {
	await waitUntil(() => expect([null, previousFeedId]).not.toContain(getPeer(device).feedId));
	return getPeer(device).feedId;
}

describe("local tracks", () => {
	it("stop on both devices at hang-up", async () => {
		const { ana, ben, callId } = await createActiveCall(server, "video");
		await endCall(ana.client, callId);
		await waitForPhase(ben, undefined);
		expect([listOpenTracks(ana), listOpenTracks(ben)]).toEqual([[], []]);
	});

	it("stop when the camera opens after the hang-up", async () => {
		const { ana, callId } = await createActiveCall(server);
		const { openCamera } = ana.services.webRtc;
		ana.services.webRtc.openCamera = (facing) => endCall(ana.client, callId).then(() => openCamera(facing));
		await setCameraOn(ana.client, true);
		expect(listOpenTracks(ana)).toEqual([]);
	});

	it("stop at a hang-up made offline", async () => {
		const { ana, callId } = await createActiveCall(server, "video");
		ana.setOnline(false);
		await endCall(ana.client, callId);
		expect(listOpenTracks(ana)).toEqual([]);
	});

	it("hold one camera at a time", async () => {
		const { ana } = await createActiveCall(server, "video");
		await switchCamera(ana.client);
		expect(listOpenTracks(ana)).toEqual(["environment", "microphone"]);
	});

	it("carry no sound while muted", async () => {
		const { ana } = await createActiveCall(server);
		await setMuted(ana.client, true);
		expect([...ana.services.webRtc.openTracks]).toEqual([{ id: "microphone", enabled: false }]);
	});

	it("include the camera only once a call answered on the lock screen reaches the foreground", async () => {
		const { ben, callId } = await createRingingCall(server, "video");
		await ben.services.webRtc.permissions.microphone.requestPermission();
		ben.setForeground(false);
		ben.services.systemCalls.emitEvent({ type: "answer", callId });
		await waitUntil(() => expect(listOpenTracks(ben)).toEqual(["microphone"]));
		ben.setForeground(true);
		await waitUntil(() => expect(listOpenTracks(ben)).toEqual(["microphone", "user"]));
	});
});

describe("the camera", () => {
	it("is turned off when a voice call is answered over a meeting's preview", async () => {
		const { ben, callId } = await createRingingCall(server, "voice");
		await setCameraOn(ben.client, true);
		await answerCall(ben.client, callId);
		await waitUntil(() => expect(listOpenTracks(ben)).toEqual(["microphone"]));
	});

	it("is released in the background when there is no video for picture-in-picture", async () => {
		const { ana } = await createActiveCall(server);
		await setCameraOn(ana.client, true);
		ana.setForeground(false);
		expect(listOpenTracks(ana)).toEqual(["microphone"]);
	});

	async function createBackgroundVideoCall() {
		const { ana } = await createActiveCall(server, "video");
		await waitUntil(() => expect(getPeer(ana)).toMatchObject({ isCameraOn: true }));
		const { cameraTrack } = ana.client.stores.mediaRoom.localMedia.get();
		ana.setForeground(false);
		return { ana, cameraTrack };
	}

	it("keeps running for picture-in-picture", async () => {
		const { ana, cameraTrack } = await createBackgroundVideoCall();
		expect(ana.services.webRtc.openTracks.has(cameraTrack)).toBe(true);
	});

	it("is opened anew on return to the foreground", async () => {
		const { ana, cameraTrack } = await createBackgroundVideoCall();
		ana.setForeground(true);
		await waitUntil(() => expect(listOpenTracks(ana)).toEqual(["microphone", "user"]));
		expect(ana.services.webRtc.openTracks.has(cameraTrack)).toBe(false);
	});
});

describe("a denied permission", () => {
	it("for the camera leaves a voice call", async () => {
		const { ana, conversationId } = await createDirectChat(server);
		denyDevice(ana, "camera");
		await startTestCall(ana, conversationId, "video");
		await waitUntil(() => expect(ana.client.stores.mediaRoom.deniedDevice.get()).toBe("camera"));
		expect(listOpenTracks(ana)).toEqual(["microphone"]);
	});

	it("for the microphone rings nobody", async () => {
		const { ana, conversationId } = await createDirectChat(server);
		denyDevice(ana, "microphone");
		await startTestCall(ana, conversationId);
		expect((await ana.client.api.get("/calls/live")).data.calls).toEqual([]);
	});
});

describe("the speaker", () => {
	it.each([
		["video", true],
		["voice", false],
	])("in a %s call starts with isSpeakerOn=%s", async (kind, expected) => {
		const { ana } = await createActiveCall(server, kind);
		expect(ana.client.stores.mediaRoom.isSpeakerOn.get()).toBe(expected);
	});
});

describe("a device rejoins", () => {
	it("after a network change, as one participant who is still muted", async () => {
		const { ana, ben } = await createActiveCall(server);
		const feedId = await waitForNewFeed(ana);
		ben.setOnline(false);
		await setMuted(ben.client, true);
		ben.setOnline(true);
		await waitForNewFeed(ana, feedId);
		await waitUntil(() => expect(ana.client.stores.mediaRoom.participants.get()).toMatchObject([{ isMuted: true }]));
	});

	it("muted, when a meeting's host muted it while it was offline", async () => {
		const { ana, ben } = await createDirectChat(server);
		const fields = { title: "Budget review", durationMin: 30, inviteeIds: [ben.client.userId] };
		const meeting = await createMeeting(ana.client, fields);
		await setMuted(ben.client, false);
		for (const { client } of [ana, ben]) await joinMeeting(client, meeting.id, {});
		ben.setOnline(false);
		await muteParticipant(ana.client, meeting.id, ben.client.userId);
		ben.setOnline(true);
		await waitUntil(() => expect(ben.client.stores.mediaRoom.localMedia.get().isMuted).toBe(true));
	});

	it("after the SFU restarts", async () => {
		const { ana } = await createActiveCall(server);
		const feedId = await waitForNewFeed(ana);
		await server.callMethod("fakes.janus.restart");
		await waitForNewFeed(ana, feedId);
	});
});

describe("selectSubscriptions", () => {
	const participants = Array.from({ length: 300 }, (_, index) => ({
		user: { id: `user-${index}` },
		feedId: `feed-${index}`,
		isMuted: false,
	}));

	it("receives nine microphones in a room of 300, including the latest speaker's", () => {
		const subscriptions = selectSubscriptions(participants, ["user-250"], []);
		expect(subscriptions).toHaveLength(9);
		expect(subscriptions).toContainEqual({ feedId: "feed-250", source: "microphone" });
	});

	it("receives a video that is shown twice once, at the higher layer", () => {
		const requests = ["low", "high"].map((layer) => ({ feedId: "feed-0", source: "camera", layer }));
		expect(selectSubscriptions(participants.slice(0, 1), [], requests)).toEqual([
			{ feedId: "feed-0", source: "camera", layer: "high" },
			{ feedId: "feed-0", source: "microphone" },
		]);
	});
});
