import { MAX_CALL_PARTICIPANTS, RING_TIMEOUT_SECONDS } from "@tern/protocol/calls";
import { addSeconds } from "../core/clock";
import { type Database, queryIds } from "../core/database";

/** A group too large for one call rings nobody: its members join from the chat, or are added one by one. */
export function listMemberIdsToRing(database: Database, conversationId: string, callerId: string): Promise<string[]> {
	return queryIds(
		database,
		`SELECT user_id AS id FROM memberships JOIN conversations ON conversations.id = conversation_id
		WHERE conversation_id = $1 AND user_id <> $2 AND NOT is_blocked($2, user_id) AND (type = 'direct' OR NOT muted)
			AND (SELECT count(*) FROM memberships WHERE conversation_id = $1) <= $3`,
		[conversationId, callerId, MAX_CALL_PARTICIPANTS],
	);
}

/** A user who is in any media room, or is being rung for another call, is recorded as busy instead. */
export async function markRinging(
	database: Database,
	callId: string,
	inviterId: string,
	userIds: string[],
	now: Date,
): Promise<void> {
	await database.query(
		`INSERT INTO call_participants (call_id, user_id, state, inviter_id, ring_expires_at)
		SELECT $1, id, CASE
			WHEN EXISTS (SELECT FROM media_room_members WHERE user_id = id) THEN 'busy'
			WHEN EXISTS (SELECT FROM call_participants WHERE user_id = id AND state = 'ringing') THEN 'busy'
			ELSE 'ringing'
		END, $2, $4
		FROM unnest($3::uuid[]) id
		ON CONFLICT (call_id, user_id) DO UPDATE SET state = excluded.state, inviter_id = $2, ring_expires_at = $4`,
		[callId, inviterId, userIds, addSeconds(now, RING_TIMEOUT_SECONDS)],
	);
}

export async function markJoined(database: Database, callId: string, userId: string, now: Date): Promise<void> {
	await database.query(
		`INSERT INTO call_participants (call_id, user_id, state, joined_at) VALUES ($1, $2, 'joined', $3)
		ON CONFLICT (call_id, user_id) DO UPDATE
		SET state = 'joined', joined_at = coalesce(call_participants.joined_at, $3), left_at = NULL`,
		[callId, userId, now],
	);
}

/** Does nothing once the user has answered on any device. */
export async function markDeclined(database: Database, callId: string, userId: string): Promise<void> {
	await database.query(
		"UPDATE call_participants SET state = 'declined' WHERE call_id = $1 AND user_id = $2 AND state = 'ringing'",
		[callId, userId],
	);
}

/** A joined participant has left; a ringing one has missed the call. */
export async function markDeparted(database: Database, callId: string, userIds: string[], now: Date): Promise<void> {
	await database.query(
		`UPDATE call_participants SET
			state = CASE state WHEN 'joined' THEN 'left' ELSE 'missed' END,
			left_at = CASE state WHEN 'joined' THEN $3 ELSE left_at END
		WHERE call_id = $1 AND user_id = ANY($2) AND state IN ('ringing', 'joined')`,
		[callId, userIds, now],
	);
}

export async function expireRings(database: Database, callId: string, now: Date): Promise<void> {
	await database.query(
		"UPDATE call_participants SET state = 'missed' WHERE call_id = $1 AND state = 'ringing' AND ring_expires_at <= $2",
		[callId, now],
	);
}

/** The participants who have blocked, or are blocked by, the user who rang them. */
export function listBlockedInviteeIds(database: Database, callId: string): Promise<string[]> {
	return queryIds(
		database,
		"SELECT user_id AS id FROM call_participants WHERE call_id = $1 AND is_blocked(user_id, inviter_id)",
		[callId],
	);
}
