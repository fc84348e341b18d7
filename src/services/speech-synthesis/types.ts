export interface SpeechSynthesisService {
	/** Speaks in the system's voice. Resolves when the speech ends or is stopped. */
	speakText(text: string): Promise<void>;
	stopSpeaking(): void;
}
