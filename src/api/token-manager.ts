import type { Tokens } from "@tern/protocol/auth";
import { hasErrorCode } from "@tern/protocol/errors";
import { createPublicApi } from "./http-client";

export interface TokenManager {
	getAccessToken(): string;
	/** Returns a token newer than `rejectedToken`. Concurrent callers share one refresh request. */
	replaceAccessToken(rejectedToken: string): Promise<string>;
}

interface TokenManagerOptions {
	apiUrl: string;
	initialTokens: Tokens;
	saveTokens(tokens: Tokens): Promise<void>;
	onRevoked(reason: "revoked" | "deleted"): void;
}

export function createTokenManager({
	apiUrl,
	initialTokens,
	saveTokens,
	onRevoked,
}: TokenManagerOptions): TokenManager {
	let tokens = initialTokens;
	let pendingRefresh: Promise<string> | undefined;

	async function refreshTokens(): Promise<string> {
		try {
			const response = await createPublicApi(apiUrl).post<Tokens>("/auth/refresh", {
				refreshToken: tokens.refreshToken,
			});
			// The first use of the new pair retires the old refresh token, so the new pair is saved first.
			await saveTokens(response.data);
			tokens = response.data;
			return tokens.accessToken;
		} catch (error) {
			if (hasErrorCode(error, "session_revoked")) onRevoked("revoked");
			if (hasErrorCode(error, "account_deleted")) onRevoked("deleted");
			throw error;
		} finally {
			pendingRefresh = undefined;
		}
	}

	return {
		getAccessToken: () => tokens.accessToken,
		async replaceAccessToken(rejectedToken) {
			if (rejectedToken !== tokens.accessToken) return tokens.accessToken;
			pendingRefresh ??= refreshTokens();
			return pendingRefresh;
		},
	};
}
