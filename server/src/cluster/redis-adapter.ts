import type { Redis } from "ioredis";
import type { Namespace } from "socket.io";
import { ClusterAdapter, type ClusterMessage, type ClusterResponse } from "socket.io-adapter";
import type { SocketServer } from "../core/socket-types";

const EVENT_CHANNEL = "tern:events";

function getResponseChannel(adapterId: string): string {
	return `tern:responses:${adapterId}`;
}

/**
 * Carries Socket.IO's cluster protocol over Redis Pub/Sub, which stores nothing. The published adapters do not fit:
 * the Streams one keeps message text in Redis, and the Pub/Sub one makes local room changes wait for Redis.
 */
class RedisAdapter extends ClusterAdapter {
	readonly channels = [EVENT_CHANNEL, getResponseChannel(this.uid)];

	constructor(
		namespace: Namespace,
		private readonly publisher: Redis,
		subscriber: Redis,
	) {
		super(namespace);
		subscriber.on("message", (channel, json) => {
			if (this.channels.includes(channel)) this.onMessage(JSON.parse(json));
		});
	}

	/** Rejects while Redis is unreachable, and so does every request to the other processes. */
	override async serverCount(): Promise<number> {
		const [, subscriberCount] = await this.publisher.pubsub("NUMSUB", EVENT_CHANNEL);
		return Number(subscriberCount);
	}

	protected override async doPublish(message: ClusterMessage): Promise<string> {
		publishJson(this.publisher, EVENT_CHANNEL, message);
		// Only connection state recovery, which is off, reads this offset.
		return "";
	}

	protected override async doPublishResponse(requesterId: string, response: ClusterResponse): Promise<void> {
		publishJson(this.publisher, getResponseChannel(requesterId), response);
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
export function publishJson(publisher: Redis, channel: string, value: object): void {
	publisher.publish(channel, JSON.stringify(value)).catch(() => {
		if (publisher.status === "ready") publisher.disconnect(true);
	});
}
