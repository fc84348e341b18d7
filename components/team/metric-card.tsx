import type { TeamActivityDay } from "@tern/protocol/teams";
import dayjs from "dayjs";
import { round } from "es-toolkit/math/round";
import { sum } from "es-toolkit/math/sum";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { BarChart } from "@/components/ui/bar-chart";
import { Icon, type IconComponent } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { RADIUS, SPACING } from "@/theme/metrics";
import { createStylesHook } from "@/theme/theme-context";

interface MetricCardProps {
	metric: Exclude<keyof TeamActivityDay, "date">;
	icon: IconComponent;
	days: TeamActivityDay[];
}

/** One metric's chart, under its total or the selected day's value. */
export function MetricCard({ metric, icon, days }: MetricCardProps): ReactNode {
	const { t } = useTranslation();
	const styles = useStyles();
	const [selectedIndex, setSelectedIndex] = useState<number>();
	const formatDate = (date?: string): string => dayjs(date).format(t("common.shortDateFormat"));
	const values = days.map((day) => day[metric]);
	const total = sum(values);
	const selectedDay = days.find((_day, index) => index === selectedIndex);
	const title = t(`teams.analytics.${metric}`);
	const valueText = t("teams.analytics.value", { value: selectedDay?.[metric] ?? total });
	const caption = selectedDay
		? t("teams.analytics.onDate", { date: formatDate(selectedDay.date) })
		: t("teams.analytics.dailyAverage", { value: round(total / days.length, 1) });

	return (
		<View style={styles.card}>
			<View style={styles.heading}>
				<Icon icon={icon} color="accent" size={16} />
				<Text role="heading" variant="bodySmall" weight="semibold" color="accent">
					{title}
				</Text>
			</View>
			<View style={styles.row}>
				<Text variant="title">{valueText}</Text>
				<Text variant="bodySmall" color="textSecondary">
					{caption}
				</Text>
			</View>
			<BarChart
				label={title}
				valueText={`${valueText}, ${caption}`}
				values={values}
				selectedIndex={selectedIndex}
				onSelect={setSelectedIndex}
			/>
			<View aria-hidden style={styles.row}>
				<Text variant="label" color="textSecondary">
					{formatDate(days[0]?.date)}
				</Text>
				<Text variant="label" color="textSecondary">
					{t("common.today")}
				</Text>
			</View>
		</View>
	);
}

const useStyles = createStylesHook((colors) => ({
	card: { gap: SPACING.xs, padding: SPACING.xl, borderRadius: RADIUS.xl, backgroundColor: colors.surface },
	heading: { flexDirection: "row", alignItems: "center", gap: SPACING.sm },
	row: { flexDirection: "row", flexWrap: "wrap", alignItems: "baseline", justifyContent: "space-between" },
}));
