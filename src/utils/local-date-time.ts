import dayjs, { type ConfigType } from "dayjs";
import { z } from "zod";

/** A wall-clock date (`YYYY-MM-DD`) and time (`HH:mm`) in the phone's time zone. */
export interface LocalDateTime {
	date: string;
	time: string;
}

export function convertToLocalDate(time: ConfigType): string {
	return dayjs(time).format("YYYY-MM-DD");
}

export function convertToLocalDateTime(time: ConfigType): LocalDateTime {
	return { date: convertToLocalDate(time), time: dayjs(time).format("HH:mm") };
}

/** The end of the working day, or of the day itself once that has passed. */
export function getDefaultDeadline(date: string): LocalDateTime {
	return { date, time: dayjs().isAfter(`${date}T17:00`) ? "23:59" : "17:00" };
}

/** False for a time that a daylight-saving change skips. */
export function isExistingLocalTime({ date, time }: LocalDateTime): boolean {
	const text = `${date}T${time}`;
	return dayjs(text).format("YYYY-MM-DDTHH:mm") === text;
}

/** Converts the value of a `DateTimeField` to an ISO 8601 time. A repeated local time is its first occurrence. */
export const localDateTimeSchema = z
	.object({ date: z.string(), time: z.string() })
	.refine(isExistingLocalTime, "does not exist in the local time zone")
	.transform(({ date, time }) => dayjs(`${date}T${time}`).toISOString());
