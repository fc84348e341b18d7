import { randomUUID } from "node:crypto";
import express, { type Request, type Response } from "express";
import { listenOnLoopback } from "../listen";
import type { PushInbox } from "./fake-push";
import type { FakeServer } from "./fake-server";
import { createFakeServiceAccount } from "./fake-service-account";

const PROJECT_ID = "tern-fake";
const CLIENT_EMAIL = "push@tern.test";

function sendError(response: Response, code: number, status: string, errorCode?: string): void {
	const details = errorCode && [{ "@type": "type.googleapis.com/google.firebase.fcm.v1.FcmError", errorCode }];
	response.status(code).json({ error: { code, status, message: status, details } });
}

function isValidData(data: object): boolean {
	const hasOnlyStrings = Object.values(data).every((value) => typeof value === "string");
	return hasOnlyStrings && Buffer.byteLength(JSON.stringify(data)) <= 4096;
}

/** Speaks FCM's HTTP v1 API and Google's token exchange for service accounts. */
export async function startFakeFcm(inbox: PushInbox): Promise<FakeServer> {
	const account = await createFakeServiceAccount(CLIENT_EMAIL);

	function receiveMessage(request: Request, response: Response): void {
		const { token, data, android } = request.body.message;
		const fault = inbox.takeFault(token);
		if (fault === "expired_credentials" || request.get("Authorization") !== account.authorization) {
			sendError(response, 401, "UNAUTHENTICATED");
		} else if (!isValidData(data) || !/^\d+s$/.test(android.ttl) || Number.parseInt(android.ttl, 10) > 28 * 86_400) {
			sendError(response, 400, "INVALID_ARGUMENT", "INVALID_ARGUMENT");
		} else if (fault === "unregistered") {
			sendError(response, 404, "NOT_FOUND", "UNREGISTERED");
		} else if (fault === "unavailable") {
			sendError(response.set("Retry-After", "1"), 503, "UNAVAILABLE", "UNAVAILABLE");
		} else {
			inbox.acceptPush({
				kind: "fcm",
				token,
				alert: data.title && { title: data.title, body: data.message },
				data: JSON.parse(data.body),
				isHighPriority: android.priority === "high",
				ttlSeconds: Number.parseInt(android.ttl, 10),
			});
			response.json({ name: `projects/${PROJECT_ID}/messages/${randomUUID()}` });
		}
	}

	const server = await listenOnLoopback(
		express()
			.use(account.tokenRoutes)
			.post(`/v1/projects/${PROJECT_ID}/messages\\:send`, express.json(), receiveMessage),
	);
	return {
		environment: {
			FCM_URL: server.url,
			FCM_TOKEN_URL: `${server.url}/token`,
			FCM_PROJECT_ID: PROJECT_ID,
			FCM_CLIENT_EMAIL: CLIENT_EMAIL,
			FCM_PRIVATE_KEY: account.privateKeyPem,
		},
		stop: server.stop,
	};
}
