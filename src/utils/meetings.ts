import type { Meeting, MeetingMember, MeetingPeriod } from "@tern/protocol/meetings";
import dayjs from "dayjs";
import { compact } from "es-toolkit/array/compact";
import { groupBy } from "es-toolkit/array/groupBy";
import { t } from "i18next";
import { listWeekDates } from "./calendar-dates";
import { getFirstWeekday } from "./calendar-locale";
import { formatCallDuration } from "./calls";
import { formatTime } from "./dates";
import { convertToLocalDate } from "./local-date-time";
import { getDisplayName } from "./names";

export interface MeetingSection {
	title: string;
	meetings: Meeting[];
}

export function findMeetingMember(meeting: Meeting, userId: string | null): MeetingMember | undefined {
	return meeting.members.find(({ user }) => user.id === userId);
}

/** "30 min", "2 hours" or "1 h 30 min". */
export function formatMeetingDuration(durationMin: number): string {
	return durationMin % 60 === 0
		? t("meetings.hours", { count: durationMin / 60 })
		: formatCallDuration(durationMin * 60);
}

/** "Thu, Jan 7", or with the year when that is not the current one. */
export function formatMeetingDate(time: string): string {
	return dayjs(time).format(dayjs().isSame(time, "year") ? t("planner.dateFormat") : "ll");
}

/** "9:30 – 10:15" */
export function formatMeetingTimes({ startAt, durationMin }: Pick<Meeting, "startAt" | "durationMin">): string {
	return `${formatTime(startAt)} – ${formatTime(dayjs(startAt).add(durationMin, "minute").toISOString())}`;
}

/** When the meeting started, or else when it is due to. */
export function getMeetingStart({ startedAt, startAt }: Meeting): string {
	return startedAt ?? startAt;
}

/** The planned or actual length of a meeting, or why it has none. */
export function describeMeetingLength({ state, durationMin, startedAt, endedAt }: Meeting): string {
	if (state === "cancelled") return t("meetings.cancelled");
	if (!endedAt) return formatMeetingDuration(durationMin);
	return startedAt ? formatCallDuration(dayjs(endedAt).diff(startedAt, "second")) : t("meetings.neverStarted");
}

function getSectionTitle(time: string, period: MeetingPeriod, now: string): string {
	const [weekStart] = listWeekDates(convertToLocalDate(now), getFirstWeekday());
	const weekOffset = Math.floor(dayjs(time).diff(weekStart, "week", true));
	if (weekOffset === 0) return t("meetings.sections.thisWeek");
	if (weekOffset === 1) return t("meetings.sections.nextWeek");
	if (weekOffset === -1) return t("meetings.sections.lastWeek");
	return dayjs(time).isSame(now, "month")
		? t(`meetings.sections.thisMonth.${period}`)
		: dayjs(time).format(t("meetings.sections.monthFormat"));
}

/** Keeps the order of `meetings`. */
export function buildMeetingSections(meetings: Meeting[], period: MeetingPeriod, now: string): MeetingSection[] {
	const meetingsByTitle = groupBy(meetings, (meeting) =>
		getSectionTitle(meeting.endedAt ?? meeting.startAt, period, now),
	);
	return Object.entries(meetingsByTitle).map(([title, sectionMeetings]) => ({ title, meetings: sectionMeetings }));
}

/** The summary as plain text, for the clipboard and the share sheet. */
export function formatSummaryText(meeting: Meeting): string {
	const actionItems = meeting.actionItems.map(({ title, ownerId, deadline }) => {
		const owner = findMeetingMember(meeting, ownerId)?.user;
		return compact([title, owner && getDisplayName(owner), deadline && formatMeetingDate(deadline)]).join(" · ");
	});
	const formatList = (heading: string, items: string[]): string =>
		items.length > 0 ? [heading, ...items.map((item) => `• ${item}`)].join("\n") : "";
	return compact([
		meeting.title,
		meeting.summary,
		formatList(t("meetings.results.decisions"), meeting.decisions),
		formatList(t("meetings.results.actionItems"), actionItems),
	]).join("\n\n");
}
