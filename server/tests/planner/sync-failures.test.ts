import { describe, expect, test } from "vitest";
import { saveLinkTokens } from "../../src/planner/calendars/link-queries";
import { encryptTokens } from "../../src/planner/calendars/link-tokens";
import { connectSocket } from "../support/socket-client";
import {
	createSyncedTask,
	DEADLINE,
	linkCalendar,
	listLinks,
	listTasks,
	MOVED_DEADLINE,
	MOVED_SPAN,
	setUpManualSyncServer,
} from "./support";

const server = await setUpManualSyncServer();

describe.each(["google", "outlook"])("%s", (provider) => {
	test("a dead grant expires the link and notifies the user's devices", async () => {
		const { user, account, runSync } = await createSyncedTask(server, provider);
		const socket = await connectSocket(server, user);
		account.revokeGrant();
		await runSync();
		expect(await listLinks(user)).toMatchObject([{ state: "expired" }]);
		expect(await socket.listEvents("calendar:update")).toHaveLength(1);
	});

	test("tasks added while the link is expired sync once after reconnecting", async () => {
		const { user, account, runSync } = await createSyncedTask(server, provider);
		account.revokeGrant();
		await runSync();
		for (const title of ["First", "Second"]) await user.api.post("/tasks", { title, deadline: DEADLINE });
		await linkCalendar(server, user, provider, account.email);
		await runSync();
		await runSync();
		expect(account.listEvents().map(({ title }) => title)).toEqual(["Tax return", "Second", "First"]);
	});

	test("reconnecting to an emptied calendar clears no deadline", async () => {
		const { user, account, runSync } = await createSyncedTask(server, provider);
		account.eventsById.clear();
		await linkCalendar(server, user, provider, account.email);
		await runSync();
		expect(await listTasks(user)).toMatchObject([{ deadline: DEADLINE }]);
	});

	test("sync continues through repeated token refreshes", async () => {
		const { user, account, runSync, eventId } = await createSyncedTask(server, provider);
		for (const title of ["First", "Second"]) {
			account.accessTokens.clear();
			account.updateEvent(eventId, { title });
			await runSync();
		}
		expect(await listTasks(user)).toMatchObject([{ title: "Second" }]);
	});
});

test.each([
	["google", 503, "backendError"],
	["google", 403, "rateLimitExceeded"],
	["outlook", 503, "ServiceUnavailable"],
	["outlook", 429, "TooManyRequests"],
])("%s status %i %s keeps the link active and is retried", async (provider, status, reason) => {
	const { user, account, runSync, eventId } = await createSyncedTask(server, provider);
	account.updateEvent(eventId, MOVED_SPAN);
	account.faults.push({ method: "GET", error: { status, reason } });
	await runSync();
	expect(await listLinks(user)).toMatchObject([{ state: "active" }]);
	server.clock.advanceSeconds(3);
	await runSync();
	expect(await listTasks(user)).toMatchObject([{ deadline: MOVED_DEADLINE }]);
});

test("tokens that no longer decrypt expire the link", async () => {
	const { user, link, runSync } = await createSyncedTask(server, "google");
	const otherContext = { config: { SERVER_SECRET: "x".repeat(32) } };
	await saveLinkTokens(server.context.database, link.id, await encryptTokens(otherContext, {}));
	await runSync();
	expect(await listLinks(user)).toMatchObject([{ state: "expired" }]);
});

test("no sync starts before Retry-After has passed", async () => {
	const { user, account, runSync, eventId } = await createSyncedTask(server, "outlook");
	account.updateEvent(eventId, MOVED_SPAN);
	account.faults.push({ method: "GET", error: { status: 429, reason: "TooManyRequests", retryAfterSeconds: 240.5 } });
	await runSync();
	server.clock.advanceSeconds(120);
	await runSync();
	expect(await listTasks(user)).toMatchObject([{ deadline: DEADLINE }]);
});
