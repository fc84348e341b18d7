import type { Media } from "@tern/protocol/media";
import { type Database, queryOptionalRow, queryRow, queryRows } from "../core/database";

export const SELECT_MEDIA = `
	SELECT media.id, media.owner_id AS "ownerId", media.kind, media.mime, media.bytes, media.file_name AS "fileName",
		media.width, media.height, media.duration_ms AS "durationMs", media.waveform
	FROM media`;

export interface DeletionCheck {
	id: number;
	mediaId: string;
}

/** Checks no access. */
export function findMedia(database: Database, mediaId: string): Promise<Media | undefined> {
	return queryOptionalRow(database, `${SELECT_MEDIA} WHERE id = $1`, [mediaId]);
}

export async function insertMedia(database: Database, media: Media, now: Date): Promise<void> {
	const { id, ownerId, kind, mime, bytes, fileName, width, height, durationMs, waveform } = media;
	await database.query(
		`INSERT INTO media (id, owner_id, kind, mime, bytes, file_name, width, height, duration_ms, waveform, created_at)
		VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11) ON CONFLICT DO NOTHING`,
		[id, ownerId, kind, mime, bytes, fileName, width, height, durationMs, waveform, now],
	);
}

export async function insertDeletionCheck(database: Database, mediaId: string, dueAt: Date): Promise<void> {
	await database.query("INSERT INTO media_deletion_checks (media_id, due_at) VALUES ($1, $2)", [mediaId, dueAt]);
}

export function listDueDeletionChecks(database: Database, now: Date, limit: number): Promise<DeletionCheck[]> {
	return queryRows(
		database,
		`SELECT id, media_id AS "mediaId" FROM media_deletion_checks WHERE due_at <= $1 ORDER BY due_at LIMIT $2`,
		[now, limit],
	);
}

export async function deleteDeletionCheck(database: Database, checkId: number): Promise<void> {
	await database.query("DELETE FROM media_deletion_checks WHERE id = $1", [checkId]);
}

/** Returns whether the row is gone. */
export async function deleteMediaIfUnreferenced(database: Database, mediaId: string): Promise<boolean> {
	const sql = `SELECT delete_media_if_unreferenced($1) AS "isDeleted"`;
	return (await queryRow<{ isDeleted: boolean }>(database, sql, [mediaId])).isDeleted;
}
