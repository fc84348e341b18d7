import { randomUUID } from "node:crypto";
import { Platform } from "react-native";
import { nativeBillingService as service } from "@/src/services/billing/native";

// Only the native module is replaced, so the library's own JavaScript runs.
jest.mock("../../../node_modules/expo-iap/build/ExpoIapModule", () => {
	const { EventEmitter } = require("node:events");
	const nativeModule = Object.assign(new EventEmitter(), {
		initConnection: async () => true,
		fetchProducts: jest.fn(),
		getAvailableItems: jest.fn(),
		requestPurchase: jest.fn(),
		finishTransaction: jest.fn(),
		getPendingTransactionsIOS: jest.fn(),
	});
	return { __esModule: true, default: nativeModule, getNativeModule: () => nativeModule, NATIVE_ERROR_CODES: {} };
});

const nativeModule = jest.requireMock("../../../node_modules/expo-iap/build/ExpoIapModule").default;
const PRO = "tern.pro.monthly";
const BUSINESS = "tern.business.5.monthly";
const USER_ID = "0a1b2c3d-0000-4000-8000-000000000001";

function createOffer(offerTokenAndroid, displayPrice, phaseCount) {
	return { offerTokenAndroid, displayPrice, pricingPhasesAndroid: { pricingPhaseList: Array(phaseCount).fill({}) } };
}

function createPurchase(fields = {}) {
	// On iOS the library drops an event whose transaction id it has seen.
	const id = randomUUID();
	return {
		id,
		transactionId: id,
		productId: PRO,
		purchaseState: "purchased",
		purchaseToken: "receipt",
		quantity: 1,
		isAutoRenewing: true,
		transactionDate: 1,
		store: service.store,
		...fields,
	};
}

function emitAfterRequest(eventName, payload) {
	nativeModule.requestPurchase.mockImplementation(async () => {
		setImmediate(() => nativeModule.emit(eventName, payload));
		return [];
	});
}

beforeEach(() => {
	const pricing = Platform.select({
		ios: { displayPrice: "7,99 €" },
		android: {
			displayPrice: "Free",
			subscriptionOffers: [createOffer("trial", "Free", 2), createOffer("base", "7,99 €", 1)],
		},
	});
	nativeModule.fetchProducts.mockResolvedValue([
		{ id: PRO, type: "subs", platform: Platform.OS, currency: "EUR", ...pricing },
	]);
	nativeModule.getAvailableItems.mockResolvedValue([]);
	nativeModule.getPendingTransactionsIOS.mockResolvedValue([]);
	nativeModule.finishTransaction.mockClear();
	emitAfterRequest("purchase-updated", createPurchase());
});

test("a plan has the store's recurring price", async () => {
	expect(await service.getPlans()).toEqual([{ productId: PRO, displayPrice: "7,99 €", currency: "EUR" }]);
});

test("a failed store request rejects with store_unavailable", async () => {
	nativeModule.fetchProducts.mockRejectedValue({ code: "network-error" });
	await expect(service.getPlans()).rejects.toMatchObject({ code: "store_unavailable" });
});

test("a purchase resolves to its receipt", async () => {
	expect(await service.purchasePlan(PRO, USER_ID)).toMatchObject({
		status: "purchased",
		purchase: { receipt: "receipt" },
	});
});

test("a purchase names the user and, on Android, the subscription that it replaces", async () => {
	nativeModule.getAvailableItems.mockResolvedValue([
		createPurchase({ productId: BUSINESS, purchaseToken: "previous" }),
	]);
	await service.purchasePlan(PRO, USER_ID);
	expect(nativeModule.requestPurchase.mock.lastCall[0]).toMatchObject(
		Platform.select({
			ios: { request: { apple: { sku: PRO, appAccountToken: USER_ID } } },
			android: {
				obfuscatedAccountId: USER_ID,
				subscriptionOffers: [{ sku: PRO, offerToken: "base" }],
				purchaseToken: "previous",
				subscriptionProductReplacementParams: { oldProductId: BUSINESS },
			},
		}),
	);
});

test.each([
	["purchase-error", { code: "user-cancelled" }, "cancelled"],
	["purchase-error", { code: "deferred-payment" }, "pending"],
	["purchase-updated", { productId: PRO, purchaseState: "pending" }, "pending"],
])("%s with %o resolves to %s", async (eventName, payload, expectedStatus) => {
	emitAfterRequest(eventName, payload);
	expect(await service.purchasePlan(PRO, USER_ID)).toEqual({ status: expectedStatus });
});

test("a declined payment rejects with purchase_failed", async () => {
	emitAfterRequest("purchase-error", { code: "billing-unavailable" });
	await expect(service.purchasePlan(PRO, USER_ID)).rejects.toMatchObject({ code: "purchase_failed" });
});

test("an App Store purchase finishes the pending transactions that have expired", async () => {
	const expired = createPurchase({ expirationDateIOS: Date.now() - 60_000 });
	const active = createPurchase({ expirationDateIOS: Date.now() + 60_000 });
	nativeModule.getPendingTransactionsIOS.mockResolvedValue([expired, active]);
	await service.purchasePlan(PRO, USER_ID);
	const finishedIds = nativeModule.finishTransaction.mock.calls.map(([{ id }]) => id);
	expect(finishedIds).toEqual(Platform.select({ ios: [expired.id], android: [] }));
});

test("a purchase leaves no listener", async () => {
	await service.purchasePlan(PRO, USER_ID);
	expect(nativeModule.eventNames()).toEqual([]);
});

test("an entitlement names its purchaser in lower case", async () => {
	const fields = Platform.select({
		ios: { appAccountToken: USER_ID.toUpperCase() },
		android: { obfuscatedAccountIdAndroid: USER_ID },
	});
	nativeModule.getAvailableItems.mockResolvedValue([createPurchase(fields)]);
	expect(await service.getEntitlements()).toMatchObject([{ purchaserId: USER_ID }]);
});

test("only an App Store purchase is finished on the device", async () => {
	const { purchase } = await service.purchasePlan(PRO, USER_ID);
	await purchase.finishPurchase();
	expect(nativeModule.finishTransaction).toHaveBeenCalledTimes(Platform.select({ ios: 1, android: 0 }));
});
