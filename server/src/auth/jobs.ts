import type { ServerContext } from "../context";
import { addSeconds } from "../core/clock";
import { scheduleRecurringJob } from "../core/job-queue";
import { deleteExpiredCodes } from "./code-queries";
import { deleteSessionsRefreshedBefore } from "./session-queries";
import { TOKEN_LIFETIME_SECONDS } from "./tokens";

export function registerAuthJobs(context: ServerContext): Promise<void> {
	return scheduleRecurringJob(context, "delete-expired-credentials", "0 * * * *", async () => {
		const now = context.clock.now();
		await deleteExpiredCodes(context.database, now);
		await deleteSessionsRefreshedBefore(context.database, addSeconds(now, -TOKEN_LIFETIME_SECONDS.refresh));
	});
}
