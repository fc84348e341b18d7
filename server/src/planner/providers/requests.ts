import { z } from "zod";
import { type FailureCode, hasFailureCode, ProviderError } from "./types";

const REQUEST_TIMEOUT_MS = 12_000;

const FAILURE_CODES_BY_STATUS: Record<number, FailureCode> = {
	400: "rejected",
	401: "unauthorized",
	403: "rejected",
	404: "gone",
	409: "conflict",
	410: "gone",
	412: "conflict",
};

/** Reasons, in lower case, that override the meaning of their HTTP status. */
const FAILURE_CODES_BY_REASON: Record<string, FailureCode> = {
	invalid_grant: "invalid_grant",
	interaction_required: "invalid_grant",
	consent_required: "invalid_grant",
	invalid_client: "transient",
	temporarily_unavailable: "transient",
	ratelimitexceeded: "transient",
	userratelimitexceeded: "transient",
	quotaexceeded: "transient",
	syncstatenotfound: "gone",
};

/** Reads the reason from an error body of OAuth, Google or Microsoft Graph, in that order. */
const errorReasonSchema = z
	.union([
		z.object({ error: z.string() }).transform(({ error }) => error),
		z
			.object({ error: z.object({ errors: z.array(z.object({ reason: z.string() })) }) })
			.transform(({ error }) => error.errors[0]?.reason ?? ""),
		z.object({ error: z.object({ code: z.string() }) }).transform(({ error }) => error.code),
	])
	.catch("");

/** An event title without NUL and unpaired surrogates, which PostgreSQL cannot store. */
export const eventTitleSchema = z.string().overwrite((title) => title.replace(/[\0\p{Surrogate}]/gu, ""));

export interface ProviderRequest {
	method?: "POST" | "PATCH" | "DELETE";
	accessToken?: string;
	headers?: Record<string, string>;
	json?: object;
	form?: Record<string, string>;
}

/** Returns the JSON body, or undefined when there is none. Every failure is a `ProviderError`. */
export async function sendProviderRequest(
	url: string,
	{ method, accessToken, headers, json, form }: ProviderRequest,
): Promise<unknown> {
	const response = await fetch(url, {
		method,
		headers: {
			...headers,
			...(accessToken && { Authorization: `Bearer ${accessToken}` }),
			...(json && { "Content-Type": "application/json" }),
		},
		body: form ? new URLSearchParams(form) : JSON.stringify(json),
		signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
	}).catch((error: Error) => {
		throw new ProviderError("transient", `calendar request failed with error=${error.name}`);
	});
	const body = await response.json().catch(() => undefined);
	if (response.ok) return body;

	const reason = errorReasonSchema.parse(body);
	throw new ProviderError(
		FAILURE_CODES_BY_REASON[reason.toLowerCase()] ?? FAILURE_CODES_BY_STATUS[response.status] ?? "transient",
		`calendar request failed with status=${response.status} reason="${reason}"`,
		Number(response.headers.get("Retry-After")) || 0,
	);
}

/** For `catch`: converts the failure for a deleted event into undefined. */
export function ignoreGoneError(error: unknown): undefined {
	if (!hasFailureCode(error, "gone")) throw error;
}
