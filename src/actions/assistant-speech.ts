import { t } from "i18next";
import type { AppClient } from "@/src/client";
import type { AssistantMessage } from "@/src/utils/assistant-cipher";
import { convertMarkdownToText } from "@/src/utils/markdown-text";
import type { Unsubscribe } from "@/src/utils/subscriptions";
import { showToast } from "@/src/utils/toast";
import { checkAudioAvailable } from "./audio-session";

export function stopReadingAloud({ stores, services }: AppClient): void {
	if (stores.assistant.spokenMessageId.get() === null) return;
	stores.assistant.spokenMessageId.set(null);
	services.speechSynthesis.stopSpeaking();
}

/** Never rejects. */
export async function readAloud(client: AppClient, message: AssistantMessage): Promise<void> {
	const { spokenMessageId } = client.stores.assistant;
	if (!checkAudioAvailable(client)) return;
	stopReadingAloud(client);
	spokenMessageId.set(message.id);
	await client.services.speechSynthesis
		.speakText(convertMarkdownToText(message.content))
		.catch(() => showToast(t("assistant.voice.speechFailed"), "error"));
	if (spokenMessageId.get() === message.id) spokenMessageId.set(null);
}

/** Stays silent unless the speaker is on and the user is looking at the thread. */
export function readNewReplyAloud(client: AppClient, threadId: string, reply: AssistantMessage): void {
	const { isSpeakerOn, focusedThreadId } = client.stores.assistant;
	const isOnCall = client.stores.mediaRoom.isAudioReserved.get();
	if (isSpeakerOn.get() && focusedThreadId.get() === threadId && !isOnCall && client.services.appState.isForeground())
		void readAloud(client, reply);
}

export function setSpeakerOn(client: AppClient, isOn: boolean): void {
	client.stores.assistant.isSpeakerOn.set(isOn);
	if (!isOn) stopReadingAloud(client);
}

/** Marks the thread as on screen until the returned function is called. */
export function focusThread(client: AppClient, threadId: string): Unsubscribe {
	client.stores.assistant.focusedThreadId.set(threadId);
	return () => {
		client.stores.assistant.focusedThreadId.set(null);
		stopReadingAloud(client);
	};
}
