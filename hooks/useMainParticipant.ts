import type { RoomParticipant } from "@tern/protocol/media-rooms";
import { useClient } from "@/contexts/session-context";
import { findMainParticipant } from "@/src/calls/media-room/subscriptions";
import { useStoreValue } from "./useStore";

/** Whom to show where only one video fits. With every camera off, it is the first participant. */
export function useMainParticipant(): RoomParticipant | undefined {
	const { mediaRoom } = useClient().stores;
	const participants = useStoreValue(mediaRoom.participants);
	const recentSpeakerIds = useStoreValue(mediaRoom.recentSpeakerIds);
	return findMainParticipant(participants, recentSpeakerIds) ?? participants[0];
}
