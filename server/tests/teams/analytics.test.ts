import { sumBy } from "es-toolkit";
import { describe, expect, it } from "vitest";
import { countAllTeamActivity } from "../../src/teams/analytics";
import { changeSubscription, createTeamOf, createTestTeam, joinTeam } from "../support/billing";
import { createActiveCall } from "../support/calls";
import { createDirectChat, sendNumberedTexts } from "../support/chats";
import { scheduleMeeting } from "../support/meetings";
import { setUpServer } from "../support/test-server";
import { signInAgain } from "../support/users";

const server = await setUpServer();

async function getTotal({ admin, path }, metric) {
	const { body } = await admin.api.get(`${path}/analytics`);
	return sumBy(body.days, (day) => day[metric]);
}

/** Ana administers a team that Ben is not in. */
async function createTeamWithChat() {
	const chat = await createDirectChat(server);
	return { ...chat, team: await createTeamOf(server, chat.ana) };
}

describe("team analytics", () => {
	it("works in a time zone whose name PostgreSQL does not know", async () => {
		const { ana, conversationId, team } = await createTeamWithChat();
		await ana.api.patch("/users/me", { timeZone: "CTT" });
		await sendNumberedTexts(ana, conversationId, 2);
		expect(await getTotal(team, "messageCount")).toBe(2);
	});

	it("holds only dates and counts", async () => {
		const { admin, path } = await createTestTeam(server, { memberCount: 0 });
		expect((await admin.api.get(`${path}/analytics?dayCount=1`)).body).toEqual({
			days: [{ date: expect.any(String), messageCount: 0, callMinutes: 0, meetingCount: 0 }],
		});
	});

	it("counts only the messages that members sent", async () => {
		const { ana, ben, conversationId, team } = await createTeamWithChat();
		await sendNumberedTexts(ana, conversationId, 3);
		await sendNumberedTexts(ben, conversationId, 2);
		expect(await getTotal(team, "messageCount")).toBe(3);
	});

	it("omits messages from before a member joined", async () => {
		const { ben, conversationId, team } = await createTeamWithChat();
		await sendNumberedTexts(ben, conversationId, 2);
		await joinTeam(team, ben);
		await sendNumberedTexts(ben, conversationId, 1);
		expect(await getTotal(team, "messageCount")).toBe(1);
	});

	it("counts a message once across repeated counts", async () => {
		const { ana, conversationId, team } = await createTeamWithChat();
		await sendNumberedTexts(ana, conversationId, 2);
		await countAllTeamActivity(server.context);
		await sendNumberedTexts(ana, conversationId, 1);
		expect(await getTotal(team, "messageCount")).toBe(3);
	});

	it("keeps the count of messages that have disappeared", async () => {
		const { ana, conversationId, team } = await createTeamWithChat();
		await sendNumberedTexts(ana, conversationId, 2);
		await countAllTeamActivity(server.context);
		await server.context.database.query("DELETE FROM messages WHERE conversation_id = $1 AND sequence = 1", [
			conversationId,
		]);
		expect(await getTotal(team, "messageCount")).toBe(2);
	});

	it("counts the minutes of a call between two members once", async () => {
		const { ana, ben, callId } = await createActiveCall(server);
		const team = await createTeamOf(server, ana);
		await joinTeam(team, ben);
		server.clock.advanceSeconds(5 * 60);
		await ana.api.post(`/calls/${callId}/leave`);
		expect(await getTotal(team, "callMinutes")).toBe(5);
	});

	it("counts a meeting only once it has started", async () => {
		const team = await createTestTeam(server, { memberCount: 0 });
		await scheduleMeeting(team.admin);
		const { body: meeting } = await scheduleMeeting(team.admin);
		await server.context.database.query("UPDATE meetings SET started_at = $2 WHERE id = $1", [
			meeting.id,
			server.clock.now(),
		]);
		expect(await getTotal(team, "meetingCount")).toBe(1);
	});

	it("splits days at the admin's midnight", async () => {
		const { admin, path, teamId } = await createTestTeam(server, { memberCount: 0 });
		await admin.api.patch("/users/me", { timeZone: "Asia/Kathmandu" });
		await server.context.database.query(
			"INSERT INTO team_activity VALUES ($1, '2099-01-01T18:00Z', 4, 0, 0), ($1, '2099-01-01T18:15Z', 7, 0, 0)",
			[teamId],
		);
		server.clock.advanceSeconds((Date.parse("2099-01-02T06:00Z") - Date.now()) / 1000);
		const { body } = await (await signInAgain(server, admin)).api.get(`${path}/analytics?dayCount=2`);
		expect(body.days).toMatchObject([
			{ date: "2099-01-01", messageCount: 4 },
			{ date: "2099-01-02", messageCount: 7 },
		]);
	});

	it("needs an active Business subscription", async () => {
		const { admin, path, subscription } = await createTestTeam(server, { memberCount: 0 });
		await changeSubscription(server, subscription, { status: "expired" });
		expect((await admin.api.get(`${path}/analytics`)).body.error.code).toBe("business_required");
	});
});
