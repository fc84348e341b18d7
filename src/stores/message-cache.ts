import { Mutex } from "async-mutex";
import { sortBy } from "es-toolkit/array/sortBy";
import { getEarliestExpiryMs } from "@/src/utils/expiry";
import type { Unsubscribe } from "@/src/utils/subscriptions";
import {
	createMessageShard,
	type MessageShard,
	type SyncCursor,
	selectTrimmedContent,
	trimShard,
} from "./message-shard";
import type { Persister } from "./persister";
import type { RecordTable } from "./records";

const SHARD_PREFIX = "messages/";
const MAX_SHARD_COUNT = 100;

/** What is known about a shard without loading it. */
export interface ShardIndexEntry {
	conversationId: string;
	cursor: SyncCursor | null;
	/** Absent when none of the shard's messages expires. */
	nextExpiryMs?: number;
	lastUsedAtMs: number;
}

/** One bounded shard per conversation, loaded on demand. The least recently used shards are evicted. */
export interface MessageCache {
	index: RecordTable<ShardIndexEntry>;
	openShard(conversationId: string): Promise<MessageShard>;
	deleteShard(conversationId: string): Promise<void>;
	/** Protects a shard that is on screen from trimming and eviction. */
	retainShard(conversationId: string): Unsubscribe;
}

function summarizeShard({ messages, cursor }: MessageShard): Pick<ShardIndexEntry, "cursor" | "nextExpiryMs"> {
	const expiryMs = getEarliestExpiryMs(messages.getAll());
	return { cursor: cursor.get(), nextExpiryMs: Number.isFinite(expiryMs) ? expiryMs : undefined };
}

export async function openMessageCache(
	persister: Persister,
	index: RecordTable<ShardIndexEntry>,
): Promise<MessageCache> {
	const loadedShards = new Map<string, MessageShard>();
	const retainedIds: string[] = [];
	const mutex = new Mutex();

	async function deleteShard(conversationId: string): Promise<void> {
		loadedShards.delete(conversationId);
		index.delete(conversationId);
		await persister.deleteStore(SHARD_PREFIX + conversationId);
	}

	async function evictShards(): Promise<void> {
		const evictableEntries = index.getAll().filter((entry) => !retainedIds.includes(entry.conversationId));
		for (const entry of sortBy(evictableEntries, ["lastUsedAtMs"]).slice(0, 1 - MAX_SHARD_COUNT)) {
			await deleteShard(entry.conversationId);
		}
	}

	async function loadShard(conversationId: string): Promise<MessageShard> {
		if (!index.get(conversationId)) await evictShards();
		const { store } = await persister.openCacheStore(SHARD_PREFIX + conversationId, {
			selectContent: selectTrimmedContent,
		});
		const shard = createMessageShard(store);
		const updateIndex = (): void => index.update(conversationId, summarizeShard(shard));
		shard.cursor.subscribe(updateIndex);
		shard.messages.subscribe(updateIndex);
		loadedShards.set(conversationId, shard);
		return shard;
	}

	async function openShard(conversationId: string): Promise<MessageShard> {
		const shard = loadedShards.get(conversationId) ?? (await loadShard(conversationId));
		if (!retainedIds.includes(conversationId)) trimShard(shard);
		index.set(conversationId, { conversationId, ...summarizeShard(shard), lastUsedAtMs: Date.now() });
		return shard;
	}

	// The app can stop between saving a shard and saving the index. Nothing would ever erase that shard.
	for (const name of await persister.listStoreNames()) {
		if (name.startsWith(SHARD_PREFIX) && !index.get(name.slice(SHARD_PREFIX.length))) await persister.deleteStore(name);
	}

	return {
		index,
		openShard: (conversationId) => mutex.runExclusive(() => openShard(conversationId)),
		deleteShard: (conversationId) => mutex.runExclusive(() => deleteShard(conversationId)),
		retainShard(conversationId) {
			retainedIds.push(conversationId);
			return () => void retainedIds.splice(retainedIds.indexOf(conversationId), 1);
		},
	};
}
