import type { AgendaEntry, TimeRange } from "@tern/protocol/agenda";
import dayjs from "dayjs";
import { range } from "es-toolkit/math/range";
import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View, type ViewStyle } from "react-native";
import { PressableRow } from "@/components/ui/pressable-row";
import { Text } from "@/components/ui/text";
import { UserText } from "@/components/ui/user-text";
import { getElapsedMinutes, layOutTimeline } from "@/src/utils/agenda";
import { formatTime } from "@/src/utils/dates";
import { RADIUS, SPACING } from "@/theme/metrics";
import { createStylesHook, useThemeColors } from "@/theme/theme-context";
import { getEntryPresentation } from "./entry-presentation";

const HOUR_HEIGHT = 60;
const LABEL_WIDTH = 58;
/** At `HOUR_HEIGHT`, this is the height of a touch target. */
const MIN_BLOCK_MINUTES = 46;
/** The timeline extends beyond these hours when an entry does. */
const FIRST_HOUR = 8;
const LAST_HOUR = 20;

interface EntryBlockProps {
	entry: AgendaEntry;
	frame: ViewStyle;
}

function EntryBlock({ entry, frame }: EntryBlockProps): ReactNode {
	const colors = useThemeColors();
	const styles = useStyles();
	const { title, color, caption, onPress } = getEntryPresentation(entry);
	const Container = onPress ? PressableRow : View;
	const times = entry.startAt === entry.endAt ? [entry.startAt] : [entry.startAt, entry.endAt];
	return (
		<Container accessible onPress={onPress} style={[styles.block, frame]}>
			<View style={[styles.bar, { backgroundColor: colors[color] }]} />
			<View style={styles.fill}>
				<UserText text={title} variant="caption" weight="semibold" numberOfLines={1} />
				<Text variant="label" color="textSecondary" numberOfLines={1}>
					{times.map(formatTime).join(" – ")} · {caption}
				</Text>
			</View>
		</Container>
	);
}

interface DayTimelineProps {
	day: TimeRange;
	/** The day's timed entries, in start order. */
	entries: AgendaEntry[];
	now: string;
}

/** Positions are elapsed time, so the hour that a clock change skips is absent and the one it repeats appears twice. */
export function DayTimeline({ day, entries, now }: DayTimelineProps): ReactNode {
	const styles = useStyles();
	const scale = Math.max(useWindowDimensions().fontScale, 1);
	const blocks = layOutTimeline(entries, day, MIN_BLOCK_MINUTES);
	const firstHour = Math.floor(Math.min(FIRST_HOUR, ...blocks.map(({ startMinute }) => startMinute / 60)));
	const lastHour = Math.ceil(Math.max(LAST_HOUR, ...blocks.map(({ endMinute }) => endMinute / 60)));
	const nowMinute = getElapsedMinutes(day.from, now);
	const getOffset = (minute: number): number => (minute / 60 - firstHour) * HOUR_HEIGHT * scale;

	return (
		<View style={[styles.timeline, { height: getOffset(lastHour * 60) }]}>
			{range(firstHour, lastHour + 1).map((hour) => (
				<View key={hour} aria-hidden style={[styles.hour, { top: getOffset(hour * 60) }]}>
					<Text variant="label" color="textSecondary" style={{ width: LABEL_WIDTH * scale }}>
						{formatTime(dayjs(day.from).add(hour, "hour").toISOString())}
					</Text>
					<View style={styles.hourLine} />
				</View>
			))}
			<View style={[styles.fill, { marginStart: LABEL_WIDTH * scale }]}>
				{blocks.map(({ entry, startMinute, endMinute, columnIndex, columnCount }) => (
					<EntryBlock
						key={entry.id}
						entry={entry}
						frame={{
							top: getOffset(startMinute),
							height: getOffset(endMinute) - getOffset(startMinute),
							start: `${(100 * columnIndex) / columnCount}%`,
							width: `${100 / columnCount}%`,
						}}
					/>
				))}
				{now < day.to && nowMinute >= firstHour * 60 && nowMinute <= lastHour * 60 && (
					<View style={[styles.nowLine, { top: getOffset(nowMinute) }]} />
				)}
			</View>
		</View>
	);
}

const useStyles = createStylesHook((colors) => ({
	fill: { flex: 1 },
	timeline: { marginVertical: SPACING.md },
	hour: {
		position: "absolute",
		width: "100%",
		flexDirection: "row",
		alignItems: "center",
		transform: [{ translateY: "-50%" }],
	},
	hourLine: { flex: 1, height: StyleSheet.hairlineWidth, backgroundColor: colors.border },
	nowLine: { position: "absolute", width: "100%", height: 2, pointerEvents: "none", backgroundColor: colors.danger },
	block: {
		position: "absolute",
		flexDirection: "row",
		gap: SPACING.sm,
		overflow: "hidden",
		padding: SPACING.sm,
		borderRadius: RADIUS.sm,
		borderWidth: 1,
		borderColor: colors.background,
		backgroundColor: colors.surface,
	},
	bar: { width: 3, borderRadius: RADIUS.full },
}));
