import SearchX from "lucide-react-native/icons/search-x";
import { type ReactNode, useDeferredValue, useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { Screen } from "@/components/ui/screen";
import { HeaderRow } from "@/components/ui/screen-header";
import { SearchField } from "@/components/ui/search-field";
import { useHardwareBack } from "@/hooks/useHardwareBack";
import { useTasks } from "@/hooks/useTasks";
import { searchTasks } from "@/src/utils/tasks";
import { TaskList } from "./task-list";

interface TaskSearchProps {
	onClose(): void;
}

/** The Planner tab while its search field covers the title. It searches open and done tasks. */
export function TaskSearch({ onClose }: TaskSearchProps): ReactNode {
	const { t } = useTranslation();
	const tasks = useTasks();
	const [query, setQuery] = useState("");
	const deferredQuery = useDeferredValue(query);
	useHardwareBack(onClose);

	return (
		<Screen>
			<HeaderRow>
				<SearchField label={t("planner.search")} value={query} onChangeText={setQuery} autoFocus />
				<Button label={t("common.cancel")} variant="link" size="small" onPress={onClose} />
			</HeaderRow>
			<TaskList
				tasks={tasks}
				selectTasks={(candidates) => searchTasks(candidates, deferredQuery)}
				emptyState={
					<EmptyState
						icon={SearchX}
						title={t("planner.empty.search.title")}
						message={t("planner.empty.search.message")}
					/>
				}
			/>
		</Screen>
	);
}
