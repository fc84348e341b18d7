import { createPrivateKey } from "node:crypto";
import { isEntitledStatus, isProductId, type SubscriptionStatus } from "@tern/protocol/billing";
import { ApiError } from "@tern/protocol/errors";
import { createRemoteJWKSet, jwtVerify } from "jose";
import { z } from "zod";
import type { ServerConfig } from "../../config";
import { requireSuccess } from "../../core/external-response";
import { createGoogleTokenCache } from "../../core/google-access-token";
import { type ReceiptVerifier, STORE_TIMEOUT_MS, type StoreSubscription } from "./types";

const PUBLISHER_SCOPE = "https://www.googleapis.com/auth/androidpublisher";
/** A malformed token, an unknown one, and one that expired over 60 days ago. */
const UNKNOWN_TOKEN_STATUS_CODES = [400, 404, 410];

const STATUSES: Record<string, SubscriptionStatus> = {
	SUBSCRIPTION_STATE_ACTIVE: "active",
	SUBSCRIPTION_STATE_IN_GRACE_PERIOD: "grace_period",
	SUBSCRIPTION_STATE_ON_HOLD: "on_hold",
	SUBSCRIPTION_STATE_PAUSED: "paused",
	SUBSCRIPTION_STATE_PENDING: "pending",
};

const accountIdentifiersSchema = z.object({ obfuscatedExternalAccountId: z.string().optional() }).optional();
const purchaseSchema = z.object({
	subscriptionState: z.string(),
	acknowledgementState: z.string().optional(),
	linkedPurchaseToken: z.string().optional(),
	externalAccountIdentifiers: accountIdentifiersSchema,
	outOfAppPurchaseContext: z.object({ expiredExternalAccountIdentifiers: accountIdentifiersSchema }).optional(),
	lineItems: z.array(
		z.object({
			productId: z.string(),
			expiryTime: z.coerce.date().optional(),
			autoRenewingPlan: z.object({ autoRenewEnabled: z.boolean().optional() }).optional(),
		}),
	),
});
const pushSchema = z.object({ message: z.object({ data: z.string() }) });
const purchaseReferenceSchema = z.object({ purchaseToken: z.string() }).optional();
const notificationSchema = z.object({
	subscriptionNotification: purchaseReferenceSchema,
	voidedPurchaseNotification: purchaseReferenceSchema,
});

function convertPurchase(purchase: z.infer<typeof purchaseSchema>, now: Date): StoreSubscription | undefined {
	const { subscriptionState, lineItems } = purchase;
	// A deferred downgrade has two items, of which only the current one expires in the future.
	const item = lineItems.find(({ expiryTime }) => expiryTime && expiryTime > now) ?? lineItems[0];
	if (!item || !isProductId(item.productId)) return undefined;
	const expiresAt = item.expiryTime ?? now;
	const isCancelledButPaid = subscriptionState === "SUBSCRIPTION_STATE_CANCELED" && expiresAt > now;
	// Covers PENDING and PENDING_PURCHASE_CANCELED, in which the linked subscription is still the current one.
	const isUnpaid = subscriptionState.startsWith("SUBSCRIPTION_STATE_PENDING");
	const identifiers =
		purchase.externalAccountIdentifiers ?? purchase.outOfAppPurchaseContext?.expiredExternalAccountIdentifiers;
	return {
		productId: item.productId,
		status: isCancelledButPaid ? "active" : (STATUSES[subscriptionState] ?? "expired"),
		expiresAt,
		willRenew: item.autoRenewingPlan?.autoRenewEnabled ?? false,
		purchaserId: identifiers?.obfuscatedExternalAccountId,
		replacedExternalId: isUnpaid ? undefined : purchase.linkedPurchaseToken,
	};
}

export function createGooglePlayVerifier(config: ServerConfig): ReceiptVerifier | undefined {
	if (!config.GOOGLE_PLAY_PRIVATE_KEY) return undefined;
	const account = {
		tokenUrl: config.GOOGLE_PLAY_TOKEN_URL,
		clientEmail: config.GOOGLE_PLAY_CLIENT_EMAIL,
		privateKey: createPrivateKey(config.GOOGLE_PLAY_PRIVATE_KEY),
	};
	const accessTokens = createGoogleTokenCache(account, PUBLISHER_SCOPE);
	const signingKeys = createRemoteJWKSet(new URL(config.GOOGLE_PLAY_JWKS_URL));
	const purchasesUrl = `${config.GOOGLE_PLAY_URL}/androidpublisher/v3/applications/${config.GOOGLE_PLAY_PACKAGE_NAME}/purchases`;

	function sendRequest(method: "GET" | "POST", path: string): Promise<Response> {
		return accessTokens.sendWithToken(
			(accessToken) =>
				fetch(purchasesUrl + path, {
					method,
					headers: { Authorization: `Bearer ${accessToken}` },
					signal: AbortSignal.timeout(STORE_TIMEOUT_MS),
				}),
			({ status }) => status === 401,
		);
	}

	/** Pub/Sub attaches an ID token of the push subscription's service account. */
	async function requirePubSubSender(authorization = ""): Promise<void> {
		const idToken = await jwtVerify(authorization.replace(/^Bearer /, ""), signingKeys, {
			issuer: ["https://accounts.google.com", "accounts.google.com"],
			audience: config.GOOGLE_PLAY_PACKAGE_NAME,
		}).catch(() => undefined);
		if (!idToken?.payload.email_verified || idToken.payload.email !== account.clientEmail) {
			throw new ApiError("unauthenticated", "bearer token is not a Google ID token of GOOGLE_PLAY_CLIENT_EMAIL");
		}
	}

	return {
		// A purchase token is opaque: fetching it is what verifies it.
		parseReceipt: async (purchaseToken) => purchaseToken,
		async parseNotification({ headers, body }) {
			await requirePubSubSender(headers.authorization);
			const json = Buffer.from(pushSchema.parse(body).message.data, "base64").toString();
			const { subscriptionNotification, voidedPurchaseNotification } = notificationSchema.parse(JSON.parse(json));
			return (subscriptionNotification ?? voidedPurchaseNotification)?.purchaseToken;
		},
		async fetchSubscription(purchaseToken, now) {
			const encodedToken = encodeURIComponent(purchaseToken);
			const response = await sendRequest("GET", `/subscriptionsv2/tokens/${encodedToken}`);
			if (UNKNOWN_TOKEN_STATUS_CODES.includes(response.status)) return undefined;
			requireSuccess(response, "Google Play");
			const purchase = purchaseSchema.parse(await response.json());
			const subscription = convertPurchase(purchase, now);
			const isUnacknowledged = purchase.acknowledgementState === "ACKNOWLEDGEMENT_STATE_PENDING";
			if (!subscription || !isEntitledStatus(subscription.status) || !isUnacknowledged) return subscription;
			const path = `/subscriptions/${subscription.productId}/tokens/${encodedToken}:acknowledge`;
			return {
				...subscription,
				acknowledgePurchase: async () => requireSuccess(await sendRequest("POST", path), "Google Play"),
			};
		},
	};
}
