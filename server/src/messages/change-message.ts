import { ApiError } from "@tern/protocol/errors";
import type { MessageActor } from "@tern/protocol/message-rules";
import type { Message } from "@tern/protocol/messages";
import type { ServerContext } from "../context";
import { type Database, runTransaction } from "../core/database";
import { getUserRoom } from "../core/rooms";
import { requireMembership, requireUnblockedMembership } from "../memberships/queries";
import { broadcastMessage } from "./broadcast-message";
import { assignNextChangeId } from "./change-queries";
import { findBroadcastMessage, requireVisibleMessage } from "./queries";

/**
 * Runs `applyChange` under the conversation's row lock, gives the message the next `changeId` and broadcasts it.
 * When `applyChange` throws, the counter is rolled back with it.
 */
export async function changeMessage(
	context: ServerContext,
	userId: string,
	messageId: string,
	applyChange: (transaction: Database, message: Message, actor: MessageActor) => Promise<void>,
): Promise<void> {
	const now = context.clock.now();
	const { actorMessage, sharedMessage } = await runTransaction(context.database, async (transaction) => {
		const { conversationId } = await requireVisibleMessage(transaction, userId, now, messageId);
		await assignNextChangeId(transaction, conversationId, messageId);
		// Read again, because another change may have committed before the lock was acquired.
		const message = await requireVisibleMessage(transaction, userId, now, messageId);
		if (message.deleted) throw new ApiError("message_gone", `messageId=${messageId} is deleted`);
		if (message.kind === "system") throw new ApiError("forbidden", `messageId=${messageId} is a system message`);

		const { role, conversationType } = await requireMembership(transaction, userId, conversationId);
		await applyChange(transaction, message, { userId, role, conversationType, nowMs: now.getTime() });
		const changedMessage = await requireVisibleMessage(transaction, userId, now, messageId);
		// A block stops every change but deletion.
		if (!changedMessage.deleted) await requireUnblockedMembership(transaction, userId, conversationId);
		return {
			actorMessage: changedMessage,
			sharedMessage: await findBroadcastMessage(transaction, now, messageId),
		};
	});

	// Only the actor's own reaction and vote changed, so only their devices need those fields.
	context.io.to(getUserRoom(userId)).emit("message:update", actorMessage);
	if (!sharedMessage) return;
	// The exception is a deletion, which clears them for everyone.
	const clearedFields = sharedMessage.deleted && { ownReaction: null, ownOptionIndexes: [] };
	await broadcastMessage(context, "message:update", { ...sharedMessage, ...clearedFields }, [userId]);
}
