import { getTaskEventEnd, getTaskUrl, parseTaskId, type SyncedFields } from "@tern/protocol/task-events";
import { z } from "zod";
import type { ServerConfig } from "../../config";
import { createOAuthClient } from "./oauth-client";
import { eventTitleSchema, ignoreGoneError, type ProviderRequest, sendProviderRequest } from "./requests";
import { type CalendarProvider, type EventChanges, hasFailureCode, ProviderError, type ProviderEvent } from "./types";

const CALENDAR_SCOPE = "https://www.googleapis.com/auth/calendar.events";

const timeSchema = z.union([
	z.object({ dateTime: z.coerce.date() }).transform(({ dateTime }) => ({ time: dateTime, isDate: false })),
	z.object({ date: z.coerce.date() }).transform(({ date }) => ({ time: date, isDate: true })),
]);

/** A cancelled event may have only `id` and `status`. */
const eventSchema = z.object({
	id: z.string(),
	status: z.string().optional(),
	etag: z.string().default(""),
	summary: eventTitleSchema.default(""),
	description: z.string().optional(),
	start: timeSchema.optional(),
	end: timeSchema.optional(),
	updated: z.coerce.date().optional(),
	recurringEventId: z.string().optional(),
	transparency: z.string().optional(),
	eventType: z.string().optional(),
});

const pageSchema = z
	.object({ items: z.array(eventSchema).default([]) })
	.and(z.union([z.object({ nextPageToken: z.string() }), z.object({ nextSyncToken: z.string() })]));

type GoogleEvent = z.infer<typeof eventSchema>;

/** Returns undefined for a cancelled event, and for a working location, which is not an appointment. */
function convertEvent({ start, end, ...event }: GoogleEvent): ProviderEvent | undefined {
	if (event.status === "cancelled" || event.eventType === "workingLocation" || !start || !end) return undefined;
	return {
		id: event.id,
		etag: event.etag,
		seriesId: event.recurringEventId ?? null,
		referencedTaskId: parseTaskId(event.description),
		title: event.summary,
		startAt: start.time.toISOString(),
		endAt: end.time.toISOString(),
		isAllDay: start.isDate,
		isBusy: event.transparency !== "transparent",
		updatedAt: event.updated?.toISOString() ?? null,
	};
}

function collectChanges(items: Iterable<GoogleEvent>, cursor: string): EventChanges {
	const changes: EventChanges = { events: [], removedIds: [], relistedSeriesIds: [], cursor };
	for (const item of items) {
		const event = convertEvent(item);
		if (event) changes.events.push(event);
		else changes.removedIds.push(item.id);
	}
	return changes;
}

function buildEventBody({ title, deadline }: Partial<SyncedFields>): object {
	if (!deadline) return { summary: title };
	// PATCH merges objects, so an all-day event keeps its `date` unless it is cleared.
	return {
		summary: title,
		start: { dateTime: deadline, date: null },
		end: { dateTime: getTaskEventEnd(deadline), date: null },
	};
}

async function writeEvent(url: string, request: ProviderRequest): Promise<ProviderEvent> {
	const event = convertEvent(eventSchema.parse(await sendProviderRequest(url, request)));
	if (!event) throw new ProviderError("conflict", "the written event has status=cancelled");
	return event;
}

export function createGoogleCalendar(config: ServerConfig): CalendarProvider | undefined {
	const { GOOGLE_CALENDAR_CLIENT_ID: clientId, GOOGLE_CALENDAR_CLIENT_SECRET: clientSecret } = config;
	if (!clientId || !clientSecret) return undefined;
	const origin = config.GOOGLE_CALENDAR_ORIGIN;
	const oauthOrigin = origin ?? "https://oauth2.googleapis.com";
	const eventsUrl = `${origin ?? "https://www.googleapis.com"}/calendar/v3/calendars/primary/events`;
	const getEventUrl = (eventId: string): string => `${eventsUrl}/${encodeURIComponent(eventId)}`;

	return {
		...createOAuthClient({
			authorization: {
				authorizationEndpoint: `${origin ?? "https://accounts.google.com"}/o/oauth2/v2/auth`,
				clientId,
				scopes: ["openid", "email", CALENDAR_SCOPE],
				// Without `prompt=consent`, a reconnection yields no refresh token.
				extraParams: { access_type: "offline", prompt: "consent" },
			},
			clientSecret,
			tokenEndpoint: `${oauthOrigin}/token`,
			revocationEndpoint: `${oauthOrigin}/revoke`,
			requiredScope: CALENDAR_SCOPE,
		}),

		async listChanges(accessToken, start) {
			const query = new URLSearchParams(
				"cursor" in start ? { syncToken: start.cursor } : { timeMin: start.from, timeMax: start.to },
			);
			query.set("singleEvents", "true");
			query.set("maxResults", "1000");
			const itemsById = new Map<string, GoogleEvent>();
			for (;;) {
				const page = pageSchema.parse(await sendProviderRequest(`${eventsUrl}?${query}`, { accessToken }));
				for (const item of page.items) itemsById.set(item.id, item);
				if ("nextSyncToken" in page) return collectChanges(itemsById.values(), page.nextSyncToken);
				query.set("pageToken", page.nextPageToken);
			}
		},

		async findEvent(accessToken, eventId) {
			return sendProviderRequest(getEventUrl(eventId), { accessToken }).then(
				(body) => convertEvent(eventSchema.parse(body)),
				ignoreGoneError,
			);
		},

		async createEvent(accessToken, { taskId, title, deadline }) {
			const id = taskId.replaceAll("-", "");
			const json = {
				...buildEventBody({ title, deadline }),
				id,
				status: "confirmed",
				description: getTaskUrl(taskId),
				transparency: "transparent",
				reminders: { useDefault: false },
			};
			try {
				return await writeEvent(eventsUrl, { method: "POST", accessToken, json });
			} catch (error) {
				if (!hasFailureCode(error, "conflict")) throw error;
				// The id belongs to an earlier attempt or to a deleted event, which this restores.
				return writeEvent(getEventUrl(id), { method: "PATCH", accessToken, json });
			}
		},

		updateEvent(accessToken, { id, etag }, changes) {
			const headers = { "If-Match": etag };
			return writeEvent(getEventUrl(id), { method: "PATCH", accessToken, headers, json: buildEventBody(changes) });
		},

		async deleteEvent(accessToken, eventId) {
			await sendProviderRequest(getEventUrl(eventId), { method: "DELETE", accessToken }).catch(ignoreGoneError);
		},
	};
}
