import { describe, expect, it } from "vitest";
import { eraseBillingData } from "../../src/billing/erase-billing-data";
import { changeSubscription, createSubscriber, createTestTeam, getPlan, postReceipt } from "../support/billing";
import { dumpDatabase } from "../support/database-dump";
import { setUpServer } from "../support/test-server";
import { createTestUser } from "../support/users";

const server = await setUpServer();

async function deleteAccount(user) {
	await server.context.database.query("UPDATE users SET deleted_at = now() WHERE id = $1", [user.id]);
	await eraseBillingData(server.context, user.id);
}

describe("after an account is deleted", () => {
	it("its subscription is not stored again by a notification", async () => {
		const { user, subscription } = await createSubscriber(server);
		await deleteAccount(user);
		await changeSubscription(server, subscription);
		expect(await dumpDatabase(server)).not.toContain(subscription.id);
	});

	it("a new account can restore its subscription", async () => {
		const { user, subscription } = await createSubscriber(server);
		await deleteAccount(user);
		const newUser = await createTestUser(server);
		await postReceipt(server, newUser, subscription);
		expect(await getPlan(server, newUser)).toBe("pro");
	});

	it("the team that it administered is gone", async () => {
		const { admin, members } = await createTestTeam(server);
		await deleteAccount(admin);
		expect((await members[0].api.get("/users/me")).body).toMatchObject({ plan: "free", teamId: null });
	});

	it("its team no longer lists it", async () => {
		const { admin, members, path } = await createTestTeam(server);
		await deleteAccount(members[0]);
		expect((await admin.api.get(path)).body.members).toMatchObject([{ id: admin.id }]);
	});
});
