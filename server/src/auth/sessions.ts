import type { AuthResponse, Tokens } from "@tern/protocol/auth";
import { ApiError } from "@tern/protocol/errors";
import type { ServerContext } from "../context";
import { addSeconds } from "../core/clock";
import { getSessionRoom, getUserRoom } from "../core/rooms";
import { getUser } from "../users/queries";
import { isAccountDeleted } from "./account-queries";
import {
	confirmSession,
	deleteSession,
	deleteUserSessions,
	insertSession,
	listSessions,
	rotateSession,
} from "./session-queries";
import { signTokens, type VerifiedClaims, verifyToken } from "./tokens";

/** How long the previous refresh token stays valid after the device first uses its successor. */
const REFRESH_GRACE_SECONDS = 60;

export async function startSession(context: ServerContext, userId: string, deviceName?: string): Promise<AuthResponse> {
	const claims = await insertSession(context.database, userId, context.clock.now(), deviceName);
	return { ...(await signTokens(context, claims)), user: await getUser(context.database, userId) };
}

export async function authenticateAccessToken(context: ServerContext, token: unknown): Promise<VerifiedClaims> {
	const claims = typeof token === "string" ? await verifyToken(context, "access", token) : undefined;
	if (!claims || !(await confirmSession(context.database, claims, context.clock.now()))) {
		throw new ApiError("unauthenticated", "access token is missing, invalid or expired");
	}
	return claims;
}

export async function refreshSession(context: ServerContext, refreshToken: string): Promise<Tokens> {
	const claims = await verifyToken(context, "refresh", refreshToken);
	if (!claims) throw new ApiError("session_revoked", "refreshToken is invalid or expired");

	const now = context.clock.now();
	const nextClaims = await rotateSession(context.database, claims, now, addSeconds(now, -REFRESH_GRACE_SECONDS));
	if (!nextClaims) {
		if (await isAccountDeleted(context.database, claims.userId))
			throw new ApiError("account_deleted", `userId=${claims.userId} is deleted`);
		// A superseded token means that two parties hold this session.
		await revokeSession(context, claims.sessionId);
		throw new ApiError("session_revoked", "refreshToken is superseded or its session has ended");
	}
	return signTokens(context, nextClaims);
}

/** Idempotent, so a device that signed out while offline can repeat it later. */
export async function signOut(context: ServerContext, refreshToken: string): Promise<void> {
	const claims = await verifyToken(context, "refresh", refreshToken);
	if (claims) await revokeSession(context, claims.sessionId);
}

export async function revokeSession(context: ServerContext, sessionId: string): Promise<void> {
	await deleteSession(context.database, sessionId);
	context.io.in(getSessionRoom(sessionId)).disconnectSockets(true);
}

export async function revokeUserSessions(context: ServerContext, userId: string): Promise<void> {
	await deleteUserSessions(context.database, userId);
	disconnectUser(context, userId);
}

export async function revokeOtherSessions(
	context: ServerContext,
	userId: string,
	currentSessionId: string,
): Promise<void> {
	for (const { id, isCurrent } of await listSessions(context.database, userId, currentSessionId)) {
		if (!isCurrent) await revokeSession(context, id);
	}
}

export function disconnectUser({ io }: ServerContext, userId: string): void {
	io.in(getUserRoom(userId)).disconnectSockets(true);
}
