import type { CalendarLink } from "@tern/protocol/calendars";
import type { SyncedFields } from "@tern/protocol/task-events";
import type { Task, TaskCreation, TaskEdit } from "@tern/protocol/tasks";
import { createMemoryValue } from "./memory-value";
import type { Persister } from "./persister";
import { createRecordTable, createRecordValue, type RecordTable, type RecordValue } from "./records";
import { openShardedTable, type ShardedTable } from "./sharded-table";

export type TaskMutation =
	| { type: "create"; taskId: string; creation: TaskCreation }
	| { type: "update"; taskId: string; edit: TaskEdit }
	| { type: "delete"; taskId: string };

/** The device calendar's link exists only on this phone. It is expired while the permission is withdrawn. */
export type DeviceCalendarLink = Pick<CalendarLink, "state" | "lastSyncAt">;

export interface DeviceEventMapping {
	taskId: string;
	calendarId: string;
	eventId: string;
	syncedFields: SyncedFields;
}

export interface PlannerStores {
	/** As the server has them. Screens show them with `pendingMutations` applied. */
	serverTasks: ShardedTable<Task>;
	/** The position in the server's change feed. Null until the first page is stored. */
	lastSeenId: RecordValue<number | null>;
	/** Why the latest sync failed. Null after a success. */
	syncError: RecordValue<unknown>;
	/** Not yet acknowledged by the server, oldest first. */
	pendingMutations: RecordValue<TaskMutation[]>;
	savePendingMutations(): Promise<void>;

	calendarLinks: RecordValue<CalendarLink[]>;
	deviceLink: RecordValue<DeviceCalendarLink | null>;
	/** By task id. */
	deviceMappings: RecordTable<DeviceEventMapping>;
}

export async function openPlannerStores(persister: Persister): Promise<PlannerStores> {
	const [serverTasks, planner, deviceCalendar] = await Promise.all([
		openShardedTable<Task>(persister, "tasks"),
		persister.openStore("planner"),
		persister.openStore("device-calendar"),
	]);
	return {
		serverTasks,
		lastSeenId: createRecordValue<number | null>(planner.store, "lastSeenId", null),
		syncError: createMemoryValue<unknown>(null),
		pendingMutations: createRecordValue<TaskMutation[]>(planner.store, "pendingMutations", []),
		savePendingMutations: planner.save,

		calendarLinks: createRecordValue<CalendarLink[]>(planner.store, "calendarLinks", []),
		deviceLink: createRecordValue<DeviceCalendarLink | null>(planner.store, "deviceLink", null),
		deviceMappings: createRecordTable(deviceCalendar.store, "mappings"),
	};
}
