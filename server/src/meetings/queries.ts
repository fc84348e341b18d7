import type { Meeting, MeetingFields } from "@tern/protocol/meetings";
import { type Database, queryOptionalRow, queryRow, queryRows } from "../core/database";

/** The part of a meeting that does not depend on the viewer. */
export type MeetingRow = Pick<
	Meeting,
	| "id"
	| "hostId"
	| "title"
	| "startAt"
	| "durationMin"
	| "allowRecording"
	| "state"
	| "startedAt"
	| "endedAt"
	| "timeLimitAt"
	| "isNearTimeLimit"
	| "recordingStartedAt"
	| "recordingState"
	| "summaryState"
	| "presenterId"
>;

export const MEETING_COLUMNS = `
	meetings.id, host_id AS "hostId", title, start_at AS "startAt", duration_min AS "durationMin",
	allow_recording AS "allowRecording", state, started_at AS "startedAt", ended_at AS "endedAt",
	time_limit_at AS "timeLimitAt", is_near_time_limit AS "isNearTimeLimit", recording_started_at AS "recordingStartedAt",
	recording_state AS "recordingState", summary_state AS "summaryState",
	(SELECT user_id FROM meeting_screen_shares share WHERE meeting_id = meetings.id AND share.ended_at IS NULL) AS "presenterId"`;

/** Checks no access. */
export function findMeetingRow(database: Database, meetingId: string): Promise<MeetingRow | undefined> {
	return queryOptionalRow(database, `SELECT ${MEETING_COLUMNS} FROM meetings WHERE id = $1`, [meetingId]);
}

/** Every change to a meeting or its room holds this lock. */
export async function lockMeeting(transaction: Database, meetingId: string): Promise<void> {
	await transaction.query("SELECT FROM meetings WHERE id = $1 FOR NO KEY UPDATE", [meetingId]);
}

/** Returns the meeting's id. */
export async function insertMeeting(database: Database, hostId: string, fields: MeetingFields): Promise<string> {
	const { id } = await queryRow<{ id: string }>(
		database,
		`WITH meeting AS (
			INSERT INTO meetings (host_id, title, start_at, duration_min, allow_recording) VALUES ($1, $2, $3, $4, $5) RETURNING id
		)
		INSERT INTO meeting_members (meeting_id, user_id, role, response) SELECT id, $1, 'host', 'accepted' FROM meeting
		RETURNING meeting_id AS id`,
		[hostId, fields.title, fields.startAt, fields.durationMin, fields.allowRecording],
	);
	return id;
}

export async function updateMeetingFields(database: Database, meetingId: string, fields: MeetingFields): Promise<void> {
	await database.query(
		"UPDATE meetings SET title = $2, start_at = $3, duration_min = $4, allow_recording = $5 WHERE id = $1",
		[meetingId, fields.title, fields.startAt, fields.durationMin, fields.allowRecording],
	);
}

/** An abandoned meeting ended when its last participant left. */
export async function markMeetingOver(
	database: Database,
	meetingId: string,
	state: "ended" | "cancelled",
	now: Date,
): Promise<void> {
	const sql = "UPDATE meetings SET state = $2, ended_at = least($3, empty_since, time_limit_at) WHERE id = $1";
	await database.query(sql, [meetingId, state, now]);
}

/** Marks the scheduled meetings that start between `from` and `to` as reminded, and returns those that were not. */
export function claimReminders(database: Database, from: Date, to: Date): Promise<MeetingRow[]> {
	return queryRows(
		database,
		`UPDATE meetings SET reminded_start_at = start_at
		WHERE state = 'scheduled' AND start_at BETWEEN $1 AND $2 AND reminded_start_at IS DISTINCT FROM start_at
		RETURNING ${MEETING_COLUMNS}`,
		[from, to],
	);
}

/** Ends the meetings that never started and were due to end before `cutoff`. */
export function endUnstartedMeetings(database: Database, cutoff: Date): Promise<MeetingRow[]> {
	return queryRows(
		database,
		`UPDATE meetings SET state = 'ended', ended_at = start_at
		WHERE state = 'scheduled' AND start_at < $1 AND start_at + make_interval(mins => duration_min) < $1
		RETURNING ${MEETING_COLUMNS}`,
		[cutoff],
	);
}

export async function deleteMeetingRow(database: Database, meetingId: string): Promise<void> {
	await database.query("DELETE FROM meetings WHERE id = $1", [meetingId]);
}
