import { isTaskOverdue, type Task } from "@tern/protocol/tasks";
import { router } from "expo-router";
import Check from "lucide-react-native/icons/check";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import MessageCircle from "lucide-react-native/icons/message-circle";
import Video from "lucide-react-native/icons/video";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Icon } from "@/components/ui/icon";
import { PressableRow } from "@/components/ui/pressable-row";
import { PressableScale } from "@/components/ui/pressable-scale";
import { Text } from "@/components/ui/text";
import { UserText } from "@/components/ui/user-text";
import { formatDayAndTime } from "@/src/utils/calendar-locale";
import { RADIUS, SPACING } from "@/theme/metrics";
import { createStylesHook } from "@/theme/theme-context";
import { ProgressRing } from "./progress-ring";

const CHECKBOX_COLUMN_WIDTH = 52;
const SOURCE_ICONS = { message: MessageCircle, meeting: Video };

interface TaskRowProps {
	task: Task;
	now: string;
	isFirst: boolean;
	isLast: boolean;
	onToggle(task: Task): void;
}

export function TaskRow({ task, now, isFirst, isLast, onToggle }: TaskRowProps): ReactNode {
	const { t } = useTranslation();
	const styles = useStyles();
	const { id, title, deadline, completedAt, progress, source } = task;
	const isDone = task.status === "done";
	const isOverdue = isTaskOverdue(task, now);
	const deadlineText = deadline ? formatDayAndTime(deadline, now) : t("planner.anyTime");

	return (
		<View style={[styles.card, isFirst && styles.firstCard, isLast && styles.lastCard]}>
			<PressableRow onPress={() => router.navigate(`/task/${id}`)} style={styles.row}>
				<View style={[styles.content, !isLast && styles.separator]}>
					<View style={styles.labels}>
						<UserText
							text={title}
							weight="medium"
							color={isDone ? "textSecondary" : "textPrimary"}
							numberOfLines={2}
							style={isDone && styles.doneTitle}
						/>
						<View style={styles.subtitle}>
							{isOverdue && <Icon icon={CircleAlert} color="danger" size={14} />}
							<Text variant="caption" color={isOverdue ? "danger" : "textSecondary"} style={styles.time}>
								{completedAt ? t("planner.doneAt", { time: formatDayAndTime(completedAt, now) }) : deadlineText}
							</Text>
							{source && <Icon icon={SOURCE_ICONS[source.type]} color="textSecondary" size={14} />}
						</View>
					</View>
					{progress > 0 && (
						<>
							<Text variant="caption" color="textSecondary">
								{t("planner.percent", { progress })}
							</Text>
							<ProgressRing progress={progress} />
						</>
					)}
				</View>
			</PressableRow>
			<PressableScale
				role="checkbox"
				aria-checked={isDone}
				aria-label={title}
				onPress={() => onToggle(task)}
				style={styles.checkboxTarget}
			>
				<View style={[styles.checkbox, isDone && styles.checkedBox]}>
					{isDone && <Icon icon={Check} color="onAccent" size={16} />}
				</View>
			</PressableScale>
		</View>
	);
}

const useStyles = createStylesHook((colors) => ({
	card: { overflow: "hidden", backgroundColor: colors.surface },
	firstCard: { borderTopLeftRadius: RADIUS.xl, borderTopRightRadius: RADIUS.xl },
	lastCard: { borderBottomLeftRadius: RADIUS.xl, borderBottomRightRadius: RADIUS.xl },
	row: { paddingStart: CHECKBOX_COLUMN_WIDTH },
	content: {
		minHeight: 64,
		flexDirection: "row",
		alignItems: "center",
		gap: SPACING.sm,
		paddingVertical: SPACING.md,
		paddingEnd: SPACING.xl,
	},
	separator: { borderBottomWidth: StyleSheet.hairlineWidth, borderBottomColor: colors.border },
	labels: { flex: 1 },
	subtitle: { flexDirection: "row", alignItems: "center", gap: SPACING.xs },
	time: { flexShrink: 1 },
	doneTitle: { textDecorationLine: "line-through" },
	checkboxTarget: {
		position: "absolute",
		top: 0,
		bottom: 0,
		width: CHECKBOX_COLUMN_WIDTH,
		justifyContent: "center",
		paddingStart: SPACING.xl,
	},
	checkbox: {
		width: 24,
		height: 24,
		alignItems: "center",
		justifyContent: "center",
		borderRadius: RADIUS.full,
		borderWidth: 1.5,
		borderColor: colors.borderStrong,
	},
	checkedBox: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
