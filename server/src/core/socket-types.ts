import type { ClientEvents, ServerEvents } from "@tern/protocol/events";
import type { Server, Socket } from "socket.io";

interface SocketData {
	userId: string;
	sessionId: string;
	tokenExpiresAtMs: number;
	/** False while the app is in the background with its socket still open. */
	isForeground: boolean;
}

/** Requests from one server process to the others. */
interface ProcessEvents {
	"presence:find": (userIds: string[], sendAck: (onlineUserIds: string[]) => void) => void;
}

export type SocketServer = Server<ClientEvents, ServerEvents, ProcessEvents, SocketData>;
export type ClientSocket = Socket<ClientEvents, ServerEvents, ProcessEvents, SocketData>;
