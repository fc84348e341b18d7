import { type Database, queryIds, queryOptionalRow, queryRows } from "../../core/database";

export interface Segment {
	id: number;
	startedAt: string;
	endedAt: string;
	/** Null until the segment is composed. */
	durationMs: number | null;
}

/** Both times count from the start of a segment. `startMs` is negative for a share that began earlier. */
export interface ScreenShare {
	userId: string;
	startMs: number;
	endMs: number;
}

export async function markRecording(
	database: Database,
	meetingId: string,
	hasSummary: boolean,
	now: Date,
): Promise<void> {
	await database.query(
		`UPDATE meetings SET recording_started_at = $3, recording_state = 'processing',
			summary_state = CASE WHEN $2 THEN 'processing' END
		WHERE id = $1`,
		[meetingId, hasSummary, now],
	);
}

export async function markRecordingStopped(database: Database, meetingId: string): Promise<void> {
	await database.query("UPDATE meetings SET recording_started_at = NULL WHERE id = $1", [meetingId]);
}

export async function insertSegment(database: Database, meetingId: string, now: Date): Promise<void> {
	await database.query("INSERT INTO meeting_segments (meeting_id, started_at) VALUES ($1, $2)", [meetingId, now]);
}

/** A meeting has an open segment exactly while it is being recorded. */
export function findOpenSegment(
	database: Database,
	meetingId: string,
): Promise<Pick<Segment, "id" | "startedAt"> | undefined> {
	return queryOptionalRow(
		database,
		`SELECT id, started_at AS "startedAt" FROM meeting_segments WHERE meeting_id = $1 AND ended_at IS NULL`,
		[meetingId],
	);
}

export async function markSegmentClosed(database: Database, segmentId: number, now: Date): Promise<void> {
	await database.query("UPDATE meeting_segments SET ended_at = $2 WHERE id = $1", [segmentId, now]);
}

export async function markSegmentComposed(database: Database, segmentId: number, durationMs: number): Promise<void> {
	await database.query("UPDATE meeting_segments SET duration_ms = $2 WHERE id = $1", [segmentId, durationMs]);
}

export function listClosedSegments(database: Database, meetingId: string): Promise<Segment[]> {
	return queryRows(
		database,
		`SELECT id, started_at AS "startedAt", ended_at AS "endedAt", duration_ms AS "durationMs"
		FROM meeting_segments WHERE meeting_id = $1 AND ended_at IS NOT NULL ORDER BY id`,
		[meetingId],
	);
}

export async function deleteSegments(database: Database, meetingId: string): Promise<void> {
	await database.query(
		`WITH feeds AS (DELETE FROM meeting_feeds WHERE meeting_id = $1)
		DELETE FROM meeting_segments WHERE meeting_id = $1`,
		[meetingId],
	);
}

export async function getUserIdsByFeedId(database: Database, meetingId: string): Promise<Map<string, string>> {
	const sql = "SELECT feed_id, user_id FROM meeting_feeds WHERE meeting_id = $1";
	const rows = await queryRows<{ feed_id: string; user_id: string }>(database, sql, [meetingId]);
	return new Map(rows.map((row) => [row.feed_id, row.user_id]));
}

export function listScreenShares(database: Database, meetingId: string, segment: Segment): Promise<ScreenShare[]> {
	return queryRows(
		database,
		`SELECT user_id AS "userId",
			(extract(epoch FROM started_at - $2::timestamptz) * 1000)::bigint AS "startMs",
			(extract(epoch FROM coalesce(ended_at, $3::timestamptz + interval '1 hour') - $2) * 1000)::bigint AS "endMs"
		FROM meeting_screen_shares WHERE meeting_id = $1 AND started_at < $3 AND coalesce(ended_at, $3) > $2
		ORDER BY started_at`,
		[meetingId, segment.startedAt, segment.endedAt],
	);
}

/** The state stays "processing" when the host has recorded more since `lastSegmentId`. */
export async function saveRecording(
	database: Database,
	meetingId: string,
	mediaId: string,
	lastSegmentId: number,
): Promise<void> {
	await database.query(
		`UPDATE meetings SET recording_media_id = $2, recording_state = CASE
			-- The subquery misses the segment of a recording that starts while this statement waits for the row.
			WHEN recording_started_at IS NOT NULL THEN 'processing'
			WHEN EXISTS (SELECT FROM meeting_segments WHERE meeting_id = $1 AND id > $3) THEN 'processing'
			ELSE 'ready'
		END
		WHERE id = $1`,
		[meetingId, mediaId, lastSegmentId],
	);
}

/** A live meeting keeps being retried. The summary fails too if some of the speech was never extracted. */
export async function markRecordingFailed(database: Database, meetingId: string): Promise<void> {
	await database.query(
		`UPDATE meetings SET recording_state = 'failed', summary_state = CASE
			WHEN summary_state = 'processing' AND EXISTS (SELECT FROM meeting_segments WHERE meeting_id = $1 AND duration_ms IS NULL)
			THEN 'failed' ELSE summary_state
		END
		WHERE id = $1 AND state = 'ended' AND recording_state = 'processing'`,
		[meetingId],
	);
}

export async function resetFailedStates(database: Database, meetingId: string): Promise<void> {
	await database.query(
		`UPDATE meetings SET recording_state = replace(recording_state, 'failed', 'processing'),
			summary_state = replace(summary_state, 'failed', 'processing')
		WHERE id = $1`,
		[meetingId],
	);
}

export function listUnfinishedMeetingIds(database: Database): Promise<string[]> {
	return queryIds(
		database,
		`SELECT id FROM meetings WHERE summary_state = 'processing'
		UNION
		SELECT meeting_id FROM meeting_segments JOIN meetings ON meetings.id = meeting_id WHERE recording_state <> 'failed'`,
		[],
	);
}
