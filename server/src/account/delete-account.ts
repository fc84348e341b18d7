import { deleteUserSessions } from "../auth/session-queries";
import { disconnectUser } from "../auth/sessions";
import type { ServerContext } from "../context";
import { addSeconds } from "../core/clock";
import { runTransaction } from "../core/database";
import { scheduleRecurringJob } from "../core/job-queue";
import { eraseAccountData } from "./erase-account";
import { listUnerasedUserIds, markUserDeleted, markUserErased } from "./erasure-queries";

/** Long enough for the requests that were running at deletion to finish. */
const FINAL_ERASURE_DELAY_SECONDS = 5 * 60;

/** The caller verifies the password. Once the transaction commits, `finishErasures` guarantees the rest. */
export async function deleteAccount(context: ServerContext, userId: string): Promise<void> {
	await runTransaction(context.database, async (transaction) => {
		await markUserDeleted(transaction, userId, context.clock.now());
		await deleteUserSessions(transaction, userId);
	});
	disconnectUser(context, userId);
	await attemptErasure(context, userId);
}

/** Returns whether the erasure completed. */
async function attemptErasure(context: ServerContext, userId: string): Promise<boolean> {
	try {
		await eraseAccountData(context, userId);
		return true;
	} catch (error) {
		context.logger.error({ error, userId }, "account erasure failed");
		return false;
	}
}

/** Erases each deleted account again, which covers an interrupted first pass and writes that raced with it. */
export async function finishErasures(context: ServerContext): Promise<void> {
	const { database, clock } = context;
	for (const userId of await listUnerasedUserIds(database, addSeconds(clock.now(), -FINAL_ERASURE_DELAY_SECONDS))) {
		await markUserDeleted(database, userId, clock.now());
		if (await attemptErasure(context, userId)) await markUserErased(database, userId, clock.now());
	}
}

export function registerErasureJobs(context: ServerContext): Promise<void> {
	return scheduleRecurringJob(context, "finish-account-erasures", "*/5 * * * *", () => finishErasures(context));
}
