import { inviteToTeamSchema, teamAnalyticsSchema, teamSchema, updateSeatSchema } from "@tern/protocol/teams";
import { type Request, Router } from "express";
import type { ServerContext } from "../context";
import { parseIdParameter } from "../core/http";
import type { TeamRequest } from "./access";
import { getTeamAnalytics } from "./analytics";
import { acceptInvitation, inviteToTeam, removeInvitation } from "./invitations";
import { removeTeamMember, updateSeat } from "./members";
import { listInvitations } from "./queries";
import { createTeam, deleteTeam, getTeamDetails, renameTeam } from "./teams";

function parseTeamRequest(request: Request): TeamRequest {
	return { userId: request.userId, teamId: parseIdParameter(request) };
}

export function createTeamRoutes(context: ServerContext): Router {
	const router = Router();

	router.post("/teams", async (request, response) => {
		response.status(201).json(await createTeam(context, request.userId, teamSchema.parse(request.body).name));
	});

	router.get("/teams/:id", async (request, response) => {
		response.json(await getTeamDetails(context.database, parseTeamRequest(request)));
	});

	router.patch("/teams/:id", async (request, response) => {
		await renameTeam(context, parseTeamRequest(request), teamSchema.parse(request.body).name);
		response.sendStatus(204);
	});

	router.delete("/teams/:id", async (request, response) => {
		await deleteTeam(context, parseTeamRequest(request));
		response.sendStatus(204);
	});

	router.get("/teams/:id/analytics", async (request, response) => {
		const { dayCount } = teamAnalyticsSchema.parse(request.query);
		response.json({ days: await getTeamAnalytics(context, parseTeamRequest(request), dayCount) });
	});

	router.get("/team-invitations", async (request, response) => {
		response.json({ invitations: await listInvitations(context.database, request.userId) });
	});

	router.post("/teams/:id/invitations", async (request, response) => {
		const { userIds } = inviteToTeamSchema.parse(request.body);
		await context.rateLimiter.consumePoints("teamInvitationsPerUser", request.userId, userIds.length);
		await inviteToTeam(context, parseTeamRequest(request), userIds);
		response.sendStatus(204);
	});

	router.delete("/teams/:id/invitations/:userId", async (request, response) => {
		await removeInvitation(context, parseTeamRequest(request), parseIdParameter(request, "userId"));
		response.sendStatus(204);
	});

	router.post("/teams/:id/join", async (request, response) => {
		await acceptInvitation(context, parseTeamRequest(request));
		response.sendStatus(204);
	});

	router.patch("/teams/:id/members/:userId", async (request, response) => {
		const { hasSeat } = updateSeatSchema.parse(request.body);
		await updateSeat(context, parseTeamRequest(request), parseIdParameter(request, "userId"), hasSeat);
		response.sendStatus(204);
	});

	router.delete("/teams/:id/members/:userId", async (request, response) => {
		await removeTeamMember(context, parseTeamRequest(request), parseIdParameter(request, "userId"));
		response.sendStatus(204);
	});

	return router;
}
