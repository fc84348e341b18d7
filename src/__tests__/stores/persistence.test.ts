import { range } from "es-toolkit";
import { createStore } from "tinybase/store";
import { createFakeStorage } from "@/dev/services/fake-storage";
import { createEncryptedStorage } from "@/src/stores/encrypted-storage";
import { openMessageCache } from "@/src/stores/message-cache";
import { createPersister } from "@/src/stores/persister";
import { createRecordTable } from "@/src/stores/records";
import { generateEncodedKey, importKey } from "@/src/utils/cipher";
import { registerCleanup } from "../support/cleanup";

let entries;
let rawStorage;
let storage;

beforeEach(async () => {
	entries = {};
	rawStorage = createFakeStorage(entries);
	storage = createEncryptedStorage(rawStorage, await importKey(await generateEncodedKey()));
});

function openPersister() {
	const persister = createPersister(storage);
	registerCleanup(persister.close);
	return persister;
}

async function saveValues(values, options = {}) {
	const { store, save } = await openPersister().openStore("account", options);
	store.setValues(values);
	await save();
}

describe("encrypted storage", () => {
	it("writes no plaintext", async () => {
		await storage.writeText("outbox", "Gate code 4471");
		const { firstChunk } = JSON.parse(entries["tern/store/outbox"]);
		expect(Buffer.from(firstChunk, "base64").toString()).not.toContain("Gate code");
	});

	it("reads back text larger than one storage value", async () => {
		const text = "語".repeat(1_000_000);
		await storage.writeText("outbox", text);
		expect((await storage.readText("outbox")) === text).toBe(true);
	});

	it("keeps the old text when a write is interrupted", async () => {
		await storage.writeText("outbox", "a".repeat(1_000_000));
		const { setItem } = rawStorage;
		jest.spyOn(rawStorage, "setItem").mockImplementationOnce(setItem).mockRejectedValue(new Error("Disk full"));
		await expect(storage.writeText("outbox", "b".repeat(1_000_000))).rejects.toThrow("Disk full");
		expect((await storage.readText("outbox")) === "a".repeat(1_000_000)).toBe(true);
	});

	it("removes the chunks of replaced text", async () => {
		await storage.writeText("outbox", "a".repeat(1_000_000));
		await storage.writeText("outbox", "b");
		expect(Object.keys(entries)).toEqual(["tern/store/outbox"]);
	});
});

describe("persister", () => {
	it("refuses an unreadable store and keeps its bytes", async () => {
		entries["tern/store/outbox"] = "corrupt";
		const persister = openPersister();
		await expect(persister.openStore("outbox")).rejects.toThrow();
		await persister.saveAllStores();
		expect(entries).toEqual({ "tern/store/outbox": "corrupt" });
	});

	it("applies only the migrations that a store has not had", async () => {
		const appendStep =
			(step) =>
			([tables, values]) => [tables, { steps: values.steps + step }];
		await saveValues({ steps: "" }, { migrations: [appendStep("A")] });
		const { store } = await openPersister().openStore("account", { migrations: ["A", "B", "C"].map(appendStep) });
		expect(store.getValues()).toEqual({ steps: "BC" });
	});

	it("refuses a store from a newer release", async () => {
		await saveValues({ theme: "dark" }, { migrations: [(content) => content] });
		await expect(openPersister().openStore("account")).rejects.toThrow("schemaVersion=2");
	});
});

describe("message cache", () => {
	const createIndex = () => createRecordTable(createStore(), "shardIndex");

	it("saves the newest 200 of 20,000 messages", async () => {
		const [persister, index] = [openPersister(), createIndex()];
		const shard = await (await openMessageCache(persister, index)).openShard("allotment");
		shard.messages.runTransaction(() => {
			shard.cursor.set({ lastSeenId: 20_000, oldestCachedSequence: 0, cacheVersion: 0 });
			for (const sequence of range(1, 20_001)) shard.messages.set(`m${sequence}`, { id: `m${sequence}`, sequence });
		});
		await persister.saveAllStores();

		const reloadedShard = await (await openMessageCache(openPersister(), index)).openShard("allotment");
		expect(reloadedShard.messages.getAll()).toHaveLength(200);
		expect(reloadedShard.cursor.get().oldestCachedSequence).toBe(19_801);
	});

	it("evicts the least recently used shard that is not on screen", async () => {
		const cache = await openMessageCache(openPersister(), createIndex());
		cache.retainShard("c0");
		for (const index of range(102)) await cache.openShard(`c${index}`);
		expect(["c0", "c1", "c2"].filter((id) => cache.index.get(id))).toEqual(["c0", "c2"]);
	});
});
