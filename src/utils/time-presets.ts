import dayjs, { type ConfigType } from "dayjs";
import { t } from "i18next";
import { formatTime } from "./dates";
import { formatMeetingDate } from "./meetings";

const MORNING_HOUR = 9;
const EVENING_HOUR = 19;

export interface TimePreset {
	label: string;
	time: string;
}

/** The usual choices for "later", soonest first. */
export function listTimePresets(now: ConfigType): TimePreset[] {
	const today = dayjs(now).startOf("day");
	const inOneHour = dayjs(now).add(1, "hour").startOf("minute");
	return [
		{ label: t("planning.timePresets.inOneHour"), time: inOneHour },
		{ label: t("planning.timePresets.thisEvening"), time: today.hour(EVENING_HOUR) },
		{ label: t("planning.timePresets.tomorrowMorning"), time: today.add(1, "day").hour(MORNING_HOUR) },
		{ label: t("planning.timePresets.nextWeek"), time: today.add(7, "day").hour(MORNING_HOUR) },
	]
		.filter(({ time }) => time === inOneHour || time.isAfter(inOneHour))
		.map(({ label, time }) => ({ label, time: time.toISOString() }));
}

/** "Thu, Jan 7, 9:30" */
export function formatDateTime(time: string): string {
	return `${formatMeetingDate(time)}, ${formatTime(time)}`;
}
