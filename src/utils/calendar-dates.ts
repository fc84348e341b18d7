import type { TimeRange } from "@tern/protocol/agenda";
import dayjs from "dayjs";
import { range } from "es-toolkit/math/range";
import { convertToLocalDate } from "./local-date-time";

// A `date` is `YYYY-MM-DD` in the phone's time zone.

export function shiftDate(date: string, count: number, unit: "day" | "week" | "month"): string {
	return convertToLocalDate(dayjs(date).add(count, unit));
}

/** The day or month that contains `date`. A day has 23 or 25 hours when the clocks change. */
export function getDateRange(date: string, unit: "day" | "month"): TimeRange {
	const start = dayjs(date).startOf(unit);
	return { from: start.toISOString(), to: start.add(1, unit).startOf(unit).toISOString() };
}

/** The month of `date` and six days on each side, which covers every week that touches the month. */
export function getMonthGridRange(date: string): TimeRange {
	const { from, to } = getDateRange(date, "month");
	return { from: dayjs(from).subtract(6, "day").toISOString(), to: dayjs(to).add(6, "day").toISOString() };
}

export function listWeekDates(date: string, firstWeekday: number): string[] {
	const weekdayIndex = (dayjs(date).day() - firstWeekday + 7) % 7;
	return range(7).map((index) => shiftDate(date, index - weekdayIndex, "day"));
}

/** The whole weeks that cover the month of `date`. */
export function listMonthWeeks(date: string, firstWeekday: number): string[][] {
	const firstDate = convertToLocalDate(dayjs(date).startOf("month"));
	return range(6)
		.map((index) => listWeekDates(shiftDate(firstDate, index, "week"), firstWeekday))
		.filter((week) => week.some((weekDate) => dayjs(weekDate).isSame(date, "month")));
}
