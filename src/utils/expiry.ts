import type { Message } from "@tern/protocol/messages";

export type MessagePredicate = (message: Message) => boolean;

/** Returns `Infinity` for a message that never expires. */
export function getExpiryMs(message: Message | null): number {
	return message?.expiresAt ? Date.parse(message.expiresAt) : Infinity;
}

export function getEarliestExpiryMs(messages: readonly Message[]): number {
	return messages.reduce((earliestMs, message) => Math.min(earliestMs, getExpiryMs(message)), Infinity);
}
