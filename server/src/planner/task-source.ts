import { ApiError } from "@tern/protocol/errors";
import type { TaskSource } from "@tern/protocol/tasks";
import type { ServerContext } from "../context";
import { findVisibleMessage } from "../messages/queries";

/** A message that is not visible is accepted: the user may have lost access while the task waited on the phone. */
export async function validateTaskSource(
	{ database, clock }: ServerContext,
	userId: string,
	source: TaskSource | undefined,
): Promise<void> {
	if (source?.type !== "message") return;
	const message = await findVisibleMessage(database, userId, clock.now(), source.messageId);
	if (message?.expiresAt) throw new ApiError("forbidden", `source.messageId=${message.id} is a disappearing message`);
}
