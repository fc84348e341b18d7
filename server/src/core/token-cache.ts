export interface TokenCache {
	/** Sends a request with the cached token, and once more with a new one when `isTokenExpired` says so. */
	sendWithToken<Response>(
		sendRequest: (token: string) => Promise<Response>,
		isTokenExpired: (response: Response) => boolean,
	): Promise<Response>;
}

/** Shares one provider token between concurrent requests for `lifetimeMs`. */
export function createTokenCache(lifetimeMs: number, createToken: () => Promise<string>): TokenCache {
	let cachedToken: Promise<string> | undefined;
	let expiresAtMs = 0;

	function getToken(): Promise<string> {
		if (!cachedToken || Date.now() >= expiresAtMs) {
			expiresAtMs = Date.now() + lifetimeMs;
			cachedToken = createToken().catch((error) => {
				cachedToken = undefined;
				throw error;
			});
		}
		return cachedToken;
	}

	return {
		async sendWithToken(sendRequest, isTokenExpired) {
			const token = getToken();
			const response = await sendRequest(await token);
			if (!isTokenExpired(response)) return response;
			if (cachedToken === token) cachedToken = undefined;
			return sendRequest(await getToken());
		},
	};
}
