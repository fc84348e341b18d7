import type { ServerContext } from "../context";
import { scheduleRecurringJob } from "../core/job-queue";
import { listActiveLinkIds } from "./calendars/link-queries";
import { syncCalendarLink } from "./calendars/sync-link";
import { enqueueLinkSync, SYNC_QUEUE_NAME, type SyncJob } from "./calendars/sync-queue";
import { sendDeadlineReminders } from "./reminders";

const MAX_CONCURRENT_SYNCS = 20;

export async function registerPlannerJobs(context: ServerContext): Promise<void> {
	await scheduleRecurringJob(context, "send-deadline-reminders", "* * * * *", () => sendDeadlineReminders(context));

	// The "short" policy keeps at most one waiting job for each link.
	await context.jobQueue.createQueue(SYNC_QUEUE_NAME, { name: SYNC_QUEUE_NAME, policy: "short" });
	await context.jobQueue.work<SyncJob>(SYNC_QUEUE_NAME, { batchSize: MAX_CONCURRENT_SYNCS }, async (jobs) => {
		await Promise.all(jobs.map(({ data }) => syncCalendarLink(context, data.linkId)));
	});

	await scheduleRecurringJob(context, "enqueue-calendar-syncs", "*/5 * * * *", async () => {
		for (const linkId of await listActiveLinkIds(context.database)) await enqueueLinkSync(context, linkId);
	});
}
