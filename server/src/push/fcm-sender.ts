import { createPrivateKey } from "node:crypto";
import { z } from "zod";
import type { ServerConfig } from "../config";
import { createGoogleTokenCache } from "../core/google-access-token";
import type { PreparedPush, PushResult, PushSender } from "./types";

const REQUEST_TIMEOUT_MS = 10_000;
const DEFAULT_RETRY_SECONDS = 60;
const MESSAGING_SCOPE = "https://www.googleapis.com/auth/firebase.messaging";

const errorResponseSchema = z.object({
	error: z.object({ status: z.string(), details: z.array(z.object({ errorCode: z.string().optional() })).default([]) }),
});

/** The fields that expo-notifications reads. An FCM `notification` block would bypass the app's code. */
function createDataFields(push: PreparedPush): Record<string, string | undefined> {
	const body = JSON.stringify(push.data);
	if (push.type !== "alert") return { body };
	// No badge: Android launchers add up the numbers of an app's notifications.
	return { body, title: push.title, message: push.body, channelId: push.category, tag: push.data.tag };
}

function createMessage(token: string, push: PreparedPush): object {
	const priority = push.type === "silent" ? "normal" : "high";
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
	const account = { tokenUrl: config.FCM_TOKEN_URL, clientEmail: config.FCM_CLIENT_EMAIL, privateKey };
	const accessTokens = createGoogleTokenCache(account, MESSAGING_SCOPE);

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
