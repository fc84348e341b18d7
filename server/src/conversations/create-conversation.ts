import type { Conversation, CreateConversationInput, CreateGroupInput } from "@tern/protocol/conversations";
import { createFieldError } from "@tern/protocol/errors";
import type { ServerContext } from "../context";
import { runTransaction } from "../core/database";
import { admitMembers, requireAddableUsers } from "../memberships/admission";
import { updateRole } from "../memberships/member-queries";
import { addUsersToRoom } from "../memberships/socket-rooms";
import { requireProfile } from "../users/queries";
import { insertConversation, requireConversation, upsertDirectConversation } from "./queries";
import { broadcastConversationChange, insertSystemMessage } from "./system-messages";

async function createDirectConversation(context: ServerContext, userId: string, peerId: string): Promise<string> {
	if (peerId === userId) throw createFieldError("memberIds", "must name a user other than the caller");
	await requireProfile(context.database, peerId);

	const conversationId = await upsertDirectConversation(context.database, userId, peerId, context.clock.now());
	addUsersToRoom(context, conversationId, [userId, peerId]);
	return conversationId;
}

async function createGroupOrChannel(context: ServerContext, ownerId: string, input: CreateGroupInput): Promise<string> {
	await context.rateLimiter.consumePoints("groupsPerUser", ownerId);
	await requireAddableUsers(context.database, ownerId, input.memberIds);
	const now = context.clock.now();

	const { conversationId, userIds, messageId } = await runTransaction(context.database, async (transaction) => {
		const conversationId = await insertConversation(transaction, ownerId, input, now);
		const conversation = { conversationId, conversationType: input.type };
		const userIds = await admitMembers(transaction, conversation, [ownerId, ...input.memberIds], now);
		await updateRole(transaction, conversationId, ownerId, "owner");
		const event = { type: `${input.type}_created` } as const;
		const messageId = await insertSystemMessage(transaction, { conversationId, actorId: ownerId, event }, now);
		return { conversationId, userIds, messageId };
	});

	addUsersToRoom(context, conversationId, userIds);
	await broadcastConversationChange(context, conversationId, [messageId]);
	return conversationId;
}

export async function createConversation(
	context: ServerContext,
	userId: string,
	input: CreateConversationInput,
): Promise<Conversation> {
	const conversationId =
		input.type === "direct"
			? await createDirectConversation(context, userId, input.memberIds[0])
			: await createGroupOrChannel(context, userId, input);
	return requireConversation(context.database, userId, context.clock.now(), conversationId);
}
