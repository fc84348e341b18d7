import { randomUUID } from "node:crypto";
import { Redis } from "ioredis";
import type { Logger } from "pino";
import type { SocketServer } from "../core/socket-types";
import { reconnectSocketsGradually } from "./reconnect-sockets";
import { installRedisAdapter, publishText } from "./redis-adapter";

const STATUS_CHANNEL = "tern:status";
const HEARTBEAT_INTERVAL_MS = 2_000;
const HEARTBEAT_TIMEOUT_MS = 10_000;

export interface Cluster {
	redis: Redis;
	isConnected(): boolean;
	close(): Promise<void>;
}

interface StatusMessage {
	processId: string;
	status: "running" | "reconnected" | "stopped";
}

async function connectRedis(redisUrl: string, logger: Logger): Promise<Redis> {
	// Commands fail at once during an outage. A replayed room change could undo a later one.
	const redis = new Redis(redisUrl, {
		lazyConnect: true,
		enableOfflineQueue: false,
		maxRetriesPerRequest: 0,
		autoResendUnfulfilledCommands: false,
		autoResubscribe: false,
		socketTimeout: HEARTBEAT_TIMEOUT_MS,
	});
	redis.on("error", (error) => logger.warn({ error }, "Redis connection failed"));
	await redis.connect().catch((cause) => {
		redis.disconnect();
		throw new Error(`Cannot connect to Redis at ${redis.options.host}:${redis.options.port} (REDIS_URL)`, { cause });
	});
	return redis;
}

/**
 * Shares `io`'s rooms with the other processes. Pub/Sub delivers at most once, so clients are made to catch up whenever
 * an event may have been lost: a process was cut off from Redis, or ended between a commit and its broadcast.
 */
export async function joinCluster(redisUrl: string, io: SocketServer, logger: Logger): Promise<Cluster> {
	const processId = randomUUID();
	const publisher = await connectRedis(redisUrl, logger);
	const subscriber = await connectRedis(redisUrl, logger);
	const channels = [STATUS_CHANNEL, ...installRedisAdapter(io, publisher, subscriber)];
	const timeoutsByProcessId = new Map<string, NodeJS.Timeout>();

	function isConnected(): boolean {
		return publisher.status === "ready" && subscriber.status === "ready";
	}

	function publishStatus(status: StatusMessage["status"]): void {
		publishText(publisher, STATUS_CHANNEL, JSON.stringify({ processId, status }));
	}

	function recoverMissedEvents(cause: string): void {
		logger.warn({ cause }, "events may be lost, reconnecting sockets");
		void reconnectSocketsGradually(io);
	}

	function handleStatus({ processId: senderId, status }: StatusMessage): void {
		clearTimeout(timeoutsByProcessId.get(senderId));
		const isKnownProcess = timeoutsByProcessId.delete(senderId);
		if (status === "reconnected") recoverMissedEvents("Redis reconnection");
		if (status === "stopped" || senderId === processId) return;
		if (!isKnownProcess) publishStatus("running");
		timeoutsByProcessId.set(senderId, setTimeout(handleTimeout, HEARTBEAT_TIMEOUT_MS, senderId).unref());
	}

	function handleTimeout(silentProcessId: string): void {
		timeoutsByProcessId.delete(silentProcessId);
		if (isConnected()) recoverMissedEvents("heartbeat timeout");
	}

	function handleReconnection(): void {
		if (!isConnected()) return;
		subscriber.subscribe(...channels).then(
			() => publishStatus("reconnected"),
			() => subscriber.disconnect(true),
		);
	}

	subscriber.on("message", (channel, json) => {
		if (channel === STATUS_CHANNEL) handleStatus(JSON.parse(json));
	});
	await subscriber.subscribe(...channels);
	publisher.on("ready", handleReconnection);
	subscriber.on("ready", handleReconnection);
	publishStatus("running");
	const heartbeatTimer = setInterval(() => {
		publishStatus("running");
		// `socketTimeout` runs only while a command awaits its reply. The "error" listener logs a failure.
		subscriber.ping().catch(() => {});
	}, HEARTBEAT_INTERVAL_MS);

	return {
		redis: publisher,
		isConnected,
		async close() {
			clearInterval(heartbeatTimer);
			subscriber.removeAllListeners("message").disconnect();
			publishStatus("stopped");
			await publisher.quit().catch(() => publisher.disconnect());
		},
	};
}
