import { Router } from "express";
import type { ServerContext } from "../context";
import { listPresences } from "./presence";

export function createPresenceRoutes(context: ServerContext): Router {
	const router = Router();

	router.get("/presences", async (request, response) => {
		response.json({ presences: await listPresences(context, request.userId) });
	});

	return router;
}
