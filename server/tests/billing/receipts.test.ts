import { decodeJwt } from "jose";
import { describe, expect, it, onTestFinished } from "vitest";
import { createAppStoreSigner } from "../../../dev/server/fakes/stores/app-store-signer";
import {
	addStoreSubscription,
	BUSINESS_5,
	createSubscriber,
	getPlan,
	PRO,
	postReceipt,
	subscribeUser,
} from "../support/billing";
import { createConnectedUser } from "../support/chats";
import { scheduleMeeting } from "../support/meetings";
import { setUpServer } from "../support/test-server";
import { createTestUser } from "../support/users";

const server = await setUpServer();
const { stores } = server.fakes;

describe.each(["apple", "google"])("a receipt from %s", (store) => {
	it("sets the plan", async () => {
		const { user } = await createSubscriber(server, { store });
		expect(await getPlan(server, user)).toBe("pro");
	});

	it("notifies the user's devices", async () => {
		const user = await createConnectedUser(server);
		await subscribeUser(server, user, { store });
		expect(await user.listEvents("billing:update")).toHaveLength(1);
	});

	it("stores one subscription when it is posted twice", async () => {
		const { user, subscription } = await createSubscriber(server, { store });
		await postReceipt(server, user, subscription);
		expect((await user.api.get("/billing")).body.subscriptions).toEqual([
			{ store, productId: PRO, status: "active", expiresAt: subscription.expiresAt.toISOString(), willRenew: true },
		]);
	});

	it("grants nothing when it is forged", async () => {
		const user = await createTestUser(server);
		const { body } = await user.api.post("/billing/receipts", { store, receipt: "forged.receipt.data" });
		expect([body.error.code, await getPlan(server, user)]).toEqual(["invalid_receipt", "free"]);
	});

	it("grants nothing when another account replays it", async () => {
		const { subscription } = await createSubscriber(server, { store });
		const otherUser = await createTestUser(server);
		const { body } = await postReceipt(server, otherUser, subscription);
		expect([body.error.code, await getPlan(server, otherUser)]).toEqual(["subscription_taken", "free"]);
	});

	it("entitles the purchaser even when another account posts it first", async () => {
		const [purchaser, otherUser] = [await createTestUser(server), await createTestUser(server)];
		await postReceipt(server, otherUser, addStoreSubscription(server, purchaser, { store }));
		expect([await getPlan(server, purchaser), await getPlan(server, otherUser)]).toEqual(["pro", "free"]);
	});

	it("entitles one of two accounts that claim a purchase made outside the app", async () => {
		const users = [await createTestUser(server), await createTestUser(server)];
		const subscription = stores.table.addSubscription({ store, productId: PRO });
		const responses = await Promise.all(users.map((user) => postReceipt(server, user, subscription)));
		expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
	});

	it.each(["expired", "revoked"])("grants nothing once its subscription is %s", async (status) => {
		const user = await createTestUser(server);
		const subscription = addStoreSubscription(server, user, { store });
		const receipt = await stores[store].createReceipt(subscription);
		subscription.status = status;
		const { body } = await user.api.post("/billing/receipts", { store, receipt });
		expect([body.error.code, await getPlan(server, user)]).toEqual(["subscription_inactive", "free"]);
	});

	it("grants nothing for an unknown product", async () => {
		const { user } = await createSubscriber(server, { store, productId: "tern.stickers" });
		expect(await getPlan(server, user)).toBe("free");
	});

	it("reports a store outage", async () => {
		const user = await createTestUser(server);
		stores.table.isUnavailable = true;
		onTestFinished(() => {
			stores.table.isUnavailable = false;
		});
		const { body } = await postReceipt(server, user, addStoreSubscription(server, user, { store }));
		expect(body.error.code).toBe("store_unavailable");
	});
});

describe("the App Store", () => {
	it("refuses a real transaction that is signed under another root certificate", async () => {
		const user = await createTestUser(server);
		const transaction = decodeJwt(await stores.apple.createReceipt(addStoreSubscription(server, user)));
		const receipt = await (await createAppStoreSigner()).signPayload(transaction);
		const { body } = await user.api.post("/billing/receipts", { store: "apple", receipt });
		expect(body.error.code).toBe("invalid_receipt");
	});

	it("moves a subscription to the account that bought its latest transaction", async () => {
		const first = await createSubscriber(server);
		const second = await createSubscriber(server, { id: first.subscription.id, productId: BUSINESS_5 });
		expect([await getPlan(server, first.user), await getPlan(server, second.user)]).toEqual(["free", "business"]);
	});
});

describe("Google Play", () => {
	const store = "google";

	it("gets an acknowledgement for a purchase", async () => {
		const { subscription } = await createSubscriber(server, { store });
		expect(subscription.isAcknowledged).toBe(true);
	});

	it("gets no acknowledgement for a pending purchase", async () => {
		const { subscription } = await createSubscriber(server, { store, status: "pending" });
		expect(subscription.isAcknowledged).toBe(false);
	});

	it("retires a token that a plan change replaced", async () => {
		const first = await createSubscriber(server, { store });
		await createSubscriber(server, { store, productId: BUSINESS_5, replacedId: first.subscription.id });
		await postReceipt(server, first.user, first.subscription);
		expect(await getPlan(server, first.user)).toBe("free");
	});

	it("keeps the current plan while a plan change awaits payment", async () => {
		const { user, subscription } = await createSubscriber(server, { store });
		await subscribeUser(server, user, { store, productId: BUSINESS_5, status: "pending", replacedId: subscription.id });
		expect(await getPlan(server, user)).toBe("pro");
	});
});

it("lifts Juno's quota for an access token issued before the purchase", async () => {
	const { user } = await createSubscriber(server);
	expect((await user.api.get("/assistant/usage")).body.dailyLimit).toBe(1000);
});

it("lifts the meeting limits for an access token issued before the purchase", async () => {
	const { user } = await createSubscriber(server);
	expect((await scheduleMeeting(user, { durationMin: 300, allowRecording: true })).body.durationMin).toBe(300);
});
