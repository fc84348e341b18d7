import { signIn } from "@/src/actions/auth";
import { saveDraft, sendTextMessage } from "@/src/actions/messages";
import { restoreSession, sendPendingRevocations, signOut } from "@/src/actions/session";
import { createPublicApi } from "@/src/api/http-client";
import { readCredentials } from "@/src/stores/credentials";
import {
	attachClient,
	createDirectChat,
	createSignedInDevice,
	PASSWORD,
	relaunchApp,
	sendTexts,
	waitForCachedBodies,
} from "../support/test-client";
import { setUpServer } from "../support/test-server";
import { waitUntil } from "../support/wait-until";

const server = setUpServer();

describe("token refresh", () => {
	it("serves five requests and the socket with one refresh", async () => {
		const ana = await createSignedInDevice(server);
		const saveSecret = jest.spyOn(ana.services.secureStorage, "setItem");
		await server.callMethod("clock.advanceSeconds", 901);
		ana.client.socket.disconnect().connect();
		await Promise.all([1, 2, 3, 4, 5].map(() => ana.client.api.get("/users/me")));
		await waitUntil(() => expect(ana.client.socket.connected).toBe(true));
		expect(saveSecret).toHaveBeenCalledTimes(1);
	});

	it("keeps the user signed in when a refresh response was lost", async () => {
		const ana = await createSignedInDevice(server, "Ana");
		await createPublicApi(server.url).post("/auth/refresh", await readCredentials(ana.services.secureStorage));
		await server.callMethod("clock.advanceSeconds", 901);
		expect((await ana.client.api.get("/users/me")).data.displayName).toBe("Ana");
	});
});

describe("restoring a session", () => {
	it("opens chats and drafts offline", async () => {
		const { ana, conversationId } = await createDirectChat(server);
		await sendTextMessage(ana.client, conversationId, "Gate code 4471");
		await waitForCachedBodies(ana, conversationId, ["Gate code 4471"]);
		saveDraft(ana.client, conversationId, "And the alarm is");
		await ana.client.stores.persister.saveAllStores();
		ana.setOnline(false);
		await relaunchApp(ana);
		await waitForCachedBodies(ana, conversationId, ["Gate code 4471"]);
		expect(ana.client.stores.drafts.get(conversationId)).toBe("And the alarm is");
	});

	it("erases nothing when the keychain fails", async () => {
		const ana = await createSignedInDevice(server);
		const { userId } = ana.client;
		await ana.client.stop();
		const failingRead = jest
			.spyOn(ana.services.secureStorage, "getItem")
			.mockRejectedValue(new Error("Keychain locked"));
		await expect(restoreSession(ana.services)).rejects.toThrow("Keychain locked");
		failingRead.mockRestore();
		await relaunchApp(ana);
		expect(ana.client.userId).toBe(userId);
	});

	it("ignores keychain items left by an earlier installation", async () => {
		const ana = await createSignedInDevice(server);
		await ana.client.stop();
		await ana.services.storage.multiRemove(Object.keys(ana.storedEntries));
		expect(await restoreSession(ana.services)).toBeUndefined();
	});
});

describe("ending a session", () => {
	it("erases the stores and the keychain", async () => {
		const { ana, conversationId } = await createDirectChat(server);
		await sendTextMessage(ana.client, conversationId, "Hi");
		await signOut(ana.client);
		await waitUntil(() => expect([ana.storedEntries, ana.keychainEntries]).toEqual([{}, {}]));
	});

	it("revokes an offline sign-out once the network returns", async () => {
		const ana = await createSignedInDevice(server);
		const credentials = await readCredentials(ana.services.secureStorage);
		ana.setOnline(false);
		await signOut(ana.client);
		ana.setOnline(true);
		await sendPendingRevocations(ana.services);
		await expect(createPublicApi(server.url).post("/auth/refresh", credentials)).rejects.toMatchObject({
			code: "session_revoked",
		});
	});

	it("never sends one user's outbox as the next user", async () => {
		const { ana, ben, conversationId } = await createDirectChat(server);
		ana.setOnline(false);
		await sendTextMessage(ana.client, conversationId, "Written by Ana");
		await signOut(ana.client);
		ana.setOnline(true);
		attachClient(
			ana,
			await signIn(ana.services, { identifier: ben.client.stores.currentUser.get().email, password: PASSWORD }),
		);
		await sendTexts(ben, conversationId, ["Written by Ben"]);
		await waitForCachedBodies(ana, conversationId, ["Written by Ben"]);
		expect(ana.client.stores.outbox.getAll()).toEqual([]);
	});

	it("erases a device whose session the server revoked", async () => {
		const ana = await createSignedInDevice(server);
		await createPublicApi(server.url).post("/auth/signout", await readCredentials(ana.services.secureStorage));
		await waitUntil(() => expect(ana.client.stores.sessionEndReason.get()).toBe("revoked"));
		expect(ana.storedEntries).toEqual({});
	});
});
