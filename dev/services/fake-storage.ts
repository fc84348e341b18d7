import type { KeyValueStorage, SecureStorage } from "@/src/services/storage/types";

const MAX_READABLE_LENGTH = 2_000_000;

/** `entries` is a plain object, or a browser tab's `sessionStorage`. Like Android, it cannot read back a value over 2 MB. */
export function createFakeStorage(entries: Record<string, string>): KeyValueStorage & SecureStorage {
	return {
		async getItem(key) {
			const value = entries[key] ?? null;
			if (value && value.length > MAX_READABLE_LENGTH) throw new Error("Row too big to fit into CursorWindow");
			return value;
		},
		async setItem(key, value) {
			entries[key] = value;
		},
		async removeItem(key) {
			delete entries[key];
		},
		async multiRemove(keys) {
			for (const key of keys) delete entries[key];
		},
		getAllKeys: async () => Object.keys(entries),
	};
}
