import type { MediaState, RoomAccess, RoomParticipant, Subscription } from "@tern/protocol/media-rooms";
import type { CameraFacing, CaptureDevice, MediaTrack } from "@/src/services/webrtc/types";
import { createMemoryValue } from "./memory-value";
import type { RecordValue } from "./records";

/** `isMuted` and `isCameraOn` are the user's choices. A track is null until its device has opened. */
export interface LocalMedia extends MediaState {
	cameraFacing: CameraFacing;
	microphoneTrack: MediaTrack | null;
	cameraTrack: MediaTrack | null;
	screenTrack: MediaTrack | null;
}

export const IDLE_LOCAL_MEDIA: LocalMedia = {
	isMuted: true,
	isCameraOn: false,
	cameraFacing: "user",
	microphoneTrack: null,
	cameraTrack: null,
	screenTrack: null,
};

type RoomStatus = "connecting" | "connected" | "reconnecting";

/** The one call or meeting that this device is in. Nothing here is persisted. */
export interface MediaRoomStores {
	/** Null outside a room. */
	access: RecordValue<RoomAccess | null>;
	status: RecordValue<RoomStatus>;
	/** True while a call rings or the device is in a room. Other features then leave the microphone and speaker alone. */
	isAudioReserved: RecordValue<boolean>;
	isSpeakerOn: RecordValue<boolean>;
	localMedia: RecordValue<LocalMedia>;
	/** The device whose permission was just refused, until the user dismisses the explanation. */
	deniedDevice: RecordValue<CaptureDevice | null>;

	/** Everyone but this user, in order of admission. */
	participants: RecordValue<RoomParticipant[]>;
	speakingUserIds: RecordValue<string[]>;
	/** The other participants who have spoken, the latest first. */
	recentSpeakerIds: RecordValue<string[]>;
	/** One entry for each remote video on screen. Only these are downloaded. */
	videoRequests: RecordValue<Subscription[]>;
	/** By track key. */
	remoteTracks: RecordValue<Record<string, MediaTrack | null>>;
}

export function createMediaRoomStores(): MediaRoomStores {
	return {
		access: createMemoryValue<RoomAccess | null>(null),
		status: createMemoryValue<RoomStatus>("connecting"),
		isAudioReserved: createMemoryValue(false),
		isSpeakerOn: createMemoryValue(false),
		localMedia: createMemoryValue(IDLE_LOCAL_MEDIA),
		deniedDevice: createMemoryValue<CaptureDevice | null>(null),
		participants: createMemoryValue<RoomParticipant[]>([]),
		speakingUserIds: createMemoryValue<string[]>([]),
		recentSpeakerIds: createMemoryValue<string[]>([]),
		videoRequests: createMemoryValue<Subscription[]>([]),
		remoteTracks: createMemoryValue({}),
	};
}
