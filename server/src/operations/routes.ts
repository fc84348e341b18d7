import { Router } from "express";
import type { ServerContext } from "../context";
import { isReady } from "../core/lifecycle";

export function createReadinessRoutes({ lifecycle }: ServerContext): Router {
	const router = Router();

	// Redis is not a condition: its outage would take every process out of the load balancer at once.
	router.get("/ready", (_request, response) => {
		if (isReady(lifecycle)) response.json({ status: "ready" });
		else response.status(503).json({ status: "unavailable" });
	});

	return router;
}
