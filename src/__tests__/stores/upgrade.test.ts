import release from "@/dev/releases/0.1.0/device.json";
import { SEED_ASSISTANT_KEY } from "@/dev/server/seed/assistant-key";
import { restoreSession } from "@/src/actions/session";
import { listTasks } from "@/src/actions/tasks";
import { decryptThread } from "@/src/utils/assistant-cipher";
import { importKey } from "@/src/utils/cipher";
import { attachClient, listCachedMessages } from "../support/test-client";
import { createTestDevice } from "../support/test-device";

describe("an offline phone that last ran 0.1.0", () => {
	let device;

	beforeEach(async () => {
		// The device's proxy never forwards to this address.
		device = await createTestDevice({ url: "http://127.0.0.1:1" });
		device.setOnline(false);
		Object.assign(device.storedEntries, release.storedEntries);
		Object.assign(device.keychainEntries, release.keychainEntries);
		attachClient(device, await restoreSession(device.services));
	});

	it("keeps its chat list", () => {
		expect(device.client.stores.conversations.getAll()).toHaveLength(8);
	});

	it("keeps its cached messages", async () => {
		const messages = await listCachedMessages(device, release.conversationId);
		expect([messages.length, messages.at(-1).body]).toEqual([12, "See you at the pier"]);
	});

	it("keeps its unsent message", () => {
		expect(device.client.stores.outbox.getAll()).toMatchObject([{ payload: { body: "Running late" } }]);
	});

	it("keeps its draft", () => {
		expect(device.client.stores.drafts.get(release.conversationId)).toBe("Bring the");
	});

	it("keeps its unsynced task", () => {
		expect(listTasks(device.client).map(({ title }) => title)).toContain("Buy sunscreen");
	});
});

it("decrypts a Juno topic that 0.1.0 encrypted", async () => {
	const thread = await decryptThread(await importKey(SEED_ASSISTANT_KEY.encodedKey), release.assistantThread);
	expect(thread.topic).toBe("Lighthouse trip");
});
