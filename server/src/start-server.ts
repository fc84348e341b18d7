import { once } from "node:events";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";
import type { RequestHandler } from "express";
import type { DestinationStream } from "pino";
import type { ServerAdapters } from "./adapters";
import type { ServerConfig } from "./config";
import type { ServerContext } from "./context";
import { type Clock, systemClock } from "./core/clock";
import { createPool } from "./core/database";
import { startJobQueue } from "./core/job-queue";
import { createLogger } from "./core/logger";
import { createRateLimiter } from "./core/rate-limiter";
import { createHttpApp } from "./http-app";
import { registerJobs } from "./jobs";
import { createMessageWriter } from "./messages/message-writer";
import { migrateDatabase } from "./migrate";
import { createMessageNotifier } from "./notifications/message-notifier";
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
	const database = createPool({ connectionString: config.DATABASE_URL }, logger);
	const context: ServerContext = {
		config,
		adapters,
		database,
		clock,
		logger,
		io: createSocketServer(),
		jobQueue: await startJobQueue(database, logger),
		rateLimiter: createRateLimiter(database, config),
		messageNotifier: createMessageNotifier(() => context),
		messageWriter: createMessageWriter(config.DATABASE_URL, clock, logger),
	};
	await registerJobs(context);

	const httpServer = createServer(createHttpApp(context, middleware));
	context.io.attach(httpServer);
	acceptSockets(context);
	httpServer.listen({ host: config.HOST, port: config.PORT, backlog: 4096 });
	await once(httpServer, "listening");
	const { port } = httpServer.address() as AddressInfo;
	logger.info({ port }, "server listening");

	async function stopServer(): Promise<void> {
		const socketsClosed = context.io.close();
		httpServer.closeAllConnections();
		await socketsClosed;
		await context.messageNotifier.close();
		await context.jobQueue.stop();
		await context.messageWriter.close();
		await database.end();
	}

	return { url: `http://${config.HOST}:${port}`, context, stop: stopServer };
}
