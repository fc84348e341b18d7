import type { Server } from "node:http";
import { delay } from "es-toolkit";
import type { ServerContext } from "../context";

const POLL_INTERVAL_MS = 20;

/** Refuses new work, gives work in progress `SHUTDOWN_TIMEOUT_MS` to finish, then cuts what remains. */
export async function closeConnections({ config, io, lifecycle }: ServerContext, httpServer: Server): Promise<void> {
	const deadline = AbortSignal.timeout(config.SHUTDOWN_TIMEOUT_MS);
	let isClosed = false;

	async function waitUntil(isDone: () => boolean): Promise<void> {
		while (!isDone() && !deadline.aborted) await delay(POLL_INTERVAL_MS);
	}

	lifecycle.isStopping = true;
	await waitUntil(() => lifecycle.pendingTaskCount === 0);

	// This closes the sockets and the HTTP listener, and calls back after the last connection has ended.
	void io.close(() => {
		isClosed = true;
	});
	const idleTimer = setInterval(() => httpServer.closeIdleConnections(), POLL_INTERVAL_MS);
	await waitUntil(() => isClosed && lifecycle.pendingTaskCount === 0);
	clearInterval(idleTimer);
	httpServer.closeAllConnections();
}
