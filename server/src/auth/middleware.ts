import type { RequestHandler } from "express";
import type { ServerContext } from "../context";
import { authenticateAccessToken } from "./sessions";

export function requireAccessToken(context: ServerContext): RequestHandler {
	return async (request, _response, next) => {
		const token = request.get("Authorization")?.match(/^Bearer +(\S+)$/i)?.[1];
		const { userId, sessionId } = await authenticateAccessToken(context, token);
		await context.rateLimiter.consumePoints("requestsPerUser", userId);
		request.userId = userId;
		request.sessionId = sessionId;
		next();
	};
}
