import { pipeline } from "node:stream/promises";
import { deleteAccountSchema } from "@tern/protocol/auth";
import { Router } from "express";
import { requirePassword } from "../auth/passwords";
import type { ServerContext } from "../context";
import { deleteAccount } from "./delete-account";
import { generateExport } from "./export-account";

export function createAccountRoutes(context: ServerContext): Router {
	const router = Router();

	router.post("/auth/delete", async (request, response) => {
		await requirePassword(context, request.userId, deleteAccountSchema.parse(request.body).password);
		await deleteAccount(context, request.userId);
		response.sendStatus(204);
	});

	router.get("/users/me/export", async (request, response) => {
		await context.rateLimiter.consumePoints("exportsPerUser", request.userId);
		await pipeline(generateExport(context, request.userId), response.attachment("tern-export.json"));
	});

	return router;
}
