import { randomUUID } from "node:crypto";
import { range } from "es-toolkit";
import { describe, expect, it } from "vitest";
import { sweepSchedule } from "../../src/meetings/sweep-schedule";
import { createScheduledMeeting, getErrorCode, getTimeInMinutes, scheduleMeeting } from "../support/meetings";
import { registerPushToken } from "../support/push";
import { setUpServer } from "../support/test-server";
import { createTestUser, signInAgain } from "../support/users";

const server = await setUpServer();
await server.context.jobQueue.offWork("sweep-meeting-schedule");

function listPushTitles(token) {
	return server.fakes.push.listPushes(token).map(({ alert }) => alert.title);
}

async function listTitles(user, query) {
	return (await user.api.get(`/meetings?${query}`)).body.meetings.map(({ title }) => title);
}

async function listAgenda(user) {
	return (await user.api.get(`/agenda?from=${getTimeInMinutes(-60)}&to=${getTimeInMinutes(600)}`)).body.entries;
}

describe("scheduling", () => {
	it("shows the meeting to an invitee", async () => {
		const { ana, ben, path } = await createScheduledMeeting(server, { startAt: "2099-03-29T09:00:00+02:00" });
		expect((await ben.api.get(path)).body).toMatchObject({
			hostId: ana.id,
			title: "Budget review",
			startAt: "2099-03-29T07:00:00.000Z",
			inviteeIds: [ben.id],
			state: "scheduled",
		});
	});

	it("hides the meeting from anyone else", async () => {
		const { cleo, path } = await createScheduledMeeting(server);
		expect((await cleo.api.get(path)).status).toBe(404);
	});

	it("pushes one invitation to a repeated invitee", async () => {
		const { ana, ben, cleo, path } = await createScheduledMeeting(server);
		const token = await registerPushToken(cleo);
		await ana.api.patch(path, { inviteeIds: [ben.id, cleo.id, cleo.id, ana.id] });
		await expect.poll(() => listPushTitles(token)).toEqual(["Meeting invitation"]);
	});

	it.each([
		["title", " "],
		["startAt", "2020-01-01T09:00:00Z"],
		["durationMin", 0],
	])("refuses %s=%j", async (field, value) => {
		const { body } = await scheduleMeeting(await createTestUser(server), { [field]: value });
		expect(Object.keys(body.error.fields)).toEqual([field]);
	});

	it("refuses an invitee who has blocked the host", async () => {
		const { ana, cleo } = await createScheduledMeeting(server);
		await cleo.api.put(`/blocks/${ana.id}`);
		expect(await getErrorCode(scheduleMeeting(ana, { inviteeIds: [cleo.id] }))).toBe("blocked");
	});

	it("lists upcoming meetings in pages, the soonest first", async () => {
		const host = await createTestUser(server);
		for (const index of range(31, 0, -1))
			await scheduleMeeting(host, { title: `Meeting ${index}`, startAt: getTimeInMinutes(index * 60) });
		const { meetings } = (await host.api.get("/meetings")).body;
		expect(await listTitles(host, `afterMeetingId=${meetings.at(-1).id}`)).toEqual(["Meeting 31"]);
	});
});

describe("plan limits", () => {
	it.each([
		["free", 40],
		["pro", 300],
		["business", 720],
	])("%s schedules up to %i minutes", async (plan, durationMin) => {
		const host = await createTestUser(server, { plan });
		expect((await scheduleMeeting(host, { durationMin })).status).toBe(201);
		expect(await getErrorCode(scheduleMeeting(host, { durationMin: durationMin + 1 }))).toBe("meeting_too_long");
	});

	it.each([
		["free", 10],
		["pro", 100],
		["business", 300],
	])("%s cannot invite %i people beside the host", async (plan, inviteeCount) => {
		const host = await createTestUser(server, { plan });
		const inviteeIds = range(inviteeCount).map(() => randomUUID());
		expect(await getErrorCode(scheduleMeeting(host, { inviteeIds }))).toBe("meeting_full");
	});

	it("apply to an edit", async () => {
		const { ana, path } = await createScheduledMeeting(server, { plan: "free" });
		expect(await getErrorCode(ana.api.patch(path, { allowRecording: true }))).toBe("recording_not_in_plan");
	});
});

describe("changes", () => {
	it("shows an invitee's answer to the host", async () => {
		const { ana, ben, path } = await createScheduledMeeting(server);
		await ben.api.put(`${path}/response`, { response: "declined" });
		expect((await ana.api.get(path)).body.members[1]).toMatchObject({ user: { id: ben.id }, response: "declined" });
	});

	it("tells invitees of a new time", async () => {
		const { ana, ben, path } = await createScheduledMeeting(server);
		const token = await registerPushToken(ben);
		await ana.api.patch(path, { startAt: getTimeInMinutes(120) });
		await expect.poll(() => listPushTitles(token)).toContain("Meeting time changed");
	});

	it("takes the meeting from someone who is no longer invited", async () => {
		const { ana, ben, path } = await createScheduledMeeting(server);
		await ana.api.patch(path, { inviteeIds: [] });
		expect(await listTitles(ben, "period=upcoming")).toEqual([]);
	});

	it("lists a cancelled meeting as past", async () => {
		const { ana, ben, path } = await createScheduledMeeting(server);
		await ana.api.post(`${path}/cancel`);
		expect(await listTitles(ben, "period=past")).toEqual(["Budget review"]);
	});

	it("lets only the host edit and cancel", async () => {
		const { ben, path } = await createScheduledMeeting(server);
		expect(await getErrorCode(ben.api.patch(path, { title: "Mine" }))).toBe("forbidden");
		expect(await getErrorCode(ben.api.post(`${path}/cancel`))).toBe("forbidden");
	});
});

describe("the schedule sweep", () => {
	it.each([
		["accepted", ["Meeting starts soon"]],
		["declined", []],
	])("sends an invitee who %s the reminders %j", async (response, expectedTitles) => {
		const { ben, path } = await createScheduledMeeting(server, { startAt: getTimeInMinutes(9) });
		await ben.api.put(`${path}/response`, { response });
		const token = await registerPushToken(ben);
		await sweepSchedule(server.context);
		await sweepSchedule(server.context);
		expect(listPushTitles(token).filter((title) => title !== "Meeting invitation")).toEqual(expectedTitles);
	});

	it("ends a meeting that never started, an hour after its scheduled end", async () => {
		const { ana, path } = await createScheduledMeeting(server);
		server.clock.advanceSeconds(91 * 60);
		await sweepSchedule(server.context);
		const { api } = await signInAgain(server, ana);
		expect((await api.get(path)).body).toMatchObject({ state: "ended", startedAt: null });
	});
});

describe("the agenda", () => {
	it("has an invitee's meeting", async () => {
		const { ben } = await createScheduledMeeting(server);
		expect(await listAgenda(ben)).toMatchObject([{ kind: "meeting", title: "Budget review" }]);
	});

	it("omits a declined meeting", async () => {
		const { ben, path } = await createScheduledMeeting(server);
		await ben.api.put(`${path}/response`, { response: "declined" });
		expect(await listAgenda(ben)).toEqual([]);
	});
});
