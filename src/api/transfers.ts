import { ApiError, type ErrorBody } from "@tern/protocol/errors";
import { attempt } from "es-toolkit/util/attempt";
import type { AppClient } from "@/src/client";
import type { TransferRequest, TransferResponse } from "@/src/services/files/types";

function convertToApiError({ status, body = "" }: TransferResponse): ApiError {
	const [, errorBody] = attempt<ErrorBody | undefined, Error>(() => JSON.parse(body).error);
	if (errorBody?.code) return ApiError.fromBody(errorBody);
	return new ApiError(status === 404 ? "not_found" : "network_error", `transfer failed with status=${status}`);
}

/** Gives a file transfer what `client.api` gives other requests: the token, its renewal and `ApiError` failures. */
export async function runTransfer<Response extends TransferResponse>(
	{ services, tokens }: AppClient,
	path: string,
	sendRequest: (request: TransferRequest) => Promise<Response>,
): Promise<Response> {
	function sendWithToken(accessToken: string): Promise<Response> {
		const request = { url: services.apiUrl + path, headers: { Authorization: `Bearer ${accessToken}` } };
		return sendRequest(request).catch(() => {
			throw new ApiError("network_error", "transfer ended without a response");
		});
	}

	const accessToken = tokens.getAccessToken();
	let response = await sendWithToken(accessToken);
	if (response.status === 401) response = await sendWithToken(await tokens.replaceAccessToken(accessToken));
	if (response.status >= 300) throw convertToApiError(response);
	return response;
}
