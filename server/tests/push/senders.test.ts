import { describe, expect, test } from "vitest";
import { pushToUsers } from "../../src/push/send-pushes";
import { createHttpClient } from "../support/http-client";
import { registerPushToken } from "../support/push";
import { setUpServer } from "../support/test-server";
import { createTestUser, signInAgain } from "../support/users";

const server = await setUpServer();
const { listPushes, failNextPush } = server.fakes.push;

const ALERT = {
	type: "alert",
	category: "task",
	title: "Renew passport",
	body: "Due in an hour",
	badgeCount: 3,
	ttlSeconds: 3600,
	data: { route: "/planner", tag: "task:1" },
};
const CALL = { type: "call", ttlSeconds: 30, data: { type: "call", callId: "1" } };
const SETTINGS = { mutedCategories: [], showPreviews: true, showBadge: true };

async function createDevice(kind = "apns") {
	const user = await createTestUser(server);
	const token = await registerPushToken(user, kind);
	return { user, token, sendPush: (push = ALERT) => pushToUsers(server.context, [user.id], push) };
}

describe.each(["apns", "fcm"])("%s", (kind) => {
	test("accepts an alert with its text and route", async () => {
		const { token, sendPush } = await createDevice(kind);
		await sendPush();
		expect(listPushes(token)).toMatchObject([
			{ alert: { title: "Renew passport", body: "Due in an hour" }, data: { route: "/planner" }, isHighPriority: true },
		]);
	});

	test("accepts a silent push at low priority", async () => {
		const { token, sendPush } = await createDevice(kind);
		await sendPush({ type: "silent", ttlSeconds: 60, data: { type: "dismiss", tag: "1" } });
		expect(listPushes(token)).toMatchObject([{ alert: undefined, data: { tag: "1" }, isHighPriority: false }]);
	});

	test("accepts long text, shortened between characters", async () => {
		const { token, sendPush } = await createDevice(kind);
		await sendPush({ ...ALERT, title: "😀".repeat(200), body: "😀".repeat(8000) });
		expect(listPushes(token)[0].alert.body).toBe(`${"😀".repeat(399)}…`);
	});

	test("gets new credentials after reporting that they expired", async () => {
		const { token, sendPush } = await createDevice(kind);
		failNextPush(token, "expired_credentials");
		await sendPush();
		expect(listPushes(token)).toHaveLength(1);
	});

	test("gets no further push for a token that it reported as unregistered", async () => {
		const { token, sendPush } = await createDevice(kind);
		failNextPush(token, "unregistered");
		await sendPush();
		await sendPush();
		expect(listPushes(token)).toEqual([]);
	});
});

test("a token registered again after APNs invalidated it is kept", async () => {
	server.clock.advanceSeconds(600);
	const { token, sendPush } = await createDevice();
	failNextPush(token, "unregistered");
	await sendPush();
	await sendPush();
	expect(listPushes(token)).toHaveLength(1);
});

test("an alert is retried after an outage, without its text and only on the device that missed it", async () => {
	const { user, token, sendPush } = await createDevice("fcm");
	const otherToken = await registerPushToken(await signInAgain(server, user));
	failNextPush(token, "unavailable");
	await sendPush();
	await expect
		.poll(() => listPushes(token), { timeout: 20_000 })
		.toMatchObject([{ alert: { title: "Tern", body: "Task reminder" } }]);
	expect(listPushes(otherToken)).toHaveLength(1);
});

test("an iPhone gets calls on its VoIP token and alerts on its other token", async () => {
	const { user, token, sendPush } = await createDevice();
	const voipToken = await registerPushToken(user, "voip");
	await sendPush(CALL);
	await sendPush(ALERT);
	expect(listPushes(voipToken)).toMatchObject([{ kind: "voip", data: { callId: "1" } }]);
	expect(listPushes(token)).toMatchObject([{ kind: "apns", data: { tag: "task:1" } }]);
});

test("an Android phone gets a call as high-priority data that expires", async () => {
	const { token, sendPush } = await createDevice("fcm");
	await sendPush(CALL);
	expect(listPushes(token)).toMatchObject([{ alert: undefined, isHighPriority: true, ttlSeconds: 30 }]);
});

test("signing out ends the device's pushes", async () => {
	const { user, token, sendPush } = await createDevice();
	await createHttpClient(server).post("/auth/signout", { refreshToken: user.refreshToken });
	await sendPush();
	expect(listPushes(token)).toEqual([]);
});

test("a token belongs only to the account that registered it last", async () => {
	const { token, sendPush } = await createDevice();
	const nextUser = await createTestUser(server);
	await nextUser.api.put("/push/token", { kind: "apns", token: token.toUpperCase() });
	await sendPush();
	expect(listPushes(token)).toEqual([]);
});

test("a new token replaces the device's previous one", async () => {
	const { user, token, sendPush } = await createDevice();
	await registerPushToken(user);
	await sendPush();
	expect(listPushes(token)).toEqual([]);
});

test("a malformed token is refused", async () => {
	const user = await createTestUser(server);
	const { body } = await user.api.put("/push/token", { kind: "apns", token: "not a token" });
	expect(body.error.fields).toEqual({ token: "is not 32 to 400 hexadecimal digits" });
});

test.each([
	["a muted category is not pushed", { mutedCategories: ["task"] }, []],
	[
		"without previews an alert has no name or text",
		{ showPreviews: false },
		[{ alert: { title: "Tern", body: "Task reminder" } }],
	],
	["without the badge an alert has no count", { showBadge: false }, [{ badgeCount: undefined }]],
])("%s", async (_name, changes, expectedPushes) => {
	const { user, token, sendPush } = await createDevice();
	await user.api.put("/push/settings", { ...SETTINGS, ...changes });
	await sendPush();
	expect(listPushes(token)).toMatchObject(expectedPushes);
});
