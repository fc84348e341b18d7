import { Router } from "express";
import type { ServerContext } from "../context";
import { parseIdParameter } from "../core/http";
import { listBlockedUsers } from "./queries";
import { blockUser, unblockUser } from "./update-block";

export function createBlockRoutes(context: ServerContext): Router {
	const router = Router();

	router.get("/blocks", async (request, response) => {
		response.json({ users: await listBlockedUsers(context.database, request.userId) });
	});

	router.put("/blocks/:userId", async (request, response) => {
		await blockUser(context, request.userId, parseIdParameter(request, "userId"));
		response.sendStatus(204);
	});

	router.delete("/blocks/:userId", async (request, response) => {
		await unblockUser(context, request.userId, parseIdParameter(request, "userId"));
		response.sendStatus(204);
	});

	return router;
}
