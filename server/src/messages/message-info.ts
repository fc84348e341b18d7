import type { Message, MessageInfo, MessageReceipt } from "@tern/protocol/messages";
import type { PollVote } from "@tern/protocol/polls";
import type { Reaction } from "@tern/protocol/reactions";
import { type Database, queryRows } from "../core/database";
import { requireMembership } from "../memberships/queries";
import { PROFILE_COLUMNS } from "../users/queries";

/** Enough for ten votes from every member of a full group. Only a channel can exceed it. */
const MAX_LISTED_ROWS = 10_000;
const JOIN_PROFILE = `JOIN (SELECT ${PROFILE_COLUMNS} FROM users) profile ON profile.id = user_id`;

/** `message` must be visible to the viewer. */
export async function getMessageInfo(database: Database, viewerId: string, message: Message): Promise<MessageInfo> {
	const { role } = await requireMembership(database, viewerId, message.conversationId);
	// Subscribers cannot learn who else subscribes.
	if (role === "subscriber") return { receipts: [], reactions: [], votes: [] };
	return {
		receipts: message.senderId === viewerId ? await listReceipts(database, message) : [],
		reactions: await listReactions(database, message.id),
		votes: message.poll && !message.poll.anonymous ? await listVotes(database, message.id) : [],
	};
}

function listReceipts(database: Database, { senderId, conversationId, sequence }: Message): Promise<MessageReceipt[]> {
	return queryRows(
		database,
		`SELECT to_json(profile) AS user,
			CASE WHEN read_sequence >= $3 THEN 'read' WHEN delivered_sequence >= $3 THEN 'delivered' ELSE 'sent' END AS status
		FROM visible_receipts($1) ${JOIN_PROFILE}
		WHERE conversation_id = $2 AND joined_sequence <= $3 ORDER BY "displayName"`,
		[senderId, conversationId, sequence],
	);
}

function listReactions(database: Database, messageId: string): Promise<Reaction[]> {
	return queryRows(
		database,
		`SELECT to_json(profile) AS user, emoji_code AS "emojiCode" FROM reactions ${JOIN_PROFILE}
		WHERE message_id = $1 ORDER BY created_at DESC LIMIT $2`,
		[messageId, MAX_LISTED_ROWS],
	);
}

function listVotes(database: Database, messageId: string): Promise<PollVote[]> {
	return queryRows(
		database,
		`SELECT to_json(profile) AS user, option_index AS "optionIndex" FROM poll_votes ${JOIN_PROFILE}
		WHERE message_id = $1 ORDER BY "displayName", option_index LIMIT $2`,
		[messageId, MAX_LISTED_ROWS],
	);
}
