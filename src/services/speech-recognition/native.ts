import {
	type ExpoSpeechRecognitionErrorCode,
	ExpoSpeechRecognitionModule as Recognizer,
} from "expo-speech-recognition";
import { Platform } from "react-native";
import type { SpeechRecognitionService } from "./types";

/** Endings that the library reports as errors although nothing failed. */
const IGNORED_ERROR_CODES: ExpoSpeechRecognitionErrorCode[] = ["aborted", "no-speech", "speech-timeout"];

async function canRecognizeOnDevice(languageTag: string): Promise<boolean> {
	if (!Recognizer.supportsOnDeviceRecognition()) return false;
	if (Platform.OS === "ios") return true;
	// Android also needs the language's model to be downloaded. The lookup rejects on some recognition services.
	const locales = await Recognizer.getSupportedLocales({}).catch(() => undefined);
	return locales?.installedLocales.includes(languageTag) ?? false;
}

export const nativeSpeechRecognitionService: SpeechRecognitionService = {
	getPermission: async () => (await Recognizer.getPermissionsAsync()).status,
	requestPermission: async () => (await Recognizer.requestPermissionsAsync()).status,
	canRecognizeOnDevice,

	async recognizeSpeech(languageTag, onTranscript, signal) {
		const requiresOnDeviceRecognition = await canRecognizeOnDevice(languageTag);
		if (signal.aborted) return;
		const subscriptions: { remove(): void }[] = [];
		const abortRecognition = (): void => Recognizer.abort();
		signal.addEventListener("abort", abortRecognition);
		try {
			await new Promise((resolve, reject) => {
				subscriptions.push(
					Recognizer.addListener("result", ({ results: [result] }) => {
						if (result?.transcript) onTranscript(result.transcript);
					}),
					Recognizer.addListener("error", ({ error }) => {
						if (!IGNORED_ERROR_CODES.includes(error)) reject(new Error(`Speech recognition failed with code=${error}`));
					}),
					Recognizer.addListener("end", resolve),
				);
				Recognizer.start({
					lang: languageTag,
					interimResults: true,
					addsPunctuation: true,
					requiresOnDeviceRecognition,
					// The library's default mode, "measurement", stays set and makes later playback quiet.
					iosCategory: {
						category: "playAndRecord",
						categoryOptions: ["defaultToSpeaker", "allowBluetooth"],
						mode: "default",
					},
				});
			});
		} finally {
			signal.removeEventListener("abort", abortRecognition);
			for (const subscription of subscriptions) subscription.remove();
		}
	},
};
