import { ApiError } from "@tern/protocol/errors";
import type { UpdateUserInput, User, UserProfile } from "@tern/protocol/users";
import { type Database, queryOptionalRow, queryRow, queryRows } from "../core/database";

const MAX_SEARCH_RESULTS = 20;

/** The columns of a `UserProfile`, from the table `users`. */
export const PROFILE_COLUMNS = `users.id, users.display_name AS "displayName", users.username, users.avatar_url AS "avatarUrl"`;

/** The `UserProfile` of the enclosing query's `user_id`, as JSON. */
export const PROFILE_JSON = `(SELECT to_json(profile) FROM (SELECT ${PROFILE_COLUMNS} FROM users WHERE users.id = user_id) profile)`;

const USER_COLUMNS = `${PROFILE_COLUMNS},
	email,
	email_confirmed AS "emailConfirmed",
	phone_e164 AS "phoneE164",
	region_code AS "regionCode",
	language_preference AS "languagePreference",
	system_language AS "systemLanguage",
	time_zone AS "timeZone",
	plan,
	(SELECT team_id FROM team_members WHERE user_id = users.id) AS "teamId",
	assistant_consent AS "assistantConsent",
	read_receipts AS "readReceipts",
	group_add_policy AS "groupAddPolicy",
	show_last_seen AS "showLastSeen",
	share_availability AS "shareAvailability",
	created_at AS "createdAt",
	deleted_at AS "deletedAt"`;

export function getUser(database: Database, userId: string): Promise<User> {
	return queryRow(database, `SELECT ${USER_COLUMNS} FROM users WHERE id = $1`, [userId]);
}

export function findProfile(database: Database, userId: string): Promise<UserProfile | undefined> {
	return queryOptionalRow(database, `SELECT ${PROFILE_COLUMNS} FROM users WHERE id = $1 AND deleted_at IS NULL`, [
		userId,
	]);
}

export async function requireProfile(database: Database, userId: string): Promise<UserProfile> {
	const profile = await findProfile(database, userId);
	if (!profile) throw new ApiError("not_found", `userId=${userId} does not exist`);
	return profile;
}

/** Omits unknown and deleted users. */
export function listProfiles(database: Database, userIds: string[]): Promise<UserProfile[]> {
	return queryRows(database, `SELECT ${PROFILE_COLUMNS} FROM users WHERE id = ANY($1) AND deleted_at IS NULL`, [
		userIds,
	]);
}

/** A field that is absent from `changes` keeps its value. */
export function updateUserRow(database: Database, userId: string, changes: UpdateUserInput): Promise<User> {
	return queryRow(
		database,
		`UPDATE users SET
			display_name = coalesce(changes->>'displayName', display_name),
			username = coalesce(changes->>'username', username),
			assistant_consent = coalesce((changes->'assistantConsent')::boolean, assistant_consent),
			read_receipts = coalesce((changes->'readReceipts')::boolean, read_receipts),
			group_add_policy = coalesce(changes->>'groupAddPolicy', group_add_policy),
			show_last_seen = coalesce((changes->'showLastSeen')::boolean, show_last_seen),
			share_availability = coalesce((changes->'shareAvailability')::boolean, share_availability),
			language_preference = coalesce(changes->>'languagePreference', language_preference),
			system_language = coalesce(changes->>'systemLanguage', system_language),
			time_zone = coalesce(changes->>'timeZone', time_zone)
		FROM CAST($2 AS jsonb) changes
		WHERE id = $1
		RETURNING ${USER_COLUMNS}`,
		[userId, changes],
	);
}

export function searchProfiles(database: Database, viewerId: string, usernamePrefix: string): Promise<UserProfile[]> {
	return queryRows(
		database,
		`SELECT ${PROFILE_COLUMNS} FROM users
		WHERE starts_with(username, $2) AND id <> $1 AND deleted_at IS NULL
		ORDER BY username LIMIT $3`,
		[viewerId, usernamePrefix, MAX_SEARCH_RESULTS],
	);
}
