import type { AgendaEntry } from "@tern/protocol/agenda";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Icon } from "@/components/ui/icon";
import { PressableRow } from "@/components/ui/pressable-row";
import { Text } from "@/components/ui/text";
import { UserText } from "@/components/ui/user-text";
import { formatTime } from "@/src/utils/dates";
import { RADIUS, SPACING } from "@/theme/metrics";
import { createStylesHook, useThemeColors } from "@/theme/theme-context";
import { getEntryPresentation } from "./entry-presentation";

const TIME_COLUMN_WIDTH = 68;

interface AgendaRowProps {
	entry: AgendaEntry;
}

export function AgendaRow({ entry }: AgendaRowProps): ReactNode {
	const { t } = useTranslation();
	const colors = useThemeColors();
	const styles = useStyles();
	const { title, color, icon, caption, trailing, onPress } = getEntryPresentation(entry);
	const Container = onPress ? PressableRow : View;

	return (
		<View style={styles.row}>
			<Container accessible onPress={onPress} style={styles.content}>
				<View style={styles.times}>
					<Text variant="bodySmall" weight="semibold">
						{entry.isAllDay ? t("planner.calendar.allDay") : formatTime(entry.startAt)}
					</Text>
					{!entry.isAllDay && (
						<Text variant="caption" color="textSecondary">
							{entry.kind === "task" ? t("planner.calendar.due") : formatTime(entry.endAt)}
						</Text>
					)}
				</View>
				<View style={[styles.bar, { backgroundColor: colors[color] }]} />
				<View style={styles.labels}>
					<UserText text={title} weight="medium" numberOfLines={2} />
					<View style={styles.caption}>
						<Icon icon={icon} color="textSecondary" size={14} />
						<Text variant="caption" color="textSecondary" style={styles.captionText}>
							{caption}
						</Text>
					</View>
				</View>
			</Container>
			{trailing ? <View style={styles.trailing}>{trailing}</View> : null}
			<View style={styles.separator} />
		</View>
	);
}

const useStyles = createStylesHook((colors) => ({
	row: { flexDirection: "row", alignItems: "center" },
	content: {
		flex: 1,
		flexDirection: "row",
		alignItems: "center",
		gap: SPACING.md,
		paddingHorizontal: SPACING.xl,
		paddingVertical: SPACING.lg,
	},
	times: { minWidth: TIME_COLUMN_WIDTH },
	bar: { width: 3, alignSelf: "stretch", borderRadius: RADIUS.full },
	labels: { flex: 1, paddingStart: SPACING.xxs },
	caption: { flexDirection: "row", alignItems: "center", gap: SPACING.xs },
	captionText: { flexShrink: 1 },
	trailing: { paddingEnd: SPACING.xl },
	separator: {
		position: "absolute",
		start: SPACING.xl + TIME_COLUMN_WIDTH + SPACING.md,
		end: 0,
		bottom: 0,
		height: StyleSheet.hairlineWidth,
		backgroundColor: colors.border,
	},
}));
