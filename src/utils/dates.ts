import dayjs from "dayjs";
import * as Localization from "expo-localization";
import { t } from "i18next";

/** The start of the local day. */
export function getTodayMs(): number {
	return new Date(Date.now()).setHours(0, 0, 0, 0);
}

function countDaysAgo(time: string, todayMs: number): number {
	return dayjs(todayMs).diff(dayjs(time).startOf("day"), "day");
}

/** "9:41" or "9:41 AM", as the phone's clock is set. */
export function formatTime(time: string): string {
	return dayjs(time).format(Localization.getCalendars()[0].uses24hourClock ? "H:mm" : "h:mm A");
}

/** "Today", "Yesterday", a weekday within a week, otherwise the date. */
export function formatDay(time: string, todayMs = getTodayMs()): string {
	const daysAgo = countDaysAgo(time, todayMs);
	if (daysAgo === 0) return t("common.today");
	if (daysAgo === 1) return t("common.yesterday");
	return dayjs(time).format(daysAgo > 0 && daysAgo < 7 ? "dddd" : "LL");
}

/** The shortest form that identifies the time in a list row. */
export function formatListTime(time: string, todayMs = getTodayMs()): string {
	const daysAgo = countDaysAgo(time, todayMs);
	if (daysAgo <= 0) return formatTime(time);
	if (daysAgo < 7) return dayjs(time).format("ddd");
	return dayjs(time).format(dayjs(todayMs).isSame(time, "year") ? t("common.shortDateFormat") : "l");
}
