import { ApiError } from "@tern/protocol/errors";
import type { Admission, MeetingLobby } from "@tern/protocol/meetings";
import { type Database, queryIds, queryOptionalRow, queryRow } from "../../core/database";

/** A block between the viewer and the host gives the same error as an unknown link. */
export async function requireLobby(database: Database, viewerId: string, linkCode: string): Promise<MeetingLobby> {
	const lobby = await queryOptionalRow<MeetingLobby>(
		database,
		`SELECT id, host_id AS "hostId", title, start_at AS "startAt", duration_min AS "durationMin",
			allow_recording AS "allowRecording", state, recording_started_at AS "recordingStartedAt", admission
		FROM meetings LEFT JOIN meeting_members ON meeting_id = id AND user_id = $1
		WHERE link_code = lower($2) AND NOT is_blocked(host_id, $1)`,
		[viewerId, linkCode],
	);
	if (!lobby) throw new ApiError("not_found", "no meeting has this link code");
	return lobby;
}

/** Does nothing for someone who is invited, has asked before or was removed. */
export async function insertJoinRequest(database: Database, meetingId: string, userId: string): Promise<void> {
	await database.query(
		`INSERT INTO meeting_members (meeting_id, user_id, role, response, admission)
		VALUES ($1, $2, 'guest', 'accepted', 'waiting') ON CONFLICT DO NOTHING`,
		[meetingId, userId],
	);
}

export async function deleteJoinRequest(database: Database, meetingId: string, userId: string): Promise<void> {
	await database.query("DELETE FROM meeting_members WHERE meeting_id = $1 AND user_id = $2 AND admission = 'waiting'", [
		meetingId,
		userId,
	]);
}

/** Returns false when `userId` is the host or is not a member. */
export async function updateAdmission(
	database: Database,
	meetingId: string,
	userId: string,
	admission: Admission,
): Promise<boolean> {
	const { rowCount } = await database.query(
		"UPDATE meeting_members SET admission = $3 WHERE meeting_id = $1 AND user_id = $2 AND role <> 'host'",
		[meetingId, userId, admission],
	);
	return rowCount === 1;
}

export async function markJoined(database: Database, meetingId: string, userId: string): Promise<void> {
	await database.query(
		"UPDATE meeting_members SET has_joined = true, response = 'accepted' WHERE meeting_id = $1 AND user_id = $2",
		[meetingId, userId],
	);
}

export function listLiveMeetingIds(database: Database): Promise<string[]> {
	return queryIds(database, "SELECT id FROM meetings WHERE state = 'live'", []);
}

export async function markLive(database: Database, meetingId: string, now: Date, timeLimitAt: Date): Promise<void> {
	await database.query(
		`UPDATE meetings SET state = 'live', started_at = $2, time_limit_at = $3, is_near_time_limit = false WHERE id = $1`,
		[meetingId, now, timeLimitAt],
	);
}

export async function markScheduled(database: Database, meetingId: string): Promise<void> {
	await database.query(
		`WITH attendance AS (UPDATE meeting_members SET has_joined = false WHERE meeting_id = $1)
		UPDATE meetings SET state = 'scheduled', started_at = NULL, time_limit_at = NULL, empty_since = NULL WHERE id = $1`,
		[meetingId],
	);
}

export async function updateTimeLimit(
	database: Database,
	meetingId: string,
	timeLimitAt: Date,
	isNearTimeLimit: boolean,
): Promise<void> {
	await database.query("UPDATE meetings SET time_limit_at = $2, is_near_time_limit = $3 WHERE id = $1", [
		meetingId,
		timeLimitAt,
		isNearTimeLimit,
	]);
}

/** Records since when the room has been empty, and returns that time. */
export async function updateEmptySince(database: Database, meetingId: string, now: Date): Promise<string | null> {
	const { emptySince } = await queryRow<{ emptySince: string | null }>(
		database,
		`UPDATE meetings
		SET empty_since = CASE WHEN NOT EXISTS (SELECT FROM media_room_members WHERE room_id = $1) THEN coalesce(empty_since, $2) END
		WHERE id = $1 RETURNING empty_since AS "emptySince"`,
		[meetingId, now],
	);
	return emptySince;
}

export async function insertScreenShare(
	database: Database,
	meetingId: string,
	userId: string,
	now: Date,
): Promise<void> {
	await database.query("INSERT INTO meeting_screen_shares (meeting_id, user_id, started_at) VALUES ($1, $2, $3)", [
		meetingId,
		userId,
		now,
	]);
}

export async function closeScreenShare(database: Database, meetingId: string, now: Date): Promise<void> {
	await database.query("UPDATE meeting_screen_shares SET ended_at = $2 WHERE meeting_id = $1 AND ended_at IS NULL", [
		meetingId,
		now,
	]);
}
