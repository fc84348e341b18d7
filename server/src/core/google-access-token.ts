import type { KeyObject } from "node:crypto";
import { SignJWT } from "jose";
import { z } from "zod";
import { requireSuccess } from "./external-response";
import { createTokenCache, type TokenCache } from "./token-cache";

const REQUEST_TIMEOUT_MS = 10_000;
/** Google's access tokens last an hour. */
const TOKEN_LIFETIME_MS = 50 * 60_000;

const tokenResponseSchema = z.object({ access_token: z.string() });

interface ServiceAccount {
	tokenUrl: string;
	clientEmail: string | undefined;
	privateKey: KeyObject;
}

/** Exchanges a service account's signed assertion for an access token with `scope`. */
async function fetchAccessToken(account: ServiceAccount, scope: string): Promise<string> {
	const assertion = await new SignJWT({ iss: account.clientEmail, aud: account.tokenUrl, scope })
		.setProtectedHeader({ alg: "RS256", typ: "JWT" })
		.setIssuedAt()
		.setExpirationTime("1h")
		.sign(account.privateKey);
	const response = await fetch(account.tokenUrl, {
		method: "POST",
		body: new URLSearchParams({ grant_type: "urn:ietf:params:oauth:grant-type:jwt-bearer", assertion }),
		signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
	});
	requireSuccess(response, "Google token endpoint");
	return tokenResponseSchema.parse(await response.json()).access_token;
}

export function createGoogleTokenCache(account: ServiceAccount, scope: string): TokenCache {
	return createTokenCache(TOKEN_LIFETIME_MS, () => fetchAccessToken(account, scope));
}
