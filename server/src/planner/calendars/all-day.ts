import type { TimeSpan } from "@tern/protocol/agenda";
import { parseZonedTime } from "../../core/zoned-time";

/** Moves an all-day span from its stored form, midnights in UTC, to the same dates' midnights in `timeZone`. */
export function localizeAllDaySpan<Span extends TimeSpan>(span: Span, timeZone: string): Span {
	if (!span.isAllDay) return span;
	const getLocalMidnight = (time: string): string => parseZonedTime(time.slice(0, 10), timeZone);
	return { ...span, startAt: getLocalMidnight(span.startAt), endAt: getLocalMidnight(span.endAt) };
}
