import { applyTaskEdit, buildTask, isTaskOverdue, type Task, type TaskFilter } from "@tern/protocol/tasks";
import { normalizeSearchText } from "@tern/protocol/text";
import dayjs from "dayjs";
import { groupBy } from "es-toolkit/array/groupBy";
import { orderBy } from "es-toolkit/array/orderBy";
import type { TaskMutation } from "@/src/stores/planner-stores";

const SECTION_NAMES = ["overdue", "today", "upcoming", "done"] as const;

type SectionName = (typeof SECTION_NAMES)[number];

export type TaskListRow =
	{ type: "heading"; key: SectionName } | { type: "task"; key: string; task: Task; isFirst: boolean; isLast: boolean };

/** Returns the tasks as they will be once the server has applied `mutations`. */
export function applyTaskMutations(userId: string, tasks: readonly Task[], mutations: TaskMutation[]): readonly Task[] {
	if (mutations.length === 0) return tasks;
	const tasksById = new Map(tasks.map((task) => [task.id, task]));
	for (const mutation of mutations) {
		const task = tasksById.get(mutation.taskId);
		if (mutation.type === "delete") tasksById.delete(mutation.taskId);
		else if (mutation.type === "create") tasksById.set(mutation.taskId, task ?? buildTask(userId, mutation.creation));
		else if (task) tasksById.set(task.id, applyTaskEdit(task, mutation.edit));
	}
	return [...tasksById.values()];
}

export function filterTasks(tasks: readonly Task[], filter: TaskFilter, now: string): Task[] {
	return tasks.filter((task) => (filter === "overdue" ? isTaskOverdue(task, now) : task.status === filter));
}

/** Returns the tasks whose title or notes contain every word of `query`. */
export function searchTasks(tasks: readonly Task[], query: string): Task[] {
	const words = normalizeSearchText(query).split(" ");
	return tasks.filter(({ title, notes }) => {
		const text = normalizeSearchText(`${title} ${notes ?? ""}`);
		return words.every((word) => text.includes(word));
	});
}

/** Groups tasks under headings. A task without a deadline can be done today, so it follows today's deadlines. */
export function buildTaskRows(tasks: Task[], now: string): TaskListRow[] {
	const endOfToday = dayjs(now).endOf("day").toISOString();
	const getDueTime = (task: Task): string => task.deadline ?? endOfToday;
	const tasksBySection = groupBy(tasks, (task): SectionName => {
		if (task.status === "done") return "done";
		if (isTaskOverdue(task, now)) return "overdue";
		return getDueTime(task) <= endOfToday ? "today" : "upcoming";
	});

	return SECTION_NAMES.filter((name) => tasksBySection[name]).flatMap((name): TaskListRow[] => {
		const sortedTasks =
			name === "done"
				? orderBy(tasksBySection[name], ["completedAt"], ["desc"])
				: orderBy(tasksBySection[name], [getDueTime, "createdAt"], ["asc"]);
		const taskRows = sortedTasks.map((task, index): TaskListRow => {
			return { type: "task", key: task.id, task, isFirst: index === 0, isLast: index === sortedTasks.length - 1 };
		});
		return [{ type: "heading", key: name }, ...taskRows];
	});
}
