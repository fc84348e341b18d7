import type { StoreName } from "@tern/protocol/billing";
import type { Clock } from "@tern/server/core/clock";
import { type Database, queryRows } from "@tern/server/core/database";
import type { FakeServer } from "../fake-server";
import { startFakeAppStore } from "./fake-app-store";
import { startFakeGooglePlay } from "./fake-google-play";
import {
	createSubscriptionTable,
	type FakeStore,
	type FakeSubscription,
	type SubscriptionTable,
} from "./subscription-table";

export interface FakeStores extends FakeServer, Record<StoreName, FakeStore> {
	table: SubscriptionTable;
}

export async function startFakeStores(clock: Clock): Promise<FakeStores> {
	const table = createSubscriptionTable(clock);
	const apple = await startFakeAppStore(table);
	const google = await startFakeGooglePlay(table);
	return {
		table,
		apple,
		google,
		environment: { ...apple.environment, ...google.environment },
		async stop() {
			await apple.stop();
			await google.stop();
		},
	};
}

/** The fakes keep their state in memory, so after a restart they reload it from the server's copy. */
export async function loadSubscriptions({ table }: FakeStores, database: Database): Promise<void> {
	const rows = await queryRows<Omit<FakeSubscription, "expiresAt"> & { expiresAt: string }>(
		database,
		`SELECT store, replace(external_id, 'Sandbox:', '') AS id, product_id AS "productId", status,
			expires_at AS "expiresAt", will_renew AS "willRenew", user_id AS "purchaserId"
		FROM current_subscriptions`,
		[],
	);
	for (const row of rows) table.addSubscription({ ...row, expiresAt: new Date(row.expiresAt) });
}
