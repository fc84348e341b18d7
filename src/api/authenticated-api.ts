import axios, { type AxiosInstance } from "axios";
import { createAxiosInstance, rethrowAsApiError } from "./http-client";
import type { TokenManager } from "./token-manager";

/** Sends the access token, and repeats a request once with a new token when it has expired. */
export function createAuthenticatedApi(apiUrl: string, tokens: TokenManager): AxiosInstance {
	const api = createAxiosInstance(apiUrl);

	api.interceptors.request.use((config) => {
		config.headers.setAuthorization(`Bearer ${tokens.getAccessToken()}`);
		return config;
	});

	api.interceptors.response.use(undefined, async (error) => {
		if (error.response?.data?.error?.code !== "unauthenticated") throw error;
		const rejectedToken = error.config.headers.getAuthorization().replace("Bearer ", "");
		error.config.headers.setAuthorization(`Bearer ${await tokens.replaceAccessToken(rejectedToken)}`);
		return axios.request(error.config);
	});

	api.interceptors.response.use(undefined, rethrowAsApiError);
	return api;
}
