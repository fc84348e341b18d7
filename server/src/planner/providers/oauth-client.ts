import { decodeJwt } from "jose";
import { z } from "zod";
import { sendProviderRequest } from "./requests";
import { type OAuthClient, ProviderError } from "./types";

interface OAuthSettings {
	authorization: OAuthClient["authorization"];
	clientSecret: string;
	tokenEndpoint: string;
	revocationEndpoint?: string;
	/** A user can deselect it on the consent page. */
	requiredScope: string;
}

const tokenResponseSchema = z.object({
	access_token: z.string(),
	refresh_token: z.string().optional(),
	id_token: z.string().optional(),
	scope: z.string().optional(),
});

export function createOAuthClient(settings: OAuthSettings): OAuthClient {
	const { authorization, clientSecret, tokenEndpoint, revocationEndpoint, requiredScope } = settings;

	async function requestTokens(grant: Record<string, string>): Promise<z.infer<typeof tokenResponseSchema>> {
		const form = { ...grant, client_id: authorization.clientId, client_secret: clientSecret };
		return tokenResponseSchema.parse(await sendProviderRequest(tokenEndpoint, { method: "POST", form }));
	}

	return {
		authorization,

		async exchangeCode(code, codeVerifier, redirectUri) {
			const response = await requestTokens({
				grant_type: "authorization_code",
				code,
				code_verifier: codeVerifier,
				redirect_uri: redirectUri,
			});
			// A response may omit `scope` when it equals the requested scope.
			const hasScope = (response.scope ?? requiredScope).toLowerCase().includes(requiredScope.toLowerCase());
			if (!hasScope || !response.refresh_token || !response.id_token) {
				throw new ProviderError("invalid_grant", `grant lacks scope="${requiredScope}", refresh_token or id_token`);
			}
			// The ID token comes straight from the provider over TLS, so its signature needs no check.
			const claims = decodeJwt<{ email?: string; preferred_username?: string; sub: string }>(response.id_token);
			return {
				accountLabel: claims.email ?? claims.preferred_username ?? claims.sub,
				tokens: { accessToken: response.access_token, refreshToken: response.refresh_token },
			};
		},

		async refreshTokens(refreshToken) {
			const response = await requestTokens({ grant_type: "refresh_token", refresh_token: refreshToken });
			// Microsoft rotates the refresh token. Google omits it.
			return { accessToken: response.access_token, refreshToken: response.refresh_token ?? refreshToken };
		},

		async revokeGrant(token) {
			if (revocationEndpoint) await sendProviderRequest(revocationEndpoint, { method: "POST", form: { token } });
		},
	};
}
