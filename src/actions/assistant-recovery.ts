import { ASSISTANT_QUERY_KEY, verifyAssistantKey } from "@/src/api/assistant-queries";
import type { AppClient } from "@/src/client";
import { createAssistantKey, getAssistantKeyItemName, importAssistantKey } from "@/src/stores/assistant-key";

export function dismissRecoveryPrompt({ stores }: AppClient): void {
	stores.assistant.isRecoveryPromptDismissed.set(true);
}

/** Rejects with `assistant_key_mismatch`, and stores nothing, when `encodedKey` is not the account's key. */
export async function restoreAssistantKey(client: AppClient, encodedKey: string): Promise<void> {
	await verifyAssistantKey(client, await importAssistantKey(encodedKey));
	await client.services.secureStorage.setItem(getAssistantKeyItemName(client.userId), encodedKey);
	await client.queryClient.invalidateQueries({ queryKey: ASSISTANT_QUERY_KEY });
}

/** For a lost recovery code: erases every thread and starts again with a new key. */
export async function resetAssistantKey(client: AppClient): Promise<void> {
	const { fingerprint } = await createAssistantKey(client.services.secureStorage, client.userId);
	await client.api.put("/assistant/key", { fingerprint });
	// The new key has a recovery code that the user has not seen.
	client.stores.assistant.isRecoveryPromptDismissed.set(false);
	await client.queryClient.invalidateQueries({ queryKey: ASSISTANT_QUERY_KEY });
}
