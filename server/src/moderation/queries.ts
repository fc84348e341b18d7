import { type Database, queryOptionalRow, queryRows } from "../core/database";

const MAX_LISTED_REPORTS = 200;

/** Newest first. */
export function listReports(database: Database): Promise<object[]> {
	return queryRows(
		database,
		`SELECT reports.created_at AS "createdAt", reporter.username AS reporter, reported.username AS "reportedUser",
			reported.suspended_at AS "suspendedAt", target_type AS "targetType", reason, details, content
		FROM reports
		JOIN users reporter ON reporter.id = reporter_id
		LEFT JOIN users reported ON reported.id = reported_user_id
		ORDER BY reports.created_at DESC LIMIT $1`,
		[MAX_LISTED_REPORTS],
	);
}

/** Returns the user's id. Throws when no account has `username`. */
export async function updateSuspension(
	database: Database,
	username: string,
	suspendedAt: Date | null,
): Promise<string> {
	const user = await queryOptionalRow<{ id: string }>(
		database,
		"UPDATE users SET suspended_at = $2 WHERE username = $1 AND deleted_at IS NULL RETURNING id",
		[username, suspendedAt],
	);
	if (!user) throw new Error(`No account has username="${username}"`);
	return user.id;
}
