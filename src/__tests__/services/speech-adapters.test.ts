import * as Speech from "expo-speech";
import { ExpoSpeechRecognitionModule as Recognizer } from "expo-speech-recognition";
import { Platform } from "react-native";
import { nativeSpeechRecognitionService as recognition } from "@/src/services/speech-recognition/native";
import { nativeSpeechSynthesisService as synthesis } from "@/src/services/speech-synthesis/native";

jest.mock("expo-speech", () => ({ speak: jest.fn() }));
jest.mock("expo-speech-recognition", () => {
	const emitter = new (require("node:events").EventEmitter)();
	return {
		ExpoSpeechRecognitionModule: {
			emitter,
			start: jest.fn(),
			abort: jest.fn(),
			supportsOnDeviceRecognition: () => true,
			getSupportedLocales: async () => ({
				installedLocales: ["en-AU", "en-US", "es-CL", "es-ES", "ja-JP", "zh-CN", "zh-TW"],
			}),
			addListener(name, listener) {
				emitter.on(name, listener);
				return { remove: () => emitter.off(name, listener) };
			},
		},
	};
});

beforeEach(() => jest.clearAllMocks());

function emitEvents(events) {
	for (const [name, payload] of [...events, ["end", null]]) Recognizer.emitter.emit(name, payload);
}

/** Resolves to the transcripts of one recognition in which the native module emits `events`. */
async function recognizeEvents(events, languageTag = "en-US") {
	const transcripts = [];
	Recognizer.start.mockImplementationOnce(() => emitEvents(events));
	await recognition.recognizeSpeech(
		languageTag,
		(transcript) => transcripts.push(transcript),
		new AbortController().signal,
	);
	return transcripts;
}

describe("speech recognition", () => {
	it("reports interim and final transcripts", async () => {
		const transcripts = await recognizeEvents([
			["result", { isFinal: false, results: [{ transcript: "What" }] }],
			["result", { isFinal: true, results: [{ transcript: "What time?" }] }],
		]);
		expect(transcripts).toEqual(["What", "What time?"]);
	});

	it("requires on-device recognition when the language is installed", async () => {
		await recognizeEvents([]);
		expect(Recognizer.start.mock.calls[0][0].requiresOnDeviceRecognition).toBe(true);
	});

	it("is online for a language that is not installed", async () => {
		expect(await recognition.canRecognizeOnDevice("pt-PT")).toBe(false);
	});

	it("promises on-device recognition of another language than the phone's only on Android", async () => {
		expect(await recognition.canRecognizeOnDevice("ja-JP")).toBe(Platform.OS === "android");
	});

	it.each([
		["en-AU", "en-AU"],
		["en-DE", "en-US"],
		["es", "es-ES"],
		["ja-GB", "ja-JP"],
		["zh-Hant-TW", "zh-TW"],
	])("listens to %s as %s", async (languageTag, expectedLocale) => {
		await recognizeEvents([], languageTag);
		expect(Recognizer.start.mock.calls[0][0].lang).toBe(expectedLocale);
	});

	it("treats silence as an empty result", async () => {
		expect(await recognizeEvents([["error", { error: "no-speech" }]])).toEqual([]);
	});

	it("rejects when the recogniser fails", async () => {
		await expect(recognizeEvents([["error", { error: "network" }]])).rejects.toThrow("code=network");
	});

	it("closes the microphone when the signal aborts", async () => {
		const controller = new AbortController();
		Recognizer.start.mockImplementationOnce(() => controller.abort());
		Recognizer.abort.mockImplementationOnce(() => emitEvents([["error", { error: "aborted" }]]));
		await recognition.recognizeSpeech("en-US", () => {}, controller.signal);
		expect(Recognizer.abort).toHaveBeenCalledTimes(1);
	});
});

describe("speech synthesis", () => {
	it("splits a long reply between words, under Android's limit", async () => {
		Speech.speak.mockImplementation((_text, { onDone }) => onDone());
		await synthesis.speakText("word ".repeat(1_000));
		expect(Speech.speak.mock.calls.map(([text]) => text.length)).toEqual([3_000, 2_000]);
	});

	it("resolves when the speech is stopped", async () => {
		Speech.speak.mockImplementation((_text, { onStopped }) => onStopped());
		await expect(synthesis.speakText("Hello")).resolves.toBeUndefined();
	});
});
