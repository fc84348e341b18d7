export interface SpeechSynthesisService {
	/** Speaks in the system's voice, or in a voice for the two-letter `language`. Resolves when the speech ends or is stopped. */
	speakText(text: string, language?: string): Promise<void>;
	stopSpeaking(): void;
}
