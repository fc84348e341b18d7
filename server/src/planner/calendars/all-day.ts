import type { TimeSpan } from "@tern/protocol/agenda";
import dayjs from "dayjs";
import timezone from "dayjs/plugin/timezone.js";
import utc from "dayjs/plugin/utc.js";

dayjs.extend(utc);
dayjs.extend(timezone);

/** Moves an all-day span from its stored form, midnights in UTC, to the same dates' midnights in `timeZone`. */
export function localizeAllDaySpan<Span extends TimeSpan>(span: Span, timeZone: string): Span {
	if (!span.isAllDay) return span;
	const getLocalMidnight = (time: string): string => dayjs.tz(time.slice(0, 10), timeZone).toISOString();
	return { ...span, startAt: getLocalMidnight(span.startAt), endAt: getLocalMidnight(span.endAt) };
}
