import { setAvatarSchema } from "@tern/protocol/media";
import { Router } from "express";
import type { ServerContext } from "../context";
import { parseIdParameter } from "../core/http";
import { getUser } from "../users/queries";
import { setConversationAvatar, setUserAvatar } from "./set-avatar";

export function createAvatarRoutes(context: ServerContext): Router {
	const router = Router();

	router.put("/users/me/avatar", async (request, response) => {
		await setUserAvatar(context, request.userId, setAvatarSchema.parse(request.body).mediaId);
		response.json(await getUser(context.database, request.userId));
	});

	router.put("/conversations/:id/avatar", async (request, response) => {
		const { mediaId } = setAvatarSchema.parse(request.body);
		await setConversationAvatar(context, request.userId, parseIdParameter(request), mediaId);
		response.sendStatus(204);
	});

	return router;
}
