import { isSupportedCountry, parsePhoneNumberFromString } from "libphonenumber-js/min";
import { z } from "zod";
import { normalizeTypedText } from "./text";

/** A lower-case email address or an E.164 phone number. */
export interface Identifier {
	kind: "email" | "phone";
	value: string;
}

const emailSchema = z
	.email({ pattern: z.regexes.unicodeEmail })
	.regex(/^[^\p{C},;<>()]+$/u)
	.regex(/@.+\.\p{L}{2,}$/u);

/** Returns the E.164 form. `regionCode` interprets a number that has no country code. */
export function parsePhoneNumber(text: string, regionCode?: string | null): string | undefined {
	const defaultCountry = regionCode && isSupportedCountry(regionCode) ? regionCode : undefined;
	const phoneNumber = parsePhoneNumberFromString(normalizeTypedText(text), defaultCountry);
	return phoneNumber?.isPossible() ? phoneNumber.number : undefined;
}

export function parseIdentifier(text: string, regionCode?: string | null): Identifier | undefined {
	if (text.includes("@")) {
		const email = emailSchema.safeParse(normalizeTypedText(text).toLowerCase());
		return email.success ? { kind: "email", value: email.data } : undefined;
	}
	const phoneE164 = parsePhoneNumber(text, regionCode);
	return phoneE164 ? { kind: "phone", value: phoneE164 } : undefined;
}

/**
 * Returns every E.164 spelling of one line. An Argentine mobile number has a 9 after the
 * country code that people often omit, and the digits alone do not show that it is mobile.
 */
export function listPhoneNumberForms(phoneE164: string): string[] {
	const nationalNumber = /^\+549?(\d{10})$/.exec(phoneE164)?.[1];
	return nationalNumber ? [`+549${nationalNumber}`, `+54${nationalNumber}`] : [phoneE164];
}

export function getPhoneRegionCode(phoneE164: string): string | undefined {
	return parsePhoneNumberFromString(phoneE164)?.country;
}

/** Groups the digits of a phone number. An email address is returned as it is. */
export function formatIdentifier(value: string): string {
	return parsePhoneNumberFromString(value, { extract: false })?.formatInternational() ?? value;
}
