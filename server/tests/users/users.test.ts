import { describe, expect, it } from "vitest";
import { createHttpClient } from "../support/http-client";
import { setUpServer } from "../support/test-server";
import { createTestUser } from "../support/users";

const server = await setUpServer();
const viewer = await createTestUser(server);
const maya = await createTestUser(server, { username: "maya_o", displayName: "Maya Okafor" });

describe("profile", () => {
	it("normalises the name and username", async () => {
		const { body } = await viewer.api.patch("/users/me", {
			displayName: "  Ine\u0302s \n Costa ",
			username: " @Ines_C ",
		});
		expect(body).toMatchObject({ displayName: "Inês Costa", username: "ines_c" });
	});

	it("refuses a taken username", async () => {
		expect((await viewer.api.patch("/users/me", { username: "MAYA_O" })).body.error.code).toBe("username_taken");
	});

	it("refuses a name with no visible character", async () => {
		expect((await viewer.api.patch("/users/me", { displayName: "\u200b\u3164" })).body.error.fields).toEqual({
			displayName: "has no visible character",
		});
	});

	it("ignores an attempt to set the plan", async () => {
		expect((await viewer.api.patch("/users/me", { plan: "business" })).body.plan).toBe("free");
	});
});

describe("username search", () => {
	it("matches a prefix typed with @ and capitals, and returns no identifiers", async () => {
		const { body } = await viewer.api.get("/users?username=%20%40MAY");
		expect(body.users).toEqual([{ id: maya.id, displayName: "Maya Okafor", username: "maya_o", avatarUrl: null }]);
	});

	it.each(["%", "m_ya", "' OR 1=1 --", "\\"])("treats %s as text", async (query) => {
		expect((await viewer.api.get(`/users?username=${encodeURIComponent(query)}`)).body.users).toEqual([]);
	});
});

describe("public pages", () => {
	it.each(["/privacy", "/terms", "/delete-account"])("the home page links to %s", async (path) => {
		expect((await createHttpClient(server).get("/")).body).toContain(`href="${path}"`);
	});

	it.each(["/invite/x", "/join/code)", "/meet/code."])(
		"the invalid link %s is explained to a browser",
		async (path) => {
			const response = await fetch(`${server.url}${path}`, { headers: { Accept: "text/html" } });
			expect(await response.text()).toContain("Ask the sender to share it again.");
		},
	);
});

describe("invite page", () => {
	it("links to the app without a sign-in", async () => {
		expect((await createHttpClient(server).get("/invite/Maya_O")).body).toContain('href="tern://invite/maya_o"');
	});
});
