import type { TimeRange } from "@tern/protocol/agenda";
import type { SyncedFields, TaskEvent } from "@tern/protocol/task-events";
import type { Permission } from "../permission";

/** The occurrences of a recurring event share its `id`. */
export interface DeviceEvent extends TaskEvent {
	id: string;
	calendarId: string;
	notes: string;
	isBusy: boolean;
}

export interface DeviceCalendarService extends Permission {
	/** Returns the id of the calendar named "Tern", which it creates when there is none. */
	openTaskCalendar(): Promise<string>;
	deleteCalendar(calendarId: string): Promise<void>;
	/** The names, usually email addresses, of the accounts whose calendars the phone shows. */
	listAccountNames(): Promise<string[]>;
	/** From every calendar, with recurring events expanded. */
	listEvents(range: TimeRange): Promise<DeviceEvent[]>;
	findEvent(eventId: string): Promise<DeviceEvent | undefined>;
	createEvent(calendarId: string, fields: SyncedFields, notes: string): Promise<DeviceEvent>;
	updateEvent(eventId: string, changes: Partial<SyncedFields>): Promise<DeviceEvent>;
	deleteEvent(eventId: string): Promise<void>;
}
