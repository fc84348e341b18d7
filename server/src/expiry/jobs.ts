import type { ServerContext } from "../context";
import { scheduleRecurringJob } from "../core/job-queue";
import { getConversationRoom, getUserRoom } from "../core/rooms";
import { deleteUnusedMedia } from "../media/cleanup";
import { deleteExpiredRows, type ExpiredMessages } from "./queries";

const BATCH_SIZE = 1_000;

/** Each member learns only the ids of messages that they could see. */
function broadcastExpiry({ io }: ServerContext, { conversationId, messages, laterMembers }: ExpiredMessages): void {
	io.to(getConversationRoom(conversationId))
		.except(laterMembers.map(({ userId }) => getUserRoom(userId)))
		.emit("message:expire", { conversationId, messageIds: messages.map(({ id }) => id) });

	for (const { userId, joinedSequence } of laterMembers) {
		const messageIds = messages.filter(({ sequence }) => sequence >= joinedSequence).map(({ id }) => id);
		if (messageIds.length > 0) io.to(getUserRoom(userId)).emit("message:expire", { conversationId, messageIds });
	}
}

export async function deleteExpiredMessages(context: ServerContext): Promise<void> {
	const now = context.clock.now();
	let batches: ExpiredMessages[];
	do {
		batches = await deleteExpiredRows(context.database, now, BATCH_SIZE);
		for (const batch of batches) broadcastExpiry(context, batch);
	} while (batches.length > 0);
	await deleteUnusedMedia(context);
}

export function registerExpiryJobs(context: ServerContext): Promise<void> {
	return scheduleRecurringJob(context, "delete-expired-messages", "* * * * *", () => deleteExpiredMessages(context));
}
