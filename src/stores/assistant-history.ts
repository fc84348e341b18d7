import { Mutex } from "async-mutex";
import { orderBy } from "es-toolkit/array/orderBy";
import { type Content, createStore, type Store } from "tinybase/store";
import type { AssistantMessage, AssistantThread } from "@/src/utils/assistant-cipher";
import type { Persister } from "./persister";
import { createRecordTable, createRecordValue, type RecordTable, type RecordValue } from "./records";

export const SAVED_THREAD_COUNT = 20;
/** Per thread, in characters of JSON. */
const MAX_SAVED_MESSAGES_LENGTH = 40_000;

interface HistoryRecords {
	threads: RecordTable<AssistantThread>;
	/** By thread id, oldest first. Until a thread's first sync after launch, its oldest messages may be missing. */
	messages: RecordTable<AssistantMessage[]>;
	/** False until the threads have been fetched with the account's key. */
	hasLoaded: RecordValue<boolean>;
}

/** The device's decrypted copy of Juno's threads. Only the newest part of it is saved. */
export interface AssistantHistory extends HistoryRecords {
	/** Held from a request until its result is stored, so that an older response never overwrites a newer write. */
	lock: Mutex;
}

function createHistoryRecords(store: Store): HistoryRecords {
	return {
		threads: createRecordTable(store, "threads"),
		messages: createRecordTable(store, "messages"),
		hasLoaded: createRecordValue(store, "hasLoaded", false),
	};
}

/** Newest first. */
export function sortThreads(threads: readonly AssistantThread[]): AssistantThread[] {
	return orderBy(threads, ["updatedAt"], ["desc"]);
}

/** The newest message is included at any length. */
function selectNewestMessages(messages: AssistantMessage[]): AssistantMessage[] {
	let totalLength = 0;
	const overflowIndex = messages.findLastIndex((message) => {
		totalLength += JSON.stringify(message).length;
		return totalLength > MAX_SAVED_MESSAGES_LENGTH;
	});
	return messages.slice(Math.min(overflowIndex + 1, messages.length - 1));
}

function selectSavedContent(store: Store): Content {
	const { threads, messages, hasLoaded } = createHistoryRecords(store);
	const savedStore = createStore();
	const saved = createHistoryRecords(savedStore);
	saved.hasLoaded.set(hasLoaded.get());
	for (const thread of sortThreads(threads.getAll()).slice(0, SAVED_THREAD_COUNT)) {
		saved.threads.set(thread.id, thread);
		const threadMessages = messages.get(thread.id);
		if (threadMessages) saved.messages.set(thread.id, selectNewestMessages(threadMessages));
	}
	return savedStore.getContent();
}

export async function openAssistantHistory(persister: Persister): Promise<AssistantHistory> {
	const { store } = await persister.openCacheStore("assistant-history", { selectContent: selectSavedContent });
	return { ...createHistoryRecords(store), lock: new Mutex() };
}

export function eraseThread({ threads, messages }: AssistantHistory, threadId: string): void {
	threads.delete(threadId);
	messages.delete(threadId);
}

export function eraseHistory(history: AssistantHistory): void {
	history.hasLoaded.set(false);
	for (const { id } of history.threads.getAll()) eraseThread(history, id);
}
