import type { ServerContext } from "../context";
import { getConversationRoom, getUserRoom } from "../core/rooms";
import { listMemberships } from "./queries";

/** Tells the other members of the user's direct conversations and groups to fetch those again. */
export async function broadcastMemberChange(context: ServerContext, userId: string): Promise<void> {
	for (const { conversationId, conversationType } of await listMemberships(context.database, userId)) {
		if (conversationType === "channel") continue;
		context.io
			.to(getConversationRoom(conversationId))
			.except(getUserRoom(userId))
			.emit("conversation:update", { conversationId });
	}
}
