import * as Calendar from "expo-calendar/legacy";
import * as WebBrowser from "expo-web-browser";
import { Platform } from "react-native";
import { nativeAuthBrowserService } from "@/src/services/auth-browser/native";
import { nativeDeviceCalendarService as service } from "@/src/services/device-calendar/native";

// Only the native module is replaced, so the library's own JavaScript runs.
jest.mock("../../../node_modules/expo-calendar/src/legacy/ExpoCalendar", () => ({
	getCalendarsAsync: jest.fn(),
	getSourcesAsync: async () => [{ id: "local-source", type: "local" }],
	saveCalendarAsync: jest.fn(),
	getEventByIdAsync: jest.fn(),
	getEventsAsync: jest.fn(),
	saveEventAsync: jest.fn(async () => "7"),
}));
jest.mock("expo-web-browser", () => ({ openAuthSessionAsync: jest.fn() }));

const nativeModule = jest.requireMock("../../../node_modules/expo-calendar/src/legacy/ExpoCalendar");
const EVENT = {
	id: "7",
	title: "Tax return",
	notes: "tern://task/1",
	startDate: "2027-06-01T09:00:00.000Z",
	endDate: "2027-06-01T09:30:00.000Z",
	allDay: false,
};

beforeEach(() => {
	nativeModule.getCalendarsAsync.mockResolvedValue([]);
	nativeModule.getEventByIdAsync.mockResolvedValue(EVENT);
});

test("the task calendar is created in the phone's local account", async () => {
	await service.openTaskCalendar();
	expect(nativeModule.saveCalendarAsync.mock.lastCall[0]).toMatchObject(
		Platform.select({ ios: { sourceId: "local-source" }, android: { source: { isLocalAccount: true } } }),
	);
});

test("an existing task calendar is reused", async () => {
	nativeModule.getCalendarsAsync.mockResolvedValue([{ id: "3", title: "Tern", allowsModifications: true }]);
	expect(await service.openTaskCalendar()).toBe("3");
});

test("a phone without calendars has no events", async () => {
	expect(await service.listEvents({ from: EVENT.startDate, to: EVENT.endDate })).toEqual([]);
});

test("a day lists the trip that spans it, and no event of another day", async () => {
	const trip = {
		...EVENT,
		title: "Lisbon trip",
		startDate: "2027-05-25T09:00:00.000Z",
		endDate: "2027-06-15T09:00:00.000Z",
	};
	nativeModule.getCalendarsAsync.mockResolvedValue([{ id: "3" }]);
	// Each platform's own selection: containment on Android, overlap on iOS.
	nativeModule.getEventsAsync.mockImplementation(async (from, to) =>
		[EVENT, trip].filter(({ startDate, endDate }) =>
			Platform.OS === "android" ? startDate >= from && endDate <= to : startDate < to && endDate > from,
		),
	);
	const events = await service.listEvents({ from: "2027-06-05T00:00:00.000Z", to: "2027-06-06T00:00:00.000Z" });
	expect(events).toMatchObject([{ title: "Lisbon trip" }]);
});

test("a task's event lasts 30 minutes and shows as free", async () => {
	await service.createEvent("3", { title: "Tax return", deadline: EVENT.startDate }, EVENT.notes);
	expect(nativeModule.saveEventAsync.mock.lastCall[0]).toMatchObject({
		calendarId: "3",
		endDate: "2027-06-01T09:30:00.000Z",
		availability: Calendar.Availability.FREE,
	});
});

test("an update repeats the fields that iOS would reset", async () => {
	await service.updateEvent("7", { deadline: "2027-06-04T15:00:00.000Z" });
	expect(nativeModule.saveEventAsync.mock.lastCall[0]).toMatchObject({
		title: "Tax return",
		startDate: "2027-06-04T15:00:00.000Z",
		...Platform.select({ ios: { notes: "tern://task/1" } }),
	});
});

test("an all-day event runs between local midnights", async () => {
	const dates = Platform.select({
		ios: { startDate: new Date(2027, 5, 1), endDate: new Date(2027, 5, 2, 23, 59, 59) },
		android: { startDate: "2027-06-01T00:00:00.000Z", endDate: "2027-06-03T00:00:00.000Z" },
	});
	nativeModule.getEventByIdAsync.mockResolvedValue({ ...EVENT, ...dates, allDay: true });
	expect(await service.findEvent("7")).toMatchObject({
		startAt: new Date(2027, 5, 1).toISOString(),
		endAt: new Date(2027, 5, 3).toISOString(),
	});
});

test("a deleted event is not found", async () => {
	const code = Platform.select({ ios: "ERR_EVENT_NOT_FOUND", android: "E_EVENT_NOT_FOUND" });
	nativeModule.getEventByIdAsync.mockRejectedValue({ code });
	expect(await service.findEvent("7")).toBeUndefined();
});

test("any other failure is not mistaken for a deleted event", async () => {
	nativeModule.getEventByIdAsync.mockRejectedValue({ code: "E_MISSING_PERMISSIONS" });
	await expect(service.findEvent("7")).rejects.toEqual({ code: "E_MISSING_PERMISSIONS" });
});

test.each([
	[{ type: "success", url: "tern://settings/calendars?code=1" }, "tern://settings/calendars?code=1"],
	[{ type: "cancel" }, undefined],
])("an auth session that ends with %j returns %s", async (result, expectedUrl) => {
	WebBrowser.openAuthSessionAsync.mockResolvedValue(result);
	expect(await nativeAuthBrowserService.openAuthSession("https://provider.test", "tern://")).toBe(expectedUrl);
});
