import { signTokens, type TokenClaims } from "@tern/server/auth/tokens";
import type { ServerContext } from "@tern/server/context";
import { systemClock } from "@tern/server/core/clock";
import { type Database, queryRows } from "@tern/server/core/database";
import { difference, sumBy, uniq } from "es-toolkit";
import type { Deployment } from "../deployment/start-deployment";
import { createLoadClient, type LoadClient } from "./load-client";

/** A group whose members alternate between the servers. One member sends the bodies "1", "2", and so on. */
export interface LoadGroup {
	conversationId: string;
	sender: LoadClient;
	clients: LoadClient[];
	acknowledgedBodies: string[];
}

export interface Discrepancies {
	lostCount: number;
	duplicatedCount: number;
	reorderedCount: number;
}

/** Skips sign-up, whose password hashing would take longer than the run. */
const INSERT_GROUP = `
	WITH members AS (
		INSERT INTO users (username, time_zone, password_hash, created_at)
		SELECT gen_random_uuid(), 'UTC', '', now() FROM generate_series(1, $2) RETURNING id
	), conversation AS (
		INSERT INTO conversations (id, type, title, owner_id, created_at) SELECT $1, 'group', 'Load', id, now() FROM members LIMIT 1
	), group_memberships AS (
		INSERT INTO memberships (conversation_id, user_id, role, joined_at) SELECT $1, id, 'member', now() FROM members
	)
	INSERT INTO sessions (user_id, created_at, refreshed_at) SELECT id, now(), now() FROM members
	RETURNING id AS "sessionId", user_id AS "userId", generation`;

export async function createLoadGroup(
	{ config, servers }: Deployment,
	database: Database,
	memberCount: number,
	senderIndex: number,
): Promise<LoadGroup> {
	const conversationId = crypto.randomUUID();
	const sessions = await queryRows<TokenClaims>(database, INSERT_GROUP, [conversationId, memberCount]);
	const clients = await Promise.all(
		sessions.map(async (claims, index) => {
			const { accessToken } = await signTokens({ config, clock: systemClock } as ServerContext, claims);
			return createLoadClient(servers[index % 2 === 0 ? 0 : 1].url, accessToken, conversationId);
		}),
	);
	const sender = clients[senderIndex];
	if (!sender) throw new RangeError(`senderIndex=${senderIndex} is not below memberCount=${memberCount}`);
	return { conversationId, sender, clients, acknowledgedBodies: [] };
}

export async function sendMessages({ sender, acknowledgedBodies }: LoadGroup, messageCount: number): Promise<void> {
	for (let index = 0; index < messageCount; index += 1) {
		const body = String(acknowledgedBodies.length + 1);
		await sender.sendText(body);
		acknowledgedBodies.push(body);
	}
}

export function hasConverged({ clients, acknowledgedBodies }: LoadGroup): boolean {
	return clients.every((client) => client.isConnected() && client.receivedBodies.at(-1) === acknowledgedBodies.at(-1));
}

/** Compares the acknowledged messages with the database's copy and with each client's. */
export async function countDiscrepancies(database: Database, group: LoadGroup): Promise<Discrepancies> {
	const rows = await queryRows<{ body: string }>(
		database,
		"SELECT body FROM messages WHERE conversation_id = $1 ORDER BY sequence",
		[group.conversationId],
	);
	const copies = [rows.map(({ body }) => body), ...group.clients.map(({ receivedBodies }) => receivedBodies)];
	return {
		lostCount: sumBy(copies, (bodies) => difference(group.acknowledgedBodies, bodies).length),
		duplicatedCount: sumBy(copies, (bodies) => bodies.length - uniq(bodies).length),
		reorderedCount: sumBy(
			copies,
			(bodies) => bodies.filter((body, index) => Number(body) > Number(bodies[index + 1])).length,
		),
	};
}
