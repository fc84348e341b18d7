import {
	createTaskEdit,
	createTaskSchema,
	type Task,
	type TaskChanges,
	type TaskSource,
	updateTaskSchema,
} from "@tern/protocol/tasks";
import { isEqual } from "es-toolkit/predicate/isEqual";
import type { AppClient } from "@/src/client";
import { getServerTimeMs } from "@/src/stores/message-expiry";
import type { TaskMutation } from "@/src/stores/planner-stores";
import { createId } from "@/src/utils/ids";
import { convertToLocalDateTime } from "@/src/utils/local-date-time";
import { applyTaskMutations } from "@/src/utils/tasks";
import { promptForNotifications } from "./notifications";

/** By the server's clock, because the later edit wins and other devices' edits are compared with it. */
function getEditTime({ stores }: AppClient): string {
	return new Date(getServerTimeMs(stores)).toISOString();
}

/** The user's tasks, including edits that the server has not received. */
export function listTasks({ userId, stores }: AppClient): readonly Task[] {
	return applyTaskMutations(userId, stores.planner.serverTasks.getAll(), stores.planner.pendingMutations.get());
}

export function findTask(client: AppClient, taskId: string): Task | undefined {
	return listTasks(client).find(({ id }) => id === taskId);
}

/** Shows `mutation` at once and resolves when it is on disk. It is sent whenever the server is reachable. */
export function queueTaskMutation({ stores }: AppClient, mutation: TaskMutation): Promise<void> {
	stores.planner.pendingMutations.set([...stores.planner.pendingMutations.get(), mutation]);
	return stores.planner.savePendingMutations();
}

/** Returns the new task's id. Works offline. */
export async function createTask(
	client: AppClient,
	fields: TaskChanges & { title: string; source?: TaskSource },
): Promise<string> {
	const creation = { ...createTaskSchema.parse(fields), id: createId(), editedAt: getEditTime(client) };
	await queueTaskMutation(client, { type: "create", taskId: creation.id, creation });
	if (fields.deadline) void promptForNotifications(client);
	return creation.id;
}

/** Pass only the fields that the user changed, so that concurrent edits of the others are kept. */
export async function updateTask(client: AppClient, task: Task, changes: TaskChanges): Promise<void> {
	const edit = createTaskEdit(task, updateTaskSchema.parse(changes), getEditTime(client));
	await queueTaskMutation(client, { type: "update", taskId: task.id, edit });
	if (changes.deadline) void promptForNotifications(client);
}

/** Compares as the editor displays them: to the minute, and without telling a repeated hour's two times apart. */
function isSameDeadline(first: string | null, second: string | null): boolean {
	return isEqual(first && convertToLocalDateTime(first), second && convertToLocalDateTime(second));
}

/** Saves the `fields` that differ from `openedTask`. If another device has deleted it, they become a new task. */
export async function saveEditedTask(
	client: AppClient,
	openedTask: Task,
	fields: Required<TaskChanges>,
): Promise<void> {
	const task = findTask(client, openedTask.id);
	if (!task) {
		await createTask(client, { ...fields, source: openedTask.source ?? undefined });
		return;
	}
	const { title, notes, deadline, progress, status } = fields;
	await updateTask(client, task, {
		...(title !== openedTask.title && { title }),
		...(notes !== openedTask.notes && { notes }),
		...(!isSameDeadline(deadline, openedTask.deadline) && { deadline }),
		...((progress !== openedTask.progress || status !== openedTask.status) && { progress, status }),
	});
}

export function deleteTask(client: AppClient, taskId: string): Promise<void> {
	return queueTaskMutation(client, { type: "delete", taskId });
}
