import { createPrivateKey } from "node:crypto";
import {
	APIError,
	AutoRenewStatus,
	Environment,
	SignedDataVerifier,
	Status,
	VerificationException,
	VerificationStatus,
} from "@apple/app-store-server-library";
import { isProductId, type SubscriptionStatus } from "@tern/protocol/billing";
import { ApiError } from "@tern/protocol/errors";
import { SignJWT } from "jose";
import { z } from "zod";
import type { ServerConfig } from "../../config";
import { requireSuccess } from "../../core/external-response";
import { type ReceiptVerifier, STORE_TIMEOUT_MS, type StoreSubscription } from "./types";

const STATUSES: Record<Status, SubscriptionStatus> = {
	[Status.ACTIVE]: "active",
	[Status.EXPIRED]: "expired",
	[Status.BILLING_RETRY]: "on_hold",
	[Status.BILLING_GRACE_PERIOD]: "grace_period",
	[Status.REVOKED]: "revoked",
};

const notificationSchema = z.object({ signedPayload: z.string() });
const errorResponseSchema = z.object({ errorCode: z.number() });
const lastTransactionSchema = z.object({
	originalTransactionId: z.string(),
	status: z.enum(Status),
	signedTransactionInfo: z.string(),
	signedRenewalInfo: z.string(),
});
const statusResponseSchema = z.object({
	data: z.array(z.object({ lastTransactions: z.array(lastTransactionSchema) })),
});

type LastTransaction = z.infer<typeof lastTransactionSchema>;

function createBearerToken(config: ServerConfig): Promise<string> {
	return new SignJWT({ iss: config.APP_STORE_ISSUER_ID, aud: "appstoreconnect-v1", bid: config.APP_STORE_BUNDLE_ID })
		.setProtectedHeader({ alg: "ES256", typ: "JWT", kid: config.APP_STORE_KEY_ID })
		.setIssuedAt()
		.setExpirationTime("5m")
		.sign(createPrivateKey(config.APP_STORE_PRIVATE_KEY ?? ""));
}

/** Apple's own API client has fixed hosts and no timeout, so this one request is made directly. */
async function fetchLastTransaction(
	config: ServerConfig,
	baseUrl: string,
	transactionId: string,
): Promise<LastTransaction | undefined> {
	const response = await fetch(`${baseUrl}/inApps/v1/subscriptions/${transactionId}`, {
		headers: { Authorization: `Bearer ${await createBearerToken(config)}` },
		signal: AbortSignal.timeout(STORE_TIMEOUT_MS),
	});
	const body = await response.json().catch(() => undefined);
	// Other 404 codes are temporary.
	if (errorResponseSchema.safeParse(body).data?.errorCode === APIError.TRANSACTION_ID_NOT_FOUND) return undefined;
	requireSuccess(response, "App Store");
	return statusResponseSchema
		.parse(body)
		.data.flatMap(({ lastTransactions }) => lastTransactions)
		.find(({ originalTransactionId }) => originalTransactionId === transactionId);
}

async function decodeSubscription(
	verifier: SignedDataVerifier,
	{ status, signedTransactionInfo, signedRenewalInfo }: LastTransaction,
): Promise<StoreSubscription | undefined> {
	const transaction = await verifier.verifyAndDecodeTransaction(signedTransactionInfo);
	const renewal = await verifier.verifyAndDecodeRenewalInfo(signedRenewalInfo);
	const expiresAtMs = status === Status.BILLING_GRACE_PERIOD ? renewal.gracePeriodExpiresDate : transaction.expiresDate;
	if (!isProductId(transaction.productId) || !expiresAtMs) return undefined;
	return {
		productId: transaction.productId,
		status: STATUSES[status],
		expiresAt: new Date(expiresAtMs),
		willRenew: renewal.autoRenewStatus === AutoRenewStatus.ON,
		purchaserId: transaction.appAccountToken,
	};
}

/** The sandbox numbers its transactions separately, so an external id is `<environment>:<originalTransactionId>`. */
async function decodeExternalId(verifier: SignedDataVerifier, signedTransaction: string): Promise<string> {
	const { environment, originalTransactionId } = await verifier.verifyAndDecodeTransaction(signedTransaction);
	return `${environment}:${originalTransactionId}`;
}

/** App Review and every TestFlight tester buy in the sandbox, free of charge, against the production server. */
function isSandboxUser({ APP_STORE_SANDBOX_USER_IDS: userIds }: ServerConfig, purchaserId = ""): boolean {
	return userIds.includes("*") || userIds.includes(purchaserId.toLowerCase());
}

export function createAppStoreVerifier(config: ServerConfig): ReceiptVerifier | undefined {
	const { APP_STORE_BUNDLE_ID: bundleId, APP_STORE_APP_ID: appId, APP_STORE_ONLINE_CHECKS: hasOnlineChecks } = config;
	if (!bundleId || !config.APP_STORE_ROOT_CERTIFICATE) return undefined;
	const roots = [Buffer.from(config.APP_STORE_ROOT_CERTIFICATE)];
	const production = {
		url: config.APP_STORE_URL,
		verifier: new SignedDataVerifier(roots, hasOnlineChecks, Environment.PRODUCTION, bundleId, appId),
	};
	const sandbox = {
		url: config.APP_STORE_SANDBOX_URL,
		verifier: new SignedDataVerifier(roots, hasOnlineChecks, Environment.SANDBOX, bundleId, appId),
	};

	async function verifyInEitherEnvironment<Result>(
		verifyData: (verifier: SignedDataVerifier) => Promise<Result>,
	): Promise<Result> {
		for (const { verifier } of [production, sandbox]) {
			try {
				return await verifyData(verifier);
			} catch (error) {
				const isRefusal =
					error instanceof VerificationException && error.status !== VerificationStatus.RETRYABLE_VERIFICATION_FAILURE;
				if (!isRefusal) throw error;
			}
		}
		throw new ApiError("invalid_receipt", `data is not signed by the App Store for bundleId=${bundleId}`);
	}

	return {
		parseReceipt: (receipt) => verifyInEitherEnvironment((verifier) => decodeExternalId(verifier, receipt)),
		parseNotification({ body }) {
			const signedPayload = notificationSchema.safeParse(body).data?.signedPayload ?? "";
			return verifyInEitherEnvironment(async (verifier) => {
				const { data } = await verifier.verifyAndDecodeNotification(signedPayload);
				return data?.signedTransactionInfo && decodeExternalId(verifier, data.signedTransactionInfo);
			});
		},
		async fetchSubscription(externalId) {
			const [environment, transactionId = ""] = externalId.split(":");
			const isSandbox = environment === Environment.SANDBOX;
			const { url, verifier } = isSandbox ? sandbox : production;
			const lastTransaction = await fetchLastTransaction(config, url, transactionId);
			const subscription = lastTransaction && (await decodeSubscription(verifier, lastTransaction));
			return !isSandbox || isSandboxUser(config, subscription?.purchaserId) ? subscription : undefined;
		},
	};
}
