import type { UpdateStatusInput } from "@tern/protocol/messages";
import { type Database, queryOptionalRow, queryRows } from "../core/database";

/** The sequences after `previousSequence`, up to and including `sequence`. */
interface SequenceRange {
	previousSequence: number;
	sequence: number;
	/** Whether `sequence` already counted as delivered. */
	wasDelivered: boolean;
}

/** Moves the member's receipt forward. Returns undefined unless the user is a member and the message exists. */
export function advanceReceipt(
	database: Database,
	userId: string,
	input: UpdateStatusInput,
): Promise<SequenceRange | undefined> {
	return queryOptionalRow(
		database,
		`UPDATE memberships SET
			delivered_sequence = greatest(memberships.delivered_sequence, sequence),
			read_sequence = greatest(memberships.read_sequence, CASE WHEN $4 THEN sequence END)
		FROM messages, memberships previous
		WHERE memberships.user_id = $1 AND memberships.conversation_id = $2
			AND previous.user_id = $1 AND previous.conversation_id = $2
			AND messages.id = $3 AND messages.conversation_id = $2
		RETURNING sequence, previous.delivered_sequence >= sequence AS "wasDelivered",
			CASE WHEN $4 THEN previous.read_sequence ELSE previous.delivered_sequence END AS "previousSequence"`,
		[userId, input.conversationId, input.messageId, input.status === "read"],
	);
}

/** Returns the current members who wrote a message in `range`, and whether each may know that `userId` read it. */
export function listReceiptRecipients(
	database: Database,
	userId: string,
	conversationId: string,
	range: SequenceRange,
): Promise<{ recipientId: string; canSeeRead: boolean }[]> {
	return queryRows(
		database,
		`SELECT sender.user_id AS "recipientId", receipt.read_sequence >= $4 AS "canSeeRead"
		FROM memberships sender, visible_receipts(sender.user_id) receipt
		WHERE sender.conversation_id = $2 AND receipt.conversation_id = $2 AND receipt.user_id = $1
			AND sender.user_id IN (SELECT sender_id FROM messages WHERE conversation_id = $2 AND sequence > $3 AND sequence <= $4)`,
		[userId, conversationId, range.previousSequence, range.sequence],
	);
}
