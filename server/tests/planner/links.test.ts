import { describe, expect, test, vi } from "vitest";
import { grantConsent } from "../../../dev/server/fakes/calendars/grant-consent";
import { dumpDatabase } from "../support/database-dump";
import { setUpServer } from "../support/test-server";
import { createEmailAddress, createTestUser } from "../support/users";
import { createLinkedUser, DEADLINE, linkCalendar, listLinks } from "./support";

const server = await setUpServer();

describe.each(["google", "outlook"])("%s", (provider) => {
	async function requestLink(settingsChanges, inputChanges) {
		const user = await createTestUser(server);
		const { body: settings } = await user.api.get(`/calendar-providers/${provider}`);
		const grant = await grantConsent({ ...settings, ...settingsChanges }, createEmailAddress());
		return user.api.post("/calendar-links", { provider, ...grant, ...inputChanges });
	}

	test("a link is labelled with its account", async () => {
		const user = await createTestUser(server);
		await linkCalendar(server, user, provider, "ana@example.com");
		expect(await listLinks(user)).toMatchObject([{ provider, accountLabel: "ana@example.com", state: "active" }]);
	});

	test("the database holds no token in plain text", async () => {
		const { account } = await createLinkedUser(server, provider);
		const dump = await dumpDatabase(server);
		expect([...account.accessTokens, ...account.refreshTokens].map((token) => dump.includes(token))).toEqual([
			false,
			false,
		]);
	});

	test("a wrong PKCE verifier is refused", async () => {
		const { body } = await requestLink({}, { codeVerifier: "x".repeat(64) });
		expect(body.error.code).toBe("calendar_access_denied");
	});

	test("a grant without the calendar scope is refused", async () => {
		const { body } = await requestLink({ scopes: ["openid", "offline_access"] }, {});
		expect(body.error.code).toBe("calendar_access_denied");
	});
});

test("a job retries after a 503 and writes the task's event", async () => {
	const { user, account } = await createLinkedUser(server, "google");
	account.faults.push({ method: "POST", error: { status: 503, reason: "backendError" } });
	await user.api.post("/tasks", { title: "Dentist", deadline: DEADLINE });
	await vi.waitFor(() => expect(account.listEvents()).toMatchObject([{ title: "Dentist" }]), { timeout: 40_000 });
});

test("the callback passes only the OAuth result to the app", async () => {
	const response = await fetch(`${server.url}/calendar-links/callback?code=a%2Fb&state=s&other=1`, {
		redirect: "manual",
	});
	expect(response.headers.get("Location")).toBe("tern://settings/calendars?code=a%2Fb&state=s");
});

test("disconnecting Google removes the link and revokes its grant", async () => {
	const { user, link, account } = await createLinkedUser(server, "google");
	await user.api.delete(`/calendar-links/${link.id}`);
	expect([await listLinks(user), account.refreshTokens.size]).toEqual([[], 0]);
});

test("another user cannot disconnect a link", async () => {
	const { link } = await createLinkedUser(server, "google");
	const otherUser = await createTestUser(server);
	expect((await otherUser.api.delete(`/calendar-links/${link.id}`)).status).toBe(404);
});

test("an unconfigured provider is unavailable", async () => {
	const user = await createTestUser(server);
	vi.spyOn(server.context.adapters, "outlookCalendar", "get").mockReturnValue(undefined);
	const { body } = await user.api.get("/calendar-providers/outlook");
	vi.restoreAllMocks();
	expect(body.error.code).toBe("feature_unavailable");
});
