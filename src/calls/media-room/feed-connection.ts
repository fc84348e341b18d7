import type { RoomAccess } from "@tern/protocol/media-rooms";
import { sendEvent, sendRequest } from "@/src/api/socket";
import type { AppClient } from "@/src/client";
import { combineSubscriptions, type Unsubscribe } from "@/src/utils/subscriptions";
import { type FeedOptions, startPublisher } from "./publisher";
import { startRoster } from "./roster";
import { startSubscriber } from "./subscriber";

function watchFeed({ socket }: AppClient, { feedId, onFailure }: FeedOptions): Unsubscribe {
	function handleInterruption(event: { feedId: string }): void {
		if (event.feedId === feedId) onFailure(new Error(`The server closed feedId=${feedId}`));
	}

	function handleDisconnect(): void {
		onFailure(new Error("The signalling connection closed"));
	}

	socket.on("room:interrupted", handleInterruption).on("disconnect", handleDisconnect);
	return () => {
		socket.off("room:interrupted", handleInterruption).off("disconnect", handleDisconnect);
		sendEvent(socket, "room:leave", { feedId });
	};
}

/** One attempt to be in the room: joins it, then publishes and subscribes in parallel. */
export function connectFeed(
	client: AppClient,
	{ roomId, iceServers }: RoomAccess,
	onFailure: (error: unknown) => void,
): Unsubscribe {
	const roster = startRoster(client, roomId);
	let stopMedia: Unsubscribe | undefined;
	let isStopped = false;

	function reportFailure(error: unknown): void {
		if (!isStopped) onFailure(error);
	}

	async function joinRoom(): Promise<void> {
		const { feedId, participants } = await sendRequest(client.socket, "room:join", { roomId });
		if (isStopped) return sendEvent(client.socket, "room:leave", { feedId });
		roster.loadParticipants(participants);
		const options = { feedId, iceServers, onFailure: reportFailure };
		stopMedia = combineSubscriptions(
			watchFeed(client, options),
			startSubscriber(client, options),
			startPublisher(client, options),
		);
	}

	joinRoom().catch(reportFailure);
	return () => {
		isStopped = true;
		roster.stop();
		stopMedia?.();
	};
}
