import { createHash, randomBytes } from "node:crypto";
import type { AuthorizationSettings } from "@tern/protocol/calendars";
import { readConsentLink } from "./consent-link";

/** Acts as the app and its user: opens a fake provider's consent page as `email` and chooses Allow. */
export async function grantConsent(
	settings: AuthorizationSettings,
	email: string,
): Promise<{ code: string; codeVerifier: string }> {
	const codeVerifier = randomBytes(32).toString("hex");
	const query = new URLSearchParams({
		...settings.extraParams,
		client_id: settings.clientId,
		redirect_uri: settings.redirectUri,
		scope: settings.scopes.join(" "),
		code_challenge: createHash("sha256").update(codeVerifier).digest("base64url"),
		code_challenge_method: "S256",
		login_hint: email,
	});
	const response = await fetch(`${settings.authorizationEndpoint}?${query}`);
	const redirectUrl = new URL(readConsentLink(await response.text(), "allow"));
	return { code: redirectUrl.searchParams.get("code") ?? "", codeVerifier };
}
