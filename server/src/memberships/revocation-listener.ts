import { setTimeout } from "node:timers/promises";
import pg from "pg";
import { reconnectSocket } from "../cluster/reconnect-sockets";
import type { ServerContext } from "../context";
import { listLocalSockets } from "../core/local-sockets";
import { reconcileRooms } from "./socket-rooms";

const HEARTBEAT_INTERVAL_MS = 1_000;
const HEARTBEAT_TIMEOUT_MS = 20_000;

/**
 * PostgreSQL announces a deleted membership or session as part of its commit, so the revocation arrives even when Redis
 * is down or the committing process has crashed. A process that cannot listen keeps no sockets.
 * Resolves to a function that stops the listener.
 */
export async function startRevocationListener(context: ServerContext): Promise<() => Promise<void>> {
	const { config, io, lifecycle, logger } = context;
	const stopController = new AbortController();
	let client: pg.Client | undefined;

	function reconcileUserSockets({ payload: userId = "" }: pg.Notification): void {
		for (const socket of listLocalSockets(io, userId)) void reconcileRooms(context, socket);
	}

	function handleFailure(error: unknown): void {
		if (!lifecycle.isDatabaseConnected) return;
		logger.error({ error }, "database connection lost, closing sockets");
		lifecycle.isDatabaseConnected = false;
		io.sockets.sockets.forEach(reconnectSocket);
	}

	/** A repeated LISTEN changes nothing, so it also serves as the heartbeat. */
	async function renewSubscription(): Promise<void> {
		try {
			if (!client) {
				client = new pg.Client({
					connectionString: config.DATABASE_URL,
					connectionTimeoutMillis: HEARTBEAT_TIMEOUT_MS,
					query_timeout: HEARTBEAT_TIMEOUT_MS,
				});
				await client.on("error", handleFailure).on("notification", reconcileUserSockets).connect();
			}
			await client.query("LISTEN access_revoked");
			lifecycle.isDatabaseConnected = true;
		} catch (error) {
			handleFailure(error);
			await client?.end();
			client = undefined;
		}
	}

	async function runHeartbeat(): Promise<void> {
		for (;;) {
			await setTimeout(HEARTBEAT_INTERVAL_MS, undefined, { signal: stopController.signal });
			await renewSubscription();
		}
	}

	await renewSubscription();
	// Only the abort ends the loop.
	const heartbeat = runHeartbeat().catch(() => client?.end());
	return function stopListener() {
		stopController.abort();
		return heartbeat;
	};
}
