/** Small secrets in the keychain. A missing key gives null; any other failure throws. */
export interface SecureStorage {
	getItem(key: string): Promise<string | null>;
	setItem(key: string, value: string): Promise<void>;
	removeItem(key: string): Promise<void>;
}

/** Unencrypted storage. Android cannot read back a value over about 2 MB. */
export interface KeyValueStorage {
	getItem(key: string): Promise<string | null>;
	setItem(key: string, value: string): Promise<void>;
	getAllKeys(): Promise<readonly string[]>;
	multiRemove(keys: readonly string[]): Promise<void>;
}
