import { createFieldError } from "@tern/protocol/errors";
import type { UpdateUserInput, User } from "@tern/protocol/users";
import type { ServerContext } from "../context";
import { isUniqueViolation } from "../core/database";
import { getUserRoom } from "../core/rooms";
import { broadcastMemberChange } from "../memberships/broadcasts";
import { broadcastPresence } from "../presence/presence";
import { updateUserRow } from "./queries";

/** Fields that change how other members see a conversation. */
const SHARED_FIELDS: (keyof UpdateUserInput)[] = ["displayName", "username", "readReceipts"];

export async function updateUser(context: ServerContext, userId: string, changes: UpdateUserInput): Promise<User> {
	const user = await updateUserRow(context.database, userId, changes).catch((error) => {
		if (!isUniqueViolation(error)) throw error;
		throw createFieldError("username", "belongs to another account", "username_taken");
	});
	context.io.to(getUserRoom(userId)).emit("user:update");
	if (SHARED_FIELDS.some((field) => field in changes)) await broadcastMemberChange(context, userId);
	if ("showLastSeen" in changes) await broadcastPresence(context, userId);
	return user;
}
