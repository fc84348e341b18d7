import { FAKE_BILLING_KEYS } from "@/dev/services/fake-billing";
import { purchaseProduct, restorePurchases } from "@/src/actions/billing";
import { configureBilling } from "../support/billing";
import { createSecondDevice, createSignedInDevice } from "../support/test-client";
import { setUpServer } from "../support/test-server";
import { waitUntil } from "../support/wait-until";

const server = setUpServer();
const PRO = "tern.pro.monthly";
const BUSINESS = "tern.business.5.monthly";

function getPlan({ client }) {
	return client.stores.currentUser.get().plan;
}

async function createProDevice() {
	const device = await createSignedInDevice(server);
	await purchaseProduct(device.client, PRO);
	return device;
}

test("a purchase reaches the user's other device", async () => {
	const device = await createSignedInDevice(server);
	const otherDevice = await createSecondDevice(server, device);
	await purchaseProduct(device.client, PRO);
	await waitUntil(() => expect(getPlan(otherDevice)).toBe("pro"));
});

test("an upgrade replaces the subscription", async () => {
	const { client } = await createProDevice();
	await purchaseProduct(client, BUSINESS);
	expect((await client.api.get("/billing")).data.subscriptions).toMatchObject([{ productId: BUSINESS }]);
});

test.each(["cancelled", "pending"])("a %s purchase leaves the plan free", async (failure) => {
	const device = await createSignedInDevice(server);
	configureBilling(device, { [FAKE_BILLING_KEYS.failure]: failure });
	expect([await purchaseProduct(device.client, PRO), getPlan(device)]).toEqual([failure, "free"]);
});

test("a purchase that the server missed is delivered on reconnection", async () => {
	const device = await createSignedInDevice(server);
	const { purchasePlan } = device.services.billing;
	device.services.billing.purchasePlan = (...parameters) =>
		purchasePlan(...parameters).finally(() => device.setOnline(false));
	expect(await purchaseProduct(device.client, PRO)).toBe("pending");
	device.setOnline(true);
	await waitUntil(() => expect(getPlan(device)).toBe("pro"));
});

test("an ended subscription in the store's cache does not prevent a purchase", async () => {
	const { client } = await createSignedInDevice(server);
	const fields = { store: "google", productId: PRO, status: "expired" };
	const { id } = await server.callMethod("fakes.stores.table.addSubscription", fields);
	Object.assign(client.services.billing, {
		store: "google",
		getEntitlements: async () => [{ productId: PRO, receipt: id }],
		purchasePlan: jest.fn(async () => ({ status: "cancelled" })),
	});
	await purchaseProduct(client, PRO);
	expect(client.services.billing.purchasePlan).toHaveBeenCalledTimes(1);
});

test("a subscriber of one store cannot also pay in the other", async () => {
	const device = await createProDevice();
	device.services.billing.store = "google";
	await expect(purchaseProduct(device.client, BUSINESS)).rejects.toMatchObject({ code: "subscribed_in_other_store" });
});

test.each([
	["restore", restorePurchases],
	["replace", (client) => purchaseProduct(client, BUSINESS)],
])("a second user of one store account cannot %s its subscription", async (_verb, runAction) => {
	const [subscriber, device] = [await createSignedInDevice(server), await createSignedInDevice(server)];
	const entries = { [FAKE_BILLING_KEYS.storeAccountId]: subscriber.client.userId };
	configureBilling(subscriber, entries);
	configureBilling(device, entries);
	await purchaseProduct(subscriber.client, PRO);
	await expect(runAction(device.client)).rejects.toMatchObject({ code: "subscription_taken" });
});
