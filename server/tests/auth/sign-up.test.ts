import { describe, expect, it } from "vitest";
import { createHttpClient } from "../support/http-client";
import { setUpServer } from "../support/test-server";
import { createEmailAddress, createPhoneNumber, createTestUser, getLatestCode, PASSWORD } from "../support/users";

const server = await setUpServer();
const api = createHttpClient(server);

function signUp(fields) {
	return api.post("/auth/signup", { identifier: createEmailAddress(), password: PASSWORD, ...fields });
}

async function requestCode(identifier) {
	await api.post("/auth/codes", { identifier, purpose: "signup" });
	return getLatestCode(server, identifier);
}

describe("sign-up by email", () => {
	it("creates a free account with an unconfirmed, normalised address", async () => {
		const { body } = await signUp({ identifier: "  Ana.Silva@Example.COM " });
		expect(body.user).toMatchObject({ email: "ana.silva@example.com", emailConfirmed: false, plan: "free" });
	});

	it("stores the password as an Argon2id hash", async () => {
		const { body } = await signUp({});
		const { rows } = await server.context.database.query("SELECT password_hash FROM users WHERE id = $1", [
			body.user.id,
		]);
		expect(rows[0].password_hash).toMatch(/^\$argon2id\$/);
	});

	it("refuses an address that differs from an account's only by case", async () => {
		const user = await createTestUser(server);
		expect(await signUp({ identifier: user.email.toUpperCase() })).toMatchObject({
			status: 409,
			body: { error: { code: "identifier_taken" } },
		});
	});

	it("lets one of two simultaneous sign-ups have the address", async () => {
		const identifier = createEmailAddress();
		const responses = await Promise.all([signUp({ identifier }), signUp({ identifier })]);
		expect(responses.map((response) => response.status).sort()).toEqual([201, 409]);
	});

	it.each([
		["identifier", "ana@"],
		["identifier", "a\u0000b@example.com"],
		["identifier", "a@example.com,b@example.com"],
		["identifier", 42],
		["password", "short"],
		["password", "x".repeat(257)],
		["timeZone", "Mars/Olympus"],
		["regionCode", "USA"],
	])("names the field when %s is %j", async (field, value) => {
		const { status, body } = await signUp({ [field]: value });
		expect([status, Object.keys(body.error.fields)]).toEqual([400, [field]]);
	});
});

describe("sign-up by phone", () => {
	it("needs a verification code", async () => {
		expect((await signUp({ identifier: createPhoneNumber() })).body.error.code).toBe("verification_required");
	});

	it("accepts the number in national form and the code with a space", async () => {
		const code = await requestCode("+442079460001");
		const { body } = await signUp({
			identifier: "020 7946 0001",
			regionCode: "gb",
			verificationCode: `${code.slice(0, 3)} ${code.slice(3)}`,
		});
		expect(body.user).toMatchObject({ phoneE164: "+442079460001", regionCode: "GB" });
	});

	it("refuses the right code after five wrong ones", async () => {
		const identifier = createPhoneNumber();
		const code = await requestCode(identifier);
		const wrongCode = code === "000000" ? "111111" : "000000";
		for (let attempt = 0; attempt < 5; attempt++) await signUp({ identifier, verificationCode: wrongCode });
		expect((await signUp({ identifier, verificationCode: code })).body.error.code).toBe("invalid_verification_code");
	});

	it("refuses a code after ten minutes", async () => {
		const identifier = createPhoneNumber();
		const verificationCode = await requestCode(identifier);
		server.clock.advanceSeconds(601);
		expect((await signUp({ identifier, verificationCode })).body.error.code).toBe("invalid_verification_code");
	});

	it("refuses a code that was sent to another number", async () => {
		const verificationCode = await requestCode(createPhoneNumber());
		expect((await signUp({ identifier: createPhoneNumber(), verificationCode })).body.error.code).toBe(
			"invalid_verification_code",
		);
	});

	it("reports a number that the gateway refuses, without logging it", async () => {
		server.fakes.codeDelivery.rejectedRecipients.add("+14155550177");
		const { body } = await api.post("/auth/codes", { identifier: "+14155550177", purpose: "signup" });
		expect(body.error.code).toBe("code_delivery_failed");
		expect(server.logLines.join("")).not.toContain("4155550177");
	});
});
