import { getTaskUrl, parseTaskId, syncTaskWithEvent } from "@tern/protocol/task-events";
import { Mutex } from "async-mutex";
import dayjs from "dayjs";
import { union } from "es-toolkit/array/union";
import { debounce } from "es-toolkit/function/debounce";
import { once } from "es-toolkit/function/once";
import type { AppClient } from "@/src/client";
import { getModuleLogger } from "@/src/logger/logger";
import type { DeviceEvent } from "@/src/services/device-calendar/types";
import type { PermissionStatus } from "@/src/services/permission";
import { combineSubscriptions, type Unsubscribe } from "@/src/utils/subscriptions";
import { findTask, listTasks, queueTaskMutation } from "./tasks";

const SYNC_DELAY_MS = 500;

const logger = getModuleLogger("device-calendar");
const calendarMutex = new Mutex();

async function syncTask(client: AppClient, calendarId: string, taskId: string, event?: DeviceEvent): Promise<void> {
	const { deviceCalendar } = client.services;
	const { deviceMappings } = client.stores.planner;
	const syncedFields = deviceMappings.get(taskId)?.syncedFields;
	const result = await syncTaskWithEvent(
		{ task: findTask(client, taskId), event, syncedFields, now: new Date().toISOString() },
		{
			editTask: (edit) => queueTaskMutation(client, { type: "update", taskId, edit }),
			createEvent: (fields) => deviceCalendar.createEvent(calendarId, fields, getTaskUrl(taskId)),
			updateEvent: ({ id }, changes) => deviceCalendar.updateEvent(id, changes),
			deleteEvent: ({ id }) => deviceCalendar.deleteEvent(id),
		},
	);
	if (!result) return deviceMappings.delete(taskId);
	deviceMappings.set(taskId, { taskId, calendarId, eventId: result.event.id, syncedFields: result.syncedFields });
}

/** By task id, with null for an event that is not a task's. Another phone or an earlier sign-in may have written them. */
async function mapExistingEvents(
	{ services }: AppClient,
	calendarId: string,
): Promise<Map<string | null, DeviceEvent>> {
	// iOS searches at most four years at once.
	const range = { from: dayjs().subtract(23, "month").toISOString(), to: dayjs().add(24, "month").toISOString() };
	const events = (await services.deviceCalendar.listEvents(range)).filter((event) => event.calendarId === calendarId);
	return new Map(events.map((event) => [parseTaskId(event.notes), event]));
}

async function syncTaskCalendar(client: AppClient): Promise<void> {
	const { deviceCalendar } = client.services;
	const { deviceMappings } = client.stores.planner;
	const calendarId = await deviceCalendar.openTaskCalendar();
	// When the whole calendar was deleted, its events are created again and no deadline is cleared.
	for (const mapping of deviceMappings.getAll()) {
		if (mapping.calendarId !== calendarId) deviceMappings.delete(mapping.taskId);
	}

	const mappedTaskIds = deviceMappings.getAll().map(({ taskId }) => taskId);
	const dueTaskIds = listTasks(client).flatMap(({ id, deadline }) => (deadline ? id : []));
	const getExistingEvents = once(() => mapExistingEvents(client, calendarId));
	for (const taskId of union(mappedTaskIds, dueTaskIds)) {
		const mapping = deviceMappings.get(taskId);
		const mappedEvent = mapping && (await deviceCalendar.findEvent(mapping.eventId));
		// An event's id changes when another phone creates it again, or when iOS downloads it again.
		const event = mappedEvent ?? (await getExistingEvents()).get(taskId);
		await syncTask(client, calendarId, taskId, event);
	}
}

/** Whether the phone already shows each task, through its own copy of a linked Google or Outlook calendar. */
async function mirrorsHostedCalendar({ services, stores }: AppClient): Promise<boolean> {
	const accountNames = (await services.deviceCalendar.listAccountNames()).map((name) => name.toLowerCase());
	return stores.planner.calendarLinks
		.get()
		.some(({ accountLabel }) => accountNames.includes(accountLabel.toLowerCase()));
}

/**
 * Deletes the whole calendar, because a phone that shares it would read each deleted event as a removed deadline.
 * One that also holds the user's own events stays as it is.
 */
async function deleteTaskCalendar(client: AppClient): Promise<void> {
	const { deviceMappings } = client.stores.planner;
	const [mapping] = deviceMappings.getAll();
	if (!mapping) return;
	const events = await mapExistingEvents(client, mapping.calendarId);
	if (events.size > 0 && !events.has(null)) await client.services.deviceCalendar.deleteCalendar(mapping.calendarId);
	for (const { taskId } of deviceMappings.getAll()) deviceMappings.delete(taskId);
}

/** Runs one two-way sync with the phone's calendar, if it is connected. Never prompts for permission. */
export function syncDeviceCalendar(client: AppClient): Promise<void> {
	const { deviceLink } = client.stores.planner;
	return calendarMutex.runExclusive(async () => {
		const link = deviceLink.get();
		if (!link) return;
		const permission = await client.services.deviceCalendar.getPermission();
		if (permission !== "granted") return deviceLink.set({ ...link, state: "expired" });
		if (await mirrorsHostedCalendar(client)) await deleteTaskCalendar(client);
		else await syncTaskCalendar(client);
		deviceLink.set({ state: "active", lastSyncAt: new Date().toISOString() });
	});
}

export async function connectDeviceCalendar(client: AppClient): Promise<PermissionStatus> {
	const permission = await client.services.deviceCalendar.requestPermission();
	if (permission === "granted") {
		client.stores.planner.deviceLink.set({ state: "active", lastSyncAt: null });
		await syncDeviceCalendar(client);
	}
	return permission;
}

/** The events stay in the phone's calendar. */
export function disconnectDeviceCalendar({ stores }: AppClient): Promise<void> {
	const { deviceLink, deviceMappings } = stores.planner;
	return calendarMutex.runExclusive(() => {
		deviceLink.set(null);
		for (const { taskId } of deviceMappings.getAll()) deviceMappings.delete(taskId);
	});
}

/** Syncs at launch, on foreground, and after a change of the tasks or the hosted links. */
export function startDeviceCalendarSync(client: AppClient): Unsubscribe {
	const { services, stores } = client;
	const scheduleSync = debounce(() => {
		syncDeviceCalendar(client).catch((error) => logger.error("device calendar sync failed", { error }));
	}, SYNC_DELAY_MS);

	scheduleSync();
	return combineSubscriptions(
		stores.planner.serverTasks.subscribe(scheduleSync),
		stores.planner.pendingMutations.subscribe(scheduleSync),
		stores.planner.calendarLinks.subscribe(scheduleSync),
		services.appState.onChange(() => {
			if (services.appState.isForeground()) scheduleSync();
		}),
		scheduleSync.cancel,
	);
}
