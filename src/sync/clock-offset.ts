import type { AppClient } from "@/src/client";

/** No conversation has this version, so the next sync reloads the shard. */
const INVALID_CACHE_VERSION = -1;

/** Measures how far the server's clock is ahead of the device's. Runs inside a sync queue task. */
export async function refreshClockOffset({ api, stores }: AppClient): Promise<void> {
	const { data } = await api.get<{ now: string }>("/time");
	const serverTimeMs = Date.parse(data.now);
	stores.clockOffsetMs.set(serverTimeMs - Date.now());

	// A device clock that jumped forward has erased messages that still exist.
	for (const { conversationId, cursor } of stores.messageCache.index.getAll()) {
		if (!cursor?.erasedThroughMs || cursor.erasedThroughMs <= serverTimeMs) continue;
		const shard = await stores.messageCache.openShard(conversationId);
		shard.cursor.set({ ...cursor, cacheVersion: INVALID_CACHE_VERSION });
	}
}
