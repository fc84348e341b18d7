// Runs in each page, and records the tracks and connections that the app creates.

globalThis.capturedTracks = [];
globalThis.peerConnections = [];

const getUserMedia = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices);
navigator.mediaDevices.getUserMedia = async (constraints) => {
	const stream = await getUserMedia(constraints);
	const source = constraints.video?.facingMode ?? "microphone";
	globalThis.capturedTracks.push({ source, track: stream.getTracks()[0] });
	return stream;
};

globalThis.RTCPeerConnection = class extends RTCPeerConnection {
	constructor(configuration) {
		// When a test runs a TURN server, media must not take the direct route past it.
		super({ ...configuration, iceTransportPolicy: configuration?.iceServers.length > 0 ? "relay" : "all" });
		globalThis.peerConnections.push(this);
	}
};
