import type { CallKind } from "@tern/protocol/calls";
import type { ServerContext } from "@tern/server/context";
import { upsertDirectConversation } from "@tern/server/conversations/queries";
import { addSeconds } from "@tern/server/core/clock";
import { queryRow } from "@tern/server/core/database";
import { SEED_ACCOUNTS, type SeedAccount } from "./accounts";

interface SeedCall {
	caller: SeedAccount;
	callee: SeedAccount;
	kind: CallKind;
	hoursAgo: number;
	groupTitle?: string;
	/** Omitted for a missed call. */
	durationMin?: number;
}

const { alex, maya, daniel, kenji, ines, omar } = SEED_ACCOUNTS;

const SEED_CALLS: SeedCall[] = [
	{ caller: alex, callee: maya, kind: "video", hoursAgo: 0.7, durationMin: 12 },
	{ caller: daniel, callee: alex, kind: "voice", hoursAgo: 0.9 },
	{ caller: daniel, callee: alex, kind: "voice", hoursAgo: 1 },
	{ caller: omar, callee: alex, kind: "voice", hoursAgo: 2.2, durationMin: 26 },
	{ caller: ines, callee: alex, groupTitle: "Weekend Hikers", kind: "video", hoursAgo: 23, durationMin: 41 },
	{ caller: alex, callee: kenji, kind: "voice", hoursAgo: 24.3, durationMin: 3 },
	{ caller: ines, callee: alex, kind: "video", hoursAgo: 26.6 },
	{ caller: maya, callee: alex, kind: "voice", hoursAgo: 73.1, durationMin: 8 },
	{ caller: alex, callee: daniel, kind: "video", hoursAgo: 98.4, durationMin: 67 },
];

export async function seedCalls({ database, clock }: ServerContext): Promise<void> {
	for (const { caller, callee, groupTitle, kind, hoursAgo, durationMin } of SEED_CALLS) {
		const startedAt = addSeconds(clock.now(), -hoursAgo * 3600);
		const endedAt = addSeconds(startedAt, (durationMin ?? 0.5) * 60);
		const conversationId = groupTitle
			? (await queryRow(database, "SELECT id FROM conversations WHERE title = $1", [groupTitle])).id
			: await upsertDirectConversation(database, caller.id, callee.id, startedAt);
		const [state, calleeState, answeredAt] = durationMin ? ["ended", "left", startedAt] : ["missed", "missed", null];
		await database.query(
			`WITH call AS (
				INSERT INTO calls (conversation_id, caller_id, kind, state, started_at, answered_at, ended_at, group_title)
				VALUES ($1, $2, $4, $5, $7, $8, $9, $10) RETURNING id
			)
			INSERT INTO call_participants (call_id, user_id, state, inviter_id, joined_at, left_at)
			VALUES ((TABLE call), $2, 'left', NULL, $7, $9), ((TABLE call), $3, $6, $2, $8, $9)`,
			[conversationId, caller.id, callee.id, kind, state, calleeState, startedAt, answeredAt, endedAt, groupTitle],
		);
	}
}
