import type { ServerContext } from "../../context";
import { listActiveLinkIds } from "./link-queries";

export const SYNC_QUEUE_NAME = "sync-calendar-link";

export interface SyncJob {
	linkId: string;
}

export async function enqueueLinkSync({ jobQueue }: ServerContext, linkId: string, delaySeconds = 0): Promise<void> {
	const job: SyncJob = { linkId };
	await jobQueue.send(SYNC_QUEUE_NAME, job, { singletonKey: linkId, startAfter: delaySeconds });
}

export async function enqueueUserSyncs(context: ServerContext, userId: string): Promise<void> {
	for (const linkId of await listActiveLinkIds(context.database, userId)) await enqueueLinkSync(context, linkId);
}
