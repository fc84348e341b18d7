import { DeviceEventEmitter, NativeModules, Platform } from "react-native";

// The library's own JavaScript runs here. Only the native modules beneath it are replaced.

const webRtc = {
	addListener: jest.fn(),
	removeListeners: jest.fn(),
	mediaStreamRelease: jest.fn(),
	mediaStreamRemoveTrack: jest.fn(),
	getDisplayMedia: jest.fn(async () => ({
		streamId: "stream",
		track: { id: "screen", kind: "video", enabled: true, readyState: "live", remote: false },
	})),
};
const picker = { show: jest.fn() };
Object.assign(NativeModules, { WebRTCModule: webRtc, ScreenCapturePickerViewManager: picker });

const { nativeScreenCaptureService } = require("@/src/services/screen-capture/native");

afterEach(() => jest.clearAllMocks());

it("opens the broadcast picker only on iOS", async () => {
	await nativeScreenCaptureService.openScreen(jest.fn());
	expect(picker.show).toHaveBeenCalledTimes(Platform.OS === "ios" ? 1 : 0);
});

it("resolves to null when the user refuses", async () => {
	webRtc.getDisplayMedia.mockRejectedValueOnce(new Error("NotAllowedError"));
	expect(await nativeScreenCaptureService.openScreen(jest.fn())).toBeNull();
});

it("reports a capture that the system has ended", async () => {
	const onEnded = jest.fn();
	await nativeScreenCaptureService.openScreen(onEnded);
	DeviceEventEmitter.emit("mediaStreamTrackEnded", { trackId: "screen" });
	expect(onEnded).toHaveBeenCalledTimes(1);
});
