import { convertToUnicodeText } from "@tern/protocol/emoji";
import type { Message } from "@tern/protocol/messages";
import { sortBy } from "es-toolkit/array/sortBy";
import { takeRightWhile } from "es-toolkit/array/takeRightWhile";
import { getMediaPreview } from "./media-text";
import { getMessagePreview } from "./message-preview";

const RECENT_MESSAGE_COUNT = 30;
/** About what the default context size holds beside the question and the reply. */
const MAX_TOTAL_LENGTH = 6_000;

/** What the model reads of a message. Media is shared as its caption or name, never as bytes. */
export function getSharedText(message: Message): string {
	const { media, poll, body } = message;
	if (poll) return `${getMessagePreview(message)} (${poll.options.join(" / ")})`;
	return convertToUnicodeText(media ? getMediaPreview(media, body) : (body ?? ""));
}

/** Returns the newest messages within both limits, oldest first. The newest one is included at any length. */
export function selectSharedMessages(messages: readonly Message[]): Message[] {
	const readableMessages = messages.filter(({ kind, deleted }) => kind !== "system" && !deleted);
	const recentMessages = sortBy(readableMessages, ["sequence"]).slice(-RECENT_MESSAGE_COUNT);
	let totalLength = 0;
	return takeRightWhile(recentMessages, (message) => {
		totalLength += getSharedText(message).length;
		return totalLength <= MAX_TOTAL_LENGTH || message === recentMessages.at(-1);
	});
}
