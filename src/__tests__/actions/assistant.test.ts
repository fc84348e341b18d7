import { dumpDatabase } from "@/server/tests/support/database-dump";
import { updateAccount } from "@/src/actions/account";
import { saveProposalDecision } from "@/src/actions/assistant-proposals";
import { resetAssistantKey, restoreAssistantKey } from "@/src/actions/assistant-recovery";
import { askQuestion, generateReply, stopReply } from "@/src/actions/assistant-replies";
import { requestReply } from "@/src/actions/assistant-requests";
import { readAloud } from "@/src/actions/assistant-speech";
import { createThread, deleteThread, saveThreadMessage } from "@/src/actions/assistant-threads";
import { signIn } from "@/src/actions/auth";
import { signOut } from "@/src/actions/session";
import { ASSISTANT_QUERY_KEY, fetchAssistantKey, fetchThreadMessages, fetchThreads } from "@/src/api/assistant-queries";
import { loadThreadMessages, syncThreads } from "@/src/sync/assistant-history";
import { generateEncodedKey } from "@/src/utils/cipher";
import { createId } from "@/src/utils/ids";
import { formatRecoveryCode, recoveryCodeSchema } from "@/src/utils/recovery-code";
import { askWithLostResponse, createConsentingDevice, enqueueModelResponse, findPrompt } from "../support/assistant";
import { registerCleanup } from "../support/cleanup";
import { attachClient, createSecondDevice, PASSWORD, relaunchApp } from "../support/test-client";
import { setUpServer } from "../support/test-server";
import { waitUntil } from "../support/wait-until";

const server = setUpServer();

function listThreads({ client }) {
	return fetchThreads(client);
}

/** Reads from the server, past the device's copy. */
async function listSavedTexts({ client }, threadId) {
	return (await fetchThreadMessages(client, threadId)).map(({ content }) => content);
}

function getHistory({ client }) {
	return client.stores.assistant.history;
}

function listStoredTexts(device, threadId) {
	return getHistory(device)
		.messages.get(threadId)
		?.map(({ content }) => content);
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

describe("the device's copy", () => {
	/** Resolves to the thread's id. The model is not asked. */
	async function saveQuestion({ client }, content) {
		const threadId = createId();
		await createThread(client, threadId, { id: createId(), role: "user", content });
		return threadId;
	}

	async function relaunchOffline(device) {
		await device.client.stores.persister.saveAllStores();
		device.setOnline(false);
		await relaunchApp(device);
	}

	async function createUnlockedDevice(firstDevice) {
		const device = await createSecondDevice(server, firstDevice);
		await restoreAssistantKey(device.client, (await fetchAssistantKey(firstDevice.client)).encodedKey);
		await syncThreads(device.client, "recent");
		return device;
	}

	it("keeps the 20 newest topics across a launch", async () => {
		const device = await createConsentingDevice(server);
		const threadIds = [];
		for (let count = 0; count < 21; count += 1) threadIds.push(await saveQuestion(device, "Hello"));
		await relaunchOffline(device);
		expect(threadIds.filter((id) => !getHistory(device).threads.get(id))).toEqual([threadIds[0]]);
	});

	it("keeps only the end of a long topic across a launch", async () => {
		const device = await createConsentingDevice(server);
		const threadId = await saveQuestion(device, "1".repeat(15_000));
		for (const digit of "23")
			await saveThreadMessage(device.client, threadId, { id: createId(), role: "user", content: digit.repeat(15_000) });
		await relaunchOffline(device);
		expect(listStoredTexts(device, threadId).map((text) => text[0])).toEqual(["2", "3"]);
	});

	it("gains a topic from another phone without opening it", async () => {
		const phone = await createConsentingDevice(server);
		const tablet = await createUnlockedDevice(phone);
		const threadId = await completeExchange(phone, "I keep bees");
		await waitUntil(() => expect(listStoredTexts(tablet, threadId)).toEqual(["I keep bees", "Noted"]));
	});

	it("loses a topic that another phone deleted while it was offline", async () => {
		const phone = await createConsentingDevice(server);
		const tablet = await createUnlockedDevice(phone);
		const threadId = await saveQuestion(tablet, "I keep bees");
		await relaunchOffline(tablet);
		await deleteThread(phone.client, threadId);
		tablet.setOnline(true);
		await waitUntil(() => expect(listStoredTexts(tablet, threadId)).toBeUndefined());
	});

	it("is erased when another phone starts over", async () => {
		const phone = await createConsentingDevice(server);
		const threadId = await completeExchange(phone, "I keep bees");
		await resetAssistantKey((await createSecondDevice(server, phone)).client);
		await waitUntil(() => expect(listStoredTexts(phone, threadId)).toBeUndefined());
	});

	it("uploads a decision that was made offline", async () => {
		const device = await createConsentingDevice(server);
		const threadId = await saveQuestion(device, "We're out of milk");
		const proposals = [{ id: "milk", kind: "task", title: "Buy milk", deadline: null }];
		await saveThreadMessage(device.client, threadId, { id: createId(), role: "assistant", content: "Here", proposals });
		device.setOnline(false);
		await saveProposalDecision(device.client, threadId, "milk", { type: "dismissed" });
		device.setOnline(true);
		await loadThreadMessages(device.client, threadId);
		expect((await fetchThreadMessages(device.client, threadId))[1].decisions).toEqual({ milk: { type: "dismissed" } });
	});
});

describe("a question whose response was lost", () => {
	async function listSavedQuestions({ client }, threadId) {
		const messages = await fetchThreadMessages(client, threadId);
		return messages.filter(({ role }) => role === "user").map(({ content }) => content);
	}

	it("is stored once when it is sent again", async () => {
		const device = await createConsentingDevice(server);
		const threadId = await completeExchange(device, "I keep bees");
		await askWithLostResponse(device, threadId, "How many?");
		await askQuestion(device.client, threadId, "How many?");
		expect(await listSavedQuestions(device, threadId)).toEqual(["I keep bees", "How many?"]);
	});

	it("starts one thread when it is sent again after a launch", async () => {
		const device = await createConsentingDevice(server);
		await askWithLostResponse(device, createId(), "I keep bees");
		await device.client.stores.persister.saveAllStores();
		await relaunchApp(device);
		const threadId = await askQuestion(device.client, createId(), "I keep bees");
		expect(await listThreads(device)).toMatchObject([{ id: threadId }]);
		expect(await listSavedQuestions(device, threadId)).toEqual(["I keep bees"]);
	});

	it("is not overwritten by a different question", async () => {
		const device = await createConsentingDevice(server);
		const threadId = createId();
		await askWithLostResponse(device, threadId, "I keep bees");
		await askQuestion(device.client, createId(), "Name a hobby");
		expect(await listSavedQuestions(device, threadId)).toEqual(["I keep bees"]);
	});

	it("can be asked a second time once it has a reply", async () => {
		const device = await createConsentingDevice(server);
		const threadId = await completeExchange(device, "I keep bees");
		await askWithLostResponse(device, threadId, "Go on");
		await device.client.queryClient.invalidateQueries({ queryKey: ASSISTANT_QUERY_KEY });
		await generateReply(device.client, threadId, { messageId: createId(), text: "" });
		await askQuestion(device.client, threadId, "Go on");
		expect(await listSavedQuestions(device, threadId)).toEqual(["I keep bees", "Go on", "Go on"]);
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

describe("speech", () => {
	it("is in the language chosen in Settings", async () => {
		const { client, services } = await createConsentingDevice(server);
		const speakText = jest.spyOn(services.speechSynthesis, "speakText").mockResolvedValue();
		registerCleanup(() => updateAccount(client, { languagePreference: "system" }));
		await updateAccount(client, { languagePreference: "es" });
		await readAloud(client, { id: createId(), role: "assistant", content: "Hola" });
		expect(speakText).toHaveBeenCalledWith("Hola", "es");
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
