import { MESSAGE_PAGE_SIZE } from "@tern/protocol/limits";
import { GALLERY_KINDS, type ListGalleryInput } from "@tern/protocol/media";
import type { Message, MessagePage } from "@tern/protocol/messages";
import { type Database, queryRows } from "../core/database";
import { SELECT_VISIBLE_MESSAGES } from "../messages/queries";

/** Messages with media, newest first. */
export async function getGalleryPage(
	database: Database,
	viewerId: string,
	now: Date,
	conversationId: string,
	{ category, beforeSequence }: ListGalleryInput,
): Promise<MessagePage> {
	const rows = await queryRows<Message>(
		database,
		`${SELECT_VISIBLE_MESSAGES}
		WHERE message.conversation_id = $3 AND message.kind = ANY($4) AND NOT message.deleted
			AND ($5::integer IS NULL OR message.sequence < $5)
		ORDER BY message.sequence DESC LIMIT $6`,
		[viewerId, now, conversationId, GALLERY_KINDS[category], beforeSequence, MESSAGE_PAGE_SIZE + 1],
	);
	return { messages: rows.slice(0, MESSAGE_PAGE_SIZE), hasMore: rows.length > MESSAGE_PAGE_SIZE };
}
