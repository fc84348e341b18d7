import { randomUUID } from "node:crypto";
import { describe, expect, it } from "vitest";
import {
	BUSINESS_5,
	BUSINESS_10,
	changeSubscription,
	createSubscriber,
	createTestTeam,
	getPlan,
	joinTeam,
} from "../support/billing";
import { registerPushToken } from "../support/push";
import { setUpServer } from "../support/test-server";
import { createTestUser } from "../support/users";

const server = await setUpServer();

async function createTeamWithInvitee() {
	const team = await createTestTeam(server, { memberCount: 0 });
	const invitee = await createTestUser(server);
	const pushToken = await registerPushToken(invitee);
	await team.admin.api.post(`${team.path}/invitations`, { userIds: [invitee.id] });
	return { ...team, invitee, pushToken };
}

function setSeat({ admin, path }, member, hasSeat) {
	return admin.api.patch(`${path}/members/${member.id}`, { hasSeat });
}

function listPlans(users) {
	return Promise.all(users.map((user) => getPlan(server, user)));
}

describe("a new team", () => {
	it("seats its admin", async () => {
		const { admin, path } = await createTestTeam(server, { memberCount: 0 });
		const { body } = await admin.api.get(path);
		expect(body).toMatchObject({ name: "Studio", adminId: admin.id, seats: 5, members: [{ hasSeat: true }] });
	});

	it("needs a Business subscription", async () => {
		const { user } = await createSubscriber(server);
		expect((await user.api.post("/teams", { name: "Studio" })).body.error.code).toBe("business_required");
	});

	it("is refused to a member of a team", async () => {
		const { admin } = await createTestTeam(server, { memberCount: 0 });
		expect((await admin.api.post("/teams", { name: "Second" })).body.error.code).toBe("already_in_team");
	});
});

describe("an invitation", () => {
	it("is listed for the invitee", async () => {
		const { invitee, teamId } = await createTeamWithInvitee();
		const { body } = await invitee.api.get("/team-invitations");
		expect(body.invitations).toEqual([{ teamId, teamName: "Studio", adminName: "Ana" }]);
	});

	it("is pushed to the invitee", async () => {
		const { pushToken } = await createTeamWithInvitee();
		await expect
			.poll(() => server.fakes.push.listPushes(pushToken), { timeout: 20_000 })
			.toMatchObject([{ alert: { title: "Studio" }, data: { route: "/team" } }]);
	});

	it("gives a free seat once accepted", async () => {
		const { invitee, path, teamId } = await createTeamWithInvitee();
		await invitee.api.post(`${path}/join`);
		expect((await invitee.api.get("/users/me")).body).toMatchObject({ plan: "business", teamId });
	});

	it.each(["admin", "invitee"])("cannot be accepted after the %s removes it", async (role) => {
		const team = await createTeamWithInvitee();
		await team[role].api.delete(`${team.path}/invitations/${team.invitee.id}`);
		expect((await team.invitee.api.post(`${team.path}/join`)).status).toBe(404);
	});

	it("cannot be accepted by a member of another team", async () => {
		const { members } = await createTestTeam(server);
		const otherTeam = await createTestTeam(server, { memberCount: 0 });
		expect((await joinTeam(otherTeam, members[0])).body.error.code).toBe("already_in_team");
	});

	it("cannot go to someone who has blocked the admin", async () => {
		const { admin, path } = await createTestTeam(server, { memberCount: 0 });
		const user = await createTestUser(server);
		await user.api.put(`/blocks/${admin.id}`);
		expect((await admin.api.post(`${path}/invitations`, { userIds: [user.id] })).body.error.code).toBe("blocked");
	});

	it.each([
		[1, "invalid_input"],
		[300, "team_full"],
	])("to %d unknown users fails with %s", async (userCount, expectedCode) => {
		const { admin, path } = await createTestTeam(server, { memberCount: 0 });
		const userIds = Array.from({ length: userCount }, () => randomUUID());
		expect((await admin.api.post(`${path}/invitations`, { userIds })).body.error.code).toBe(expectedCode);
	});
});

describe("a seat", () => {
	it("is refused when all are assigned", async () => {
		const team = await createTestTeam(server, { memberCount: 5 });
		expect((await setSeat(team, team.members[4], true)).body.error.code).toBe("no_free_seat");
	});

	it("moves from one member to another", async () => {
		const team = await createTestTeam(server, { memberCount: 5 });
		await setSeat(team, team.members[0], false);
		await setSeat(team, team.members[4], true);
		expect(await listPlans(team.members)).toEqual(["free", "business", "business", "business", "business"]);
	});

	it("goes to one of two concurrent assignments", async () => {
		const team = await createTestTeam(server, { memberCount: 5 });
		await setSeat(team, team.members[0], false);
		const responses = await Promise.all([setSeat(team, team.members[0], true), setSeat(team, team.members[4], true)]);
		expect(responses.map(({ status }) => status).sort()).toEqual([204, 409]);
	});

	it("stays with the admin", async () => {
		const team = await createTestTeam(server, { memberCount: 0 });
		expect((await setSeat(team, team.admin, false)).status).toBe(403);
	});

	it("is lost by the latest member in a downgrade", async () => {
		const { members, subscription } = await createTestTeam(server, { memberCount: 5, productId: BUSINESS_10 });
		await changeSubscription(server, subscription, { productId: BUSINESS_5 });
		expect(await listPlans(members)).toEqual(["business", "business", "business", "business", "free"]);
	});

	it("ends with the admin's subscription", async () => {
		const { admin, members, subscription } = await createTestTeam(server);
		await changeSubscription(server, subscription, { status: "expired" });
		expect(await listPlans([admin, ...members])).toEqual(["free", "free"]);
	});

	it("returns when the admin subscribes again", async () => {
		const { members, subscription } = await createTestTeam(server);
		await changeSubscription(server, subscription, { status: "expired" });
		await changeSubscription(server, subscription, { status: "active" });
		expect(await listPlans(members)).toEqual(["business"]);
	});
});

describe("a member", () => {
	it("returns to their own subscription after leaving", async () => {
		const team = await createTestTeam(server, { memberCount: 0 });
		const { user } = await createSubscriber(server);
		await joinTeam(team, user);
		await user.api.delete(`${team.path}/members/${user.id}`);
		expect(await getPlan(server, user)).toBe("pro");
	});

	it("loses the team and its plan when removed", async () => {
		const { admin, members, path } = await createTestTeam(server);
		await admin.api.delete(`${path}/members/${members[0].id}`);
		expect((await members[0].api.get("/users/me")).body).toMatchObject({ plan: "free", teamId: null });
	});

	it("loses the plan when the team is deleted", async () => {
		const { admin, members, path } = await createTestTeam(server);
		await admin.api.delete(path);
		expect(await listPlans(members)).toEqual(["free"]);
	});
});

describe("an admin's request", async () => {
	const { members, path } = await createTestTeam(server, { memberCount: 2 });
	const nonMember = await createTestUser(server);
	const requests = [
		["patch", "", { name: "Renamed" }],
		["delete", "", undefined],
		["get", "/analytics", undefined],
		["post", "/invitations", { userIds: [nonMember.id] }],
		["delete", "/invitations/:userId", undefined],
		["patch", "/members/:userId", { hasSeat: false }],
		["delete", "/members/:userId", undefined],
	];

	it.each(requests)("%s %s is refused to members and non-members", async (method, suffix, body) => {
		const url = path + suffix.replace(":userId", members[1].id);
		const responses = await Promise.all([members[0], nonMember].map(({ api }) => api[method](url, body)));
		expect(responses.map(({ status }) => status)).toEqual([403, 404]);
	});
});
