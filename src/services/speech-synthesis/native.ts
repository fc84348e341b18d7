import * as Speech from "expo-speech";
import type { SpeechSynthesisService } from "./types";

/** Android refuses an utterance over 4,000 characters. Splits after white space where there is any. */
const UTTERANCE_PATTERN = /[\s\S]{1,3000}(?:\s|$)|[\s\S]{1,3000}/g;

function enqueueUtterance(text: string, language?: string): Promise<void> {
	return new Promise((resolve, reject) => {
		// With its own audio session, iOS ducks other audio and handles interruptions.
		Speech.speak(text, {
			language,
			useApplicationAudioSession: false,
			onDone: resolve,
			onStopped: resolve,
			onError: reject,
		});
	});
}

export const nativeSpeechSynthesisService: SpeechSynthesisService = {
	async speakText(text, language) {
		await Promise.all((text.match(UTTERANCE_PATTERN) ?? []).map((part) => enqueueUtterance(part, language)));
	},
	stopSpeaking: () => void Speech.stop(),
};
