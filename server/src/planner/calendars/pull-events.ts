import type { ServerContext } from "../../context";
import { addSeconds } from "../../core/clock";
import { runTransaction } from "../../core/database";
import { type EventChanges, hasFailureCode } from "../providers/types";
import { deleteEvents, deleteUnlistedEvents, upsertEvents } from "./event-queries";
import { saveSyncCursor } from "./link-queries";
import type { LinkSession } from "./link-tokens";
import { deleteMappingsWithoutEvent } from "./mapping-queries";

const PAST_DAYS = 366;
const FUTURE_DAYS = 731;
/** A cursor's time window never moves, so a new full listing replaces it after this many days. */
const MAX_BASELINE_AGE_DAYS = 30;

function addDays(time: Date, dayCount: number): string {
	return addSeconds(time, dayCount * 86_400).toISOString();
}

/** Returns undefined when the link has no usable cursor. */
async function listIncrementalChanges(session: LinkSession, now: Date): Promise<EventChanges | undefined> {
	const { syncCursor, baselineAt } = session.link;
	if (!syncCursor || !baselineAt || baselineAt < addDays(now, -MAX_BASELINE_AGE_DAYS)) return undefined;
	try {
		return await session.runAuthorized((token) => session.provider.listChanges(token, { cursor: syncCursor }));
	} catch (error) {
		if (hasFailureCode(error, "gone")) return undefined;
		throw error;
	}
}

/** Updates the stored copy of a linked calendar. Returns whether any event changed. */
export async function pullEvents({ database, clock }: ServerContext, session: LinkSession): Promise<boolean> {
	const { link, provider, runAuthorized } = session;
	const now = clock.now();
	const range = { from: addDays(now, -PAST_DAYS), to: addDays(now, FUTURE_DAYS) };
	const incrementalChanges = await listIncrementalChanges(session, now);
	const changes = incrementalChanges ?? (await runAuthorized((token) => provider.listChanges(token, range)));
	const isFullListing = !incrementalChanges;

	return runTransaction(database, async (transaction) => {
		const rowCounts = [
			await deleteEvents(transaction, link.id, changes.removedIds),
			await deleteUnlistedEvents(transaction, link.id, changes, isFullListing),
			await upsertEvents(transaction, link.id, changes.events),
		];
		// An event that disappeared while the link was expired is created again, so reconnecting clears no deadline.
		if (!link.baselineAt) await deleteMappingsWithoutEvent(transaction, link.id);
		await saveSyncCursor(transaction, link.id, changes.cursor, isFullListing ? now : null);
		return rowCounts.some((rowCount) => rowCount > 0);
	});
}
