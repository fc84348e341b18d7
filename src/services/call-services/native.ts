import { createNativeCallAudioService } from "../call-audio/native";
import { nativePictureInPictureService } from "../picture-in-picture/native";
import { nativeScreenCaptureService } from "../screen-capture/native";
import { createNativeSystemCallService } from "../system-calls/native";
import { nativeWebRtcService } from "../webrtc/native";
import type { CallServices } from "./types";

export function createNativeCallServices(): CallServices {
	return {
		callAudio: createNativeCallAudioService(),
		pictureInPicture: nativePictureInPictureService,
		screenCapture: nativeScreenCaptureService,
		systemCalls: createNativeSystemCallService(),
		webRtc: nativeWebRtcService,
	};
}
