import type { SecureStorage } from "@/src/services/storage/types";
import { getAssistantKeyItemName } from "@/src/stores/assistant-key";
import { SEED_ASSISTANT_KEY } from "../server/seed/assistant-key";

/** A keychain that starts with the key of the seeded Juno topics, as the phone that wrote them would. */
export function createSeededKeychain(storage: SecureStorage): SecureStorage {
	const seededItems = { [getAssistantKeyItemName(SEED_ASSISTANT_KEY.userId)]: SEED_ASSISTANT_KEY.encodedKey };
	return { ...storage, getItem: async (key) => (await storage.getItem(key)) ?? seededItems[key] ?? null };
}
