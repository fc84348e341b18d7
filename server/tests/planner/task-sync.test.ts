import { describe, expect, test } from "vitest";
import {
	createLinkedUser,
	createSyncedTask,
	DEADLINE,
	linkCalendar,
	listAgenda,
	listLinks,
	listTasks,
	MOVED_DEADLINE,
	MOVED_SPAN,
	setUpManualSyncServer,
	YEAR,
} from "./support";

const server = await setUpManualSyncServer();
const OTHER_DEADLINE = `${YEAR}-06-20T08:00:00.000Z`;

/** `xmin` changes whenever PostgreSQL writes a row. */
async function listRowVersions() {
	const { rows } = await server.context.database.query(
		`SELECT xmin::text FROM tasks UNION ALL SELECT xmin::text FROM calendar_events
		UNION ALL SELECT xmin::text FROM task_events ORDER BY 1`,
	);
	return rows;
}

describe.each(["google", "outlook"])("%s", (provider) => {
	test("only a task with a deadline gets an event", async () => {
		const { user, account, runSync } = await createSyncedTask(server, provider);
		await user.api.post("/tasks", { title: "Some day" });
		await runSync();
		expect(account.listEvents()).toMatchObject([{ title: "Tax return", start: DEADLINE }]);
	});

	test("the change feed reports the event's id as externalEventId", async () => {
		const { user, account, runSync } = await createLinkedUser(server, provider);
		await user.api.post("/tasks", { title: "Tax return", deadline: DEADLINE });
		const { nextChangeId } = (await user.api.get("/tasks/changes?lastSeenId=0")).body;
		await runSync();
		const { tasks } = (await user.api.get(`/tasks/changes?lastSeenId=${nextChangeId}`)).body;
		expect(tasks).toMatchObject([{ externalEventId: account.listEvents()[0].id }]);
	});

	test("disconnecting clears externalEventId", async () => {
		const { user, link } = await createSyncedTask(server, provider);
		await user.api.delete(`/calendar-links/${link.id}`);
		expect(await listTasks(user)).toMatchObject([{ externalEventId: null }]);
	});

	test("editing the task edits the event", async () => {
		const { user, account, runSync, taskPath } = await createSyncedTask(server, provider);
		await user.api.patch(taskPath, { title: "File taxes", deadline: MOVED_DEADLINE });
		await runSync();
		expect(account.listEvents()).toMatchObject([{ title: "File taxes", ...MOVED_SPAN }]);
	});

	test.each([
		["moving the event moves the task", MOVED_SPAN, { deadline: MOVED_DEADLINE }],
		["renaming the event renames the task", { title: " File  taxes " }, { title: "File taxes" }],
		["a blank event title keeps the task's", { title: "" }, { title: "Tax return" }],
		["a long event title is cut between characters", { title: `${"x".repeat(199)}😀` }, { title: "x".repeat(199) }],
		["deleting the event clears the deadline", { isDeleted: true }, { deadline: null }],
		[
			"an all-day event is due at the end of the user's day",
			{ start: `${YEAR}-06-04`, end: `${YEAR}-06-05` },
			{ deadline: `${YEAR}-06-04T21:59:00.000Z` },
		],
		[
			"an event moved beyond the copied range moves the task",
			{ start: "2090-01-01T09:00:00Z", end: "2090-01-01T10:00:00Z" },
			{ deadline: "2090-01-01T09:00:00.000Z" },
		],
	])("%s, with no write to the calendar", async (_name, eventChanges, expectedFields) => {
		const { user, account, runSync, eventId } = await createSyncedTask(server, provider, { timeZone: "Europe/Berlin" });
		account.updateEvent(eventId, eventChanges);
		await runSync();
		await runSync();
		expect(await listTasks(user)).toMatchObject([expectedFields]);
		expect(account.writeCount).toBe(1);
	});

	test("edits of different fields are all kept", async () => {
		const { user, account, runSync, taskPath, eventId } = await createSyncedTask(server, provider);
		const offlineEdit = { progress: 60, notes: "Find receipts", editedAt: new Date().toISOString() };
		account.updateEvent(eventId, MOVED_SPAN);
		await runSync();
		await user.api.patch(taskPath, offlineEdit);
		await runSync();
		expect(await listTasks(user)).toMatchObject([{ deadline: MOVED_DEADLINE, progress: 60, notes: "Find receipts" }]);
	});

	test.each([
		["event", "2999-01-01T00:00:00.000Z", MOVED_DEADLINE],
		["task", "2020-01-01T00:00:00.000Z", OTHER_DEADLINE],
	])("a later edit of the %s wins a conflict", async (_side, eventUpdatedAt, expectedDeadline) => {
		const { user, account, runSync, taskPath, eventId } = await createSyncedTask(server, provider);
		await user.api.patch(taskPath, { deadline: OTHER_DEADLINE });
		account.updateEvent(eventId, MOVED_SPAN).updatedAt = eventUpdatedAt;
		await runSync();
		expect(await listTasks(user)).toMatchObject([{ deadline: expectedDeadline }]);
		expect(account.listEvents()).toMatchObject([{ start: expectedDeadline }]);
	});

	test("an event edit during the write is not overwritten", async () => {
		const { user, account, runSync, taskPath, eventId } = await createSyncedTask(server, provider);
		await user.api.patch(taskPath, { deadline: OTHER_DEADLINE });
		account.faults.push({ method: "PATCH", onRequest: () => account.updateEvent(eventId, MOVED_SPAN) });
		await runSync();
		expect(account.listEvents()).toMatchObject([MOVED_SPAN]);
	});

	test("deleting the task deletes the event", async () => {
		const { user, account, runSync, taskPath } = await createSyncedTask(server, provider);
		await user.api.delete(taskPath);
		await runSync();
		expect([account.listEvents(), await listAgenda(user)]).toEqual([[], []]);
	});

	test("a deadline that is cleared and set again has one event", async () => {
		const { user, account, runSync, taskPath } = await createSyncedTask(server, provider);
		await user.api.patch(taskPath, { deadline: null });
		await runSync();
		expect(account.listEvents()).toEqual([]);
		await user.api.patch(taskPath, { deadline: MOVED_DEADLINE });
		await runSync();
		expect(account.listEvents()).toMatchObject([MOVED_SPAN]);
	});

	test("deleting both the event and the task leaves nothing and an active link", async () => {
		const { user, account, runSync, taskPath, eventId } = await createSyncedTask(server, provider);
		account.deleteEvent(eventId);
		expect((await user.api.delete(taskPath)).status).toBe(204);
		await runSync();
		expect([account.listEvents(), await listTasks(user)]).toEqual([[], []]);
		expect(await listLinks(user)).toMatchObject([{ state: "active" }]);
	});

	test("an event that disappears just before its deletion does not fail the sync", async () => {
		const { user, link, account, runSync, taskPath, eventId } = await createSyncedTask(server, provider);
		await user.api.delete(taskPath);
		account.faults.push({ method: "DELETE", onRequest: () => account.deleteEvent(eventId) });
		await runSync();
		expect(server.logLines.filter((line) => line.includes(link.id))).toEqual([]);
	});

	test("a rejected event does not block other tasks", async () => {
		const { user, account, runSync } = await createLinkedUser(server, provider);
		await user.api.post("/tasks", { title: "Accepted", deadline: DEADLINE });
		await user.api.post("/tasks", { title: "Rejected", deadline: DEADLINE });
		account.faults.push({ method: "POST", error: { status: 400, reason: "invalid" } });
		await runSync();
		expect(account.listEvents()).toMatchObject([{ title: "Accepted" }]);
	});

	test("connecting again after a disconnect reuses the event", async () => {
		const { user, link, account } = await createSyncedTask(server, provider);
		await user.api.delete(`/calendar-links/${link.id}`);
		await (await linkCalendar(server, user, provider, account.email)).runSync();
		expect(account.listEvents()).toHaveLength(1);
		expect(await listAgenda(user)).toMatchObject([{ kind: "task" }]);
	});
});

describe("with both calendars linked", () => {
	async function createTaskInBothCalendars() {
		const google = await createSyncedTask(server, "google");
		const outlook = await linkCalendar(server, google.user, "outlook");
		await outlook.runSync();
		return { google, outlook };
	}

	test("rounds two to five write nothing", async () => {
		const { google, outlook } = await createTaskInBothCalendars();
		const rowVersions = await listRowVersions();
		for (let round = 2; round <= 5; round += 1) await Promise.all([google.runSync(), outlook.runSync()]);
		expect([google.account.writeCount, outlook.account.writeCount]).toEqual([1, 1]);
		expect(await listRowVersions()).toEqual(rowVersions);
	});

	test("a task has one agenda entry", async () => {
		const { google } = await createTaskInBothCalendars();
		expect(await listAgenda(google.user)).toMatchObject([{ kind: "task", title: "Tax return" }]);
	});

	test("a move in Google reaches Outlook", async () => {
		const { google, outlook } = await createTaskInBothCalendars();
		google.account.updateEvent(google.eventId, MOVED_SPAN);
		await google.runSync();
		await outlook.runSync();
		expect(outlook.account.listEvents()).toMatchObject([MOVED_SPAN]);
	});
});
