import dayjs from "dayjs";
import * as Localization from "expo-localization";
import { t } from "i18next";
import { formatTime } from "./dates";

/** From 0 for Sunday. Monday when the phone has no setting. */
export function getFirstWeekday(): number {
	return (Localization.getCalendars()[0].firstWeekday ?? 2) - 1;
}

/** "Yesterday", "Today" or "Tomorrow", or undefined for any other day. */
export function findRelativeDayName(time: string, now: string): string | undefined {
	const names = [t("common.yesterday"), t("common.today"), t("planner.tomorrow")];
	return names.find((_name, index) =>
		dayjs(now)
			.add(index - 1, "day")
			.isSame(time, "day"),
	);
}

/** "Tomorrow, 18:00", or only the time for today. */
export function formatDayAndTime(time: string, now: string): string {
	if (dayjs(time).isSame(now, "day")) return formatTime(time);
	const dateFormat = dayjs(time).isSame(now, "year") ? t("planner.dateFormat") : "ll";
	const day = findRelativeDayName(time, now) ?? dayjs(time).format(dateFormat);
	return t("planner.dayAndTime", { day, time: formatTime(time) });
}
