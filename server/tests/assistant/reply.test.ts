import { describe, expect, it, onTestFinished, vi } from "vitest";
import { startTestServer } from "../../../dev/server/test-server";
import { createConsentingUser, getUsage, requestReply } from "../support/assistant";
import { dumpDatabase } from "../support/database-dump";
import { setUpServer } from "../support/test-server";

const server = await setUpServer();
const { modelHost } = server.fakes;
modelHost.tokenDelayMs = 0;

const FAULTS = [
	"rejection",
	"error_frame",
	"error_frame_then_done",
	"cut_connection",
	"no_finish_reason",
	"empty",
	"reasoning_only",
];

async function startServerWith(environment) {
	const customServer = await startTestServer(environment);
	onTestFinished(() => customServer.stop());
	return customServer;
}

function openReplyStream(user, signal) {
	return fetch(`${server.url}/assistant/reply`, {
		method: "POST",
		headers: { "Content-Type": "application/json", Authorization: `Bearer ${user.accessToken}` },
		body: JSON.stringify({ turns: [{ role: "user", content: "Hello" }] }),
		signal,
	});
}

describe("POST /assistant/reply", () => {
	it("streams text events and then the usage", async () => {
		modelHost.enqueueResponse({ text: "Até já 👋" });
		const { events } = await requestReply(await createConsentingUser(server), "Hello");
		expect(events).toMatchObject([
			{ type: "text", text: "Até " },
			{ type: "text", text: "já " },
			{ type: "text", text: "👋" },
			{ type: "done", usage: { usedCount: 1, dailyLimit: 20 } },
		]);
	});

	it("omits reasoning in think tags", async () => {
		modelHost.enqueueResponse({ text: "<think> private notes </think>\n\nLisbon" });
		expect((await requestReply(await createConsentingUser(server), "Hello")).text).toBe("Lisbon");
	});

	it("retries a host that is still loading", async () => {
		modelHost.enqueueResponse({ fault: "loading" });
		modelHost.enqueueResponse({ text: "Ready" });
		expect((await requestReply(await createConsentingUser(server), "Hello")).text).toBe("Ready");
	});

	it("refuses after consent is withdrawn", async () => {
		const user = await createConsentingUser(server);
		await user.api.patch("/users/me", { assistantConsent: false });
		expect(await requestReply(user, "Hello")).toMatchObject({ status: 403, errorCode: "consent_required" });
	});

	it.each([
		["turns", []],
		["turns", [{ role: "assistant", content: "Hi" }]],
		["turns.0.role", [{ role: "system", content: "Hi" }]],
		["turns.0.content", [{ role: "user", content: " " }]],
	])("names the field %s for turns=%j", async (field, turns) => {
		const { body } = await requestReply(await createConsentingUser(server), "", { turns });
		expect(Object.keys(body.error.fields)).toContain(field);
	});
});

describe("a failing model host", () => {
	it.each(FAULTS)("costs no quota after %s", async (fault) => {
		const user = await createConsentingUser(server);
		modelHost.enqueueResponse({ fault });
		expect((await requestReply(user, "Hello")).errorCode).toBe("model_failed");
		expect((await getUsage(user)).usedCount).toBe(0);
	});

	it.each(["stall", "stall_after_text"])("times out and costs no quota after %s", async (fault) => {
		const shortTimeoutServer = await startServerWith({ MODEL_STALL_TIMEOUT_MS: "300" });
		const user = await createConsentingUser(shortTimeoutServer);
		shortTimeoutServer.fakes.modelHost.enqueueResponse({ fault, text: "One" });
		expect((await requestReply(user, "Hello")).errorCode).toBe("model_failed");
		expect((await getUsage(user)).usedCount).toBe(0);
	});

	it("leaves no plaintext in the database, the log or the console", async () => {
		const consoleError = vi.spyOn(console, "error");
		const user = await createConsentingUser(server);
		for (const fault of [undefined, ...FAULTS]) {
			modelHost.enqueueResponse({ fault, text: "Marzipan reply" });
			await requestReply(user, "Marzipan question", { topicSummary: "Marzipan summary" });
		}
		await user.api.post("/assistant/reply", '{"turns": Marzipan');
		expect((await dumpDatabase(server)) + server.logLines.join("")).not.toContain("Marzipan");
		expect(consoleError).not.toHaveBeenCalled();
	});
});

describe("a stopped reply", () => {
	it("counts once the user has received text", async () => {
		const user = await createConsentingUser(server);
		const controller = new AbortController();
		modelHost.enqueueResponse({ fault: "stall_after_text" });
		await openReplyStream(user, controller.signal);
		controller.abort();
		await vi.waitUntil(() => modelHost.countOpenResponses() === 0, 20_000);
		expect((await getUsage(user)).usedCount).toBe(1);
	});

	it("is free before any text", async () => {
		const user = await createConsentingUser(server);
		const controller = new AbortController();
		modelHost.enqueueResponse({ fault: "stall" });
		openReplyStream(user, controller.signal).catch(() => {});
		await vi.waitUntil(() => modelHost.countOpenResponses() === 1, 20_000);
		controller.abort();
		await expect.poll(() => getUsage(user), { timeout: 20_000 }).toMatchObject({ usedCount: 0 });
	});
});

describe("configuration", () => {
	it("answers 503 without a model host", async () => {
		const user = await createConsentingUser(await startServerWith({ MODEL_BASE_URL: "" }));
		expect(await requestReply(user, "Hello")).toMatchObject({ status: 503, errorCode: "feature_unavailable" });
	});

	it("takes no variable from the fake when MODEL_BASE_URL is set", async () => {
		const { MODEL_BASE_URL } = modelHost.environment;
		const { config } = (await startServerWith({ MODEL_BASE_URL, MODEL_NAME: "local" })).context;
		expect([config.MODEL_NAME, config.MODEL_API_KEY, config.MODEL_CONTEXT_TOKENS]).toEqual(["local", undefined, 4096]);
	});
});
