import type { Conversation } from "@tern/protocol/conversations";
import type { ErrorCode } from "@tern/protocol/errors";
import { hasUserContent } from "@tern/protocol/message-rules";
import type { Message, MessageStatus, Receipt } from "@tern/protocol/messages";
import { createEmptyPoll } from "@tern/protocol/polls";
import { isDeletedUser } from "@tern/protocol/users";
import type { OutboxItem } from "@/src/stores/schema";

export function isUnreadMessage(message: Message, userId: string, lastReadSequence: number): boolean {
	return (
		message.sequence > lastReadSequence && message.senderId !== userId && message.kind !== "system" && !message.deleted
	);
}

export function isUnsentMessage({ status }: Message): boolean {
	return status === "pending" || status === "failed";
}

const REFUSED_CONTENT_CODES: (ErrorCode | undefined)[] = [
	"invalid_input",
	"payload_too_large",
	"file_empty",
	"file_too_large",
	"image_too_large",
	"media_unreadable",
];

/** False when the content itself was refused, or is a forward whose original is gone. */
export function canRetrySend(item: OutboxItem | undefined): boolean {
	if (item?.status !== "failed") return false;
	if (item.errorCode === "not_found") return !item.payload.forwardedFromId;
	return !REFUSED_CONTENT_CODES.includes(item.errorCode);
}

/** Whether the server holds content for the message that a reply, reaction or other action can refer to. */
export function isActionableMessage(message: Message): boolean {
	return hasUserContent(message) && !isUnsentMessage(message);
}

export function canPostMessages({ role, peer, isPeerBlocked }: Conversation): boolean {
	return role !== "subscriber" && !isPeerBlocked && !isDeletedUser(peer);
}

/** Leaves out members who joined after `message` was sent. */
function listRecipientReceipts(message: Message, receipts: Receipt[]): Receipt[] {
	return receipts.filter((receipt) => receipt.joinedSequence <= message.sequence);
}

export function countReaders(message: Message, receipts: Receipt[]): number {
	if (isUnsentMessage(message)) return 0;
	return listRecipientReceipts(message, receipts).filter((receipt) => receipt.readSequence >= message.sequence).length;
}

/** The tick for one of the user's own messages. */
export function getMessageStatus(message: Message, receipts: Receipt[]): MessageStatus {
	if (isUnsentMessage(message)) return message.status;
	if (countReaders(message, receipts) > 0) return "read";
	if (listRecipientReceipts(message, receipts).some((receipt) => receipt.deliveredSequence >= message.sequence))
		return "delivered";
	return "sent";
}

const unsentMessages = new WeakMap<OutboxItem, Message>();

/** An outbox item in the shape that bubbles and previews draw. An unchanged item gives the same object. */
export function getUnsentMessage(item: OutboxItem, senderId: string): Message {
	const message = unsentMessages.get(item) ?? {
		id: item.clientId,
		senderId,
		sequence: 0,
		changeId: 0,
		body: null,
		systemEvent: null,
		mediaId: null,
		media: item.media ?? null,
		replyToId: null,
		forwardedFromId: null,
		pinned: false,
		status: item.status,
		deleted: false,
		expiresAt: null,
		editedAt: null,
		createdAt: item.createdAt,
		reactions: [],
		...item.payload,
		poll: item.payload.kind === "poll" ? createEmptyPoll(item.payload.poll) : null,
	};
	unsentMessages.set(item, message);
	return message;
}
