import { describe, expect, it } from "vitest";
import { createHttpClient } from "../support/http-client";
import { setUpServer } from "../support/test-server";
import { addConfirmedIdentifier, createTestUser, PASSWORD } from "../support/users";

const server = await setUpServer();

function signIn(identifier, password = PASSWORD) {
	return createHttpClient(server).post("/auth/signin", { identifier, password, regionCode: "US" });
}

/** Resolves to the statuses, sorted. */
async function sendWrongPasswords(user, count) {
	const responses = await Promise.all(Array.from({ length: count }, () => signIn(user.email, "wrong password")));
	return responses.map((response) => response.status).sort();
}

describe("sign-in", () => {
	it("accepts a phone number as people type it", async () => {
		const user = await createTestUser(server);
		await addConfirmedIdentifier(server, user, "+14155550142");
		expect((await signIn("(415) 555-0142")).body.user.id).toBe(user.id);
	});

	it("answers an unknown identifier as it answers a wrong password", async () => {
		const user = await createTestUser(server);
		const expectedBody = { error: { code: "invalid_credentials", message: "identifier or password is wrong" } };
		expect((await signIn("nobody@example.com")).body).toEqual(expectedBody);
		expect((await signIn(user.email, "wrong password")).body).toEqual(expectedBody);
	});
});

describe("account lock", () => {
	it("starts at the fifth wrong password, also when they arrive together", async () => {
		expect(await sendWrongPasswords(await createTestUser(server), 7)).toEqual([401, 401, 401, 401, 423, 423, 423]);
	});

	it("reports 15 minutes in retryAfter", async () => {
		const user = await createTestUser(server);
		await sendWrongPasswords(user, 4);
		expect((await signIn(user.email, "wrong password")).body.error).toMatchObject({
			code: "account_locked",
			retryAfter: 900,
		});
	});

	it("refuses the right password until it ends", async () => {
		const user = await createTestUser(server);
		await sendWrongPasswords(user, 5);
		expect((await signIn(user.email)).status).toBe(423);
		server.clock.advanceSeconds(900);
		expect((await signIn(user.email)).status).toBe(200);
	});

	it("counts only consecutive failures", async () => {
		const user = await createTestUser(server);
		await sendWrongPasswords(user, 4);
		await signIn(user.email);
		expect(await sendWrongPasswords(user, 1)).toEqual([401]);
	});

	it("leaves existing devices signed in", async () => {
		const user = await createTestUser(server);
		await sendWrongPasswords(user, 5);
		expect((await user.api.get("/users/me")).status).toBe(200);
	});
});
