import { getTaskEventEnd, parseTaskId, type SyncedFields } from "@tern/protocol/task-events";
import { z } from "zod";
import { eventTitleSchema } from "./requests";
import type { EventChanges, ProviderEvent } from "./types";

/** Graph answers in UTC, but without an offset. */
const timeSchema = z
	.object({ dateTime: z.string() })
	.transform(({ dateTime }) => new Date(`${dateTime}Z`).toISOString());

export const outlookEventSchema = z.object({
	id: z.string(),
	"@odata.etag": z.string(),
	type: z.string(),
	subject: eventTitleSchema.nullable(),
	start: timeSchema,
	end: timeSchema,
	isAllDay: z.boolean(),
	isCancelled: z.boolean().optional(),
	seriesMasterId: z.string().nullish(),
	bodyPreview: z.string().nullish(),
	showAs: z.string().optional(),
	lastModifiedDateTime: z.coerce.date().optional(),
});

/** In a delta, an occurrence has only these fields. The rest are its series master's. */
const occurrenceSchema = outlookEventSchema
	.pick({ id: true, "@odata.etag": true, start: true, end: true })
	.extend({ type: z.literal("occurrence"), seriesMasterId: z.string() });

export type OutlookEvent = z.infer<typeof outlookEventSchema>;

export function convertOutlookEvent(event: OutlookEvent): ProviderEvent {
	const readTime = (time: string): string => (event.isAllDay ? `${time.slice(0, 10)}T00:00:00.000Z` : time);
	return {
		id: event.id,
		etag: event["@odata.etag"],
		seriesId: event.seriesMasterId ?? null,
		referencedTaskId: parseTaskId(event.bodyPreview),
		title: event.subject ?? "",
		startAt: readTime(event.start),
		endAt: readTime(event.end),
		isAllDay: event.isAllDay,
		isBusy: event.showAs !== "free",
		updatedAt: event.lastModifiedDateTime?.toISOString() ?? null,
	};
}

export function buildOutlookEventBody({ title, deadline }: Partial<SyncedFields>): object {
	if (!deadline) return { subject: title };
	const formatTime = (time: string): object => ({ dateTime: time.replace("Z", ""), timeZone: "UTC" });
	return { subject: title, isAllDay: false, start: formatTime(deadline), end: formatTime(getTaskEventEnd(deadline)) };
}

/** Completes the occurrence stubs and partial updates of one delta round, with `fetchEvent` for what it lacks. */
export async function resolveDeltaItems(
	itemsById: Map<string, object>,
	fetchEvent: (eventId: string) => Promise<OutlookEvent | undefined>,
): Promise<Omit<EventChanges, "cursor">> {
	const completeEvents = new Map<string, OutlookEvent | undefined>();

	async function getCompleteEvent(id: string): Promise<OutlookEvent | undefined> {
		if (!completeEvents.has(id)) {
			completeEvents.set(id, outlookEventSchema.safeParse(itemsById.get(id)).data ?? (await fetchEvent(id)));
		}
		return completeEvents.get(id);
	}

	async function resolveItem(id: string, item: object): Promise<OutlookEvent | undefined> {
		if ("@removed" in item) return undefined;
		const { data: occurrence } = occurrenceSchema.safeParse(item);
		if (!occurrence) return getCompleteEvent(id);
		const master = await getCompleteEvent(occurrence.seriesMasterId);
		return master && { ...master, ...occurrence };
	}

	const changes: Omit<EventChanges, "cursor"> = { events: [], removedIds: [], relistedSeriesIds: [] };
	// One at a time, because Graph allows only four concurrent requests for a mailbox.
	for (const [id, item] of itemsById) {
		const event = await resolveItem(id, item);
		if (!event || event.isCancelled) changes.removedIds.push(id);
		else if (event.type === "seriesMaster") changes.relistedSeriesIds.push(id);
		else changes.events.push(convertOutlookEvent(event));
	}
	return changes;
}
