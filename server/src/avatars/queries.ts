import type { Database } from "../core/database";

export async function updateUserAvatar(database: Database, userId: string, mediaId: string | null): Promise<void> {
	await database.query("UPDATE users SET avatar_media_id = $2 WHERE id = $1", [userId, mediaId]);
}

export async function updateConversationAvatar(
	database: Database,
	conversationId: string,
	mediaId: string | null,
): Promise<void> {
	await database.query("UPDATE conversations SET avatar_media_id = $2 WHERE id = $1", [conversationId, mediaId]);
}
