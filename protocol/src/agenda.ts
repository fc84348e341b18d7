import { z } from "zod";
import type { CalendarProviderName } from "./calendars";
import type { Meeting } from "./meetings";
import type { Task } from "./tasks";
import { instantSchema } from "./time";
import { timeZoneSchema } from "./users";

const MAX_AGENDA_DAYS = 92;

/** `from` is inclusive and `to` is exclusive. */
export interface TimeRange {
	from: string;
	to: string;
}

/** `endAt` is exclusive. An all-day span runs between midnights in the viewer's time zone. */
export interface TimeSpan {
	startAt: string;
	endAt: string;
	isAllDay: boolean;
}

interface BaseEntry extends TimeSpan {
	/** Unique within an agenda. */
	id: string;
	title: string;
}

/** A deadline, which has no duration. */
export interface TaskEntry extends BaseEntry, Pick<Task, "progress" | "status"> {
	kind: "task";
}

/** An event, or one occurrence of a recurring event, from a connected calendar. */
export interface EventEntry extends BaseEntry {
	kind: "event";
	provider: CalendarProviderName;
	/** False for an event that its calendar shows as free. */
	isBusy: boolean;
}

export interface MeetingEntry extends BaseEntry, Pick<Meeting, "state" | "linkCode"> {
	kind: "meeting";
}

export type AgendaEntry = TaskEntry | EventEntry | MeetingEntry;

export const agendaQuerySchema = z
	.object({
		from: instantSchema,
		to: instantSchema,
		/** The account's time zone when omitted. */
		timeZone: timeZoneSchema.optional(),
		/** For a client that has its own copy of the tasks. */
		excludeTasks: z.stringbool().optional(),
	})
	.refine(({ from, to }) => from < to && Date.parse(to) - Date.parse(from) <= MAX_AGENDA_DAYS * 86_400_000, {
		path: ["to"],
		error: `is not after from, or exceeds maxDays=${MAX_AGENDA_DAYS}`,
	});

export type AgendaQuery = z.infer<typeof agendaQuerySchema>;

export function overlapsRange({ startAt, endAt }: TimeSpan, { from, to }: TimeRange): boolean {
	return startAt < to && (endAt > from || startAt >= from);
}

/** Returns an entry for each task that is due in `range`. */
export function listTaskEntries(tasks: readonly Task[], { from, to }: TimeRange): TaskEntry[] {
	const entries: TaskEntry[] = [];
	for (const { id, title, deadline, progress, status } of tasks) {
		if (deadline === null || deadline < from || deadline >= to) continue;
		entries.push({ kind: "task", id, title, startAt: deadline, endAt: deadline, isAllDay: false, progress, status });
	}
	return entries;
}

/** The times that meetings and events take up. A deadline takes up none. */
export function listBusyRanges(entries: AgendaEntry[]): TimeRange[] {
	return entries
		.filter(
			(entry) => (entry.kind === "meeting" && entry.state !== "ended") || (entry.kind === "event" && entry.isBusy),
		)
		.map(({ startAt, endAt }) => ({ from: startAt, to: endAt }));
}

/** All-day entries first, then by start time. */
export function sortAgendaEntries(entries: AgendaEntry[]): AgendaEntry[] {
	return [...entries].sort(
		(first, second) =>
			Number(second.isAllDay) - Number(first.isAllDay) || Date.parse(first.startAt) - Date.parse(second.startAt),
	);
}
