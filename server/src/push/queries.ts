import type { Language } from "@tern/protocol/languages";
import { DEFAULT_NOTIFICATION_SETTINGS, type NotificationSettings, type PushToken } from "@tern/protocol/push";
import { type Database, queryRows } from "../core/database";

export interface PushTarget extends PushToken {
	userId: string;
	sessionId: string;
	settings: NotificationSettings;
	language: Language;
}

/** Replaces the session's previous token of that kind, and takes the token from any other session. */
export async function upsertPushToken(
	database: Database,
	sessionId: string,
	{ kind, token }: PushToken,
	now: Date,
): Promise<void> {
	await database.query(
		`WITH previous_token AS (DELETE FROM push_tokens WHERE session_id = $1 AND kind = $2 AND token <> $3)
		INSERT INTO push_tokens (session_id, kind, token, registered_at) VALUES ($1, $2, $3, $4)
		ON CONFLICT (kind, token) DO UPDATE SET session_id = $1, registered_at = $4`,
		[sessionId, kind, token, now],
	);
}

/** Keeps a token that was registered again after `unregisteredAt`. */
export async function deletePushToken(
	database: Database,
	{ kind, token }: PushToken,
	unregisteredAt: Date,
): Promise<void> {
	await database.query("DELETE FROM push_tokens WHERE kind = $1 AND token = $2 AND registered_at <= $3", [
		kind,
		token,
		unregisteredAt,
	]);
}

export function listPushTargets(database: Database, userIds: string[]): Promise<PushTarget[]> {
	return queryRows(
		database,
		`SELECT user_id AS "userId", session_id AS "sessionId", kind, token, language,
			coalesce(notification_settings, $2) AS settings
		FROM sessions JOIN push_tokens ON session_id = sessions.id JOIN users ON users.id = user_id
		WHERE user_id = ANY($1)`,
		[userIds, DEFAULT_NOTIFICATION_SETTINGS],
	);
}

export async function updateNotificationSettings(
	database: Database,
	sessionId: string,
	settings: NotificationSettings,
): Promise<void> {
	await database.query("UPDATE sessions SET notification_settings = $2 WHERE id = $1", [sessionId, settings]);
}
