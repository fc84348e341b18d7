import { inviteCodeSchema } from "@tern/protocol/members";
import { Router } from "express";
import { renderLandingPage } from "../pages/landing-page";

export function createInvitePageRoutes(): Router {
	const router = Router();

	// Reads nothing from the database, so link previews in other apps learn nothing about the conversation.
	router.get("/join/:code", (request, response) => {
		const { code } = inviteCodeSchema.parse(request.params);
		response.send(renderLandingPage({ heading: "You're invited to a chat on Tern", appPath: `join/${code}` }));
	});

	return router;
}
