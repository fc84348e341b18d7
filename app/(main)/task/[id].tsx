import { useLocalSearchParams } from "expo-router";
import ListChecks from "lucide-react-native/icons/list-checks";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { TaskEditor } from "@/components/planner/task-editor";
import { EmptyState } from "@/components/ui/empty-state";
import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { useTasks } from "@/hooks/useTasks";

export default function TaskRoute(): ReactNode {
	const { t } = useTranslation();
	const { id } = useLocalSearchParams<{ id: string }>();
	const currentTask = useTasks().find((task) => task.id === id);
	// The editor keeps the task that it opened with, so an edit or deletion elsewhere discards no typed text.
	const [openedTask, setOpenedTask] = useState(currentTask);
	if (currentTask && openedTask?.id !== id) setOpenedTask(currentTask);

	if (openedTask?.id === id) return <TaskEditor key={id} task={openedTask} />;
	return (
		<Screen>
			<ScreenHeader />
			<EmptyState
				icon={ListChecks}
				title={t("planner.empty.missing.title")}
				message={t("planner.empty.missing.message")}
			/>
		</Screen>
	);
}
