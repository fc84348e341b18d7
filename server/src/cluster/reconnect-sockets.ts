import { chunk, delay } from "es-toolkit";
import type { ClientSocket, SocketServer } from "../core/socket-types";

const BATCH_SIZE = 25;
const BATCH_INTERVAL_MS = 100;

/** Closes the transport. The client then reconnects, which rebuilds its rooms and makes it fetch what it missed. */
export function reconnectSocket(socket: ClientSocket): void {
	socket.conn.close(true);
}

/** Spreads the handshakes and catch-ups over time, so that they do not overload the database. */
export async function reconnectSocketsGradually(io: SocketServer): Promise<void> {
	for (const sockets of chunk([...io.sockets.sockets.values()], BATCH_SIZE)) {
		sockets.forEach(reconnectSocket);
		await delay(BATCH_INTERVAL_MS);
	}
}
