import { ApiError, createFieldError } from "@tern/protocol/errors";
import { canClosePoll } from "@tern/protocol/message-rules";
import type { Message, MessageReference } from "@tern/protocol/messages";
import type { Poll, VotePollInput } from "@tern/protocol/polls";
import type { ServerContext } from "../context";
import { changeMessage } from "./change-message";
import { markPollClosed, replaceVotes } from "./change-queries";

function requireOpenPoll({ id, poll }: Message): Poll {
	if (!poll) throw createFieldError("messageId", "is not a poll");
	if (poll.closed) throw new ApiError("poll_closed", `the poll in messageId=${id} is closed`);
	return poll;
}

export function votePoll(context: ServerContext, userId: string, input: VotePollInput): Promise<void> {
	const optionIndexes = [...new Set(input.optionIndexes)];
	return changeMessage(context, userId, input.messageId, async (transaction, message) => {
		const { options, multi } = requireOpenPoll(message);
		if (optionIndexes.some((index) => index >= options.length))
			throw createFieldError("optionIndexes", `must be below optionCount=${options.length}`);
		if (!multi && optionIndexes.length > 1)
			throw createFieldError("optionIndexes", "must have at most one entry when multi=false");
		await replaceVotes(transaction, userId, message.id, optionIndexes);
	});
}

export function closePoll(context: ServerContext, userId: string, { messageId }: MessageReference): Promise<void> {
	return changeMessage(context, userId, messageId, async (transaction, message, actor) => {
		requireOpenPoll(message);
		if (!canClosePoll(actor, message))
			throw new ApiError("forbidden", `only the sender or an admin can close the poll in messageId=${messageId}`);
		await markPollClosed(transaction, messageId);
	});
}
