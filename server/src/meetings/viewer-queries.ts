import type { MeetingEntry, TimeRange } from "@tern/protocol/agenda";
import { ApiError } from "@tern/protocol/errors";
import type { ListMeetingsInput, Meeting, MeetingPage, MeetingResults } from "@tern/protocol/meetings";
import { type Database, queryOptionalRow, queryRows } from "../core/database";
import { PROFILE_JSON } from "../users/queries";
import { MEETING_COLUMNS } from "./queries";

const PAGE_SIZE = 30;

const HIDDEN_RESULTS: MeetingResults = {
	recordingState: null,
	recordingMediaId: null,
	recordingDurationMs: null,
	summaryState: null,
	summary: null,
	decisions: [],
	actionItems: [],
};

/** The meetings of the viewer `$1`. */
const SELECT_MEETINGS = `
	SELECT ${MEETING_COLUMNS},
		link_code AS "linkCode",
		ARRAY(
			SELECT user_id FROM meeting_viewers WHERE meeting_id = meetings.id AND role = 'invitee' ORDER BY sequence
		) AS "inviteeIds",
		ARRAY(
			SELECT json_build_object('user', ${PROFILE_JSON}, 'role', role, 'response', response, 'hasJoined', has_joined)
			FROM meeting_viewers member WHERE meeting_id = meetings.id ORDER BY sequence
		) AS members,
		ARRAY(
			SELECT ${PROFILE_JSON} FROM meeting_members member
			WHERE meeting_id = meetings.id AND admission = 'waiting' AND host_id = $1 AND NOT is_blocked(host_id, user_id)
			ORDER BY sequence
		) AS "waitingUsers",
		recording_media_id AS "recordingMediaId",
		(SELECT duration_ms FROM media WHERE media.id = recording_media_id) AS "recordingDurationMs",
		summary,
		decisions,
		ARRAY(
			SELECT json_build_object('id', item.id, 'title', item.title, 'ownerId', owner_id, 'deadline', deadline)
			FROM meeting_action_items item WHERE meeting_id = meetings.id ORDER BY sequence
		) AS "actionItems",
		can_open_results AS "canOpenResults"
	FROM meetings JOIN meeting_viewers viewer ON viewer.meeting_id = meetings.id AND viewer.user_id = $1`;

/** Each continues after the meeting `$2`, when it is given. */
const PERIOD_CLAUSES = {
	upcoming: `WHERE ended_at IS NULL AND ($2::uuid IS NULL OR
			(least(started_at, start_at), id) > (SELECT least(started_at, start_at), id FROM meetings WHERE id = $2))
		ORDER BY least(started_at, start_at), id`,
	past: `WHERE ended_at IS NOT NULL AND ($2::uuid IS NULL OR (ended_at, id) < (SELECT ended_at, id FROM meetings WHERE id = $2))
		ORDER BY ended_at DESC, id DESC`,
};

type ViewerRow = Meeting & { canOpenResults: boolean };

function convertViewerRow({ canOpenResults, ...meeting }: ViewerRow): Meeting {
	return canOpenResults ? meeting : { ...meeting, ...HIDDEN_RESULTS };
}

/** The error is the same for a meeting that does not exist. */
export async function requireMeeting(database: Database, viewerId: string, meetingId: string): Promise<Meeting> {
	const row = await queryOptionalRow<ViewerRow>(database, `${SELECT_MEETINGS} WHERE id = $2`, [viewerId, meetingId]);
	if (!row) throw new ApiError("not_found", `meetingId=${meetingId} does not exist`);
	return convertViewerRow(row);
}

export async function getMeetingPage(
	database: Database,
	viewerId: string,
	{ period, afterMeetingId }: ListMeetingsInput,
): Promise<MeetingPage> {
	const sql = `${SELECT_MEETINGS} ${PERIOD_CLAUSES[period]} LIMIT $3`;
	const rows = await queryRows<ViewerRow>(database, sql, [viewerId, afterMeetingId, PAGE_SIZE + 1]);
	return { meetings: rows.slice(0, PAGE_SIZE).map(convertViewerRow), hasMore: rows.length > PAGE_SIZE };
}

/** Omits cancelled meetings and those that the viewer has declined. */
export function listMeetingEntries(database: Database, viewerId: string, range: TimeRange): Promise<MeetingEntry[]> {
	return queryRows(
		database,
		`SELECT 'meeting' AS kind, id, title, start_at AS "startAt", end_at AS "endAt", false AS "isAllDay",
			state, link_code AS "linkCode"
		FROM meetings JOIN meeting_viewers ON meeting_id = id AND user_id = $1,
			LATERAL (SELECT start_at + make_interval(mins => duration_min) AS end_at) span
		WHERE state <> 'cancelled' AND response <> 'declined' AND end_at > $2 AND start_at < $3`,
		[viewerId, range.from, range.to],
	);
}
