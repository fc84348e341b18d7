import { notificationSettingsSchema, pushTokenSchema } from "@tern/protocol/push";
import { Router } from "express";
import { requireAdapter, type ServerContext } from "../context";
import { updateNotificationSettings, upsertPushToken } from "./queries";
import { getSenderName } from "./send-pushes";

export function createPushRoutes(context: ServerContext): Router {
	const router = Router();

	router.put("/push/token", async (request, response) => {
		const pushToken = pushTokenSchema.parse(request.body);
		requireAdapter(context, getSenderName(pushToken));
		await upsertPushToken(context.database, request.sessionId, pushToken, context.clock.now());
		response.sendStatus(204);
	});

	router.put("/push/settings", async (request, response) => {
		await updateNotificationSettings(
			context.database,
			request.sessionId,
			notificationSettingsSchema.parse(request.body),
		);
		response.sendStatus(204);
	});

	return router;
}
