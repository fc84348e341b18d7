import type { Conversation, CreateConversationInput } from "@tern/protocol/conversations";
import { ApiError, createFieldError } from "@tern/protocol/errors";
import type { ServerContext } from "../context";
import { addUsersToRoom } from "../memberships/socket-rooms";
import { findProfile } from "../users/queries";
import { requireConversation, upsertDirectConversation } from "./queries";

export async function createConversation(
	context: ServerContext,
	userId: string,
	input: CreateConversationInput,
): Promise<Conversation> {
	const [peerId] = input.memberIds;
	if (peerId === userId) throw createFieldError("memberIds", "must name a user other than the caller");
	if (!(await findProfile(context.database, peerId)))
		throw new ApiError("not_found", `memberIds: userId=${peerId} does not exist`);

	const now = context.clock.now();
	const conversationId = await upsertDirectConversation(context.database, userId, peerId, now);
	addUsersToRoom(context, conversationId, [userId, peerId]);
	return requireConversation(context.database, userId, now, conversationId);
}
