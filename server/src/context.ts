import { ApiError } from "@tern/protocol/errors";
import type pg from "pg";
import type PgBoss from "pg-boss";
import type { Logger } from "pino";
import type { ServerAdapters } from "./adapters";
import type { Cluster } from "./cluster/join-cluster";
import type { ServerConfig } from "./config";
import type { Clock } from "./core/clock";
import type { Lifecycle } from "./core/lifecycle";
import type { RateLimiter } from "./core/rate-limiter";
import type { SocketServer } from "./core/socket-types";
import type { MessageWriter } from "./messages/message-writer";
import type { MessageNotifier } from "./notifications/message-notifier";
import type { Metrics } from "./operations/metrics";

/** The dependencies of one running server. Feature functions take it as their first parameter. */
export interface ServerContext {
	config: ServerConfig;
	adapters: ServerAdapters;
	database: pg.Pool;
	io: SocketServer;
	jobQueue: PgBoss;
	clock: Clock;
	logger: Logger;
	rateLimiter: RateLimiter;
	messageNotifier: MessageNotifier;
	messageWriter: MessageWriter;
	lifecycle: Lifecycle;
	/** Undefined without `REDIS_URL`. */
	cluster?: Cluster;
	/** Undefined without `METRICS_PORT`. */
	metrics?: Metrics;
}

export function requireAdapter<Name extends keyof ServerAdapters>(
	context: ServerContext,
	name: Name,
): NonNullable<ServerAdapters[Name]> {
	const adapter = context.adapters[name];
	if (!adapter) throw new ApiError("feature_unavailable", `adapter "${name}" is not configured`);
	return adapter;
}
