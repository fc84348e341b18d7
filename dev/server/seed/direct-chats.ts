import { randomUUID } from "node:crypto";
import { getEmojiText } from "@tern/protocol/emoji";
import type { ServerContext } from "@tern/server/context";
import { upsertDirectConversation } from "@tern/server/conversations/queries";
import type { Database } from "@tern/server/core/database";
import { updateMembership } from "@tern/server/memberships/queries";
import { insertMessages, type NewMessage } from "@tern/server/messages/insert-messages";
import { SEED_ACCOUNTS, type SeedAccount } from "./accounts";
import {
	createSeedDocument,
	createSeedPhoto,
	createSeedVoice,
	type SeedAttachment,
	storeSeedAttachment,
} from "./attachments";

export const HOUR = 60;
export const DAY = 24 * HOUR;
const { alex, maya, daniel, kenji, ines, omar } = SEED_ACCOUNTS;

interface SeedChat {
	members: [SeedAccount, SeedAccount];
	/** How many of the last messages are unread. */
	unreadCount?: number;
	/** For the first member. */
	settings?: { pinned?: boolean; muted?: boolean };
	messages: [minutesAgo: number, sender: SeedAccount, content: string | SeedAttachment][];
}

const DIRECT_CHATS: SeedChat[] = [
	{
		members: [alex, maya],
		settings: { pinned: true },
		messages: [
			[DAY + 95, maya, "Are you around this weekend?"],
			[DAY + 90, alex, "Saturday is wide open. What are you plotting?"],
			[DAY + 88, maya, "Tell you tomorrow 🙂"],
			[16, maya, createSeedPhoto("lighthouse")],
			[16, maya, "Lighthouse on Saturday?"],
			[14, alex, "Yes! That light is unreal"],
			[14, alex, "Who's getting tickets?"],
			[11, maya, "Ferry leaves Pier 4 on Saturday at 8:15. Times are at example.com/ferry"],
			[10, maya, createSeedVoice(24)],
			[10, maya, "Can you book by tomorrow? I'll bring lunch 🥪"],
			[6, alex, "Deal, leave it with me"],
			[5, alex, "See you at the pier"],
		],
	},
	{
		members: [alex, daniel],
		unreadCount: 2,
		messages: [
			[3 * HOUR, alex, "Coffee before the launch review?"],
			[3 * HOUR - 4, daniel, "Always. The place on the corner?"],
			[3 * HOUR - 6, alex, "That's the one"],
			[22, daniel, "Train's running late, sorry"],
			[21, daniel, "On my way, ten minutes"],
		],
	},
	{
		members: [alex, kenji],
		messages: [
			[5 * HOUR, kenji, "I've read the proposal. Two small questions about the budget."],
			[5 * HOUR, kenji, createSeedDocument("Launch budget.csv", "Item,Cost\nVenue,1200\nCatering,850\nPrint,240\n")],
			[4 * HOUR, alex, "Happy to go through them. Thursday?"],
			[2 * HOUR, kenji, "Thursday works for me"],
		],
	},
	{
		members: [alex, ines],
		unreadCount: 1,
		settings: { muted: true },
		messages: [
			[5 * DAY, ines, `The gallery said yes ${getEmojiText(":heart_eyes:")}`],
			[5 * DAY - 2, alex, getEmojiText(":party_popper:")],
			[3 * DAY + 9, ines, createSeedPhoto("morningRidges")],
			[3 * DAY + 4, alex, createSeedPhoto("eveningRidges")],
			[3 * DAY, alex, "How do I say “see you soon” in Portuguese?"],
			[2 * DAY, ines, "Até já! You're getting good at this"],
		],
	},
	{
		members: [alex, omar],
		messages: [
			[4 * DAY + 5, omar, "مرحبا Alex!"],
			[4 * DAY, alex, "Hi Omar! See you at 5!"],
		],
	},
	{
		members: [maya, daniel],
		unreadCount: 1,
		messages: [
			[DAY, maya, "Did you finish the book?"],
			[50, daniel, "Last night. That ending!"],
		],
	},
];

export function getPastTime(minutesAgo: number): Date {
	return new Date(Date.now() - minutesAgo * 60_000);
}

export async function markSeedMessagesRead(
	database: Database,
	conversationId: string,
	messageCount: number,
	unreadCount: number,
): Promise<void> {
	await database.query(
		"UPDATE memberships SET delivered_sequence = $2, read_sequence = $3 WHERE conversation_id = $1",
		[conversationId, messageCount, messageCount - unreadCount],
	);
}

async function createContentFields(
	context: ServerContext,
	senderId: string,
	content: string | SeedAttachment,
): Promise<Pick<NewMessage, "kind" | "body" | "mediaId">> {
	if (typeof content === "string") return { kind: "text", body: content };
	const { id, kind } = await storeSeedAttachment(context, senderId, content);
	return { kind, mediaId: id };
}

export async function seedDirectChats(context: ServerContext): Promise<void> {
	const { database } = context;
	for (const { members, messages, unreadCount = 0, settings = {} } of DIRECT_CHATS) {
		const conversationId = await upsertDirectConversation(
			database,
			members[0].id,
			members[1].id,
			getPastTime(30 * DAY),
		);
		for (const [minutesAgo, sender, content] of messages) {
			const fields = await createContentFields(context, sender.id, content);
			await insertMessages(
				database,
				[{ conversationId, senderId: sender.id, clientId: randomUUID(), ...fields }],
				getPastTime(minutesAgo),
			);
		}
		await updateMembership(database, members[0].id, conversationId, settings);
		await markSeedMessagesRead(database, conversationId, messages.length, unreadCount);
	}
}
