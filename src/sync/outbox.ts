import { ApiError, hasErrorCode, isTransientErrorCode } from "@tern/protocol/errors";
import type { Media } from "@tern/protocol/media";
import type { Message, SendMessageInput } from "@tern/protocol/messages";
import { maxBy } from "es-toolkit/array/maxBy";
import { minBy } from "es-toolkit/array/minBy";
import { partition } from "es-toolkit/array/partition";
import { sortBy } from "es-toolkit/array/sortBy";
import { uniqBy } from "es-toolkit/array/uniqBy";
import { t } from "i18next";
import { sendRequest } from "@/src/api/socket";
import type { AppClient } from "@/src/client";
import type { OutboxItem } from "@/src/stores/schema";
import { combineSubscriptions, type Unsubscribe } from "@/src/utils/subscriptions";
import { applyMessage } from "./apply-message";
import { uploadAttachment } from "./attachment-upload";
import { cacheSentFile, getQueuedMedia } from "./queued-files";

export const MAX_SEND_ATTEMPTS = 10;
const MAX_RETRY_DELAY_MS = 60_000;

/** 2, 4, 8 … 60 seconds. */
export function getRetryDelayMs(attemptCount: number): number {
	return Math.min(2 ** attemptCount * 1000, MAX_RETRY_DELAY_MS);
}

export function getNextQueueIndex({ stores }: AppClient): number {
	const lastEntry = maxBy([...stores.outbox.getAll(), ...stores.pendingChanges.getAll()], (entry) => entry.queueIndex);
	return (lastEntry?.queueIndex ?? 0) + 1;
}

/** Puts `payload` at the end of the queue with a full set of attempts. A retried item keeps its upload. */
export function addToOutbox(client: AppClient, payload: SendMessageInput, media?: Media): void {
	const { stores } = client;
	stores.outbox.set(payload.clientId, {
		media,
		...stores.outbox.get(payload.clientId),
		clientId: payload.clientId,
		payload,
		queueIndex: getNextQueueIndex(client),
		status: "pending",
		attempts: 0,
		nextTryAtMs: 0,
		createdAt: new Date().toISOString(),
	});
}

/** The original was deleted, so the failed forward must not go on showing it. */
function eraseForwardedContent({ conversationId, clientId, forwardedFromId }: SendMessageInput): Partial<OutboxItem> {
	return {
		media: undefined,
		payload: { conversationId, clientId, forwardedFromId, kind: "text", body: t("errors.message_gone") },
	};
}

function getFailureChanges(item: OutboxItem, error: unknown): Partial<OutboxItem> {
	const errorCode = error instanceof ApiError ? error.code : "internal_error";
	if (error instanceof ApiError && errorCode === "rate_limited")
		return { nextTryAtMs: Date.now() + (error.retryAfter ?? 1) * 1000 };
	const attempts = item.attempts + 1;
	const canRetry = isTransientErrorCode(errorCode) && attempts < MAX_SEND_ATTEMPTS;
	return {
		attempts,
		errorCode,
		status: canRetry ? "pending" : "failed",
		nextTryAtMs: Date.now() + getRetryDelayMs(attempts),
		...(errorCode === "not_found" && item.payload.forwardedFromId && eraseForwardedContent(item.payload)),
	};
}

/** The server copies a forward from its original, so an earlier edit of the original must arrive first. */
function isWaitingForChange({ stores }: AppClient, { payload, queueIndex }: OutboxItem): boolean {
	return stores.pendingChanges
		.getAll()
		.filter(({ failureCode }) => !failureCode)
		.some((change) => change.payload.messageId === payload.forwardedFromId && change.queueIndex < queueIndex);
}

/** Sends pending items while connected: in order within a conversation, and conversations in parallel. */
export function startOutbox(client: AppClient): Unsubscribe {
	const { socket, stores, syncQueue } = client;
	const busyConversationIds = new Set<string>();
	/** These stay in the outbox, and on screen, until the sync queue stores their messages. */
	const acknowledgedClientIds = new Set<string>();
	const stopController = new AbortController();
	let retryTimer: ReturnType<typeof setTimeout> | undefined;

	async function sendPayload(item: OutboxItem): Promise<Message> {
		const queuedMedia = getQueuedMedia(item);
		if (!queuedMedia) return sendRequest(socket, "message:send", item.payload);
		const { id: mediaId, kind } = await uploadAttachment(client, queuedMedia, stopController.signal);
		const message = await sendRequest(socket, "message:send", { ...item.payload, kind, mediaId });
		await cacheSentFile(client, queuedMedia, message);
		return message;
	}

	async function sendItem(item: OutboxItem): Promise<void> {
		busyConversationIds.add(item.payload.conversationId);
		try {
			await stores.saveOutbox();
			const message = await sendPayload(item);
			acknowledgedClientIds.add(item.clientId);
			syncQueue.enqueueTask(() =>
				applyMessage(client, message).finally(() => acknowledgedClientIds.delete(item.clientId)),
			);
		} catch (error) {
			if (hasErrorCode(error, "message_gone")) stores.outbox.delete(item.clientId);
			else stores.outbox.update(item.clientId, getFailureChanges(item, error));
		}
		busyConversationIds.delete(item.payload.conversationId);
		flushOutbox();
	}

	function flushOutbox(): void {
		clearTimeout(retryTimer);
		if (!socket.connected) return;
		const pendingItems = stores.outbox
			.getAll()
			.filter((item) => item.status === "pending" && !acknowledgedClientIds.has(item.clientId));
		const firstItems = uniqBy(sortBy(pendingItems, ["queueIndex"]), (item) => item.payload.conversationId);
		const idleItems = firstItems.filter(
			(item) => !busyConversationIds.has(item.payload.conversationId) && !isWaitingForChange(client, item),
		);
		const [dueItems, delayedItems] = partition(idleItems, (item) => item.nextTryAtMs <= Date.now());
		for (const item of dueItems) void sendItem(item);

		const nextItem = minBy(delayedItems, (item) => item.nextTryAtMs);
		if (!nextItem) return;
		// The cap and the reset keep a change of the device clock from stretching the delay.
		const delayMs = Math.min(nextItem.nextTryAtMs - Date.now(), MAX_RETRY_DELAY_MS);
		retryTimer = setTimeout(() => stores.outbox.update(nextItem.clientId, { nextTryAtMs: 0 }), delayMs);
	}

	socket.on("connect", () => {
		stores.outbox.runTransaction(() => {
			for (const item of stores.outbox.getAll()) stores.outbox.update(item.clientId, { nextTryAtMs: 0 });
		});
		flushOutbox();
	});
	return combineSubscriptions(
		stores.outbox.subscribe(flushOutbox),
		stores.pendingChanges.subscribe(flushOutbox),
		() => clearTimeout(retryTimer),
		() => stopController.abort(),
	);
}
