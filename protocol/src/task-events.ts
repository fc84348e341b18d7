import type { TimeSpan } from "./agenda";
import { createTaskEdit, MAX_TASK_TITLE_LENGTH, type Task, type TaskEdit, taskFieldsSchema } from "./tasks";

// The rule that keeps a task and its calendar event equal. The server runs it for Google and Outlook,
// and the app runs it for the device calendar.

const EVENT_DURATION_MS = 30 * 60_000;
const TASK_URL = /tern:\/\/task\/([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12})/;

/** What a task shares with its event. Notes and progress never leave Tern. */
export interface SyncedFields {
	title: string;
	deadline: string;
}

export interface TaskEvent extends TimeSpan {
	title: string;
	/** Null when the calendar does not report it. */
	updatedAt: string | null;
}

interface SyncState<Event> {
	/** Undefined when the task is deleted. */
	task: Task | undefined;
	/** Undefined when the event is deleted or was never created. */
	event: Event | undefined;
	/** The values that both sides had after their last sync, if they have had one. */
	syncedFields: SyncedFields | undefined;
	now: string;
}

export interface TaskEventWriter<Event> {
	editTask(edit: TaskEdit): Promise<unknown>;
	createEvent(fields: SyncedFields): Promise<Event>;
	updateEvent(event: Event, changes: Partial<SyncedFields>): Promise<Event>;
	deleteEvent(event: Event): Promise<void>;
}

/** An event's description holds this link, which also identifies the event in any copy of its calendar. */
export function getTaskUrl(taskId: string): string {
	return `tern://task/${taskId}`;
}

export function parseTaskId(description: string | null | undefined): string | null {
	return description?.match(TASK_URL)?.[1] ?? null;
}

export function getTaskEventEnd(deadline: string): string {
	return new Date(Date.parse(deadline) + EVENT_DURATION_MS).toISOString();
}

/** An all-day event is due in its last minute. A blank title, which no task can have, reads as `fallbackTitle`. */
function readEventFields(event: TaskEvent, fallbackTitle: string): SyncedFields {
	const truncatedTitle = event.title.slice(0, MAX_TASK_TITLE_LENGTH).replace(/[\ud800-\udbff]$/, "");
	return {
		title: taskFieldsSchema.shape.title.safeParse(truncatedTitle).data ?? fallbackTitle,
		deadline: event.isAllDay ? new Date(Date.parse(event.endAt) - 60_000).toISOString() : event.startAt,
	};
}

/**
 * Merges by field. A field that one side changed goes to the other side. When both changed it, the later
 * edit wins, or the task when the event's edit time is unknown. Equal sides cause no write.
 * Returns what to pass to the next sync, or undefined when the task has no event any more.
 */
export async function syncTaskWithEvent<Event extends TaskEvent>(
	{ task, event, syncedFields, now }: SyncState<Event>,
	writer: TaskEventWriter<Event>,
): Promise<{ event: Event; syncedFields: SyncedFields } | undefined> {
	if (!task) {
		if (event) await writer.deleteEvent(event);
		return undefined;
	}
	if (!event) {
		if (task.deadline === null) return undefined;
		if (task.deadline === syncedFields?.deadline) {
			await writer.editTask(createTaskEdit(task, { deadline: null }, now));
			return undefined;
		}
		const fields = { title: task.title, deadline: task.deadline };
		return { event: await writer.createEvent(fields), syncedFields: fields };
	}

	const eventFields = readEventFields(event, (syncedFields ?? task).title);
	const baseFields = syncedFields ?? eventFields;
	const taskChanges: Partial<SyncedFields> = {};
	const eventChanges: Partial<SyncedFields> = {};
	for (const field of ["title", "deadline"] as const) {
		const taskValue = task[field];
		if (taskValue === eventFields[field]) continue;
		const isEventChanged = eventFields[field] !== baseFields[field];
		const isTaskChanged = taskValue !== baseFields[field];
		const isEventLater = event.updatedAt !== null && event.updatedAt > task.editTimes[field];
		if (isEventChanged && (!isTaskChanged || isEventLater)) taskChanges[field] = eventFields[field];
		else if (taskValue !== null) eventChanges[field] = taskValue;
	}

	if (Object.keys(taskChanges).length > 0) {
		await writer.editTask(createTaskEdit(task, taskChanges, event.updatedAt ?? now));
	}
	const { title, deadline } = { ...task, ...taskChanges };
	if (deadline === null) {
		await writer.deleteEvent(event);
		return undefined;
	}
	const hasEventChanges = Object.keys(eventChanges).length > 0;
	return {
		event: hasEventChanges ? await writer.updateEvent(event, eventChanges) : event,
		syncedFields: { title, deadline },
	};
}
