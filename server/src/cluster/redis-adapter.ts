import type { Redis } from "ioredis";
import type { Namespace } from "socket.io";
import { ClusterAdapter, type ClusterMessage, type ClusterResponse, MessageType } from "socket.io-adapter";
import type { SocketServer } from "../core/socket-types";

const EVENT_CHANNEL = "tern:event-batches";

/** The first line of a Redis message is its publisher's id, and each other line is one event as JSON. */
const LINE_SEPARATOR = "\n";

function getResponseChannel(adapterId: string): string {
	return `tern:responses:${adapterId}`;
}

/**
 * Carries Socket.IO's cluster protocol over Redis Pub/Sub, which stores nothing. The published adapters do not fit:
 * the Streams one keeps message text in Redis, and the Pub/Sub one makes local room changes wait for Redis.
 */
class RedisAdapter extends ClusterAdapter {
	readonly channels = [EVENT_CHANNEL, getResponseChannel(this.uid)];
	private readonly pendingLines: string[] = [];

	constructor(
		namespace: Namespace,
		private readonly publisher: Redis,
		subscriber: Redis,
	) {
		super(namespace);
		subscriber.on("message", (channel, text) => {
			if (!this.channels.includes(channel) || text.startsWith(this.uid)) return;
			for (const json of text.split(LINE_SEPARATOR).slice(1)) {
				const message: ClusterMessage = JSON.parse(json);
				if (!this.isForOtherProcesses(message)) this.onMessage(message);
			}
		});
	}

	/** Socket.IO would encode a broadcast even though none of its rooms has a socket here. */
	private isForOtherProcesses(message: ClusterMessage): boolean {
		if (message.type !== MessageType.BROADCAST || message.data.requestId) return false;
		const { rooms } = message.data.opts;
		return rooms.length > 0 && !rooms.some((room) => this.rooms.has(room));
	}

	private publishLines(channel: string, lines: string[]): void {
		if (lines.length > 0) publishText(this.publisher, channel, [this.uid, ...lines].join(LINE_SEPARATOR));
	}

	private flushEvents(): void {
		this.publishLines(EVENT_CHANNEL, this.pendingLines.splice(0));
	}

	/** Rejects while Redis is unreachable, and so does every request to the other processes. */
	override async serverCount(): Promise<number> {
		const [, subscriberCount] = await this.publisher.pubsub("NUMSUB", EVENT_CHANNEL);
		return Number(subscriberCount);
	}

	protected override async doPublish(message: ClusterMessage): Promise<string> {
		// The broadcasts of one batch of inserts become one Redis message.
		if (this.pendingLines.length === 0) process.nextTick(() => this.flushEvents());
		this.pendingLines.push(JSON.stringify(message));
		// Only connection state recovery, which is off, reads this offset.
		return "";
	}

	protected override async doPublishResponse(requesterId: string, response: ClusterResponse): Promise<void> {
		// A response must not overtake the events before it.
		this.flushEvents();
		this.publishLines(getResponseChannel(requesterId), [JSON.stringify(response)]);
	}
}

/** Returns the channels to which `subscriber` must subscribe. */
export function installRedisAdapter(io: SocketServer, publisher: Redis, subscriber: Redis): string[] {
	// Socket.IO calls this with `new`, so it cannot be an arrow function.
	function createAdapter(namespace: Namespace): RedisAdapter {
		return new RedisAdapter(namespace, publisher, subscriber);
	}

	io.adapter(createAdapter);
	return (io.sockets.adapter as RedisAdapter).channels;
}

/** Does not wait for Redis. A failure always ends in a reconnection, after which every client catches up. */
export function publishText(publisher: Redis, channel: string, text: string): void {
	publisher.publish(channel, text).catch(() => {
		if (publisher.status === "ready") publisher.disconnect(true);
	});
}
