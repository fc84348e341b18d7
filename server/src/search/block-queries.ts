import type pg from "pg";
import { type Database, queryRows, runTransaction } from "../core/database";

/** Sequences per row of `search_blocks`. The trigger `delete_search_block` has the same value. */
export const BLOCK_LENGTH = 1_000;

interface SearchBlock {
	conversationId: string;
	blockIndex: number;
}

/** Returns blocks that have no row and can receive no further message. */
export function listUnindexedBlocks(database: Database, maxCount: number): Promise<SearchBlock[]> {
	return queryRows(
		database,
		`SELECT id AS "conversationId", index AS "blockIndex"
		FROM conversations, generate_series(0, last_change_id / ${BLOCK_LENGTH} - 1) index
		WHERE last_change_id >= ${BLOCK_LENGTH}
			AND NOT EXISTS (SELECT FROM search_blocks WHERE conversation_id = id AND block_index = index)
		LIMIT $1`,
		[maxCount],
	);
}

export function insertSearchBlock(pool: pg.Pool, { conversationId, blockIndex }: SearchBlock): Promise<void> {
	return runTransaction(pool, async (transaction) => {
		// The conversation's deletion takes these two locks in the same order.
		const { rowCount } = await transaction.query("SELECT FROM conversations WHERE id = $1 FOR KEY SHARE", [
			conversationId,
		]);
		if (rowCount === 0) return;
		await transaction.query("SELECT pg_advisory_xact_lock(get_search_lock_key($1))", [conversationId]);
		await transaction.query(
			`INSERT INTO search_blocks (conversation_id, block_index, words)
			SELECT $1, $2, coalesce(string_agg(DISTINCT word COLLATE "C", ' '), '')
			FROM messages
			LEFT JOIN media ON media.id = media_id AND messages.kind = 'file'
			CROSS JOIN string_to_table(fold_message_text(concat_ws(' ', body, poll->>'question', file_name)), ' ') word
			WHERE conversation_id = $1 AND sequence >= $2 * ${BLOCK_LENGTH} AND sequence < ($2 + 1) * ${BLOCK_LENGTH}
			ON CONFLICT DO NOTHING`,
			[conversationId, blockIndex],
		);
	});
}
