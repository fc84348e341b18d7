import { getTrackKey, type Subscription } from "@tern/protocol/media-rooms";
import { Mutex } from "async-mutex";
import { isEqual } from "es-toolkit/predicate/isEqual";
import { sendRequest } from "@/src/api/socket";
import type { AppClient } from "@/src/client";
import { combineSubscriptions, type Unsubscribe } from "@/src/utils/subscriptions";
import type { FeedOptions } from "./publisher";
import { selectSubscriptions } from "./subscriptions";

/** Receives the selected tracks over one connection, and keeps `remoteTracks` current. */
export function startSubscriber(client: AppClient, { feedId, iceServers, onFailure }: FeedOptions): Unsubscribe {
	const { participants, recentSpeakerIds, videoRequests, remoteTracks } = client.stores.mediaRoom;
	const negotiationLock = new Mutex();
	const connection = client.services.webRtc.createPeerConnection(iceServers, () => {
		if (connection.connectionState === "failed") onFailure(new Error("The subscriber connection failed"));
	});
	let currentSubscriptions: Subscription[] = [];
	let isStopped = false;

	async function answerOffer(offerSdp: string): Promise<void> {
		await connection.setRemoteDescription({ type: "offer", sdp: offerSdp });
		const answer = await connection.createAnswer();
		// Janus starts the DTLS handshake. A device that started it would be early, and wait for a retransmission.
		const sdp = answer.sdp?.replaceAll("a=setup:active", "a=setup:passive") ?? "";
		await Promise.all([
			sendRequest(client.socket, "room:answer", { feedId, sdp }),
			connection.setLocalDescription({ type: "answer", sdp }),
		]);
	}

	async function updateSubscriptions(): Promise<void> {
		const subscriptions = selectSubscriptions(participants.get(), recentSpeakerIds.get(), videoRequests.get());
		if (isStopped || isEqual(subscriptions, currentSubscriptions)) return;
		currentSubscriptions = subscriptions;
		const { offerSdp, tracks } = await sendRequest(client.socket, "room:subscribe", { feedId, subscriptions });
		if (offerSdp) await answerOffer(offerSdp);
		if (isStopped) return;
		const tracksByMid = new Map(connection.getTransceivers().map(({ mid, receiver }) => [mid, receiver.track]));
		remoteTracks.set(
			Object.fromEntries(tracks.map((track) => [getTrackKey(track), tracksByMid.get(track.mid) ?? null])),
		);
	}

	function requestUpdate(): void {
		negotiationLock.runExclusive(updateSubscriptions).catch(onFailure);
	}

	requestUpdate();
	return combineSubscriptions(
		participants.subscribe(requestUpdate),
		recentSpeakerIds.subscribe(requestUpdate),
		videoRequests.subscribe(requestUpdate),
		() => {
			isStopped = true;
			remoteTracks.set({});
			connection.close();
		},
	);
}
