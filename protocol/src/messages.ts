import { z } from "zod";
import { MAX_MESSAGE_LENGTH } from "./limits";
import { MEDIA_KINDS, type Media } from "./media";
import { createPollSchema, type Poll, type PollVote } from "./polls";
import type { Reaction, ReactionCount } from "./reactions";
import type { SystemEvent } from "./system-events";
import { createRequiredTextSchema, createTextSchema, hasVisibleCharacter, idSchema } from "./text";
import type { UserProfile } from "./users";

export type MessageKind = "text" | "voice" | "image" | "video" | "file" | "poll" | "system";

/** `pending` and `failed` exist only in a device's outbox. */
export type MessageStatus = "pending" | "sent" | "delivered" | "read" | "failed";

export interface Message {
	id: string;
	clientId: string;
	conversationId: string;
	senderId: string;
	/** The value of the conversation's counter that created the message. Fixes its order. */
	sequence: number;
	/** The value of the conversation's counter at the message's latest change. */
	changeId: number;
	kind: MessageKind;
	systemEvent: SystemEvent | null;
	body: string | null;
	mediaId: string | null;
	media: Media | null;
	replyToId: string | null;
	forwardedFromId: string | null;
	pinned: boolean;
	/** Beyond `sent` only in the sender's own pages. Receipts advance it on the device. */
	status: MessageStatus;
	deleted: boolean;
	expiresAt: string | null;
	editedAt: string | null;
	createdAt: string;
	poll: Poll | null;
	/** The most used first. */
	reactions: ReactionCount[];
	/** The viewer's `emojiCode`. Absent from a broadcast. */
	ownReaction?: string | null;
	/** The viewer's vote in the poll. Absent from a broadcast. */
	ownOptionIndexes?: number[];
}

export interface MessagePage {
	messages: Message[];
	hasMore: boolean;
}

export interface SyncPage extends MessagePage {
	nextChangeId: number;
}

export interface Receipt {
	userId: string;
	/** The receipt covers no message before this sequence, because the member joined later. */
	joinedSequence: number;
	deliveredSequence: number;
	/** 0 when either the member or the viewer has read receipts off. */
	readSequence: number;
}

/** `userId` has reached `status` for every message up to `sequence`. */
export interface StatusEvent extends UpdateStatusInput {
	userId: string;
	sequence: number;
}

export interface MessageReceipt {
	user: UserProfile;
	status: "sent" | "delivered" | "read";
}

/** Who did what with one message. A list that the viewer may not know is empty. */
export interface MessageInfo {
	receipts: MessageReceipt[];
	reactions: Reaction[];
	votes: PollVote[];
}

const counterSchema = z.int32().nonnegative();

export const messageBodySchema = createRequiredTextSchema(MAX_MESSAGE_LENGTH);

/** A blank caption counts as none. */
const captionSchema = createTextSchema(MAX_MESSAGE_LENGTH)
	.transform((caption) => (hasVisibleCharacter(caption) ? caption : undefined))
	.optional();

const baseSendSchema = z.object({
	conversationId: idSchema,
	clientId: idSchema,
	replyToId: idSchema.optional(),
	/** The server copies this message's content. The content in the payload only draws the pending bubble. */
	forwardedFromId: idSchema.optional(),
});

export const sendMessageSchema = z.discriminatedUnion("kind", [
	baseSendSchema.extend({ kind: z.literal("text"), body: messageBodySchema }),
	baseSendSchema.extend({ kind: z.literal("poll"), poll: createPollSchema }),
	baseSendSchema.extend({ kind: z.enum(MEDIA_KINDS), mediaId: idSchema, body: captionSchema }),
]);

const forwardMessageSchema = baseSendSchema.required({ forwardedFromId: true });

/** The payload of `message:send`. A forward may omit its content. */
export const sendPayloadSchema = sendMessageSchema.or(forwardMessageSchema);

export const syncMessagesSchema = z.object({
	conversationId: idSchema,
	lastSeenId: counterSchema,
});

const sequenceParameterSchema = z.coerce.number().pipe(counterSchema).optional();

export const listMessagesSchema = z
	.object({ beforeSequence: sequenceParameterSchema, afterSequence: sequenceParameterSchema })
	.refine((query) => query.beforeSequence === undefined || query.afterSequence === undefined, {
		path: ["afterSequence"],
		error: "cannot be combined with beforeSequence",
	});

export const messageReferenceSchema = z.object({ messageId: idSchema });
export const editMessageSchema = messageReferenceSchema.extend({ body: messageBodySchema });
export const deleteMessageSchema = messageReferenceSchema.extend({ deleteScope: z.enum(["me", "everyone"]) });
export const pinMessageSchema = messageReferenceSchema.extend({ pinned: z.boolean() });
export const cancelSendSchema = z.object({ clientId: idSchema });

export const updateStatusSchema = z.object({
	conversationId: idSchema,
	messageId: idSchema,
	status: z.enum(["delivered", "read"]),
});

export type SendMessageInput = z.infer<typeof sendMessageSchema>;
export type ForwardMessageInput = z.infer<typeof forwardMessageSchema>;
export type SendPayload = z.infer<typeof sendPayloadSchema>;
export type ListMessagesInput = z.infer<typeof listMessagesSchema>;
export type MessageReference = z.infer<typeof messageReferenceSchema>;
export type EditMessageInput = z.infer<typeof editMessageSchema>;
export type DeleteMessageInput = z.infer<typeof deleteMessageSchema>;
export type PinMessageInput = z.infer<typeof pinMessageSchema>;
export type CancelSendInput = z.infer<typeof cancelSendSchema>;
export type SyncMessagesInput = z.infer<typeof syncMessagesSchema>;
export type UpdateStatusInput = z.infer<typeof updateStatusSchema>;
