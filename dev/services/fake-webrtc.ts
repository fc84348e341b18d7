import type { MediaTrack, PeerConnection, WebRtcService } from "@/src/services/webrtc/types";
import { createFakePermission, type FakeDevice } from "./fake-device";

const SDP = "v=0\r\n";

interface FakeWebRtcService extends WebRtcService {
	/** The tracks that were opened and not stopped. An id is "microphone" or the camera's facing. */
	openTracks: Set<MediaTrack>;
}

function createFakePeerConnection(onStateChange: () => void): PeerConnection {
	const connection = {
		connectionState: "new",
		addTransceiver: () => ({ mid: null, sender: { replaceTrack: async () => {} }, receiver: { track: null } }),
		getTransceivers: () => [],
		createOffer: async () => ({ sdp: SDP }),
		createAnswer: async () => ({ sdp: SDP }),
		async setLocalDescription() {},
		async setRemoteDescription() {
			connection.connectionState = "connected";
			onStateChange();
		},
		close() {},
	};
	return connection;
}

/** Negotiates with the fake Janus and carries no media. The browser preview uses the browser's WebRTC instead. */
export function createFakeWebRtcService(device: FakeDevice): FakeWebRtcService {
	const openTracks = new Set<MediaTrack>();

	async function openTrack(id: string): Promise<MediaTrack> {
		const track = { id, enabled: true };
		openTracks.add(track);
		return track;
	}

	return {
		openTracks,
		permissions: {
			microphone: createFakePermission(device, "the microphone"),
			camera: createFakePermission(device, "the camera"),
		},
		hasBackgroundCamera: false,
		openMicrophone: () => openTrack("microphone"),
		openCamera: openTrack,
		stopTrack: (track) => void openTracks.delete(track),
		createPeerConnection: (_iceServers, onStateChange) => createFakePeerConnection(onStateChange),
		VideoView: () => null,
	};
}
