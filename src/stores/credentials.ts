import type { Tokens } from "@tern/protocol/auth";
import type { SecureStorage } from "@/src/services/storage/types";

const CREDENTIALS_KEY = "tern.credentials";

/** One keychain item, so that its parts are always written together. */
export interface Credentials extends Tokens {
	/** The base64 AES key of this sign-in's stores. */
	storageKey: string;
}

export async function readCredentials(secureStorage: SecureStorage): Promise<Credentials | undefined> {
	const json = await secureStorage.getItem(CREDENTIALS_KEY);
	return json === null ? undefined : JSON.parse(json);
}

export function writeCredentials(secureStorage: SecureStorage, credentials: Credentials): Promise<void> {
	return secureStorage.setItem(CREDENTIALS_KEY, JSON.stringify(credentials));
}

export function eraseCredentials(secureStorage: SecureStorage): Promise<void> {
	return secureStorage.removeItem(CREDENTIALS_KEY);
}
