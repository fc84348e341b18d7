import { createNativeCallAudioService } from "../call-audio/native";
import { nativePictureInPictureService } from "../picture-in-picture/native";
import { createNativeSystemCallService } from "../system-calls/native";
import { nativeWebRtcService } from "../webrtc/native";
import type { CallServices } from "./types";

export function createNativeCallServices(): CallServices {
	return {
		callAudio: createNativeCallAudioService(),
		pictureInPicture: nativePictureInPictureService,
		systemCalls: createNativeSystemCallService(),
		webRtc: nativeWebRtcService,
	};
}
