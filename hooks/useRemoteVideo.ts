import { getTrackKey, type TrackSource, type VideoLayer } from "@tern/protocol/media-rooms";
import { without } from "es-toolkit/array/without";
import { useEffect } from "react";
import { useClient } from "@/contexts/session-context";
import type { MediaTrack } from "@/src/services/webrtc/types";
import { useStoreValue } from "./useStore";

/** Subscribes to a feed's video for as long as the component is mounted and `feedId` is set. */
export function useRemoteVideo(feedId: string | null, source: TrackSource, layer: VideoLayer): MediaTrack | null {
	const { videoRequests, remoteTracks } = useClient().stores.mediaRoom;
	const tracks = useStoreValue(remoteTracks);

	useEffect(() => {
		if (!feedId) return;
		const request = { feedId, source, layer };
		videoRequests.set([...videoRequests.get(), request]);
		return () => videoRequests.set(without(videoRequests.get(), request));
	}, [videoRequests, feedId, source, layer]);

	return feedId ? (tracks[getTrackKey({ feedId, source })] ?? null) : null;
}
