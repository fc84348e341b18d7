import { randomUUID } from "node:crypto";
import { describe, expect, it } from "vitest";
import { setUpServer } from "../support/test-server";
import { createTestUser } from "../support/users";

const server = await setUpServer();
const FINGERPRINT = "a".repeat(64);
const OTHER_FINGERPRINT = "b".repeat(64);

function createThreadInput(fields = {}) {
	const firstMessage = { id: randomUUID(), role: "user", ciphertext: "AAAA" };
	return { id: randomUUID(), keyFingerprint: FINGERPRINT, encryptedTopic: "BBBB", firstMessage, ...fields };
}

async function createUserWithThread() {
	const user = await createTestUser(server);
	const input = createThreadInput();
	await user.api.post("/assistant/threads", input);
	return { user, input, path: `/assistant/threads/${input.id}` };
}

describe("threads", () => {
	it("lists only the newest up to limit", async () => {
		const { user } = await createUserWithThread();
		const newerInput = createThreadInput();
		await user.api.post("/assistant/threads", newerInput);
		expect((await user.api.get("/assistant/threads?limit=1")).body.threads).toMatchObject([{ id: newerInput.id }]);
	});

	it("replaces a message that is saved again", async () => {
		const { user, input, path } = await createUserWithThread();
		await user.api.post(`${path}/messages`, { ...input.firstMessage, ciphertext: "CCCC" });
		expect((await user.api.get(`${path}/messages`)).body.messages).toMatchObject([{ ciphertext: "CCCC" }]);
	});

	it("refuses a topic that is not base64", async () => {
		const { user, path } = await createUserWithThread();
		const { body } = await user.api.patch(path, { encryptedTopic: "Lisbon trip!" });
		expect(body.error.fields).toHaveProperty("encryptedTopic");
	});

	it.each([
		["get", "/messages", undefined],
		["post", "/messages", createThreadInput().firstMessage],
		["patch", "", { encryptedTopic: "CCCC" }],
		["delete", "", undefined],
	])("answers another user's %s %s with 404", async (method, suffix, body) => {
		const { path } = await createUserWithThread();
		const otherUser = await createTestUser(server);
		expect((await otherUser.api[method](path + suffix, body)).status).toBe(404);
	});

	it("refuses to create a thread with the id of another user's", async () => {
		const { input } = await createUserWithThread();
		const otherUser = await createTestUser(server);
		expect((await otherUser.api.post("/assistant/threads", input)).status).toBe(404);
	});

	it("lists only the user's own", async () => {
		await createUserWithThread();
		const otherUser = await createTestUser(server);
		expect((await otherUser.api.get("/assistant/threads")).body).toEqual({ threads: [] });
	});
});

describe("the key fingerprint", () => {
	it("keeps the first one registered", async () => {
		const { user } = await createUserWithThread();
		expect((await user.api.post("/assistant/key", { fingerprint: OTHER_FINGERPRINT })).body.fingerprint).toBe(
			FINGERPRINT,
		);
	});

	it("must match for a new thread", async () => {
		const { user } = await createUserWithThread();
		const { body } = await user.api.post(
			"/assistant/threads",
			createThreadInput({ keyFingerprint: OTHER_FINGERPRINT }),
		);
		expect(body.error.code).toBe("assistant_key_mismatch");
	});

	it("erases every thread when it is replaced", async () => {
		const { user } = await createUserWithThread();
		await user.api.put("/assistant/key", { fingerprint: OTHER_FINGERPRINT });
		expect((await user.api.get("/assistant/threads")).body).toEqual({ threads: [] });
	});
});
