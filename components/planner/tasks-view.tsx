import { TASK_FILTERS, type TaskFilter } from "@tern/protocol/tasks";
import { router } from "expo-router";
import ListChecks from "lucide-react-native/icons/list-checks";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { FirstSyncPlaceholder } from "@/components/first-sync-placeholder";
import { Button } from "@/components/ui/button";
import { Chip, ChipGroup } from "@/components/ui/chip";
import { EmptyState } from "@/components/ui/empty-state";
import { useClient } from "@/contexts/session-context";
import { useCurrentMinute } from "@/hooks/useCurrentMinute";
import { useStoreValue } from "@/hooks/useStore";
import { useTasks } from "@/hooks/useTasks";
import { filterTasks } from "@/src/utils/tasks";
import { TaskList } from "./task-list";

export function TasksView(): ReactNode {
	const { t } = useTranslation();
	const tasks = useTasks();
	const now = useCurrentMinute();
	const { planner } = useClient().stores;
	const hasLoaded = useStoreValue(planner.lastSeenId) !== null;
	const syncError = useStoreValue(planner.syncError);
	const [filter, setFilter] = useState<TaskFilter>("open");

	const emptyState = (
		<EmptyState
			icon={ListChecks}
			title={t(`planner.empty.${filter}.title`)}
			message={t(`planner.empty.${filter}.message`)}
		>
			{filter === "open" && <Button label={t("planner.addTask")} onPress={() => router.navigate("/task/new")} />}
		</EmptyState>
	);

	return (
		<>
			<ChipGroup>
				{TASK_FILTERS.map((name) => (
					<Chip
						key={name}
						label={t(`planner.filters.${name}`)}
						count={name === "overdue" ? filterTasks(tasks, name, now).length : 0}
						countColor="danger"
						isSelected={name === filter}
						onPress={() => setFilter(name)}
					/>
				))}
			</ChipGroup>
			<TaskList
				key={filter}
				tasks={tasks}
				selectTasks={(candidates) => filterTasks(candidates, filter, now)}
				emptyState={hasLoaded ? emptyState : <FirstSyncPlaceholder error={syncError} />}
			/>
		</>
	);
}
