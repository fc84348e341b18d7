import {
	type AuthorizationSettings,
	CALENDAR_RETURN_URL,
	connectCalendarSchema,
	providerReferenceSchema,
} from "@tern/protocol/calendars";
import { type Request, Router } from "express";
import { z } from "zod";
import type { ServerContext } from "../../context";
import { parseIdParameter } from "../../core/http";
import { listLinks } from "./link-queries";
import { requireProvider } from "./link-tokens";
import { connectCalendar, disconnectCalendar } from "./links";
import { enqueueUserSyncs } from "./sync-queue";

const CALLBACK_PATH = "/calendar-links/callback";

const callbackSchema = z.object({ code: z.string(), state: z.string(), error: z.string() }).partial();

function getRedirectUri({ config }: ServerContext, request: Request): string {
	return (config.PUBLIC_URL ?? `${request.protocol}://${request.host}`) + CALLBACK_PATH;
}

/** Providers do not redirect a web client to an app's scheme, so the browser passes through here without a token. */
export function createCalendarCallbackRoutes(): Router {
	return Router().get(CALLBACK_PATH, (request, response) => {
		response.redirect(`${CALENDAR_RETURN_URL}?${new URLSearchParams(callbackSchema.parse(request.query))}`);
	});
}

export function createCalendarRoutes(context: ServerContext): Router {
	const router = Router();

	router.get("/calendar-providers/:provider", (request, response) => {
		const { provider } = providerReferenceSchema.parse(request.params);
		const { authorization } = requireProvider(context, provider);
		response.json({ ...authorization, redirectUri: getRedirectUri(context, request) } satisfies AuthorizationSettings);
	});

	router.get("/calendar-links", async (request, response) => {
		response.json({ calendarLinks: await listLinks(context.database, request.userId) });
	});

	router.post("/calendar-links", async (request, response) => {
		const input = connectCalendarSchema.parse(request.body);
		response.status(201).json(await connectCalendar(context, request.userId, input, getRedirectUri(context, request)));
	});

	router.post("/calendar-links/sync", async (request, response) => {
		await enqueueUserSyncs(context, request.userId);
		response.status(202).end();
	});

	router.delete("/calendar-links/:id", async (request, response) => {
		await disconnectCalendar(context, request.userId, parseIdParameter(request));
		response.sendStatus(204);
	});

	return router;
}
