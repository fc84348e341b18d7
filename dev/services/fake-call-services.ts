import { noop } from "es-toolkit";
import type { CallServices } from "@/src/services/call-services/types";
import type { FakeDevice } from "./fake-device";
import { createFakeScreenCaptureService } from "./fake-screen-capture";
import { createFakeSystemCallService } from "./fake-system-calls";
import { createFakeWebRtcService } from "./fake-webrtc";

export function createFakeCallServices(device: FakeDevice): CallServices {
	const webRtc = createFakeWebRtcService(device);
	return {
		callAudio: {
			startSession: noop,
			stopSession: noop,
			hasHeadset: async () => false,
			setSpeakerOn: noop,
			setTone: noop,
		},
		pictureInPicture: { setAutoEnter: noop, isActive: () => false, onChange: () => noop },
		systemCalls: createFakeSystemCallService(),
		screenCapture: createFakeScreenCaptureService(webRtc.openTracks),
		webRtc,
	};
}
