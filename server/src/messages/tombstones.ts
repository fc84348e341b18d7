import { TOKEN_LIFETIME_SECONDS } from "../auth/tokens";
import type { ServerContext } from "../context";
import { addSeconds } from "../core/clock";
import { scheduleRecurringJob } from "../core/job-queue";

/** A device that stays offline for longer than its refresh token lasts is signed out, which erases its outbox. */
export async function deleteOldTombstones({ database, clock }: ServerContext): Promise<void> {
	const oldestSendTime = addSeconds(clock.now(), -TOKEN_LIFETIME_SECONDS.refresh);
	await database.query("DELETE FROM message_tombstones WHERE sent_on < $1::timestamptz::date", [oldestSendTime]);
}

export function registerTombstoneJobs(context: ServerContext): Promise<void> {
	return scheduleRecurringJob(context, "delete-old-tombstones", "30 3 * * *", () => deleteOldTombstones(context));
}
