import { range } from "es-toolkit/math/range";
import type { KeyValueStorage } from "@/src/services/storage/types";
import { decryptText, type EncryptionKey, encryptText } from "@/src/utils/cipher";
import { createId } from "@/src/utils/ids";

const ENTRY_PREFIX = "tern/store/";
const CHUNK_PREFIX = "tern/chunk/";
/** A quarter of what Android can read back in one value. */
const CHUNK_LENGTH = 500_000;

/** Text of any size under a name, encrypted with the device key. */
export interface EncryptedStorage {
	readText(name: string): Promise<string | undefined>;
	writeText(name: string, text: string): Promise<void>;
	deleteText(name: string): Promise<void>;
	listNames(): Promise<string[]>;
}

interface StoredEntry {
	firstChunk: string;
	remainingChunkKeys: string[];
}

async function removeKeys(storage: KeyValueStorage, isObsolete: (key: string) => boolean): Promise<void> {
	const keys = (await storage.getAllKeys()).filter(isObsolete);
	if (keys.length > 0) await storage.multiRemove(keys);
}

export function eraseEncryptedStorage(storage: KeyValueStorage): Promise<void> {
	return removeKeys(storage, (key) => key.startsWith(ENTRY_PREFIX) || key.startsWith(CHUNK_PREFIX));
}

export function createEncryptedStorage(storage: KeyValueStorage, encryptionKey: EncryptionKey): EncryptedStorage {
	return {
		async readText(name) {
			const json = await storage.getItem(ENTRY_PREFIX + name);
			if (json === null) return undefined;
			const entry: StoredEntry = JSON.parse(json);
			const remainingChunks = await Promise.all(entry.remainingChunkKeys.map((key) => storage.getItem(key)));
			return decryptText(encryptionKey, entry.firstChunk + remainingChunks.join(""), name);
		},

		// Chunks get new keys and the entry is written last, so an interrupted write leaves the old text whole.
		async writeText(name, text) {
			const ciphertext = await encryptText(encryptionKey, text, name);
			const entry: StoredEntry = { firstChunk: ciphertext.slice(0, CHUNK_LENGTH), remainingChunkKeys: [] };
			for (const offset of range(CHUNK_LENGTH, ciphertext.length, CHUNK_LENGTH)) {
				const chunkKey = `${CHUNK_PREFIX}${name}#${createId()}`;
				await storage.setItem(chunkKey, ciphertext.slice(offset, offset + CHUNK_LENGTH));
				entry.remainingChunkKeys.push(chunkKey);
			}
			await storage.setItem(ENTRY_PREFIX + name, JSON.stringify(entry));
			await removeKeys(
				storage,
				(key) => key.startsWith(`${CHUNK_PREFIX}${name}#`) && !entry.remainingChunkKeys.includes(key),
			);
		},

		deleteText: (name) =>
			removeKeys(storage, (key) => key === ENTRY_PREFIX + name || key.startsWith(`${CHUNK_PREFIX}${name}#`)),

		async listNames() {
			const keys = await storage.getAllKeys();
			return keys.filter((key) => key.startsWith(ENTRY_PREFIX)).map((key) => key.slice(ENTRY_PREFIX.length));
		},
	};
}
