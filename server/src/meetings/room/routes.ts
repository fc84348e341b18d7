import { admissionDecisionSchema, joinMeetingSchema } from "@tern/protocol/meetings";
import { inviteCodeSchema } from "@tern/protocol/members";
import { Router } from "express";
import type { ServerContext } from "../../context";
import { parseIdParameter } from "../../core/http";
import { requireNotOver } from "../change-meeting";
import { emitMeetingUpdate } from "../notifications";
import { startRecording, stopRecording } from "../recording/control-recording";
import { joinMeeting } from "./join-meeting";
import { leaveMeeting } from "./leave-meeting";
import { decideAdmission, endMeeting, muteParticipant } from "./moderate-meeting";
import { deleteJoinRequest, insertJoinRequest, requireLobby } from "./queries";
import { startScreenShare, stopScreenShare } from "./share-screen";
import { scheduleRoomSweep } from "./sweep-rooms";

export function createLobbyRoutes(context: ServerContext): Router {
	const { database, rateLimiter } = context;
	const router = Router();

	router.get("/meeting-links/:code", async ({ userId, params }, response) => {
		response.json(await requireLobby(database, userId, inviteCodeSchema.parse(params).code));
	});

	router
		.route("/meeting-links/:code/request")
		.put(async ({ userId, params }, response) => {
			const lobby = await requireLobby(database, userId, inviteCodeSchema.parse(params).code);
			requireNotOver(lobby);
			await rateLimiter.consumePoints("meetingChangesPerUser", userId);
			await insertJoinRequest(database, lobby.id, userId);
			emitMeetingUpdate(context, lobby.id, [lobby.hostId, userId]);
			response.sendStatus(204);
		})
		.delete(async ({ userId, params }, response) => {
			const lobby = await requireLobby(database, userId, inviteCodeSchema.parse(params).code);
			await deleteJoinRequest(database, lobby.id, userId);
			if (lobby.admission === "waiting") emitMeetingUpdate(context, lobby.id, [lobby.hostId, userId]);
			response.sendStatus(204);
		});

	return router;
}

export function createRoomRoutes(context: ServerContext): Router {
	const { rateLimiter } = context;
	const router = Router();

	router.post("/meetings/:id/join", async (request, response) => {
		const input = joinMeetingSchema.parse(request.body ?? {});
		const meeting = await joinMeeting(context, request, parseIdParameter(request), input);
		await scheduleRoomSweep(context);
		response.json(meeting);
	});

	router.post("/meetings/:id/leave", async (request, response) => {
		response.json(await leaveMeeting(context, request, parseIdParameter(request)));
	});

	router.post("/meetings/:id/end", async (request, response) => {
		response.json(await endMeeting(context, request.userId, parseIdParameter(request)));
	});

	router.put("/meetings/:id/members/:userId/admission", async (request, response) => {
		const { admission } = admissionDecisionSchema.parse(request.body);
		const memberId = parseIdParameter(request, "userId");
		response.json(await decideAdmission(context, request.userId, parseIdParameter(request), memberId, admission));
	});

	router.post("/meetings/:id/members/:userId/mute", async (request, response) => {
		await muteParticipant(context, request.userId, parseIdParameter(request), parseIdParameter(request, "userId"));
		response.sendStatus(204);
	});

	router
		.route("/meetings/:id/screen-share")
		.put(async (request, response) => {
			await rateLimiter.consumePoints("meetingChangesPerUser", request.userId);
			response.json(await startScreenShare(context, request.userId, parseIdParameter(request)));
		})
		.delete(async (request, response) => {
			response.json(await stopScreenShare(context, request.userId, parseIdParameter(request)));
		});

	router.post("/meetings/:id/recording/start", async (request, response) => {
		await rateLimiter.consumePoints("meetingChangesPerUser", request.userId);
		response.json(await startRecording(context, request.userId, parseIdParameter(request)));
	});

	router.post("/meetings/:id/recording/stop", async (request, response) => {
		response.json(await stopRecording(context, request.userId, parseIdParameter(request)));
	});

	return router;
}
