import { refreshDueSubscriptions } from "../../src/billing/refresh-subscriptions";
import { getUser } from "../../src/users/queries";
import { createTestUser } from "./users";

export const PRO = "tern.pro.monthly";
export const BUSINESS_5 = "tern.business.5.monthly";
export const BUSINESS_10 = "tern.business.10.monthly";

/** Buys in the fake store without telling the server. */
export function addStoreSubscription(server, user, fields = {}) {
	return server.fakes.stores.table.addSubscription({ store: "apple", productId: PRO, purchaserId: user.id, ...fields });
}

export async function postReceipt(server, user, subscription) {
	const { store } = subscription;
	const receipt = await server.fakes.stores[store].createReceipt(subscription);
	return user.api.post("/billing/receipts", { store, receipt });
}

export async function subscribeUser(server, user, fields = {}) {
	const subscription = addStoreSubscription(server, user, fields);
	await postReceipt(server, user, subscription);
	return subscription;
}

export async function createSubscriber(server, fields = {}) {
	const user = await createTestUser(server);
	return { user, subscription: await subscribeUser(server, user, fields) };
}

/** Changes a subscription in its store, which then notifies the server. */
export function changeSubscription(server, subscription, changes = {}) {
	return server.fakes.stores[subscription.store].sendNotification(server.url, Object.assign(subscription, changes));
}

/** Reads the database, because advancing the clock expires access tokens. */
export async function getPlan(server, user) {
	return (await getUser(server.context.database, user.id)).plan;
}

export async function refreshAfterDays(server, dayCount) {
	server.clock.advanceSeconds(dayCount * 86_400);
	await refreshDueSubscriptions(server.context);
}

export async function createTeamOf(server, admin, productId = BUSINESS_5) {
	const subscription = await subscribeUser(server, admin, { productId });
	const { body } = await admin.api.post("/teams", { name: "Studio" });
	return { admin, subscription, teamId: body.id, path: `/teams/${body.id}` };
}

export async function joinTeam({ admin, path }, user) {
	await admin.api.post(`${path}/invitations`, { userIds: [user.id] });
	return user.api.post(`${path}/join`);
}

/** `members` joined in order, after the admin. */
export async function createTestTeam(server, { memberCount = 1, productId = BUSINESS_5 } = {}) {
	const team = await createTeamOf(server, await createTestUser(server, { displayName: "Ana" }), productId);
	const members = await Promise.all(Array.from({ length: memberCount }, () => createTestUser(server)));
	for (const member of members) await joinTeam(team, member);
	return { ...team, members };
}
