import { createPrivateKey } from "node:crypto";
import { once } from "node:events";
import { type ClientHttp2Session, connect, type OutgoingHttpHeaders } from "node:http2";
import { text } from "node:stream/consumers";
import { SignJWT } from "jose";
import type { ServerConfig } from "../config";
import { createTokenCache } from "../core/token-cache";
import type { PreparedPush, PushResult, PushSender } from "./types";

const REQUEST_TIMEOUT_MS = 10_000;
/** APNs refuses a provider token that is older than 60 minutes, or renewed within 20. */
const PROVIDER_TOKEN_LIFETIME_MS = 40 * 60_000;
const THROTTLED_RETRY_SECONDS = 60;
const OUTAGE_RETRY_SECONDS = 15 * 60;

interface ApnsResponse {
	status: number;
	reason?: string;
	timestamp?: number;
}

function createHeaders(push: PreparedPush, bundleId: string): OutgoingHttpHeaders {
	const headers = { "apns-topic": bundleId, "apns-expiration": Math.floor(Date.now() / 1000 + push.ttlSeconds) };
	switch (push.type) {
		case "alert":
			return { ...headers, "apns-push-type": "alert", "apns-priority": 10, "apns-collapse-id": push.data.tag };
		case "call":
			return { ...headers, "apns-push-type": "voip", "apns-priority": 10, "apns-topic": `${bundleId}.voip` };
		case "silent":
			return { ...headers, "apns-push-type": "background", "apns-priority": 5 };
	}
}

/** expo-notifications passes only the object under `body` to the app. */
function createPayload(push: PreparedPush): object {
	switch (push.type) {
		case "alert": {
			const { title, body, badgeCount, data } = push;
			return {
				aps: { alert: { title, body }, sound: "default", badge: badgeCount, "thread-id": data.conversationId },
				body: data,
			};
		}
		case "call":
			return { aps: {}, body: push.data };
		case "silent":
			return { aps: { "content-available": 1 }, body: push.data };
	}
}

function convertResponse({ status, reason, timestamp }: ApnsResponse): PushResult {
	if (status === 200) return { status: "accepted" };
	if (status === 410 || reason === "BadDeviceToken") {
		return { status: "unregistered", unregisteredAt: timestamp ? new Date(timestamp) : undefined };
	}
	if (status === 429) return { status: "unavailable", retryAfterSeconds: THROTTLED_RETRY_SECONDS };
	if (status >= 500) return { status: "unavailable", retryAfterSeconds: OUTAGE_RETRY_SECONDS };
	return { status: "rejected", reason: reason ?? String(status) };
}

export function createApnsSender(config: ServerConfig): PushSender | undefined {
	const { APNS_URL, APNS_TEAM_ID, APNS_KEY_ID, APNS_PRIVATE_KEY, APNS_BUNDLE_ID } = config;
	if (!APNS_PRIVATE_KEY || !APNS_BUNDLE_ID) return undefined;
	const privateKey = createPrivateKey(APNS_PRIVATE_KEY);
	const providerTokens = createTokenCache(PROVIDER_TOKEN_LIFETIME_MS, () =>
		new SignJWT({ iss: APNS_TEAM_ID })
			.setProtectedHeader({ alg: "ES256", kid: APNS_KEY_ID })
			.setIssuedAt()
			.sign(privateKey),
	);
	let openSession: ClientHttp2Session | undefined;

	function getSession(): ClientHttp2Session {
		if (!openSession || openSession.closed || openSession.destroyed) {
			// A connection error also fails each open request, which reports it.
			openSession = connect(APNS_URL).on("error", () => {});
			openSession.unref();
		}
		return openSession;
	}

	async function sendRequest(
		headers: OutgoingHttpHeaders,
		payload: object,
		providerToken: string,
	): Promise<ApnsResponse> {
		const session = getSession();
		const signal = AbortSignal.timeout(REQUEST_TIMEOUT_MS);
		const stream = session.request({ ...headers, authorization: `bearer ${providerToken}` }, { signal });
		stream.end(JSON.stringify(payload));
		try {
			const [responseHeaders] = await once(stream, "response", { signal });
			return { ...JSON.parse((await text(stream)) || "{}"), status: responseHeaders[":status"] };
		} catch (error) {
			// A connection that stopped answering still looks open. The next request needs a new one.
			if (signal.aborted) session.close();
			throw error;
		}
	}

	return {
		async sendPush(token, push) {
			const headers = { ":method": "POST", ":path": `/3/device/${token}`, ...createHeaders(push, APNS_BUNDLE_ID) };
			const response = await providerTokens.sendWithToken(
				(providerToken) => sendRequest(headers, createPayload(push), providerToken),
				({ reason }) => reason === "ExpiredProviderToken",
			);
			return convertResponse(response);
		},
	};
}
