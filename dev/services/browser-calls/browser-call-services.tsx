import { createRoot } from "react-dom/client";
import type { CallServices } from "@/src/services/call-services/types";
import { createMemoryValue } from "@/src/stores/memory-value";
import type { FakeDevice } from "../fake-device";
import { createFakeSystemCallService } from "../fake-system-calls";
import { browserScreenCaptureService } from "./browser-screen-capture";
import { createBrowserWebRtcService } from "./browser-webrtc";
import { type PhoneScreen, PhoneShell } from "./phone-shell";

/** The browser's WebRTC, and a visible stand-in for the phone's call screen and picture-in-picture. */
export function createBrowserCallServices(device: FakeDevice): Omit<CallServices, "callAudio"> {
	const systemCalls = { ...createFakeSystemCallService(), isEnabled: async () => true };
	const screen = createMemoryValue<PhoneScreen>("app");
	const isAutoEnterEnabled = createMemoryValue(false);

	createRoot(document.body.appendChild(document.createElement("div"))).render(
		<PhoneShell
			screen={screen}
			systemCalls={systemCalls}
			onGoHome={() => screen.set(isAutoEnterEnabled.get() ? "pictureInPicture" : "home")}
		/>,
	);

	return {
		systemCalls,
		pictureInPicture: {
			setAutoEnter: isAutoEnterEnabled.set,
			isActive: () => screen.get() === "pictureInPicture",
			onChange: screen.subscribe,
		},
		screenCapture: browserScreenCaptureService,
		webRtc: createBrowserWebRtcService(device),
	};
}
