import { getUserRoom } from "./rooms";
import type { ClientSocket, SocketServer } from "./socket-types";

/** Returns the user's connected sockets in this process. */
export function listLocalSockets({ sockets: namespace }: SocketServer, userId: string): ClientSocket[] {
	const socketIds = namespace.adapter.rooms.get(getUserRoom(userId)) ?? [];
	return [...socketIds].flatMap((socketId) => namespace.sockets.get(socketId) ?? []);
}
