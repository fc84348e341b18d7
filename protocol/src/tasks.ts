import { z } from "zod";
import { createNameSchema, createTextSchema, idSchema } from "./text";
import { instantSchema } from "./time";

export const MAX_TASK_TITLE_LENGTH = 200;
export const MAX_TASK_NOTES_LENGTH = 20_000;
/** How long before a deadline its reminder is sent. */
export const REMINDER_LEAD_MIN = 15;
export const TASK_FILTERS = ["open", "done", "overdue"] as const;

export type TaskFilter = (typeof TASK_FILTERS)[number];

/** The units in which edits conflict. `progress` includes `status`, because each constrains the other. */
type EditUnit = "title" | "notes" | "deadline" | "progress";

/** Holds only ids. What they refer to is fetched with the viewer's current access. */
const taskSourceSchema = z.discriminatedUnion("type", [
	z.object({ type: z.literal("message"), conversationId: idSchema, messageId: idSchema }),
	z.object({ type: z.literal("meeting"), meetingId: idSchema, actionItemId: idSchema }),
]);

export type TaskSource = z.infer<typeof taskSourceSchema>;

export interface Task {
	id: string;
	userId: string;
	title: string;
	notes: string | null;
	deadline: string | null;
	progress: number;
	status: "open" | "done";
	/** What the task was made from. */
	source: TaskSource | null;
	/** The task's event in the linked Google calendar, else in Outlook. A device's stored copy may lack the field. */
	externalEventId?: string | null;
	completedAt: string | null;
	createdAt: string;
	/** The time of the latest edit of each field. */
	editTimes: Record<EditUnit, string>;
}

/** What changed after a client's `lastSeenId`. */
export interface TaskChangePage {
	tasks: Task[];
	deletedTaskIds: string[];
	nextChangeId: number;
	hasMore: boolean;
}

export const taskFieldsSchema = z.object({
	title: createNameSchema(MAX_TASK_TITLE_LENGTH),
	notes: createTextSchema(MAX_TASK_NOTES_LENGTH)
		.nullable()
		.transform((notes) => notes || null),
	deadline: instantSchema.nullable(),
	progress: z.int().min(0).max(100),
	status: z.enum(["open", "done"]),
});

/** `editedAt` is when the user made the edit, which is earlier than the request for an offline edit. */
export const updateTaskSchema = taskFieldsSchema.extend({ editedAt: instantSchema }).partial();

/** A client that supplies `id` can repeat the request safely. */
export const createTaskSchema = updateTaskSchema.extend({
	id: idSchema.optional(),
	title: taskFieldsSchema.shape.title,
	source: taskSourceSchema.optional(),
});

export const listTasksSchema = z.object({ statusFilter: z.enum(TASK_FILTERS).optional() });
export const listTaskChangesSchema = z.object({ lastSeenId: z.coerce.number().int().nonnegative() });

export type UpdateTaskInput = z.infer<typeof updateTaskSchema>;
export type CreateTaskInput = z.infer<typeof createTaskSchema>;
export type TaskChanges = Omit<UpdateTaskInput, "editedAt">;
export type TaskEdit = TaskChanges & { editedAt: string };
export type TaskCreation = TaskEdit & { id: string; title: string; source?: TaskSource };

export function isTaskOverdue({ status, deadline }: Task, now: string): boolean {
	return status === "open" && deadline !== null && deadline < now;
}

function listEditUnits({ title, notes, deadline, progress, status }: TaskChanges): EditUnit[] {
	const values = { title, notes, deadline, progress: progress ?? status };
	return (Object.keys(values) as EditUnit[]).filter((unit) => values[unit] !== undefined);
}

/** Returns `changes` as an edit made at `time`, or later if needed to follow every edit that `task` already has. */
export function createTaskEdit(task: Task, changes: TaskChanges, time: string): TaskEdit {
	const editTimes = [time, ...listEditUnits(changes).map((unit) => task.editTimes[unit])];
	return { ...changes, editedAt: new Date(Math.max(...editTimes.map(Date.parse))).toISOString() };
}

/** Done means 100. A lower progress reopens a done task, and reopening without a progress starts from 0. */
function getCompletion(task: Task, edit: TaskEdit): Pick<Task, "status" | "progress" | "completedAt"> {
	const status = edit.status ?? (edit.progress === 100 ? task.status : "open");
	if (status === "done") return { status, progress: 100, completedAt: task.completedAt ?? edit.editedAt };
	return { status, progress: edit.progress ?? (task.status === "done" ? 0 : task.progress), completedAt: null };
}

/** Applies each field of `edit` unless `task` has a later edit of that field. */
export function applyTaskEdit(task: Task, edit: TaskEdit): Task {
	const result = { ...task, editTimes: { ...task.editTimes } };
	for (const unit of listEditUnits(edit)) {
		if (edit.editedAt < task.editTimes[unit]) continue;
		Object.assign(result, unit === "progress" ? getCompletion(task, edit) : { [unit]: edit[unit] });
		result.editTimes[unit] = edit.editedAt;
	}
	return result;
}

export function buildTask(userId: string, creation: TaskCreation): Task {
	const { id, title, editedAt } = creation;
	const emptyTask: Task = {
		id,
		userId,
		title,
		notes: null,
		deadline: null,
		progress: 0,
		status: "open",
		source: creation.source ?? null,
		externalEventId: null,
		completedAt: null,
		createdAt: editedAt,
		editTimes: { title: editedAt, notes: editedAt, deadline: editedAt, progress: editedAt },
	};
	return applyTaskEdit(emptyTask, creation);
}
