import type { AgendaEntry } from "@tern/protocol/agenda";
import dayjs from "dayjs";
import { uniqBy } from "es-toolkit/array/uniqBy";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { PressableScale } from "@/components/ui/pressable-scale";
import { Text } from "@/components/ui/text";
import { listDayEntries } from "@/src/utils/agenda";
import { getDateRange } from "@/src/utils/calendar-dates";
import type { ColorToken } from "@/theme/colors";
import { RADIUS, SIZE, SPACING } from "@/theme/metrics";
import { useThemeColors } from "@/theme/theme-context";
import { getEntryPresentation } from "./entry-presentation";

interface DateCellProps {
	date: string;
	entries: AgendaEntry[];
	isSelected: boolean;
	isToday: boolean;
	onSelect(date: string): void;
}

function getCellColors(isSelected: boolean, isToday: boolean): { background: ColorToken; text: ColorToken } {
	if (isSelected) return { background: "primary", text: "onPrimary" };
	return isToday ? { background: "accentSubtle", text: "accent" } : { background: "background", text: "textPrimary" };
}

function DateCell({ date, entries, isSelected, isToday, onSelect }: DateCellProps): ReactNode {
	const { t } = useTranslation();
	const colors = useThemeColors();
	const dayEntries = listDayEntries(entries, getDateRange(date, "day"));
	const { background, text } = getCellColors(isSelected, isToday);

	return (
		<PressableScale
			aria-label={t("planner.calendar.dateLabel", { date: dayjs(date).format("LL"), count: dayEntries.length })}
			aria-selected={isSelected}
			onPress={() => onSelect(date)}
			style={styles.cell}
		>
			<View style={[styles.circle, { backgroundColor: colors[background] }]}>
				<Text color={text} weight={isSelected || isToday ? "semibold" : "regular"} maxFontSizeMultiplier={1.4}>
					{dayjs(date).format("D")}
				</Text>
			</View>
			<View style={styles.dots}>
				{uniqBy(dayEntries, ({ kind }) => kind).map((entry) => (
					<View key={entry.kind} style={[styles.dot, { backgroundColor: colors[getEntryPresentation(entry).color] }]} />
				))}
			</View>
		</PressableScale>
	);
}

interface DateGridProps extends Pick<DateCellProps, "entries" | "onSelect"> {
	weeks: string[][];
	selectedDate: string;
	today: string;
	/** Whether dates outside the month of `selectedDate` are shown or left blank. */
	showsOtherMonths: boolean;
}

/** Weeks of dates, with a dot for each kind of entry on a date. */
export function DateGrid({ weeks, selectedDate, today, showsOtherMonths, ...cellProps }: DateGridProps): ReactNode {
	function renderCell(date: string): ReactNode {
		if (!showsOtherMonths && !dayjs(date).isSame(selectedDate, "month")) return <View key={date} style={styles.cell} />;
		return (
			<DateCell key={date} date={date} isSelected={date === selectedDate} isToday={date === today} {...cellProps} />
		);
	}

	return (
		<View>
			<View aria-hidden style={styles.week}>
				{weeks[0]?.map((date) => (
					<Text key={date} variant="label" color="textSecondary" isCentered style={styles.weekday}>
						{dayjs(date).format("dd")}
					</Text>
				))}
			</View>
			{weeks.map((week) => (
				<View key={week[0]} style={styles.week}>
					{week.map(renderCell)}
				</View>
			))}
		</View>
	);
}

const styles = StyleSheet.create({
	week: { flexDirection: "row" },
	weekday: { flex: 1, paddingBottom: SPACING.xs },
	cell: { flex: 1, minHeight: SIZE.touchTarget, alignItems: "center", gap: SPACING.xxs },
	circle: { minWidth: 34, minHeight: 34, alignItems: "center", justifyContent: "center", borderRadius: RADIUS.full },
	dots: { flexDirection: "row", gap: 3 },
	dot: { width: 5, height: 5, borderRadius: RADIUS.full },
});
