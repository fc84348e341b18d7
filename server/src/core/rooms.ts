const CONVERSATION_PREFIX = "conversation:";

/** Every socket of one user. */
export function getUserRoom(userId: string): string {
	return `user:${userId}`;
}

/** Every socket of one signed-in device. */
export function getSessionRoom(sessionId: string): string {
	return `session:${sessionId}`;
}

/** Every socket of every current member. */
export function getConversationRoom(conversationId: string): string {
	return CONVERSATION_PREFIX + conversationId;
}

/** Returns the conversation's id, or undefined for any other kind of room. */
export function parseConversationRoom(room: string): string | undefined {
	return room.startsWith(CONVERSATION_PREFIX) ? room.slice(CONVERSATION_PREFIX.length) : undefined;
}
