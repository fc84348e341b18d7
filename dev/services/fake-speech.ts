import { delay } from "es-toolkit";
import type { SpeechRecognitionService } from "@/src/services/speech-recognition/types";
import { nativeSpeechSynthesisService } from "@/src/services/speech-synthesis/native";
import type { SpeechSynthesisService } from "@/src/services/speech-synthesis/types";
import { createFakePermission, type FakeDevice } from "./fake-device";

const SCRIPTED_WORDS = "What is the capital of Portugal?".split(" ");
const WORD_DURATION_MS = 300;

/** Uses no microphone: it always hears the same question. */
export function createFakeSpeechRecognitionService(device: FakeDevice): SpeechRecognitionService {
	return {
		...createFakePermission(device, "speech recognition"),
		canRecognizeOnDevice: async () => true,
		async recognizeSpeech(_languageTag, onTranscript, signal) {
			for (let wordCount = 1; wordCount <= SCRIPTED_WORDS.length && !signal.aborted; wordCount += 1) {
				onTranscript(SCRIPTED_WORDS.slice(0, wordCount).join(" "));
				await delay(WORD_DURATION_MS);
			}
		},
	};
}

/** Uses the host's voice. A host without one, such as a headless browser, is silent for the duration of the speech. */
export const fakeSpeechSynthesisService: SpeechSynthesisService = {
	...nativeSpeechSynthesisService,
	speakText: (text, language) =>
		nativeSpeechSynthesisService
			.speakText(text, language)
			.catch(() => delay(text.split(" ").length * WORD_DURATION_MS)),
};
