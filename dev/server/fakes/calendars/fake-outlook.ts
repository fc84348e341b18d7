import { type Response, Router } from "express";
import { type FakeCalendarAccount, type FakeEvent, isAllDayEvent, isEventInRange } from "./account";
import { type AccountResponse, type FakeCalendarProvider, getQuery, startProviderServer } from "./provider-server";

const DELTA_PATH = "/v1.0/me/calendarView/delta";
const EVENTS_PATH = "/v1.0/me/events";
const PAGE_SIZE = 25;

interface EventBody {
	subject?: string;
	body?: { content: string };
	showAs?: string;
	transactionId?: string;
	start?: { dateTime: string };
	end?: { dateTime: string };
}

function sendError(response: Response, status: number, code: string): void {
	response.status(status).json({ error: { code, message: code } });
}

function formatTime(time: string): object {
	return { dateTime: new Date(time).toISOString().replace("Z", "0000"), timeZone: "UTC" };
}

function getEventType({ isSeriesMaster, seriesId }: FakeEvent): string {
	if (isSeriesMaster) return "seriesMaster";
	return seriesId ? "occurrence" : "singleInstance";
}

function formatStub(event: FakeEvent): object {
	return {
		id: event.id,
		"@odata.etag": `W/"${event.version}"`,
		type: getEventType(event),
		seriesMasterId: event.seriesId ?? null,
		start: formatTime(event.start),
		end: formatTime(event.end),
	};
}

function formatEvent(event: FakeEvent): object {
	return {
		...formatStub(event),
		subject: event.title,
		bodyPreview: event.description ?? "",
		isAllDay: isAllDayEvent(event),
		isCancelled: false,
		showAs: event.isFree ? "free" : "busy",
		lastModifiedDateTime: event.updatedAt,
	};
}

function parseEvent(body: EventBody): Partial<FakeEvent> {
	return {
		title: body.subject,
		description: body.body?.content,
		start: body.start && `${body.start.dateTime}Z`,
		end: body.end && `${body.end.dateTime}Z`,
		isFree: body.showAs ? body.showAs === "free" : undefined,
		transactionId: body.transactionId,
	};
}

/**
 * Like Graph: a changed series is sent as its master and the stubs of its remaining occurrences, a live event
 * outside the window is reported as removed, and an item can be repeated.
 */
function listDeltaItems(account: FakeCalendarAccount, cursor: { version: number; from: string; to: string }): object[] {
	const changedIds = new Set(account.listChangesAfter(cursor.version).map((event) => event.seriesId ?? event.id));
	const changedEvents = [...account.eventsById.values()].filter(({ id }) => changedIds.has(id));
	const visibleEvents = account.listEvents().filter((event) => isEventInRange(event, cursor));
	const items = changedEvents.flatMap((event) => {
		if (event.isSeriesMaster && !event.isDeleted) {
			return [...visibleEvents.filter(({ seriesId }) => seriesId === event.id).map(formatStub), formatEvent(event)];
		}
		return visibleEvents.includes(event) ? formatEvent(event) : { id: event.id, "@removed": { reason: "deleted" } };
	});
	return [...items, ...items.slice(0, 1)];
}

function createCalendarRoutes(): Router {
	const router = Router();

	router.get(DELTA_PATH, (request, response: AccountResponse) => {
		const { account } = response.locals;
		const query = getQuery(request);
		const deltaToken = query.get("$deltatoken");
		const initialCursor = { version: 0, from: query.get("startDateTime") ?? "", to: query.get("endDateTime") ?? "" };
		const cursor = deltaToken ? account.cursors.get(deltaToken) : initialCursor;
		if (!cursor) return sendError(response, 410, "resyncRequired");
		if (!cursor.from || !cursor.to) return sendError(response, 400, "ErrorInvalidParameter");

		const items = listDeltaItems(account, cursor);
		const endIndex = Number(query.get("$skiptoken")) + PAGE_SIZE;
		const value = items.slice(endIndex - PAGE_SIZE, endIndex);
		const url = `http://${request.host}${DELTA_PATH}`;
		query.set("$skiptoken", String(endIndex));
		if (endIndex < items.length) response.json({ value, "@odata.nextLink": `${url}?${query}` });
		else response.json({ value, "@odata.deltaLink": `${url}?$deltatoken=${account.createCursor(cursor)}` });
	});

	router.post(EVENTS_PATH, ({ body }, response: AccountResponse) => {
		const { account } = response.locals;
		const { title = "", start, end, ...fields } = parseEvent(body);
		if (!start || !end || body.start.timeZone !== "UTC") return sendError(response, 400, "ErrorInvalidRequest");
		const earlierEvent = account.listEvents().find(({ transactionId: id }) => id && id === fields.transactionId);
		response.status(201).json(formatEvent(earlierEvent ?? account.addEvent({ ...fields, title, start, end })));
	});

	router.all(`${EVENTS_PATH}/:id`, (request, response: AccountResponse) => {
		const { account } = response.locals;
		const event = account.eventsById.get(request.params.id);
		if (!event || event.isDeleted) return sendError(response, 404, "ErrorItemNotFound");
		if (request.method === "GET") return response.json(formatEvent(event));
		if (request.method === "DELETE") {
			account.deleteEvent(event.id);
			return response.sendStatus(204);
		}
		const etag = request.get("If-Match");
		if (etag && etag !== `W/"${event.version}"`) return sendError(response, 412, "ErrorIrresolvableConflict");
		response.json(formatEvent(account.updateEvent(event.id, parseEvent(request.body))));
	});

	return router;
}

export function startFakeOutlookCalendar(): Promise<FakeCalendarProvider> {
	return startProviderServer({
		name: "Microsoft",
		variablePrefix: "OUTLOOK_CALENDAR",
		defaultEmail: "alex@outlook.test",
		authorizationPath: "/common/oauth2/v2.0/authorize",
		tokenPath: "/common/oauth2/v2.0/token",
		rotatesRefreshTokens: true,
		grantsOfflineAccess: (query) => Boolean(query.get("scope")?.includes("offline_access")),
		sendError,
		calendarRoutes: createCalendarRoutes(),
	});
}
