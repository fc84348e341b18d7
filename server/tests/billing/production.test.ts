import { afterAll, describe, expect, it, onTestFinished, vi } from "vitest";
import { startFakeStores } from "../../../dev/server/fakes/stores/fake-stores";
import { VERIFIER_NAMES } from "../../src/billing/stores/call-store";
import { parseConfig } from "../../src/config";
import { systemClock } from "../../src/core/clock";
import { PRO } from "../support/billing";
import { setUpServer } from "../support/test-server";
import { createTestUser } from "../support/users";

/** Like a production server, this one is not configured to trust `developmentStores`. */
const server = await setUpServer();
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

it("checks the revocation of Apple's certificates by default", () => {
	const config = parseConfig({ DATABASE_URL: "postgres://localhost/tern", SERVER_SECRET: "s".repeat(32) });
	expect(config.APP_STORE_ONLINE_CHECKS).toBe(true);
});
