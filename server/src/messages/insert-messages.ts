import type { Media } from "@tern/protocol/media";
import type { MessageKind } from "@tern/protocol/messages";
import type { CreatePollInput } from "@tern/protocol/polls";
import type { Database } from "../core/database";

export interface NewMessage {
	conversationId: string;
	senderId: string;
	clientId: string;
	kind: MessageKind;
	body?: string;
	mediaId?: string;
	/** Only for the ack and the broadcast. */
	media?: Media;
	replyToId?: string;
	forwardedFromId?: string;
	poll?: CreatePollInput;
}

export interface InsertResult {
	id: string;
	sequence: number;
	createdAt: string;
	expiresAt: string | null;
	/** The sender already used this `clientId`: `id` is that of the first message, or the nil UUID if it was erased. */
	isDuplicate: boolean;
	isFirstPost: boolean;
	/** Former members whose sockets may not have left the room yet. */
	departedUserIds: string[] | null;
}

// Authorises, deduplicates, numbers and inserts a batch in one round trip.
// - LATERAL with LIMIT or FOR UPDATE is not flattened, so each stays one index lookup per input row.
// - Conversations are locked in id order, which prevents deadlocks between concurrent batches.
// - There is no ON CONFLICT clause: it would commit the counter increment and leave a gap.
const INSERT_MESSAGES = `
	WITH authorized_messages AS (
		SELECT input.*, membership.has_posted, existing.id, existing.sequence
		FROM ROWS FROM (
			json_to_recordset($1) AS (
				"conversationId" uuid, "senderId" uuid, "clientId" uuid, kind text, body text,
				"mediaId" uuid, "replyToId" uuid, "forwardedFromId" uuid, poll jsonb
			)
		) WITH ORDINALITY input
		CROSS JOIN LATERAL (
			SELECT has_posted FROM memberships
			WHERE conversation_id = "conversationId" AND user_id = "senderId" AND role <> 'subscriber'
				AND NOT EXISTS (SELECT FROM blocked_conversations WHERE id = "conversationId")
			LIMIT 1
		) membership
		LEFT JOIN LATERAL (
			SELECT id, sequence FROM messages WHERE sender_id = "senderId" AND client_id = "clientId"
			UNION ALL
			SELECT '00000000-0000-0000-0000-000000000000', 0 FROM message_tombstones
			WHERE sender_id = "senderId" AND client_id = "clientId"
			LIMIT 1
		) existing ON true
	), locked_conversations AS (
		SELECT counts.*
		FROM (SELECT "conversationId", count(*) AS message_count FROM authorized_messages WHERE id IS NULL GROUP BY 1 ORDER BY 1) counts,
			LATERAL (SELECT FROM conversations WHERE id = "conversationId" FOR NO KEY UPDATE) row_lock
	), updated_counters AS (
		UPDATE conversations SET last_change_id = last_change_id + message_count
		FROM locked_conversations WHERE id = "conversationId"
		RETURNING "conversationId", last_change_id - message_count AS base_sequence, disappear_seconds,
			get_recent_departures(departed_user_ids, last_departure_at) AS departed_user_ids
	), numbered_messages AS (
		SELECT authorized_messages.*, departed_user_ids,
			gen_random_uuid() AS new_id,
			base_sequence + row_number() OVER (PARTITION BY "conversationId" ORDER BY ordinality) AS new_sequence,
			CASE WHEN kind <> 'system' THEN $2::timestamptz + make_interval(secs => disappear_seconds) END AS expires_at
		FROM authorized_messages JOIN updated_counters USING ("conversationId") WHERE id IS NULL
	), inserted_messages AS (
		INSERT INTO messages (
			id, conversation_id, sender_id, client_id, sequence, change_id, kind, body,
			media_id, reply_to_id, forwarded_from_id, poll, expires_at, created_at
		)
		SELECT new_id, "conversationId", "senderId", "clientId", new_sequence, new_sequence, kind, body,
			"mediaId", "replyToId", "forwardedFromId", poll, expires_at, $2
		FROM numbered_messages
	), first_posts AS (
		UPDATE memberships SET has_posted = true FROM numbered_messages
		WHERE NOT numbered_messages.has_posted AND conversation_id = "conversationId" AND user_id = "senderId"
	)
	SELECT ordinality, new_id AS id, new_sequence AS sequence, expires_at AS "expiresAt",
		false AS "isDuplicate", NOT has_posted AS "isFirstPost", departed_user_ids AS "departedUserIds"
	FROM numbered_messages
	UNION ALL
	SELECT ordinality, id, sequence, NULL, true, false, NULL FROM authorized_messages WHERE id IS NOT NULL`;

/** Returns one result per message, in order: undefined where the sender may not post. */
export async function insertMessages(
	database: Database,
	messages: NewMessage[],
	now: Date,
): Promise<(InsertResult | undefined)[]> {
	const createdAt = now.toISOString();
	const { rows } = await database.query<Omit<InsertResult, "createdAt"> & { ordinality: number }>({
		name: "insert_messages",
		text: INSERT_MESSAGES,
		values: [JSON.stringify(messages), createdAt],
	});
	const resultsByIndex = new Map(rows.map((row) => [row.ordinality - 1, { createdAt, ...row }]));
	return messages.map((_, index) => resultsByIndex.get(index));
}
