import type { ReceiptInput, Subscription } from "@tern/protocol/billing";
import { ApiError } from "@tern/protocol/errors";
import { omit } from "es-toolkit";
import type { ServerContext } from "../context";
import { findEntitledSubscription } from "./queries";
import { callStore } from "./stores/call-store";
import { syncSubscription } from "./sync-subscription";

/** Idempotent. Throws unless the receipt's subscription entitles `userId` now. */
export async function redeemReceipt(
	context: ServerContext,
	userId: string,
	{ store, receipt }: ReceiptInput,
): Promise<Subscription> {
	await context.rateLimiter.consumePoints("storeReceiptsPerUser", userId);
	const externalId = await callStore(context, store, (verifier) => verifier.parseReceipt(receipt));
	const isKnown = await syncSubscription(context, { store, externalId }, userId);
	if (!isKnown) throw new ApiError("invalid_receipt", `store "${store}" has no valid subscription for the receipt`);

	const subscription = await findEntitledSubscription(context.database, { store, externalId });
	if (!subscription) throw new ApiError("subscription_inactive", "the receipt's subscription is not active");
	if (subscription.userId !== userId) {
		throw new ApiError("subscription_taken", "the receipt's subscription belongs to another account");
	}
	return omit(subscription, ["userId"]);
}
