import type { Message, MessageStatus, Receipt } from "@tern/protocol/messages";
import type { PendingChange } from "@/src/stores/schema";
import { countReaders, getMessageStatus, isUnreadMessage } from "./messages";
import { hasPendingContent } from "./pending-changes";

/** Messages from one sender this close together are drawn as one run. */
const MAX_RUN_GAP_MS = 5 * 60_000;

export interface MessageRow {
	type: "message";
	key: string;
	message: Message;
	/** Set only for the user's own messages. */
	status?: MessageStatus;
	isRunStart: boolean;
	/** Set for incoming messages in a group. The name heads a run, and the avatar ends it. */
	showsSender: boolean;
	showsAvatar: boolean;
	/** Above 0 only for the user's own messages in a group. */
	readCount: number;
}

export type ChatRow =
	| MessageRow
	| { type: "day"; key: string; time: string }
	| { type: "unread"; key: string; unreadCount: number; firstSequence: number };

/** The sequences after `lastReadSequence`, up to `lastSequence`, were unread when the chat opened. */
export interface UnreadRange {
	lastReadSequence: number;
	lastSequence: number;
	/** Includes the messages that are not loaded. */
	unreadCount: number;
}

interface ChatRowOptions {
	/** In display order. */
	messages: Message[];
	userId: string;
	receipts: Receipt[];
	isGroup: boolean;
	unreadRange: UnreadRange;
	pendingChanges: readonly PendingChange[];
}

function continuesRun(previousRow: ChatRow | undefined, message: Message): boolean {
	if (previousRow?.type !== "message" || previousRow.message.senderId !== message.senderId) return false;
	if (message.kind === "system" || previousRow.message.kind === "system") return false;
	return Date.parse(message.createdAt) - Date.parse(previousRow.message.createdAt) <= MAX_RUN_GAP_MS;
}

/** Interleaves messages with day separators and the unread divider. */
export function buildChatRows(options: ChatRowOptions): ChatRow[] {
	const { messages, userId, receipts, isGroup, unreadRange, pendingChanges } = options;
	const firstUnreadMessage = messages.find(
		(message) =>
			message.sequence <= unreadRange.lastSequence && isUnreadMessage(message, userId, unreadRange.lastReadSequence),
	);
	const rows: ChatRow[] = [];
	let latestDayStartMs = 0;

	for (const message of messages) {
		const dayStartMs = new Date(message.createdAt).setHours(0, 0, 0, 0);
		if (dayStartMs > latestDayStartMs) {
			latestDayStartMs = dayStartMs;
			// Keyed by message: a key that moved when older rows load would drag the scroll position with it.
			rows.push({ type: "day", key: `day:${message.senderId}:${message.clientId}`, time: message.createdAt });
		}
		if (message === firstUnreadMessage) {
			const { unreadCount, lastReadSequence } = unreadRange;
			rows.push({ type: "unread", key: `unread:${message.id}`, unreadCount, firstSequence: lastReadSequence + 1 });
		}
		const status = hasPendingContent(message, pendingChanges) ? "pending" : getMessageStatus(message, receipts);
		const isOwn = message.senderId === userId;
		const previousRow = rows.at(-1);
		const isRunStart = !continuesRun(previousRow, message);
		if (!isRunStart && previousRow?.type === "message") previousRow.showsAvatar = false;
		rows.push({
			type: "message",
			// The same before and after the ack, so the bubble is not remounted.
			key: `${message.senderId}:${message.clientId}`,
			message,
			status: isOwn ? status : undefined,
			isRunStart,
			showsSender: isGroup && !isOwn,
			showsAvatar: isGroup && !isOwn,
			readCount: isGroup && isOwn ? countReaders(message, receipts) : 0,
		});
	}
	return rows;
}

/** Returns -1 when no row shows the message. */
export function findMessageRowIndex(rows: ChatRow[], messageId: string | undefined): number {
	return rows.findIndex((row) => "message" in row && row.message.id === messageId);
}
