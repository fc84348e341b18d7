import type { Message } from "@tern/protocol/messages";
import { t } from "i18next";
import type { AppClient } from "@/src/client";
import { type AnnotationStore, getAnnotationKey } from "@/src/stores/annotation-store";
import { getErrorText } from "@/src/utils/error-text";
import { convertMarkdownToText } from "@/src/utils/markdown-text";
import { getSharedText } from "@/src/utils/shared-messages";
import { requestReply } from "./assistant-requests";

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

/** Translates a text. Never rejects: a failure is stored in the annotation. */
export async function annotateMessage(client: AppClient, store: AnnotationStore, message: Message): Promise<void> {
	const key = getAnnotationKey(message);
	const controller = new AbortController();
	store.controllers.set(key, controller);
	store.annotations.set(key, {});
	try {
		await translateMessage(client, message, controller.signal, (text) => store.annotations.update(key, { text }));
	} catch (error) {
		if (!controller.signal.aborted) store.annotations.set(key, { errorText: getErrorText(error) });
	}
}
