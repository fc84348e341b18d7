import { afterEach, describe, expect, it } from "vitest";
import { signPushToken } from "../../../dev/server/fakes/stores/fake-google-play";
import { listSubscriptions } from "../../src/billing/queries";
import {
	addStoreSubscription,
	changeSubscription,
	createSubscriber,
	getPlan,
	refreshAfterDays,
} from "../support/billing";
import { createHttpClient } from "../support/http-client";
import { setUpServer } from "../support/test-server";
import { createTestUser } from "../support/users";

const server = await setUpServer();
const { stores } = server.fakes;
const { database } = server.context;

afterEach(async () => {
	stores.table.isUnavailable = false;
	await database.query("DELETE FROM subscriptions");
});

describe.each(["apple", "google"])("a notification from %s", (store) => {
	it.each([
		["grace_period", "pro"],
		["on_hold", "free"],
		["expired", "free"],
		["revoked", "free"],
	])("with status %s leaves the plan %s", async (status, expectedPlan) => {
		const { user, subscription } = await createSubscriber(server, { store });
		await changeSubscription(server, subscription, { status });
		expect(await getPlan(server, user)).toBe(expectedPlan);
	});

	it("stores the end of a grace period", async () => {
		const { user, subscription } = await createSubscriber(server, { store });
		await changeSubscription(server, subscription, { status: "grace_period", expiresAt: new Date("2099-01-01") });
		expect(await listSubscriptions(database, user.id)).toMatchObject([{ expiresAt: "2099-01-01T00:00:00.000Z" }]);
	});

	it("restores the plan when a payment recovers", async () => {
		const { user, subscription } = await createSubscriber(server, { store, status: "on_hold" });
		await changeSubscription(server, subscription, { status: "active" });
		expect(await getPlan(server, user)).toBe("pro");
	});

	it("keeps a cancelled subscription active", async () => {
		const { user, subscription } = await createSubscriber(server, { store });
		await changeSubscription(server, subscription, { willRenew: false });
		expect(await listSubscriptions(database, user.id)).toMatchObject([{ status: "active", willRenew: false }]);
	});

	it("grants a purchase whose receipt the app never posted", async () => {
		const user = await createTestUser(server);
		await changeSubscription(server, addStoreSubscription(server, user, { store }));
		expect(await getPlan(server, user)).toBe("pro");
	});

	it("is accepted when it concerns no subscription", async () => {
		expect((await stores[store].sendNotification(server.url)).status).toBe(204);
	});

	it("gets a 5xx response during an outage, so that the store sends it again", async () => {
		const { subscription } = await createSubscriber(server, { store });
		stores.table.isUnavailable = true;
		expect((await changeSubscription(server, subscription)).status).toBe(502);
	});
});

describe("a forged notification", () => {
	it("is refused without Apple's signature", async () => {
		const { status } = await createHttpClient(server).post("/billing/notifications/apple", { signedPayload: "a.b.c" });
		expect(status).toBe(400);
	});

	it("is refused without Google's ID token", async () => {
		expect((await createHttpClient(server).post("/billing/notifications/google", {})).status).toBe(401);
	});

	it.each([{ email: "other@example.com" }, { aud: "other.app" }])("is refused with the claim %o", async (claims) => {
		const client = createHttpClient(server, await signPushToken(claims));
		expect((await client.post("/billing/notifications/google", {})).status).toBe(401);
	});
});

describe.each(["apple", "google"])("without notifications from %s", (store) => {
	it("a renewed subscription keeps its plan", async () => {
		const { user } = await createSubscriber(server, { store });
		await refreshAfterDays(server, 45);
		expect(await getPlan(server, user)).toBe("pro");
	});

	it("a cancelled subscription ends with its period", async () => {
		const { user } = await createSubscriber(server, { store, willRenew: false });
		await refreshAfterDays(server, 30);
		expect(await getPlan(server, user)).toBe("free");
	});

	it("a refund applies within a day", async () => {
		const { user, subscription } = await createSubscriber(server, { store });
		subscription.status = "revoked";
		await refreshAfterDays(server, 1);
		expect(await getPlan(server, user)).toBe("free");
	});

	it.each([
		[30.5, "pro"],
		[31.5, "free"],
	])("an outage %d days into a 30-day period leaves the plan %s", async (dayCount, expectedPlan) => {
		const { user } = await createSubscriber(server, { store });
		stores.table.isUnavailable = true;
		await refreshAfterDays(server, dayCount);
		expect(await getPlan(server, user)).toBe(expectedPlan);
	});

	it("a renewal applies once a long outage ends", async () => {
		const { user } = await createSubscriber(server, { store });
		stores.table.isUnavailable = true;
		await refreshAfterDays(server, 32);
		stores.table.isUnavailable = false;
		await refreshAfterDays(server, 1);
		expect(await getPlan(server, user)).toBe("pro");
	});
});
