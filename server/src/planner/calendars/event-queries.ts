import { type EventEntry, overlapsRange, type TimeRange } from "@tern/protocol/agenda";
import { type Database, queryRows } from "../../core/database";
import type { EventChanges, ProviderEvent } from "../providers/types";
import { localizeAllDaySpan } from "./all-day";

/** Returns the number of rows that changed. */
export async function upsertEvents(database: Database, linkId: string, events: ProviderEvent[]): Promise<number> {
	const { rowCount } = await database.query(
		`INSERT INTO calendar_events AS stored
			(link_id, id, etag, series_id, referenced_task_id, title, start_at, end_at, is_all_day, is_busy)
		SELECT $1, event.* FROM jsonb_to_recordset($2) AS event (
			id text, etag text, "seriesId" text, "referencedTaskId" uuid, title text,
			"startAt" timestamptz, "endAt" timestamptz, "isAllDay" boolean, "isBusy" boolean
		)
		ON CONFLICT (link_id, id) DO UPDATE SET
			etag = excluded.etag, series_id = excluded.series_id, referenced_task_id = excluded.referenced_task_id,
			title = excluded.title, start_at = excluded.start_at, end_at = excluded.end_at,
			is_all_day = excluded.is_all_day, is_busy = excluded.is_busy
		WHERE stored IS DISTINCT FROM excluded`,
		[linkId, JSON.stringify(events)],
	);
	return rowCount ?? 0;
}

/** Deletes events by their own id or their series' id. Returns the number of deleted rows. */
export async function deleteEvents(database: Database, linkId: string, ids: string[]): Promise<number> {
	const { rowCount } = await database.query(
		"DELETE FROM calendar_events WHERE link_id = $1 AND (id = ANY($2) OR series_id = ANY($2))",
		[linkId, ids],
	);
	return rowCount ?? 0;
}

/** Deletes what a full listing, or a series that was listed again, no longer has. Returns the number of deleted rows. */
export async function deleteUnlistedEvents(
	database: Database,
	linkId: string,
	{ events, relistedSeriesIds }: EventChanges,
	isFullListing: boolean,
): Promise<number> {
	const { rowCount } = await database.query(
		"DELETE FROM calendar_events WHERE link_id = $1 AND ($2 OR series_id = ANY($3)) AND id <> ALL($4)",
		[linkId, isFullListing, relistedSeriesIds, events.map(({ id }) => id)],
	);
	return rowCount ?? 0;
}

/** The events of a user's linked calendars that overlap `range`, except the events of tasks. */
export async function listEventEntries(
	database: Database,
	userId: string,
	range: TimeRange,
	timeZone: string,
): Promise<EventEntry[]> {
	// The one-day margin covers all-day events in every time zone.
	const entries = await queryRows<EventEntry>(
		database,
		`SELECT 'event' AS kind, link.provider || ':' || event.id AS id, link.provider, event.title,
			event.start_at AS "startAt", event.end_at AS "endAt", event.is_all_day AS "isAllDay", event.is_busy AS "isBusy"
		FROM calendar_links link
		JOIN calendar_events event ON event.link_id = link.id
		WHERE link.user_id = $1
			AND event.end_at > $2::timestamptz - interval '1 day' AND event.start_at < $3::timestamptz + interval '1 day'
			AND NOT EXISTS (SELECT FROM task_events WHERE link_id = event.link_id AND event_id = event.id)`,
		[userId, range.from, range.to],
	);
	return entries.map((entry) => localizeAllDaySpan(entry, timeZone)).filter((entry) => overlapsRange(entry, range));
}
