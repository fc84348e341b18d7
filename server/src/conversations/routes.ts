import {
	createConversationSchema,
	updateConversationSchema,
	updateMembershipSchema,
} from "@tern/protocol/conversations";
import { Router } from "express";
import type { ServerContext } from "../context";
import { parseIdParameter } from "../core/http";
import { getUserRoom } from "../core/rooms";
import { updateMembership } from "../memberships/queries";
import { createConversation } from "./create-conversation";
import { deleteConversation } from "./delete-conversation";
import { listConversations, requireConversation } from "./queries";
import { updateConversation } from "./update-conversation";

export function createConversationRoutes(context: ServerContext): Router {
	const { database, clock, io } = context;
	const router = Router();

	router.post("/conversations", async (request, response) => {
		response
			.status(201)
			.json(await createConversation(context, request.userId, createConversationSchema.parse(request.body)));
	});

	router.get("/conversations", async (request, response) => {
		response.json({ conversations: await listConversations(database, request.userId, clock.now()) });
	});

	router.get("/conversations/:id", async (request, response) => {
		response.json(await requireConversation(database, request.userId, clock.now(), parseIdParameter(request)));
	});

	router.patch("/conversations/:id", async (request, response) => {
		const conversationId = parseIdParameter(request);
		await updateConversation(context, request.userId, conversationId, updateConversationSchema.parse(request.body));
		response.json(await requireConversation(database, request.userId, clock.now(), conversationId));
	});

	router.delete("/conversations/:id", async (request, response) => {
		await deleteConversation(context, request.userId, parseIdParameter(request));
		response.sendStatus(204);
	});

	router.patch("/conversations/:id/membership", async (request, response) => {
		const conversationId = parseIdParameter(request);
		await updateMembership(database, request.userId, conversationId, updateMembershipSchema.parse(request.body));
		const conversation = await requireConversation(database, request.userId, clock.now(), conversationId);
		io.to(getUserRoom(request.userId)).emit("conversation:update", { conversationId });
		response.json(conversation);
	});

	return router;
}
