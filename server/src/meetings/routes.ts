import {
	createMeetingSchema,
	invitationResponseSchema,
	listMeetingsSchema,
	updateMeetingSchema,
} from "@tern/protocol/meetings";
import { inviteCodeSchema } from "@tern/protocol/members";
import { Router } from "express";
import type { ServerContext } from "../context";
import { parseIdParameter } from "../core/http";
import { renderLandingPage } from "../pages/landing-page";
import { requireMeetingChat } from "./chat-meetings";
import { deleteMeeting } from "./delete-meeting";
import { listInvitableMembers } from "./member-queries";
import { retryProcessing } from "./retry-processing";
import { createLobbyRoutes, createRoomRoutes } from "./room/routes";
import { cancelMeeting, createMeeting, respondToInvitation, updateMeeting } from "./schedule-meeting";
import { listTranscriptLines } from "./summary/queries";
import { getMeetingPage, requireMeeting } from "./viewer-queries";

export function createMeetingRoutes(context: ServerContext): Router {
	const { database, rateLimiter } = context;
	const router = Router();

	router.post("/meetings", async (request, response) => {
		const input = createMeetingSchema.parse(request.body);
		await rateLimiter.consumePoints("meetingChangesPerUser", request.userId);
		response.status(201).json(await createMeeting(context, request.userId, input));
	});

	router.get("/meetings", async (request, response) => {
		response.json(await getMeetingPage(database, request.userId, listMeetingsSchema.parse(request.query)));
	});

	router.get("/meetings/:id", async (request, response) => {
		response.json(await requireMeeting(database, request.userId, parseIdParameter(request)));
	});

	router.patch("/meetings/:id", async (request, response) => {
		const input = updateMeetingSchema.parse(request.body);
		await rateLimiter.consumePoints("meetingChangesPerUser", request.userId);
		response.json(await updateMeeting(context, request.userId, parseIdParameter(request), input));
	});

	router.post("/meetings/:id/cancel", async (request, response) => {
		response.json(await cancelMeeting(context, request.userId, parseIdParameter(request)));
	});

	router.put("/meetings/:id/response", async (request, response) => {
		const input = invitationResponseSchema.parse(request.body);
		response.json(await respondToInvitation(context, request.userId, parseIdParameter(request), input.response));
	});

	router.get("/meetings/:id/transcript", async (request, response) => {
		const { id, summaryState } = await requireMeeting(database, request.userId, parseIdParameter(request));
		// A guest's view of a meeting has no summary state.
		response.json({ lines: summaryState ? await listTranscriptLines(database, id) : [] });
	});

	router.post("/meetings/:id/retry", async (request, response) => {
		await rateLimiter.consumePoints("meetingChangesPerUser", request.userId);
		response.json(await retryProcessing(context, request.userId, parseIdParameter(request)));
	});

	router.delete("/meetings/:id", async (request, response) => {
		await deleteMeeting(context, request.userId, parseIdParameter(request));
		response.sendStatus(204);
	});

	router.get("/conversations/:id/invitees", async (request, response) => {
		const conversationId = parseIdParameter(request);
		await requireMeetingChat(database, request.userId, conversationId);
		response.json({ invitees: await listInvitableMembers(database, request.userId, conversationId) });
	});

	return router.use(createLobbyRoutes(context), createRoomRoutes(context));
}

/** Reads nothing from the database, so link previews in other apps learn nothing about the meeting. */
export function createMeetingPageRoutes(): Router {
	return Router().get("/meet/:code", (request, response) => {
		const { code } = inviteCodeSchema.parse(request.params);
		response.send(renderLandingPage({ heading: "Join a meeting on Tern", appPath: `meet/${code}` }));
	});
}
