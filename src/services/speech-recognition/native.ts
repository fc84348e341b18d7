import {
	type ExpoSpeechRecognitionErrorCode,
	ExpoSpeechRecognitionModule as Recognizer,
} from "expo-speech-recognition";
import { Platform } from "react-native";
import { getDeviceLanguageTag } from "@/src/utils/device-locale";
import type { SpeechRecognitionService } from "./types";

/** Endings that the library reports as errors although nothing failed. */
const IGNORED_ERROR_CODES: ExpoSpeechRecognitionErrorCode[] = ["aborted", "no-speech", "speech-timeout"];

/** iOS refuses any tag that it does not list, such as "en-DE" on an English phone in Germany. */
function findNearestLocale(languageTag: string, locales: string[]): string | undefined {
	const [language = "", ...subtags] = languageTag.split("-");
	const regions = [subtags.at(-1), language.toUpperCase(), "US"];
	const candidates = [languageTag, ...regions.map((region) => `${language}-${region}`)];
	return candidates.find((tag) => locales.includes(tag)) ?? locales.find((tag) => tag.startsWith(`${language}-`));
}

async function chooseRecognizer(languageTag: string): Promise<{ lang: string; isOnDevice: boolean }> {
	// The lookup rejects on some Android recognition services.
	const supported = await Recognizer.getSupportedLocales({}).catch(() => undefined);
	// Android lists only downloaded languages as installed. iOS lists every supported one.
	const installedLocale = findNearestLocale(languageTag, supported?.installedLocales ?? []);
	if (!installedLocale) return { lang: languageTag, isOnDevice: false };
	return { lang: installedLocale, isOnDevice: Recognizer.supportsOnDeviceRecognition() };
}

async function canRecognizeOnDevice(languageTag: string): Promise<boolean> {
	const { lang, isOnDevice } = await chooseRecognizer(languageTag);
	// iOS answers only for the phone's own locale, and goes online without notice for one that it lacks.
	return isOnDevice && (Platform.OS !== "ios" || lang === getDeviceLanguageTag());
}

export const nativeSpeechRecognitionService: SpeechRecognitionService = {
	getPermission: async () => (await Recognizer.getPermissionsAsync()).status,
	requestPermission: async () => (await Recognizer.requestPermissionsAsync()).status,
	canRecognizeOnDevice,

	async recognizeSpeech(languageTag, onTranscript, signal) {
		const { lang, isOnDevice } = await chooseRecognizer(languageTag);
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
					lang,
					interimResults: true,
					addsPunctuation: true,
					requiresOnDeviceRecognition: isOnDevice,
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
