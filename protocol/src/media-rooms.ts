import { z } from "zod";
import { idSchema } from "./text";
import type { UserProfile } from "./users";

/** A publisher offers its tracks in this order, so a source's index is its SDP `mid`. */
export const TRACK_SOURCES = ["microphone", "camera", "screen"] as const;
/** Simulcast layers. A layer's index is its Janus substream. */
export const VIDEO_LAYERS = ["low", "medium", "high"] as const;

const MAX_SUBSCRIPTIONS = 64;
const MAX_SDP_LENGTH = 200_000;

export type TrackSource = (typeof TRACK_SOURCES)[number];
export type VideoLayer = (typeof VIDEO_LAYERS)[number];

export interface IceServer {
	urls: string[];
	username: string;
	credential: string;
}

/** What an admitted device needs to connect to a room. */
export interface RoomAccess {
	roomId: string;
	iceServers: IceServer[];
}

export const roomReferenceSchema = z.object({ roomId: idSchema });
const mediaStateSchema = z.object({ isMuted: z.boolean(), isCameraOn: z.boolean() });

/** A feed is one connection of one participant to the SFU. Reconnecting creates a new feed. */
export const feedReferenceSchema = z.object({ feedId: idSchema });

const subscriptionSchema = feedReferenceSchema.extend({
	source: z.enum(TRACK_SOURCES),
	layer: z.enum(VIDEO_LAYERS).optional(),
});

export const updateFeedSchema = feedReferenceSchema.extend(mediaStateSchema.shape);
export const feedSdpSchema = feedReferenceSchema.extend({ sdp: z.string().max(MAX_SDP_LENGTH).startsWith("v=0") });
export const subscribeSchema = feedReferenceSchema.extend({
	subscriptions: z.array(subscriptionSchema).max(MAX_SUBSCRIPTIONS),
});

export type MediaState = z.infer<typeof mediaStateSchema>;
export type Subscription = z.infer<typeof subscriptionSchema>;
type RoomReference = z.infer<typeof roomReferenceSchema>;
type FeedReference = z.infer<typeof feedReferenceSchema>;

export interface RoomParticipant extends MediaState {
	user: UserProfile;
	/** Null while the participant's media is not reaching the SFU. */
	feedId: string | null;
}

export interface TrackReference extends FeedReference {
	source: TrackSource;
}

export interface SubscriptionResult {
	/** Set when the subscriber connection must be renegotiated. The client replies with `room:answer`. */
	offerSdp: string | null;
	/** Which track each `mid` of the subscriber connection carries. */
	tracks: (TrackReference & { mid: string })[];
}

export function getSourceMid(source: TrackSource): string {
	return String(TRACK_SOURCES.indexOf(source));
}

export function getTrackKey({ feedId, source }: TrackReference): string {
	return `${feedId}/${source}`;
}

export interface MediaRoomRequests {
	"room:join": (payload: RoomReference) => FeedReference & { participants: RoomParticipant[] };
	"room:publish": (offer: z.infer<typeof feedSdpSchema>) => { answerSdp: string };
	/** Replaces the feed's whole set of subscriptions. */
	"room:subscribe": (payload: z.infer<typeof subscribeSchema>) => SubscriptionResult;
	"room:answer": (answer: z.infer<typeof feedSdpSchema>) => void;
	/** The ack's `isMuted` is also true while a host's mute holds. */
	"room:update": (payload: z.infer<typeof updateFeedSchema>) => { isMuted: boolean };
	"room:leave": (payload: FeedReference) => void;
}

export interface MediaRoomEvents {
	"room:participant": (event: RoomReference & { participant: RoomParticipant }) => void;
	"room:left": (event: RoomReference & { userId: string }) => void;
	"room:speaking": (event: RoomReference & { userId: string; isSpeaking: boolean }) => void;
	/** The recipient's feed has closed. The device joins again. */
	"room:interrupted": (event: FeedReference) => void;
	/** The recipient's device is no longer admitted. */
	"room:removed": (event: RoomReference) => void;
}
