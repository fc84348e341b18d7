import { addMembersSchema, listMembersSchema, updateRoleSchema } from "@tern/protocol/members";
import { Router } from "express";
import type { ServerContext } from "../context";
import { parseIdParameter } from "../core/http";
import { requireMembership } from "../memberships/queries";
import { addMembers } from "./add-members";
import { leaveConversation } from "./leave-conversation";
import { changeRole, removeMember } from "./manage-member";
import { listMembers } from "./queries";

export function createMemberRoutes(context: ServerContext): Router {
	const { database } = context;
	const router = Router();

	router.get("/conversations/:id/members", async (request, response) => {
		const { query } = listMembersSchema.parse(request.query);
		const viewer = await requireMembership(database, request.userId, parseIdParameter(request));
		response.json({ members: await listMembers(database, viewer, query) });
	});

	router.post("/conversations/:id/members", async (request, response) => {
		const { memberIds } = addMembersSchema.parse(request.body);
		await addMembers(context, request.userId, parseIdParameter(request), memberIds);
		response.sendStatus(204);
	});

	router.patch("/conversations/:id/members/:userId", async (request, response) => {
		const target = { conversationId: parseIdParameter(request), userId: parseIdParameter(request, "userId") };
		await changeRole(context, request.userId, target, updateRoleSchema.parse(request.body).role);
		response.sendStatus(204);
	});

	router.delete("/conversations/:id/members/:userId", async (request, response) => {
		const target = { conversationId: parseIdParameter(request), userId: parseIdParameter(request, "userId") };
		if (target.userId === request.userId) await leaveConversation(context, request.userId, target.conversationId);
		else await removeMember(context, request.userId, target);
		response.sendStatus(204);
	});

	return router;
}
