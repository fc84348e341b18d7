import assert from "node:assert/strict";
import { delay } from "es-toolkit";
import type { Deployment, ServerProcess } from "../deployment/start-deployment";
import type { LoadClient } from "./load-client";

const CUT_COUNT = 5;
const CUT_PROBABILITY = 0.3;

export interface FaultContext {
	deployment: Deployment;
	/** The process that this fault targets. */
	server: ServerProcess;
	clients: LoadClient[];
	/** Resolves when every message of the round is acknowledged. */
	waitForAcks(): Promise<void>;
	/** Returns a seeded number from 0 up to 1. */
	getRandomNumber(): number;
}

async function uploadFile({ server, clients }: FaultContext): Promise<number> {
	const body = new FormData();
	body.set("kind", "file");
	body.set("file", new Blob([new Uint8Array(100_000)]), "upload.bin");
	const headers = { Authorization: `Bearer ${clients[0]?.token}` };
	return (await fetch(`${server.url}/media`, { method: "POST", headers, body })).status;
}

/** Each function causes a fault and resolves when its cause is gone. */
export const FAULTS = {
	async "Server SIGKILL"({ server }) {
		await server.kill();
		await server.start();
	},
	async "Server SIGTERM"({ server }) {
		assert.equal(await server.kill("SIGTERM"), 0, "exitCode after SIGTERM is not 0");
		await server.start();
	},
	async "PostgreSQL crash"({ deployment: { postgres }, getRandomNumber }) {
		await postgres.kill();
		await delay(getRandomNumber() * 3_000);
		await postgres.start();
	},
	async "Redis SIGKILL"({ deployment: { redis }, waitForAcks }) {
		await redis.kill();
		// A message sent after the restart would reveal the gap to its recipients.
		await waitForAcks();
		await redis.start();
	},
	async "Connection cuts"({ clients, getRandomNumber }) {
		for (let index = 0; index < CUT_COUNT; index += 1) {
			for (const client of clients) if (getRandomNumber() < CUT_PROBABILITY) client.cutConnection();
			await delay(getRandomNumber() * 200);
		}
	},
	async "Full media disk"(context) {
		await context.server.fillMediaDisk();
		assert.equal(await uploadFile(context), 500, "an upload to a full disk did not fail");
		await context.waitForAcks();
		await context.server.freeMediaDisk();
		assert.equal(await uploadFile(context), 201, "an upload failed after the disk was freed");
	},
	async "Mass reconnection"({ clients }) {
		for (const client of clients) client.cutConnection();
	},
} satisfies Record<string, (context: FaultContext) => Promise<void>>;

export type FaultName = keyof typeof FAULTS;
