import type { ConversationType } from "@tern/protocol/conversations";
import type { MessageKind } from "@tern/protocol/messages";
import { type Database, queryIds, queryRows } from "../core/database";

export interface Recipient {
	conversationId: string;
	conversationType: ConversationType;
	userId: string;
	username: string;
	muted: boolean;
	deliveredSequence: number;
}

export interface MessageDelivery {
	userId: string;
	messageId: string;
}

export interface UnreadMessage extends MessageDelivery {
	conversationId: string;
	conversationType: ConversationType;
	conversationTitle: string | null;
	senderName: string;
	sequence: number;
	kind: Exclude<MessageKind, "system">;
	text: string | null;
	expiresAt: string | null;
	/** The recipient's unmuted conversations with unread messages, as on the Chats tab. */
	badgeCount: number;
}

/** Returns the members who have a push token. */
export function listRecipients(database: Database, conversationIds: string[]): Promise<Recipient[]> {
	return queryRows(
		database,
		`SELECT conversation_id AS "conversationId", conversations.type AS "conversationType", user_id AS "userId",
			username, muted, delivered_sequence AS "deliveredSequence"
		FROM memberships
		JOIN conversations ON conversations.id = conversation_id
		JOIN users ON users.id = user_id
		WHERE conversation_id = ANY($1) AND EXISTS (
			SELECT FROM sessions JOIN push_tokens ON session_id = sessions.id WHERE sessions.user_id = memberships.user_id
		)`,
		[conversationIds],
	);
}

/** Returns the current content of those `deliveries` that are still visible and unread, oldest first. */
export function listUnreadMessages(
	database: Database,
	deliveries: MessageDelivery[],
	now: Date,
): Promise<UnreadMessage[]> {
	return queryRows(
		database,
		`WITH deliveries AS (
			SELECT * FROM json_to_recordset($1) AS delivery("userId" uuid, "messageId" uuid)
		), badges AS MATERIALIZED (
			SELECT "userId", (
				SELECT count(*) FROM memberships member
				WHERE user_id = "userId" AND NOT muted AND EXISTS (
					SELECT FROM visible_messages("userId", $2)
					WHERE conversation_id = member.conversation_id AND sequence > member.read_sequence
						AND sender_id <> "userId" AND kind <> 'system' AND NOT deleted
				)
			) AS "badgeCount"
			FROM deliveries GROUP BY "userId"
		)
		SELECT "userId", "messageId", "badgeCount", message.sequence, message.kind, message.expires_at AS "expiresAt",
			left(coalesce(message.poll->>'question', message.body), 1000) AS text,
			conversations.id AS "conversationId", conversations.type AS "conversationType",
			conversations.title AS "conversationTitle",
			coalesce(nullif(sender.display_name, ''), '@' || sender.username) AS "senderName"
		FROM deliveries
		JOIN badges USING ("userId")
		CROSS JOIN LATERAL (SELECT * FROM visible_messages("userId", $2) WHERE id = "messageId" LIMIT 1) message
		JOIN memberships ON memberships.conversation_id = message.conversation_id AND user_id = "userId"
		JOIN conversations ON conversations.id = message.conversation_id
		JOIN users sender ON sender.id = message.sender_id
		WHERE message.sequence > read_sequence AND NOT message.deleted
			AND NOT EXISTS (SELECT FROM blocks WHERE blocker_id = "userId" AND blocked_id = sender.id)
		ORDER BY message.created_at, message.sequence`,
		[JSON.stringify(deliveries), now],
	);
}

/** Returns the members who may still have a notification for the message. */
export function listNotifiedUserIds(database: Database, messageId: string): Promise<string[]> {
	return queryIds(
		database,
		`SELECT user_id AS id
		FROM messages
		JOIN memberships USING (conversation_id)
		JOIN conversations ON conversations.id = conversation_id
		WHERE messages.id = $1 AND user_id <> sender_id AND sequence >= joined_sequence AND sequence > read_sequence
			AND (NOT muted OR conversations.type = 'group')`,
		[messageId],
	);
}
