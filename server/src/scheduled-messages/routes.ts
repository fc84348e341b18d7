import { scheduleMessageSchema, updateScheduledMessageSchema } from "@tern/protocol/scheduled-messages";
import { Router } from "express";
import type { ServerContext } from "../context";
import { parseIdParameter } from "../core/http";
import { listScheduledMessages } from "./queries";
import {
	cancelScheduledMessage,
	scheduleMessage,
	sendScheduledMessageNow,
	updateScheduledMessage,
} from "./schedule-message";

export function createScheduledMessageRoutes(context: ServerContext): Router {
	const router = Router();

	router.get("/scheduled-messages", async (request, response) => {
		response.json({ scheduledMessages: await listScheduledMessages(context.database, request.userId) });
	});

	router.post("/scheduled-messages", async (request, response) => {
		const input = scheduleMessageSchema.parse(request.body);
		response.status(201).json(await scheduleMessage(context, request.userId, input));
	});

	router.patch("/scheduled-messages/:id", async (request, response) => {
		const changes = updateScheduledMessageSchema.parse(request.body);
		response.json(await updateScheduledMessage(context, request.userId, parseIdParameter(request), changes));
	});

	router.post("/scheduled-messages/:id/send", async (request, response) => {
		await sendScheduledMessageNow(context, request.userId, parseIdParameter(request));
		response.sendStatus(204);
	});

	router.delete("/scheduled-messages/:id", async (request, response) => {
		await cancelScheduledMessage(context, request.userId, parseIdParameter(request));
		response.sendStatus(204);
	});

	return router;
}
