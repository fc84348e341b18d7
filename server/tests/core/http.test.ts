import { describe, expect, it } from "vitest";
import { createHttpClient } from "../support/http-client";
import { setUpServer } from "../support/test-server";
import { createTestUser } from "../support/users";

const server = await setUpServer({ RATE_LIMIT_MULTIPLIER: "1", SMS_GATEWAY_URL: "", SMS_GATEWAY_TOKEN: "" });
const api = createHttpClient(server);

describe("HTTP API", () => {
	it("reports health without a token", async () => {
		expect((await api.get("/health")).status).toBe(200);
	});

	it.each(['{"identifier":', "[]", "null", ""])("answers the body %j with 400", async (body) => {
		expect(await api.post("/auth/signin", body)).toMatchObject({
			status: 400,
			body: { error: { code: "invalid_input" } },
		});
	});

	it("names the limit for an oversized body", async () => {
		const { body } = await api.post("/auth/signin", { identifier: "x".repeat(1_000_000) });
		expect(body.error).toEqual({ code: "payload_too_large", message: "body exceeds maxBytes=1000000" });
	});

	it.each(["1", "%E0%A4%A"])("answers the path parameter %s with 400", async (id) => {
		const user = await createTestUser(server);
		expect((await user.api.get(`/conversations/${id}`)).status).toBe(400);
	});

	it("forbids caching of responses", async () => {
		const user = await createTestUser(server);
		expect((await user.api.get("/conversations")).headers.get("Cache-Control")).toBe("no-store");
	});

	it("answers 503 for a feature that is not configured", async () => {
		const response = await api.post("/auth/codes", { identifier: "+14155550142", purpose: "signup" });
		expect(response).toMatchObject({ status: 503, body: { error: { code: "feature_unavailable" } } });
	});
});

describe("rate limits", () => {
	it("allow five codes an hour for one identifier", async () => {
		const statuses = [];
		for (let index = 0; index < 6; index++) {
			statuses.push(
				(await api.post("/auth/codes", { identifier: "ana@example.com", purpose: "password_reset" })).status,
			);
		}
		expect(statuses).toEqual([204, 204, 204, 204, 204, 429]);
	});

	it("allow 20,000 contact numbers a day", async () => {
		const user = await createTestUser(server);
		const statuses = [];
		for (const count of [5000, 5000, 5000, 5000, 1]) {
			statuses.push((await user.api.post("/contacts/match", { phoneNumbers: Array(count).fill("1") })).status);
		}
		expect(statuses).toEqual([200, 200, 200, 200, 429]);
	});
});
