import type { Message } from "@tern/protocol/messages";
import { t } from "i18next";
import type { AppClient } from "@/src/client";
import { type AnnotationStore, getAnnotationKey, getAnnotationKind } from "@/src/stores/annotation-store";
import { getErrorText } from "@/src/utils/error-text";
import { convertMarkdownToText } from "@/src/utils/markdown-text";
import { getSharedText } from "@/src/utils/shared-messages";
import { requestReply } from "./assistant-requests";

/** The response waits for the whole recording, which can last 15 minutes. */
const TRANSCRIPT_TIMEOUT_MS = 6 * 60_000;

async function fetchTranscript({ api }: AppClient, messageId: string): Promise<string> {
	const { data } = await api.post<{ text: string }>(
		"/assistant/transcript",
		{ messageId },
		{ timeout: TRANSCRIPT_TIMEOUT_MS },
	);
	return data.text || t("planning.annotations.noSpeech");
}

async function translateMessage(
	client: AppClient,
	message: Message,
	signal: AbortSignal,
	onText: (text: string) => void,
): Promise<void> {
	const request = {
		turns: [{ role: "user" as const, content: t("planning.annotations.translatePrompt") }],
		sharedMessages: [{ author: "", isFromUser: message.senderId === client.userId, text: getSharedText(message) }],
	};
	await requestReply(client, request, signal, (markdown) => onText(convertMarkdownToText(markdown)));
}

export function removeAnnotation({ annotations, controllers }: AnnotationStore, message: Message): void {
	const key = getAnnotationKey(message);
	controllers.get(key)?.abort();
	annotations.delete(key);
}

/** Transcribes a voice message, or translates any other. Never rejects: a failure is stored in the annotation. */
export async function annotateMessage(client: AppClient, store: AnnotationStore, message: Message): Promise<void> {
	const key = getAnnotationKey(message);
	const controller = new AbortController();
	store.controllers.set(key, controller);
	store.annotations.set(key, {});
	const setText = (text: string): void => store.annotations.update(key, { text });
	try {
		if (getAnnotationKind(message) === "transcript") setText(await fetchTranscript(client, message.id));
		else await translateMessage(client, message, controller.signal, setText);
	} catch (error) {
		if (!controller.signal.aborted) store.annotations.set(key, { errorText: getErrorText(error) });
	}
}
