import type { ServerContext } from "../context";
import { addSeconds } from "../core/clock";
import { scheduleRecurringJob } from "../core/job-queue";
import { deleteDeletionCheck, deleteMediaIfUnreferenced, listDueDeletionChecks } from "./queries";
import { getMediaPrefix, getUploadPrefix } from "./storage/keys";
import { deleteUploadRow, listUploadIdsIdleSince } from "./uploads/queries";

/** How long an idle partial upload, or media that nothing has used yet, is kept. */
export const UNUSED_UPLOAD_SECONDS = 24 * 60 * 60;
const DELETION_BATCH_SIZE = 500;

/** Deletes media that lost its last reference or never got one. Runs every minute; call it to delete sooner. */
export async function deleteUnusedMedia(context: ServerContext): Promise<void> {
	const { database, clock, adapters } = context;
	const checks = await listDueDeletionChecks(database, clock.now(), DELETION_BATCH_SIZE);
	for (const { id, mediaId } of checks) {
		const isDeleted = await deleteMediaIfUnreferenced(database, mediaId);
		if (isDeleted) await adapters.mediaStorage.deleteObjects(getMediaPrefix(mediaId));
		await deleteDeletionCheck(database, id);
	}
	if (checks.length === DELETION_BATCH_SIZE) await deleteUnusedMedia(context);
}

export async function deleteUpload({ database, adapters }: ServerContext, uploadId: string): Promise<void> {
	await adapters.mediaStorage.deleteObjects(getUploadPrefix(uploadId));
	await deleteUploadRow(database, uploadId);
}

export async function deleteAbandonedUploads(context: ServerContext): Promise<void> {
	const idleSince = addSeconds(context.clock.now(), -UNUSED_UPLOAD_SECONDS);
	for (const id of await listUploadIdsIdleSince(context.database, idleSince)) await deleteUpload(context, id);
}

export async function registerMediaJobs(context: ServerContext): Promise<void> {
	await scheduleRecurringJob(context, "delete-unused-media", "* * * * *", async () => {
		await deleteUnusedMedia(context);
		await deleteAbandonedUploads(context);
	});
}
