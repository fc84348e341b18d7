import { type UseQueryResult, useQuery } from "@tanstack/react-query";
import { normalizeSearchText } from "@tern/protocol/text";
import { isDeletedUser, normalizeUsername, type UserProfile } from "@tern/protocol/users";
import { differenceBy } from "es-toolkit/array/differenceBy";
import { useClient } from "@/contexts/session-context";
import { type ContactList, loadContactList } from "@/src/actions/contacts";
import { getUserSearchQuery } from "@/src/api/user-queries";
import type { DeviceContact } from "@/src/services/contacts/types";
import { useDebouncedQuery } from "./useDebouncedQuery";
import { useRecords } from "./useStore";

export interface PeopleSearch {
	contactsQuery: UseQueryResult<ContactList>;
	usernameQuery: UseQueryResult<UserProfile[]>;
	isSearching: boolean;
	/** The three user lists are disjoint. */
	contactUsers: UserProfile[];
	chatUsers: UserProfile[];
	otherUsers: UserProfile[];
	unregisteredContacts: DeviceContact[];
}

/** Finds people for `query` in the address book, in existing chats and by username on the server. */
export function usePeopleSearch(query: string): PeopleSearch {
	const client = useClient();
	const conversations = useRecords(client.stores.conversations);
	const username = normalizeUsername(query);
	const debouncedUsername = useDebouncedQuery(username);
	const contactsQuery = useQuery({ queryKey: ["contacts"], queryFn: () => loadContactList(client) });
	const usernameQuery = useQuery(getUserSearchQuery(client, debouncedUsername));

	const normalizedQuery = normalizeSearchText(username);
	const matchesQuery = (...names: string[]): boolean =>
		!normalizedQuery || normalizeSearchText(names.join(" ")).includes(normalizedQuery);

	const contactUsers = (contactsQuery.data?.registeredContacts ?? [])
		.filter(({ contactName, user }) => matchesQuery(contactName, user.displayName, user.username))
		.map(({ user }) => user);
	const peers = conversations.flatMap(({ peer }) =>
		peer && !isDeletedUser(peer) && matchesQuery(peer.displayName, peer.username) ? peer : [],
	);
	const foundUsers = (usernameQuery.data ?? []).filter((user) => username && user.username.startsWith(username));

	return {
		contactsQuery,
		usernameQuery,
		isSearching: username !== debouncedUsername || usernameQuery.isLoading || contactsQuery.isLoading,
		contactUsers,
		chatUsers: differenceBy(peers, contactUsers, ({ id }) => id),
		otherUsers: differenceBy(foundUsers, [...contactUsers, ...peers], ({ id }) => id),
		unregisteredContacts: (contactsQuery.data?.unregisteredContacts ?? []).filter(({ name }) => matchesQuery(name)),
	};
}
