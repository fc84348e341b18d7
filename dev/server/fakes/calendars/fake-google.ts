import { type Response, Router } from "express";
import { type FakeEvent, isAllDayEvent, isEventInRange } from "./account";
import { type AccountResponse, type FakeCalendarProvider, getQuery, startProviderServer } from "./provider-server";

const EVENTS_PATH = "/calendar/v3/calendars/primary/events";
const PAGE_SIZE = 25;
const FORBIDDEN_WITH_SYNC_TOKEN = ["timeMin", "timeMax", "updatedMin", "orderBy", "q", "iCalUID"];

interface EventBody {
	summary: string;
	description?: string;
	status?: string;
	transparency?: string;
	start?: { dateTime: string };
	end?: { dateTime: string };
}

function sendError(response: Response, status: number, reason: string): void {
	response.status(status).json({ error: { code: status, message: reason, errors: [{ domain: "global", reason }] } });
}

function formatEvent(event: FakeEvent): object {
	if (event.isDeleted) return { id: event.id, status: "cancelled" };
	const timeKey = isAllDayEvent(event) ? "date" : "dateTime";
	return {
		id: event.id,
		etag: `"${event.version}"`,
		status: "confirmed",
		summary: event.title || undefined,
		description: event.description,
		start: { [timeKey]: event.start },
		end: { [timeKey]: event.end },
		transparency: event.isFree ? "transparent" : undefined,
		recurringEventId: event.seriesId,
		updated: event.updatedAt,
	};
}

function parseEvent(body: EventBody): Partial<FakeEvent> {
	return {
		title: body.summary,
		description: body.description,
		start: body.start?.dateTime,
		end: body.end?.dateTime,
		isFree: body.transparency ? body.transparency === "transparent" : undefined,
		isDeleted: body.status ? body.status === "cancelled" : undefined,
	};
}

function createCalendarRoutes(): Router {
	const router = Router();

	router.get(EVENTS_PATH, (request, response: AccountResponse) => {
		const { account } = response.locals;
		const query = getQuery(request);
		const syncToken = query.get("syncToken");
		const hasForbiddenParameter = syncToken && FORBIDDEN_WITH_SYNC_TOKEN.some((name) => query.has(name));
		if (hasForbiddenParameter || query.get("singleEvents") !== "true") return sendError(response, 400, "invalid");
		const cursor = account.cursors.get(syncToken ?? "");
		if (syncToken && !cursor) return sendError(response, 410, "fullSyncRequired");

		const range = cursor ?? { from: query.get("timeMin") ?? "1970", to: query.get("timeMax") ?? "9999" };
		const events = cursor
			? account.listChangesAfter(cursor.version).filter((event) => !event.isSeriesMaster)
			: account.listEvents().filter((event) => isEventInRange(event, range));

		// Every second page is empty, as a real page can be.
		const pageIndex = Number(query.get("pageToken"));
		const endIndex = (Math.floor(pageIndex / 2) + 1) * PAGE_SIZE;
		const items = pageIndex % 2 === 0 ? events.slice(endIndex - PAGE_SIZE, endIndex).map(formatEvent) : [];
		if (endIndex < events.length) response.json({ items, nextPageToken: String(pageIndex + 1) });
		else response.json({ items, nextSyncToken: account.createCursor(range) });
	});

	router.post(EVENTS_PATH, ({ body }, response: AccountResponse) => {
		const { account } = response.locals;
		const { title = "", start, end, ...fields } = parseEvent(body);
		if (!start || !end || !/^[a-v0-9]{5,1024}$/.test(body.id)) return sendError(response, 400, "invalid");
		if (account.eventsById.has(body.id)) return sendError(response, 409, "duplicate");
		response.json(formatEvent(account.addEvent({ ...fields, id: body.id, title, start, end })));
	});

	router.all(`${EVENTS_PATH}/:id`, (request, response: AccountResponse) => {
		const { account } = response.locals;
		const event = account.eventsById.get(request.params.id);
		const etag = request.get("If-Match");
		if (!event) return sendError(response, 404, "notFound");
		if (etag && etag !== `"${event.version}"`) return sendError(response, 412, "conditionNotMet");
		if (request.method === "GET") return response.json(formatEvent(event));
		if (request.method === "PATCH") {
			return response.json(formatEvent(account.updateEvent(event.id, parseEvent(request.body))));
		}
		if (event.isDeleted) return sendError(response, 410, "deleted");
		account.deleteEvent(event.id);
		response.sendStatus(204);
	});

	return router;
}

export function startFakeGoogleCalendar(): Promise<FakeCalendarProvider> {
	return startProviderServer({
		name: "Google",
		variablePrefix: "GOOGLE_CALENDAR",
		defaultEmail: "alex@gmail.test",
		authorizationPath: "/o/oauth2/v2/auth",
		tokenPath: "/token",
		rotatesRefreshTokens: false,
		grantsOfflineAccess: (query) => query.get("access_type") === "offline" && query.get("prompt") === "consent",
		sendError,
		calendarRoutes: createCalendarRoutes(),
	});
}
