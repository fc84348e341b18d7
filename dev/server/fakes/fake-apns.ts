import { once } from "node:events";
import { createServer, type Http2ServerRequest, type Http2Session, type IncomingHttpHeaders } from "node:http2";
import type { AddressInfo } from "node:net";
import { text } from "node:stream/consumers";
import { exportPKCS8, generateKeyPair, jwtVerify } from "jose";
import type { PushInbox } from "./fake-push";
import type { FakeServer } from "./fake-server";

const TEAM_ID = "FAKETEAM01";
const KEY_ID = "FAKEKEY001";
const BUNDLE_ID = "app.tern.messenger";

interface ApnsError {
	status: number;
	reason: string;
	timestamp?: number;
}

function findRequestError(headers: IncomingHttpHeaders, payload: string): ApnsError | undefined {
	const pushType = String(headers["apns-push-type"]);
	const isVoip = pushType === "voip";
	if (!["alert", "background", "voip"].includes(pushType)) return { status: 400, reason: "InvalidPushType" };
	if (headers["apns-topic"] !== (isVoip ? `${BUNDLE_ID}.voip` : BUNDLE_ID)) return { status: 400, reason: "BadTopic" };
	if (pushType === "background" && headers["apns-priority"] !== "5") return { status: 400, reason: "BadPriority" };
	if (Buffer.byteLength(String(headers["apns-collapse-id"])) > 64) return { status: 400, reason: "BadCollapseId" };
	if (Buffer.byteLength(payload) > (isVoip ? 5120 : 4096)) return { status: 413, reason: "PayloadTooLarge" };
	return undefined;
}

/** Speaks APNs's provider API over HTTP/2 without TLS. */
export async function startFakeApns(inbox: PushInbox): Promise<FakeServer> {
	const { publicKey, privateKey } = await generateKeyPair("ES256", { extractable: true });

	function isAuthorized({ authorization = "" }: IncomingHttpHeaders): Promise<boolean> {
		return jwtVerify(authorization.replace("bearer ", ""), publicKey, { issuer: TEAM_ID, maxTokenAge: "1h" }).then(
			({ protectedHeader }) => protectedHeader.kid === KEY_ID,
			() => false,
		);
	}

	async function handleRequest(request: Http2ServerRequest): Promise<ApnsError | undefined> {
		const { headers } = request;
		const payload = await text(request);
		const token = /^\/3\/device\/([0-9a-f]+)$/.exec(request.url)?.[1];
		if (!token) return { status: 400, reason: "BadDeviceToken" };
		if (!(await isAuthorized(headers))) return { status: 403, reason: "InvalidProviderToken" };
		const requestError = findRequestError(headers, payload);
		if (requestError) return requestError;

		const fault = inbox.takeFault(token);
		if (fault === "unregistered") return { status: 410, reason: "Unregistered", timestamp: Date.now() };
		if (fault === "unavailable") return { status: 503, reason: "ServiceUnavailable" };
		if (fault === "expired_credentials") return { status: 403, reason: "ExpiredProviderToken" };

		const { aps, body } = JSON.parse(payload);
		inbox.acceptPush({
			kind: headers["apns-push-type"] === "voip" ? "voip" : "apns",
			token,
			alert: aps.alert,
			badgeCount: aps.badge,
			data: body,
			isHighPriority: headers["apns-priority"] === "10",
			ttlSeconds: Number(headers["apns-expiration"]) - Math.floor(Date.now() / 1000),
		});
		return undefined;
	}

	const server = createServer(async (request, response) => {
		const error = await handleRequest(request).catch((): ApnsError => ({ status: 400, reason: "PayloadEmpty" }));
		response.writeHead(error?.status ?? 200);
		response.end(error ? JSON.stringify({ reason: error.reason, timestamp: error.timestamp }) : "");
	});
	const sessions: Http2Session[] = [];
	server.on("session", (session) => sessions.push(session)).listen(0, "127.0.0.1");
	await once(server, "listening");

	return {
		environment: {
			APNS_URL: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
			APNS_TEAM_ID: TEAM_ID,
			APNS_KEY_ID: KEY_ID,
			APNS_BUNDLE_ID: BUNDLE_ID,
			APNS_PRIVATE_KEY: await exportPKCS8(privateKey),
		},
		stop() {
			server.close();
			for (const session of sessions) session.destroy();
		},
	};
}
