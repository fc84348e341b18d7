import { randomUUID } from "node:crypto";
import type { SubscriptionStatus } from "@tern/protocol/billing";
import express, { type Request, Router } from "express";
import { exportJWK, type JWTPayload, SignJWT } from "jose";
import { listenOnLoopback } from "../../listen";
import { createFakeServiceAccount, getRsaKeyPair } from "../fake-service-account";
import type { FakeStore, FakeSubscription, SubscriptionTable } from "./subscription-table";

const PACKAGE_NAME = "test.tern.app";
const CLIENT_EMAIL = "billing@tern.test";
const STATES: Record<SubscriptionStatus, string> = {
	active: "ACTIVE",
	grace_period: "IN_GRACE_PERIOD",
	on_hold: "ON_HOLD",
	paused: "PAUSED",
	pending: "PENDING",
	expired: "EXPIRED",
	revoked: "EXPIRED",
};
const INVALID_TOKEN_BODY = { error: { code: 400, message: "Invalid Value" } };

function formatPurchase(subscription: FakeSubscription): object {
	const { status, willRenew, purchaserId } = subscription;
	return {
		kind: "androidpublisher#subscriptionPurchaseV2",
		subscriptionState: `SUBSCRIPTION_STATE_${status === "active" && !willRenew ? "CANCELED" : STATES[status]}`,
		acknowledgementState: `ACKNOWLEDGEMENT_STATE_${subscription.isAcknowledged ? "ACKNOWLEDGED" : "PENDING"}`,
		linkedPurchaseToken: subscription.replacedId,
		externalAccountIdentifiers: purchaserId && { obfuscatedExternalAccountId: purchaserId },
		lineItems: [
			{
				productId: subscription.productId,
				expiryTime: status === "pending" ? undefined : subscription.expiresAt,
				// Google omits false values.
				autoRenewingPlan: { autoRenewEnabled: willRenew || undefined },
			},
		],
	};
}

/** The ID token that Pub/Sub attaches to a push. `claims` replace the valid ones. */
export async function signPushToken(claims: JWTPayload = {}): Promise<string> {
	const validClaims = {
		iss: "https://accounts.google.com",
		aud: PACKAGE_NAME,
		email: CLIENT_EMAIL,
		email_verified: true,
	};
	return new SignJWT({ ...validClaims, ...claims })
		.setProtectedHeader({ alg: "RS256" })
		.setExpirationTime("1h")
		.sign((await getRsaKeyPair()).privateKey);
}

async function sendNotification(serverUrl: string, subscription?: FakeSubscription): Promise<Response> {
	const notification = {
		packageName: PACKAGE_NAME,
		eventTimeMillis: String(Date.now()),
		...(subscription
			? { subscriptionNotification: { notificationType: 2, purchaseToken: subscription.id } }
			: { testNotification: { version: "1.0" } }),
	};
	return fetch(`${serverUrl}/billing/notifications/google`, {
		method: "POST",
		headers: { "Content-Type": "application/json", Authorization: `Bearer ${await signPushToken()}` },
		body: JSON.stringify({ message: { messageId: randomUUID(), data: btoa(JSON.stringify(notification)) } }),
	});
}

/** Speaks the Google Play Developer API, and real-time developer notifications over Pub/Sub push. */
export async function startFakeGooglePlay(table: SubscriptionTable): Promise<FakeStore> {
	const account = await createFakeServiceAccount(CLIENT_EMAIL);
	const signingKey = await exportJWK((await getRsaKeyPair()).publicKey);

	function findSubscription(request: Request): FakeSubscription | undefined {
		return table.listSubscriptions("google").find(({ id }) => id === request.params.token);
	}

	const purchaseRoutes = Router()
		.use((request, response, next) => {
			if (request.get("Authorization") !== account.authorization) response.sendStatus(401);
			else if (table.isUnavailable) response.sendStatus(503);
			else next();
		})
		.get("/subscriptionsv2/tokens/:token", (request, response) => {
			const subscription = findSubscription(request);
			if (subscription) response.json(formatPurchase(subscription));
			else response.status(400).json(INVALID_TOKEN_BODY);
		})
		.post("/subscriptions/:productId/tokens/:token\\:acknowledge", (request, response) => {
			const subscription = findSubscription(request);
			if (subscription) subscription.isAcknowledged = true;
			response.sendStatus(subscription ? 204 : 400);
		});

	const server = await listenOnLoopback(
		express()
			.use(account.tokenRoutes)
			.get("/certs", (_request, response) => response.json({ keys: [signingKey] }))
			.use(`/androidpublisher/v3/applications/${PACKAGE_NAME}/purchases`, purchaseRoutes),
	);
	return {
		environment: {
			GOOGLE_PLAY_URL: server.url,
			GOOGLE_PLAY_TOKEN_URL: `${server.url}/token`,
			GOOGLE_PLAY_JWKS_URL: `${server.url}/certs`,
			GOOGLE_PLAY_PACKAGE_NAME: PACKAGE_NAME,
			GOOGLE_PLAY_CLIENT_EMAIL: CLIENT_EMAIL,
			GOOGLE_PLAY_PRIVATE_KEY: account.privateKeyPem,
		},
		createReceipt: async ({ id }) => id,
		sendNotification,
		stop: server.stop,
	};
}
