import { createPrivateKey, type KeyObject } from "node:crypto";
import { SignJWT } from "jose";
import { z } from "zod";
import type { ServerConfig } from "../config";
import { createTokenCache } from "./token-cache";
import type { Push, PushResult, PushSender } from "./types";

const REQUEST_TIMEOUT_MS = 10_000;
/** Google's access tokens last an hour. */
const ACCESS_TOKEN_LIFETIME_MS = 50 * 60_000;
const DEFAULT_RETRY_SECONDS = 60;
const MESSAGING_SCOPE = "https://www.googleapis.com/auth/firebase.messaging";

const tokenResponseSchema = z.object({ access_token: z.string() });
const errorResponseSchema = z.object({
	error: z.object({ status: z.string(), details: z.array(z.object({ errorCode: z.string().optional() })).default([]) }),
});

async function fetchAccessToken(config: ServerConfig, privateKey: KeyObject): Promise<string> {
	const assertion = await new SignJWT({
		iss: config.FCM_CLIENT_EMAIL,
		aud: config.FCM_TOKEN_URL,
		scope: MESSAGING_SCOPE,
	})
		.setProtectedHeader({ alg: "RS256", typ: "JWT" })
		.setIssuedAt()
		.setExpirationTime("1h")
		.sign(privateKey);
	const response = await fetch(config.FCM_TOKEN_URL, {
		method: "POST",
		body: new URLSearchParams({ grant_type: "urn:ietf:params:oauth:grant-type:jwt-bearer", assertion }),
		signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
	});
	if (!response.ok) {
		throw Object.assign(new Error(`FCM_TOKEN_URL responded with status=${response.status}`), { code: response.status });
	}
	return tokenResponseSchema.parse(await response.json()).access_token;
}

/** The fields that expo-notifications reads. An FCM `notification` block would bypass the app's code. */
function createDataFields(push: Push): Record<string, string | undefined> {
	const body = JSON.stringify(push.data);
	if (push.type !== "alert") return { body };
	// No badge: Android launchers add up the numbers of an app's notifications.
	return { body, title: push.title, message: push.body, channelId: push.category, tag: push.data.tag };
}

function createMessage(token: string, push: Push): object {
	const priority = push.type !== "silent" || push.isHighPriority ? "high" : "normal";
	return { token, data: createDataFields(push), android: { priority, ttl: `${Math.floor(push.ttlSeconds)}s` } };
}

async function convertResponse(response: Response): Promise<PushResult> {
	const body = await response.text();
	if (response.ok) return { status: "accepted" };
	if (response.status === 429 || response.status >= 500) {
		const retryAfterSeconds = Number(response.headers.get("Retry-After")) || DEFAULT_RETRY_SECONDS;
		return { status: "unavailable", retryAfterSeconds };
	}
	const { error } = errorResponseSchema.parse(JSON.parse(body));
	const reason = error.details.find(({ errorCode }) => errorCode)?.errorCode ?? error.status;
	return reason === "UNREGISTERED" ? { status: "unregistered" } : { status: "rejected", reason };
}

export function createFcmSender(config: ServerConfig): PushSender | undefined {
	if (!config.FCM_PRIVATE_KEY) return undefined;
	const privateKey = createPrivateKey(config.FCM_PRIVATE_KEY);
	const accessTokens = createTokenCache(ACCESS_TOKEN_LIFETIME_MS, () => fetchAccessToken(config, privateKey));

	async function sendMessage(message: object, accessToken: string): Promise<PushResult> {
		const response = await fetch(`${config.FCM_URL}/v1/projects/${config.FCM_PROJECT_ID}/messages:send`, {
			method: "POST",
			headers: { "Content-Type": "application/json", Authorization: `Bearer ${accessToken}` },
			body: JSON.stringify({ message }),
			signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
		});
		return convertResponse(response);
	}

	return {
		sendPush: (token, push) =>
			accessTokens.sendWithToken(
				(accessToken) => sendMessage(createMessage(token, push), accessToken),
				(result) => result.status === "rejected" && result.reason === "UNAUTHENTICATED",
			),
	};
}
