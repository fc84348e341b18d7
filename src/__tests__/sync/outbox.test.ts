import { startInMemoryChatServer } from "@/dev/services/in-memory-chat-server";
import { retryUnsentMessage, sendTextMessage } from "@/src/actions/messages";
import { startSession } from "@/src/actions/session";
import { sendRequest } from "@/src/api/socket";
import { getRetryDelayMs } from "@/src/sync/outbox";
import { createId } from "@/src/utils/ids";
import { registerCleanup } from "../support/cleanup";
import { attachClient, relaunchApp } from "../support/test-client";
import { createTestDevice } from "../support/test-device";
import { waitUntil } from "../support/wait-until";

const CHOIR_ID = createId();
const DIRECT_ID = createId();
const SERVER_ERROR = { code: "internal_error", message: "internal server error" };

let server;
let device;

beforeEach(async () => {
	const user = { id: createId() };
	server = await startInMemoryChatServer(user.id);
	registerCleanup(server.stop);
	device = await createTestDevice(server);
	attachClient(device, await startSession(device.services, { user, accessToken: "access", refreshToken: "refresh" }));
	await waitUntil(() => expect(device.client.socket.connected).toBe(true));
});

const listOutboxItems = () => device.client.stores.outbox.getAll();
const listStoredBodies = () => server.messages.map((message) => message.body);

describe("outbox", () => {
	it("backs off 2, 4, 8 … 60 seconds", () => {
		expect([1, 2, 3, 4, 5, 6, 9].map(getRetryDelayMs)).toEqual([2000, 4000, 8000, 16_000, 32_000, 60_000, 60_000]);
	});

	it("sends messages queued offline in order, after a force-quit", async () => {
		device.setOnline(false);
		for (const body of ["one", "two", "three"]) await sendTextMessage(device.client, DIRECT_ID, body);
		await relaunchApp(device);
		device.setOnline(true);
		await waitUntil(() => expect(listStoredBodies()).toEqual(["one", "two", "three"]));
	});

	it("counts no attempt while offline", async () => {
		device.setOnline(false);
		await sendTextMessage(device.client, DIRECT_ID, "hello");
		await relaunchApp(device);
		await waitUntil(() => expect(device.client.stores.connectionStatus.get()).toBe("offline"));
		expect(listOutboxItems()).toMatchObject([{ status: "pending", attempts: 0 }]);
	});

	it.each(["loseAck", "disconnect", SERVER_ERROR])("delivers one copy after the fault %j", async (fault) => {
		server.chooseFault = () => (server.sendAttempts.length === 1 ? fault : undefined);
		await sendTextMessage(device.client, DIRECT_ID, "Train at 6");
		await waitUntil(() => expect(listOutboxItems()).toEqual([]));
		expect([server.sendAttempts.length, listStoredBodies()]).toEqual([2, ["Train at 6"]]);
	});

	it("is the only queue: the socket does not keep a request that follows a missed heartbeat", async () => {
		const nowSpy = jest.spyOn(Date, "now").mockReturnValue(Date.now() + 3_600_000);
		const payload = { conversationId: DIRECT_ID, clientId: createId(), kind: "text", body: "hello" };
		const request = sendRequest(device.client.socket, "message:send", payload);
		nowSpy.mockRestore();
		await expect(request).rejects.toMatchObject({ code: "network_error" });
	});

	it("holds later messages of a conversation behind a retry, but not other conversations", async () => {
		server.chooseFault = ({ body }) => (body === "first" ? SERVER_ERROR : undefined);
		await sendTextMessage(device.client, CHOIR_ID, "first");
		await sendTextMessage(device.client, CHOIR_ID, "second");
		await sendTextMessage(device.client, DIRECT_ID, "Hi");
		await waitUntil(() => expect(listStoredBodies()).toEqual(["Hi"]));
	});

	it("fails a permanent refusal at once, with its reason", async () => {
		server.chooseFault = () => ({ code: "not_member", message: "user is not a member" });
		await sendTextMessage(device.client, CHOIR_ID, "Rehearsal at 7");
		await waitUntil(() =>
			expect(listOutboxItems()).toMatchObject([{ status: "failed", attempts: 1, errorCode: "not_member" }]),
		);
	});

	it("fails a message at its tenth attempt", async () => {
		server.chooseFault = () => SERVER_ERROR;
		await sendTextMessage(device.client, DIRECT_ID, "hello");
		for (let attempts = 1; attempts < 10; attempts++) {
			await waitUntil(() => expect(listOutboxItems()).toMatchObject([{ status: "pending", attempts }]));
			// A reconnection skips the backoff.
			device.setOnline(true);
		}
		await waitUntil(() => expect(listOutboxItems()).toMatchObject([{ status: "failed", attempts: 10 }]));
	});

	it("sends a failed message on manual retry", async () => {
		server.chooseFault = () =>
			server.sendAttempts.length === 1 ? { code: "forbidden", message: "forbidden" } : undefined;
		await sendTextMessage(device.client, DIRECT_ID, "hello");
		await waitUntil(() => expect(listOutboxItems()).toMatchObject([{ status: "failed" }]));
		retryUnsentMessage(device.client, listOutboxItems()[0].clientId);
		await waitUntil(() => expect(listStoredBodies()).toEqual(["hello"]));
	});

	it("counts no attempt for a rate limit", async () => {
		server.chooseFault = () => ({ code: "rate_limited", message: "rate limited", retryAfter: 0.01 });
		await sendTextMessage(device.client, DIRECT_ID, "hello");
		await waitUntil(() => expect(server.sendAttempts.length).toBeGreaterThan(10));
		expect(listOutboxItems()).toMatchObject([{ status: "pending", attempts: 0 }]);
	});

	it("neither queues nor sends a message that cannot be saved", async () => {
		jest.spyOn(device.services.storage, "setItem").mockRejectedValue(new Error("Disk full"));
		await expect(sendTextMessage(device.client, DIRECT_ID, "hello")).rejects.toThrow("Disk full");
		expect([listOutboxItems(), server.sendAttempts]).toEqual([[], []]);
	});
});
