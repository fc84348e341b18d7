import type { ServerContext } from "../context";
import { scheduleRecurringJob } from "../core/job-queue";
import { listTimedOutUserIds } from "../media-rooms/membership";
import { changeCall, removeParticipants } from "./change-call";
import { expireRings } from "./participant-queries";
import { type LiveCallSummary, listLiveCallSummaries } from "./queries";

const JOB_NAME = "sweep-calls";
const SWEEP_INTERVAL_SECONDS = 3;

/** At most one sweep is queued per interval, however many calls and processes ask for it. */
export async function scheduleCallSweep({ jobQueue }: ServerContext): Promise<void> {
	await jobQueue.send(JOB_NAME, {}, { startAfter: SWEEP_INTERVAL_SECONDS, singletonSeconds: SWEEP_INTERVAL_SECONDS });
}

async function sweepCall(context: ServerContext, summary: LiveCallSummary): Promise<void> {
	const { callId, hasExpiredRing, excludedUserIds } = summary;
	const departedIds = [...excludedUserIds, ...(await listTimedOutUserIds(context, callId))];
	if (!hasExpiredRing && departedIds.length === 0) return;
	await changeCall(context, callId, async (transaction) => {
		await expireRings(transaction.database, callId, context.clock.now());
		await removeParticipants(transaction, callId, departedIds);
	});
}

/** Applies the ring and reconnect timeouts. Repeats while a call is live. */
export async function sweepCalls(context: ServerContext): Promise<void> {
	const summaries = await listLiveCallSummaries(context.database, context.clock.now());
	if (summaries.length > 0) await scheduleCallSweep(context);
	for (const summary of summaries) await sweepCall(context, summary);
}

/** The schedule resumes the sweeps if a process stopped before it queued the next one. */
export function registerCallJobs(context: ServerContext): Promise<void> {
	return scheduleRecurringJob(context, JOB_NAME, "* * * * *", () => sweepCalls(context));
}
