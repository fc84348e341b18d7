import type { SystemEvent } from "@tern/protocol/system-events";
import type { ServerContext } from "../context";
import { type Database, queryRow } from "../core/database";
import { getConversationRoom } from "../core/rooms";
import { broadcastStoredMessage } from "../messages/broadcast-message";

interface NewSystemMessage {
	conversationId: string;
	/** Need not be a current member. */
	actorId: string;
	event: SystemEvent;
}

/** Stores a system message in the transaction of the change that it reports. Returns its id. */
export async function insertSystemMessage(
	database: Database,
	{ conversationId, actorId, event }: NewSystemMessage,
	now: Date,
): Promise<string> {
	const { id } = await queryRow<{ id: string }>(
		database,
		`WITH counter AS (UPDATE conversations SET last_change_id = last_change_id + 1 WHERE id = $1 RETURNING last_change_id)
		INSERT INTO messages (id, client_id, conversation_id, sender_id, sequence, change_id, kind, system_event, created_at)
		SELECT gen_random_uuid(), gen_random_uuid(), $1, $2, last_change_id, last_change_id, 'system', $3, $4 FROM counter
		RETURNING id`,
		[conversationId, actorId, event, now],
	);
	return id;
}

/** Stores and broadcasts a system message. */
export async function postSystemMessage(context: ServerContext, message: NewSystemMessage): Promise<void> {
	const messageId = await insertSystemMessage(context.database, message, context.clock.now());
	await broadcastStoredMessage(context, "message:new", messageId);
}

/** Call after the commit: sends the change's system messages and has every member fetch the conversation again. */
export async function broadcastConversationChange(
	context: ServerContext,
	conversationId: string,
	systemMessageIds: string[],
): Promise<void> {
	for (const messageId of systemMessageIds) await broadcastStoredMessage(context, "message:new", messageId);
	context.io.to(getConversationRoom(conversationId)).emit("conversation:update", { conversationId });
}
