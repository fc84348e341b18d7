import { listPhoneNumberForms, parsePhoneNumber } from "@tern/protocol/identifiers";
import type { ContactMatch } from "@tern/protocol/users";
import type { ServerContext } from "../context";
import { getUser } from "../users/queries";
import { findProfilesByPhoneNumber } from "./queries";

/** Returns one match per registered user. Skips entries that are not phone numbers, and stores nothing. */
export async function matchContacts(
	context: ServerContext,
	userId: string,
	phoneNumbers: string[],
): Promise<ContactMatch[]> {
	if (phoneNumbers.length === 0) return [];
	await context.rateLimiter.consumePoints("contactNumbersPerUser", userId, phoneNumbers.length);
	const { regionCode } = await getUser(context.database, userId);

	const spellingsByE164 = new Map<string, string[]>();
	for (const spelling of new Set(phoneNumbers)) {
		const phoneE164 = parsePhoneNumber(spelling, regionCode);
		for (const form of phoneE164 ? listPhoneNumberForms(phoneE164) : []) {
			spellingsByE164.set(form, [...(spellingsByE164.get(form) ?? []), spelling]);
		}
	}

	const profiles = await findProfilesByPhoneNumber(context.database, userId, [...spellingsByE164.keys()]);
	return profiles.map(({ phoneE164, ...user }) => ({ phoneNumbers: spellingsByE164.get(phoneE164) ?? [], user }));
}
