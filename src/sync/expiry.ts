import type { ExpiryEvent } from "@tern/protocol/events";
import { clamp } from "es-toolkit/math/clamp";
import type { AppClient } from "@/src/client";
import { getModuleLogger } from "@/src/logger/logger";
import {
	eraseExpiredMessages,
	eraseMessages,
	getConversationExpiryMs,
	getServerTimeMs,
	hasAllUnreadMessages,
} from "@/src/stores/message-expiry";
import { getEarliestExpiryMs, getExpiryMs, type MessagePredicate } from "@/src/utils/expiry";
import { combineSubscriptions, type Unsubscribe } from "@/src/utils/subscriptions";
import { refreshConversation } from "./conversations";
import { listQueriedMessages, removeQueriedMessages } from "./message-copies";

const logger = getModuleLogger("expiry");
/** A 30-day delay overflows `setTimeout`, and no timer follows a change of the device's clock. */
const MAX_TIMER_DELAY_MS = 60_000;

async function applyExpiryEvent(client: AppClient, { conversationId, messageIds }: ExpiryEvent): Promise<void> {
	const { stores } = client;
	const isExpired: MessagePredicate = ({ id }) => messageIds.includes(id);
	removeQueriedMessages(client, isExpired);
	await eraseMessages(stores, conversationId, isExpired);

	const conversation = stores.conversations.get(conversationId);
	const cursor = stores.messageCache.index.get(conversationId)?.cursor;
	if (conversation && !(conversation.lastMessage && hasAllUnreadMessages(cursor, conversation))) {
		await refreshConversation(client, conversationId);
	}
}

/** Erases each disappearing message at its expiry. It bypasses the sync queue, which may be waiting for the network. */
export function startExpiry(client: AppClient): Unsubscribe {
	const { stores, queryClient } = client;
	let queryExpiryMs = Infinity;
	let timer: ReturnType<typeof setTimeout> | undefined;
	let isErasing = false;
	let isStopped = false;

	function scheduleErasure(minDelayMs = 0): void {
		clearTimeout(timer);
		if (isErasing || isStopped) return;
		const expiryMs = stores.conversations
			.getAll()
			.reduce(
				(earliestMs, conversation) => Math.min(earliestMs, getConversationExpiryMs(stores, conversation)),
				Math.min(queryExpiryMs, getEarliestExpiryMs(stores.pendingChanges.getAll())),
			);
		if (expiryMs === Infinity) return;
		timer = setTimeout(runErasure, clamp(expiryMs - getServerTimeMs(stores), minDelayMs, MAX_TIMER_DELAY_MS));
	}

	async function runErasure(): Promise<void> {
		if (isErasing) return;
		isErasing = true;
		let minDelayMs = 0;
		try {
			const nowMs = getServerTimeMs(stores);
			if (queryExpiryMs <= nowMs) removeQueriedMessages(client, (message) => getExpiryMs(message) <= nowMs);
			queryExpiryMs = getEarliestExpiryMs(listQueriedMessages(client));
			await eraseExpiredMessages(stores);
		} catch (error) {
			if (!isStopped) logger.error("erasing expired messages failed", { error });
			minDelayMs = MAX_TIMER_DELAY_MS;
		}
		isErasing = false;
		scheduleErasure(minDelayMs);
	}

	client.socket.on("message:expire", (event) => client.syncQueue.enqueueTask(() => applyExpiryEvent(client, event)));
	scheduleErasure();
	return combineSubscriptions(
		stores.conversations.subscribe(scheduleErasure),
		stores.messageCache.index.subscribe(scheduleErasure),
		stores.clockOffsetMs.subscribe(scheduleErasure),
		client.services.appState.onChange(runErasure),
		queryClient.getQueryCache().subscribe((event) => {
			if (event.type !== "updated" || event.action.type !== "success") return;
			queryExpiryMs = getEarliestExpiryMs(listQueriedMessages(client));
			scheduleErasure();
		}),
		() => {
			isStopped = true;
			clearTimeout(timer);
		},
	);
}
