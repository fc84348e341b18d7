import { MAX_SHARED_MESSAGES } from "@tern/protocol/assistant";
import { convertToUnicodeText } from "@tern/protocol/emoji";
import type { Message } from "@tern/protocol/messages";
import { sortBy } from "es-toolkit/array/sortBy";
import { takeRightWhile } from "es-toolkit/array/takeRightWhile";
import { getMediaPreview } from "./media-text";
import { getMessagePreview } from "./message-preview";

interface SharingLimits {
	maxCount: number;
	maxTotalLength: number;
}

/** About what the default context size holds beside the question and the reply. */
const RECENT_LIMITS: SharingLimits = { maxCount: 30, maxTotalLength: 6_000 };
/** The server drops what its model's context cannot hold, and reports it. */
const UNREAD_LIMITS: SharingLimits = { maxCount: MAX_SHARED_MESSAGES, maxTotalLength: 60_000 };

/** What the model reads of a message. Media is shared as its caption or name, never as bytes. */
export function getSharedText(message: Message): string {
	const { media, poll, body } = message;
	if (poll) return `${getMessagePreview(message)} (${poll.options.join(" / ")})`;
	return convertToUnicodeText(media ? getMediaPreview(media, body) : (body ?? ""));
}

function isReadableMessage({ kind, deleted }: Message): boolean {
	return kind !== "system" && !deleted;
}

/** Returns the newest messages within `limits`, oldest first. The newest one is included at any length. */
export function selectSharedMessages(messages: readonly Message[], limits = RECENT_LIMITS): Message[] {
	const recentMessages = sortBy(messages.filter(isReadableMessage), ["sequence"]).slice(-limits.maxCount);
	let totalLength = 0;
	return takeRightWhile(recentMessages, (message) => {
		totalLength += getSharedText(message).length;
		return totalLength <= limits.maxTotalLength || message === recentMessages.at(-1);
	});
}

/** `firstUnreadSequence` is that of the first loaded unread message, so without `hasWholeHistory` others may precede it. */
export function selectUnreadMessages(
	loadedMessages: readonly Message[],
	firstUnreadSequence: number,
	hasWholeHistory: boolean,
): { messages: Message[]; isPartial: boolean } {
	const readableMessages = loadedMessages.filter(isReadableMessage);
	const unreadMessages = readableMessages.filter(({ sequence }) => sequence >= firstUnreadSequence);
	const messages = selectSharedMessages(unreadMessages, UNREAD_LIMITS);
	const reachesReadMessages = hasWholeHistory || unreadMessages.length < readableMessages.length;
	return { messages, isPartial: !reachesReadMessages || messages.length < unreadMessages.length };
}
