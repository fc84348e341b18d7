import type { Task } from "@tern/protocol/tasks";
import { useState } from "react";
import { useDebouncedCallback } from "use-debounce";
import { useClient } from "@/contexts/session-context";
import { updateTask } from "@/src/actions/tasks";
import { playHaptic } from "@/src/utils/haptics";
import { showErrorToast } from "@/src/utils/toast";

const UNDO_WINDOW_MS = 2_000;

interface TaskCompletion {
	/** The tasks completed within the undo window, as they were before, by id. */
	previousTasks: ReadonlyMap<string, Task>;
	/** Reopening a task within the undo window restores its progress. */
	toggleTask(task: Task): void;
}

export function useTaskCompletion(): TaskCompletion {
	const client = useClient();
	const [previousTasks, setPreviousTasks] = useState<ReadonlyMap<string, Task>>(new Map());
	const scheduleReset = useDebouncedCallback(() => setPreviousTasks(new Map()), UNDO_WINDOW_MS);

	function toggleTask(task: Task): void {
		if (task.status === "done") {
			playHaptic("selection");
			updateTask(client, task, { status: "open", progress: previousTasks.get(task.id)?.progress }).catch(
				showErrorToast,
			);
			return;
		}
		playHaptic("success");
		setPreviousTasks(new Map(previousTasks).set(task.id, task));
		scheduleReset();
		updateTask(client, task, { status: "done" }).catch(showErrorToast);
	}

	return { previousTasks, toggleTask };
}
