import { ApiError } from "@tern/protocol/errors";
import { MAX_JSON_BODY_BYTES } from "@tern/protocol/limits";
import { Semaphore } from "async-mutex";
import { Server } from "socket.io";
import { authenticateSocket, enforceTokenExpiry } from "./auth/socket-auth";
import type { ServerContext } from "./context";
import { convertToApiError } from "./core/errors";
import { isReady } from "./core/lifecycle";
import type { ClientSocket, SocketServer } from "./core/socket-types";
import { registerMediaRoomHandlers } from "./media-rooms/socket-handlers";
import { joinRooms, reconcileRooms } from "./memberships/socket-rooms";
import { registerMessageHandlers } from "./messages/socket-handlers";
import { registerPresenceHandlers } from "./presence/socket-handlers";
import { registerReceiptHandlers } from "./receipts/socket-handlers";

/** Fewer than the pool's 10 connections, so that a burst of handshakes does not starve other requests. */
const MAX_CONCURRENT_HANDSHAKES = 8;
/** More than twice a full sync page of the longest messages. */
const MAX_BUFFERED_CHARACTERS = 8_000_000;

export function createSocketServer(): SocketServer {
	return new Server({
		transports: ["websocket"],
		serveClient: false,
		maxHttpBufferSize: MAX_JSON_BODY_BYTES,
		pingInterval: 20_000,
		pingTimeout: 10_000,
	});
}

function requireReadiness({ lifecycle }: ServerContext): void {
	if (!isReady(lifecycle)) throw new ApiError("network_error", "server is stopping or has no database connection");
}

async function runHandshake(context: ServerContext, socket: ClientSocket): Promise<void> {
	if (socket.conn.readyState !== "open") throw new ApiError("network_error", "connection closed before its handshake");
	requireReadiness(context);
	await authenticateSocket(context, socket);
	// `fetchSockets` copies the handshake to other processes, which must not carry the access token.
	socket.handshake.auth = {};
	await joinRooms(context, socket);
	requireReadiness(context);
}

export function acceptSockets(context: ServerContext): void {
	const handshakeSemaphore = new Semaphore(MAX_CONCURRENT_HANDSHAKES);
	context.io.use(async (socket, next) => {
		try {
			await handshakeSemaphore.runExclusive(() => runHandshake(context, socket));
			next();
		} catch (error) {
			const body = convertToApiError(error, context.logger).toBody();
			next(Object.assign(new Error(body.message), { data: body }));
		}
	});

	context.io.on("connection", (socket) => {
		coalesceWrites(socket);
		limitSendBuffer(context, socket);
		enforceTokenExpiry(context, socket);
		void reconcileRooms(context, socket);
		registerMessageHandlers(context, socket);
		registerReceiptHandlers(context, socket);
		registerPresenceHandlers(context, socket);
		registerMediaRoomHandlers(context, socket);
	});
}

/** Closes a socket whose client reads too slowly, which frees its buffer. The client catches up when it reconnects. */
function limitSendBuffer({ metrics }: ServerContext, socket: ClientSocket): void {
	const tcpSocket = socket.request.socket;
	let bufferedCharacterCount = 0;
	socket.conn.on("packetCreate", ({ data }: { data?: string }) => {
		bufferedCharacterCount += data?.length ?? 0;
		if (bufferedCharacterCount <= MAX_BUFFERED_CHARACTERS || socket.conn.transport.writable || tcpSocket.destroyed)
			return;
		metrics?.slowSocketCount.inc();
		tcpSocket.destroy();
	});
	// Engine.IO drains its buffer only after the kernel has accepted the previous write.
	socket.conn.on("drain", () => {
		bufferedCharacterCount = 0;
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
