import type { MediaState, RoomParticipant } from "@tern/protocol/media-rooms";
import { type Database, queryOptionalRow, queryRows } from "../core/database";
import { PROFILE_JSON } from "../users/queries";
import type { MediaRoom } from "./sfu-client";

/** One signed-in device. */
export interface Device {
	userId: string;
	sessionId: string;
}

export interface RoomMember extends Device {
	room: MediaRoom;
	feedId: string | null;
}

const MEMBER_COLUMNS = `
	user_id AS "userId", session_id AS "sessionId", feed_id AS "feedId", json_build_object('id', id, 'sfuUrl', sfu_url) AS room`;

const PARTICIPANT_COLUMNS = `
	${PROFILE_JSON} AS "user",
	CASE WHEN is_publishing THEN feed_id END AS "feedId",
	is_muted OR is_force_muted AS "isMuted",
	is_camera_on AS "isCameraOn"`;

/** Puts the room on the instance with the fewest participants, unless the room exists. */
export async function insertRoom(database: Database, roomId: string, sfuUrls: string[]): Promise<void> {
	await database.query(
		`INSERT INTO media_rooms (id, sfu_url)
		SELECT $1, url FROM unnest($2::text[]) WITH ORDINALITY instance (url, index)
		ORDER BY (SELECT count(*) FROM media_rooms JOIN media_room_members ON room_id = id WHERE sfu_url = url), index
		LIMIT 1
		ON CONFLICT DO NOTHING`,
		[roomId, sfuUrls],
	);
}

/** Returns false when another request has already moved the room. */
export async function updateRoomInstance(database: Database, room: MediaRoom, sfuUrl: string): Promise<boolean> {
	const { rowCount } = await database.query("UPDATE media_rooms SET sfu_url = $3 WHERE id = $1 AND sfu_url = $2", [
		room.id,
		room.sfuUrl,
		sfuUrl,
	]);
	return rowCount === 1;
}

export function deleteRoom(database: Database, roomId: string): Promise<MediaRoom | undefined> {
	return queryOptionalRow(database, `DELETE FROM media_rooms WHERE id = $1 RETURNING id, sfu_url AS "sfuUrl"`, [
		roomId,
	]);
}

export function findMember(database: Database, roomId: string, userId: string): Promise<RoomMember | undefined> {
	return queryOptionalRow(
		database,
		`SELECT ${MEMBER_COLUMNS} FROM media_room_members JOIN media_rooms ON id = room_id WHERE room_id = $1 AND user_id = $2`,
		[roomId, userId],
	);
}

export async function insertMember(database: Database, roomId: string, device: Device, now: Date): Promise<void> {
	await database.query(
		`INSERT INTO media_room_members (room_id, user_id, session_id, admitted_at) VALUES ($1, $2, $3, $4)
		ON CONFLICT (room_id, user_id) DO UPDATE SET absent_since = NULL`,
		[roomId, device.userId, device.sessionId, now],
	);
}

export function deleteMember(database: Database, roomId: string, userId: string): Promise<RoomMember | undefined> {
	return queryOptionalRow(
		database,
		`DELETE FROM media_room_members USING media_rooms WHERE id = room_id AND room_id = $1 AND user_id = $2
		RETURNING ${MEMBER_COLUMNS}`,
		[roomId, userId],
	);
}

export function listParticipants(database: Database, roomId: string): Promise<RoomParticipant[]> {
	return queryRows(
		database,
		`SELECT ${PARTICIPANT_COLUMNS} FROM media_room_members WHERE room_id = $1 ORDER BY admitted_at`,
		[roomId],
	);
}

/** Returns undefined when the device is no longer admitted, or has opened another feed since `member` was read. */
export function replaceFeed(
	database: Database,
	member: RoomMember,
	feedId: string,
): Promise<RoomParticipant | undefined> {
	return queryOptionalRow(
		database,
		`UPDATE media_room_members SET feed_id = $4, is_publishing = false
		WHERE room_id = $1 AND session_id = $2 AND (feed_id IS NULL OR feed_id = $3)
		RETURNING ${PARTICIPANT_COLUMNS}`,
		[member.room.id, member.sessionId, member.feedId, feedId],
	);
}

export type FeedChanges = Partial<MediaState & { isPublishing: boolean }>;

/** Returns undefined when the feed has been replaced or its member removed. */
export function updateFeed(
	database: Database,
	feedId: string,
	{ isPublishing, isMuted, isCameraOn }: FeedChanges,
): Promise<RoomParticipant | undefined> {
	return queryOptionalRow(
		database,
		`UPDATE media_room_members SET
			is_publishing = coalesce($2, is_publishing),
			is_muted = coalesce($3, is_muted),
			is_camera_on = coalesce($4, is_camera_on)
		WHERE feed_id = $1 RETURNING ${PARTICIPANT_COLUMNS}`,
		[feedId, isPublishing, isMuted, isCameraOn],
	);
}

export function markForceMuted(database: Database, roomId: string, userId: string): Promise<RoomMember | undefined> {
	return queryOptionalRow(
		database,
		`UPDATE media_room_members SET is_force_muted = true FROM media_rooms
		WHERE id = room_id AND room_id = $1 AND user_id = $2 RETURNING ${MEMBER_COLUMNS}`,
		[roomId, userId],
	);
}

export function lockForceMutedMember(database: Database, feedId: string): Promise<RoomMember | undefined> {
	return queryOptionalRow(
		database,
		`SELECT ${MEMBER_COLUMNS} FROM media_room_members JOIN media_rooms ON id = room_id
		WHERE feed_id = $1 AND is_force_muted FOR NO KEY UPDATE OF media_room_members`,
		[feedId],
	);
}

export function clearForcedMute(database: Database, feedId: string): Promise<RoomMember | undefined> {
	return queryOptionalRow(
		database,
		`UPDATE media_room_members SET is_force_muted = false FROM media_rooms
		WHERE id = room_id AND feed_id = $1 AND is_force_muted AND is_muted RETURNING ${MEMBER_COLUMNS}`,
		[feedId],
	);
}

/** Records since when each member has been without a socket in the room or without media, and returns that time. */
export function updateAbsences(
	database: Database,
	roomId: string,
	connectedSessionIds: string[],
	now: Date,
): Promise<{ userId: string; absentSince: string | null }[]> {
	return queryRows(
		database,
		`UPDATE media_room_members
		SET absent_since = CASE WHEN NOT (is_publishing AND session_id = ANY($2)) THEN coalesce(absent_since, $3) END
		WHERE room_id = $1 AND (absent_since IS NOT NULL OR NOT (is_publishing AND session_id = ANY($2)))
		RETURNING user_id AS "userId", absent_since AS "absentSince"`,
		[roomId, connectedSessionIds, now],
	);
}

export function findRoom(database: Database, roomId: string): Promise<MediaRoom | undefined> {
	return queryOptionalRow(database, `SELECT id, sfu_url AS "sfuUrl" FROM media_rooms WHERE id = $1`, [roomId]);
}
