import { fromByteArray, toByteArray } from "base64-js";
import * as Crypto from "expo-crypto";

export type EncryptionKey = Crypto.AESEncryptionKey;

/** Returns a new AES-256 key in base64. */
export async function generateEncodedKey(): Promise<string> {
	const key = await Crypto.AESEncryptionKey.generate();
	return key.encoded("base64");
}

export function importKey(encodedKey: string): Promise<EncryptionKey> {
	return Crypto.AESEncryptionKey.import(encodedKey, "base64");
}

/** Returns base64 of nonce, AES-GCM ciphertext and tag. It decrypts only with the same `associatedData`. */
export async function encryptText(key: EncryptionKey, plaintext: string, associatedData: string): Promise<string> {
	const encoder = new TextEncoder();
	const result = await Crypto.aesEncryptAsync(encoder.encode(plaintext), key, {
		additionalData: encoder.encode(associatedData),
	});
	return fromByteArray(await result.combined());
}

export async function decryptText(key: EncryptionKey, ciphertext: string, associatedData: string): Promise<string> {
	// On Android, `fromCombined` takes only bytes, although its type also allows base64.
	const input = Crypto.AESSealedData.fromCombined(toByteArray(ciphertext));
	const plaintext = await Crypto.aesDecryptAsync(input, key, {
		additionalData: new TextEncoder().encode(associatedData),
	});
	return new TextDecoder().decode(plaintext);
}
