import type { Permission } from "../permission";

export interface SpeechRecognitionService extends Permission {
	/** False when the audio would go to the system's online speech service. */
	canRecognizeOnDevice(languageTag: string): Promise<boolean>;
	/** Listens until a pause or until `signal` aborts. `onTranscript` receives the whole transcript so far. */
	recognizeSpeech(languageTag: string, onTranscript: (transcript: string) => void, signal: AbortSignal): Promise<void>;
}
