import { ApiError, type ErrorCode, isTransientErrorCode } from "@tern/protocol/errors";
import { compact } from "es-toolkit/array/compact";
import { sortBy } from "es-toolkit/array/sortBy";
import { uniqBy } from "es-toolkit/array/uniqBy";
import { t } from "i18next";
import { sendRequest } from "@/src/api/socket";
import type { AppClient } from "@/src/client";
import { getServerTimeMs } from "@/src/stores/message-expiry";
import type { MessageChange, PendingChange } from "@/src/stores/schema";
import { getErrorCodeText } from "@/src/utils/error-text";
import { getExpiryMs } from "@/src/utils/expiry";
import { createId } from "@/src/utils/ids";
import { combineSubscriptions, type Unsubscribe } from "@/src/utils/subscriptions";
import { showToast } from "@/src/utils/toast";
import { refreshConversation } from "./conversations";
import { syncMessages } from "./messages";
import { getNextQueueIndex, getRetryDelayMs, MAX_SEND_ATTEMPTS } from "./outbox";

/** No conversation has this `cacheVersion`, so a shard with it is downloaded again. */
const INVALID_CACHE_VERSION = -1;

const FAILURE_TEXT_KEYS = {
	"message:edit": "chat.refused.edit",
	"message:delete": "chat.refused.delete",
	"message:pin": "chat.refused.pin",
	"reaction:set": "chat.refused.reaction",
	"poll:vote": "chat.refused.vote",
	"poll:close": "chat.refused.closePoll",
} as const;

/** Resolves once `change` is on disk. Rejects, with nothing queued, when it cannot be saved. */
export async function queueChange(client: AppClient, change: MessageChange): Promise<void> {
	const { pendingChanges, saveOutbox } = client.stores;
	const id = createId();
	pendingChanges.set(id, { ...change, id, queueIndex: getNextQueueIndex(client), createdAt: new Date().toISOString() });
	try {
		await saveOutbox();
	} catch (error) {
		pendingChanges.delete(id);
		throw error;
	}
}

/** The server copies a forward from its original, so an earlier forward must arrive before the change. */
function isWaitingForForward({ stores }: AppClient, { payload, queueIndex }: PendingChange): boolean {
	return stores.outbox
		.getAll()
		.some(
			(item) =>
				item.status === "pending" && item.payload.forwardedFromId === payload.messageId && item.queueIndex < queueIndex,
		);
}

/** The first unsent change of each message, in queue order. */
function listSendableChanges(client: AppClient): PendingChange[] {
	const unsentChanges = client.stores.pendingChanges.getAll().filter(({ failureCode }) => !failureCode);
	const firstChanges = uniqBy(sortBy(unsentChanges, ["queueIndex"]), ({ payload }) => payload.messageId);
	return firstChanges.filter((change) => !isWaitingForForward(client, change));
}

/** These refusals answer the repeat of a change whose ack was lost. */
function isAlreadyApplied({ event, payload }: PendingChange, code: ErrorCode): boolean {
	if (event === "message:delete") return code === (payload.deleteScope === "me" ? "not_found" : "message_gone");
	return event === "poll:close" && code === "poll_closed";
}

/** Returns the delay before the next attempt, or undefined when `change` was applied or has failed. */
async function sendChange(
	{ socket, stores, syncQueue }: AppClient,
	change: PendingChange,
): Promise<number | undefined> {
	try {
		await stores.saveOutbox();
		if (!stores.pendingChanges.get(change.id)) return;
		await sendRequest(socket, change.event, change.payload);
	} catch (error) {
		if (error instanceof ApiError && error.code === "rate_limited") return (error.retryAfter ?? 1) * 1000;
		const code = error instanceof ApiError ? error.code : "internal_error";
		if (!isAlreadyApplied(change, code)) {
			const attempts = (change.attempts ?? 0) + 1;
			const canRetry = isTransientErrorCode(code) && attempts < MAX_SEND_ATTEMPTS;
			stores.pendingChanges.update(change.id, { attempts, failureCode: canRetry ? undefined : code });
			return canRetry ? getRetryDelayMs(attempts) : undefined;
		}
	}
	// Queued behind the server's event for this change, so the old state never shows in between.
	await syncQueue.runTask(() => stores.pendingChanges.delete(change.id));
}

/** Adds the text of a failed edit to its conversation's draft. Returns false when the text must not be kept. */
function keepEditAsDraft({ stores }: AppClient, change: PendingChange, body: string): boolean {
	const conversation = change.conversationId && stores.conversations.get(change.conversationId);
	if (!conversation || getExpiryMs(change) <= getServerTimeMs(stores)) return false;
	stores.drafts.set(conversation.id, compact([stores.drafts.get(conversation.id), body]).join("\n"));
	return true;
}

/** "Delete for me" erases the stored message at once, so only the server can restore it. */
async function reloadConversation(client: AppClient, conversationId: string): Promise<void> {
	if (!client.stores.conversations.get(conversationId)) return;
	const { cursor } = await client.stores.messageCache.openShard(conversationId);
	const currentCursor = cursor.get();
	cursor.set(currentCursor && { ...currentCursor, cacheVersion: INVALID_CACHE_VERSION });
	await refreshConversation(client, conversationId);
	await syncMessages(client, conversationId);
}

/** Rolls back each failed change, with a toast that says why. */
function rollBackFailedChanges(client: AppClient): void {
	const { pendingChanges } = client.stores;
	for (const change of sortBy(pendingChanges.getAll(), ["queueIndex"])) {
		const { id, event, payload, conversationId, failureCode } = change;
		if (!failureCode) continue;
		pendingChanges.delete(id);
		const isDraft = event === "message:edit" && keepEditAsDraft(client, change, payload.body);
		const summary = t(isDraft ? "chat.refused.editKeptAsDraft" : FAILURE_TEXT_KEYS[event]);
		showToast(`${summary} ${getErrorCodeText(failureCode)}`, "error");
		if (event === "message:delete" && payload.deleteScope === "me" && conversationId)
			client.syncQueue.enqueueTask(() => reloadConversation(client, conversationId));
	}
}

/** Sends pending changes one at a time while connected. A retry delays only the later changes of the same message. */
export function startChangeQueue(client: AppClient): Unsubscribe {
	const { socket, stores, services, syncQueue } = client;
	/** By change id. */
	const retryTimers = new Map<string, ReturnType<typeof setTimeout>>();
	let isSending = false;

	function clearRetryTimers(): void {
		for (const timer of retryTimers.values()) clearTimeout(timer);
		retryTimers.clear();
	}

	function retryChange(changeId: string): void {
		retryTimers.delete(changeId);
		void flushChanges();
	}

	async function flushChanges(): Promise<void> {
		if (isSending || !socket.connected) return;
		const change = listSendableChanges(client).find(({ id }) => !retryTimers.has(id));
		if (!change) return;
		isSending = true;
		// `sendChange` rejects only after the client has stopped.
		const delayMs = await sendChange(client, change).catch(() => undefined);
		isSending = false;
		if (delayMs !== undefined && socket.connected)
			retryTimers.set(change.id, setTimeout(retryChange, delayMs, change.id));
		void flushChanges();
	}

	/** A failure waits until the user can see its toast. */
	function reportFailures(): void {
		const isVisible = services.appState.isForeground() && stores.appLock.status.get() === "unlocked";
		if (isVisible && stores.pendingChanges.getAll().some(({ failureCode }) => failureCode))
			syncQueue.enqueueTask(() => rollBackFailedChanges(client));
	}

	socket.on("connect", () => {
		clearRetryTimers();
		void flushChanges();
	});
	reportFailures();
	return combineSubscriptions(
		stores.pendingChanges.subscribe(flushChanges),
		stores.outbox.subscribe(flushChanges),
		stores.pendingChanges.subscribe(reportFailures),
		stores.appLock.status.subscribe(reportFailures),
		services.appState.onChange(reportFailures),
		clearRetryTimers,
	);
}
