import { type Database, queryRows } from "../core/database";

export interface ExpiredMessages {
	conversationId: string;
	messages: { id: string; sequence: number }[];
	/** The members who joined after at least one of `messages`. */
	laterMembers: { userId: string; joinedSequence: number }[];
}

/** Deletes up to `maxCount` expired messages and, by cascade, the rows that depend on them. */
export function deleteExpiredRows(database: Database, now: Date, maxCount: number): Promise<ExpiredMessages[]> {
	return queryRows(
		database,
		`WITH deleted_messages AS (
			DELETE FROM messages
			WHERE id = ANY(ARRAY(SELECT id FROM messages WHERE expires_at <= $1 ORDER BY expires_at LIMIT $2 FOR UPDATE SKIP LOCKED))
			RETURNING id, conversation_id, sequence
		), batches AS (
			SELECT conversation_id, min(sequence) AS first_sequence,
				json_agg(json_build_object('id', id, 'sequence', sequence) ORDER BY sequence) AS messages
			FROM deleted_messages GROUP BY conversation_id
		)
		SELECT conversation_id AS "conversationId", messages, (
			SELECT coalesce(json_agg(json_build_object('userId', user_id, 'joinedSequence', joined_sequence)), '[]')
			FROM memberships WHERE conversation_id = batches.conversation_id AND joined_sequence > first_sequence
		) AS "laterMembers"
		FROM batches`,
		[now, maxCount],
	);
}
