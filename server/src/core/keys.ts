import { createHmac, hkdfSync } from "node:crypto";

/** Derives an independent 256-bit key from `serverSecret` for each `purpose`. */
export function deriveKey(serverSecret: string, purpose: string): Uint8Array {
	return new Uint8Array(hkdfSync("sha256", serverSecret, "tern", purpose, 32));
}

/** A keyed hash, for values with too little entropy for a plain one: codes and phone numbers. */
export function hashWithSecret(serverSecret: string, purpose: string, value: string): string {
	return createHmac("sha256", deriveKey(serverSecret, purpose)).update(value).digest("base64url");
}
