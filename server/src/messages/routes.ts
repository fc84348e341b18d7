import { ApiError } from "@tern/protocol/errors";
import { listMessagesSchema, type Message } from "@tern/protocol/messages";
import { type Request, Router } from "express";
import type { ServerContext } from "../context";
import { parseIdParameter } from "../core/http";
import { requireMembership } from "../memberships/queries";
import { getMessageInfo } from "./message-info";
import { getMessagePage, listPinnedMessages, requireVisibleMessage } from "./queries";

export function createMessageRoutes({ database, clock }: ServerContext): Router {
	const router = Router();

	async function requireRequestedMessage(request: Request): Promise<Message> {
		const conversationId = parseIdParameter(request);
		const messageId = parseIdParameter(request, "messageId");
		const message = await requireVisibleMessage(database, request.userId, clock.now(), messageId);
		if (message.conversationId !== conversationId)
			throw new ApiError("not_found", `messageId=${messageId} is not in conversationId=${conversationId}`);
		return message;
	}

	router.get("/conversations/:id/messages", async (request, response) => {
		const conversationId = parseIdParameter(request);
		const range = listMessagesSchema.parse(request.query);
		await requireMembership(database, request.userId, conversationId);
		response.json(await getMessagePage(database, request.userId, clock.now(), conversationId, range));
	});

	router.get("/conversations/:id/pinned-messages", async (request, response) => {
		const conversationId = parseIdParameter(request);
		await requireMembership(database, request.userId, conversationId);
		response.json({ messages: await listPinnedMessages(database, request.userId, clock.now(), conversationId) });
	});

	router.get("/conversations/:id/messages/:messageId", async (request, response) => {
		response.json(await requireRequestedMessage(request));
	});

	router.get("/conversations/:id/messages/:messageId/info", async (request, response) => {
		response.json(await getMessageInfo(database, request.userId, await requireRequestedMessage(request)));
	});

	return router;
}
