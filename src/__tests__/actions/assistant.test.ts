import { dumpDatabase } from "@/server/tests/support/database-dump";
import { resetAssistantKey, restoreAssistantKey } from "@/src/actions/assistant-recovery";
import { askQuestion, generateReply, stopReply } from "@/src/actions/assistant-replies";
import { requestReply } from "@/src/actions/assistant-requests";
import { deleteThread } from "@/src/actions/assistant-threads";
import { signIn } from "@/src/actions/auth";
import { signOut } from "@/src/actions/session";
import { fetchAssistantKey, getThreadMessagesQuery, getThreadsQuery } from "@/src/api/assistant-queries";
import { generateEncodedKey } from "@/src/utils/cipher";
import { createId } from "@/src/utils/ids";
import { formatRecoveryCode, recoveryCodeSchema } from "@/src/utils/recovery-code";
import { createConsentingDevice, enqueueModelResponse, findPrompt } from "../support/assistant";
import { registerCleanup } from "../support/cleanup";
import { attachClient, createSecondDevice, PASSWORD } from "../support/test-client";
import { setUpServer } from "../support/test-server";
import { waitUntil } from "../support/wait-until";

const server = setUpServer();

function listThreads({ client }) {
	return client.queryClient.fetchQuery(getThreadsQuery(client));
}

/** Reads from the server, past the cache. */
async function listSavedTexts({ client }, threadId) {
	return (await getThreadMessagesQuery(client, threadId).queryFn()).map(({ content }) => content);
}

/** Resolves to the new thread's id, once the reply and the summary are saved. */
async function completeExchange(device, question, reply = "Noted") {
	const threadId = createId();
	await enqueueModelResponse(server, { text: reply });
	await askQuestion(device.client, threadId, question);
	await waitForSummary(device, threadId);
	return threadId;
}

function waitForSummary(device, id) {
	return waitUntil(async () => expect((await listThreads(device))[0]).toMatchObject({ id, summarizedCount: 2 }));
}

function waitForPendingReply({ client }, threadId, expected) {
	return waitUntil(() => expect(client.stores.assistant.pendingReplies.get(threadId)).toMatchObject(expected));
}

describe("encryption", () => {
	it("leaves no plaintext in the database, the server's log or the device's storage", async () => {
		const device = await createConsentingDevice(server);
		const threadId = await completeExchange(device, "Marzipan question", "Marzipan reply");
		device.client.stores.assistant.drafts.set(threadId, "Marzipan draft");
		await device.client.stores.persister.saveAllStores();

		const database = { query: (sql) => server.callMethod("context.database.query", sql) };
		const databaseDump = await dumpDatabase({ context: { database } });
		expect(databaseDump).toContain(threadId);
		expect(databaseDump).not.toContain("Marzipan");
		expect(await server.callMethod("logLines.join", "")).not.toContain("Marzipan");
		expect(JSON.stringify([device.storedEntries, device.keychainEntries])).not.toContain("Marzipan");
	});

	it("keeps the history across sign-out", async () => {
		const device = await createConsentingDevice(server);
		const threadId = await completeExchange(device, "I keep bees");
		const identifier = device.client.stores.currentUser.get().email;
		await signOut(device.client);
		attachClient(device, await signIn(device.services, { identifier, password: PASSWORD }));
		expect(await listSavedTexts(device, threadId)).toEqual(["I keep bees", "Noted"]);
	});

	it("creates no key when the keychain is unreadable", async () => {
		const device = await createConsentingDevice(server);
		jest.spyOn(device.services.secureStorage, "getItem").mockRejectedValue(new Error("Keychain locked"));
		await expect(listThreads(device)).rejects.toThrow("Keychain locked");
		expect(Object.keys(device.keychainEntries).join()).not.toContain("assistantKey");
	});
});

describe("a second phone", () => {
	async function createTwoPhones() {
		const first = await createConsentingDevice(server);
		const threadId = await completeExchange(first, "I keep bees");
		return { first, second: await createSecondDevice(server, first), threadId };
	}

	it("is locked at first", async () => {
		const { second } = await createTwoPhones();
		await expect(listThreads(second)).rejects.toMatchObject({ code: "assistant_key_mismatch" });
	});

	it("reads the history after the recovery code is entered", async () => {
		const { first, second, threadId } = await createTwoPhones();
		const recoveryCode = formatRecoveryCode((await fetchAssistantKey(first.client)).encodedKey);
		await restoreAssistantKey(second.client, recoveryCodeSchema.parse(recoveryCode));
		expect(await listSavedTexts(second, threadId)).toEqual(["I keep bees", "Noted"]);
	});

	it("refuses another key", async () => {
		const { second } = await createTwoPhones();
		const restoration = restoreAssistantKey(second.client, await generateEncodedKey());
		await expect(restoration).rejects.toMatchObject({ code: "assistant_key_mismatch" });
	});

	it("locks the first phone by starting over", async () => {
		const { first, second } = await createTwoPhones();
		await resetAssistantKey(second.client);
		await waitUntil(() => expect(listThreads(first)).rejects.toMatchObject({ code: "assistant_key_mismatch" }));
	});
});

describe("memory", () => {
	it("carries another topic's summary", async () => {
		const device = await createConsentingDevice(server);
		await completeExchange(device, "I keep bees");
		await completeExchange(device, "Name a hobby");
		expect(await findPrompt(server, "Name a hobby")).toContain("I keep bees");
	});

	it("omits a deleted topic", async () => {
		const device = await createConsentingDevice(server);
		await deleteThread(device.client, await completeExchange(device, "I keep bees"));
		await completeExchange(device, "Name a hobby");
		expect(await findPrompt(server, "Name a hobby")).not.toContain("I keep bees");
	});
});

describe("a reply", () => {
	async function startUnfinishedReply() {
		const device = await createConsentingDevice(server);
		const threadId = createId();
		await enqueueModelResponse(server, { text: "First part", fault: "stall_after_text" });
		await askQuestion(device.client, threadId, "Lisbon trip");
		await waitForPendingReply(device, threadId, { text: "First part" });
		return { device, threadId };
	}

	it("is saved to its own thread, as far as it came, when stopped after another thread was used", async () => {
		const { device, threadId } = await startUnfinishedReply();
		await completeExchange(device, "Recipes");
		stopReply(device.client, threadId);
		await waitForSummary(device, threadId);
		expect(await listSavedTexts(device, threadId)).toEqual(["Lisbon trip", "First part"]);
	});

	it("fails with network_error when the connection drops", async () => {
		const { device, threadId } = await startUnfinishedReply();
		device.setOnline(false);
		await waitForPendingReply(device, threadId, { errorCode: "network_error" });
	});

	it("keeps its text for a retry when only the save fails", async () => {
		const { device, threadId } = await startUnfinishedReply();
		stopReply(device.client, threadId);
		device.setOnline(false);
		await waitForPendingReply(device, threadId, { errorCode: "network_error" });
		device.setOnline(true);
		await generateReply(device.client, threadId, device.client.stores.assistant.pendingReplies.get(threadId));
		await waitForSummary(device, threadId);
		expect(await listSavedTexts(device, threadId)).toEqual(["Lisbon trip", "First part"]);
	});

	it("streams after the access token has expired", async () => {
		const { client } = await createConsentingDevice(server);
		registerCleanup(() => server.callMethod("clock.reset"));
		await server.callMethod("clock.advanceSeconds", 3_600);
		await enqueueModelResponse(server, { text: "Hello" });
		const request = { turns: [{ role: "user", content: "Hi" }] };
		expect(await requestReply(client, request, new AbortController().signal, () => {})).toBe("Hello");
	});
});
