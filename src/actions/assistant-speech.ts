import type { Language } from "@tern/protocol/languages";
import { t } from "i18next";
import { AccessibilityInfo } from "react-native";
import type { AppClient } from "@/src/client";
import type { AssistantMessage } from "@/src/utils/assistant-cipher";
import { getDeviceLanguageTag } from "@/src/utils/device-locale";
import { convertMarkdownToText } from "@/src/utils/markdown-text";
import type { Unsubscribe } from "@/src/utils/subscriptions";
import { showToast } from "@/src/utils/toast";
import { checkAudioAvailable } from "./audio-session";

/** The language chosen in Settings, when it is not the phone's own. */
function findLanguageOverride({ stores }: AppClient): Language | undefined {
	const { languagePreference } = stores.currentUser.get();
	const [deviceLanguage] = getDeviceLanguageTag().split("-");
	return languagePreference === "system" || languagePreference === deviceLanguage ? undefined : languagePreference;
}

export function getDictationLanguageTag(client: AppClient): string {
	return findLanguageOverride(client) ?? getDeviceLanguageTag();
}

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
		.speakText(convertMarkdownToText(message.content), findLanguageOverride(client))
		.catch(() => showToast(t("assistant.voice.speechFailed"), "error"));
	if (spokenMessageId.get() === message.id) spokenMessageId.set(null);
}

/** While the user is looking at the thread, reads the reply aloud if the speaker is on, or else to a screen reader. */
export function announceNewReply(client: AppClient, threadId: string, reply: AssistantMessage): void {
	const { isSpeakerOn, focusedThreadId } = client.stores.assistant;
	if (focusedThreadId.get() !== threadId || !client.services.appState.isForeground()) return;
	const isOnCall = client.stores.mediaRoom.isAudioReserved.get();
	if (isSpeakerOn.get() && !isOnCall) void readAloud(client, reply);
	else AccessibilityInfo.announceForAccessibility(convertMarkdownToText(reply.content));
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
