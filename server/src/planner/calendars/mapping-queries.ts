import type { CalendarLink } from "@tern/protocol/calendars";
import type { SyncedFields } from "@tern/protocol/task-events";
import { type Database, queryIds, queryRows } from "../../core/database";
import type { ProviderEvent } from "../providers/types";

export interface UnsyncedTask {
	taskId: string;
	eventId: string | null;
	syncedFields: SyncedFields | null;
}

/**
 * The tasks that changed, or whose event changed or went missing, since their last sync with `link`.
 * An unmapped task takes an event that already links to it, left by an earlier connection or an interrupted sync.
 */
export function listUnsyncedTasks(database: Database, link: CalendarLink, limit: number): Promise<UnsyncedTask[]> {
	return queryRows(
		database,
		`SELECT task.id AS "taskId",
			coalesce(mapping.event_id, (
				SELECT min(id) FROM calendar_events WHERE link_id = $1 AND referenced_task_id = task.id
			)) AS "eventId",
			CASE WHEN mapping.event_id IS NOT NULL
				THEN json_build_object('title', mapping.title, 'deadline', format_timestamp(mapping.deadline))
			END AS "syncedFields"
		FROM tasks task
		LEFT JOIN task_events mapping ON mapping.link_id = $1 AND mapping.task_id = task.id
		LEFT JOIN calendar_events event ON event.link_id = $1 AND event.id = mapping.event_id
		WHERE task.user_id = $2 AND (
			task.deadline IS DISTINCT FROM mapping.deadline
			OR task.title <> mapping.title
			OR event.etag IS DISTINCT FROM mapping.etag
		)
		ORDER BY task.change_id DESC LIMIT $3`,
		[link.id, link.userId, limit],
	);
}

export async function upsertMapping(
	database: Database,
	linkId: string,
	taskId: string,
	event: ProviderEvent,
	{ title, deadline }: SyncedFields,
): Promise<void> {
	await database.query(
		`INSERT INTO task_events (link_id, task_id, event_id, etag, title, deadline) VALUES ($1, $2, $3, $4, $5, $6)
		ON CONFLICT (task_id, link_id) DO UPDATE SET (event_id, etag, title, deadline) = ($3, $4, $5, $6)`,
		[linkId, taskId, event.id, event.etag, title, deadline],
	);
}

export async function deleteMapping(database: Database, linkId: string, taskId: string): Promise<void> {
	await database.query("DELETE FROM task_events WHERE link_id = $1 AND task_id = $2", [linkId, taskId]);
}

export async function deleteMappingsWithoutEvent(database: Database, linkId: string): Promise<void> {
	await database.query(
		`DELETE FROM task_events mapping
		WHERE link_id = $1 AND NOT EXISTS (SELECT FROM calendar_events WHERE link_id = $1 AND id = mapping.event_id)`,
		[linkId],
	);
}

/** The event id that a row of `tasks` reports. "google" sorts before "outlook". */
const EXTERNAL_EVENT_ID = `(
	SELECT event_id FROM task_events JOIN calendar_links link ON link.id = link_id
	WHERE task_id = tasks.id ORDER BY link.provider LIMIT 1
)`;

export function listTasksWithOutdatedEventId(database: Database, userId: string): Promise<string[]> {
	const sql = `SELECT id FROM tasks WHERE user_id = $1 AND external_event_id IS DISTINCT FROM ${EXTERNAL_EVENT_ID}`;
	return queryIds(database, sql, [userId]);
}

export async function copyExternalEventId(database: Database, taskId: string, changeId: number): Promise<void> {
	const sql = `UPDATE tasks SET external_event_id = ${EXTERNAL_EVENT_ID}, change_id = $2 WHERE id = $1`;
	await database.query(sql, [taskId, changeId]);
}
