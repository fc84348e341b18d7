import { ApiError } from "@tern/protocol/errors";
import { canDeleteForEveryone, SENDER_WINDOW_HOURS } from "@tern/protocol/message-rules";
import type { CancelSendInput, DeleteMessageInput } from "@tern/protocol/messages";
import type { ServerContext } from "../context";
import { getUserRoom } from "../core/rooms";
import { requestMediaCleanup } from "../media/cleanup";
import { dismissMessagePush } from "../notifications/message-pushes";
import { changeMessage } from "./change-message";
import { eraseContent, findUndeletedMessageId, hideMessage } from "./change-queries";
import { requireVisibleMessage } from "./queries";

export function deleteMessage(
	context: ServerContext,
	userId: string,
	{ messageId, deleteScope }: DeleteMessageInput,
): Promise<void> {
	return deleteScope === "me"
		? deleteForUser(context, userId, messageId)
		: deleteForEveryone(context, userId, messageId);
}

/** For a device that never saw the ack: deletes the message for everyone if it was stored. */
export async function cancelSend(context: ServerContext, userId: string, { clientId }: CancelSendInput): Promise<void> {
	const messageId = await findUndeletedMessageId(context.database, userId, context.clock.now(), clientId);
	if (messageId) await deleteForEveryone(context, userId, messageId);
}

async function deleteForUser({ database, clock, io }: ServerContext, userId: string, messageId: string): Promise<void> {
	const { conversationId } = await requireVisibleMessage(database, userId, clock.now(), messageId);
	await hideMessage(database, userId, conversationId, messageId);
	io.to(getUserRoom(userId)).emit("conversation:update", { conversationId });
}

async function deleteForEveryone(context: ServerContext, userId: string, messageId: string): Promise<void> {
	await changeMessage(context, userId, messageId, async (transaction, message, actor) => {
		if (!canDeleteForEveryone(actor, message)) {
			throw new ApiError(
				"forbidden",
				`only an admin, or the sender within windowHours=${SENDER_WINDOW_HOURS}, can delete messageId=${messageId}`,
			);
		}
		await eraseContent(transaction, messageId);
	});
	void dismissMessagePush(context, messageId);
	await requestMediaCleanup(context);
}
