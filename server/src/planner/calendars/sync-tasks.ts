import { syncTaskWithEvent } from "@tern/protocol/task-events";
import type { ServerContext } from "../../context";
import { getUser } from "../../users/queries";
import { hasFailureCode, type ProviderEvent } from "../providers/types";
import { findTask } from "../task-queries";
import { updateTask } from "../tasks";
import { localizeAllDaySpan } from "./all-day";
import { deleteEvents, upsertEvents } from "./event-queries";
import type { LinkSession } from "./link-tokens";
import { deleteMapping, listUnsyncedTasks, type UnsyncedTask, upsertMapping } from "./mapping-queries";
import { enqueueLinkSync } from "./sync-queue";

/** Keeps one sync well inside the link's lock time. Further tasks go to the next job. */
const MAX_TASKS_PER_SYNC = 100;

async function syncTask(
	context: ServerContext,
	{ link, provider, runAuthorized }: LinkSession,
	{ taskId, eventId, syncedFields }: UnsyncedTask,
	timeZone: string,
): Promise<void> {
	const { database } = context;

	async function storeEvent(event: ProviderEvent): Promise<ProviderEvent> {
		await upsertEvents(database, link.id, [event]);
		return localizeAllDaySpan(event, timeZone);
	}

	// A change feed can lag, repeat itself or report a live event as removed, so the merge reads the event itself.
	const liveEvent = eventId ? await runAuthorized((token) => provider.findEvent(token, eventId)) : undefined;
	const event = liveEvent && (await storeEvent(liveEvent));
	const task = await findTask(database, link.userId, taskId);
	const idempotencyKey = `${link.id}:${taskId}:${task?.editTimes.deadline}`;

	const result = await syncTaskWithEvent(
		{ task, event, syncedFields: syncedFields ?? undefined, now: context.clock.now().toISOString() },
		{
			editTask: (edit) => updateTask(context, link.userId, taskId, edit),
			createEvent: (fields) =>
				runAuthorized((token) => provider.createEvent(token, { ...fields, taskId, idempotencyKey })).then(storeEvent),
			updateEvent: (current, changes) =>
				runAuthorized((token) => provider.updateEvent(token, current, changes)).then(storeEvent),
			deleteEvent: ({ id }) => runAuthorized((token) => provider.deleteEvent(token, id)),
		},
	);

	if (result) return upsertMapping(database, link.id, taskId, result.event, result.syncedFields);
	if (eventId) await deleteEvents(database, link.id, [eventId]);
	await deleteMapping(database, link.id, taskId);
}

/** Merges every changed task with its event in one linked calendar. Returns whether it merged any. */
export async function syncTasks(context: ServerContext, session: LinkSession): Promise<boolean> {
	const { link } = session;
	const unsyncedTasks = await listUnsyncedTasks(context.database, link, MAX_TASKS_PER_SYNC);
	if (unsyncedTasks.length === 0) return false;
	const { timeZone } = await getUser(context.database, link.userId);
	let syncedCount = 0;
	for (const unsyncedTask of unsyncedTasks) {
		try {
			await syncTask(context, session, unsyncedTask, timeZone);
			syncedCount += 1;
		} catch (error) {
			// One event that the provider refuses must not block the other tasks.
			if (!hasFailureCode(error, "rejected")) throw error;
			context.logger.warn({ error, linkId: link.id, taskId: unsyncedTask.taskId }, "calendar rejected a task event");
		}
	}
	if (unsyncedTasks.length === MAX_TASKS_PER_SYNC && syncedCount > 0) await enqueueLinkSync(context, link.id);
	return syncedCount > 0;
}
