import { act, render, screen } from "@testing-library/react-native";
import { DeviceEventEmitter, NativeModules, Platform } from "react-native";

// The library's own JavaScript runs here. Only the native modules beneath it are replaced.

const webRtc = {
	addListener: jest.fn(),
	removeListeners: jest.fn(),
	mediaStreamRelease: jest.fn(),
	mediaStreamRemoveTrack: jest.fn(),
	mediaStreamTrackRelease: jest.fn(),
	getDisplayMedia: jest.fn(async () => ({
		streamId: "stream",
		track: { id: "screen", kind: "video", enabled: true, readyState: "live", remote: false },
	})),
};
const picker = { show: jest.fn() };
Object.assign(NativeModules, { WebRTCModule: webRtc, ScreenCapturePickerViewManager: picker });

const { openScreen, PromptHost } = require("@/src/services/screen-capture/native").nativeScreenCaptureService;
const isIos = Platform.OS === "ios";

beforeEach(() => {
	render(<PromptHost />);
});
afterEach(() => jest.clearAllMocks());

/** The promise is wrapped, because on iOS it is still pending. */
async function showPrompt(onEnded = jest.fn()) {
	let trackPromise: Promise<unknown>;
	await act(async () => {
		trackPromise = openScreen(onEnded);
	});
	return { trackPromise };
}

function sendFirstFrame() {
	const [videoView] = screen.UNSAFE_root.findAll(({ props }) => props.onDimensionsChange);
	return act(async () => videoView?.props.onDimensionsChange());
}

it("opens the broadcast picker only on iOS", async () => {
	await showPrompt();
	expect(picker.show).toHaveBeenCalledTimes(isIos ? 1 : 0);
});

it.each(["NotAllowedError", "Another operation is pending."])("resolves to null on the error %s", async (message) => {
	webRtc.getDisplayMedia.mockRejectedValueOnce(new Error(message));
	expect(await openScreen(jest.fn())).toBeNull();
});

it("reports a capture that the system has ended", async () => {
	const onEnded = jest.fn();
	await showPrompt(onEnded);
	await sendFirstFrame();
	DeviceEventEmitter.emit("mediaStreamTrackEnded", { trackId: "screen" });
	expect(onEnded).toHaveBeenCalledTimes(1);
});

if (isIos) {
	describe("a dismissed broadcast picker", () => {
		it("resolves to null at the next request", async () => {
			const { trackPromise } = await showPrompt();
			await showPrompt();
			expect(await trackPromise).toBeNull();
		});

		it("releases its track when the user leaves the room", async () => {
			const { trackPromise } = await showPrompt();
			webRtc.mediaStreamTrackRelease.mockClear();
			screen.unmount();
			await trackPromise;
			expect(webRtc.mediaStreamTrackRelease.mock.calls).toEqual([["screen"]]);
		});
	});
}
