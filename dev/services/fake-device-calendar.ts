import { overlapsRange, type TimeSpan } from "@tern/protocol/agenda";
import { getTaskEventEnd } from "@tern/protocol/task-events";
import type { DeviceCalendarService, DeviceEvent } from "@/src/services/device-calendar/types";
import { createId } from "@/src/utils/ids";
import { createFakePermission, type FakeDevice } from "./fake-device";

/** Holds a JSON array of events. Editing it stands in for the phone's calendar app. */
const STORAGE_KEY = "device-calendar";
const CALENDAR_ID_KEY = "device-calendar-id";

function createSpan(deadline: string): TimeSpan {
	return { startAt: deadline, endAt: getTaskEventEnd(deadline), isAllDay: false };
}

export function createFakeDeviceCalendarService(device: FakeDevice): DeviceCalendarService {
	async function readEvents(): Promise<DeviceEvent[]> {
		return JSON.parse((await device.storage.getItem(STORAGE_KEY)) ?? "[]");
	}

	async function replaceEvent(eventId: string, replacements: DeviceEvent[]): Promise<void> {
		const otherEvents = (await readEvents()).filter(({ id }) => id !== eventId);
		await device.storage.setItem(STORAGE_KEY, JSON.stringify([...otherEvents, ...replacements]));
	}

	async function saveEvent(fields: Omit<DeviceEvent, "updatedAt">): Promise<DeviceEvent> {
		const event = { ...fields, updatedAt: new Date().toISOString() };
		await replaceEvent(event.id, [event]);
		return event;
	}

	async function findEvent(eventId: string): Promise<DeviceEvent | undefined> {
		return (await readEvents()).find(({ id }) => id === eventId);
	}

	return {
		...createFakePermission(device, "your calendar"),
		async openTaskCalendar() {
			const calendarId = (await device.storage.getItem(CALENDAR_ID_KEY)) ?? createId();
			await device.storage.setItem(CALENDAR_ID_KEY, calendarId);
			return calendarId;
		},
		async deleteCalendar(calendarId) {
			for (const event of await readEvents()) if (event.calendarId === calendarId) await replaceEvent(event.id, []);
			await device.storage.multiRemove([CALENDAR_ID_KEY]);
		},
		listAccountNames: async () => [],
		listEvents: async (range) => (await readEvents()).filter((event) => overlapsRange(event, range)),
		findEvent,
		createEvent: (calendarId, { title, deadline }, notes) =>
			saveEvent({ id: createId(), calendarId, title, notes, isBusy: false, ...createSpan(deadline) }),
		async updateEvent(eventId, { title, deadline }) {
			const event = await findEvent(eventId);
			if (!event) throw new RangeError(`No event with id=${eventId}`);
			return saveEvent({ ...event, title: title ?? event.title, ...(deadline ? createSpan(deadline) : {}) });
		},
		deleteEvent: (eventId) => replaceEvent(eventId, []),
	};
}
