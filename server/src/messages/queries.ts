import { ApiError } from "@tern/protocol/errors";
import { MESSAGE_PAGE_SIZE } from "@tern/protocol/limits";
import type { ListMessagesInput, Message, MessagePage, SyncMessagesInput, SyncPage } from "@tern/protocol/messages";
import { type Database, queryIds, queryOptionalRow, queryRows } from "../core/database";
import { SELECT_MEDIA } from "../media/queries";
import { createNotMemberError } from "../memberships/queries";

const SYNC_PAGE_SIZE = 200;
const MAX_SEQUENCE = 2 ** 31 - 1;

/** `ownerId` is the sender, because the uploader's id would name the source of a forward. */
const MEDIA_COLUMN = `
	(
		SELECT to_jsonb(attachment) || jsonb_build_object('ownerId', message.sender_id)
		FROM (${SELECT_MEDIA} WHERE media.id = message.media_id) attachment
	) AS media`;

const POLL_COLUMN = `
	CASE WHEN message.poll IS NOT NULL THEN message.poll || jsonb_build_object(
		'closed', message.poll_closed,
		'voterCount', (SELECT count(DISTINCT user_id) FROM poll_votes WHERE message_id = message.id),
		'voteCounts', ARRAY(
			SELECT count(vote.user_id) FROM generate_series(0, jsonb_array_length(message.poll->'options') - 1) option(index)
			LEFT JOIN poll_votes vote ON vote.message_id = message.id AND vote.option_index = option.index
			GROUP BY option.index ORDER BY option.index
		)
	) END AS poll`;

const REACTIONS_COLUMN = `
	to_json(ARRAY(
		SELECT json_build_object('emojiCode', emoji_code, 'reactionCount', count(*)) FROM reactions
		WHERE message_id = message.id GROUP BY emoji_code ORDER BY count(*) DESC, min(reactions.created_at), emoji_code
	)) AS reactions`;

/** The fields of a `Message` that are the same for every member. */
const SHARED_COLUMNS = `
	message.id,
	message.client_id AS "clientId",
	message.conversation_id AS "conversationId",
	message.sender_id AS "senderId",
	message.sequence,
	message.change_id AS "changeId",
	message.kind,
	message.system_event AS "systemEvent",
	message.body,
	message.media_id AS "mediaId",
	${MEDIA_COLUMN},
	message.reply_to_id AS "replyToId",
	message.forwarded_from_id AS "forwardedFromId",
	message.pinned,
	message.deleted,
	format_timestamp(message.expires_at) AS "expiresAt",
	format_timestamp(message.edited_at) AS "editedAt",
	format_timestamp(message.created_at) AS "createdAt",
	${POLL_COLUMN},
	${REACTIONS_COLUMN}`;

const DELIVERY_RECEIPTS = `visible_receipts($1) receipt
	WHERE receipt.conversation_id = message.conversation_id
		AND message.sequence BETWEEN receipt.joined_sequence AND receipt.delivered_sequence`;

/** The fields that depend on the viewer, `$1`. */
const VIEWER_COLUMNS = `
	CASE
		WHEN message.sender_id <> $1 THEN 'sent'
		WHEN EXISTS (SELECT FROM ${DELIVERY_RECEIPTS} AND receipt.read_sequence >= message.sequence) THEN 'read'
		WHEN EXISTS (SELECT FROM ${DELIVERY_RECEIPTS}) THEN 'delivered'
		ELSE 'sent'
	END AS status,
	(SELECT emoji_code FROM reactions WHERE message_id = message.id AND user_id = $1) AS "ownReaction",
	ARRAY(SELECT option_index FROM poll_votes WHERE message_id = message.id AND user_id = $1 ORDER BY 1) AS "ownOptionIndexes"`;

/** `$1` is the viewer's id and `$2` the current time. */
export const SELECT_VISIBLE_MESSAGES = `SELECT ${SHARED_COLUMNS}, ${VIEWER_COLUMNS} FROM visible_messages($1, $2) message`;

export function findVisibleMessage(
	database: Database,
	viewerId: string,
	now: Date,
	messageId: string,
): Promise<Message | undefined> {
	return queryOptionalRow(database, `${SELECT_VISIBLE_MESSAGES} WHERE message.id = $3`, [viewerId, now, messageId]);
}

/** The error is the same for a message that does not exist, so that ids cannot be probed. */
export async function requireVisibleMessage(
	database: Database,
	viewerId: string,
	now: Date,
	messageId: string,
): Promise<Message> {
	const message = await findVisibleMessage(database, viewerId, now, messageId);
	if (!message) throw new ApiError("not_found", `messageId=${messageId} does not exist`);
	return message;
}

export async function findSentMessageId(
	database: Database,
	senderId: string,
	clientId: string,
): Promise<string | undefined> {
	const sql = "SELECT id FROM messages WHERE sender_id = $1 AND client_id = $2";
	return (await queryOptionalRow<{ id: string }>(database, sql, [senderId, clientId]))?.id;
}

/** Returns the newest first. */
export function listPinnedMessages(
	database: Database,
	viewerId: string,
	now: Date,
	conversationId: string,
): Promise<Message[]> {
	return queryRows(
		database,
		`${SELECT_VISIBLE_MESSAGES} WHERE message.conversation_id = $3 AND message.pinned ORDER BY message.sequence DESC`,
		[viewerId, now, conversationId],
	);
}

/** Returns an unexpired message without viewer-specific fields, as events carry it. */
export function findBroadcastMessage(database: Database, now: Date, messageId: string): Promise<Message | undefined> {
	return queryOptionalRow(
		database,
		`SELECT ${SHARED_COLUMNS}, 'sent' AS status FROM messages message WHERE id = $1 AND (expires_at IS NULL OR expires_at > $2)`,
		[messageId, now],
	);
}

/** Returns the members who may not see `message`: they joined after it, deleted it for themselves or just left. */
export function listExcludedMemberIds(database: Database, now: Date, message: Message): Promise<string[]> {
	return queryIds(
		database,
		`SELECT user_id AS id FROM memberships member
		WHERE conversation_id = $1 AND NOT EXISTS (SELECT FROM visible_messages(member.user_id, $3) WHERE id = $2)
		UNION ALL
		SELECT unnest(get_recent_departures(departed_user_ids, last_departure_at)) FROM conversations WHERE id = $1`,
		[message.conversationId, message.id, now],
	);
}

/** `hasMore` refers to newer messages when `afterSequence` is given, otherwise to older ones. */
export async function getMessagePage(
	database: Database,
	viewerId: string,
	now: Date,
	conversationId: string,
	{ beforeSequence = MAX_SEQUENCE, afterSequence }: ListMessagesInput,
): Promise<MessagePage> {
	const isAscending = afterSequence !== undefined;
	const rows = await queryRows<Message>(
		database,
		`${SELECT_VISIBLE_MESSAGES} WHERE message.conversation_id = $3 AND message.sequence > $4 AND message.sequence < $5
			-- Implied by visibility, but only this form ends the index scan where the viewer's history starts.
			AND message.sequence >= (SELECT joined_sequence FROM memberships WHERE conversation_id = $3 AND user_id = $1)
		ORDER BY message.sequence ${isAscending ? "ASC" : "DESC"} LIMIT $6`,
		[viewerId, now, conversationId, afterSequence ?? 0, beforeSequence, MESSAGE_PAGE_SIZE + 1],
	);
	const messages = rows.slice(0, MESSAGE_PAGE_SIZE);
	return { messages: isAscending ? messages : messages.reverse(), hasMore: rows.length > MESSAGE_PAGE_SIZE };
}

/** One statement, so the rows and the counter come from one snapshot. */
export async function getSyncPage(
	database: Database,
	viewerId: string,
	now: Date,
	{ conversationId, lastSeenId }: SyncMessagesInput,
): Promise<SyncPage> {
	const snapshot = await queryOptionalRow<{ lastChangeId: number; rows: Message[] }>(
		database,
		`SELECT last_change_id AS "lastChangeId", (
			SELECT coalesce(json_agg(change), '[]') FROM (
				-- Unchanged and changed rows are found through separate indexes.
				(
					${SELECT_VISIBLE_MESSAGES}
					WHERE message.conversation_id = $3 AND message.sequence > $4 AND message.change_id <= message.sequence
					ORDER BY message.sequence LIMIT $5
				) UNION ALL (
					${SELECT_VISIBLE_MESSAGES}
					WHERE message.conversation_id = $3 AND message.change_id > $4 AND message.change_id > message.sequence
					ORDER BY message.change_id LIMIT $5
				)
				ORDER BY "changeId" LIMIT $5
			) change
		) AS rows
		FROM conversations JOIN memberships ON conversation_id = id AND user_id = $1
		WHERE id = $3`,
		[viewerId, now, conversationId, lastSeenId, SYNC_PAGE_SIZE + 1],
	);
	if (!snapshot) throw createNotMemberError(conversationId);

	const firstOmittedRow = snapshot.rows[SYNC_PAGE_SIZE];
	return {
		messages: snapshot.rows.slice(0, SYNC_PAGE_SIZE),
		nextChangeId: firstOmittedRow ? firstOmittedRow.changeId - 1 : snapshot.lastChangeId,
		hasMore: firstOmittedRow !== undefined,
	};
}
