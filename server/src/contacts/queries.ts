import type { UserProfile } from "@tern/protocol/users";
import { type Database, queryRows } from "../core/database";
import { PROFILE_COLUMNS } from "../users/queries";

export function findProfilesByPhoneNumber(
	database: Database,
	viewerId: string,
	phoneNumbers: string[],
): Promise<(UserProfile & { phoneE164: string })[]> {
	return queryRows(
		database,
		`SELECT ${PROFILE_COLUMNS}, phone_e164 AS "phoneE164" FROM users WHERE phone_e164 = ANY($2) AND id <> $1`,
		[viewerId, phoneNumbers],
	);
}
