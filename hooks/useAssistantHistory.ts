import { useQuery } from "@tanstack/react-query";
import { useClient } from "@/contexts/session-context";
import { sortThreads } from "@/src/stores/assistant-history";
import { getMessagesSyncQuery, getThreadsSyncQuery, type ThreadScope } from "@/src/sync/assistant-history";
import type { AssistantMessage, AssistantThread } from "@/src/utils/assistant-cipher";
import { useRecord, useRecords, useStoreValue } from "./useStore";

/** The device's copy, and the state of the sync that keeps it current. */
export interface SyncedData<Data> {
	/** Undefined while the device has no copy. */
	data: Data | undefined;
	error: unknown;
	refetch(): void;
}

/** Newest first. */
export function useThreads(scope: ThreadScope): SyncedData<AssistantThread[]> {
	const client = useClient();
	const { history } = client.stores.assistant;
	const { error, refetch } = useQuery(getThreadsSyncQuery(client, scope));
	const threads = useRecords(history.threads);
	return { data: useStoreValue(history.hasLoaded) ? sortThreads(threads) : undefined, error, refetch };
}

export function useThreadMessages(threadId: string): SyncedData<AssistantMessage[]> {
	const client = useClient();
	const { error, refetch } = useQuery(getMessagesSyncQuery(client, threadId));
	return { data: useRecord(client.stores.assistant.history.messages, threadId), error, refetch };
}
