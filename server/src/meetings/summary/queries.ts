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
