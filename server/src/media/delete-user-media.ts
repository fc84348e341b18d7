import type { ServerContext } from "../context";
import { deleteUnusedMedia, deleteUpload } from "./cleanup";
import { listUploadIdsOfOwner } from "./uploads/queries";

/**
 * Deletes a user's avatar, partial uploads and unreferenced media. Call it after erasing their messages.
 * Media that another person's forward or a group's avatar still references is kept.
 */
export async function deleteUserMedia(context: ServerContext, userId: string): Promise<void> {
	const { database } = context;
	await database.query("UPDATE users SET avatar_media_id = NULL WHERE id = $1", [userId]);
	await database.query("INSERT INTO media_deletion_checks (media_id) SELECT id FROM media WHERE owner_id = $1", [
		userId,
	]);
	for (const uploadId of await listUploadIdsOfOwner(database, userId)) await deleteUpload(context, uploadId);
	await deleteUnusedMedia(context);
}
