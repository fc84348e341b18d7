import type { ClientEvents, ServerEvents } from "@tern/protocol/events";
import type { DefaultEventsMap, Server, Socket } from "socket.io";

interface SocketData {
	userId: string;
	sessionId: string;
	tokenExpiresAtMs: number;
	/** False while the app is in the background with its socket still open. */
	isForeground: boolean;
}

export type SocketServer = Server<ClientEvents, ServerEvents, DefaultEventsMap, SocketData>;
export type ClientSocket = Socket<ClientEvents, ServerEvents, DefaultEventsMap, SocketData>;
