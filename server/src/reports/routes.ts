import { createReportSchema } from "@tern/protocol/reports";
import { Router } from "express";
import type { ServerContext } from "../context";
import { createReport } from "./create-report";

export function createReportRoutes(context: ServerContext): Router {
	const router = Router();

	router.post("/reports", async (request, response) => {
		await createReport(context, request.userId, createReportSchema.parse(request.body));
		response.sendStatus(204);
	});

	return router;
}
