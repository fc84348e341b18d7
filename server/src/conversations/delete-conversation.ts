import { ApiError } from "@tern/protocol/errors";
import type { ServerContext } from "../context";
import { runTransaction } from "../core/database";
import { getUserRoom } from "../core/rooms";
import { requireMembership } from "../memberships/queries";
import { closeConversationRoom } from "../memberships/socket-rooms";
import { clearDirectConversation, deleteConversationRow, lockConversation } from "./queries";

/** Deletes a group or channel for everyone, and a direct conversation for the caller only. */
export async function deleteConversation(
	context: ServerContext,
	userId: string,
	conversationId: string,
): Promise<void> {
	const type = await runTransaction(context.database, async (transaction) => {
		await lockConversation(transaction, conversationId);
		const { conversationType, role } = await requireMembership(transaction, userId, conversationId);
		if (conversationType === "direct") await clearDirectConversation(transaction, userId, conversationId);
		else if (role === "owner") await deleteConversationRow(transaction, conversationId);
		else throw new ApiError("forbidden", `role "${role}" cannot delete conversationId=${conversationId}`);
		return conversationType;
	});

	if (type === "direct") context.io.to(getUserRoom(userId)).emit("conversation:remove", { conversationId });
	else closeConversationRoom(context, conversationId);
}
