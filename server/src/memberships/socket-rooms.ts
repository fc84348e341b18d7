import type { ServerContext } from "../context";
import { getConversationRoom, getSessionRoom, getUserRoom } from "../core/rooms";
import type { ClientSocket } from "../core/socket-types";
import { listMemberships } from "./queries";

async function listRooms(context: ServerContext, socket: ClientSocket): Promise<string[]> {
	const { userId, sessionId } = socket.data;
	const memberships = await listMemberships(context.database, userId);
	return [
		getUserRoom(userId),
		getSessionRoom(sessionId),
		...memberships.map(({ conversationId }) => getConversationRoom(conversationId)),
	];
}

/** Runs in the handshake, so a connected client misses no event after its catch-up. */
export async function joinRooms(context: ServerContext, socket: ClientSocket): Promise<void> {
	await socket.join(await listRooms(context, socket));
}

/** Applies membership changes made during the handshake, when `socketsJoin` and `socketsLeave` skip the socket. */
export async function reconcileRooms(context: ServerContext, socket: ClientSocket): Promise<void> {
	try {
		const handshakeRooms = new Set(socket.rooms);
		const currentRooms = new Set([socket.id, ...(await listRooms(context, socket))]);
		for (const room of handshakeRooms) if (!currentRooms.has(room)) await socket.leave(room);
		for (const room of currentRooms) if (!handshakeRooms.has(room)) await socket.join(room);
	} catch (error) {
		context.logger.warn({ error }, "room reconciliation failed");
		socket.disconnect(true);
	}
}

/** Call after committing new memberships. */
export function addUsersToRoom(context: ServerContext, conversationId: string, userIds: string[]): void {
	for (const userId of userIds) context.io.in(getUserRoom(userId)).socketsJoin(getConversationRoom(conversationId));
}

/** Call after committing the end of a membership. The user's devices erase the conversation. */
export function removeUserFromRoom({ io }: ServerContext, conversationId: string, userId: string): void {
	io.in(getUserRoom(userId)).socketsLeave(getConversationRoom(conversationId));
	io.to(getUserRoom(userId)).emit("conversation:remove", { conversationId });
}

/** Call after committing a conversation's deletion. Every member's devices erase it. */
export function closeRoom({ io }: ServerContext, conversationId: string): void {
	const room = getConversationRoom(conversationId);
	io.to(room).emit("conversation:remove", { conversationId });
	io.in(room).socketsLeave(room);
}
