import { ApiError, type ErrorCode, isTransientErrorCode } from "@tern/protocol/errors";
import type { ScheduledMessage } from "@tern/protocol/scheduled-messages";
import { Semaphore } from "async-mutex";
import type { ServerContext } from "../context";
import { runTransaction } from "../core/database";
import { scheduleRecurringJob } from "../core/job-queue";
import { getUserRoom } from "../core/rooms";
import { sendMessage } from "../messages/send-message";
import { pushToUsers } from "../push/send-pushes";
import { deleteScheduledRow, isSenderSuspended, listDueIds, lockDueMessage, markRefused } from "./queries";

const QUEUE_NAME = "send-scheduled-messages";
const REFUSAL_TTL_SECONDS = 7 * 86_400;
/** A delivery holds one connection while its send uses another, so many at once could exhaust the pool and deadlock. */
const deliverySemaphore = new Semaphore(2);

export function emitScheduleUpdate({ io }: ServerContext, senderId: string): void {
	io.to(getUserRoom(senderId)).emit("scheduled-message:update");
}

/** Sends through the ordinary path, which checks that the sender may still post. Returns the code of a refusal. */
async function attemptSend(context: ServerContext, message: ScheduledMessage): Promise<ErrorCode | null> {
	const { senderId, conversationId, clientId, body } = message;
	const replyToId = message.replyToId ?? undefined;
	if (await isSenderSuspended(context.database, senderId)) return "account_suspended";
	try {
		await sendMessage(context, senderId, { kind: "text", conversationId, clientId, body, replyToId });
		return null;
	} catch (error) {
		if (!(error instanceof ApiError) || isTransientErrorCode(error.code)) throw error;
		// "message_gone" means that an earlier attempt stored the message.
		return error.code === "message_gone" ? null : error.code;
	}
}

function pushRefusal(context: ServerContext, { id, senderId }: ScheduledMessage): Promise<void> {
	return pushToUsers(context, [senderId], {
		type: "alert",
		category: "direct",
		title: { en: "Scheduled message not sent", es: "No se envió el mensaje programado" },
		body: { en: "You can no longer post in that chat.", es: "Ya no puedes escribir en ese chat." },
		ttlSeconds: REFUSAL_TTL_SECONDS,
		data: { route: "/scheduled-messages", tag: `scheduled-message:${id}` },
	});
}

/**
 * The row lock makes an edit, a cancellation or another process wait for the result.
 * After a crash between the send and the commit, `clientId` stops the next attempt from storing a second copy.
 */
async function lockAndDeliver(context: ServerContext, id: string): Promise<void> {
	const result = await runTransaction(context.database, async (transaction) => {
		const message = await lockDueMessage(transaction, id, context.clock.now());
		if (!message) return undefined;
		const errorCode = await attemptSend(context, message);
		if (errorCode) await markRefused(transaction, id, errorCode);
		else await deleteScheduledRow(transaction, message.senderId, id);
		return { ...message, errorCode };
	});
	if (!result) return;
	emitScheduleUpdate(context, result.senderId);
	if (result.errorCode) await pushRefusal(context, result);
}

export function deliverIfDue(context: ServerContext, id: string): Promise<void> {
	return deliverySemaphore.runExclusive(() => lockAndDeliver(context, id));
}

export async function deliverDueMessages(context: ServerContext): Promise<void> {
	for (const id of await listDueIds(context.database, context.clock.now())) {
		// The next run retries a failure, which must not delay other users' messages.
		await deliverIfDue(context, id).catch((error) => context.logger.error({ error, id }, "scheduled send failed"));
	}
}

/** Runs the delivery at `sendAt`. If this job is lost, the recurring one delivers within a minute. */
export async function enqueueDelivery({ jobQueue }: ServerContext, sendAt: string): Promise<void> {
	await jobQueue.send(QUEUE_NAME, {}, { startAfter: new Date(sendAt) });
}

export function registerScheduledMessageJobs(context: ServerContext): Promise<void> {
	return scheduleRecurringJob(context, QUEUE_NAME, "* * * * *", () => deliverDueMessages(context));
}
