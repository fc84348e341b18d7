import { ApiError, type ErrorBody } from "@tern/protocol/errors";
import axios, { type AxiosInstance } from "axios";

const REQUEST_TIMEOUT_MS = 15_000;

export function rethrowAsApiError(error: unknown): never {
	if (!axios.isAxiosError<{ error?: ErrorBody }>(error)) throw error;
	const body = error.response?.data?.error;
	// A response without an error body comes from a proxy or captive portal, not from the server.
	throw body?.code ? ApiError.fromBody(body) : new ApiError("network_error", `request failed with code=${error.code}`);
}

export function createAxiosInstance(apiUrl: string): AxiosInstance {
	return axios.create({ baseURL: apiUrl, timeout: REQUEST_TIMEOUT_MS });
}

/** A client for routes that need no access token. Failures reject with `ApiError`. */
export function createPublicApi(apiUrl: string): AxiosInstance {
	const api = createAxiosInstance(apiUrl);
	api.interceptors.response.use(undefined, rethrowAsApiError);
	return api;
}
