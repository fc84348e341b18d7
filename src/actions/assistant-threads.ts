import type { CreateThreadInput, UpdateThreadInput } from "@tern/protocol/assistant";
import { fetchAssistantKey } from "@/src/api/assistant-queries";
import type { AppClient } from "@/src/client";
import { eraseThread } from "@/src/stores/assistant-history";
import { NEW_THREAD_DRAFT_KEY } from "@/src/stores/assistant-stores";
import { getServerTimeMs } from "@/src/stores/message-expiry";
import { loadThreadMessages, storeThreadMessage, uploadThreadMessage } from "@/src/sync/assistant-history";
import {
	type AssistantMessage,
	type AssistantThread,
	encryptContext,
	encryptMessage,
	encryptTopic,
} from "@/src/utils/assistant-cipher";
import { deriveTopic, selectContextTurns } from "@/src/utils/assistant-context";

/** A question and its reply. */
const EXCHANGE_MESSAGE_COUNT = 2;
/** The response waits for the model's whole output. */
const SUMMARY_TIMEOUT_MS = 120_000;

function getServerTime({ stores }: AppClient): string {
	return new Date(getServerTimeMs(stores)).toISOString();
}

/** Sends `encryptedChanges`, then applies the same `changes` to the device's copy. */
function updateThread(
	client: AppClient,
	threadId: string,
	changes: Partial<AssistantThread>,
	encryptedChanges: UpdateThreadInput,
): Promise<void> {
	const { threads, lock } = client.stores.assistant.history;
	return lock.runExclusive(async () => {
		await client.api.patch(`/assistant/threads/${threadId}`, encryptedChanges);
		threads.update(threadId, changes);
	});
}

export function createThread(client: AppClient, threadId: string, question: AssistantMessage): Promise<void> {
	const { threads, messages, lock } = client.stores.assistant.history;
	const topic = deriveTopic(question.content);
	return lock.runExclusive(async () => {
		const { encryptionKey, fingerprint } = await fetchAssistantKey(client);
		await client.api.post("/assistant/threads", {
			id: threadId,
			keyFingerprint: fingerprint,
			encryptedTopic: await encryptTopic(encryptionKey, threadId, topic),
			firstMessage: await encryptMessage(encryptionKey, threadId, question),
		} satisfies CreateThreadInput);
		messages.set(threadId, [question]);
		threads.set(threadId, {
			id: threadId,
			topic,
			summary: "",
			summarizedCount: 0,
			lastMessage: question,
			updatedAt: getServerTime(client),
		});
	});
}

/** Appends `message`, or replaces the last message when it has the same id. */
export function saveThreadMessage(client: AppClient, threadId: string, message: AssistantMessage): Promise<void> {
	const { threads, lock } = client.stores.assistant.history;
	return lock.runExclusive(async () => {
		await uploadThreadMessage(client, threadId, message);
		storeThreadMessage(client, threadId, message);
		threads.update(threadId, { lastMessage: message, updatedAt: getServerTime(client) });
	});
}

export async function renameThread(client: AppClient, threadId: string, topic: string): Promise<void> {
	const { encryptionKey } = await fetchAssistantKey(client);
	const encryptedTopic = await encryptTopic(encryptionKey, threadId, topic);
	await updateThread(client, threadId, { topic }, { encryptedTopic });
}

export function deleteThread(client: AppClient, threadId: string): Promise<void> {
	const { history, replyControllers, pendingReplies, drafts, unconfirmedQuestions } = client.stores.assistant;
	return history.lock.runExclusive(async () => {
		await client.api.delete(`/assistant/threads/${threadId}`);
		replyControllers.get(threadId)?.abort();
		pendingReplies.delete(threadId);
		drafts.delete(threadId);
		for (const draftKey of [threadId, NEW_THREAD_DRAFT_KEY]) {
			if (unconfirmedQuestions.get(draftKey)?.threadId === threadId) unconfirmedQuestions.delete(draftKey);
		}
		eraseThread(history, threadId);
	});
}

/** Merges the messages that the summary lacks into it. The last exchange is always one of them, since a retry replaces it. */
export async function updateThreadSummary(client: AppClient, threadId: string): Promise<void> {
	const messages = await loadThreadMessages(client, threadId);
	const thread = client.stores.assistant.history.threads.get(threadId);
	if (!thread) return;
	const startIndex = Math.min(thread.summarizedCount, messages.length - EXCHANGE_MESSAGE_COUNT);
	const response = await client.api.post<{ summary: string }>(
		"/assistant/summary",
		{ turns: selectContextTurns(messages.slice(startIndex)), topicSummary: thread.summary },
		{ timeout: SUMMARY_TIMEOUT_MS },
	);
	const context = { summary: response.data.summary, summarizedCount: messages.length };
	const { encryptionKey } = await fetchAssistantKey(client);
	const encryptedContext = await encryptContext(encryptionKey, threadId, context);
	await updateThread(client, threadId, context, { encryptedContext });
}
