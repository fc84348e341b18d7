import { ApiError, createFieldError } from "@tern/protocol/errors";
import { canForwardMessage } from "@tern/protocol/message-rules";
import type { SendMessageInput } from "@tern/protocol/messages";
import type { ServerContext } from "../context";
import { requireOwnMedia } from "../media/access";
import type { NewMessage } from "./insert-messages";
import { findVisibleMessage } from "./queries";

/** Checks what `input` refers to and returns the row to insert. Plain text needs no query. */
export async function prepareMessage(
	context: ServerContext,
	senderId: string,
	input: SendMessageInput,
): Promise<NewMessage> {
	const newMessage: NewMessage = { senderId, ...input };
	if (input.replyToId) await validateReply(context, newMessage, input.replyToId);
	if (input.forwardedFromId) return copyForwardedContent(context, newMessage, input.forwardedFromId);
	if ("mediaId" in input)
		return { ...newMessage, media: await requireOwnMedia(context, senderId, input.mediaId, input.kind) };
	// Search reads `body`.
	if (input.kind === "poll") return { ...newMessage, body: input.poll.question };
	return newMessage;
}

/** An original that is no longer visible is accepted: it may have expired while the reply was in the outbox. */
async function validateReply(
	{ database, clock }: ServerContext,
	{ senderId, conversationId }: NewMessage,
	replyToId: string,
): Promise<void> {
	const original = await findVisibleMessage(database, senderId, clock.now(), replyToId);
	if (original && original.conversationId !== conversationId)
		throw createFieldError("replyToId", `is not in conversationId=${conversationId}`);
}

async function copyForwardedContent(
	{ database, clock }: ServerContext,
	{ senderId, conversationId, clientId, replyToId }: NewMessage,
	forwardedFromId: string,
): Promise<NewMessage> {
	const original = await findVisibleMessage(database, senderId, clock.now(), forwardedFromId);
	if (!original || original.deleted)
		throw new ApiError("message_gone", `forwardedFromId=${forwardedFromId} is deleted or not visible`);
	if (!canForwardMessage(original))
		throw new ApiError("forbidden", `forwardedFromId=${forwardedFromId} is a disappearing or system message`);
	const { poll } = original;
	return {
		senderId,
		conversationId,
		clientId,
		replyToId,
		forwardedFromId,
		kind: original.kind,
		body: original.body ?? undefined,
		mediaId: original.mediaId ?? undefined,
		media: original.media ?? undefined,
		poll: poll
			? { question: poll.question, options: poll.options, multi: poll.multi, anonymous: poll.anonymous }
			: undefined,
	};
}
