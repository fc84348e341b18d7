import { listGallerySchema } from "@tern/protocol/media";
import { Router } from "express";
import type { ServerContext } from "../context";
import { parseIdParameter } from "../core/http";
import { requireMembership } from "../memberships/queries";
import { getGalleryPage } from "./queries";

export function createGalleryRoutes({ database, clock }: ServerContext): Router {
	return Router().get("/conversations/:id/media", async (request, response) => {
		const input = listGallerySchema.parse(request.query);
		const { conversationId } = await requireMembership(database, request.userId, parseIdParameter(request));
		response.json(await getGalleryPage(database, request.userId, clock.now(), conversationId, input));
	});
}
