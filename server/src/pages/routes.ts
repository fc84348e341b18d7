import { usernameSchema } from "@tern/protocol/users";
import { Router } from "express";
import { z } from "zod";
import { renderLandingPage } from "./landing-page";

const invitePathSchema = z.object({ username: usernameSchema });

export function createPageRoutes(): Router {
	const router = Router();

	// Reads nothing from the database, so it tells an anonymous visitor nothing about the account.
	router.get("/invite/:username", (request, response) => {
		const { username } = invitePathSchema.parse(request.params);
		response.send(renderLandingPage({ heading: `Chat with @${username} on Tern`, appPath: `invite/${username}` }));
	});

	return router;
}
