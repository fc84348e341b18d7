import type { Message } from "@tern/protocol/messages";
import { sortBy } from "es-toolkit/array/sortBy";
import { type Content, createStore, type Store } from "tinybase/store";
import { createRecordTable, createRecordValue, type RecordTable, type RecordValue } from "./records";

export const MAX_SHARD_MESSAGES = 200;

export interface SyncCursor {
	/** Every change up to this value is applied. */
	lastSeenId: number;
	/** The shard has no gap from this sequence on. 0 when it holds the whole history. */
	oldestCachedSequence: number;
	cacheVersion: number;
	/** The latest `expiresAt` among the messages that expiry has erased from the shard. */
	erasedThroughMs?: number;
}

/** The cached messages of one conversation. */
export interface MessageShard {
	messages: RecordTable<Message>;
	/** Null until the first page is loaded. */
	cursor: RecordValue<SyncCursor | null>;
}

export function createMessageShard(store: Store): MessageShard {
	return {
		messages: createRecordTable(store, "messages"),
		cursor: createRecordValue<SyncCursor | null>(store, "cursor", null),
	};
}

/** Drops all but the newest messages. */
export function trimShard({ messages, cursor }: MessageShard): void {
	const excessMessages = sortBy(messages.getAll(), ["sequence"]).slice(0, -MAX_SHARD_MESSAGES);
	const newestExcessMessage = excessMessages.at(-1);
	const currentCursor = cursor.get();
	if (!newestExcessMessage || !currentCursor) return;
	messages.runTransaction(() => {
		for (const message of excessMessages) messages.delete(message.id);
		cursor.set({ ...currentCursor, oldestCachedSequence: newestExcessMessage.sequence + 1 });
	});
}

/** An open chat keeps every page that the user scrolled through; only a trimmed copy is saved. */
export function selectTrimmedContent(store: Store): Content {
	if (store.getRowCount("messages") <= MAX_SHARD_MESSAGES) return store.getContent();
	const copy = createStore().setContent(store.getContent());
	trimShard(createMessageShard(copy));
	return copy.getContent();
}
