import { MAX_CONTEXT_TURNS, type Turn } from "@tern/protocol/assistant";
import type { AssistantMessage, AssistantThread } from "./assistant-cipher";

const DERIVED_TOPIC_LENGTH = 40;
const OTHER_THREAD_COUNT = 5;
const OTHER_THREAD_EXCERPT_LENGTH = 280;

/** Returns `text` on one line, cut after a whole word if it has more than `maxLength` code points. */
export function createExcerpt(text: string, maxLength: number): string {
	const codePoints = [...text.trim().replace(/\s+/g, " ")];
	const excerpt = codePoints.slice(0, maxLength).join("");
	return codePoints.length > maxLength ? `${excerpt.replace(/ \S{0,15}$/, "")}…` : excerpt;
}

/** A thread's first question names it. */
export function deriveTopic(question: string): string {
	return createExcerpt(question, DERIVED_TOPIC_LENGTH);
}

export function selectContextTurns(messages: AssistantMessage[]): Turn[] {
	return messages.slice(-MAX_CONTEXT_TURNS).map(({ role, content }) => ({ role, content }));
}

/** `threads` is newest first. The thread's own summary leads, because the server truncates from the end. */
export function buildTopicSummary(threads: AssistantThread[], threadId: string): string {
	const ownSummary = threads.find(({ id }) => id === threadId)?.summary ?? "";
	const otherSummaries = threads
		.filter(({ id, summary }) => id !== threadId && summary)
		.slice(0, OTHER_THREAD_COUNT)
		.map(({ topic, summary }) => `Other topic "${topic}": ${createExcerpt(summary, OTHER_THREAD_EXCERPT_LENGTH)}`);
	return [ownSummary, ...otherSummaries].join("\n").trim();
}
