import type { IceServer, MediaState } from "@tern/protocol/media-rooms";
import { Mutex } from "async-mutex";
import { sendRequest } from "@/src/api/socket";
import type { AppClient } from "@/src/client";
import { combineSubscriptions, type Unsubscribe } from "@/src/utils/subscriptions";
import { setMuted } from "./local-media";

/**
 * Lowest first. An overloaded encoder drops layers from the end of this list, and Janus
 * falls back only to a lower layer, so in the other order viewers of the low layer would freeze.
 */
const SIMULCAST_ENCODINGS = [
	{ rid: "l", scaleResolutionDownBy: 4, maxBitrate: 140_000 },
	{ rid: "m", scaleResolutionDownBy: 2, maxBitrate: 400_000 },
	{ rid: "h", scaleResolutionDownBy: 1, maxBitrate: 1_200_000 },
];

export interface FeedOptions {
	feedId: string;
	iceServers: IceServer[];
	onFailure(error: unknown): void;
}

/** Sends the local tracks. All senders exist from the start, so switching the camera on needs no renegotiation. */
export function startPublisher(client: AppClient, { feedId, iceServers, onFailure }: FeedOptions): Unsubscribe {
	const { localMedia, status } = client.stores.mediaRoom;
	const connection = client.services.webRtc.createPeerConnection(iceServers, () => {
		if (connection.connectionState === "connected") status.set("connected");
		if (connection.connectionState === "disconnected") status.set("reconnecting");
		if (connection.connectionState === "failed") onFailure(new Error("The publisher connection failed"));
	});
	// In the order of TRACK_SOURCES.
	const microphone = connection.addTransceiver("audio", { direction: "sendonly" });
	const camera = connection.addTransceiver("video", { direction: "sendonly", sendEncodings: SIMULCAST_ENCODINGS });
	const screen = connection.addTransceiver("video", { direction: "sendonly" });

	// The server handles events concurrently, so two quick changes could otherwise be stored out of order.
	const updateLock = new Mutex();

	async function reportMediaState(state: MediaState): Promise<void> {
		const { isMuted } = await sendRequest(client.socket, "room:update", { feedId, ...state });
		// A host muted this user while the device was disconnected.
		if (isMuted && !state.isMuted) await setMuted(client, true);
	}

	async function sendLocalMedia(): Promise<void> {
		const { microphoneTrack, cameraTrack, screenTrack, isMuted } = localMedia.get();
		await Promise.all([
			microphone.sender.replaceTrack(microphoneTrack),
			camera.sender.replaceTrack(cameraTrack),
			screen.sender.replaceTrack(screenTrack),
			updateLock.runExclusive(() => reportMediaState({ isMuted, isCameraOn: cameraTrack !== null })),
		]);
	}

	async function negotiateConnection(): Promise<void> {
		const { sdp = "" } = await connection.createOffer();
		const [{ answerSdp }] = await Promise.all([
			sendRequest(client.socket, "room:publish", { feedId, sdp }),
			connection.setLocalDescription({ type: "offer", sdp }),
		]);
		await connection.setRemoteDescription({ type: "answer", sdp: answerSdp });
	}

	Promise.all([sendLocalMedia(), negotiateConnection()]).catch(onFailure);
	return combineSubscriptions(
		localMedia.subscribe(() => sendLocalMedia().catch(onFailure)),
		() => connection.close(),
	);
}
