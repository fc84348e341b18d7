import type { TeamActivityDay } from "@tern/protocol/teams";
import { type Database, queryIds, queryRows } from "../core/database";
import { listZonedDates, parseZonedTime } from "../core/zoned-time";

export function listPaidTeamIds(database: Database): Promise<string[]> {
	return queryIds(database, "SELECT id FROM teams WHERE count_paid_seats(admin_id) > 0", []);
}

/**
 * Counts what the members did since the previous count, each from the time they joined. It starts one bucket early,
 * to include rows that were uncommitted then. A stored total never falls, so it outlives the rows that it counted.
 *
 * `messages` has no index on time, which would slow every send. Each conversation is instead read backwards by
 * sequence, as far as its last message before `start_at`.
 */
export async function countTeamActivity(database: Database, teamId: string, now: Date): Promise<void> {
	await database.query(
		`WITH members AS (
			SELECT user_id,
				greatest(joined_at, date_bin('15 minutes', activity_counted_at, 'epoch') - interval '15 minutes') AS start_at
			FROM team_members JOIN teams ON teams.id = team_id
			WHERE team_id = $1
		), sent_messages AS (
			SELECT recent.created_at AS occurred_at
			FROM members JOIN memberships USING (user_id), LATERAL (
				SELECT sender_id, kind, created_at FROM messages
				WHERE conversation_id = memberships.conversation_id AND sequence > coalesce((
					SELECT sequence FROM messages
					WHERE conversation_id = memberships.conversation_id AND created_at < members.start_at
					ORDER BY sequence DESC LIMIT 1
				), 0)
				ORDER BY sequence
			) recent
			WHERE recent.sender_id = members.user_id AND recent.kind <> 'system'
		), ended_calls AS (
			SELECT ended_at AS occurred_at,
				extract(epoch FROM max(left_at) - greatest(min(joined_at), answered_at)) AS seconds
			FROM members JOIN call_participants USING (user_id) JOIN calls ON calls.id = call_id
			WHERE ended_at >= members.start_at AND left_at > answered_at
			GROUP BY calls.id
		), held_meetings AS (
			SELECT started_at AS occurred_at
			FROM members JOIN meetings ON host_id = members.user_id
			WHERE started_at >= members.start_at
		), events (occurred_at, message_count, call_seconds, meeting_count) AS (
			SELECT occurred_at, 1, 0, 0 FROM sent_messages
			UNION ALL SELECT occurred_at, 0, seconds, 0 FROM ended_calls
			UNION ALL SELECT occurred_at, 0, 0, 1 FROM held_meetings
		), stored_totals AS (
			INSERT INTO team_activity (team_id, bucket_start, message_count, call_seconds, meeting_count)
			SELECT $1, date_bin('15 minutes', occurred_at, 'epoch') AS bucket_start,
				sum(message_count), sum(call_seconds), sum(meeting_count)
			FROM events GROUP BY bucket_start
			ON CONFLICT (team_id, bucket_start) DO UPDATE SET
				message_count = greatest(team_activity.message_count, excluded.message_count),
				call_seconds = greatest(team_activity.call_seconds, excluded.call_seconds),
				meeting_count = greatest(team_activity.meeting_count, excluded.meeting_count)
		)
		UPDATE teams SET activity_counted_at = $2 WHERE id = $1`,
		[teamId, now],
	);
}

/** The last `dayCount` days in `timeZone`, oldest first, including days without activity. */
export function listActivityDays(
	database: Database,
	teamId: string,
	{ now, timeZone, dayCount }: { now: Date; timeZone: string; dayCount: number },
): Promise<TeamActivityDay[]> {
	// The bounds are computed here, because PostgreSQL does not know every time zone name that a phone reports.
	const dates = listZonedDates(now.toISOString(), timeZone, dayCount, 1 - dayCount);
	return queryRows(
		database,
		`WITH days AS (
			SELECT *, lead(start_at, 1, 'infinity') OVER (ORDER BY date) AS end_at
			FROM unnest($2::text[], $3::timestamptz[]) AS day (date, start_at)
		)
		SELECT date,
			coalesce(sum(message_count), 0) AS "messageCount",
			round(coalesce(sum(call_seconds), 0) / 60.0)::integer AS "callMinutes",
			coalesce(sum(meeting_count), 0) AS "meetingCount"
		FROM days LEFT JOIN team_activity ON team_id = $1 AND bucket_start >= start_at AND bucket_start < end_at
		GROUP BY date ORDER BY date`,
		[teamId, dates, dates.map((date) => parseZonedTime(date, timeZone))],
	);
}

export async function deleteActivityBefore(database: Database, time: Date): Promise<void> {
	await database.query("DELETE FROM team_activity WHERE bucket_start < $1", [time]);
}
