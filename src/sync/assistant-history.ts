import type { UseQueryOptions } from "@tanstack/react-query";
import { hasErrorCode } from "@tern/protocol/errors";
import { differenceBy } from "es-toolkit/array/differenceBy";
import { isEqual } from "es-toolkit/predicate/isEqual";
import { ASSISTANT_QUERY_KEY, fetchAssistantKey, fetchThreadMessages, fetchThreads } from "@/src/api/assistant-queries";
import type { AppClient } from "@/src/client";
import { getModuleLogger } from "@/src/logger/logger";
import { eraseHistory, eraseThread, SAVED_THREAD_COUNT, sortThreads } from "@/src/stores/assistant-history";
import { type AssistantMessage, encryptMessage } from "@/src/utils/assistant-cipher";

const logger = getModuleLogger("assistant-history");

/** `recent` covers the threads that the device saves. */
export type ThreadScope = "recent" | "all";

/** The server keeps a message with a known id at its position. */
export async function uploadThreadMessage(
	client: AppClient,
	threadId: string,
	message: AssistantMessage,
): Promise<void> {
	const { encryptionKey } = await fetchAssistantKey(client);
	await client.api.post(
		`/assistant/threads/${threadId}/messages`,
		await encryptMessage(encryptionKey, threadId, message),
	);
}

/** Appends `message` to the device's copy, or replaces the message with its id. */
export function storeThreadMessage({ stores }: AppClient, threadId: string, message: AssistantMessage): void {
	const { messages } = stores.assistant.history;
	const storedMessages = messages.get(threadId);
	if (!storedMessages) return;
	const index = storedMessages.findIndex(({ id }) => id === message.id);
	messages.set(threadId, index === -1 ? [...storedMessages, message] : storedMessages.with(index, message));
}

/** Keeps and uploads the decisions that the server lacks, so that a proposal added offline is not offered again. */
function syncThreadMessages(client: AppClient, threadId: string): Promise<void> {
	const { threads, messages, lock } = client.stores.assistant.history;
	return lock.runExclusive(async () => {
		if (!threads.get(threadId)) return;
		const serverMessages = await fetchThreadMessages(client, threadId);
		const storedDecisions = new Map(messages.get(threadId)?.map(({ id, decisions }) => [id, decisions]));
		const mergedMessages = serverMessages.map((message) => {
			const decisions = { ...storedDecisions.get(message.id), ...message.decisions };
			return isEqual(decisions, message.decisions ?? {}) ? message : { ...message, decisions };
		});
		messages.set(threadId, mergedMessages);
		for (const message of mergedMessages) {
			if (!serverMessages.includes(message)) await uploadThreadMessage(client, threadId, message);
		}
	});
}

/** Fetches the recent threads whose last message the device lacks, so that they can be read offline. */
async function prefetchRecentMessages(client: AppClient): Promise<void> {
	const { threads, messages } = client.stores.assistant.history;
	for (const { id } of sortThreads(threads.getAll()).slice(0, SAVED_THREAD_COUNT)) {
		const storedMessage = messages.get(id)?.at(-1);
		const lastMessage = threads.get(id)?.lastMessage;
		const isCurrent = storedMessage?.id === lastMessage?.id && storedMessage?.content === lastMessage?.content;
		if (!isCurrent) await syncThreadMessages(client, id);
	}
}

async function replaceThreads(client: AppClient, limit?: number): Promise<void> {
	const { history } = client.stores.assistant;
	const serverThreads = await fetchThreads(client, limit);
	// A response that reaches `limit` says nothing about older threads.
	const coveredAfter = serverThreads.length === limit ? serverThreads.at(-1)?.updatedAt : undefined;
	history.threads.runTransaction(() => {
		for (const thread of differenceBy(history.threads.getAll(), serverThreads, ({ id }) => id)) {
			if (!coveredAfter || thread.updatedAt > coveredAfter) eraseThread(history, thread.id);
		}
		for (const thread of serverThreads) history.threads.set(thread.id, thread);
		history.hasLoaded.set(true);
	});
}

export async function syncThreads(client: AppClient, scope: ThreadScope): Promise<void> {
	const { history } = client.stores.assistant;
	try {
		await history.lock.runExclusive(() => replaceThreads(client, scope === "recent" ? SAVED_THREAD_COUNT : undefined));
	} catch (error) {
		// Another device has started over, which erases every thread.
		if (hasErrorCode(error, "assistant_key_mismatch")) eraseHistory(history);
		throw error;
	}
	prefetchRecentMessages(client).catch((error) => logger.info("message prefetch failed", { error }));
}

/** The records go to the store. The query holds only whether they are current; events and reconnection invalidate it. */
function createSyncQuery(key: string[], runSync: () => Promise<void>): UseQueryOptions<null> {
	return {
		queryKey: [...ASSISTANT_QUERY_KEY, ...key],
		staleTime: Number.POSITIVE_INFINITY,
		queryFn: () => runSync().then(() => null),
	};
}

export function getThreadsSyncQuery(client: AppClient, scope: ThreadScope): UseQueryOptions<null> {
	return createSyncQuery(["threads", scope], () => syncThreads(client, scope));
}

export function getMessagesSyncQuery(client: AppClient, threadId: string): UseQueryOptions<null> {
	return createSyncQuery(["messages", threadId], () => syncThreadMessages(client, threadId));
}

/** Every message of the thread, fetched first unless the device's copy is current. */
export async function loadThreadMessages(client: AppClient, threadId: string): Promise<AssistantMessage[]> {
	await client.queryClient.fetchQuery(getMessagesSyncQuery(client, threadId));
	return client.stores.assistant.history.messages.get(threadId) ?? [];
}
