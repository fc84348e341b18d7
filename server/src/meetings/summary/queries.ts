import type { MeetingSummary, TranscriptLine } from "@tern/protocol/meetings";
import { type Database, queryRows } from "../../core/database";

/** A line without text waits for transcription. Skips the lines of a speaker whose account has been deleted. */
export async function insertTranscriptLines(
	database: Database,
	meetingId: string,
	lines: (Omit<TranscriptLine, "text"> & { text?: string })[],
): Promise<void> {
	await database.query(
		`INSERT INTO meeting_transcript_lines (id, meeting_id, speaker_id, offset_ms, text)
		SELECT id, meeting_id, user_id, "offsetMs", text
		FROM jsonb_to_recordset($2) AS line (id uuid, "speakerId" uuid, "offsetMs" integer, text text)
		JOIN meeting_members ON meeting_id = $1 AND user_id = "speakerId"`,
		[meetingId, JSON.stringify(lines)],
	);
}

/** Checks no access. */
export function listTranscriptLines(database: Database, meetingId: string): Promise<TranscriptLine[]> {
	return queryRows(
		database,
		`SELECT id, speaker_id AS "speakerId", offset_ms AS "offsetMs", text FROM meeting_transcript_lines
		WHERE meeting_id = $1 AND text <> '' ORDER BY offset_ms, id`,
		[meetingId],
	);
}

export async function saveSummary(database: Database, meetingId: string, result: MeetingSummary): Promise<void> {
	await database.query(
		`WITH meeting AS (
			UPDATE meetings SET summary_state = 'ready', summary = $2, decisions = $3
			WHERE id = $1 AND summary_state = 'processing' RETURNING id
		)
		INSERT INTO meeting_action_items (id, meeting_id, title, owner_id, deadline)
		SELECT item.id, meeting.id, title,
			(SELECT user_id FROM meeting_members WHERE meeting_id = meeting.id AND user_id = "ownerId"), deadline
		FROM meeting, jsonb_to_recordset($4) AS item (id uuid, title text, "ownerId" uuid, deadline date)`,
		[meetingId, result.summary, result.decisions, JSON.stringify(result.actionItems)],
	);
}

/** Does nothing until the meeting has ended. */
export async function markSummaryMissing(
	database: Database,
	meetingId: string,
	state: "failed" | "no_speech" | "unavailable",
): Promise<void> {
	await database.query(
		"UPDATE meetings SET summary_state = $2 WHERE id = $1 AND state = 'ended' AND summary_state = 'processing'",
		[meetingId, state],
	);
}

export function listPendingLines(
	database: Database,
	meetingId: string,
): Promise<Pick<TranscriptLine, "id" | "speakerId">[]> {
	return queryRows(
		database,
		`SELECT id, speaker_id AS "speakerId" FROM meeting_transcript_lines WHERE meeting_id = $1 AND text IS NULL ORDER BY offset_ms`,
		[meetingId],
	);
}

export async function updateLineText(database: Database, lineId: string, text: string): Promise<void> {
	await database.query("UPDATE meeting_transcript_lines SET text = $2 WHERE id = $1", [lineId, text]);
}

export async function hasUncomposedSegment(database: Database, meetingId: string): Promise<boolean> {
	const sql = "SELECT FROM meeting_segments WHERE meeting_id = $1 AND duration_ms IS NULL LIMIT 1";
	return (await database.query(sql, [meetingId])).rowCount === 1;
}
