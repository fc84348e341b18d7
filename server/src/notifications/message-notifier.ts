import { hasMention } from "@tern/protocol/mentions";
import type { Message } from "@tern/protocol/messages";
import { groupBy, uniq } from "es-toolkit";
import type { ServerContext } from "../context";
import { findOnlineUserIds } from "../presence/presence";
import { pushMessages } from "./message-pushes";
import { listRecipients, type MessageDelivery, type Recipient } from "./queries";

const BATCH_DELAY_MS = 500;
/** Of a longer burst in one conversation, only the newest messages are announced. */
const MAX_QUEUED_MESSAGES = 20;
/** Longer than the heartbeat takes to close a socket that has stopped answering. */
const DELIVERY_TIMEOUT_MS = 40_000;

export interface MessageNotifier {
	/** Runs no query, so the send path can call it for every message. */
	queueMessage(message: Message): void;
	/** Processes the queue now, and resolves when every batch in progress has finished. */
	flushQueue(): Promise<void>;
	close(): Promise<void>;
}

/** Holding whole messages until the next batch would make the garbage collector copy each of them. */
interface QueueEntry {
	messageId: string;
	conversationId: string;
	senderId: string;
	sequence: number;
	createdAt: string;
	/** The body, when it can mention someone. */
	mentionText: string;
	/** On a repeat: the recipients who were online and had not acknowledged the message. */
	pendingUserIds?: Set<string>;
}

function needsNotification(recipient: Recipient, { senderId, mentionText, pendingUserIds }: QueueEntry): boolean {
	if (recipient.userId === senderId || pendingUserIds?.has(recipient.userId) === false) return false;
	if (!recipient.muted) return true;
	return recipient.conversationType === "group" && hasMention(mentionText, recipient.username);
}

/** Channels have no receipts, so there being online has to be enough. */
function isDelivered(recipient: Recipient, { sequence }: QueueEntry): boolean {
	return recipient.conversationType === "channel" || recipient.deliveredSequence >= sequence;
}

/** Splits `entries` into pushes for offline recipients, and entries to check again in the next batch. */
async function planBatch(
	context: ServerContext,
	entries: QueueEntry[],
): Promise<{ deliveries: MessageDelivery[]; pendingEntries: QueueEntry[] }> {
	const conversationIds = uniq(entries.map(({ conversationId }) => conversationId));
	const recipients = await listRecipients(context.database, conversationIds);
	const recipientsByConversationId = groupBy(recipients, ({ conversationId }) => conversationId);
	const onlineUserIds = await findOnlineUserIds(context, uniq(recipients.map(({ userId }) => userId)));
	const oldestPendingTime = new Date(context.clock.now().getTime() - DELIVERY_TIMEOUT_MS).toISOString();

	const deliveries: MessageDelivery[] = [];
	const pendingEntries: QueueEntry[] = [];
	for (const entry of entries) {
		const { messageId, conversationId, createdAt } = entry;
		const pendingUserIds: string[] = [];
		for (const recipient of recipientsByConversationId[conversationId] ?? []) {
			if (!needsNotification(recipient, entry)) continue;
			if (!onlineUserIds.has(recipient.userId)) deliveries.push({ userId: recipient.userId, messageId });
			else if (!isDelivered(recipient, entry)) pendingUserIds.push(recipient.userId);
		}
		if (pendingUserIds.length > 0 && createdAt > oldestPendingTime)
			pendingEntries.push({ ...entry, pendingUserIds: new Set(pendingUserIds) });
	}
	return { deliveries, pendingEntries };
}

/** Pushes new messages to members who do not have the app open. A batch whose recipients are online costs one query. */
export function createMessageNotifier(getContext: () => ServerContext): MessageNotifier {
	const entriesByConversationId = new Map<string, QueueEntry[]>();
	const runningBatches = new Set<Promise<void>>();
	let timer: NodeJS.Timeout | undefined;
	let isClosed = false;

	function addEntry(entry: QueueEntry): void {
		if (isClosed) return;
		const { conversationId, sequence } = entry;
		const entries = entriesByConversationId.get(conversationId) ?? [];
		entries.splice(entries.findLastIndex((queuedEntry) => queuedEntry.sequence < sequence) + 1, 0, entry);
		if (entries.length > MAX_QUEUED_MESSAGES) entries.shift();
		entriesByConversationId.set(conversationId, entries);
		timer ??= setTimeout(startBatch, BATCH_DELAY_MS);
	}

	async function runBatch(entries: QueueEntry[]): Promise<void> {
		const context = getContext();
		try {
			const { deliveries, pendingEntries } = await planBatch(context, entries);
			pendingEntries.forEach(addEntry);
			await pushMessages(context, deliveries);
		} catch (error) {
			context.logger.error({ error, messageCount: entries.length }, "message notification failed");
		}
	}

	function startBatch(): void {
		clearTimeout(timer);
		timer = undefined;
		if (entriesByConversationId.size === 0) return;
		const batch = runBatch([...entriesByConversationId.values()].flat()).finally(() => runningBatches.delete(batch));
		entriesByConversationId.clear();
		runningBatches.add(batch);
	}

	async function flushQueue(): Promise<void> {
		startBatch();
		await Promise.all(runningBatches);
	}

	return {
		queueMessage({ id, conversationId, senderId, sequence, createdAt, body }) {
			const mentionText = body?.includes("@") ? body : "";
			addEntry({ messageId: id, conversationId, senderId, sequence, createdAt, mentionText });
		},
		flushQueue,
		close() {
			isClosed = true;
			return flushQueue();
		},
	};
}
