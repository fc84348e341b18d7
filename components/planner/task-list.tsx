import { FlashList } from "@shopify/flash-list";
import type { Task } from "@tern/protocol/tasks";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { ScrollContent } from "@/components/ui/scroll-content";
import { Text } from "@/components/ui/text";
import { useCurrentMinute } from "@/hooks/useCurrentMinute";
import { useTaskCompletion } from "@/hooks/useTaskCompletion";
import { buildTaskRows, type TaskListRow } from "@/src/utils/tasks";
import { SIZE, SPACING } from "@/theme/metrics";
import { TaskRow } from "./task-row";

interface TaskListProps {
	tasks: readonly Task[];
	selectTasks(tasks: Task[]): Task[];
	emptyState: ReactNode;
}

export function TaskList({ tasks, selectTasks, emptyState }: TaskListProps): ReactNode {
	const { t } = useTranslation();
	const now = useCurrentMinute();
	const { previousTasks, toggleTask } = useTaskCompletion();
	const paddingBottom = useSafeAreaInsets().bottom + SIZE.tabBarClearance;
	// A task that was just completed is positioned by its previous state, so that it stays in its row.
	const rows = buildTaskRows(selectTasks(tasks.map((task) => previousTasks.get(task.id) ?? task)), now);
	const currentTasks = new Map(tasks.map((task) => [task.id, task]));

	function renderRow(row: TaskListRow): ReactElement {
		if (row.type === "task") {
			const task = currentTasks.get(row.key) ?? row.task;
			return <TaskRow task={task} now={now} isFirst={row.isFirst} isLast={row.isLast} onToggle={toggleTask} />;
		}
		const color = row.key === "overdue" ? "danger" : "textSecondary";
		return (
			<Text role="heading" variant="bodySmall" weight="semibold" color={color} style={styles.heading}>
				{t(`planner.sections.${row.key}`)}
			</Text>
		);
	}

	if (rows.length === 0) return <ScrollContent hasTabBar>{emptyState}</ScrollContent>;
	return (
		<FlashList
			data={rows}
			keyExtractor={(row) => row.key}
			getItemType={(row) => row.type}
			renderItem={({ item }) => renderRow(item)}
			maintainVisibleContentPosition={{ disabled: true }}
			keyboardShouldPersistTaps="handled"
			keyboardDismissMode="on-drag"
			contentContainerStyle={{ paddingHorizontal: SPACING.xl, paddingBottom }}
		/>
	);
}

const styles = StyleSheet.create({
	heading: { paddingTop: SPACING.xl, paddingBottom: SPACING.md },
});
