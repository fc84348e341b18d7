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
	return `conversation:${conversationId}`;
}
