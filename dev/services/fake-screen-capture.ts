import type { ScreenCaptureService } from "@/src/services/screen-capture/types";
import type { MediaTrack } from "@/src/services/webrtc/types";

interface FakeScreenCaptureService extends ScreenCaptureService {
	/** What the user does from the status bar. */
	endCapture(): void;
}

/** Adds the track "screen" to the fake WebRTC service's `openTracks`. */
export function createFakeScreenCaptureService(openTracks: Set<MediaTrack>): FakeScreenCaptureService {
	const service: FakeScreenCaptureService = {
		async openScreen(onEnded) {
			const track = { id: "screen", enabled: true };
			openTracks.add(track);
			service.endCapture = onEnded;
			return track;
		},
		endCapture() {},
		PromptHost: () => null,
	};
	return service;
}
