import { Redis } from "ioredis";
import { afterAll, describe, expect, it, onTestFinished, vi } from "vitest";
import { startRedis } from "../../../dev/server/deployment/data-servers";
import { startDevServer } from "../../../dev/server/dev-server";
import { registerJobHandler } from "../../src/core/job-queue";
import { listTimedOutUserIds } from "../../src/media-rooms/membership";
import { findOnlineUserIds } from "../../src/presence/presence";
import { publishFeed, startCall } from "../support/calls";
import { createConnectedUser, sendText } from "../support/chats";
import { removeMember } from "../support/groups";
import { createHttpClient } from "../support/http-client";
import { connectSocket } from "../support/socket-client";
import { setUpServer } from "../support/test-server";

const redis = await startRedis();
afterAll(redis.stop);
const firstServer = await setUpServer({ REDIS_URL: redis.url, RATE_LIMIT_MULTIPLIER: "1" });

function startPeerServer() {
	const { DATABASE_URL, MEDIA_DIRECTORY, REDIS_URL } = firstServer.context.config;
	const sharedEnvironment = { ...firstServer.fakes.janus.environment, DATABASE_URL, MEDIA_DIRECTORY, REDIS_URL };
	return startDevServer({ ...sharedEnvironment, PORT: "0", LOG_LEVEL: "silent", SHUTDOWN_TIMEOUT_MS: "20000" });
}

const secondServer = await startPeerServer();
afterAll(secondServer.stop);

/** Ana is on the first server and Ben on `benServer`. */
async function createSplitChat(type = "direct", benServer = secondServer) {
	const [ana, ben] = await Promise.all([createConnectedUser(firstServer), createConnectedUser(benServer)]);
	const title = type === "direct" ? undefined : "Book club";
	const { body } = await ana.api.post("/conversations", { type, title, memberIds: [ben.id] });
	return { ana, ben, conversationId: body.id };
}

function waitForText(user) {
	return user.waitForEvent("message:new", ({ kind }) => kind === "text");
}

describe("between two processes", () => {
	it("a message arrives", async () => {
		const { ana, ben, conversationId } = await createSplitChat();
		await sendText(ana, conversationId, "Hello");
		expect((await waitForText(ben)).body).toBe("Hello");
	});

	it("a removed member gets no later message", async () => {
		const { ana, ben, conversationId } = await createSplitChat("group");
		await removeMember(ana, conversationId, ben);
		await sendText(ana, conversationId, "Secret");
		// This request follows the message through Redis.
		await findOnlineUserIds(firstServer.context, [ben.id]);
		expect(JSON.stringify(await ben.listEvents("message:new"))).not.toContain("Secret");
	});

	it("a sign-out closes the device's socket", async () => {
		const ben = await createConnectedUser(secondServer);
		await createHttpClient(firstServer).post("/auth/signout", { refreshToken: ben.refreshToken });
		await expect.poll(() => ben.socket.connected).toBe(false);
	});

	it("a connected user is online", async () => {
		const { ana, ben, conversationId } = await createSplitChat();
		await sendText(ben, conversationId, "Hello");
		expect((await ana.api.get("/presences")).body.presences).toMatchObject([{ userId: ben.id, online: true }]);
	});

	it("the users of a process that stops go offline", async () => {
		const thirdServer = await startPeerServer();
		const { ana, ben, conversationId } = await createSplitChat("direct", thirdServer);
		await sendText(ben, conversationId, "Hello");
		await thirdServer.stop();
		expect((await ana.waitForEvent("presence", ({ online }) => !online)).userId).toBe(ben.id);
	});

	it("a rate limit is shared", async () => {
		await firstServer.context.rateLimiter.consumePoints("ringsPerUser", "user", 40);
		const result = secondServer.context.rateLimiter.consumePoints("ringsPerUser", "user");
		await expect(result).rejects.toMatchObject({ code: "rate_limited" });
	});

	it("a job runs once", async () => {
		let runCount = 0;
		for (const { context } of [firstServer, secondServer])
			await registerJobHandler(context, "test-job", async () => void runCount++);
		const { jobQueue } = firstServer.context;
		const jobId = await jobQueue.send("test-job", {});
		await expect.poll(() => jobQueue.getJobById("test-job", jobId)).toMatchObject({ state: "completed" });
		expect(runCount).toBe(1);
	});

	it("Redis stores only rate limit counters", async () => {
		const { ana, conversationId } = await createSplitChat();
		await sendText(ana, conversationId, "Hello");
		const client = new Redis(redis.url);
		onTestFinished(() => client.disconnect());
		expect((await client.keys("*")).filter((key) => !/^\w+Per(User|Address):[\w-]{43}$/.test(key))).toEqual([]);
	});
});

describe("a call between two processes", () => {
	async function createSplitCall() {
		const { ana, ben, conversationId } = await createSplitChat();
		const { id: callId } = await startCall(ana, conversationId);
		await ben.waitForEvent("call:update");
		await ben.api.post(`/calls/${callId}/join`);
		await publishFeed(ana, callId);
		return { ana, ben, callId, benFeedId: await publishFeed(ben, callId) };
	}

	it("announces a feed to the other participant", async () => {
		const { ana, ben, benFeedId } = await createSplitCall();
		const event = await ana.waitForEvent("room:participant", ({ participant }) => participant.feedId === benFeedId);
		expect(event.participant.user.id).toBe(ben.id);
	});

	it("does not time out the participant on the other process", async () => {
		const { callId } = await createSplitCall();
		await listTimedOutUserIds(firstServer.context, callId);
		firstServer.clock.advanceSeconds(31);
		expect(await listTimedOutUserIds(firstServer.context, callId)).toEqual([]);
	});

	it("times out nobody while Redis is down", async () => {
		const { callId } = await createSplitCall();
		await killRedisUntilTestEnd();
		await listTimedOutUserIds(firstServer.context, callId);
		firstServer.clock.advanceSeconds(31);
		expect(await listTimedOutUserIds(firstServer.context, callId)).toEqual([]);
	});
});

/** Afterwards, waits for both processes to recover, so that neither closes the next test's sockets. */
async function killRedisUntilTestEnd() {
	const users = await Promise.all([createConnectedUser(firstServer), createConnectedUser(secondServer)]);
	await redis.kill();
	onTestFinished(async () => {
		await redis.start();
		await vi.waitUntil(() => users.every(({ socket }) => socket.disconnected), { timeout: 20_000 });
	});
}

describe("while Redis is down", () => {
	it("a member who is removed on another process gets no later message", async () => {
		const { ana, ben, conversationId } = await createSplitChat("group");
		const anaSecondSocket = await connectSocket(secondServer, ana);
		await killRedisUntilTestEnd();
		await removeMember(ana, conversationId, ben);
		await sendText(anaSecondSocket, conversationId, "Secret");
		expect(JSON.stringify(await ben.listEvents("message:new"))).not.toContain("Secret");
	});

	it("only the process's own users count as online", async () => {
		const { ana, ben } = await createSplitChat();
		await killRedisUntilTestEnd();
		expect(await findOnlineUserIds(firstServer.context, [ana.id, ben.id])).toEqual(new Set([ana.id]));
	});

	it("each process still applies rate limits", async () => {
		await killRedisUntilTestEnd();
		const result = firstServer.context.rateLimiter.consumePoints("ringsPerUser", "other user", 41);
		await expect(result).rejects.toMatchObject({ code: "rate_limited" });
	});
});
