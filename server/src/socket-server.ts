import { MAX_JSON_BODY_BYTES } from "@tern/protocol/limits";
import { Server } from "socket.io";
import { authenticateSocket, enforceTokenExpiry } from "./auth/socket-auth";
import type { ServerContext } from "./context";
import { convertToApiError } from "./core/errors";
import type { ClientSocket, SocketServer } from "./core/socket-types";
import { registerMediaRoomHandlers } from "./media-rooms/socket-handlers";
import { joinRooms, reconcileRooms } from "./memberships/socket-rooms";
import { registerMessageHandlers } from "./messages/socket-handlers";
import { registerPresenceHandlers } from "./presence/socket-handlers";
import { registerReceiptHandlers } from "./receipts/socket-handlers";

export function createSocketServer(): SocketServer {
	return new Server({
		transports: ["websocket"],
		serveClient: false,
		maxHttpBufferSize: MAX_JSON_BODY_BYTES,
		pingInterval: 20_000,
		pingTimeout: 10_000,
	});
}

export function acceptSockets(context: ServerContext): void {
	context.io.use(async (socket, next) => {
		try {
			await authenticateSocket(context, socket);
			await joinRooms(context, socket);
			next();
		} catch (error) {
			const body = convertToApiError(error, context.logger).toBody();
			next(Object.assign(new Error(body.message), { data: body }));
		}
	});

	context.io.on("connection", (socket) => {
		coalesceWrites(socket);
		enforceTokenExpiry(context, socket);
		void reconcileRooms(context, socket);
		registerMessageHandlers(context, socket);
		registerReceiptHandlers(context, socket);
		registerPresenceHandlers(context, socket);
		registerMediaRoomHandlers(context, socket);
	});
}

/** Sends the packets of one Engine.IO flush in one system call instead of one call each. */
function coalesceWrites(socket: ClientSocket): void {
	const tcpSocket = socket.request.socket;
	socket.conn.on("flush", (packets: unknown[]) => {
		if (packets.length < 2) return;
		tcpSocket.cork();
		process.nextTick(() => tcpSocket.uncork());
	});
}
