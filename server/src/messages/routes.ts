import { listMessagesSchema } from "@tern/protocol/messages";
import { Router } from "express";
import type { ServerContext } from "../context";
import { parseIdParameter } from "../core/http";
import { requireMembership } from "../memberships/queries";
import { getMessagePage } from "./queries";

export function createMessageRoutes({ database, clock }: ServerContext): Router {
	const router = Router();

	router.get("/conversations/:id/messages", async (request, response) => {
		const conversationId = parseIdParameter(request);
		const { beforeSequence } = listMessagesSchema.parse(request.query);
		await requireMembership(database, request.userId, conversationId);
		response.json(await getMessagePage(database, request.userId, clock.now(), conversationId, beforeSequence));
	});

	return router;
}
