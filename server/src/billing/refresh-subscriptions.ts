import { ApiError } from "@tern/protocol/errors";
import type { ServerContext } from "../context";
import { addSeconds } from "../core/clock";
import { scheduleRecurringJob } from "../core/job-queue";
import { changeEntitlements } from "../plans/change-entitlements";
import { listUserIdsWithTeammates } from "../teams/queries";
import { claimDueSubscriptions, markExpired, type SubscriptionKey } from "./queries";
import { MIN_REFRESH_SECONDS, syncSubscription } from "./sync-subscription";

const BATCH_SIZE = 4;
/** How long past its expiry a subscription stays entitled while its store cannot be asked whether it renewed. */
const OUTAGE_ALLOWANCE_SECONDS = 86_400;

function expireSubscription(context: ServerContext, key: SubscriptionKey, refreshAt: Date | null): Promise<void> {
	return changeEntitlements(context, async (transaction) => {
		const ownerId = await markExpired(transaction, key, refreshAt);
		return ownerId ? listUserIdsWithTeammates(transaction, [ownerId]) : [];
	});
}

export async function refreshDueSubscriptions(context: ServerContext): Promise<void> {
	const now = context.clock.now();
	const retryAt = addSeconds(now, MIN_REFRESH_SECONDS);

	async function refreshSubscription({ expiresAt, ...key }: SubscriptionKey & { expiresAt: string }): Promise<void> {
		try {
			const isKnown = await syncSubscription(context, key);
			if (!isKnown) await expireSubscription(context, key, null);
		} catch (error) {
			// An ApiError means that the store is unreachable or no longer configured.
			if (!(error instanceof ApiError)) throw error;
			const isOverdue = addSeconds(new Date(expiresAt), OUTAGE_ALLOWANCE_SECONDS) < now;
			if (isOverdue) await expireSubscription(context, key, retryAt);
		}
	}

	while (true) {
		const subscriptions = await claimDueSubscriptions(context.database, { now, retryAt, limit: BATCH_SIZE });
		if (subscriptions.length === 0) return;
		await Promise.all(subscriptions.map(refreshSubscription));
	}
}

export function registerBillingJobs(context: ServerContext): Promise<void> {
	return scheduleRecurringJob(context, "refresh-subscriptions", "* * * * *", () => refreshDueSubscriptions(context));
}
