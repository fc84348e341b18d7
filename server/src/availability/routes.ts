import { findSlotsSchema } from "@tern/protocol/availability";
import { Router } from "express";
import type { ServerContext } from "../context";
import { findSlots } from "./find-slots";

export function createAvailabilityRoutes(context: ServerContext): Router {
	return Router().post("/meeting-slots", async (request, response) => {
		const input = findSlotsSchema.parse(request.body);
		await context.rateLimiter.consumePoints("meetingChangesPerUser", request.userId);
		response.json(await findSlots(context, request.userId, input));
	});
}
