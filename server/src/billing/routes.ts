import { type BillingState, receiptSchema, STORE_NAMES } from "@tern/protocol/billing";
import { Router } from "express";
import type { ServerContext } from "../context";
import { listSubscriptions } from "./queries";
import { redeemReceipt } from "./redeem-receipt";
import { callStore, VERIFIER_NAMES } from "./stores/call-store";
import { syncSubscription } from "./sync-subscription";

export function createBillingRoutes(context: ServerContext): Router {
	const router = Router();

	router.get("/billing", async (request, response) => {
		const state: BillingState = {
			subscriptions: await listSubscriptions(context.database, request.userId),
			configuredStores: STORE_NAMES.filter((store) => context.adapters[VERIFIER_NAMES[store]]),
		};
		response.json(state);
	});

	router.post("/billing/receipts", async (request, response) => {
		response.json(await redeemReceipt(context, request.userId, receiptSchema.parse(request.body)));
	});

	return router;
}

/** The stores call these without an access token, and send a notification again after a 5xx response. */
export function createStoreNotificationRoutes(context: ServerContext): Router {
	const router = Router();
	for (const store of STORE_NAMES) {
		router.post(`/billing/notifications/${store}`, async (request, response) => {
			const externalId = await callStore(context, store, (verifier) => verifier.parseNotification(request));
			if (externalId) await syncSubscription(context, { store, externalId });
			response.sendStatus(204);
		});
	}
	return router;
}
