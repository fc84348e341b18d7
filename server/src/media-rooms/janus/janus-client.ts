import { createFieldError } from "@tern/protocol/errors";
import { getSourceMid } from "@tern/protocol/media-rooms";
import type { ServerConfig } from "../../config";
import { type FeedListeners, type MediaRoom, type SfuClient, type SfuFeed, SfuUnreachableError } from "../sfu-client";
import {
	ignoreJanusErrors,
	JANUS_ERROR_CODES,
	JanusError,
	type JanusMessage,
	type JanusSession,
	openJanusSession,
} from "./janus-session";
import { createSubscriber } from "./janus-subscriber";

const ROOM_OPTIONS = {
	// A room's owner enforces its own participant limit.
	publishers: 1_000,
	audiocodec: "opus",
	videocodec: "vp8",
	opus_fec: true,
	bitrate: 2_000_000,
	// Ties a subscriber to its publisher, so that removing a feed also stops what it receives.
	require_pvtid: true,
	// Makes phones send upright frames. A recording would lose the rotation that this header extension carries.
	videoorient_ext: false,
	audiolevel_event: true,
	audio_active_packets: 25,
	audio_level_average: 45,
};

function rethrowAsSdpError(error: unknown): never {
	throw error instanceof JanusError ? createFieldError("sdp", `was refused by the SFU with code=${error.code}`) : error;
}

async function joinRoom(
	session: JanusSession,
	roomId: string,
	feedId: string,
	listeners: FeedListeners,
	recordingDirectory: string | undefined,
): Promise<SfuFeed> {
	function closeOnDisconnect({ janus, plugindata }: JanusMessage): void {
		// `leaving` holds a feed id when another participant leaves, and "ok" when this one does.
		const isRemoved = plugindata?.data.videoroom === "destroyed" || plugindata?.data.leaving === "ok";
		if (janus === "hangup" || isRemoved) session.close();
	}

	function handlePublisherEvent(message: JanusMessage): void {
		const { videoroom: eventName, id } = message.plugindata?.data ?? {};
		if (message.janus === "webrtcup") listeners.onPublishing();
		else if (id === feedId && eventName === "talking") listeners.onSpeaking(true);
		else if (id === feedId && eventName === "stopped-talking") listeners.onSpeaking(false);
		else closeOnDisconnect(message);
	}

	const [publisher, subscriber] = await Promise.all([
		session.attachHandle(handlePublisherEvent),
		session.attachHandle(closeOnDisconnect),
	]);
	// Creating the room on every join also restores it after Janus restarts.
	await publisher
		.sendMessage({ request: "create", room: roomId, rec_dir: recordingDirectory, ...ROOM_OPTIONS })
		.catch(ignoreJanusErrors(JANUS_ERROR_CODES.roomExists));
	const joinResponse = await publisher.sendMessage({ request: "join", ptype: "publisher", room: roomId, id: feedId });
	session.onClose(listeners.onClose);

	return {
		async publishTracks(sdp) {
			const response = await publisher
				.sendMessage({ request: "configure" }, { type: "offer", sdp, rid_order: "lmh" })
				.catch(rethrowAsSdpError);
			if (!response.sdp) throw createFieldError("sdp", "produced no answer from the SFU");
			return response.sdp;
		},
		setSubscriptions: createSubscriber(subscriber, roomId, joinResponse.private_id),
		async acceptAnswer(sdp) {
			await subscriber.sendMessage({ request: "start" }, { type: "answer", sdp }).catch(rethrowAsSdpError);
		},
		close: session.close,
	};
}

export function createJanusClient(config: ServerConfig): SfuClient | undefined {
	const { JANUS_URLS, JANUS_API_SECRET = "", RECORDING_DIRECTORY } = config;
	if (!JANUS_URLS) return undefined;

	function openSession({ sfuUrl }: MediaRoom): Promise<JanusSession> {
		return openJanusSession(sfuUrl, JANUS_API_SECRET).catch((cause) => {
			throw new SfuUnreachableError(`Cannot open a Janus session at sfuUrl=${sfuUrl}`, { cause });
		});
	}

	/** Succeeds when the room or feed no longer exists. */
	async function sendRoomRequest(room: MediaRoom, request: string, fields: object = {}): Promise<void> {
		const session = await openSession(room);
		try {
			const handle = await session.attachHandle();
			await handle
				.sendMessage({ request, room: room.id, ...fields })
				.catch(ignoreJanusErrors(JANUS_ERROR_CODES.noSuchRoom, JANUS_ERROR_CODES.noSuchFeed));
		} finally {
			session.close();
		}
	}

	return {
		instanceUrls: JANUS_URLS,
		async openFeed(room, feedId, listeners) {
			const session = await openSession(room);
			const recordingDirectory = RECORDING_DIRECTORY && `${RECORDING_DIRECTORY}/${room.id}`;
			return joinRoom(session, room.id, feedId, listeners, recordingDirectory).catch((error) => {
				session.close();
				throw error;
			});
		},
		removeFeed: (room, feedId) => sendRoomRequest(room, "kick", { id: feedId }),
		setFeedMuted: (room, feedId, isMuted) =>
			sendRoomRequest(room, "moderate", { id: feedId, mid: getSourceMid("microphone"), mute: isMuted }),
		async controlRecorder(room, command) {
			if (command !== "start") await sendRoomRequest(room, "enable_recording", { record: false });
			if (command !== "stop") await sendRoomRequest(room, "enable_recording", { record: true });
		},
		destroyRoom: (room) => sendRoomRequest(room, "destroy"),
	};
}
