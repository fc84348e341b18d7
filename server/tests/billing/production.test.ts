import { afterAll, describe, expect, it, onTestFinished, vi } from "vitest";
import { startFakeStores } from "../../../dev/server/fakes/stores/fake-stores";
import { VERIFIER_NAMES } from "../../src/billing/stores/call-store";
import { parseConfig } from "../../src/config";
import { systemClock } from "../../src/core/clock";
import {
	addStoreSubscription,
	createSubscriber,
	getPlan,
	PRO,
	postReceipt,
	refreshAfterDays,
} from "../support/billing";
import { setUpServer } from "../support/test-server";
import { createTestUser } from "../support/users";

/** Like a production server, this one trusts neither `developmentStores` nor the sandbox. */
const server = await setUpServer({ APP_STORE_SANDBOX_USER_IDS: "" });
const developmentStores = await startFakeStores(systemClock);
afterAll(() => developmentStores.stop());

async function postDevelopmentReceipt(store) {
	const user = await createTestUser(server);
	const subscription = developmentStores.table.addSubscription({ store, productId: PRO, purchaserId: user.id });
	const receipt = await developmentStores[store].createReceipt(subscription);
	return user.api.post("/billing/receipts", { store, receipt });
}

describe.each(["apple", "google"])("a development receipt for %s", (store) => {
	it("is refused by a server that trusts another store", async () => {
		expect((await postDevelopmentReceipt(store)).body.error.code).toBe("invalid_receipt");
	});

	it("is refused by a server without the store's configuration", async () => {
		const verifier = vi.spyOn(server.context.adapters, VERIFIER_NAMES[store], "get").mockReturnValue(undefined);
		onTestFinished(() => verifier.mockRestore());
		expect((await postDevelopmentReceipt(store)).body.error.code).toBe("feature_unavailable");
	});
});

describe("an App Store purchase", () => {
	async function createSandboxSubscriber() {
		const user = await createTestUser(server);
		server.context.config.APP_STORE_SANDBOX_USER_IDS = [user.id];
		await postReceipt(server, user, addStoreSubscription(server, user, { environment: "Sandbox" }));
		return user;
	}

	it("grants nothing in the sandbox by default", async () => {
		const user = await createTestUser(server);
		const { body } = await postReceipt(server, user, addStoreSubscription(server, user, { environment: "Sandbox" }));
		expect([body.error.code, await getPlan(server, user)]).toEqual(["invalid_receipt", "free"]);
	});

	it("entitles any user in production", async () => {
		const { user } = await createSubscriber(server, { environment: "Production" });
		expect(await getPlan(server, user)).toBe("pro");
	});

	it("entitles a user in APP_STORE_SANDBOX_USER_IDS in the sandbox", async () => {
		expect(await getPlan(server, await createSandboxSubscriber())).toBe("pro");
	});

	it("ends a day after its user leaves APP_STORE_SANDBOX_USER_IDS", async () => {
		const user = await createSandboxSubscriber();
		server.context.config.APP_STORE_SANDBOX_USER_IDS = [];
		await refreshAfterDays(server, 1);
		expect(await getPlan(server, user)).toBe("free");
	});
});

it("checks the revocation of Apple's certificates by default", () => {
	const config = parseConfig({ DATABASE_URL: "postgres://localhost/tern", SERVER_SECRET: "s".repeat(32) });
	expect(config.APP_STORE_ONLINE_CHECKS).toBe(true);
});
