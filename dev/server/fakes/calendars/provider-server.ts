import { createHash, randomUUID } from "node:crypto";
import express, { type Request, type Response, Router } from "express";
import { UnsecuredJWT } from "jose";
import { listenOnLoopback } from "../../listen";
import type { FakeServer } from "../fake-server";
import { FakeCalendarAccount } from "./account";
import { renderConsentPage } from "./consent-page";

const CLIENT_ID = "fake-client-id";
const CLIENT_SECRET = "fake-client-secret";

export interface FakeCalendarProvider extends FakeServer {
	/** Creates the account at first use. Without `email`, returns the one that the consent page offers. */
	getAccount(email?: string): FakeCalendarAccount;
	/** The dev server also serves this, because a phone cannot reach the fake's loopback port. */
	consentPage: Router;
}

/** The response to an authenticated calendar request. */
export type AccountResponse = Response<unknown, { account: FakeCalendarAccount }>;

interface ProviderDefinition {
	name: string;
	variablePrefix: string;
	defaultEmail: string;
	authorizationPath: string;
	tokenPath: string;
	rotatesRefreshTokens: boolean;
	grantsOfflineAccess(query: URLSearchParams): boolean;
	sendError(response: Response, status: number, reason: string): void;
	calendarRoutes: Router;
}

export function getQuery(request: Request): URLSearchParams {
	return new URLSearchParams(request.originalUrl.split("?")[1]);
}

function issueToken(tokens: Set<string>): string {
	const token = randomUUID();
	tokens.add(token);
	return token;
}

/** Serves OAuth with PKCE, then the provider's calendar routes behind token checks and injected faults. */
export async function startProviderServer(provider: ProviderDefinition): Promise<FakeCalendarProvider> {
	const accounts: FakeCalendarAccount[] = [];
	const grantsByCode = new Map<string, { account: FakeCalendarAccount; query: URLSearchParams }>();

	function getAccount(email = provider.defaultEmail): FakeCalendarAccount {
		const account = accounts.find((candidate) => candidate.email === email) ?? new FakeCalendarAccount(email);
		if (!accounts.includes(account)) accounts.push(account);
		return account;
	}

	function redeemCode({ code = "", code_verifier = "", redirect_uri }: Record<string, string>): object | undefined {
		const grant = grantsByCode.get(code);
		if (!grant) return undefined;
		grantsByCode.delete(code);
		const { account, query } = grant;
		const challenge = createHash("sha256").update(code_verifier).digest("base64url");
		if (challenge !== query.get("code_challenge") || redirect_uri !== query.get("redirect_uri")) return undefined;
		return {
			access_token: issueToken(account.accessTokens),
			refresh_token: provider.grantsOfflineAccess(query) ? issueToken(account.refreshTokens) : undefined,
			id_token: new UnsecuredJWT({ sub: account.email, email: account.email }).encode(),
			scope: query.get("scope"),
		};
	}

	function redeemRefreshToken(refreshToken: string): object | undefined {
		const account = accounts.find(({ refreshTokens }) => refreshTokens.has(refreshToken));
		if (!account) return undefined;
		if (!provider.rotatesRefreshTokens) return { access_token: issueToken(account.accessTokens) };
		// Stricter than Microsoft, where the old token lasts 90 days, so that a client that keeps it fails at once.
		account.refreshTokens.delete(refreshToken);
		return { access_token: issueToken(account.accessTokens), refresh_token: issueToken(account.refreshTokens) };
	}

	const consentPage = Router().get(provider.authorizationPath, (request, response) => {
		const query = getQuery(request);
		const isValid =
			query.get("client_id") === CLIENT_ID &&
			query.get("code_challenge_method") === "S256" &&
			query.get("redirect_uri")?.startsWith("http");
		if (!isValid) return void response.status(400).json({ error: "invalid_request" });
		const account = getAccount(query.get("login_hint") ?? undefined);
		const code = randomUUID();
		grantsByCode.set(code, { account, query });
		response.send(renderConsentPage({ providerName: provider.name, email: account.email, code, query }));
	});

	const app = express().use(express.json(), express.urlencoded(), consentPage);

	app.post(provider.tokenPath, ({ body }, response) => {
		if (body.client_id !== CLIENT_ID || body.client_secret !== CLIENT_SECRET) {
			return void response.status(401).json({ error: "invalid_client" });
		}
		const tokens = body.grant_type === "refresh_token" ? redeemRefreshToken(body.refresh_token) : redeemCode(body);
		if (tokens) response.json({ ...tokens, token_type: "Bearer", expires_in: 3600 });
		else response.status(400).json({ error: "invalid_grant" });
	});

	app.post("/revoke", ({ body }, response) => {
		accounts.find(({ refreshTokens }) => refreshTokens.has(body.token))?.revokeGrant();
		response.json({});
	});

	app.use((request, response, next) => {
		const accessToken = request.get("Authorization")?.replace("Bearer ", "") ?? "";
		const account = accounts.find(({ accessTokens }) => accessTokens.has(accessToken));
		if (!account) return provider.sendError(response, 401, "authError");
		if (request.method !== "GET") account.writeCount += 1;
		response.locals.account = account;

		const fault = account.faults[0]?.method === request.method ? account.faults.shift() : undefined;
		fault?.onRequest?.();
		if (!fault?.error) return next();
		if (fault.error.retryAfterSeconds) response.set("Retry-After", String(fault.error.retryAfterSeconds));
		provider.sendError(response, fault.error.status, fault.error.reason);
	});

	const { url, stop } = await listenOnLoopback(app.use(provider.calendarRoutes));
	return {
		getAccount,
		consentPage,
		stop,
		overrideVariable: `${provider.variablePrefix}_CLIENT_ID`,
		environment: {
			[`${provider.variablePrefix}_CLIENT_ID`]: CLIENT_ID,
			[`${provider.variablePrefix}_CLIENT_SECRET`]: CLIENT_SECRET,
			[`${provider.variablePrefix}_ORIGIN`]: url,
		},
	};
}
