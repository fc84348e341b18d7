import { Router } from "express";
import type { ServerContext } from "../context";
import { parseIdParameter } from "../core/http";
import { requireReadableMedia } from "./access";
import { authenticatePlaybackToken, signPlaybackToken } from "./playback-tokens";
import { streamOriginal, streamThumbnail } from "./stream-media";
import { completeUpload } from "./uploads/complete-upload";
import { receiveMultipartUpload } from "./uploads/multipart-upload";
import { createTusHandler } from "./uploads/tus-handler";

export function createMediaRoutes(context: ServerContext): Router {
	const router = Router();
	const handleTusRequest = createTusHandler(context);

	router.post("/media", async (request, response) => {
		response.status(201).json(await receiveMultipartUpload(context, request));
	});

	router.route("/media/uploads").options(handleTusRequest).post(handleTusRequest);
	router.route("/media/uploads/:id").head(handleTusRequest).patch(handleTusRequest).delete(handleTusRequest);

	router.post("/media/uploads/:id/complete", async (request, response) => {
		response.status(201).json(await completeUpload(context, request.userId, parseIdParameter(request)));
	});

	router.get("/media/:id", async (request, response) => {
		const media = await requireReadableMedia(context, request.userId, parseIdParameter(request));
		await streamOriginal(context, media, request, response);
	});

	router.get("/media/:id/thumbnail", async (request, response) => {
		const media = await requireReadableMedia(context, request.userId, parseIdParameter(request));
		await streamThumbnail(context, media, response);
	});

	router.post("/media/:id/playback-links", async (request, response) => {
		const { id } = await requireReadableMedia(context, request.userId, parseIdParameter(request));
		const token = await signPlaybackToken(context, request.sessionId, id);
		response.status(201).json({ path: `/media/${id}/playback?token=${token}` });
	});

	return router;
}

/** Authenticated by a playback token instead of an access token. */
export function createPlaybackRoutes(context: ServerContext): Router {
	return Router().get("/media/:id/playback", async (request, response) => {
		const mediaId = parseIdParameter(request);
		const userId = await authenticatePlaybackToken(context, String(request.query.token), mediaId);
		await context.rateLimiter.consumePoints("requestsPerUser", userId);
		// The link itself is the credential, so a player on any origin may load it.
		response.set("Cross-Origin-Resource-Policy", "cross-origin");
		await streamOriginal(context, await requireReadableMedia(context, userId, mediaId), request, response);
	});
}
