import { ApiError, createFieldError } from "@tern/protocol/errors";
import { canForwardMessage } from "@tern/protocol/message-rules";
import type { ForwardMessageInput, SendPayload } from "@tern/protocol/messages";
import type { ServerContext } from "../context";
import { requireOwnMedia } from "../media/access";
import type { NewMessage } from "./insert-messages";
import { findVisibleMessage } from "./queries";

function isForward(input: SendPayload): input is ForwardMessageInput {
	return input.forwardedFromId !== undefined;
}

/** Checks what `input` refers to and returns the row to insert. Plain text needs no query. */
export async function prepareMessage(
	context: ServerContext,
	senderId: string,
	input: SendPayload,
): Promise<NewMessage> {
	if (input.replyToId) await validateReply(context, senderId, input.conversationId, input.replyToId);
	if (isForward(input)) return copyForwardedContent(context, senderId, input);
	const newMessage: NewMessage = { senderId, ...input };
	if ("mediaId" in input)
		return { ...newMessage, media: await requireOwnMedia(context, senderId, input.mediaId, input.kind) };
	// Search reads `body`.
	if (input.kind === "poll") return { ...newMessage, body: input.poll.question };
	return newMessage;
}

/** An original that is no longer visible is accepted: it may have expired while the reply was in the outbox. */
async function validateReply(
	{ database, clock }: ServerContext,
	senderId: string,
	conversationId: string,
	replyToId: string,
): Promise<void> {
	const original = await findVisibleMessage(database, senderId, clock.now(), replyToId);
	if (original && original.conversationId !== conversationId)
		throw createFieldError("replyToId", `is not in conversationId=${conversationId}`);
}

async function copyForwardedContent(
	{ database, clock }: ServerContext,
	senderId: string,
	{ conversationId, clientId, replyToId, forwardedFromId }: ForwardMessageInput,
): Promise<NewMessage> {
	const original = await findVisibleMessage(database, senderId, clock.now(), forwardedFromId);
	// Not "message_gone", on which the outbox discards its item as already sent.
	if (!original || original.deleted)
		throw new ApiError("not_found", `forwardedFromId=${forwardedFromId} is deleted or not visible`);
	if (!canForwardMessage(original))
		throw new ApiError("forbidden", `forwardedFromId=${forwardedFromId} is a disappearing or system message`);
	const { media, poll } = original;
	return {
		senderId,
		conversationId,
		clientId,
		replyToId,
		forwardedFromId,
		kind: original.kind,
		body: original.body ?? undefined,
		mediaId: original.mediaId ?? undefined,
		media: media ? { ...media, ownerId: senderId } : undefined,
		poll: poll
			? { question: poll.question, options: poll.options, multi: poll.multi, anonymous: poll.anonymous }
			: undefined,
	};
}
