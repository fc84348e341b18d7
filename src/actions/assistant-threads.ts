import type { CreateThreadInput, UpdateThreadInput } from "@tern/protocol/assistant";
import { fetchAssistantKey, getThreadMessagesQuery, getThreadsQuery } from "@/src/api/assistant-queries";
import type { AppClient } from "@/src/client";
import { type AssistantMessage, encryptContext, encryptMessage, encryptTopic } from "@/src/utils/assistant-cipher";
import { deriveTopic, selectContextTurns } from "@/src/utils/assistant-context";

/** A question and its reply. */
const EXCHANGE_MESSAGE_COUNT = 2;
/** The response waits for the model's whole output. */
const SUMMARY_TIMEOUT_MS = 120_000;

function refreshThreads(client: AppClient): Promise<void> {
	return client.queryClient.invalidateQueries({ queryKey: getThreadsQuery(client).queryKey, refetchType: "all" });
}

async function updateThread(client: AppClient, threadId: string, changes: UpdateThreadInput): Promise<void> {
	await client.api.patch(`/assistant/threads/${threadId}`, changes);
	await refreshThreads(client);
}

export async function createThread(client: AppClient, threadId: string, question: AssistantMessage): Promise<void> {
	const { encryptionKey, fingerprint } = await fetchAssistantKey(client);
	await client.api.post("/assistant/threads", {
		id: threadId,
		keyFingerprint: fingerprint,
		encryptedTopic: await encryptTopic(encryptionKey, threadId, deriveTopic(question.content)),
		firstMessage: await encryptMessage(encryptionKey, threadId, question),
	} satisfies CreateThreadInput);
	client.queryClient.setQueryData(getThreadMessagesQuery(client, threadId).queryKey, [question]);
	await refreshThreads(client);
}

/** Leaves the cache as it is. The server keeps a message with a known id at its position. */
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

/** Appends `message`, or replaces the last message when it has the same id. */
export async function saveThreadMessage(client: AppClient, threadId: string, message: AssistantMessage): Promise<void> {
	await uploadThreadMessage(client, threadId, message);
	const { queryKey } = getThreadMessagesQuery(client, threadId);
	const wasInvalidated = client.queryClient.getQueryState(queryKey)?.isInvalidated;
	client.queryClient.setQueryData<AssistantMessage[]>(
		queryKey,
		(messages) => messages && [...messages.filter(({ id }) => id !== message.id), message],
	);
	// setQueryData marks the cache fresh, and a refetch that started before the save would drop the message.
	if (wasInvalidated) await client.queryClient.invalidateQueries({ queryKey });
	void refreshThreads(client);
}

export async function renameThread(client: AppClient, threadId: string, topic: string): Promise<void> {
	const { encryptionKey } = await fetchAssistantKey(client);
	await updateThread(client, threadId, { encryptedTopic: await encryptTopic(encryptionKey, threadId, topic) });
}

export async function deleteThread(client: AppClient, threadId: string): Promise<void> {
	const { replyControllers, pendingReplies, drafts } = client.stores.assistant;
	await client.api.delete(`/assistant/threads/${threadId}`);
	replyControllers.get(threadId)?.abort();
	pendingReplies.delete(threadId);
	drafts.delete(threadId);
	await refreshThreads(client);
}

/** Merges the messages that the summary lacks into it. The last exchange is always one of them, since a retry replaces it. */
export async function updateThreadSummary(client: AppClient, threadId: string): Promise<void> {
	const threads = await client.queryClient.fetchQuery(getThreadsQuery(client));
	const thread = threads.find(({ id }) => id === threadId);
	if (!thread) return;
	const messages = await client.queryClient.fetchQuery(getThreadMessagesQuery(client, threadId));
	const startIndex = Math.min(thread.summarizedCount, messages.length - EXCHANGE_MESSAGE_COUNT);
	const response = await client.api.post<{ summary: string }>(
		"/assistant/summary",
		{ turns: selectContextTurns(messages.slice(startIndex)), topicSummary: thread.summary },
		{ timeout: SUMMARY_TIMEOUT_MS },
	);
	const context = { summary: response.data.summary, summarizedCount: messages.length };
	const { encryptionKey } = await fetchAssistantKey(client);
	await updateThread(client, threadId, { encryptedContext: await encryptContext(encryptionKey, threadId, context) });
}
