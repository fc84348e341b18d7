import { normalizeTypedText } from "@tern/protocol/text";
import { fromByteArray, toByteArray } from "base64-js";
import { z } from "zod";

/** Returns the 256-bit key as 16 groups of four hexadecimal digits. */
export function formatRecoveryCode(encodedKey: string): string {
	const hex = Array.from(toByteArray(encodedKey), (byte) => byte.toString(16).padStart(2, "0")).join("");
	return hex.toUpperCase().replace(/.{4}(?!$)/g, "$& ");
}

/** Drops separators, and reads the letters that resemble 0 and 1 as those digits. */
function normalizeRecoveryCode(text: string): string {
	return normalizeTypedText(text)
		.toUpperCase()
		.replace(/[\s\p{P}]/gu, "")
		.replace(/O/g, "0")
		.replace(/[IL]/g, "1");
}

/** Parses a typed recovery code into the base64 key. */
export const recoveryCodeSchema = z
	.string()
	.overwrite(normalizeRecoveryCode)
	.regex(/^[0-9A-F]{64}$/)
	.transform((hex) => fromByteArray(Uint8Array.from(hex.match(/../g) ?? [], (pair) => Number.parseInt(pair, 16))));
