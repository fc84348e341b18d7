import {
	getSourceMid,
	getTrackKey,
	type Subscription,
	type SubscriptionResult,
	TRACK_SOURCES,
	VIDEO_LAYERS,
} from "@tern/protocol/media-rooms";
import { ignoreJanusErrors, JANUS_ERROR_CODES, type JanusHandle, type VideoRoomResponse } from "./janus-session";

type SubscribedTracks = SubscriptionResult["tracks"];

function getSubstream({ layer }: Subscription): number | undefined {
	return layer && VIDEO_LAYERS.indexOf(layer);
}

function convertToStream(subscription: Subscription): object {
	return { feed: subscription.feedId, mid: getSourceMid(subscription.source), substream: getSubstream(subscription) };
}

/** A stream without a feed is an unused m-line, which Janus reuses for a later subscription. */
function parseTracks(streams: NonNullable<VideoRoomResponse["streams"]>): SubscribedTracks {
	return streams.flatMap(({ mid, feed_id: feedId, feed_mid: feedMid }) => {
		const source = TRACK_SOURCES[Number(feedMid)];
		return feedId && source ? [{ mid, feedId, source }] : [];
	});
}

/** Returns a function that makes `handle` receive exactly the given tracks, over one peer connection. */
export function createSubscriber(
	handle: JanusHandle,
	roomId: string,
	privateId: number | undefined,
): (subscriptions: Subscription[]) => Promise<SubscriptionResult> {
	let tracks: SubscribedTracks = [];
	let hasJoined = false;

	function findMid(subscription: Subscription): string | undefined {
		return tracks.find((track) => getTrackKey(track) === getTrackKey(subscription))?.mid;
	}

	async function selectLayers(subscriptions: Subscription[]): Promise<void> {
		const streams = subscriptions
			.map((subscription) => ({ mid: findMid(subscription), substream: getSubstream(subscription) }))
			.filter(({ mid, substream }) => mid !== undefined && substream !== undefined);
		if (streams.length > 0) await handle.sendMessage({ request: "configure", streams });
	}

	async function requestTracks(subscriptions: Subscription[]): Promise<VideoRoomResponse> {
		const requestedKeys = new Set(subscriptions.map(getTrackKey));
		const subscribe = subscriptions.filter((subscription) => !findMid(subscription)).map(convertToStream);
		const unsubscribe = tracks
			.filter((track) => !requestedKeys.has(getTrackKey(track)))
			.map(({ mid }) => ({ sub_mid: mid }));
		if (subscribe.length === 0 && unsubscribe.length === 0) return {};
		if (hasJoined) {
			// Janus refuses an empty list.
			return handle.sendMessage({
				request: "update",
				...(subscribe.length > 0 && { subscribe }),
				...(unsubscribe.length > 0 && { unsubscribe }),
			});
		}
		// Without `autoupdate`, every offer answers a request, so two negotiations never overlap.
		const response = await handle.sendMessage({
			request: "join",
			ptype: "subscriber",
			room: roomId,
			private_id: privateId,
			autoupdate: false,
			streams: subscribe,
		});
		hasJoined = true;
		return response;
	}

	/** One feed that has just left makes Janus refuse the whole request. */
	async function requestPublishedTracks(subscriptions: Subscription[]): Promise<VideoRoomResponse> {
		const { participants = [] } = await handle.sendMessage({ request: "listparticipants", room: roomId });
		const feedIds = new Set(participants.filter(({ publisher }) => publisher).map(({ id }) => id));
		return requestTracks(subscriptions.filter(({ feedId }) => feedIds.has(feedId)));
	}

	return async function setSubscriptions(subscriptions) {
		await selectLayers(subscriptions);
		const response =
			(await requestTracks(subscriptions).catch(ignoreJanusErrors(JANUS_ERROR_CODES.noSuchFeed))) ??
			(await requestPublishedTracks(subscriptions));
		if (response.streams) tracks = parseTracks(response.streams);
		return { offerSdp: response.sdp ?? null, tracks };
	};
}
