import { conversationReferenceSchema } from "@tern/protocol/conversations";
import { updatePresenceSchema } from "@tern/protocol/events";
import type { ServerContext } from "../context";
import { getConversationRoom, getUserRoom } from "../core/rooms";
import { handleEvent } from "../core/socket-events";
import type { ClientSocket } from "../core/socket-types";
import { requireMembership } from "../memberships/queries";
import { recordActivity } from "./presence";

export function registerPresenceHandlers(context: ServerContext, socket: ClientSocket): void {
	const { userId } = socket.data;
	if (socket.data.isForeground) void recordActivity(context, userId);

	socket.on("disconnect", (reason) => {
		// When the only process stops, no viewer remains.
		if (reason === "server shutting down" && !context.cluster) return;
		if (socket.data.isForeground) void recordActivity(context, userId);
	});

	handleEvent(context, socket, "presence", updatePresenceSchema, async ({ online }) => {
		if (socket.data.isForeground === online) return;
		socket.data.isForeground = online;
		await recordActivity(context, userId);
	});

	handleEvent(context, socket, "typing", conversationReferenceSchema, async ({ conversationId }) => {
		const { conversationType, isBlocked } = await requireMembership(context.database, userId, conversationId);
		if (conversationType === "channel" || isBlocked) return;
		socket
			.to(getConversationRoom(conversationId))
			.except(getUserRoom(userId))
			.emit("typing", { conversationId, userId });
	});
}
