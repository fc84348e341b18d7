import { insertSystemMessage } from "../conversations/system-messages";
import type { Database } from "../core/database";
import { updateRole } from "../memberships/member-queries";

/** Returns the id of the system message that names the new owner. */
export async function transferOwnership(
	transaction: Database,
	conversationId: string,
	previousOwnerId: string,
	newOwnerId: string,
	now: Date,
): Promise<string> {
	await updateRole(transaction, conversationId, newOwnerId, "owner");
	return insertSystemMessage(
		transaction,
		{ conversationId, actorId: previousOwnerId, event: { type: "owner_changed", userIds: [newOwnerId] } },
		now,
	);
}
