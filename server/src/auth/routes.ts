import {
	changePasswordSchema,
	confirmIdentifierSchema,
	refreshTokenSchema,
	requestCodeSchema,
	requestIdentifierCodeSchema,
	resetPasswordSchema,
	signInSchema,
	signUpSchema,
} from "@tern/protocol/auth";
import { Router } from "express";
import type { ServerContext } from "../context";
import { parseIdParameter } from "../core/http";
import { changePassword } from "./change-password";
import { confirmIdentifier, requestIdentifierCode } from "./identifiers";
import { requestPasswordResetCode, resetPassword } from "./password-reset";
import { listSessions, requireOwnSession } from "./session-queries";
import { refreshSession, revokeOtherSessions, revokeSession, signOut } from "./sessions";
import { signIn } from "./sign-in";
import { requestSignUpCode, signUp } from "./sign-up";

/** Routes that need no access token. */
export function createAuthRoutes(context: ServerContext): Router {
	const router = Router();

	router.use("/auth", async (request, _response, next) => {
		await context.rateLimiter.consumePoints("authRequestsPerAddress", String(request.ip));
		next();
	});

	router.post("/auth/signup", async (request, response) => {
		response.status(201).json(await signUp(context, signUpSchema.parse(request.body)));
	});

	router.post("/auth/signin", async (request, response) => {
		response.json(await signIn(context, signInSchema.parse(request.body)));
	});

	router.post("/auth/refresh", async (request, response) => {
		response.json(await refreshSession(context, refreshTokenSchema.parse(request.body).refreshToken));
	});

	router.post("/auth/signout", async (request, response) => {
		await signOut(context, refreshTokenSchema.parse(request.body).refreshToken);
		response.sendStatus(204);
	});

	router.post("/auth/codes", async (request, response) => {
		const input = requestCodeSchema.parse(request.body);
		const requestCode = input.purpose === "signup" ? requestSignUpCode : requestPasswordResetCode;
		await requestCode(context, input, String(request.ip));
		response.sendStatus(204);
	});

	router.post("/auth/password-reset", async (request, response) => {
		response.json(await resetPassword(context, resetPasswordSchema.parse(request.body)));
	});

	return router;
}

export function createIdentifierRoutes(context: ServerContext): Router {
	const router = Router();

	router.post("/users/me/identifiers/codes", async (request, response) => {
		await requestIdentifierCode(
			context,
			request.userId,
			requestIdentifierCodeSchema.parse(request.body),
			String(request.ip),
		);
		response.sendStatus(204);
	});

	router.post("/users/me/identifiers", async (request, response) => {
		response.json(await confirmIdentifier(context, request.userId, confirmIdentifierSchema.parse(request.body)));
	});

	return router;
}

export function createSecurityRoutes(context: ServerContext): Router {
	const router = Router();

	router.post("/auth/password", async (request, response) => {
		await changePassword(context, request.userId, request.sessionId, changePasswordSchema.parse(request.body));
		response.sendStatus(204);
	});

	router.get("/sessions", async (request, response) => {
		response.json({ sessions: await listSessions(context.database, request.userId, request.sessionId) });
	});

	router.delete("/sessions", async (request, response) => {
		await revokeOtherSessions(context, request.userId, request.sessionId);
		response.sendStatus(204);
	});

	router.delete("/sessions/:id", async (request, response) => {
		const sessionId = parseIdParameter(request);
		await requireOwnSession(context.database, request.userId, sessionId);
		await revokeSession(context, sessionId);
		response.sendStatus(204);
	});

	return router;
}
