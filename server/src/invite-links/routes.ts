import { randomBytes } from "node:crypto";
import { inviteCodeSchema } from "@tern/protocol/members";
import { Router } from "express";
import type { ServerContext } from "../context";
import { requireConversation } from "../conversations/queries";
import { parseIdParameter } from "../core/http";
import { requireAdmin } from "../memberships/queries";
import { joinConversation, requireInvitePreview } from "./join-conversation";
import { deleteInviteLink, getInviteLink, upsertInviteLink } from "./queries";

const INVITE_CODE_BYTES = 12;

export function createInviteLinkRoutes(context: ServerContext): Router {
	const { database, clock } = context;
	const router = Router();

	router
		.route("/conversations/:id/invite-link")
		.get(async (request, response) => {
			const { conversationId } = await requireAdmin(database, request.userId, parseIdParameter(request));
			response.json(await getInviteLink(database, conversationId));
		})
		.post(async (request, response) => {
			const { conversationId } = await requireAdmin(database, request.userId, parseIdParameter(request));
			// Hexadecimal, because link detectors drop the trailing "-" or "_" that base64url can produce.
			const code = randomBytes(INVITE_CODE_BYTES).toString("hex");
			await upsertInviteLink(database, conversationId, code);
			response.status(201).json({ code });
		})
		.delete(async (request, response) => {
			const { conversationId } = await requireAdmin(database, request.userId, parseIdParameter(request));
			await deleteInviteLink(database, conversationId);
			response.sendStatus(204);
		});

	router.get("/invite-links/:code", async (request, response) => {
		response.json(await requireInvitePreview(database, inviteCodeSchema.parse(request.params).code));
	});

	router.post("/invite-links/:code/join", async (request, response) => {
		const conversationId = await joinConversation(context, request.userId, inviteCodeSchema.parse(request.params).code);
		response.json(await requireConversation(database, request.userId, clock.now(), conversationId));
	});

	return router;
}
