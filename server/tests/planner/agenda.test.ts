import { describe, expect, test } from "vitest";
import { createTestUser } from "../support/users";
import { createLinkedUser, createSyncedTask, listAgenda, setUpManualSyncServer, YEAR } from "./support";

const server = await setUpManualSyncServer();

function createJuneSpan(day) {
	return { start: `${YEAR}-06-${day}T12:00:00+02:00`, end: `${YEAR}-06-${day}T13:00:00+02:00` };
}

describe.each(["google", "outlook"])("%s", (provider) => {
	test("the agenda merges tasks and events in time order", async () => {
		const { user, account, runSync } = await createSyncedTask(server, provider);
		account.addEvent({ title: "Lunch\0", ...createJuneSpan(10) });
		await runSync();
		expect(await listAgenda(user)).toMatchObject([
			{ kind: "task", title: "Tax return" },
			{ kind: "event", title: "Lunch", provider, startAt: `${YEAR}-06-10T10:00:00.000Z`, isBusy: true },
		]);
	});

	test("every page of events is read", async () => {
		const { user, account, runSync } = await createLinkedUser(server, provider);
		for (let index = 0; index < 60; index += 1) account.addEvent({ title: "Lunch", ...createJuneSpan(10) });
		await runSync();
		expect(await listAgenda(user)).toHaveLength(60);
	});

	test.each([
		["America/New_York", `${YEAR}-06-10T04:00:00.000Z`, `${YEAR}-06-12T04:00:00.000Z`],
		["Asia/Tokyo", `${YEAR}-06-09T15:00:00.000Z`, `${YEAR}-06-11T15:00:00.000Z`],
	])("an all-day event keeps its dates in %s", async (timeZone, startAt, endAt) => {
		const { user, account, runSync } = await createLinkedUser(server, provider);
		account.addEvent({ title: "Trip", start: `${YEAR}-06-10`, end: `${YEAR}-06-12` });
		await runSync();
		expect(await listAgenda(user, { timeZone })).toMatchObject([{ isAllDay: true, startAt, endAt }]);
	});

	test("a series shows its remaining occurrences", async () => {
		const { user, account, runSync } = await createLinkedUser(server, provider);
		const occurrences = account.addSeries("Yoga", [10, 17, 24].map(createJuneSpan));
		await runSync();
		account.deleteEvent(occurrences[1].id);
		await runSync();
		expect(await listAgenda(user)).toMatchObject([
			{ title: "Yoga", startAt: `${YEAR}-06-10T10:00:00.000Z` },
			{ title: "Yoga", startAt: `${YEAR}-06-24T10:00:00.000Z` },
		]);
	});
});

test.each([
	["google", 410, "fullSyncRequired"],
	["outlook", 410, "resyncRequired"],
	["outlook", 400, "SyncStateNotFound"],
])("%s status %i %s replaces the copied events and keeps the tasks", async (provider, status, reason) => {
	const { user, account, runSync } = await createSyncedTask(server, provider);
	const oldEvent = account.addEvent({ title: "Old", ...createJuneSpan(10) });
	await runSync();
	account.eventsById.delete(oldEvent.id);
	account.addEvent({ title: "New", ...createJuneSpan(11) });
	account.faults.push({ method: "GET", error: { status, reason } });
	await runSync();
	expect((await listAgenda(user)).map(({ title }) => title)).toEqual(["Tax return", "New"]);
});

test("the agenda has nothing of other users", async () => {
	const { account, runSync } = await createSyncedTask(server, "google");
	account.addEvent({ title: "Lunch", ...createJuneSpan(10) });
	await runSync();
	expect(await listAgenda(await createTestUser(server))).toEqual([]);
});

test.each(["2026-12-31T00:00:00Z", "2028-01-01T00:00:00Z", "tomorrow"])("to=%s is refused", async (to) => {
	const user = await createTestUser(server);
	const { body } = await user.api.get(`/agenda?from=2027-01-01T00:00:00Z&to=${to}`);
	expect(Object.keys(body.error.fields)).toEqual(["to"]);
});
