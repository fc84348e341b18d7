import type { UseQueryOptions } from "@tanstack/react-query";
import type { AssistantUsage, EncryptedMessage, EncryptedThread } from "@tern/protocol/assistant";
import { ApiError } from "@tern/protocol/errors";
import type { AppClient } from "@/src/client";
import { type AssistantKey, readOrCreateAssistantKey } from "@/src/stores/assistant-key";
import {
	type AssistantMessage,
	type AssistantThread,
	decryptMessage,
	decryptThread,
} from "@/src/utils/assistant-cipher";

/** The prefix of every query key of Juno. */
export const ASSISTANT_QUERY_KEY = ["assistant"];
const MIN_USAGE_REFETCH_INTERVAL_MS = 10_000;

/** Registers `key` if the account has none. Rejects when the account has a different one. */
export async function verifyAssistantKey(client: AppClient, { fingerprint }: AssistantKey): Promise<void> {
	const response = await client.api.post<{ fingerprint: string }>("/assistant/key", { fingerprint });
	if (response.data.fingerprint !== fingerprint) {
		throw new ApiError("assistant_key_mismatch", "fingerprint differs from the account's fingerprint");
	}
}

export function getAssistantKeyQuery(client: AppClient): UseQueryOptions<AssistantKey> {
	return {
		queryKey: [...ASSISTANT_QUERY_KEY, "key"],
		staleTime: Number.POSITIVE_INFINITY,
		async queryFn() {
			const key = await readOrCreateAssistantKey(client.services.secureStorage, client.userId);
			await verifyAssistantKey(client, key);
			return key;
		},
	};
}

export function fetchAssistantKey(client: AppClient): Promise<AssistantKey> {
	return client.queryClient.fetchQuery(getAssistantKeyQuery(client));
}

/** The `limit` newest threads, or all of them. */
export async function fetchThreads(client: AppClient, limit?: number): Promise<AssistantThread[]> {
	const { encryptionKey } = await fetchAssistantKey(client);
	const response = await client.api.get<{ threads: EncryptedThread[] }>("/assistant/threads", { params: { limit } });
	return Promise.all(response.data.threads.map((thread) => decryptThread(encryptionKey, thread)));
}

export async function fetchThreadMessages(client: AppClient, threadId: string): Promise<AssistantMessage[]> {
	const { encryptionKey } = await fetchAssistantKey(client);
	const response = await client.api.get<{ messages: EncryptedMessage[] }>(`/assistant/threads/${threadId}/messages`);
	return Promise.all(response.data.messages.map((message) => decryptMessage(encryptionKey, threadId, message)));
}

export function getUsageQuery(client: AppClient): UseQueryOptions<AssistantUsage> {
	return {
		queryKey: [...ASSISTANT_QUERY_KEY, "usage"],
		queryFn: async () => (await client.api.get<AssistantUsage>("/assistant/usage")).data,
		// Refetches when the quota resets.
		refetchInterval: ({ state: { data } }) =>
			data && Math.max(Date.parse(data.resetAt) - Date.now(), MIN_USAGE_REFETCH_INTERVAL_MS),
	};
}
