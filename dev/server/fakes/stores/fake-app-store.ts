import { randomUUID } from "node:crypto";
import type { SubscriptionStatus } from "@tern/protocol/billing";
import express, { type Request, type Response } from "express";
import { exportPKCS8, generateKeyPair, jwtVerify } from "jose";
import { listenOnLoopback } from "../../listen";
import { createAppStoreSigner } from "./app-store-signer";
import type { FakeStore, FakeSubscription, SubscriptionTable } from "./subscription-table";

const BUNDLE_ID = "test.tern.app";
const APP_ID = 1_234_567_890;
const ISSUER_ID = "fake-issuer";
const STATUS_CODES: Partial<Record<SubscriptionStatus, number>> = {
	active: 1,
	expired: 2,
	on_hold: 3,
	grace_period: 4,
	revoked: 5,
};

/** Speaks the App Store Server API and App Store Server Notifications V2. */
export async function startFakeAppStore(table: SubscriptionTable): Promise<FakeStore> {
	const { publicKey, privateKey } = await generateKeyPair("ES256", { extractable: true });
	const { rootCertificatePem, signPayload } = await createAppStoreSigner();

	function signTransaction(subscription: FakeSubscription): Promise<string> {
		return signPayload({
			originalTransactionId: subscription.id,
			transactionId: subscription.id,
			bundleId: BUNDLE_ID,
			environment: subscription.environment,
			productId: subscription.productId,
			appAccountToken: subscription.purchaserId,
			// In a grace period the transaction itself has expired.
			expiresDate: subscription.status === "grace_period" ? Date.now() : subscription.expiresAt.getTime(),
		});
	}

	async function signState(subscription: FakeSubscription): Promise<object> {
		return {
			status: STATUS_CODES[subscription.status],
			signedTransactionInfo: await signTransaction(subscription),
			signedRenewalInfo: await signPayload({
				environment: subscription.environment,
				autoRenewStatus: Number(subscription.willRenew),
				gracePeriodExpiresDate: subscription.status === "grace_period" ? subscription.expiresAt.getTime() : undefined,
			}),
		};
	}

	async function sendStatus(request: Request, response: Response): Promise<void> {
		const bearerToken = request.get("Authorization")?.replace("Bearer ", "") ?? "";
		const expectedClaims = { issuer: ISSUER_ID, audience: "appstoreconnect-v1", requiredClaims: ["iat", "exp"] };
		const token = await jwtVerify(bearerToken, publicKey, expectedClaims).catch(() => undefined);
		const { id, environment } = request.params;
		const subscription = table
			.listSubscriptions("apple")
			.find((row) => row.id === id && row.environment === environment);
		if (token?.payload.bid !== BUNDLE_ID) {
			response.sendStatus(401);
		} else if (table.isUnavailable) {
			response.sendStatus(503);
		} else if (!subscription) {
			response.status(404).json({ errorCode: 4_040_010, errorMessage: "Transaction id not found." });
		} else {
			const lastTransactions = [{ originalTransactionId: id, ...(await signState(subscription)) }];
			response.json({
				environment,
				bundleId: BUNDLE_ID,
				data: [{ subscriptionGroupIdentifier: "1", lastTransactions }],
			});
		}
	}

	const server = await listenOnLoopback(express().get("/:environment/inApps/v1/subscriptions/:id", sendStatus));
	return {
		environment: {
			APP_STORE_URL: `${server.url}/Production`,
			APP_STORE_SANDBOX_URL: `${server.url}/Sandbox`,
			APP_STORE_SANDBOX_USER_IDS: "*",
			APP_STORE_ONLINE_CHECKS: "false",
			APP_STORE_BUNDLE_ID: BUNDLE_ID,
			APP_STORE_APP_ID: String(APP_ID),
			APP_STORE_ISSUER_ID: ISSUER_ID,
			APP_STORE_KEY_ID: "FAKEKEY",
			APP_STORE_PRIVATE_KEY: await exportPKCS8(privateKey),
			APP_STORE_ROOT_CERTIFICATE: rootCertificatePem,
		},
		createReceipt: signTransaction,
		async sendNotification(serverUrl, subscription) {
			const signedPayload = await signPayload({
				notificationType: subscription ? "DID_CHANGE_RENEWAL_STATUS" : "TEST",
				notificationUUID: randomUUID(),
				version: "2.0",
				data: {
					appAppleId: APP_ID,
					bundleId: BUNDLE_ID,
					environment: subscription?.environment ?? "Sandbox",
					...(subscription && (await signState(subscription))),
				},
			});
			return fetch(`${serverUrl}/billing/notifications/apple`, {
				method: "POST",
				headers: { "Content-Type": "application/json" },
				body: JSON.stringify({ signedPayload }),
			});
		},
		stop: server.stop,
	};
}
