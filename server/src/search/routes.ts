import { searchMessagesSchema } from "@tern/protocol/search";
import { Router } from "express";
import type { ServerContext } from "../context";
import { requireMembership } from "../memberships/queries";
import { searchMessages } from "./queries";

export function createSearchRoutes({ database, clock, rateLimiter }: ServerContext): Router {
	const router = Router();

	router.get("/messages/search", async (request, response) => {
		const input = searchMessagesSchema.parse(request.query);
		await rateLimiter.consumePoints("searchesPerUser", request.userId);
		if (input.conversationId) await requireMembership(database, request.userId, input.conversationId);
		response.json(await searchMessages(database, request.userId, clock.now(), input));
	});

	return router;
}
