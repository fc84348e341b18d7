import { createFieldError } from "@tern/protocol/errors";
import type { ServerContext } from "../context";
import { getUserRoom } from "../core/rooms";
import { broadcastPresence } from "../presence/presence";
import { listVisibleLastSeen } from "../presence/queries";
import { requireProfile } from "../users/queries";
import { deleteBlock, insertBlock } from "./queries";

/** Sends nothing when the viewer saw no presence, because the event would only reveal the block. */
async function hidePresence({ database, io }: ServerContext, userId: string, viewerId: string): Promise<void> {
	const rows = await listVisibleLastSeen(database, viewerId);
	if (rows.some((row) => row.userId === userId && row.showLastSeen))
		io.to(getUserRoom(viewerId)).emit("presence", { userId, online: false, lastSeenAt: null });
}

export async function blockUser(context: ServerContext, blockerId: string, blockedId: string): Promise<void> {
	if (blockedId === blockerId) throw createFieldError("userId", "must name a user other than the caller");
	await requireProfile(context.database, blockedId);

	await hidePresence(context, blockerId, blockedId);
	await hidePresence(context, blockedId, blockerId);
	await insertBlock(context.database, blockerId, blockedId, context.clock.now());
	context.io.to(getUserRoom(blockerId)).emit("user:update");
}

export async function unblockUser(context: ServerContext, blockerId: string, blockedId: string): Promise<void> {
	if (!(await deleteBlock(context.database, blockerId, blockedId))) return;
	context.io.to(getUserRoom(blockerId)).emit("user:update");
	await broadcastPresence(context, blockerId);
	await broadcastPresence(context, blockedId);
}
