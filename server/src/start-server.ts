import { once } from "node:events";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";
import { once as runOnce } from "es-toolkit";
import type { RequestHandler } from "express";
import type { DestinationStream } from "pino";
import type { ServerAdapters } from "./adapters";
import { joinCluster } from "./cluster/join-cluster";
import type { ServerConfig } from "./config";
import type { ServerContext } from "./context";
import { type Clock, systemClock } from "./core/clock";
import { createPool } from "./core/database";
import { startJobQueue } from "./core/job-queue";
import { createLogger } from "./core/logger";
import { createRateLimiter } from "./core/rate-limiter";
import { createHttpApp } from "./http-app";
import { registerJobs } from "./jobs";
import { startRevocationListener } from "./memberships/revocation-listener";
import { createMessageWriter } from "./messages/message-writer";
import { migrateDatabase } from "./migrate";
import { createMessageNotifier } from "./notifications/message-notifier";
import { closeConnections } from "./operations/close-connections";
import { startMetricsServer } from "./operations/metrics";
import { answerPresenceRequests } from "./presence/presence";
import { acceptSockets, createSocketServer } from "./socket-server";

export interface ServerOptions {
	clock?: Clock;
	logDestination?: DestinationStream;
	/** Runs before the API's routes. */
	middleware?: RequestHandler[];
}

export interface RunningServer {
	url: string;
	context: ServerContext;
	stop(): Promise<void>;
}

/** Migrates the database, then listens. */
export async function startServer(
	config: ServerConfig,
	adapters: ServerAdapters,
	{ clock = systemClock, logDestination, middleware = [] }: ServerOptions = {},
): Promise<RunningServer> {
	await migrateDatabase(config.DATABASE_URL);
	const logger = createLogger(config.LOG_LEVEL, logDestination);
	const io = createSocketServer();
	answerPresenceRequests(io);
	const cluster = config.REDIS_URL ? await joinCluster(config.REDIS_URL, io, logger) : undefined;
	const lifecycle = { isDatabaseConnected: false, isStopping: false, pendingTaskCount: 0 };
	const database = createPool({ connectionString: config.DATABASE_URL }, logger);
	const context: ServerContext = {
		config,
		adapters,
		database,
		clock,
		logger,
		io,
		cluster,
		lifecycle,
		jobQueue: await startJobQueue(database, logger, () => !lifecycle.isStopping),
		rateLimiter: createRateLimiter(database, config, cluster?.redis),
		messageNotifier: createMessageNotifier(() => context),
		messageWriter: createMessageWriter(config.DATABASE_URL, clock, logger),
	};
	await registerJobs(context);
	const stopRevocationListener = await startRevocationListener(context);
	if (config.METRICS_PORT !== undefined) context.metrics = await startMetricsServer(context, config.METRICS_PORT);

	const metricsMiddleware = context.metrics ? [context.metrics.measureRequest] : [];
	const httpServer = createServer(createHttpApp(context, [...metricsMiddleware, ...middleware]));
	io.attach(httpServer);
	acceptSockets(context);
	httpServer.listen({ host: config.HOST, port: config.PORT, backlog: 4096 });
	await once(httpServer, "listening");
	const { port } = httpServer.address() as AddressInfo;
	logger.info({ port }, "server listening");

	async function stopServer(): Promise<void> {
		await closeConnections(context, httpServer);
		await context.messageNotifier.close();
		await context.jobQueue.stop();
		await context.messageWriter.close();
		await stopRevocationListener();
		await database.end();
		await cluster?.close();
		context.metrics?.close();
		logger.info("server stopped");
	}

	return { url: `http://${config.HOST}:${port}`, context, stop: runOnce(stopServer) };
}
