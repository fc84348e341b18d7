import { buildAgenda, layOutTimeline, listDayEntries } from "@/src/utils/agenda";
import { listMonthWeeks } from "@/src/utils/calendar-dates";

const DAY = { from: "2027-06-10T00:00:00.000Z", to: "2027-06-11T00:00:00.000Z" };
const TASK_ID = "00000000-0000-4000-8000-000000000001";

function createEvent(start, end, fields = {}) {
	const span = { startAt: `2027-06-${start}:00.000Z`, endAt: `2027-06-${end}:00.000Z`, isAllDay: false };
	return { kind: "event", id: "1", title: "Lunch", notes: "", ...span, ...fields };
}

test.each([
	[0, "2026-12-27", 6],
	[1, "2026-12-28", 5],
	[6, "2026-12-26", 6],
])("with firstWeekday=%i, January 2027 starts on %s and has %i weeks", (firstWeekday, firstDate, weekCount) => {
	const weeks = listMonthWeeks("2027-01-14", firstWeekday);
	expect([weeks[0][0], weeks.length]).toEqual([firstDate, weekCount]);
});

test("the phone's copy of a task is not a second entry", () => {
	const tasks = [{ id: TASK_ID, title: "Renew passport", deadline: "2027-06-10T09:00:00.000Z" }];
	const deviceEvents = [createEvent("10T09:00", "10T09:30", { notes: `tern://task/${TASK_ID}` })];
	expect(buildAgenda({ tasks, serverEntries: [], deviceEvents }, DAY)).toMatchObject([{ kind: "task" }]);
});

test("the phone's copy of a Google event is not a second entry", () => {
	const serverEntries = [createEvent("10T12:00", "10T13:00", { provider: "google" })];
	const deviceEvents = [createEvent("10T12:00", "10T13:00"), createEvent("10T14:00", "10T15:00")];
	const entries = buildAgenda({ tasks: [], serverEntries, deviceEvents }, DAY);
	expect(entries.map(({ provider }) => provider)).toEqual(["google", "device"]);
});

test.each([
	["ends at its midnight", "09T22:00", "10T00:00", []],
	["is due at its midnight", "10T00:00", "10T00:00", [{ isAllDay: false }]],
	["starts at the next midnight", "11T00:00", "11T01:00", []],
	["runs overnight", "09T22:00", "10T06:00", [{ startAt: DAY.from, isAllDay: false }]],
	["covers it", "09T22:00", "12T06:00", [{ isAllDay: true }]],
])("a day lists an entry that %s correctly", (_name, start, end, expectedEntries) => {
	expect(listDayEntries([createEvent(start, end)], DAY)).toMatchObject(expectedEntries);
});

test("only overlapping entries share the timeline's width", () => {
	const entries = [
		createEvent("10T09:00", "10T10:00"),
		createEvent("10T09:30", "10T12:00"),
		createEvent("10T10:00", "10T11:00"),
		createEvent("10T12:00", "10T13:00"),
	];
	const columns = layOutTimeline(entries, DAY, 30).map((block) => `${block.columnIndex}/${block.columnCount}`);
	expect(columns).toEqual(["0/2", "1/2", "0/2", "0/1"]);
});
