import type { RoomParticipant } from "@tern/protocol/media-rooms";
import { useClient } from "@/contexts/session-context";
import { rankParticipants } from "@/src/calls/media-room/subscriptions";
import { useStoreValue } from "./useStore";

/** Whom to show where only one video fits: the latest speaker among those whose camera is on. */
export function useMainParticipant(): RoomParticipant | undefined {
	const { mediaRoom } = useClient().stores;
	const participants = useStoreValue(mediaRoom.participants);
	const recentSpeakerIds = useStoreValue(mediaRoom.recentSpeakerIds);
	return rankParticipants(participants, recentSpeakerIds).find(({ isCameraOn }) => isCameraOn) ?? participants[0];
}
