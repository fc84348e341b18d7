import dayjs from "dayjs";
import { upperFirst } from "es-toolkit/string/upperFirst";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { ListRow } from "@/components/ui/list-row";
import { ScrollContent } from "@/components/ui/scroll-content";
import { Spinner } from "@/components/ui/spinner";
import { Text } from "@/components/ui/text";
import { useAgenda } from "@/hooks/useAgenda";
import { listDayEntries } from "@/src/utils/agenda";
import { getDateRange, getMonthGridRange, listMonthWeeks, listWeekDates } from "@/src/utils/calendar-dates";
import { findRelativeDayName, getFirstWeekday } from "@/src/utils/calendar-locale";
import { playHaptic } from "@/src/utils/haptics";
import { convertToLocalDate } from "@/src/utils/local-date-time";
import { SPACING } from "@/theme/metrics";
import { AgendaRow } from "./agenda-row";
import { CalendarHeader } from "./calendar-header";
import { ConnectCalendarCard } from "./connect-calendar-card";
import { DateGrid } from "./date-grid";
import { DayTimeline } from "./day-timeline";

interface CalendarViewProps {
	date: string;
	now: string;
	onSelect(date: string): void;
	onAddTask(): void;
}

/** A month with the selected day's agenda, or a week with the selected day's timeline. */
export function CalendarView({ date, now, onSelect, onAddTask }: CalendarViewProps): ReactNode {
	const { t } = useTranslation();
	const [isDayView, setIsDayView] = useState(false);
	const firstWeekday = getFirstWeekday();
	const agenda = useAgenda(getMonthGridRange(date));

	const today = convertToLocalDate(now);
	const day = getDateRange(date, "day");
	const dayEntries = listDayEntries(agenda.entries, day);
	const listedEntries = isDayView ? dayEntries.filter(({ isAllDay }) => isAllDay) : dayEntries;
	const isEmpty = dayEntries.length === 0 && !agenda.isLoading && !agenda.hasError;
	const dayNames = [findRelativeDayName(date, now), dayjs(date).format(t("planner.calendar.dayFormat"))];

	function handleSelect(selectedDate: string): void {
		playHaptic("selection");
		onSelect(selectedDate);
	}

	return (
		<ScrollContent hasTabBar>
			<View>
				<CalendarHeader date={date} today={today} unit={isDayView ? "week" : "month"} onSelect={handleSelect} />
				<DateGrid
					weeks={isDayView ? [listWeekDates(date, firstWeekday)] : listMonthWeeks(date, firstWeekday)}
					showsOtherMonths={isDayView}
					entries={agenda.entries}
					selectedDate={date}
					today={today}
					onSelect={handleSelect}
				/>
			</View>
			<View style={styles.dayHeader}>
				<Text role="heading" variant="bodySmall" weight="semibold" color="textSecondary" style={styles.dayTitle}>
					{upperFirst(dayNames.filter(Boolean).join(", "))}
				</Text>
				{agenda.isLoading && <Spinner />}
				<Button
					label={t(isDayView ? "planner.calendar.monthView" : "planner.calendar.dayView")}
					variant="link"
					size="small"
					onPress={() => setIsDayView(!isDayView)}
				/>
			</View>
			{(listedEntries.length > 0 || isEmpty || agenda.hasError) && (
				<Card>
					{listedEntries.map((entry) => (
						<AgendaRow key={entry.id} entry={entry} />
					))}
					{isEmpty && (
						<ListRow
							title={t("planner.calendar.nothingPlanned")}
							color="textSecondary"
							trailing={<Button label={t("planner.addTask")} variant="elevated" size="small" onPress={onAddTask} />}
						/>
					)}
					{agenda.hasError && (
						<ListRow
							title={t("planner.calendar.loadFailed")}
							color="textSecondary"
							trailing={<Button label={t("common.tryAgain")} variant="elevated" size="small" onPress={agenda.reload} />}
						/>
					)}
				</Card>
			)}
			{isDayView ? (
				<DayTimeline day={day} entries={dayEntries.filter(({ isAllDay }) => !isAllDay)} now={now} />
			) : (
				<ConnectCalendarCard />
			)}
		</ScrollContent>
	);
}

const styles = StyleSheet.create({
	dayHeader: { flexDirection: "row", alignItems: "center", marginVertical: -SPACING.md },
	dayTitle: { flex: 1 },
});
