import { canManageConversation, type UpdateConversationInput } from "@tern/protocol/conversations";
import { ApiError, createFieldError } from "@tern/protocol/errors";
import type { SystemEvent } from "@tern/protocol/system-events";
import type { ServerContext } from "../context";
import { runTransaction } from "../core/database";
import { requireUnblockedMembership } from "../memberships/queries";
import { type ConversationSettings, getSettings, lockConversation, updateSettings } from "./queries";
import { broadcastConversationChange, insertSystemMessage } from "./system-messages";

function listChangeEvents(previous: ConversationSettings, next: ConversationSettings): SystemEvent[] {
	const events: SystemEvent[] = [];
	if (next.title !== null && next.title !== previous.title) events.push({ type: "title_changed", title: next.title });
	if (next.description !== previous.description) events.push({ type: "description_changed" });
	if (next.disappearSeconds !== previous.disappearSeconds)
		events.push({ type: "timer_changed", disappearSeconds: next.disappearSeconds });
	return events;
}

export async function updateConversation(
	context: ServerContext,
	actorId: string,
	conversationId: string,
	changes: UpdateConversationInput,
): Promise<void> {
	const messageIds = await runTransaction(context.database, async (transaction) => {
		await lockConversation(transaction, conversationId);
		const { conversationType: type, role } = await requireUnblockedMembership(transaction, actorId, conversationId);
		if (!canManageConversation({ type, role }))
			throw new ApiError("forbidden", `role "${role}" cannot change conversationId=${conversationId}`);
		const groupOnlyField = ["title", "description"].find((field) => field in changes);
		if (type === "direct" && groupOnlyField)
			throw createFieldError(groupOnlyField, "does not apply to a direct conversation");

		const previousSettings = await getSettings(transaction, conversationId);
		const settings = { ...previousSettings, ...changes };
		await updateSettings(transaction, conversationId, settings);

		const insertedIds: string[] = [];
		for (const event of listChangeEvents(previousSettings, settings))
			insertedIds.push(await insertSystemMessage(transaction, { conversationId, actorId, event }, context.clock.now()));
		return insertedIds;
	});
	if (messageIds.length > 0) await broadcastConversationChange(context, conversationId, messageIds);
}
