import type { MediaRoomEvents, RoomParticipant } from "@tern/protocol/media-rooms";
import { union } from "es-toolkit/array/union";
import { without } from "es-toolkit/array/without";
import type { AppClient } from "@/src/client";

/** The SFU reports silence at every pause between words. */
const SPEAKING_HOLD_MS = 1_200;

type RoomEvent<Name extends keyof MediaRoomEvents> = Parameters<MediaRoomEvents[Name]>[0];

export interface Roster {
	/** Sets the list that `room:join` returned, then applies the events that arrived ahead of it. */
	loadParticipants(participants: RoomParticipant[]): void;
	stop(): void;
}

/** Tracks who is in the room and who is speaking. */
export function startRoster({ socket, stores, userId: ownUserId }: AppClient, roomId: string): Roster {
	const { participants, speakingUserIds, recentSpeakerIds } = stores.mediaRoom;
	const silenceTimers = new Map<string, ReturnType<typeof setTimeout>>();
	let pendingUpdates: (() => void)[] | undefined = [];

	function createListener<Event extends { roomId: string }>(applyEvent: (event: Event) => void): typeof applyEvent {
		return (event) => {
			if (event.roomId !== roomId) return;
			if (pendingUpdates) pendingUpdates.push(() => applyEvent(event));
			else applyEvent(event);
		};
	}

	const handleParticipant = createListener(({ participant }: RoomEvent<"room:participant">) => {
		if (participant.user.id === ownUserId) return;
		const participantsById = new Map([...participants.get(), participant].map((entry) => [entry.user.id, entry]));
		participants.set([...participantsById.values()]);
		if (participant.isMuted || !participant.feedId) clearSpeaking(participant.user.id);
	});

	const handleLeft = createListener(({ userId }: RoomEvent<"room:left">) => {
		participants.set(participants.get().filter(({ user }) => user.id !== userId));
	});

	function clearSpeaking(userId: string): void {
		speakingUserIds.set(without(speakingUserIds.get(), userId));
	}

	const handleSpeaking = createListener(({ userId, isSpeaking }: RoomEvent<"room:speaking">) => {
		clearTimeout(silenceTimers.get(userId));
		if (isSpeaking) {
			speakingUserIds.set(union(speakingUserIds.get(), [userId]));
			if (userId !== ownUserId) recentSpeakerIds.set(union([userId], recentSpeakerIds.get()));
		} else {
			silenceTimers.set(userId, setTimeout(clearSpeaking, SPEAKING_HOLD_MS, userId));
		}
	});

	socket.on("room:participant", handleParticipant).on("room:left", handleLeft).on("room:speaking", handleSpeaking);
	return {
		loadParticipants(initialParticipants) {
			participants.set(initialParticipants.filter(({ user }) => user.id !== ownUserId));
			for (const applyUpdate of pendingUpdates ?? []) applyUpdate();
			pendingUpdates = undefined;
		},
		stop() {
			socket
				.off("room:participant", handleParticipant)
				.off("room:left", handleLeft)
				.off("room:speaking", handleSpeaking);
			for (const timer of silenceTimers.values()) clearTimeout(timer);
			speakingUserIds.set([]);
		},
	};
}
