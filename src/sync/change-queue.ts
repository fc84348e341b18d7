import { ApiError, type ErrorCode, isTransientErrorCode } from "@tern/protocol/errors";
import { compact } from "es-toolkit/array/compact";
import { minBy } from "es-toolkit/array/minBy";
import { t } from "i18next";
import { sendRequest } from "@/src/api/socket";
import type { AppClient } from "@/src/client";
import type { MessageChange, PendingChange } from "@/src/stores/schema";
import { getErrorCodeText } from "@/src/utils/error-text";
import { createId } from "@/src/utils/ids";
import { combineSubscriptions, type Unsubscribe } from "@/src/utils/subscriptions";
import { showToast } from "@/src/utils/toast";
import { getNextQueueIndex, getRetryDelayMs } from "./outbox";

const REFUSAL_TEXT_KEYS = {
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

/** A change waits for earlier forwards of its message, which the server copies from the original. */
function findNextChange({ stores }: AppClient): PendingChange | undefined {
	const pendingItems = stores.outbox.getAll().filter(({ status }) => status === "pending");
	const readyChanges = stores.pendingChanges
		.getAll()
		.filter(
			({ payload, queueIndex }) =>
				!pendingItems.some(
					(item) => item.payload.forwardedFromId === payload.messageId && item.queueIndex < queueIndex,
				),
		);
	return minBy(readyChanges, ({ queueIndex }) => queueIndex);
}

/** These refusals answer the repeat of a change whose ack was lost. */
function isAlreadyApplied({ event, payload }: PendingChange, code: ErrorCode): boolean {
	if (event === "message:delete") return code === (payload.deleteScope === "me" ? "not_found" : "message_gone");
	return event === "poll:close" && code === "poll_closed";
}

/** Says why `change` is rolled back, and keeps the text of an edit as a draft. */
function reportRefusal({ stores }: AppClient, change: PendingChange, code: ErrorCode): void {
	showToast(`${t(REFUSAL_TEXT_KEYS[change.event])} ${getErrorCodeText(code)}`, "error");
	const conversation = change.conversationId && stores.conversations.get(change.conversationId);
	if (change.event !== "message:edit" || !conversation) return;
	stores.drafts.set(conversation.id, compact([stores.drafts.get(conversation.id), change.payload.body]).join("\n"));
}

/** Rejects when `change` must be sent again. */
async function sendChange(client: AppClient, change: PendingChange): Promise<void> {
	const { socket, stores, services, syncQueue } = client;
	try {
		await stores.saveOutbox();
		await sendRequest(socket, change.event, change.payload);
	} catch (error) {
		if (!(error instanceof ApiError) || isTransientErrorCode(error.code)) throw error;
		if (!isAlreadyApplied(change, error.code)) {
			// The user must see the refusal, so it is repeated until the app is in the foreground.
			if (!services.appState.isForeground()) throw error;
			reportRefusal(client, change, error.code);
		}
	}
	// Queued behind the server's event for this change, so the old state never shows in between.
	await syncQueue.runTask(() => stores.pendingChanges.delete(change.id));
}

/** Sends pending changes while connected, one at a time and in order. */
export function startChangeQueue(client: AppClient): Unsubscribe {
	const { socket, stores, services } = client;
	let isSending = false;
	let failureCount = 0;
	let retryTimer: ReturnType<typeof setTimeout> | undefined;

	async function flushChanges(): Promise<void> {
		const change = findNextChange(client);
		if (!change || isSending || !socket.connected) return;
		clearTimeout(retryTimer);
		isSending = true;
		try {
			await sendChange(client, change);
			failureCount = 0;
		} catch {
			failureCount += 1;
		}
		isSending = false;
		if (failureCount === 0) void flushChanges();
		else if (socket.connected) retryTimer = setTimeout(flushChanges, getRetryDelayMs(failureCount));
	}

	socket.on("connect", flushChanges);
	return combineSubscriptions(
		stores.pendingChanges.subscribe(flushChanges),
		stores.outbox.subscribe(flushChanges),
		services.appState.onChange(flushChanges),
		() => clearTimeout(retryTimer),
	);
}
