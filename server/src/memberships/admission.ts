import { getDefaultRole, MAX_GROUP_MEMBERS } from "@tern/protocol/conversations";
import { ApiError } from "@tern/protocol/errors";
import type { Database } from "../core/database";
import { countMembers, insertMembers, listCandidates } from "./member-queries";
import type { ConversationKey } from "./queries";

/** A block and a privacy setting give the same refusal, so that the caller cannot tell them apart. */
export async function requireAddableUsers(database: Database, actorId: string, memberIds: string[]): Promise<void> {
	const candidates = await listCandidates(database, actorId, memberIds);
	const isAddableById = new Map(candidates.map(({ id, isAddable }) => [id, isAddable]));
	const unknownId = memberIds.find((id) => !isAddableById.has(id));
	if (unknownId) throw new ApiError("not_found", `memberIds: userId=${unknownId} does not exist`);

	const refusedPaths = memberIds.flatMap((id, index) => (isAddableById.get(id) ? [] : `memberIds.${index}`));
	if (refusedPaths.length === 0) return;
	const message = "does not allow the caller to add them";
	throw new ApiError("member_not_addable", `${refusedPaths.join(", ")}: ${message}`, {
		fields: Object.fromEntries(refusedPaths.map((path) => [path, message])),
	});
}

/** Returns the ids of those who were not members yet. `transaction` must hold the conversation's row lock. */
export async function admitMembers(
	transaction: Database,
	{ conversationId, conversationType }: ConversationKey,
	userIds: string[],
	now: Date,
): Promise<string[]> {
	const addedIds = await insertMembers(transaction, conversationId, userIds, getDefaultRole(conversationType), now);
	if (conversationType === "group") {
		const memberCount = await countMembers(transaction, conversationId);
		if (memberCount > MAX_GROUP_MEMBERS)
			throw new ApiError("group_full", `memberCount=${memberCount} exceeds maxMembers=${MAX_GROUP_MEMBERS}`);
	}
	return addedIds;
}
