import { signInSchema } from "@tern/protocol/auth";
import { ERROR_STATUS } from "@tern/protocol/errors";
import { Router, urlencoded } from "express";
import { z } from "zod";
import { authenticateCredentials } from "../auth/sign-in";
import type { ServerContext } from "../context";
import { convertToApiError } from "../core/errors";
import { deleteAccount } from "./delete-account";
import { renderDeletedPage, renderDeletionForm } from "./deletion-page";

const deletionFormSchema = signInSchema.extend({ confirmation: z.literal("on") });

/** The account-deletion page that Google Play requires. It needs neither the app nor JavaScript. */
export function createDeletionPageRoutes(context: ServerContext): Router {
	const router = Router();

	router.get("/delete-account", (_request, response) => {
		response.send(renderDeletionForm());
	});

	router.post("/delete-account", urlencoded(), async (request, response) => {
		try {
			await context.rateLimiter.consumePoints("authRequestsPerAddress", String(request.ip));
			await deleteAccount(context, await authenticateCredentials(context, deletionFormSchema.parse(request.body)));
			response.send(renderDeletedPage());
		} catch (error) {
			const { code } = convertToApiError(error, context.logger);
			const { data: identifier } = signInSchema.shape.identifier.safeParse(request.body?.identifier);
			response.status(ERROR_STATUS[code]).send(renderDeletionForm(identifier, code));
		}
	});

	return router;
}
