import { getTaskUrl } from "@tern/protocol/task-events";
import { z } from "zod";
import type { ServerConfig } from "../../config";
import { createOAuthClient } from "./oauth-client";
import {
	buildOutlookEventBody,
	convertOutlookEvent,
	type OutlookEvent,
	outlookEventSchema,
	resolveDeltaItems,
} from "./outlook-events";
import { ignoreGoneError, type ProviderRequest, sendProviderRequest } from "./requests";
import { type CalendarProvider, ProviderError, type ProviderEvent } from "./types";

const CALENDAR_SCOPE = "Calendars.ReadWrite";
/** Without immutable ids, an event's id changes when it moves between folders. */
const PREFERENCES = 'IdType="ImmutableId", odata.maxpagesize=200';

const pageSchema = z
	.object({ value: z.array(z.looseObject({ id: z.string() })) })
	.and(z.union([z.object({ "@odata.nextLink": z.string() }), z.object({ "@odata.deltaLink": z.string() })]));

export function createOutlookCalendar(config: ServerConfig): CalendarProvider | undefined {
	const { OUTLOOK_CALENDAR_CLIENT_ID: clientId, OUTLOOK_CALENDAR_CLIENT_SECRET: clientSecret } = config;
	if (!clientId || !clientSecret) return undefined;
	const oauthUrl = `${config.OUTLOOK_CALENDAR_ORIGIN ?? "https://login.microsoftonline.com"}/common/oauth2/v2.0`;
	const graphOrigin = config.OUTLOOK_CALENDAR_ORIGIN ?? "https://graph.microsoft.com";
	const deltaUrl = `${graphOrigin}/v1.0/me/calendarView/delta`;
	const eventsUrl = `${graphOrigin}/v1.0/me/events`;
	const getEventUrl = (eventId: string): string => `${eventsUrl}/${encodeURIComponent(eventId)}`;

	async function sendGraphRequest(url: string, request: ProviderRequest): Promise<unknown> {
		// Page and delta links come from responses, and the access token must reach only Graph.
		if (!url.startsWith(`${graphOrigin}/`)) throw new ProviderError("gone", `link is outside origin=${graphOrigin}`);
		return sendProviderRequest(url, { ...request, headers: { ...request.headers, Prefer: PREFERENCES } });
	}

	function fetchEvent(accessToken: string, eventId: string): Promise<OutlookEvent | undefined> {
		return sendGraphRequest(getEventUrl(eventId), { accessToken }).then(outlookEventSchema.parse, ignoreGoneError);
	}

	async function writeEvent(url: string, request: ProviderRequest): Promise<ProviderEvent> {
		return convertOutlookEvent(outlookEventSchema.parse(await sendGraphRequest(url, request)));
	}

	return {
		...createOAuthClient({
			authorization: {
				authorizationEndpoint: `${oauthUrl}/authorize`,
				clientId,
				scopes: ["openid", "email", "profile", "offline_access", CALENDAR_SCOPE],
				extraParams: { prompt: "select_account" },
			},
			clientSecret,
			tokenEndpoint: `${oauthUrl}/token`,
			requiredScope: CALENDAR_SCOPE,
		}),

		async listChanges(accessToken, start) {
			let url = "cursor" in start ? start.cursor : `${deltaUrl}?startDateTime=${start.from}&endDateTime=${start.to}`;
			const itemsById = new Map<string, object>();
			for (;;) {
				const page = pageSchema.parse(await sendGraphRequest(url, { accessToken }));
				for (const item of page.value) itemsById.set(item.id, item);
				if ("@odata.deltaLink" in page) {
					const changes = await resolveDeltaItems(itemsById, (eventId) => fetchEvent(accessToken, eventId));
					return { ...changes, cursor: page["@odata.deltaLink"] };
				}
				url = page["@odata.nextLink"];
			}
		},

		async findEvent(accessToken, eventId) {
			const event = await fetchEvent(accessToken, eventId);
			return event && !event.isCancelled ? convertOutlookEvent(event) : undefined;
		},

		createEvent(accessToken, { taskId, idempotencyKey, ...fields }) {
			const json = {
				...buildOutlookEventBody(fields),
				transactionId: idempotencyKey,
				body: { contentType: "text", content: getTaskUrl(taskId) },
				showAs: "free",
				isReminderOn: false,
			};
			return writeEvent(eventsUrl, { method: "POST", accessToken, json });
		},

		updateEvent(accessToken, { id, etag }, changes) {
			const json = buildOutlookEventBody(changes);
			return writeEvent(getEventUrl(id), { method: "PATCH", accessToken, headers: { "If-Match": etag }, json });
		},

		async deleteEvent(accessToken, eventId) {
			await sendGraphRequest(getEventUrl(eventId), { method: "DELETE", accessToken }).catch(ignoreGoneError);
		},
	};
}
