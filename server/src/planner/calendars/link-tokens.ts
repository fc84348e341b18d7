import type { HostedProvider } from "@tern/protocol/calendars";
import { EncryptJWT, jwtDecrypt } from "jose";
import { requireAdapter, type ServerContext } from "../../context";
import { deriveKey } from "../../core/keys";
import { type CalendarProvider, hasFailureCode, type OAuthTokens, ProviderError } from "../providers/types";
import { type StoredLink, saveLinkTokens } from "./link-queries";

/** One link's provider during one sync. */
export interface LinkSession {
	link: StoredLink;
	provider: CalendarProvider;
	/** Runs `sendRequest`, and once more with a refreshed token when the provider rejects the current one. */
	runAuthorized<Result>(sendRequest: (accessToken: string) => Promise<Result>): Promise<Result>;
}

export function requireProvider(context: ServerContext, provider: HostedProvider): CalendarProvider {
	return requireAdapter(context, `${provider}Calendar`);
}

function getTokenKey({ config }: ServerContext): Uint8Array {
	return deriveKey(config.SERVER_SECRET, "calendar-tokens");
}

export function encryptTokens(context: ServerContext, tokens: OAuthTokens): Promise<string> {
	return new EncryptJWT({ ...tokens }).setProtectedHeader({ alg: "dir", enc: "A256GCM" }).encrypt(getTokenKey(context));
}

/** Tokens under another `SERVER_SECRET` fail as a dead grant does, so that the user is asked to reconnect. */
export async function decryptTokens(context: ServerContext, encryptedTokens: string): Promise<OAuthTokens> {
	const { payload } = await jwtDecrypt<OAuthTokens>(encryptedTokens, getTokenKey(context)).catch(() => {
		throw new ProviderError("invalid_grant", "encryptedTokens do not decrypt with the current SERVER_SECRET");
	});
	return payload;
}

/** The caller holds the link's lock, so only one refresh runs at a time. */
export async function openLinkSession(context: ServerContext, link: StoredLink): Promise<LinkSession> {
	const provider = requireProvider(context, link.provider);
	let tokens = await decryptTokens(context, link.encryptedTokens);
	return {
		link,
		provider,
		async runAuthorized(sendRequest) {
			try {
				return await sendRequest(tokens.accessToken);
			} catch (error) {
				if (!hasFailureCode(error, "unauthorized")) throw error;
				tokens = await provider.refreshTokens(tokens.refreshToken);
				await saveLinkTokens(context.database, link.id, await encryptTokens(context, tokens));
				return sendRequest(tokens.accessToken);
			}
		},
	};
}
