import { randomUUID } from "node:crypto";
import type { SystemEvent } from "@tern/protocol/system-events";
import type { ServerContext } from "@tern/server/context";
import { insertConversation, updateSettings } from "@tern/server/conversations/queries";
import { insertSystemMessage } from "@tern/server/conversations/system-messages";
import type { Database } from "@tern/server/core/database";
import { admitMembers } from "@tern/server/memberships/admission";
import { updateRole } from "@tern/server/memberships/member-queries";
import type { ConversationKey } from "@tern/server/memberships/queries";
import { insertMessages } from "@tern/server/messages/insert-messages";
import { SEED_ACCOUNTS, type SeedAccount } from "./accounts";
import { DAY, getPastTime, HOUR, markSeedMessagesRead } from "./direct-chats";

const { alex, maya, daniel, kenji, ines, omar, priya } = SEED_ACCOUNTS;

/** A text message, or a system event that is also applied to the conversation. */
type SeedEntry = [minutesAgo: number, sender: SeedAccount, content: string | SystemEvent];

interface SeedGroup {
	type: "group" | "channel";
	title: string;
	description: string;
	owner: SeedAccount;
	admins: SeedAccount[];
	members: SeedAccount[];
	/** How many of the last entries are unread. */
	unreadCount: number;
	entries: SeedEntry[];
}

const GROUP_CHATS: SeedGroup[] = [
	{
		type: "group",
		title: "Weekend Hikers",
		description: "",
		owner: ines,
		admins: [alex, daniel],
		members: [maya, omar, priya],
		unreadCount: 3,
		entries: [
			[20 * DAY, ines, { type: "group_created" }],
			[6 * DAY, maya, "That ridge was worth every blister"],
			[6 * DAY - 3, omar, "Same time in two weeks?"],
			[70, daniel, { type: "members_added", userIds: [kenji.id] }],
			[65, ines, { type: "timer_changed", disappearSeconds: 604_800 }],
			[42, daniel, "I've mapped three routes along the coast"],
			[40, alex, "Perfect, thank you"],
			[19, kenji, "Forecast says clear skies all weekend ☀️"],
			[9, ines, "Then it's the cliff path"],
			[8, ines, "@alex can you bring the first aid kit?"],
		],
	},
	{
		type: "group",
		title: "Book Club",
		description: "One book a month. Spoilers only after the meeting.",
		owner: alex,
		admins: [],
		members: [maya, daniel, priya],
		unreadCount: 0,
		entries: [
			[25 * DAY, alex, { type: "group_created" }],
			[DAY + 30, alex, "Next month is Priya's pick"],
			[DAY + 12, priya, "Something short this time, I promise"],
		],
	},
	{
		type: "channel",
		title: "Harbour Notices",
		description: "Ferry times, markets and road closures around the harbour.",
		owner: omar,
		admins: [priya],
		members: [alex, maya, daniel, kenji, ines],
		unreadCount: 1,
		entries: [
			[28 * DAY, omar, { type: "channel_created" }],
			[2 * DAY, omar, "Pier 2 is closed for repairs until Monday. Ferries leave from Pier 4."],
			[3 * HOUR, priya, "The night market is back on Friday from 6 pm, with forty stalls and live music."],
		],
	},
];

async function insertEntry(
	database: Database,
	group: SeedGroup,
	conversation: ConversationKey,
	[minutesAgo, sender, content]: SeedEntry,
): Promise<void> {
	const { conversationId } = conversation;
	const time = getPastTime(minutesAgo);
	if (typeof content === "string") {
		await insertMessages(
			database,
			[{ conversationId, senderId: sender.id, clientId: randomUUID(), kind: "text", body: content }],
			time,
		);
		return;
	}
	if (content.type === "members_added") await admitMembers(database, conversation, content.userIds, time);
	if (content.type === "timer_changed")
		await updateSettings(database, conversationId, { ...group, disappearSeconds: content.disappearSeconds });
	await insertSystemMessage(database, { conversationId, actorId: sender.id, event: content }, time);
}

export async function seedGroupChats({ database }: ServerContext): Promise<void> {
	const createdAt = getPastTime(30 * DAY);
	for (const group of GROUP_CHATS) {
		const { owner, admins, members, entries, unreadCount } = group;
		const memberIds = [owner, ...admins, ...members].map(({ id }) => id);
		const conversationId = await insertConversation(database, owner.id, { ...group, memberIds }, createdAt);
		const conversation = { conversationId, conversationType: group.type };
		await admitMembers(database, conversation, memberIds, createdAt);
		await updateRole(database, conversationId, owner.id, "owner");
		for (const admin of admins) await updateRole(database, conversationId, admin.id, "admin");
		for (const entry of entries) await insertEntry(database, group, conversation, entry);
		await markSeedMessagesRead(database, conversationId, entries.length, unreadCount);
	}
}
