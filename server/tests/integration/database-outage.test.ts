import { afterAll, expect, onTestFinished, test, vi } from "vitest";
import { startPostgres } from "../../../dev/server/deployment/data-servers";
import { registerJobHandler } from "../../src/core/job-queue";
import { createConnectedUser } from "../support/chats";
import { createHttpClient } from "../support/http-client";
import { setUpServer } from "../support/test-server";

const postgres = await startPostgres(["fsync=off"]);
afterAll(postgres.stop);
const server = await setUpServer({ DATABASE_URL: postgres.url });

async function getReadinessStatus() {
	return (await createHttpClient(server).get("/ready")).status;
}

async function restartPostgres() {
	await postgres.start();
	await vi.waitUntil(async () => (await getReadinessStatus()) === 200, { timeout: 20_000 });
}

test("/ready answers 503 while PostgreSQL is down", async () => {
	await postgres.kill();
	onTestFinished(restartPostgres);
	await expect.poll(getReadinessStatus).toBe(503);
});

test("sockets close when PostgreSQL goes down", async () => {
	const ana = await createConnectedUser(server);
	await postgres.kill();
	onTestFinished(restartPostgres);
	await expect.poll(() => ana.socket.connected).toBe(false);
});

test("a job that ends while PostgreSQL is down is completed afterwards", async () => {
	const { jobQueue } = server.context;
	await jobQueue.createQueue("test-job");
	const jobId = await jobQueue.send("test-job", {});
	await new Promise((resolve) => registerJobHandler(server.context, "test-job", () => postgres.kill().then(resolve)));
	await restartPostgres();
	await expect.poll(() => jobQueue.getJobById("test-job", jobId)).toMatchObject({ state: "completed" });
});
