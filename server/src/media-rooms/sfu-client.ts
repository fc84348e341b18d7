import type { Subscription, SubscriptionResult } from "@tern/protocol/media-rooms";

export interface MediaRoom {
	id: string;
	/** The SFU instance that carries the room's media. */
	sfuUrl: string;
}

export interface FeedListeners {
	/** The feed's media has reached the SFU, so others can subscribe to it. */
	onPublishing(): void;
	onSpeaking(isSpeaking: boolean): void;
	/** Fires once, whichever side closed the feed. */
	onClose(): void;
}

/** One participant's publisher and subscriber connections. */
export interface SfuFeed {
	/** Returns the answer's SDP. */
	publishTracks(offerSdp: string): Promise<string>;
	setSubscriptions(subscriptions: Subscription[]): Promise<SubscriptionResult>;
	acceptAnswer(answerSdp: string): Promise<void>;
	close(): void;
}

export class SfuUnreachableError extends Error {
	override readonly name = "SfuUnreachableError";
}

/** "restart" closes every track's file and opens a new one. */
export type RecorderCommand = "start" | "stop" | "restart";

export interface SfuClient {
	instanceUrls: string[];
	/** Creates the room on its instance if needed. Rejects with `SfuUnreachableError` when the instance is down. */
	openFeed(room: MediaRoom, feedId: string, listeners: FeedListeners): Promise<SfuFeed>;
	/** Closes a feed, whichever server process opened it. */
	removeFeed(room: MediaRoom, feedId: string): Promise<void>;
	/** Drops or forwards a feed's microphone track. Does nothing before the feed has published. */
	setFeedMuted(room: MediaRoom, feedId: string, isMuted: boolean): Promise<void>;
	/** The SFU writes one file for each track to `RECORDING_DIRECTORY/<room id>`. */
	controlRecorder(room: MediaRoom, command: RecorderCommand): Promise<void>;
	destroyRoom(room: MediaRoom): Promise<void>;
}
