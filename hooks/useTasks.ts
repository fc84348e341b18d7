import type { Task } from "@tern/protocol/tasks";
import { useClient } from "@/contexts/session-context";
import { applyTaskMutations } from "@/src/utils/tasks";
import { useRecords, useStoreValue } from "./useStore";

/** The user's tasks, including edits that the server has not received. */
export function useTasks(): readonly Task[] {
	const { userId, stores } = useClient();
	const serverTasks = useRecords(stores.planner.serverTasks);
	const pendingMutations = useStoreValue(stores.planner.pendingMutations);
	return applyTaskMutations(userId, serverTasks, pendingMutations);
}
