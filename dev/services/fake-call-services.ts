import { noop } from "es-toolkit";
import type { CallServices } from "@/src/services/call-services/types";
import type { FakeDevice } from "./fake-device";
import { createFakeSystemCallService } from "./fake-system-calls";
import { createFakeWebRtcService } from "./fake-webrtc";

export function createFakeCallServices(device: FakeDevice): CallServices {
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
		webRtc: createFakeWebRtcService(device),
	};
}
