import { registerErasureJobs } from "./account/delete-account";
import { registerAuthJobs } from "./auth/jobs";
import { registerBillingJobs } from "./billing/refresh-subscriptions";
import { registerCallJobs } from "./calls/sweep-calls";
import type { ServerContext } from "./context";
import { registerExpiryJobs } from "./expiry/jobs";
import { registerMediaJobs } from "./media/cleanup";
import { registerMeetingJobs } from "./meetings/jobs";
import { registerTombstoneJobs } from "./messages/tombstones";
import { registerPlannerJobs } from "./planner/jobs";
import { registerPushJobs } from "./push/send-pushes";
import { registerScheduledMessageJobs } from "./scheduled-messages/delivery";
import { registerSearchJobs } from "./search/jobs";
import { registerTeamJobs } from "./teams/analytics";

export async function registerJobs(context: ServerContext): Promise<void> {
	await registerPushJobs(context);
	await registerErasureJobs(context);

	await registerExpiryJobs(context);
	await registerScheduledMessageJobs(context);
	await registerTombstoneJobs(context);
	await registerSearchJobs(context);
	await registerBillingJobs(context);
	await registerTeamJobs(context);
	await registerPlannerJobs(context);
	await registerAuthJobs(context);
	await registerCallJobs(context);
	await registerMeetingJobs(context);
	await registerMediaJobs(context);
}
