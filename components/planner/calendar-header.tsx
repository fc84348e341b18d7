import dayjs from "dayjs";
import { upperFirst } from "es-toolkit/string/upperFirst";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/ui/button";
import { IconButton } from "@/components/ui/icon-button";
import { Span, Text } from "@/components/ui/text";
import { shiftDate } from "@/src/utils/calendar-dates";

interface CalendarHeaderProps {
	date: string;
	today: string;
	/** The step of the arrows. */
	unit: "week" | "month";
	onSelect(date: string): void;
}

export function CalendarHeader({ date, today, unit, onSelect }: CalendarHeaderProps): ReactNode {
	const { t } = useTranslation();
	return (
		<View style={styles.row}>
			<Text role="heading" variant="heading" style={styles.title}>
				{upperFirst(dayjs(date).format("MMMM"))}{" "}
				<Span weight="regular" color="textSecondary">
					{dayjs(date).format("YYYY")}
				</Span>
			</Text>
			{date !== today && (
				<Button label={t("common.today")} variant="link" size="small" onPress={() => onSelect(today)} />
			)}
			<IconButton
				icon={ChevronLeft}
				label={t(`planner.calendar.previous.${unit}`)}
				variant="plain"
				onPress={() => onSelect(shiftDate(date, -1, unit))}
			/>
			<IconButton
				icon={ChevronRight}
				label={t(`planner.calendar.next.${unit}`)}
				variant="plain"
				onPress={() => onSelect(shiftDate(date, 1, unit))}
			/>
		</View>
	);
}

const styles = StyleSheet.create({
	row: { flexDirection: "row", alignItems: "center" },
	title: { flex: 1 },
});
