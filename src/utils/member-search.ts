import type { Member } from "@tern/protocol/members";
import { normalizeSearchText } from "@tern/protocol/text";
import { normalizeUsername } from "@tern/protocol/users";

/** Matches the name or the username, ignoring case, accents and a leading "@". */
export function filterMembers(members: Member[], query: string): Member[] {
	const normalizedQuery = normalizeSearchText(normalizeUsername(query));
	return members.filter(({ displayName, username }) =>
		normalizeSearchText(`${displayName} ${username}`).includes(normalizedQuery),
	);
}
