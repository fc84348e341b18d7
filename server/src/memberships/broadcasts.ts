import type { ServerContext } from "../context";
import { getConversationRoom, getUserRoom } from "../core/rooms";
import { listMemberships } from "./queries";

/** Tells the other members of the user's direct conversations and groups to fetch those, and the profile, again. */
export async function broadcastMemberChange(context: ServerContext, userId: string): Promise<void> {
	const conversationIds = (await listMemberships(context.database, userId))
		.filter(({ conversationType }) => conversationType !== "channel")
		.map(({ conversationId }) => conversationId);
	context.io.to([getUserRoom(userId), ...conversationIds.map(getConversationRoom)]).emit("profile:update", { userId });
	for (const conversationId of conversationIds) {
		context.io
			.to(getConversationRoom(conversationId))
			.except(getUserRoom(userId))
			.emit("conversation:update", { conversationId });
	}
}
