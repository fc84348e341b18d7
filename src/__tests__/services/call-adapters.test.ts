import { DeviceEventEmitter, NativeModules, Platform } from "react-native";
import { createNativeModule } from "../support/native-module";
import { waitUntil } from "../support/wait-until";

// The libraries' own JavaScript runs here. Only the native modules beneath it are replaced.

const callKeep = createNativeModule({ getInitialEvents: jest.fn(async () => []) });
const inCallManager = createNativeModule();
const webRtc = createNativeModule();
Object.assign(NativeModules, {
	RNCallKeep: callKeep,
	InCallManager: inCallManager,
	WebRTCModule: webRtc,
	RNVoipPushNotificationManager: createNativeModule(),
});

const { createNativeCallAudioService } = require("@/src/services/call-audio/native");
const { createNativeSystemCallService } = require("@/src/services/system-calls/native");
const { nativeWebRtcService } = require("@/src/services/webrtc/native");

const CALL_ID = "7b0c5d0e-3f1a-4c58-9a57-0d6f2f4f8a11";
const isIos = Platform.OS === "ios";
const systemCalls = createNativeSystemCallService();
const callAudio = createNativeCallAudioService();
let unsubscribe;

function recordEvents() {
	const events = [];
	unsubscribe = systemCalls.onEvent((event) => events.push(event));
	return events;
}

afterEach(() => {
	unsubscribe?.();
	jest.clearAllMocks();
});

describe("the system call adapter", () => {
	const displayEvent = { name: "RNCallKeepDidDisplayIncomingCall", data: { callUUID: CALL_ID, fromPushKit: "1" } };

	it("shows an incoming call under a handle that identifies nobody", () => {
		systemCalls.showIncomingCall({ callId: CALL_ID, title: "Ana", hasVideo: true });
		expect(callKeep.displayIncomingCall.mock.calls).toEqual([
			isIos ? [CALL_ID, "Tern", "generic", true, "Ana", false, false, false, false] : [CALL_ID, "Tern", "Ana", true],
		]);
	});

	it.each([
		["RNCallKeepPerformAnswerCallAction", ["ring", "answer"]],
		["RNCallKeepPerformEndCallAction", ["end"]],
	])("replays and clears a %s from before JavaScript loaded", async (name, expectedTypes) => {
		callKeep.getInitialEvents.mockResolvedValueOnce([displayEvent, { name, data: { callUUID: CALL_ID } }]);
		const events = recordEvents();
		await waitUntil(() => expect(callKeep.clearInitialEvents).toHaveBeenCalledTimes(1));
		expect(events.map(({ type }) => type)).toEqual(expectedTypes);
	});

	it("does not answer again what the user answered on the system screen", () => {
		const events = recordEvents();
		DeviceEventEmitter.emit("RNCallKeepPerformAnswerCallAction", { callUUID: CALL_ID.toUpperCase() });
		systemCalls.reportAnswered(CALL_ID);
		expect(events).toEqual([{ type: "answer", callId: CALL_ID }]);
		expect(callKeep.answerIncomingCall).not.toHaveBeenCalled();
	});

	it("ignores the echo of the app's own mute, but not the user's unmute", () => {
		const events = recordEvents();
		systemCalls.setMuted(CALL_ID, true);
		for (const muted of [true, false])
			DeviceEventEmitter.emit("RNCallKeepDidPerformSetMutedCallAction", { callUUID: CALL_ID, muted });
		expect(events).toEqual([{ type: "unmute", callId: CALL_ID }]);
	});

	it("reports why a call ended", () => {
		systemCalls.reportEnded(CALL_ID, "answeredElsewhere");
		expect(callKeep.reportEndCallWithUUID).toHaveBeenCalledWith(CALL_ID, 4);
	});

	it("returns from the speaker to a connected headset on Android", async () => {
		callKeep.getAudioRoutes.mockResolvedValue([{ type: "Phone" }, { type: "Bluetooth" }]);
		systemCalls.setSpeakerOn(CALL_ID, false);
		await waitUntil(() => expect(callKeep.setAudioRoute.mock.calls).toEqual(isIos ? [] : [[CALL_ID, "Bluetooth"]]));
	});

	it("reports a VoIP token on iOS only", () => {
		const tokens = [];
		unsubscribe = systemCalls.onVoipToken((token) => tokens.push(token));
		DeviceEventEmitter.emit("RNVoipPushRemoteNotificationsRegisteredEvent", "0a1b");
		expect(tokens).toEqual(isIos ? ["0a1b"] : []);
	});
});

describe("the call audio adapter", () => {
	it("restores the speaker when the system activates the audio session", () => {
		callAudio.setSpeakerOn(true);
		jest.clearAllMocks();
		DeviceEventEmitter.emit("RNCallKeepDidActivateAudioSession");
		if (isIos) expect(inCallManager.setForceSpeakerphoneOn).toHaveBeenCalledWith(1);
		else expect(inCallManager.setSpeakerphoneOn).toHaveBeenCalledWith(true);
	});

	it.each([
		[["Phone", "Speaker"], false],
		[["Phone", "Speaker", "Bluetooth"], true],
	])("reads the routes %j as hasHeadset=%s", async (types, expected) => {
		callKeep.getAudioRoutes.mockResolvedValue(types.map((type) => ({ type })));
		expect(await callAudio.hasHeadset()).toBe(expected);
	});
});

describe("the WebRTC adapter", () => {
	function openCamera() {
		const trackInfo = { id: "camera", kind: "video", enabled: true, readyState: "live", remote: false };
		webRtc.requestPermission.mockResolvedValue(true);
		jest.spyOn(require("react-native-webrtc").permissions, "request").mockResolvedValue(true);
		webRtc.getUserMedia.mockImplementation((_constraints, onSuccess) => onSuccess("stream", [trackInfo]));
		return nativeWebRtcService.openCamera("environment");
	}

	it("opens the requested camera and leaves it running", async () => {
		await openCamera();
		expect(webRtc.getUserMedia.mock.calls[0][0].video).toMatchObject({ facingMode: "environment", width: 960 });
		expect(webRtc.mediaStreamTrackRelease).not.toHaveBeenCalled();
	});

	it("releases the capturer of a stopped track", async () => {
		nativeWebRtcService.stopTrack(await openCamera());
		expect(webRtc.mediaStreamTrackRelease).toHaveBeenCalledWith("camera");
	});
});
