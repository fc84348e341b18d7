import { createHash } from "node:crypto";
import { createPool } from "@tern/server/core/database";
import { createLogger } from "@tern/server/core/logger";
import { range, sortBy, sumBy } from "es-toolkit";
import { startDeployment } from "../deployment/start-deployment";
import { waitUntil } from "../program";
import { FAULTS, type FaultName } from "./faults";
import {
	countDiscrepancies,
	createLoadGroup,
	type Discrepancies,
	hasConverged,
	type LoadGroup,
	sendMessages,
} from "./load-group";

const ACTIVE_GROUP_SIZE = 3;
const IDLE_GROUP_SIZE = 50;

export interface FaultRunOptions {
	/** Fixes the order of the faults, their targets and the message at which each begins. */
	seed: number;
	minMessageCount: number;
	senderCount: number;
	/** Further clients for the mass reconnection. Each misses one message during it. */
	idleClientCount: number;
}

export interface FaultRunResult extends Discrepancies {
	acknowledgedCount: number;
	/** From the start of each fault until every client is connected and has the round's last message. */
	recoveries: { faultName: FaultName; durationMs: number }[];
}

function createRandomGenerator(seed: number): () => number {
	let callCount = 0;
	return () => createHash("sha256").update(`${seed}:${callCount++}`).digest().readUInt32BE() / 2 ** 32;
}

/** Sends messages in rounds, with one fault in each. Rejects when the clients do not converge after a round. */
export async function runFaults(options: FaultRunOptions): Promise<FaultRunResult> {
	const getRandomNumber = createRandomGenerator(options.seed);
	const rounds = (Object.keys(FAULTS) as FaultName[]).map((faultName) => ({ faultName, sortKey: getRandomNumber() }));
	const messagesPerSender = Math.ceil(options.minMessageCount / rounds.length / options.senderCount);
	const deployment = await startDeployment();
	const database = createPool({ connectionString: deployment.postgres.url, max: 2 }, createLogger("silent"));
	const allGroups: LoadGroup[] = [];

	function countAcknowledged(): number {
		return sumBy(allGroups, (group) => group.acknowledgedBodies.length);
	}

	async function connectGroups(groupCount: number, memberCount: number): Promise<LoadGroup[]> {
		const groups: LoadGroup[] = [];
		for (const index of range(groupCount))
			groups.push(await createLoadGroup(deployment, database, memberCount, index % 2));
		allGroups.push(...groups);
		await waitUntil("the first connections", () => groups.every(hasConverged));
		return groups;
	}

	/** Resolves to the recovery time. */
	async function runRound(faultName: FaultName, activeGroups: LoadGroup[]): Promise<number> {
		const idleClientCount = faultName === "Mass reconnection" ? options.idleClientCount : 0;
		const idleGroups = await connectGroups(idleClientCount / IDLE_GROUP_SIZE, IDLE_GROUP_SIZE);
		const groups = [...activeGroups, ...idleGroups];
		const expectedCount = countAcknowledged() + messagesPerSender * options.senderCount + idleGroups.length;
		const waitForAcks = (): Promise<void> => waitUntil("the acks", () => countAcknowledged() === expectedCount);
		const triggerCount = countAcknowledged() + (messagesPerSender * options.senderCount * getRandomNumber()) / 2;
		for (const group of activeGroups) void sendMessages(group, messagesPerSender);
		await waitUntil("the load", () => countAcknowledged() > triggerCount);

		const startTimeMs = performance.now();
		const server = deployment.servers[getRandomNumber() < 0.5 ? 0 : 1];
		await FAULTS[faultName]({ deployment, server, clients: listClients(groups), waitForAcks, getRandomNumber });
		for (const group of idleGroups) void sendMessages(group, 1);
		await waitForAcks();
		await waitUntil(`convergence after "${faultName}"`, () => groups.every(hasConverged));
		const durationMs = performance.now() - startTimeMs;
		for (const client of listClients(idleGroups)) client.close();
		return durationMs;
	}

	try {
		const activeGroups = await connectGroups(options.senderCount, ACTIVE_GROUP_SIZE);
		const recoveries: FaultRunResult["recoveries"] = [];
		for (const { faultName } of sortBy(rounds, ["sortKey"]))
			recoveries.push({ faultName, durationMs: await runRound(faultName, activeGroups) });
		const discrepancies: Discrepancies[] = [];
		for (const group of allGroups) discrepancies.push(await countDiscrepancies(database, group));
		return {
			acknowledgedCount: countAcknowledged(),
			lostCount: sumBy(discrepancies, ({ lostCount }) => lostCount),
			duplicatedCount: sumBy(discrepancies, ({ duplicatedCount }) => duplicatedCount),
			reorderedCount: sumBy(discrepancies, ({ reorderedCount }) => reorderedCount),
			recoveries,
		};
	} finally {
		for (const client of listClients(allGroups)) client.close();
		await database.end();
		await deployment.stop();
	}
}

function listClients(groups: LoadGroup[]): LoadGroup["clients"] {
	return groups.flatMap((group) => group.clients);
}
