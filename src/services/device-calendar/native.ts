import { overlapsRange, type TimeSpan } from "@tern/protocol/agenda";
import { getTaskEventEnd } from "@tern/protocol/task-events";
import dayjs from "dayjs";
// On iOS, the object API reports an event's `calendarItemIdentifier` but looks events up by `eventIdentifier`,
// so it cannot find an event by its own id. The legacy API uses one identifier for both.
import * as Calendar from "expo-calendar/legacy";
import { Platform } from "react-native";
import { getDeviceTimeZone } from "@/src/utils/device-locale";
import { COLORS_BY_SCHEME } from "@/theme/colors";
import type { DeviceCalendarService, DeviceEvent } from "./types";

const CALENDAR_TITLE = "Tern";
/** Android lists only events that lie wholly inside a range, so a trip that overlaps its edge needs a margin. */
const RANGE_MARGIN_DAYS = Platform.OS === "android" ? 62 : 0;
/** On iOS and on Android. */
const NOT_FOUND_CODES: unknown[] = ["ERR_EVENT_NOT_FOUND", "E_EVENT_NOT_FOUND"];

function readSpan({ allDay, startDate, endDate }: Calendar.Event): TimeSpan {
	const [startAt, endAt] = [dayjs(startDate).toISOString(), dayjs(endDate ?? startDate).toISOString()];
	if (!allDay) return { startAt, endAt, isAllDay: false };
	// Android stores an all-day event between midnights in UTC. iOS ends it at 23:59:59 local time.
	const [start, end] =
		Platform.OS === "android"
			? [dayjs(startAt.slice(0, 10)), dayjs(endAt.slice(0, 10))]
			: [dayjs(startAt), dayjs(endAt).add(1, "second").startOf("day")];
	return { startAt: start.toISOString(), endAt: end.toISOString(), isAllDay: true };
}

function convertEvent(event: Calendar.Event): DeviceEvent {
	return {
		...readSpan(event),
		id: event.id,
		calendarId: event.calendarId,
		title: event.title ?? "",
		notes: event.notes ?? "",
		isBusy: event.availability !== Calendar.Availability.FREE,
		updatedAt: event.lastModifiedDate ? dayjs(event.lastModifiedDate).toISOString() : null,
	};
}

function buildEventTimes(deadline: string): Partial<Calendar.Event> {
	return { startDate: deadline, endDate: getTaskEventEnd(deadline), allDay: false, timeZone: getDeviceTimeZone() };
}

function listCalendars(): Promise<Calendar.Calendar[]> {
	return Calendar.getCalendarsAsync(Calendar.EntityTypes.EVENT);
}

async function chooseCalendarSource(): Promise<Partial<Calendar.Calendar>> {
	if (Platform.OS === "android") {
		return {
			name: CALENDAR_TITLE,
			ownerAccount: CALENDAR_TITLE,
			source: { name: CALENDAR_TITLE, type: "LOCAL", isLocalAccount: true },
			accessLevel: Calendar.CalendarAccessLevel.OWNER,
			isVisible: true,
			isSynced: true,
		};
	}
	// The default source may be a Google account, which refuses new calendars, and iCloud hides local calendars.
	const iCloudCalendar = (await listCalendars()).find(({ source }) => source.name === "iCloud");
	const localSource = (await Calendar.getSourcesAsync()).find(({ type }) => type === Calendar.SourceType.LOCAL);
	return { sourceId: (iCloudCalendar?.source ?? localSource)?.id };
}

export const nativeDeviceCalendarService: DeviceCalendarService = {
	getPermission: async () => (await Calendar.getCalendarPermissionsAsync()).status,
	requestPermission: async () => (await Calendar.requestCalendarPermissionsAsync()).status,

	async openTaskCalendar() {
		const calendars = await listCalendars();
		const calendar = calendars.find(
			({ title, allowsModifications }) => title === CALENDAR_TITLE && allowsModifications,
		);
		if (calendar) return calendar.id;
		return Calendar.createCalendarAsync({
			title: CALENDAR_TITLE,
			color: COLORS_BY_SCHEME.light.accent,
			entityType: Calendar.EntityTypes.EVENT,
			...(await chooseCalendarSource()),
		});
	},

	deleteCalendar: (calendarId) => Calendar.deleteCalendarAsync(calendarId),

	async listAccountNames() {
		const calendars = (await listCalendars()).filter(({ isVisible = true, isSynced = true }) => isVisible && isSynced);
		// iOS has no account address, but Google names an account's primary calendar after it.
		return calendars.flatMap(({ title, source }) => [title, source.name]).filter(Boolean);
	},

	async listEvents({ from, to }) {
		const calendarIds = (await listCalendars()).map(({ id }) => id);
		if (calendarIds.length === 0) return [];
		const start = dayjs(from).subtract(RANGE_MARGIN_DAYS, "day").toDate();
		const end = dayjs(to).add(RANGE_MARGIN_DAYS, "day").toDate();
		const events = await Calendar.getEventsAsync(calendarIds, start, end);
		return events
			.filter(({ status }) => status !== Calendar.EventStatus.CANCELED)
			.map(convertEvent)
			.filter((event) => overlapsRange(event, { from, to }));
	},

	findEvent: (eventId) =>
		Calendar.getEventAsync(eventId).then(convertEvent, (error) => {
			if (!NOT_FOUND_CODES.includes(error.code)) throw error;
			return undefined;
		}),

	async createEvent(calendarId, { title, deadline }, notes) {
		const details = { title, notes, availability: Calendar.Availability.FREE, ...buildEventTimes(deadline) };
		return convertEvent(await Calendar.getEventAsync(await Calendar.createEventAsync(calendarId, details)));
	},

	async updateEvent(eventId, { title, deadline }) {
		const event = await Calendar.getEventAsync(eventId);
		// iOS resets each of these fields when an update omits it.
		const preservedFields = Platform.OS === "ios" && {
			notes: event.notes ?? "",
			location: event.location ?? "",
			alarms: event.alarms ?? [],
			allDay: event.allDay,
			availability: event.availability,
		};
		const times = deadline ? buildEventTimes(deadline) : {};
		await Calendar.updateEventAsync(eventId, { ...preservedFields, title: title ?? event.title, ...times });
		return convertEvent(await Calendar.getEventAsync(eventId));
	},

	deleteEvent: (eventId) => Calendar.deleteEventAsync(eventId),
};
