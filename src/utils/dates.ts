import dayjs from "dayjs";
import * as Localization from "expo-localization";
import { t } from "i18next";

function countDaysAgo(time: string): number {
	return dayjs().startOf("day").diff(dayjs(time).startOf("day"), "day");
}

/** "9:41" or "9:41 AM", as the phone's clock is set. */
export function formatTime(time: string): string {
	return dayjs(time).format(Localization.getCalendars()[0].uses24hourClock ? "H:mm" : "h:mm A");
}

/** "Today", "Yesterday", a weekday within a week, otherwise the date. */
export function formatDay(time: string): string {
	const daysAgo = countDaysAgo(time);
	if (daysAgo === 0) return t("common.today");
	if (daysAgo === 1) return t("common.yesterday");
	return dayjs(time).format(daysAgo > 0 && daysAgo < 7 ? "dddd" : "LL");
}

/** The shortest form that identifies the time in a list row. */
export function formatListTime(time: string): string {
	const daysAgo = countDaysAgo(time);
	if (daysAgo <= 0) return formatTime(time);
	if (daysAgo < 7) return dayjs(time).format("ddd");
	return dayjs(time).format(dayjs().isSame(time, "year") ? t("common.shortDateFormat") : "l");
}
