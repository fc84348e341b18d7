import { ApiError } from "@tern/protocol/errors";
import type { UpdateStatusInput } from "@tern/protocol/messages";
import type { ServerContext } from "../context";
import { getUserRoom } from "../core/rooms";
import type { ClientSocket } from "../core/socket-types";
import { requireMembership } from "../memberships/queries";
import { advanceReceipt, listReceiptRecipients } from "./queries";

/** Stores a receipt and tells only the authors it concerns, so a group of n members costs n events, not n². */
export async function updateStatus(
	context: ServerContext,
	socket: ClientSocket,
	input: UpdateStatusInput,
): Promise<void> {
	const { userId } = socket.data;
	const { conversationId, messageId } = input;
	const range = await advanceReceipt(context.database, userId, input);
	if (!range) {
		await requireMembership(context.database, userId, conversationId);
		throw new ApiError("not_found", `messageId=${messageId} is not in conversationId=${conversationId}`);
	}
	if (range.sequence <= range.previousSequence) return;

	// The user's other devices have a new unread count to fetch.
	if (input.status === "read") socket.to(getUserRoom(userId)).emit("conversation:update", { conversationId });

	for (const { recipientId, canSeeRead } of await listReceiptRecipients(
		context.database,
		userId,
		conversationId,
		range,
	)) {
		// A second "delivered" event would reveal, by its timing, a read that must stay hidden.
		if (!canSeeRead && range.wasDelivered) continue;
		const status = canSeeRead ? "read" : "delivered";
		context.io
			.to(getUserRoom(recipientId))
			.emit("message:status", { conversationId, messageId, userId, status, sequence: range.sequence });
	}
}
