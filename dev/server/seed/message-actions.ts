import { randomUUID } from "node:crypto";
import type { ServerContext } from "@tern/server/context";
import { type Database, queryRow } from "@tern/server/core/database";
import { replaceVotes, updatePinned, upsertReaction } from "@tern/server/messages/change-queries";
import { insertMessages } from "@tern/server/messages/insert-messages";
import { SEED_ACCOUNTS, type SeedAccount } from "./accounts";
import { DAY, getPastTime, markSeedMessagesRead } from "./direct-chats";

const { alex, maya, daniel, kenji, ines, omar, priya } = SEED_ACCOUNTS;

// Seeded messages are identified by the start of their text.
const PINNED_TEXTS = ["Ferry leaves Pier 4", "Pier 2 is closed"];
const REPLIES = [
	{ text: "Yes! That light is unreal", originalText: "Lighthouse on Saturday?" },
	{ text: "Then it's the cliff path", originalText: "Forecast says clear skies" },
];
const REACTIONS: [text: string, emojiCode: string, accounts: SeedAccount[]][] = [
	["Lighthouse on Saturday?", ":fire:", [alex]],
	["Deal, leave it with me", "🙏", [maya]],
	["Forecast says clear skies", ":fire:", [maya, ines, omar]],
	["Forecast says clear skies", "🥾", [daniel, priya]],
	["The night market is back", ":fire:", [maya, daniel, kenji, ines]],
];
const POLL = {
	question: "Which book for next month?",
	options: ["The Time Machine", "Passing", "The Awakening"],
	multi: false,
	anonymous: false,
};
const VOTES: [account: SeedAccount, optionIndex: number][] = [
	[priya, 1],
	[maya, 1],
	[daniel, 0],
];

function getSeedMessage(
	database: Database,
	text: string,
): Promise<{ id: string; conversationId: string; sequence: number }> {
	return queryRow(
		database,
		`SELECT id, conversation_id AS "conversationId", sequence FROM messages WHERE starts_with(body, $1)`,
		[text],
	);
}

async function seedPoll(database: Database): Promise<void> {
	const { conversationId } = await getSeedMessage(database, "Something short this time");
	await insertMessages(
		database,
		[{ conversationId, senderId: priya.id, clientId: randomUUID(), kind: "poll", body: POLL.question, poll: POLL }],
		getPastTime(DAY + 10),
	);
	const { id, sequence } = await getSeedMessage(database, POLL.question);
	for (const [account, optionIndex] of VOTES) await replaceVotes(database, account.id, id, [optionIndex]);
	await markSeedMessagesRead(database, conversationId, sequence, 0);
}

/** Adds pins, replies, reactions and a poll to the seeded chats. */
export async function seedMessageActions({ database }: ServerContext): Promise<void> {
	for (const text of PINNED_TEXTS) await updatePinned(database, (await getSeedMessage(database, text)).id, true);
	for (const { text, originalText } of REPLIES) {
		const original = await getSeedMessage(database, originalText);
		await database.query("UPDATE messages SET reply_to_id = $2 WHERE body = $1", [text, original.id]);
	}
	for (const [text, emojiCode, accounts] of REACTIONS) {
		const { id } = await getSeedMessage(database, text);
		for (const account of accounts) await upsertReaction(database, account.id, id, emojiCode, getPastTime(1));
	}
	await seedPoll(database);
}
