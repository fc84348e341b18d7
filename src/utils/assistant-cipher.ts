import type { EncryptedMessage, EncryptedThread, Turn } from "@tern/protocol/assistant";
import type { Proposal } from "@tern/protocol/proposals";
import { decryptText, type EncryptionKey, encryptText } from "./cipher";
import type { ProposalDecisions } from "./proposals";

// Each ciphertext's associated data names its position, so the server cannot move one or change a role unnoticed.

export interface AssistantMessage extends Turn {
	id: string;
	proposals?: Proposal[];
	decisions?: ProposalDecisions;
}

interface ThreadContext {
	summary: string;
	/** The number of messages, from the first, that `summary` covers. */
	summarizedCount: number;
}

export interface AssistantThread extends ThreadContext {
	id: string;
	topic: string;
	lastMessage: AssistantMessage;
	updatedAt: string;
}

export async function encryptMessage(
	key: EncryptionKey,
	threadId: string,
	{ id, role, ...payload }: AssistantMessage,
): Promise<EncryptedMessage> {
	return { id, role, ciphertext: await encryptText(key, JSON.stringify(payload), `${threadId}/${id}/${role}`) };
}

export async function decryptMessage(
	key: EncryptionKey,
	threadId: string,
	{ id, role, ciphertext }: EncryptedMessage,
): Promise<AssistantMessage> {
	return { id, role, ...JSON.parse(await decryptText(key, ciphertext, `${threadId}/${id}/${role}`)) };
}

export function encryptTopic(key: EncryptionKey, threadId: string, topic: string): Promise<string> {
	return encryptText(key, topic, `${threadId}/topic`);
}

export function encryptContext(key: EncryptionKey, threadId: string, context: ThreadContext): Promise<string> {
	return encryptText(key, JSON.stringify(context), `${threadId}/context`);
}

export async function decryptThread(key: EncryptionKey, thread: EncryptedThread): Promise<AssistantThread> {
	const { id, encryptedContext, updatedAt } = thread;
	const context: ThreadContext = encryptedContext
		? JSON.parse(await decryptText(key, encryptedContext, `${id}/context`))
		: { summary: "", summarizedCount: 0 };
	return {
		...context,
		id,
		updatedAt,
		topic: await decryptText(key, thread.encryptedTopic, `${id}/topic`),
		lastMessage: await decryptMessage(key, id, thread.lastMessage),
	};
}
