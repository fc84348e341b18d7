import { difference } from "es-toolkit";
import { reconnectSocket } from "../cluster/reconnect-sockets";
import type { ServerContext } from "../context";
import { getConversationRoom, getSessionRoom, getUserRoom, parseConversationRoom } from "../core/rooms";
import type { ClientSocket } from "../core/socket-types";

/** Returns undefined when the socket's session has ended. */
async function findConversationIds({ database }: ServerContext, socket: ClientSocket): Promise<string[] | undefined> {
	const { rows } = await database.query<{ ids: string[] }>({
		name: "find_session_conversations",
		text: `SELECT to_json(ARRAY(SELECT conversation_id FROM memberships WHERE user_id = sessions.user_id)) AS ids
			FROM sessions WHERE id = $1`,
		values: [socket.data.sessionId],
	});
	return rows[0]?.ids;
}

/** Runs in the handshake, so a connected client misses no event after its catch-up. */
export async function joinRooms(context: ServerContext, socket: ClientSocket): Promise<void> {
	const { userId, sessionId } = socket.data;
	const conversationIds = (await findConversationIds(context, socket)) ?? [];
	await socket.join([getUserRoom(userId), getSessionRoom(sessionId), ...conversationIds.map(getConversationRoom)]);
}

/** Returns whether any room changed. */
function setConversationRooms(socket: ClientSocket, conversationIds: string[]): boolean {
	const joinedIds = [...socket.rooms].flatMap((room) => parseConversationRoom(room) ?? []);
	const removedIds = difference(joinedIds, conversationIds);
	const addedIds = difference(conversationIds, joinedIds);
	for (const conversationId of removedIds) {
		void socket.leave(getConversationRoom(conversationId));
		socket.emit("conversation:remove", { conversationId });
	}
	for (const conversationId of addedIds) {
		void socket.join(getConversationRoom(conversationId));
		socket.emit("conversation:update", { conversationId });
	}
	return removedIds.length + addedIds.length > 0;
}

/**
 * Makes a socket match the stored session and memberships. It runs after a revocation, and after the handshake, during
 * which `socketsJoin`, `socketsLeave` and `disconnectSockets` skip the socket.
 */
export async function reconcileRooms(context: ServerContext, socket: ClientSocket): Promise<void> {
	try {
		const conversationIds = await findConversationIds(context, socket);
		if (!socket.connected) return;
		if (!conversationIds) socket.disconnect(true);
		// A result that was already outdated may have undone a newer change, so any correction is checked again.
		else if (setConversationRooms(socket, conversationIds)) await reconcileRooms(context, socket);
	} catch (error) {
		context.logger.warn({ error }, "room reconciliation failed");
		reconnectSocket(socket);
	}
}

/** Call after committing new memberships. */
export function addUsersToRoom(context: ServerContext, conversationId: string, userIds: string[]): void {
	if (userIds.length > 0) context.io.in(userIds.map(getUserRoom)).socketsJoin(getConversationRoom(conversationId));
}

/** Call after committing the end of a membership. The user's devices erase the conversation. */
export function removeUserFromRoom({ io }: ServerContext, conversationId: string, userId: string): void {
	io.in(getUserRoom(userId)).socketsLeave(getConversationRoom(conversationId));
	io.to(getUserRoom(userId)).emit("conversation:remove", { conversationId });
}

/** Call after committing a conversation's deletion. Every member's devices erase it. */
export function closeConversationRoom({ io }: ServerContext, conversationId: string): void {
	const room = getConversationRoom(conversationId);
	io.to(room).emit("conversation:remove", { conversationId });
	io.in(room).socketsLeave(room);
}
