import { type AgendaEntry, type AgendaQuery, listTaskEntries, sortAgendaEntries } from "@tern/protocol/agenda";
import type { Database } from "../core/database";
import { listMeetingEntries } from "../meetings/viewer-queries";
import { getUser } from "../users/queries";
import { listEventEntries } from "./calendars/event-queries";
import { listTasksDueInRange } from "./task-queries";

/** Everything on a user's calendar in a time range. Each kind of entry has one source here. */
export async function listAgendaEntries(
	database: Database,
	userId: string,
	{ timeZone, excludeTasks, ...range }: AgendaQuery,
): Promise<AgendaEntry[]> {
	const viewerTimeZone = timeZone ?? (await getUser(database, userId)).timeZone;
	const entriesByKind = await Promise.all([
		excludeTasks ? [] : listTasksDueInRange(database, userId, range).then((tasks) => listTaskEntries(tasks, range)),
		listEventEntries(database, userId, range, viewerTimeZone),
		listMeetingEntries(database, userId, range),
	]);
	return sortAgendaEntries(entriesByKind.flat());
}
