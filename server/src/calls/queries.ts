import type { Call, CallPage, CallState, StartCallInput } from "@tern/protocol/calls";
import { ApiError } from "@tern/protocol/errors";
import { type Database, queryOptionalRow, queryRow, queryRows } from "../core/database";
import { PROFILE_JSON } from "../users/queries";

const CALL_PAGE_SIZE = 50;

const CALL_COLUMNS = `
	call.id,
	call.conversation_id AS "conversationId",
	NULL AS "meetingId",
	call.group_title AS "groupTitle",
	call.caller_id AS "callerId",
	call.kind,
	call.state,
	call.version,
	call.started_at AS "startedAt",
	call.answered_at AS "answeredAt",
	call.ended_at AS "endedAt",
	(
		SELECT coalesce(json_agg(participant), '[]') FROM (
			SELECT
				${PROFILE_JSON} AS "user",
				state,
				inviter_id AS "inviterId",
				format_timestamp(joined_at) AS "joinedAt",
				format_timestamp(left_at) AS "leftAt"
			FROM call_participants WHERE call_id = call.id ORDER BY joined_at, user_id
		) participant
	) AS participants`;

export async function requireVisibleCall(database: Database, viewerId: string, callId: string): Promise<Call> {
	const call = await queryOptionalRow<Call>(
		database,
		`SELECT ${CALL_COLUMNS} FROM visible_calls($1) call WHERE id = $2`,
		[viewerId, callId],
	);
	if (!call) throw new ApiError("not_found", `callId=${callId} does not exist`);
	return call;
}

export function listLiveCalls(database: Database, viewerId: string): Promise<Call[]> {
	return queryRows(database, `SELECT ${CALL_COLUMNS} FROM visible_calls($1) call WHERE ended_at IS NULL`, [viewerId]);
}

/** The calls that the viewer made, joined or was rung for, newest first. */
export async function getCallPage(database: Database, viewerId: string, beforeCallId?: string): Promise<CallPage> {
	const rows = await queryRows<Call>(
		database,
		`SELECT ${CALL_COLUMNS} FROM visible_calls($1) call
		JOIN call_participants viewer ON viewer.call_id = call.id AND viewer.user_id = $1
		WHERE viewer.state NOT IN ('ringing', 'joined')
			AND ($2::uuid IS NULL OR (call.started_at, call.id) < (SELECT started_at, id FROM calls WHERE id = $2))
		ORDER BY call.started_at DESC, call.id DESC LIMIT $3`,
		[viewerId, beforeCallId, CALL_PAGE_SIZE + 1],
	);
	return { calls: rows.slice(0, CALL_PAGE_SIZE), hasMore: rows.length > CALL_PAGE_SIZE };
}

export function getCall(database: Database, callId: string): Promise<Call> {
	return queryRow(database, `SELECT ${CALL_COLUMNS} FROM calls call WHERE id = $1`, [callId]);
}

export async function lockCall(database: Database, callId: string): Promise<void> {
	await database.query("SELECT FROM calls WHERE id = $1 FOR NO KEY UPDATE", [callId]);
}

/** Returns the id of the conversation's live call, creating one without participants when there is none. */
export async function upsertLiveCall(
	database: Database,
	callerId: string,
	{ conversationId, kind }: StartCallInput,
	now: Date,
): Promise<string> {
	const { id } = await queryRow<{ id: string }>(
		database,
		`INSERT INTO calls (conversation_id, group_title, caller_id, kind, started_at)
		SELECT id, title, $2, $3, $4 FROM conversations WHERE id = $1
		-- Unlike DO NOTHING, this update locks the existing row and makes RETURNING yield it.
		ON CONFLICT (conversation_id) WHERE ended_at IS NULL DO UPDATE SET version = calls.version
		RETURNING id`,
		[conversationId, callerId, kind, now],
	);
	return id;
}

export function updateCallState(database: Database, callId: string, state: CallState, now: Date): Promise<Call> {
	return queryRow(
		database,
		`UPDATE calls call SET
			state = $2,
			version = version + 1,
			answered_at = coalesce(answered_at, CASE WHEN $2 = 'active' THEN $3::timestamptz END),
			ended_at = CASE WHEN $2 NOT IN ('ringing', 'active') THEN $3::timestamptz END
		WHERE id = $1 RETURNING ${CALL_COLUMNS}`,
		[callId, state, now],
	);
}

export interface LiveCallSummary {
	callId: string;
	hasExpiredRing: boolean;
	/** Ringing or joined participants whom a removal from the group, or a block, has excluded. */
	excludedUserIds: string[];
}

export function listLiveCallSummaries(database: Database, now: Date): Promise<LiveCallSummary[]> {
	return queryRows(
		database,
		`SELECT calls.id AS "callId",
			bool_or(participant.state = 'ringing' AND ring_expires_at <= $1) AS "hasExpiredRing",
			coalesce(
				json_agg(user_id) FILTER (
					WHERE NOT EXISTS (SELECT FROM visible_calls(user_id) WHERE id = call_id)
						OR (is_blocked(user_id, inviter_id) AND (group_title IS NULL OR participant.state = 'ringing'))
				),
				'[]'
			) AS "excludedUserIds"
		FROM calls JOIN call_participants participant ON call_id = calls.id AND participant.state IN ('ringing', 'joined')
		WHERE ended_at IS NULL GROUP BY calls.id`,
		[now],
	);
}
