import { z } from "zod";

/** NUL and unpaired surrogates, neither of which PostgreSQL can store. */
const UNSTORABLE_CHARACTER = /[\0\p{Surrogate}]/u;
const VISIBLE_CHARACTER = /[^\s\p{Cc}\p{Default_Ignorable_Code_Point}]/u;
/** Latin, Greek and Cyrillic accents, Hebrew points and Arabic vowel marks. */
const OPTIONAL_DIACRITICS = /[\u0300-\u036f]|[\u0591-\u05c7]|[\u064b-\u065f]/g;
/** Code points of zero in the Arabic-Indic, Persian, Devanagari, Bengali and Thai digit blocks. */
const ZERO_CODE_POINTS = [0x660, 0x6f0, 0x966, 0x9e6, 0xe50];

/** Lower case, because ids are also compared as strings, in room names and store keys. */
export const idSchema = z.uuid().toLowerCase();

/** User-written text that may be empty, without surrounding white space. */
export function createTextSchema(maxLength: number): z.ZodString {
	return z
		.string()
		.trim()
		.max(maxLength, { error: `length exceeds maxLength=${maxLength}`, abort: true })
		.refine((text) => !UNSTORABLE_CHARACTER.test(text), "contains NUL or an unpaired surrogate");
}

/** User-written text with at least one visible character. */
export function createRequiredTextSchema(maxLength: number): z.ZodString {
	return createTextSchema(maxLength).refine(hasVisibleCharacter, "has no visible character");
}

/** A name or title: required text on one line, in NFC form. */
export function createNameSchema(maxLength: number): z.ZodString {
	return createRequiredTextSchema(maxLength).overwrite((text) => text.normalize("NFC").replace(/\s+/g, " "));
}

export function hasVisibleCharacter(text: string): boolean {
	return VISIBLE_CHARACTER.test(text);
}

/** Folds letter case, accents and Unicode forms, so that "INÊS" and "ines" compare equal. */
export function normalizeSearchText(text: string): string {
	return text
		.normalize("NFKD")
		.toUpperCase()
		.toLowerCase()
		.replace(OPTIONAL_DIACRITICS, "")
		.replaceAll("ς", "σ")
		.replace(/[‘’]/g, "'")
		.replace(/\s+/g, " ")
		.normalize("NFC")
		.trim();
}

/** Undoes what keyboards and pasting add: full-width forms, direction marks, local digits and outer spaces. */
export function normalizeTypedText(text: string): string {
	return text
		.normalize("NFKC")
		.replace(/\p{Cf}/gu, "")
		.replace(/\p{Nd}/gu, convertToAsciiDigit)
		.trim();
}

function convertToAsciiDigit(digit: string): string {
	const codePoint = digit.charCodeAt(0);
	const zeroCodePoint = ZERO_CODE_POINTS.find((zero) => codePoint >= zero && codePoint <= zero + 9);
	return zeroCodePoint ? String(codePoint - zeroCodePoint) : digit;
}
