import { describe, expect, it } from "vitest";
import { getNextMidnight } from "../../src/assistant/quota";
import { createConsentingUser, getUsage, requestReply } from "../support/assistant";
import { setUpServer } from "../support/test-server";
import { signInAgain } from "../support/users";

const server = await setUpServer();
server.fakes.modelHost.tokenDelayMs = 0;

async function createUserWithUsage(usedCount, profile = {}) {
	const user = await createConsentingUser(server, profile);
	await requestReply(user, "Hello");
	await server.context.database.query("UPDATE assistant_usage SET used_count = $2 WHERE user_id = $1", [
		user.id,
		usedCount,
	]);
	return user;
}

function requestSummary(user) {
	return user.api.post("/assistant/summary", { turns: [{ role: "user", content: "I keep bees" }] });
}

describe("the daily quota", () => {
	it.each([
		["free", 20],
		["pro", 1_000],
		["business", 1_000],
	])("allows plan %s exactly %i replies", async (plan, dailyLimit) => {
		const user = await createUserWithUsage(dailyLimit - 1, { plan });
		expect((await requestReply(user, "Hello")).status).toBe(200);
		expect(await requestReply(user, "Hello")).toMatchObject({ status: 429, errorCode: "quota_exceeded" });
	});

	it("lets 20 of 30 concurrent requests through", async () => {
		const user = await createConsentingUser(server);
		const responses = await Promise.all(Array.from({ length: 30 }, () => requestReply(user, "Hello")));
		expect(responses.filter(({ status }) => status === 200)).toHaveLength(20);
	});

	it("starts again after resetAt", async () => {
		const user = await createUserWithUsage(20);
		const { resetAt } = await getUsage(user);
		server.clock.advanceSeconds(Math.ceil((Date.parse(resetAt) - Date.now()) / 1000));
		const { events } = await requestReply(await signInAgain(server, user), "Hello");
		expect(events.at(-1).usage.usedCount).toBe(1);
	});

	it("resets at midnight in the user's time zone", async () => {
		const user = await createUserWithUsage(1, { timeZone: "Asia/Tokyo" });
		expect((await getUsage(user)).resetAt).toMatch(/T15:00:00.000Z$/);
	});

	it("keeps the current period when the time zone changes", async () => {
		const user = await createUserWithUsage(20, { timeZone: "Asia/Tokyo" });
		await user.api.patch("/users/me", { timeZone: "Pacific/Kiritimati" });
		expect(await getUsage(user)).toMatchObject({ usedCount: 20, resetAt: expect.stringContaining("T15:00:00") });
	});
});

describe("getNextMidnight", () => {
	it.each([
		["Asia/Kathmandu", "2027-01-08T10:07:00Z", "2027-01-08T18:15:00.000Z"],
		["Europe/Berlin", "2027-03-27T23:00:00Z", "2027-03-28T22:00:00.000Z"],
		["America/Havana", "2027-03-13T20:00:00Z", "2027-03-14T05:00:00.000Z"],
	])("in %s after %s is %s", (timeZone, now, expected) => {
		expect(getNextMidnight(new Date(now), timeZone).toISOString()).toBe(expected);
	});
});

describe("POST /assistant/summary", () => {
	it("costs no quota", async () => {
		const user = await createUserWithUsage(1);
		expect((await requestSummary(user)).body).toEqual({ summary: "I keep bees" });
		expect((await getUsage(user)).usedCount).toBe(1);
	});

	it("allows one summary for each counted reply", async () => {
		const user = await createUserWithUsage(1);
		await requestSummary(user);
		expect((await requestSummary(user)).status).toBe(429);
	});
});
