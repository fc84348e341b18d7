import { addCallParticipantSchema, listCallsSchema, startCallSchema } from "@tern/protocol/calls";
import { Router } from "express";
import type { ServerContext } from "../context";
import { parseIdParameter } from "../core/http";
import { addParticipant, joinCall, startCall } from "./join-call";
import { declineCall, leaveCall } from "./leave-call";
import { getCallPage, listLiveCalls } from "./queries";

export function createCallRoutes(context: ServerContext): Router {
	const { database, rateLimiter } = context;
	const router = Router();

	router.post("/calls", async (request, response) => {
		const input = startCallSchema.parse(request.body);
		await rateLimiter.consumePoints("ringsPerUser", request.userId);
		response.status(201).json(await startCall(context, request, input));
	});

	router.get("/calls", async (request, response) => {
		const { beforeCallId } = listCallsSchema.parse(request.query);
		response.json(await getCallPage(database, request.userId, beforeCallId));
	});

	router.get("/calls/live", async (request, response) => {
		response.json({ calls: await listLiveCalls(database, request.userId) });
	});

	router.post("/calls/:id/join", async (request, response) => {
		response.json(await joinCall(context, request, parseIdParameter(request)));
	});

	router.post("/calls/:id/decline", async (request, response) => {
		response.json(await declineCall(context, request.userId, parseIdParameter(request)));
	});

	router.post("/calls/:id/leave", async (request, response) => {
		response.json(await leaveCall(context, request, parseIdParameter(request)));
	});

	router.post("/calls/:id/participants", async (request, response) => {
		const { userId } = addCallParticipantSchema.parse(request.body);
		await rateLimiter.consumePoints("ringsPerUser", request.userId);
		response.json(await addParticipant(context, request.userId, parseIdParameter(request), userId));
	});

	return router;
}
