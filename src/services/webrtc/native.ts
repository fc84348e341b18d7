import { type MediaStreamTrack, mediaDevices, permissions, RTCPeerConnection } from "react-native-webrtc";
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

async function openTrack(constraints: Parameters<typeof mediaDevices.getUserMedia>[0]): Promise<MediaStreamTrack> {
	const stream = await mediaDevices.getUserMedia(constraints);
	const [track] = stream.getTracks();
	stream.release(false);
	if (!track) throw new Error("getUserMedia returned trackCount=0");
	return track;
}

export const nativeWebRtcService: WebRtcService = {
	permissions: { microphone: createPermission("microphone"), camera: createPermission("camera") },
	openMicrophone: () => openTrack({ audio: true }),
	openCamera: (facingMode) => openTrack({ video: { ...CAMERA_FORMAT, facingMode } }),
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
