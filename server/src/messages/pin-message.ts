import { ApiError } from "@tern/protocol/errors";
import { canPinMessages, MAX_PINNED_MESSAGES } from "@tern/protocol/message-rules";
import type { PinMessageInput } from "@tern/protocol/messages";
import type { ServerContext } from "../context";
import { changeMessage } from "./change-message";
import { countPinnedMessages, updatePinned } from "./change-queries";

export function pinMessage(
	context: ServerContext,
	userId: string,
	{ messageId, pinned }: PinMessageInput,
): Promise<void> {
	return changeMessage(context, userId, messageId, async (transaction, message, actor) => {
		if (!canPinMessages(actor)) throw new ApiError("forbidden", `role "${actor.role}" cannot pin or unpin messages`);
		if (pinned && !message.pinned) {
			const pinnedCount = await countPinnedMessages(transaction, message.conversationId, context.clock.now());
			if (pinnedCount >= MAX_PINNED_MESSAGES)
				throw new ApiError("pin_limit_reached", `the conversation has maxPinnedMessages=${MAX_PINNED_MESSAGES}`);
		}
		await updatePinned(transaction, messageId, pinned);
	});
}
