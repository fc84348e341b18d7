import type { Tokens } from "@tern/protocol/auth";
import { errors, jwtVerify, SignJWT } from "jose";
import type { ServerContext } from "../context";
import { addSeconds } from "../core/clock";
import { deriveKey } from "../core/keys";

export const TOKEN_LIFETIME_SECONDS = { access: 15 * 60, refresh: 180 * 24 * 60 * 60 };

type TokenKind = keyof typeof TOKEN_LIFETIME_SECONDS;

export interface TokenClaims {
	userId: string;
	sessionId: string;
	generation: number;
}

export interface VerifiedClaims extends TokenClaims {
	expiresAtMs: number;
}

function getSigningKey(context: ServerContext, kind: TokenKind): Uint8Array {
	return deriveKey(context.config.SERVER_SECRET, `${kind}-token`);
}

function signToken(context: ServerContext, kind: TokenKind, claims: TokenClaims): Promise<string> {
	return new SignJWT({ ...claims })
		.setProtectedHeader({ alg: "HS256" })
		.setExpirationTime(addSeconds(context.clock.now(), TOKEN_LIFETIME_SECONDS[kind]))
		.sign(getSigningKey(context, kind));
}

export async function signTokens(context: ServerContext, claims: TokenClaims): Promise<Tokens> {
	return {
		accessToken: await signToken(context, "access", claims),
		refreshToken: await signToken(context, "refresh", claims),
	};
}

/** Returns undefined when `token` is malformed, forged, expired or of another kind. */
export async function verifyToken(
	context: ServerContext,
	kind: TokenKind,
	token: string,
): Promise<VerifiedClaims | undefined> {
	try {
		const { payload } = await jwtVerify<TokenClaims & { exp: number }>(token, getSigningKey(context, kind), {
			algorithms: ["HS256"],
			currentDate: context.clock.now(),
		});
		const { userId, sessionId, generation, exp } = payload;
		return { userId, sessionId, generation, expiresAtMs: exp * 1000 };
	} catch (error) {
		if (error instanceof errors.JOSEError) return undefined;
		throw error;
	}
}
