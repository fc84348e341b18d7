import { type Database, queryIds, queryOptionalRow } from "../../core/database";

export interface NewUpload {
	id: string;
	ownerId: string;
	metadata: Record<string, string | null>;
	totalBytes: number;
}

export interface UploadRow extends NewUpload {
	receivedBytes: number;
	partKeys: string[];
}

export async function insertUpload(database: Database, upload: NewUpload, now: Date): Promise<void> {
	await database.query(
		"INSERT INTO media_uploads (id, owner_id, metadata, total_bytes, updated_at) VALUES ($1, $2, $3, $4, $5)",
		[upload.id, upload.ownerId, upload.metadata, upload.totalBytes, now],
	);
}

export function findUpload(database: Database, ownerId: string, uploadId: string): Promise<UploadRow | undefined> {
	return queryOptionalRow(
		database,
		`SELECT id, owner_id AS "ownerId", metadata, total_bytes AS "totalBytes", received_bytes AS "receivedBytes",
			part_keys AS "partKeys"
		FROM media_uploads WHERE owner_id = $1 AND id = $2`,
		[ownerId, uploadId],
	);
}

/** Returns false when the upload is gone, or another request has already written at `part.offset`. */
export async function appendUploadPart(
	database: Database,
	uploadId: string,
	part: { key: string; offset: number; bytes: number },
	now: Date,
): Promise<boolean> {
	const { rowCount } = await database.query(
		`UPDATE media_uploads SET part_keys = array_append(part_keys, $2), received_bytes = received_bytes + $4, updated_at = $5
		WHERE id = $1 AND received_bytes = $3`,
		[uploadId, part.key, part.offset, part.bytes, now],
	);
	return rowCount === 1;
}

export async function deleteUploadRow(database: Database, uploadId: string): Promise<void> {
	await database.query("DELETE FROM media_uploads WHERE id = $1", [uploadId]);
}

export function listUploadIdsIdleSince(database: Database, time: Date): Promise<string[]> {
	return queryIds(database, "SELECT id FROM media_uploads WHERE updated_at <= $1", [time]);
}

export function listUploadIdsOfOwner(database: Database, ownerId: string): Promise<string[]> {
	return queryIds(database, "SELECT id FROM media_uploads WHERE owner_id = $1", [ownerId]);
}
