import { createHmac } from "node:crypto";
import { describe, expect, it, onTestFinished } from "vitest";
import { createTemporaryDatabase, dropDatabase } from "../../../dev/server/databases";
import { startDevServer } from "../../../dev/server/dev-server";
import { startFakeJanus } from "../../../dev/server/fakes/fake-janus";
import { startTestServer } from "../../../dev/server/test-server";
import { createActiveCall, createRingingCall, listHistory, publishFeed, startCall } from "../support/calls";
import { createDirectChat } from "../support/chats";
import { connectSocket } from "../support/socket-client";
import { signInAgain } from "../support/users";

async function stopAfterTest(serverPromise) {
	const server = await serverPromise;
	onTestFinished(() => server.stop());
	return server;
}

async function startWithTwoInstances() {
	const instances = [await stopAfterTest(startFakeJanus()), await stopAfterTest(startFakeJanus())];
	const urls = instances.map(({ environment }) => environment.JANUS_URLS).join(", ");
	const server = await stopAfterTest(startTestServer({ ...instances[0].environment, JANUS_URLS: urls }));
	return { server, instances };
}

describe("several Janus instances", () => {
	it("puts a new room on the least loaded one", async () => {
		const { server, instances } = await startWithTwoInstances();
		await createRingingCall(server);
		const { ana, callId } = await createRingingCall(server);
		await publishFeed(ana, callId);
		expect(instances.map((instance) => instance.hasRoom(callId))).toEqual([false, true]);
	});

	it("moves a room off one that is down", async () => {
		const { server, instances } = await startWithTwoInstances();
		const { ana, callId } = await createRingingCall(server);
		instances[0].stop();
		expect((await ana.sendRequest("room:join", { roomId: callId })).error.code).toBe("sfu_unavailable");
		const feedId = await publishFeed(ana, callId);
		expect(instances[1].listFeedIds(callId)).toEqual([feedId]);
	});
});

describe("several server processes", () => {
	async function createSplitRoom() {
		const server = await stopAfterTest(startTestServer());
		const { DATABASE_URL, MEDIA_DIRECTORY } = server.context.config;
		const environment = { ...server.fakes.janus.environment, DATABASE_URL, MEDIA_DIRECTORY, LOG_LEVEL: "silent" };
		const secondServer = await stopAfterTest(startDevServer({ ...environment, PORT: "0" }));
		const call = await createActiveCall(server);
		const benFeedId = await publishFeed(await connectSocket(secondServer, call.ben), call.callId);
		return { ...call, server, benFeedId };
	}

	it("list a participant who is connected to another process", async () => {
		const { ana, callId, benFeedId } = await createSplitRoom();
		const { participants } = (await ana.sendRequest("room:join", { roomId: callId })).data;
		expect(participants.map(({ feedId }) => feedId)).toEqual([null, benFeedId]);
	});

	it("close a feed that another process opened", async () => {
		const { server, ben, callId } = await createSplitRoom();
		await (await signInAgain(server, ben)).api.post(`/calls/${callId}/join`);
		await expect.poll(() => server.fakes.janus.listFeedIds(callId)).toEqual([]);
	});
});

describe("a server restart", () => {
	it("keeps a call that its participants rejoin", async () => {
		const databaseUrl = await createTemporaryDatabase();
		onTestFinished(() => dropDatabase(databaseUrl));
		const janus = await stopAfterTest(startFakeJanus());
		const environment = { ...janus.environment, DATABASE_URL: databaseUrl, PORT: "0", LOG_LEVEL: "silent" };
		const firstServer = await startDevServer(environment);
		const { ana, callId } = await createActiveCall(firstServer);
		await publishFeed(ana, callId);
		await firstServer.stop();

		const server = await stopAfterTest(startDevServer(environment));
		const feedId = await publishFeed(await connectSocket(server, ana), callId);

		expect(janus.listFeedIds(callId)).toEqual([feedId]);
	});
});

describe("configuration", () => {
	it("refuses a call, and records none, without Janus", async () => {
		const server = await stopAfterTest(startTestServer({ JANUS_URLS: "" }));
		const { ana, ben, conversationId } = await createDirectChat(server);
		expect((await startCall(ana, conversationId)).error.code).toBe("feature_unavailable");
		expect(await listHistory(ben)).toEqual([]);
	});

	it("gives a participant a TURN credential that lasts 13 hours", async () => {
		const server = await stopAfterTest(startTestServer({ TURN_URLS: "turn:127.0.0.1:3478", TURN_SECRET: "secret" }));
		const { ana, conversationId } = await createDirectChat(server);
		const [{ username, credential }] = (await startCall(ana, conversationId)).roomAccess.iceServers;
		expect((Number.parseInt(username, 10) - Date.now() / 1000) / 3600).toBeCloseTo(13, 1);
		expect(credential).toBe(createHmac("sha1", "secret").update(username).digest("base64"));
	});
});
