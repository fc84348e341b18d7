import {
	type MediaStream,
	type MediaStreamTrack,
	mediaDevices,
	permissions,
	RTCPeerConnection,
} from "react-native-webrtc";
import type { Permission } from "../permission";
import { NativeVideoView } from "./native-video-view";
import { CAMERA_FORMAT, type CaptureDevice, type WebRtcService } from "./types";

function createPermission(name: CaptureDevice): Permission {
	return {
		async getPermission() {
			const status = await permissions.query({ name });
			return status === "prompt" ? "undetermined" : status;
		},
		requestPermission: async () => ((await permissions.request({ name })) ? "granted" : "denied"),
	};
}

export function extractTrack(stream: MediaStream): MediaStreamTrack {
	const [track] = stream.getTracks();
	stream.release(false);
	if (!track) throw new Error("The stream has trackCount=0");
	return track;
}

export const nativeWebRtcService: WebRtcService = {
	permissions: { microphone: createPermission("microphone"), camera: createPermission("camera") },
	hasBackgroundCamera: false,
	openMicrophone: () => mediaDevices.getUserMedia({ audio: true }).then(extractTrack),
	openCamera: (facingMode) => mediaDevices.getUserMedia({ video: { ...CAMERA_FORMAT, facingMode } }).then(extractTrack),
	stopTrack(track: MediaStreamTrack) {
		// `stop` only disables the track; `release` frees its capturer.
		track.stop();
		track.release();
	},
	createPeerConnection(iceServers, onStateChange) {
		const connection = new RTCPeerConnection({ iceServers, bundlePolicy: "max-bundle" });
		connection.onconnectionstatechange = onStateChange;
		return connection;
	},
	VideoView: NativeVideoView,
};
