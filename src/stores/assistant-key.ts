import * as Crypto from "expo-crypto";
import type { SecureStorage } from "@/src/services/storage/types";
import { type EncryptionKey, generateEncodedKey, importKey } from "@/src/utils/cipher";

/** The key of one user's Juno threads, shared by all their devices. */
export interface AssistantKey {
	encodedKey: string;
	encryptionKey: EncryptionKey;
	/** Identifies the key to the server without revealing it. */
	fingerprint: string;
}

/** The item is separate from the credentials, so it outlives sign-out. */
export function getAssistantKeyItemName(userId: string): string {
	return `tern.assistantKey.${userId}`;
}

export async function importAssistantKey(encodedKey: string): Promise<AssistantKey> {
	return {
		encodedKey,
		encryptionKey: await importKey(encodedKey),
		fingerprint: await Crypto.digestStringAsync(Crypto.CryptoDigestAlgorithm.SHA256, encodedKey),
	};
}

export async function createAssistantKey(secureStorage: SecureStorage, userId: string): Promise<AssistantKey> {
	const encodedKey = await generateEncodedKey();
	await secureStorage.setItem(getAssistantKeyItemName(userId), encodedKey);
	return importAssistantKey(encodedKey);
}

/** A keychain failure rejects, so an unreadable key is never replaced. */
export async function readOrCreateAssistantKey(secureStorage: SecureStorage, userId: string): Promise<AssistantKey> {
	const encodedKey = await secureStorage.getItem(getAssistantKeyItemName(userId));
	return encodedKey === null ? createAssistantKey(secureStorage, userId) : importAssistantKey(encodedKey);
}
