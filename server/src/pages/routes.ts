import { LANGUAGES } from "@tern/protocol/languages";
import { usernameSchema } from "@tern/protocol/users";
import { type ErrorRequestHandler, Router } from "express";
import { ZodError, z } from "zod";
import { renderHomePage, renderInvalidLinkPage, renderLandingPage } from "./landing-page";
import { renderLegalPage } from "./legal-page";

const invitePathSchema = z.object({ username: usernameSchema });
const languageSchema = z.enum(LANGUAGES).catch("en");

/** Answers a browser with a page, instead of JSON, when the parameter of a shared link is invalid. */
export const handleInvalidLink: ErrorRequestHandler = (error, request, response, next) => {
	if (error instanceof ZodError && request.accepts("json", "html") === "html")
		response.status(400).send(renderInvalidLinkPage());
	else next(error);
};

export function createPageRoutes(): Router {
	const router = Router();

	router.get("/", (_request, response) => {
		response.send(renderHomePage());
	});

	// Reads nothing from the database, so it tells an anonymous visitor nothing about the account.
	router.get("/invite/:username", (request, response) => {
		const { username } = invitePathSchema.parse(request.params);
		response.send(renderLandingPage({ heading: `Chat with @${username} on Tern`, appPath: `invite/${username}` }));
	});

	// Both stores require the legal texts at a public address.
	for (const name of ["privacy", "terms"] as const) {
		router.get(`/${name}`, (request, response) => {
			const language = languageSchema.parse(request.acceptsLanguages(...LANGUAGES));
			response.vary("Accept-Language").send(renderLegalPage(name, language));
		});
	}

	return router;
}
