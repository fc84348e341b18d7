import { type ReactNode, useEffect, useRef } from "react";
import { CAMERA_FORMAT, type VideoViewProps, type WebRtcService } from "@/src/services/webrtc/types";
import type { FakeDevice } from "../fake-device";
import { createFakeWebRtcService } from "../fake-webrtc";

function BrowserVideoView({ track, fit, isMirrored }: VideoViewProps): ReactNode {
	const videoRef = useRef<HTMLVideoElement>(null);
	useEffect(() => {
		if (videoRef.current) videoRef.current.srcObject = new MediaStream([track as MediaStreamTrack]);
	}, [track]);
	const scale = isMirrored ? "-1 1" : undefined;
	return (
		<video
			ref={videoRef}
			autoPlay
			muted
			playsInline
			style={{ position: "absolute", width: "100%", height: "100%", objectFit: fit, scale }}
		/>
	);
}

async function openTrack(constraints: MediaStreamConstraints): Promise<MediaStreamTrack> {
	const [track] = (await navigator.mediaDevices.getUserMedia(constraints)).getTracks();
	return track as MediaStreamTrack;
}

/** A phone plays received audio by itself; a browser needs an element for it. */
function playReceivedAudio({ track }: RTCTrackEvent): void {
	if (track.kind !== "audio") return;
	const audio = Object.assign(new Audio(), { autoplay: true, srcObject: new MediaStream([track]) });
	document.body.append(audio);
	track.addEventListener("ended", () => audio.remove());
}

export function createBrowserWebRtcService(device: FakeDevice): WebRtcService {
	return {
		permissions: createFakeWebRtcService(device).permissions,
		hasBackgroundCamera: true,
		openMicrophone: () => openTrack({ audio: true }),
		openCamera: (facingMode) => openTrack({ video: { ...CAMERA_FORMAT, facingMode } }),
		stopTrack: (track: MediaStreamTrack) => track.stop(),
		createPeerConnection(iceServers, onStateChange) {
			const connection = new RTCPeerConnection({ iceServers, bundlePolicy: "max-bundle" });
			connection.addEventListener("connectionstatechange", onStateChange);
			connection.addEventListener("track", playReceivedAudio);
			return connection;
		},
		VideoView: BrowserVideoView,
	};
}
