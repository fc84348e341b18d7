import { matchContactsSchema } from "@tern/protocol/users";
import { Router } from "express";
import type { ServerContext } from "../context";
import { matchContacts } from "./match-contacts";

export function createContactRoutes(context: ServerContext): Router {
	const router = Router();

	router.post("/contacts/match", async (request, response) => {
		const { phoneNumbers } = matchContactsSchema.parse(request.body);
		response.json({ matches: await matchContacts(context, request.userId, phoneNumbers) });
	});

	return router;
}
