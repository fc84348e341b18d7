import { grantConsent } from "../../../dev/server/fakes/calendars/grant-consent";
import { syncCalendarLink } from "../../src/planner/calendars/sync-link";
import { SYNC_QUEUE_NAME } from "../../src/planner/calendars/sync-queue";
import { setUpServer } from "../support/test-server";
import { createEmailAddress, createTestUser } from "../support/users";

/** Always in the future, and inside the range that the server copies. */
export const YEAR = new Date().getUTCFullYear() + 1;
export const DEADLINE = `${YEAR}-06-01T09:00:00.000Z`;
export const MOVED_DEADLINE = `${YEAR}-06-04T15:00:00.000Z`;
export const MOVED_SPAN = { start: MOVED_DEADLINE, end: `${YEAR}-06-04T15:30:00.000Z` };

/** A server without the sync worker, so that a sync runs only when a test asks for it. */
export async function setUpManualSyncServer() {
	const server = await setUpServer();
	await server.context.jobQueue.offWork(SYNC_QUEUE_NAME);
	return server;
}

export async function linkCalendar(server, user, provider, email = createEmailAddress()) {
	const { body: settings } = await user.api.get(`/calendar-providers/${provider}`);
	const { body: link } = await user.api.post("/calendar-links", { provider, ...(await grantConsent(settings, email)) });
	return {
		link,
		account: server.fakes[`${provider}Calendar`].getAccount(email),
		runSync: () => syncCalendarLink(server.context, link.id),
	};
}

export async function createLinkedUser(server, provider, profile = {}) {
	const user = await createTestUser(server, profile);
	return { user, ...(await linkCalendar(server, user, provider)) };
}

/** A linked user whose task "Tax return", due at `DEADLINE`, has its event. */
export async function createSyncedTask(server, provider, profile = {}) {
	const fixture = await createLinkedUser(server, provider, profile);
	const { body: task } = await fixture.user.api.post("/tasks", { title: "Tax return", deadline: DEADLINE });
	await fixture.runSync();
	return { ...fixture, taskPath: `/tasks/${task.id}`, eventId: fixture.account.listEvents()[0].id };
}

export async function listTasks(user, query = "") {
	return (await user.api.get(`/tasks${query}`)).body.tasks;
}

export async function listLinks(user) {
	return (await user.api.get("/calendar-links")).body.calendarLinks;
}

/** The agenda of June by default. */
export async function listAgenda(user, query = {}) {
	const parameters = new URLSearchParams({ from: `${YEAR}-06-01T00:00:00Z`, to: `${YEAR}-07-01T00:00:00Z`, ...query });
	return (await user.api.get(`/agenda?${parameters}`)).body.entries;
}
