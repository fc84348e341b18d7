import dayjs from "dayjs";
import timezone from "dayjs/plugin/timezone.js";
import utc from "dayjs/plugin/utc.js";

dayjs.extend(utc);
dayjs.extend(timezone);

/** Converts a wall-clock date, or date and time, in `timeZone` to an ISO 8601 time in UTC. */
export function parseZonedTime(localTime: string, timeZone: string): string {
	return dayjs.tz(localTime, timeZone).toISOString();
}

/** Returns `YYYY-MM-DDTHH:mm` in `timeZone`. */
export function formatZonedTime(time: string, timeZone: string): string {
	return dayjs(time).tz(timeZone).format("YYYY-MM-DDTHH:mm");
}

/** Returns `dayCount` consecutive dates as `YYYY-MM-DD`, from `offsetDays` after the date of `start` in `timeZone`. */
export function listZonedDates(start: string, timeZone: string, dayCount: number, offsetDays = 0): string[] {
	const firstDate = dayjs.utc(formatZonedTime(start, timeZone));
	return Array.from({ length: dayCount }, (_, index) => firstDate.add(offsetDays + index, "day").format("YYYY-MM-DD"));
}
