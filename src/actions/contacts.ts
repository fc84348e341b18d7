import { MAX_CONTACT_MATCH_NUMBERS } from "@tern/protocol/limits";
import type { ContactMatch, UserProfile } from "@tern/protocol/users";
import { chunk } from "es-toolkit/array/chunk";
import { uniq } from "es-toolkit/array/uniq";
import { uniqBy } from "es-toolkit/array/uniqBy";
import { t } from "i18next";
import type { AppClient } from "@/src/client";
import type { DeviceContact } from "@/src/services/contacts/types";
import type { PermissionStatus } from "@/src/services/permission";

/** Matching has a daily budget, so the same numbers are not sent again within this time. */
const MATCH_CACHE_MS = 6 * 60 * 60_000;
const COMPARED_DIGIT_COUNT = 8;

export interface ContactList {
	permission: PermissionStatus;
	registeredContacts: { contactName: string; user: UserProfile }[];
	unregisteredContacts: DeviceContact[];
}

function matchPhoneNumbers(client: AppClient, phoneNumbers: string[]): Promise<ContactMatch[]> {
	return client.queryClient.fetchQuery({
		queryKey: ["contact-matches", phoneNumbers],
		// Proportional to the cost: a small address book can afford to be matched again much sooner.
		staleTime: (MATCH_CACHE_MS * phoneNumbers.length) / MAX_CONTACT_MATCH_NUMBERS,
		gcTime: MATCH_CACHE_MS,
		queryFn: async () =>
			(await client.api.post<{ matches: ContactMatch[] }>("/contacts/match", { phoneNumbers })).data.matches,
	});
}

/** The server never matches the caller. The last digits are the same in a national and an international spelling. */
function isOwnNumber({ stores }: AppClient, phoneNumber: string): boolean {
	const { phoneE164 } = stores.currentUser.get();
	return phoneE164 !== null && phoneNumber.replace(/\D/g, "").endsWith(phoneE164.slice(-COMPARED_DIGIT_COUNT));
}

/** Sorts the address book into people on Tern and people to invite. Never prompts for permission. */
export async function loadContactList(client: AppClient): Promise<ContactList> {
	const permission = await client.services.contacts.getPermission();
	const contacts = permission === "granted" ? await client.services.contacts.listContacts() : [];
	const usersByPhoneNumber = new Map<string, UserProfile>();
	for (const batch of chunk(uniq(contacts.flatMap((contact) => contact.phoneNumbers)), MAX_CONTACT_MATCH_NUMBERS)) {
		for (const { phoneNumbers, user } of await matchPhoneNumbers(client, batch)) {
			for (const phoneNumber of phoneNumbers) usersByPhoneNumber.set(phoneNumber, user);
		}
	}

	const { compare } = new Intl.Collator();
	const sortedContacts = [...contacts].sort((first, second) => compare(first.name, second.name));
	const registeredContacts = sortedContacts.flatMap(({ name, phoneNumbers }) =>
		phoneNumbers
			.flatMap((phoneNumber) => usersByPhoneNumber.get(phoneNumber) ?? [])
			.map((user) => ({ contactName: name, user })),
	);
	return {
		permission,
		registeredContacts: uniqBy(registeredContacts, ({ user }) => user.id),
		unregisteredContacts: sortedContacts.filter(
			({ phoneNumbers }) =>
				!phoneNumbers.some((number) => usersByPhoneNumber.has(number) || isOwnNumber(client, number)),
		),
	};
}

export async function requestContactsAccess(client: AppClient): Promise<void> {
	await client.services.contacts.requestPermission();
	await client.queryClient.invalidateQueries({ queryKey: ["contacts"] });
}

export function dismissContactsPrompt(client: AppClient): void {
	client.stores.isContactsPromptPending.set(false);
}

export function shareInviteLink({ api, services, stores }: AppClient): Promise<void> {
	const url = api.getUri({ url: `/invite/${stores.currentUser.get().username}` });
	return services.system.shareText(t("contacts.inviteText", { url }));
}
