import type { User } from "@tern/protocol/users";
import { type Database, queryRows } from "../core/database";

export type Attendee = Pick<User, "id" | "timeZone">;

/** Those of `userIds` who opted in, and who share a group with `hostId` or have written to them directly. */
export function listSharingUsers(database: Database, hostId: string, userIds: string[]): Promise<Attendee[]> {
	return queryRows(
		database,
		`SELECT id, time_zone AS "timeZone" FROM users
		WHERE id = ANY($2) AND id <> $1 AND share_availability AND deleted_at IS NULL AND NOT is_blocked($1, id)
			AND EXISTS (
				SELECT FROM memberships invitee
				JOIN memberships host USING (conversation_id)
				JOIN conversations ON conversations.id = conversation_id
				WHERE invitee.user_id = users.id AND host.user_id = $1
					AND (type = 'group' OR (type = 'direct' AND invitee.has_posted))
			)`,
		[hostId, userIds],
	);
}
