import type { TimeRange } from "@tern/protocol/agenda";
import type { Task, TaskChangePage, TaskFilter } from "@tern/protocol/tasks";
import { type Database, queryOptionalRow, queryRow, queryRows } from "../core/database";

const CHANGE_PAGE_SIZE = 200;

const TASK_COLUMNS = `id, user_id AS "userId", title, notes, deadline, progress, status, source,
	external_event_id AS "externalEventId", completed_at AS "completedAt", created_at AS "createdAt", edit_times AS "editTimes"`;

/** Returns the next change id. The row lock serializes the user's task writes until `transaction` ends. */
export async function incrementTaskCounter(transaction: Database, userId: string): Promise<number> {
	const { changeId } = await queryRow<{ changeId: number }>(
		transaction,
		`INSERT INTO task_counters (user_id, last_change_id) VALUES ($1, 1)
		ON CONFLICT (user_id) DO UPDATE SET last_change_id = task_counters.last_change_id + 1
		RETURNING last_change_id AS "changeId"`,
		[userId],
	);
	return changeId;
}

export function findTask(database: Database, userId: string, taskId: string): Promise<Task | undefined> {
	return queryOptionalRow<Task>(
		database,
		`SELECT ${TASK_COLUMNS} FROM tasks WHERE id = $2 AND user_id = $1 AND NOT is_deleted`,
		[userId, taskId],
	);
}

/** Returns undefined when `task.id` belongs to another user's task or to a deleted one. */
export function upsertTask(database: Database, task: Task, changeId: number): Promise<Task | undefined> {
	const { id, userId, title, notes, deadline, progress, status, completedAt, createdAt, editTimes, source } = task;
	return queryOptionalRow<Task>(
		database,
		`INSERT INTO tasks (id, user_id, created_at, title, notes, deadline, progress, status, completed_at, edit_times, change_id, source)
		VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12)
		ON CONFLICT (id) DO UPDATE
		SET (title, notes, deadline, progress, status, completed_at, edit_times, change_id) = ($4, $5, $6, $7, $8, $9, $10, $11)
		WHERE tasks.user_id = $2 AND NOT tasks.is_deleted
		RETURNING ${TASK_COLUMNS}`,
		[id, userId, createdAt, title, notes, deadline, progress, status, completedAt, editTimes, changeId, source],
	);
}

export async function eraseTask(database: Database, taskId: string, changeId: number): Promise<void> {
	await database.query(
		"UPDATE tasks SET is_deleted = true, title = '', notes = NULL, deadline = NULL, source = NULL, change_id = $2 WHERE id = $1",
		[taskId, changeId],
	);
}

export function listTasks(database: Database, userId: string, now: Date, filter?: TaskFilter): Promise<Task[]> {
	return queryRows<Task>(
		database,
		`SELECT ${TASK_COLUMNS} FROM tasks
		WHERE user_id = $1 AND NOT is_deleted
			AND ($3::text IS NULL OR status = $3 OR ($3 = 'overdue' AND status = 'open' AND deadline < $2))
		ORDER BY deadline, created_at`,
		[userId, now, filter],
	);
}

export function listTasksDueInRange(database: Database, userId: string, { from, to }: TimeRange): Promise<Task[]> {
	return queryRows<Task>(
		database,
		`SELECT ${TASK_COLUMNS} FROM tasks WHERE user_id = $1 AND deadline >= $2 AND deadline < $3`,
		[userId, from, to],
	);
}

export async function listTaskChanges(database: Database, userId: string, lastSeenId: number): Promise<TaskChangePage> {
	const rows = await queryRows<Task & { changeId: number; isDeleted: boolean }>(
		database,
		`SELECT ${TASK_COLUMNS}, change_id AS "changeId", is_deleted AS "isDeleted"
		FROM tasks WHERE user_id = $1 AND change_id > $2 ORDER BY change_id LIMIT $3`,
		[userId, lastSeenId, CHANGE_PAGE_SIZE],
	);
	const hasMore = rows.length === CHANGE_PAGE_SIZE;
	const page: TaskChangePage = { tasks: [], deletedTaskIds: [], nextChangeId: lastSeenId, hasMore };
	for (const { changeId, isDeleted, ...task } of rows) {
		if (isDeleted) page.deletedTaskIds.push(task.id);
		else page.tasks.push(task);
		page.nextChangeId = changeId;
	}
	return page;
}

/** Open tasks due between `from` and `to`, except those whose deadline had already passed when it was set. */
export function listUnremindedTasks(database: Database, from: Date, to: Date): Promise<Task[]> {
	return queryRows<Task>(
		database,
		`SELECT ${TASK_COLUMNS} FROM tasks
		WHERE status = 'open' AND deadline BETWEEN $1 AND $2 AND reminded_deadline IS DISTINCT FROM deadline
			AND deadline > (edit_times ->> 'deadline')::timestamptz`,
		[from, to],
	);
}

/** Returns false when another process has already marked this deadline. */
export async function markTaskReminded(database: Database, { id, deadline }: Task): Promise<boolean> {
	const { rowCount } = await database.query(
		"UPDATE tasks SET reminded_deadline = $2 WHERE id = $1 AND reminded_deadline IS DISTINCT FROM $2",
		[id, deadline],
	);
	return rowCount === 1;
}
