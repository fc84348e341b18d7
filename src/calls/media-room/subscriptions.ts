import { getTrackKey, type RoomParticipant, type Subscription, VIDEO_LAYERS } from "@tern/protocol/media-rooms";
import { orderBy } from "es-toolkit/array/orderBy";
import { sortBy } from "es-toolkit/array/sortBy";
import { uniqBy } from "es-toolkit/array/uniqBy";

/** Keeps a phone's load the same in a room of any size. */
const MAX_AUDIO_SUBSCRIPTIONS = 9;

/** Orders participants by how likely they are to speak next: unmuted first, and among those the latest speakers. */
export function rankParticipants(participants: RoomParticipant[], recentSpeakerIds: string[]): RoomParticipant[] {
	function getSpeakerIndex({ user }: RoomParticipant): number {
		const index = recentSpeakerIds.indexOf(user.id);
		return index === -1 ? recentSpeakerIds.length : index;
	}
	return sortBy(participants, ["isMuted", getSpeakerIndex]);
}

/** Whom to show where only one video fits: the latest speaker among those whose camera is on. */
export function findMainParticipant(
	participants: RoomParticipant[],
	recentSpeakerIds: string[],
): RoomParticipant | undefined {
	return rankParticipants(participants, recentSpeakerIds).find(({ isCameraOn }) => isCameraOn);
}

/** Returns the tracks to receive, in a stable order. A video that is on screen twice gets the higher of its layers. */
export function selectSubscriptions(
	participants: RoomParticipant[],
	recentSpeakerIds: string[],
	videoRequests: Subscription[],
): Subscription[] {
	const feedIds = rankParticipants(participants, recentSpeakerIds).flatMap(({ feedId }) => feedId ?? []);
	const audio = feedIds
		.slice(0, MAX_AUDIO_SUBSCRIPTIONS)
		.map((feedId): Subscription => ({ feedId, source: "microphone" }));
	// Until a tile has mounted, the main video is assumed. That saves a renegotiation before the first frame.
	const mainFeedId = findMainParticipant(participants, recentSpeakerIds)?.feedId;
	const requests: Subscription[] =
		videoRequests.length === 0 && mainFeedId
			? [{ feedId: mainFeedId, source: "camera", layer: "high" }]
			: videoRequests;
	const video = orderBy(
		requests.filter(({ feedId }) => feedIds.includes(feedId)),
		[({ layer = "high" }) => VIDEO_LAYERS.indexOf(layer)],
		["desc"],
	);
	return sortBy([...audio, ...uniqBy(video, getTrackKey)], [getTrackKey]);
}
