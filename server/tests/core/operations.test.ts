import { once } from "node:events";
import { request as createRequest } from "node:http";
import { describe, expect, it, onTestFinished } from "vitest";
import { startDevServer } from "../../../dev/server/dev-server";
import { connectClient } from "../../src/core/database";
import { createDirectChat, sendText } from "../support/chats";
import { createHttpClient } from "../support/http-client";
import { setUpServer } from "../support/test-server";

const server = await setUpServer({ METRICS_PORT: "0" });

async function fetchMetrics() {
	return (await fetch(server.context.metrics.url)).text();
}

describe("metrics", () => {
	it("count socket events by name and result", async () => {
		const { ana, conversationId } = await createDirectChat(server);
		await ana.sendRequest("message:sync", { conversationId, lastSeenId: 0 });
		expect(await fetchMetrics()).toContain(
			'tern_socket_event_duration_seconds_count{event="message:sync",result="ok"} 1',
		);
	});

	it("name a request by its route pattern, without the id", async () => {
		const { ana, conversationId } = await createDirectChat(server);
		await ana.api.get(`/conversations/${conversationId}`);
		await expect.poll(fetchMetrics).toContain('{method="GET",route="/conversations/:id",status="200"} 1');
	});

	it("are not served on the public port", async () => {
		const { ana } = await createDirectChat(server);
		expect((await ana.api.get("/metrics")).status).toBe(404);
	});
});

describe("backpressure", () => {
	/** Sends about 1 MB to the user's socket. */
	function sendLargeEvent(user) {
		server.context.io.to(user.socket.id).emit("message:new", { body: "x".repeat(1_000_000) });
	}

	it("closes a socket whose client has stopped reading", async () => {
		const { ben } = await createDirectChat(server);
		ben.socket.io.engine.transport.ws.pause();
		await expect
			.poll(() => {
				sendLargeEvent(ben);
				return fetchMetrics();
			})
			.toContain("tern_slow_sockets_closed_total 1");
		expect(server.context.io.sockets.sockets.has(ben.socket.id)).toBe(false);
	});

	it("keeps a socket whose client reads more than the buffer holds", async () => {
		const { ben } = await createDirectChat(server);
		for (let index = 0; index < 20; index += 1) {
			sendLargeEvent(ben);
			await ben.listEvents("message:new");
		}
		expect(await ben.listEvents("message:new")).toHaveLength(20);
	});
});

describe("shutdown", () => {
	async function startSecondServer(SHUTDOWN_TIMEOUT_MS = "30000") {
		const { DATABASE_URL, MEDIA_DIRECTORY } = server.context.config;
		return startDevServer({ DATABASE_URL, MEDIA_DIRECTORY, SHUTDOWN_TIMEOUT_MS, PORT: "0", LOG_LEVEL: "silent" });
	}

	/** Starts to stop a server while one of its sends waits for a row lock. */
	async function stopDuringSend() {
		const secondServer = await startSecondServer();
		const { ana, conversationId } = await createDirectChat(secondServer);
		const lockClient = await connectClient(server.context.config.DATABASE_URL);
		await lockClient.query("BEGIN");
		await lockClient.query("SELECT FROM conversations WHERE id = $1 FOR UPDATE", [conversationId]);
		const pendingSend = sendText(ana, conversationId, "Hello");
		await ana.listEvents("message:new");
		const pendingStop = secondServer.stop();
		onTestFinished(() =>
			lockClient
				.end()
				.then(() => pendingSend)
				.then(() => pendingStop),
		);
		return { secondServer, pendingSend, releaseLock: () => lockClient.query("ROLLBACK") };
	}

	/** Resolves when the server has the headers and awaits the body. */
	async function startRequest({ url }) {
		const headers = { "Content-Type": "application/json", Expect: "100-continue" };
		const request = createRequest(`${url}/auth/signout`, { method: "POST", headers });
		await once(request, "continue");
		return request;
	}

	it("is not reported by a running server", async () => {
		expect((await createHttpClient(server).get("/ready")).status).toBe(200);
	});

	it("makes /ready answer 503", async () => {
		const { secondServer } = await stopDuringSend();
		expect((await createHttpClient(secondServer).get("/ready")).status).toBe(503);
	});

	it("acknowledges a send in progress", async () => {
		const { pendingSend, releaseLock } = await stopDuringSend();
		await releaseLock();
		expect(await pendingSend).toMatchObject({ body: "Hello" });
	});

	it("answers a request in progress", async () => {
		const secondServer = await startSecondServer();
		const request = await startRequest(secondServer);
		const pendingStop = secondServer.stop();
		const [response] = await once(request.end('{"refreshToken":"unknown"}'), "response");
		await pendingStop;
		expect(response.statusCode).toBe(204);
	});

	it("cuts a request that outlasts the timeout", async () => {
		const secondServer = await startSecondServer("0");
		const request = await startRequest(secondServer);
		const [[error]] = await Promise.all([once(request, "error"), secondServer.stop()]);
		expect(error.code).toBe("ECONNRESET");
	});
});
