import { z } from "zod";
import type { ErrorCode } from "./errors";
import { messageBodySchema } from "./messages";
import { idSchema } from "./text";
import { instantSchema } from "./time";

export const MAX_SCHEDULED_MESSAGES = 100;
export const MAX_SCHEDULE_DAYS = 365;

export interface ScheduledMessage {
	id: string;
	senderId: string;
	conversationId: string;
	/** The sent message has the same `clientId`. */
	clientId: string;
	body: string;
	replyToId: string | null;
	sendAt: string;
	/** Why the send was refused. Null while the message is waiting. */
	errorCode: ErrorCode | null;
}

export const scheduledFieldsSchema = z.object({ body: messageBodySchema, sendAt: instantSchema });

export const scheduleMessageSchema = scheduledFieldsSchema.extend({
	conversationId: idSchema,
	clientId: idSchema,
	replyToId: idSchema.optional(),
});

export const updateScheduledMessageSchema = scheduledFieldsSchema.partial();

export type ScheduledFields = z.infer<typeof scheduledFieldsSchema>;
export type ScheduleMessageInput = z.infer<typeof scheduleMessageSchema>;

export function isValidSendTime(sendAt: string, nowMs: number): boolean {
	const delayMs = Date.parse(sendAt) - nowMs;
	return delayMs > 0 && delayMs <= MAX_SCHEDULE_DAYS * 86_400_000;
}
