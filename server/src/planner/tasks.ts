import { randomUUID } from "node:crypto";
import { ApiError } from "@tern/protocol/errors";
import { applyTaskEdit, buildTask, type CreateTaskInput, type Task, type UpdateTaskInput } from "@tern/protocol/tasks";
import type { ServerContext } from "../context";
import { type Database, runTransaction } from "../core/database";
import { getUserRoom } from "../core/rooms";
import { enqueueUserSyncs } from "./calendars/sync-queue";
import { eraseTask, findTask, incrementTaskCounter, upsertTask } from "./task-queries";
import { validateTaskSource } from "./task-source";

/** Capped at the current time, so that a device with a fast clock cannot outrank later edits. */
function getEditTime({ clock }: ServerContext, editedAt: string | undefined): string {
	const now = clock.now().toISOString();
	return editedAt && editedAt < now ? editedAt : now;
}

function requireTask(task: Task | undefined, taskId: string): Task {
	if (!task) throw new ApiError("not_found", `no task with id=${taskId}`);
	return task;
}

/** Runs `writeTask` under the user's task lock, then notifies the user's devices and calendars. */
async function commitTaskChange<Result>(
	context: ServerContext,
	userId: string,
	writeTask: (transaction: Database, changeId: number) => Promise<Result>,
): Promise<Result> {
	const result = await runTransaction(context.database, async (transaction) =>
		writeTask(transaction, await incrementTaskCounter(transaction, userId)),
	);
	context.io.to(getUserRoom(userId)).emit("task:update");
	await enqueueUserSyncs(context, userId);
	return result;
}

/** A repeated `input.id` returns the existing task. */
export async function createTask(context: ServerContext, userId: string, input: CreateTaskInput): Promise<Task> {
	await validateTaskSource(context, userId, input.source);
	const id = input.id ?? randomUUID();
	const task = buildTask(userId, { ...input, id, editedAt: getEditTime(context, input.editedAt) });
	return commitTaskChange(context, userId, async (transaction, changeId) => {
		const existingTask = await findTask(transaction, userId, id);
		return existingTask ?? requireTask(await upsertTask(transaction, task, changeId), id);
	});
}

export function updateTask(
	context: ServerContext,
	userId: string,
	taskId: string,
	input: UpdateTaskInput,
): Promise<Task> {
	return commitTaskChange(context, userId, async (transaction, changeId) => {
		const task = requireTask(await findTask(transaction, userId, taskId), taskId);
		const editedTask = applyTaskEdit(task, { ...input, editedAt: getEditTime(context, input.editedAt) });
		await upsertTask(transaction, editedTask, changeId);
		return editedTask;
	});
}

export function deleteTask(context: ServerContext, userId: string, taskId: string): Promise<void> {
	return commitTaskChange(context, userId, async (transaction, changeId) => {
		requireTask(await findTask(transaction, userId, taskId), taskId);
		await eraseTask(transaction, taskId, changeId);
	});
}
