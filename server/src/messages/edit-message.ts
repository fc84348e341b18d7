import { ApiError } from "@tern/protocol/errors";
import { canEditMessage, SENDER_WINDOW_HOURS } from "@tern/protocol/message-rules";
import type { EditMessageInput } from "@tern/protocol/messages";
import type { ServerContext } from "../context";
import { changeMessage } from "./change-message";
import { updateBody } from "./change-queries";

export function editMessage(
	context: ServerContext,
	userId: string,
	{ messageId, body }: EditMessageInput,
): Promise<void> {
	return changeMessage(context, userId, messageId, async (transaction, message, actor) => {
		if (!canEditMessage(actor, message)) {
			throw new ApiError(
				"forbidden",
				`messageId=${messageId} is not text that the user wrote within windowHours=${SENDER_WINDOW_HOURS}`,
			);
		}
		if (body !== message.body) await updateBody(transaction, messageId, body, context.clock.now());
	});
}
