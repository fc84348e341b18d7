import { convertToUnicodeText } from "@tern/protocol/emoji";
import type { Message } from "@tern/protocol/messages";
import { t } from "i18next";
import { getMediaPreview } from "./media-text";

const MAX_PREVIEW_LENGTH = 200;

export function getTextPreview(text: string): string {
	return convertToUnicodeText(text).trim().slice(0, MAX_PREVIEW_LENGTH).replace(/\s+/g, " ");
}

/** One line that stands for a message in lists and quotes. */
export function getMessagePreview(message: Message): string {
	if (message.deleted) return t("chat.deletedMessage");
	if (message.media) return getTextPreview(getMediaPreview(message.media, message.body));
	if (message.poll) return t("chat.poll.preview", { question: message.poll.question });
	return getTextPreview(message.body ?? "");
}
