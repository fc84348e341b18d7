import type { UpdateStatusInput } from "@tern/protocol/messages";
import type { Database } from "../core/database";

/** The sequences after `previousSequence`, up to and including `sequence`. */
interface SequenceRange {
	previousSequence: number;
	sequence: number;
	/** Whether `sequence` already counted as delivered. */
	wasDelivered: boolean;
}

/** Moves the member's receipt forward. Returns undefined unless the user is a member and the message exists. */
export async function advanceReceipt(
	database: Database,
	userId: string,
	input: UpdateStatusInput,
): Promise<SequenceRange | undefined> {
	const { rows } = await database.query({
		name: "advance_receipt",
		text: `UPDATE memberships SET
			delivered_sequence = greatest(memberships.delivered_sequence, sequence),
			read_sequence = greatest(memberships.read_sequence, CASE WHEN $4 THEN sequence END)
		FROM messages, memberships previous
		WHERE memberships.user_id = $1 AND memberships.conversation_id = $2
			AND previous.user_id = $1 AND previous.conversation_id = $2
			AND messages.id = $3 AND messages.conversation_id = $2
		RETURNING sequence, previous.delivered_sequence >= sequence AS "wasDelivered",
			CASE WHEN $4 THEN previous.read_sequence ELSE previous.delivered_sequence END AS "previousSequence"`,
		values: [userId, input.conversationId, input.messageId, input.status === "read"],
	});
	return rows[0];
}

/** Returns the current members who wrote a message in `range`, and whether each may know that `userId` read it. */
export async function listReceiptRecipients(
	database: Database,
	userId: string,
	conversationId: string,
	range: SequenceRange,
): Promise<{ recipientId: string; canSeeRead: boolean }[]> {
	const { rows } = await database.query({
		name: "list_receipt_recipients",
		text: `SELECT sender_id AS "recipientId", receipt.read_sequence >= $4 AS "canSeeRead"
		FROM (SELECT DISTINCT sender_id FROM messages WHERE conversation_id = $2 AND sequence > $3 AND sequence <= $4) sender,
			LATERAL (
				SELECT read_sequence FROM visible_receipts(sender_id)
				WHERE conversation_id = $2 AND user_id = $1
					AND EXISTS (SELECT FROM memberships WHERE conversation_id = $2 AND user_id = sender_id)
				LIMIT 1
			) receipt`,
		values: [userId, conversationId, range.previousSequence, range.sequence],
	});
	return rows;
}
