import type { InvitationResponse } from "@tern/protocol/meetings";
import type { UserProfile } from "@tern/protocol/users";
import { type Database, queryIds, queryRows } from "../core/database";
import { PROFILE_COLUMNS } from "../users/queries";

/** Includes those who are waiting or were denied. */
export function listMemberIds(database: Database, meetingId: string): Promise<string[]> {
	return queryIds(database, "SELECT user_id AS id FROM meeting_members WHERE meeting_id = $1", [meetingId]);
}

/** Omits those who only asked to join. Includes a participant who was removed, whose speech is in the transcript. */
export function listAdmittedMemberIds(database: Database, meetingId: string): Promise<string[]> {
	return queryIds(
		database,
		"SELECT user_id AS id FROM meeting_members WHERE meeting_id = $1 AND (admission = 'admitted' OR has_joined)",
		[meetingId],
	);
}

export function listParticipantIds(database: Database, meetingId: string): Promise<string[]> {
	return queryIds(database, "SELECT user_id AS id FROM media_room_members WHERE room_id = $1", [meetingId]);
}

/** Participants who have lost access because they and the host have blocked each other. */
export function listBlockedParticipantIds(database: Database, meetingId: string): Promise<string[]> {
	return queryIds(
		database,
		"SELECT user_id AS id FROM media_room_members WHERE room_id = $1 EXCEPT SELECT user_id FROM meeting_viewers WHERE meeting_id = $1",
		[meetingId],
	);
}

/** The host, and the invitees who have not declined. */
export function listExpectedUserIds(database: Database, meetingId: string): Promise<string[]> {
	return queryIds(
		database,
		"SELECT user_id AS id FROM meeting_viewers WHERE meeting_id = $1 AND role <> 'guest' AND response <> 'declined'",
		[meetingId],
	);
}

/** An invitation also admits a guest, or someone who was removed. */
export async function upsertInvitees(database: Database, meetingId: string, userIds: string[]): Promise<void> {
	await database.query(
		`INSERT INTO meeting_members (meeting_id, user_id, role, response) SELECT $1, unnest($2::uuid[]), 'invitee', 'pending'
		ON CONFLICT (meeting_id, user_id) DO UPDATE SET role = 'invitee', admission = 'admitted'`,
		[meetingId, userIds],
	);
}

/** An invitee who has already joined stays as a guest. */
export async function withdrawInvitations(database: Database, meetingId: string, userIds: string[]): Promise<void> {
	await database.query(
		`WITH guests AS (UPDATE meeting_members SET role = 'guest' WHERE meeting_id = $1 AND user_id = ANY($2) AND has_joined)
		DELETE FROM meeting_members WHERE meeting_id = $1 AND user_id = ANY($2) AND NOT has_joined`,
		[meetingId, userIds],
	);
}

export async function updateResponse(
	database: Database,
	meetingId: string,
	userId: string,
	response: InvitationResponse,
): Promise<void> {
	await database.query("UPDATE meeting_members SET response = $3 WHERE meeting_id = $1 AND user_id = $2", [
		meetingId,
		userId,
		response,
	]);
}

export function listMeetingsOfMember(
	database: Database,
	userId: string,
): Promise<{ meetingId: string; isHost: boolean }[]> {
	const sql = `SELECT meeting_id AS "meetingId", role = 'host' AS "isHost" FROM meeting_members WHERE user_id = $1`;
	return queryRows(database, sql, [userId]);
}

/** Also deletes the member's transcript lines, and unassigns their action items. */
export async function deleteMember(database: Database, meetingId: string, userId: string): Promise<void> {
	await database.query(
		`WITH items AS (UPDATE meeting_action_items SET owner_id = NULL WHERE meeting_id = $1 AND owner_id = $2)
		DELETE FROM meeting_members WHERE meeting_id = $1 AND user_id = $2`,
		[meetingId, userId],
	);
}

/** The other members whom `hostId` may invite, longest-standing first. */
export function listInvitableMembers(
	database: Database,
	hostId: string,
	conversationId: string,
): Promise<UserProfile[]> {
	return queryRows(
		database,
		`SELECT ${PROFILE_COLUMNS} FROM memberships JOIN users ON users.id = user_id
		WHERE conversation_id = $2 AND user_id <> $1 AND deleted_at IS NULL AND NOT is_blocked($1, user_id)
		ORDER BY joined_at, display_name`,
		[hostId, conversationId],
	);
}
