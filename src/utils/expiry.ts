import type { Message } from "@tern/protocol/messages";

export type MessagePredicate = (message: Message) => boolean;

/** A message, or a pending edit of one. */
type Expirable = Partial<Pick<Message, "expiresAt">>;

/** Returns `Infinity` for a message that never expires. */
export function getExpiryMs(message: Expirable | null): number {
	return message?.expiresAt ? Date.parse(message.expiresAt) : Infinity;
}

export function getEarliestExpiryMs(messages: readonly Expirable[]): number {
	return messages.reduce((earliestMs, message) => Math.min(earliestMs, getExpiryMs(message)), Infinity);
}
