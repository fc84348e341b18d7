import type { ServerContext } from "../context";
import { broadcastConversationChange } from "../conversations/system-messages";
import { getUserRoom } from "../core/rooms";
import { requireOwnMedia } from "../media/access";
import { requestMediaCleanup } from "../media/cleanup";
import { broadcastMemberChange } from "../memberships/broadcasts";
import { requireAdmin } from "../memberships/queries";
import { updateConversationAvatar, updateUserAvatar } from "./queries";

export async function setUserAvatar(context: ServerContext, userId: string, mediaId: string | null): Promise<void> {
	if (mediaId) await requireOwnMedia(context, userId, mediaId, "image");
	await updateUserAvatar(context.database, userId, mediaId);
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
	await updateConversationAvatar(context.database, conversationId, mediaId);
	await broadcastConversationChange(context, conversationId, []);
	await requestMediaCleanup(context);
}
