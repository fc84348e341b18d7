import { describe, expect, it } from "vitest";
import { createHttpClient } from "../support/http-client";
import { setUpServer } from "../support/test-server";
import { addConfirmedIdentifier, createPhoneNumber, createTestUser, getLatestCode, PASSWORD } from "../support/users";

const server = await setUpServer();
const api = createHttpClient(server);

describe("adding an identifier", () => {
	it("confirms the sign-up address without the password", async () => {
		const { api: userApi, email } = await createTestUser(server);
		await userApi.post("/users/me/identifiers/codes", { identifier: email });
		const { body } = await userApi.post("/users/me/identifiers", {
			identifier: email,
			verificationCode: getLatestCode(server, email),
		});
		expect(body.emailConfirmed).toBe(true);
	});

	it.each([
		[undefined, "invalid_input"],
		["wrong password", "wrong_password"],
	])("refuses a new identifier with password=%s", async (password, expectedCode) => {
		const user = await createTestUser(server);
		const { body } = await user.api.post("/users/me/identifiers/codes", { identifier: createPhoneNumber(), password });
		expect(body.error.code).toBe(expectedCode);
	});

	it("refuses a code that another user requested", async () => {
		const [ana, ben] = [await createTestUser(server), await createTestUser(server)];
		const identifier = createPhoneNumber();
		await ana.api.post("/users/me/identifiers/codes", { identifier, password: PASSWORD });
		const { body } = await ben.api.post("/users/me/identifiers", {
			identifier,
			verificationCode: getLatestCode(server, identifier),
		});
		expect(body.error.code).toBe("invalid_verification_code");
	});

	it("refuses another account's identifier", async () => {
		const [ana, ben] = [await createTestUser(server), await createTestUser(server)];
		const { body } = await ben.api.post("/users/me/identifiers/codes", { identifier: ana.email, password: PASSWORD });
		expect(body.error.code).toBe("identifier_taken");
	});
});

describe("password reset", () => {
	async function prepareReset() {
		const user = await createTestUser(server);
		await addConfirmedIdentifier(server, user, user.email);
		await api.post("/auth/codes", { identifier: user.email, purpose: "password_reset" });
		return {
			user,
			resetBody: {
				identifier: user.email,
				password: "a new password",
				verificationCode: getLatestCode(server, user.email),
			},
		};
	}

	it("replaces the password", async () => {
		const { user, resetBody } = await prepareReset();
		await api.post("/auth/password-reset", resetBody);
		expect((await api.post("/auth/signin", { identifier: user.email, password: PASSWORD })).status).toBe(401);
		expect((await api.post("/auth/signin", { identifier: user.email, password: "a new password" })).status).toBe(200);
	});

	it("signs out the other devices", async () => {
		const { user, resetBody } = await prepareReset();
		await api.post("/auth/password-reset", resetBody);
		expect((await user.api.get("/users/me")).status).toBe(401);
	});

	it("accepts a code once", async () => {
		const { resetBody } = await prepareReset();
		await api.post("/auth/password-reset", resetBody);
		expect((await api.post("/auth/password-reset", resetBody)).body.error.code).toBe("invalid_verification_code");
	});

	it("sends nothing to an unconfirmed address, and does not say so", async () => {
		const user = await createTestUser(server);
		const { status } = await api.post("/auth/codes", { identifier: user.email, purpose: "password_reset" });
		expect([status, getLatestCode(server, user.email)]).toEqual([204, undefined]);
	});
});
