import { ApiError, createFieldError } from "@tern/protocol/errors";
import {
	isValidSendTime,
	MAX_SCHEDULE_DAYS,
	MAX_SCHEDULED_MESSAGES,
	type ScheduledFields,
	type ScheduledMessage,
	type ScheduleMessageInput,
} from "@tern/protocol/scheduled-messages";
import type { ServerContext } from "../context";
import { requirePostingMembership } from "../memberships/queries";
import { prepareMessage } from "../messages/prepare-message";
import { deliverIfDue, emitScheduleUpdate, enqueueDelivery } from "./delivery";
import { deleteScheduledRow, insertScheduledMessage, listScheduledMessages, updateScheduledRow } from "./queries";

function createNotFoundError(id: string): ApiError {
	return new ApiError("not_found", `no scheduled message with id=${id}: it may have been sent or cancelled`);
}

function requireValidSendTime({ clock }: ServerContext, sendAt: string): void {
	if (!isValidSendTime(sendAt, clock.now().getTime()))
		throw createFieldError("sendAt", `is in the past, or exceeds maxDays=${MAX_SCHEDULE_DAYS}`);
}

/** A repeated `clientId` returns the first scheduled message. */
export async function scheduleMessage(
	context: ServerContext,
	senderId: string,
	input: ScheduleMessageInput,
): Promise<ScheduledMessage> {
	const { database } = context;
	const existingMessages = await listScheduledMessages(database, senderId);
	const duplicate = existingMessages.find(({ clientId }) => clientId === input.clientId);
	if (duplicate) return duplicate;

	await requirePostingMembership(database, senderId, input.conversationId);
	requireValidSendTime(context, input.sendAt);
	await prepareMessage(context, senderId, { ...input, kind: "text" });
	if (existingMessages.length >= MAX_SCHEDULED_MESSAGES)
		throw new ApiError("schedule_limit_reached", `scheduled messages exceed maxCount=${MAX_SCHEDULED_MESSAGES}`);

	const message = await insertScheduledMessage(database, senderId, input);
	await enqueueDelivery(context, message.sendAt);
	emitScheduleUpdate(context, senderId);
	return message;
}

export async function updateScheduledMessage(
	context: ServerContext,
	senderId: string,
	id: string,
	changes: Partial<ScheduledFields>,
): Promise<ScheduledMessage> {
	if (changes.sendAt) requireValidSendTime(context, changes.sendAt);
	const message = await updateScheduledRow(context.database, senderId, id, changes);
	if (!message) throw createNotFoundError(id);
	if (changes.sendAt) await enqueueDelivery(context, changes.sendAt);
	emitScheduleUpdate(context, senderId);
	return message;
}

export async function sendScheduledMessageNow(context: ServerContext, senderId: string, id: string): Promise<void> {
	const sendAt = context.clock.now().toISOString();
	if (!(await updateScheduledRow(context.database, senderId, id, { sendAt }))) throw createNotFoundError(id);
	await deliverIfDue(context, id);
}

export async function cancelScheduledMessage(context: ServerContext, senderId: string, id: string): Promise<void> {
	if (!(await deleteScheduledRow(context.database, senderId, id))) throw createNotFoundError(id);
	emitScheduleUpdate(context, senderId);
}
