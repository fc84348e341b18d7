import type { ChangePasswordInput } from "@tern/protocol/auth";
import type { ServerContext } from "../context";
import { updatePasswordHash } from "./account-queries";
import { hashPassword, requirePassword } from "./passwords";
import { revokeOtherSessions } from "./sessions";

/** Signs out every device except `sessionId`. */
export async function changePassword(
	context: ServerContext,
	userId: string,
	sessionId: string,
	{ password, newPassword }: ChangePasswordInput,
): Promise<void> {
	await requirePassword(context, userId, password);
	await updatePasswordHash(context.database, userId, await hashPassword(newPassword));
	await revokeOtherSessions(context, userId, sessionId);
}
