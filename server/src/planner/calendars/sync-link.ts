import type { ServerContext } from "../../context";
import { addSeconds } from "../../core/clock";
import { hasFailureCode, ProviderError } from "../providers/types";
import { updateExternalEventIds } from "./external-event-ids";
import {
	expireLink,
	isLinkActive,
	lockLink,
	recordSyncFailure,
	recordSyncSuccess,
	type StoredLink,
} from "./link-queries";
import { openLinkSession } from "./link-tokens";
import { broadcastCalendarUpdate } from "./links";
import { pullEvents } from "./pull-events";
import { enqueueLinkSync } from "./sync-queue";
import { syncTasks } from "./sync-tasks";

/** After this time, a sync whose process died no longer blocks its link. */
const LOCK_SECONDS = 10 * 60;
const LOCK_RETRY_SECONDS = 5;
/** Retries wait 2, 4 … 64 seconds. After that, only the regular schedule tries again. */
const MAX_RETRY_COUNT = 6;

async function scheduleRetry(context: ServerContext, link: StoredLink, error: unknown): Promise<void> {
	context.logger.warn({ error, linkId: link.id }, "calendar sync failed");
	const failureCount = link.failureCount + 1;
	const backoffSeconds = 2 ** Math.min(failureCount, MAX_RETRY_COUNT) + Math.random();
	const delaySeconds = Math.max(backoffSeconds, error instanceof ProviderError ? error.retryAfterSeconds : 0);
	await recordSyncFailure(context.database, link.id, addSeconds(context.clock.now(), delaySeconds));
	if (failureCount <= MAX_RETRY_COUNT) await enqueueLinkSync(context, link.id, Math.ceil(delaySeconds));
}

/** Runs one two-way sync. Only a dead grant expires the link; any other failure is retried. */
export async function syncCalendarLink(context: ServerContext, linkId: string): Promise<void> {
	const { database, clock } = context;
	const link = await lockLink(database, linkId, clock.now(), addSeconds(clock.now(), LOCK_SECONDS));
	if (!link) {
		if (await isLinkActive(database, linkId)) await enqueueLinkSync(context, linkId, LOCK_RETRY_SECONDS);
		return;
	}

	let hasEventChanges = false;
	try {
		const session = await openLinkSession(context, link);
		hasEventChanges = await pullEvents(context, session);
		if (await syncTasks(context, session)) hasEventChanges = true;
		await updateExternalEventIds(context, link.userId);
		await recordSyncSuccess(database, linkId, clock.now());
	} catch (error) {
		if (hasFailureCode(error, "invalid_grant")) await expireLink(database, linkId);
		else await scheduleRetry(context, link, error);
	}
	broadcastCalendarUpdate(context, link.userId, hasEventChanges);
}
