import { LANGUAGES } from "@tern/protocol/languages";
import { usernameSchema } from "@tern/protocol/users";
import { Router } from "express";
import { z } from "zod";
import { renderLandingPage } from "./landing-page";
import { renderLegalPage } from "./legal-page";

const invitePathSchema = z.object({ username: usernameSchema });
const languageSchema = z.enum(LANGUAGES).catch("en");

export function createPageRoutes(): Router {
	const router = Router();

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
