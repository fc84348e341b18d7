import { ApiError } from "@tern/protocol/errors";
import type { UserProfile } from "@tern/protocol/users";
import { type Database, queryOptionalRow, queryRows } from "../core/database";
import { PROFILE_COLUMNS } from "../users/queries";

/** Throws `blocked` when `userId` has blocked, or is blocked by, any of `otherUserIds`. */
export async function requireNotBlocked(database: Database, userId: string, otherUserIds: string[]): Promise<void> {
	const row = await queryOptionalRow<{ id: string }>(
		database,
		"SELECT id FROM unnest($2::uuid[]) id WHERE is_blocked($1, id) LIMIT 1",
		[userId, otherUserIds],
	);
	if (row) throw new ApiError("blocked", `a block prevents contact with userId=${row.id}`);
}

export async function insertBlock(database: Database, blockerId: string, blockedId: string, now: Date): Promise<void> {
	await database.query(
		"INSERT INTO blocks (blocker_id, blocked_id, created_at) VALUES ($1, $2, $3) ON CONFLICT DO NOTHING",
		[blockerId, blockedId, now],
	);
}

/** Returns whether the block existed. */
export async function deleteBlock(database: Database, blockerId: string, blockedId: string): Promise<boolean> {
	const { rowCount } = await database.query("DELETE FROM blocks WHERE blocker_id = $1 AND blocked_id = $2", [
		blockerId,
		blockedId,
	]);
	return rowCount === 1;
}

export function listBlockedUsers(database: Database, blockerId: string): Promise<UserProfile[]> {
	return queryRows(
		database,
		`SELECT ${PROFILE_COLUMNS} FROM blocks JOIN users ON users.id = blocked_id
		WHERE blocker_id = $1 AND deleted_at IS NULL ORDER BY blocks.created_at DESC`,
		[blockerId],
	);
}
