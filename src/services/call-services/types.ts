import type { CallAudioService } from "../call-audio/types";
import type { PictureInPictureService } from "../picture-in-picture/types";
import type { ScreenCaptureService } from "../screen-capture/types";
import type { SystemCallService } from "../system-calls/types";
import type { WebRtcService } from "../webrtc/types";

/** What calls and meetings need from the device. */
export interface CallServices {
	callAudio: CallAudioService;
	pictureInPicture: PictureInPictureService;
	screenCapture: ScreenCaptureService;
	systemCalls: SystemCallService;
	webRtc: WebRtcService;
}
