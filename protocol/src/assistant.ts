import { z } from "zod";
import type { ErrorBody } from "./errors";
import { MAX_MESSAGE_LENGTH } from "./limits";
import type { Proposal } from "./proposals";
import { hasVisibleCharacter, idSchema } from "./text";
import { instantSchema } from "./time";

export const MAX_CONTEXT_TURNS = 20;
export const MAX_SHARED_MESSAGES = 200;
export const MAX_AGENDA_ITEMS = 200;
export const MAX_QUESTION_LENGTH = MAX_MESSAGE_LENGTH;
export const MAX_TOPIC_LENGTH = 200;
export const MAX_SUMMARY_LENGTH = 1_500;
const MAX_TURN_LENGTH = 32_000;
/** A thread's own summary and the excerpts of other threads' summaries. */
const MAX_TOPIC_SUMMARY_LENGTH = 8_000;
/** Base64 of the longest turn at four bytes a character, with room for its envelope. */
const MAX_CIPHERTEXT_LENGTH = 200_000;

const roleSchema = z.enum(["user", "assistant"]);
const ciphertextSchema = z.base64().min(1).max(MAX_CIPHERTEXT_LENGTH);
const fingerprintSchema = z.hash("sha256");

const turnSchema = z.object({
	role: roleSchema,
	content: z.string().max(MAX_TURN_LENGTH).refine(hasVisibleCharacter, "has no visible character"),
});

/** A chat message that the user shares with one request. */
const sharedMessageSchema = z.object({
	author: z.string().max(MAX_TOPIC_LENGTH),
	isFromUser: z.boolean(),
	text: z.string().max(MAX_TURN_LENGTH),
});

/** The user's open tasks, and their meetings and events up to `coversUntil`. The most important items come first. */
const sharedAgendaSchema = z.object({
	coversUntil: instantSchema,
	items: z
		.array(
			z.object({
				kind: z.enum(["task", "event", "meeting"]),
				title: z.string().max(MAX_TURN_LENGTH),
				startAt: instantSchema.optional(),
				endAt: instantSchema.optional(),
				deadline: instantSchema.optional(),
			}),
		)
		.max(MAX_AGENDA_ITEMS),
});

export const summaryRequestSchema = z.object({
	turns: z.array(turnSchema).min(1),
	topicSummary: z.string().max(MAX_TOPIC_SUMMARY_LENGTH).optional(),
});

export const replyRequestSchema = summaryRequestSchema
	.extend({
		sharedMessages: z.array(sharedMessageSchema).max(MAX_SHARED_MESSAGES).optional(),
		agenda: sharedAgendaSchema.optional(),
		allowProposals: z.boolean().optional(),
		languageTag: z
			.string()
			.regex(/^[a-z]{2,8}(-[a-z0-9]{1,8}){0,12}$/i, "is not a BCP 47 language tag")
			.optional(),
	})
	.refine(({ turns }) => turns.at(-1)?.role === "user", { path: ["turns"], error: 'does not end with role="user"' });

export const assistantKeySchema = z.object({ fingerprint: fingerprintSchema });

export const saveAssistantMessageSchema = z.object({ id: idSchema, role: roleSchema, ciphertext: ciphertextSchema });

export const createThreadSchema = z.object({
	id: idSchema,
	keyFingerprint: fingerprintSchema,
	encryptedTopic: ciphertextSchema,
	firstMessage: saveAssistantMessageSchema,
});

export const listThreadsSchema = z.object({ limit: z.coerce.number().pipe(z.int32().positive()).optional() });

export const updateThreadSchema = z
	.object({ encryptedTopic: ciphertextSchema, encryptedContext: ciphertextSchema })
	.partial();

export type Turn = z.infer<typeof turnSchema>;
export type SharedMessage = z.infer<typeof sharedMessageSchema>;
export type SharedAgenda = z.infer<typeof sharedAgendaSchema>;
export type SummaryRequest = z.infer<typeof summaryRequestSchema>;
export type ReplyRequest = z.infer<typeof replyRequestSchema>;
export type EncryptedMessage = z.infer<typeof saveAssistantMessageSchema>;
export type CreateThreadInput = z.infer<typeof createThreadSchema>;
export type UpdateThreadInput = z.infer<typeof updateThreadSchema>;

export interface EncryptedThread {
	id: string;
	encryptedTopic: string;
	/** The rolling summary. Null until the first reply is summarised. */
	encryptedContext: string | null;
	lastMessage: EncryptedMessage;
	updatedAt: string;
}

export interface AssistantUsage {
	usedCount: number;
	dailyLimit: number;
	resetAt: string;
}

/** A part of the reply itself. */
export type ReplyContentEvent = { type: "text"; text: string } | { type: "proposal"; proposal: Proposal };

/** One `data:` frame of `POST /assistant/reply`. The last one is `done` or `error`. */
export type ReplyEvent =
	/** Precedes the content when the oldest of `sharedMessages` did not fit the model's context. */
	| { type: "truncation"; omittedMessageCount: number }
	| ReplyContentEvent
	| { type: "done"; usage: AssistantUsage }
	| { type: "error"; error: ErrorBody };
