import type { ServerContext } from "../context";
import { addSeconds } from "../core/clock";
import { scheduleRecurringJob } from "../core/job-queue";
import { deleteDeletionCheck, deleteMediaIfUnreferenced, listDueDeletionChecks } from "./queries";
import { getMediaPrefix, getUploadPrefix } from "./storage/keys";
import { deleteUploadRow, listUploadIdsIdleSince } from "./uploads/queries";

/** How long an idle partial upload, or media that nothing has used yet, is kept. */
export const UNUSED_UPLOAD_SECONDS = 24 * 60 * 60;
const CLEANUP_JOB = "delete-unused-media";
const DELETION_BATCH_SIZE = 500;

/** Deletes media that lost its last reference or never got one. */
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

/** Runs the cleanup now instead of at the next minute. */
export async function requestMediaCleanup({ jobQueue }: ServerContext): Promise<void> {
	await jobQueue.send(CLEANUP_JOB, {});
}

export async function registerMediaJobs(context: ServerContext): Promise<void> {
	// The policy "short" keeps at most one job waiting, however many are requested.
	await context.jobQueue.createQueue(CLEANUP_JOB, { name: CLEANUP_JOB, policy: "short" });
	await scheduleRecurringJob(context, CLEANUP_JOB, "* * * * *", async () => {
		await deleteUnusedMedia(context);
		await deleteAbandonedUploads(context);
	});
}
