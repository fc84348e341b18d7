import { ApiError, createFieldError } from "@tern/protocol/errors";
import type { Message, SendPayload } from "@tern/protocol/messages";
import { createEmptyPoll } from "@tern/protocol/polls";
import type { ServerContext } from "../context";
import { getConversationRoom, getUserRoom } from "../core/rooms";
import { createCannotPostError, requireUnblockedMembership } from "../memberships/queries";
import { recordActivity } from "../presence/presence";
import { broadcastMessage } from "./broadcast-message";
import type { InsertResult, NewMessage } from "./insert-messages";
import { prepareMessage } from "./prepare-message";
import { findBroadcastMessage, findSentMessageId, findVisibleMessage } from "./queries";

/** Stores and broadcasts a message. The socket `senderSocketId` gets it in its ack instead. */
export async function sendMessage(
	context: ServerContext,
	senderId: string,
	input: SendPayload,
	senderSocketId?: string,
): Promise<Message> {
	let newMessage: NewMessage;
	try {
		newMessage = await prepareMessage(context, senderId, input);
	} catch (error) {
		// The forwarded original or the media may have been deleted since an earlier attempt stored the message.
		const messageId = await findSentMessageId(context.database, senderId, input.clientId);
		if (!messageId) throw error;
		return repeatMessage(context, senderId, input, messageId);
	}
	const result = await context.messageWriter.writeMessage(newMessage);
	if (!result) {
		throw createCannotPostError(await requireUnblockedMembership(context.database, senderId, input.conversationId));
	}
	if (result.isDuplicate) return repeatMessage(context, senderId, input, result.id);

	const message = createMessage(newMessage, result);
	const excludedRooms = result.departedUserIds?.map(getUserRoom) ?? [];
	if (senderSocketId) excludedRooms.push(senderSocketId);
	context.io.to(getConversationRoom(message.conversationId)).except(excludedRooms).emit("message:new", message);
	context.messageNotifier.queueMessage(message);
	// A scheduled message has no socket, and says nothing about when its sender was last seen.
	if (result.isFirstPost && senderSocketId) void recordActivity(context, senderId);
	// Spreads come last on the send path: in Node 20, adding a property after one costs several microseconds.
	return { ownReaction: null, ownOptionIndexes: [], ...message };
}

/** Builds the wire form from the input, which spares the send path a second query. */
function createMessage(newMessage: NewMessage, { id, sequence, createdAt, expiresAt }: InsertResult): Message {
	return {
		id,
		clientId: newMessage.clientId,
		conversationId: newMessage.conversationId,
		senderId: newMessage.senderId,
		sequence,
		changeId: sequence,
		kind: newMessage.kind,
		systemEvent: null,
		body: newMessage.body ?? null,
		mediaId: newMessage.mediaId ?? null,
		media: newMessage.media ?? null,
		replyToId: newMessage.replyToId ?? null,
		forwardedFromId: newMessage.forwardedFromId ?? null,
		pinned: false,
		status: "sent",
		deleted: false,
		expiresAt,
		editedAt: null,
		createdAt,
		poll: newMessage.poll ? createEmptyPoll(newMessage.poll) : null,
		reactions: [],
	};
}

/** Broadcasts again, because the first attempt may have stopped between its commit and its broadcast. */
async function repeatMessage(
	context: ServerContext,
	senderId: string,
	{ conversationId, clientId }: SendPayload,
	messageId: string,
): Promise<Message> {
	const message = await findVisibleMessage(context.database, senderId, context.clock.now(), messageId);
	if (!message)
		throw new ApiError("message_gone", `the message with clientId=${clientId} was stored and is no longer visible`);
	if (message.conversationId !== conversationId)
		throw createFieldError("clientId", "was already used in another conversation");
	const sharedMessage = await findBroadcastMessage(context.database, context.clock.now(), messageId);
	// A later change had its own broadcast, and a repeat of it would lack its author's reaction or vote.
	if (sharedMessage?.changeId === message.sequence) await broadcastMessage(context, "message:new", sharedMessage);
	return message;
}
