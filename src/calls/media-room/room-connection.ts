import { hasErrorCode } from "@tern/protocol/errors";
import type { RoomAccess } from "@tern/protocol/media-rooms";
import type { AppClient } from "@/src/client";
import { getModuleLogger } from "@/src/logger/logger";
import { combineSubscriptions, type Unsubscribe } from "@/src/utils/subscriptions";
import { connectFeed } from "./feed-connection";
import { stopLocalMedia } from "./local-media";

const logger = getModuleLogger("media-room");
const RETRY_DELAY_MS = 1_000;
/** Longer than the server's reconnect timeout, to outlast a server restart. */
const OFFLINE_TIMEOUT_MS = 90_000;

/** Connects to a room that the server has admitted this device to. It publishes whatever `localMedia` holds. */
export function enterRoom({ services, stores }: AppClient, access: RoomAccess): void {
	stores.mediaRoom.isAudioReserved.set(true);
	services.callAudio.startSession();
	stores.mediaRoom.status.set("connecting");
	stores.mediaRoom.access.set(access);
}

/** Stops every track and connection. The room's owner learns of it by subscribing to `access`. */
export function leaveRoom(client: AppClient): void {
	const { mediaRoom } = client.stores;
	if (mediaRoom.access.get()) client.services.callAudio.stopSession();
	mediaRoom.access.set(null);
	stopLocalMedia(client);
	mediaRoom.participants.set([]);
	mediaRoom.recentSpeakerIds.set([]);
	mediaRoom.isSpeakerOn.set(false);
	mediaRoom.isAudioReserved.set(false);
}

/** Keeps the device connected to its room across network changes and restarts of the server or the SFU. */
export function startRoomConnection(client: AppClient): Unsubscribe {
	const { socket } = client;
	const { access, status } = client.stores.mediaRoom;
	let disconnectFeed: Unsubscribe | undefined;
	let timer: ReturnType<typeof setTimeout> | undefined;

	function stopAttempt(): void {
		clearTimeout(timer);
		disconnectFeed?.();
		disconnectFeed = undefined;
	}

	function startAttempt(): void {
		stopAttempt();
		const roomAccess = access.get();
		if (!roomAccess) return;
		if (socket.connected) disconnectFeed = connectFeed(client, roomAccess, handleFailure);
		else timer = setTimeout(() => leaveRoom(client), OFFLINE_TIMEOUT_MS);
	}

	function handleFailure(error: unknown): void {
		logger.info("feed failed", { error });
		stopAttempt();
		status.set("reconnecting");
		if (hasErrorCode(error, "forbidden")) leaveRoom(client);
		else timer = setTimeout(startAttempt, RETRY_DELAY_MS);
	}

	socket.on("connect", startAttempt);
	socket.on("room:removed", ({ roomId }) => {
		if (roomId === access.get()?.roomId) leaveRoom(client);
	});
	return combineSubscriptions(() => leaveRoom(client), access.subscribe(startAttempt));
}
