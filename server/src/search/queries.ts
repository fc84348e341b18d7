import { MESSAGE_PAGE_SIZE } from "@tern/protocol/limits";
import type { Message, MessagePage } from "@tern/protocol/messages";
import { getSearchTerms, type SearchMessagesInput } from "@tern/protocol/search";
import { type Database, queryRows } from "../core/database";
import { SELECT_VISIBLE_MESSAGES } from "../messages/queries";
import { BLOCK_LENGTH } from "./block-queries";

const RANGE_LENGTH = 100;

// The blocks of `conversation` that `member` can see and that may hold a match, newest first.
const CANDIDATE_BLOCKS = `
	SELECT index * ${BLOCK_LENGTH} AS first_sequence
	FROM generate_series(conversation.last_change_id / ${BLOCK_LENGTH}, member.joined_sequence / ${BLOCK_LENGTH}, -1) index
	WHERE coalesce(
		(SELECT words LIKE ALL ($4) FROM search_blocks WHERE conversation_id = conversation.id AND block_index = index), true
	)`;

// Reads each of the viewer's conversations backwards, one range of sequences at a time, and stops at a page of matches.
// Given a whole conversation, the planner would filter all of it and then sort. A lateral join keeps the ranges' order.
const SEARCH_MESSAGES = `
	WITH matches AS (
		SELECT match.*
		FROM memberships member
		JOIN conversations conversation ON conversation.id = member.conversation_id
		CROSS JOIN LATERAL (
			SELECT message.*
			FROM (${CANDIDATE_BLOCKS}) block
			CROSS JOIN generate_series(
				least(first_sequence + ${BLOCK_LENGTH - 1}, conversation.last_change_id), first_sequence, -${RANGE_LENGTH}
			) range_end
			CROSS JOIN LATERAL (
				SELECT id, created_at, sequence FROM visible_messages($1, $2)
				WHERE conversation_id = member.conversation_id
					AND sequence BETWEEN greatest(range_end - ${RANGE_LENGTH - 1}, first_sequence) AND range_end
					AND (
						fold_message_text(coalesce(body, poll->>'question')) LIKE ALL ($4)
						OR (kind = 'file' AND (SELECT fold_message_text(file_name) FROM media WHERE media.id = media_id) LIKE ALL ($4))
					)
				ORDER BY sequence DESC
			) message
			LIMIT $5::bigint + $6::bigint
		) match
		WHERE member.user_id = $1 AND ($3::uuid IS NULL OR member.conversation_id = $3)
		ORDER BY created_at DESC, sequence DESC, id LIMIT $5 OFFSET $6
	)
	SELECT result.*
	FROM matches CROSS JOIN LATERAL (${SELECT_VISIBLE_MESSAGES} WHERE message.id = matches.id LIMIT 1) result
	ORDER BY matches.created_at DESC, matches.sequence DESC, matches.id`;

function createSubstringPattern(term: string): string {
	return `%${term.replace(/[\\%_]/g, "\\$&")}%`;
}

/** Returns a page of matches, newest first. */
export async function searchMessages(
	database: Database,
	viewerId: string,
	now: Date,
	{ query, conversationId, offset }: SearchMessagesInput,
): Promise<MessagePage> {
	const patterns = getSearchTerms(query).map(createSubstringPattern);
	const values = [viewerId, now, conversationId, patterns, MESSAGE_PAGE_SIZE + 1, offset];
	const rows = await queryRows<Message>(database, SEARCH_MESSAGES, values);
	return { messages: rows.slice(0, MESSAGE_PAGE_SIZE), hasMore: rows.length > MESSAGE_PAGE_SIZE };
}
