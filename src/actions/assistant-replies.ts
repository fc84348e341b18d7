import { ApiError } from "@tern/protocol/errors";
import type { AppClient } from "@/src/client";
import { getModuleLogger } from "@/src/logger/logger";
import { sortThreads } from "@/src/stores/assistant-history";
import { NEW_THREAD_DRAFT_KEY, type PendingReply, type UnconfirmedQuestion } from "@/src/stores/assistant-stores";
import { loadThreadMessages, syncThreads } from "@/src/sync/assistant-history";
import type { AssistantMessage } from "@/src/utils/assistant-cipher";
import { buildTopicSummary, selectContextTurns } from "@/src/utils/assistant-context";
import { createId } from "@/src/utils/ids";
import { fetchSharedAgenda, isAgendaRequested } from "./assistant-agenda";
import { requestReply } from "./assistant-requests";
import { announceNewReply, stopReadingAloud } from "./assistant-speech";
import { createThread, saveThreadMessage, updateThreadSummary } from "./assistant-threads";

const logger = getModuleLogger("assistant");

async function requestThreadReply(
	client: AppClient,
	threadId: string,
	messageId: string,
	signal: AbortSignal,
): Promise<string> {
	const { history, pendingReplies } = client.stores.assistant;
	const messages = await loadThreadMessages(client, threadId);
	const turns = selectContextTurns(messages.filter(({ id }) => id !== messageId));
	const request = {
		turns,
		agenda: isAgendaRequested(turns) ? await fetchSharedAgenda(client) : undefined,
		allowProposals: true,
		topicSummary: buildTopicSummary(sortThreads(history.threads.getAll()), threadId),
	};
	return requestReply(client, request, signal, (text) => pendingReplies.update(threadId, { text }), {
		onProposals: (proposals) => pendingReplies.update(threadId, { proposals }),
	});
}

/**
 * Answers the thread's last question and saves the reply as `messageId`, replacing a reply with that id.
 * With `text` from an attempt whose save failed, it only saves. Never rejects: a failure stays in `pendingReplies`.
 */
export async function generateReply(
	client: AppClient,
	threadId: string,
	{ messageId, text, proposals }: PendingReply,
): Promise<void> {
	const { pendingReplies, replyControllers } = client.stores.assistant;
	if (replyControllers.has(threadId)) return;
	const controller = new AbortController();
	replyControllers.set(threadId, controller);
	pendingReplies.set(threadId, { messageId, text, proposals: text ? proposals : undefined });
	stopReadingAloud(client);

	let content = text;
	try {
		content ||= await requestThreadReply(client, threadId, messageId, controller.signal);
		if (content) {
			const reply: AssistantMessage = {
				id: messageId,
				role: "assistant",
				content,
				proposals: pendingReplies.get(threadId)?.proposals,
			};
			await saveThreadMessage(client, threadId, reply);
			if (!controller.signal.aborted) announceNewReply(client, threadId, reply);
			updateThreadSummary(client, threadId).catch((error) => logger.info("summary postponed", { threadId, error }));
		}
		pendingReplies.delete(threadId);
	} catch (error) {
		pendingReplies.update(threadId, {
			text: content,
			errorCode: error instanceof ApiError ? error.code : "internal_error",
		});
	} finally {
		replyControllers.delete(threadId);
	}
}

/** The failed attempt to save the same `content`, unless its thread has continued past it. */
function findPreviousAttempt(client: AppClient, draftKey: string, content: string): UnconfirmedQuestion | undefined {
	const { history, unconfirmedQuestions } = client.stores.assistant;
	const attempt = unconfirmedQuestions.get(draftKey);
	if (attempt?.message.content !== content) return undefined;
	const earlierMessages = history.messages.get(attempt.threadId)?.slice(0, -1) ?? [];
	return earlierMessages.some(({ id }) => id === attempt.message.id) ? undefined : attempt;
}

/** A repeated attempt reuses the thread id and message id, so the server stores it once. Resolves to the thread id. */
async function saveQuestion(client: AppClient, threadId: string, content: string): Promise<string> {
	const { history, unconfirmedQuestions } = client.stores.assistant;
	if (!history.hasLoaded.get()) await syncThreads(client, "recent");
	const draftKey = history.threads.get(threadId) ? threadId : NEW_THREAD_DRAFT_KEY;
	const attempt = findPreviousAttempt(client, draftKey, content) ?? {
		threadId,
		message: { id: createId(), role: "user", content },
	};
	unconfirmedQuestions.set(draftKey, attempt);
	if (history.threads.get(attempt.threadId)) await saveThreadMessage(client, attempt.threadId, attempt.message);
	else await createThread(client, attempt.threadId, attempt.message);
	unconfirmedQuestions.delete(draftKey);
	return attempt.threadId;
}

/**
 * Resolves to the id of the question's thread once the question is saved. The reply continues on any screen.
 * An unknown `threadId` starts a thread, or resumes the one that a failed attempt at the same question started.
 */
export async function askQuestion(client: AppClient, threadId: string, text: string): Promise<string> {
	const { pendingReplies } = client.stores.assistant;
	const unsavedReply = pendingReplies.get(threadId);
	if (unsavedReply?.text) {
		await saveThreadMessage(client, threadId, {
			id: unsavedReply.messageId,
			role: "assistant",
			content: unsavedReply.text,
			proposals: unsavedReply.proposals,
		});
	}
	const savedThreadId = await saveQuestion(client, threadId, text.trim());
	void generateReply(client, savedThreadId, { messageId: createId(), text: "" });
	return savedThreadId;
}

/** The text received so far is saved as the reply. */
export function stopReply(client: AppClient, threadId: string): void {
	client.stores.assistant.replyControllers.get(threadId)?.abort();
}
