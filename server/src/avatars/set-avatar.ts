import type { ServerContext } from "../context";
import { broadcastConversationChange } from "../conversations/system-messages";
import { getUserRoom } from "../core/rooms";
import { requireOwnMedia } from "../media/access";
import { requestMediaCleanup } from "../media/cleanup";
import { broadcastMemberChange } from "../memberships/broadcasts";
import { requireAdmin } from "../memberships/queries";

export async function setUserAvatar(context: ServerContext, userId: string, mediaId: string | null): Promise<void> {
	if (mediaId) await requireOwnMedia(context, userId, mediaId, "image");
	await context.database.query("UPDATE users SET avatar_media_id = $2 WHERE id = $1", [userId, mediaId]);
	context.io.to(getUserRoom(userId)).emit("user:update");
	await broadcastMemberChange(context, userId);
	await requestMediaCleanup(context);
}

export async function setConversationAvatar(
	context: ServerContext,
	actorId: string,
	conversationId: string,
	mediaId: string | null,
): Promise<void> {
	await requireAdmin(context.database, actorId, conversationId);
	if (mediaId) await requireOwnMedia(context, actorId, mediaId, "image");
	await context.database.query("UPDATE conversations SET avatar_media_id = $2 WHERE id = $1", [
		conversationId,
		mediaId,
	]);
	await broadcastConversationChange(context, conversationId, []);
	await requestMediaCleanup(context);
}
