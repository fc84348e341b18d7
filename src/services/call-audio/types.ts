/** The audio session and output route of a call or meeting. */
export interface CallAudioService {
	/** Routes sound to the earpiece or a headset, and turns the screen off near the ear. */
	startSession(): void;
	stopSession(): void;
	hasHeadset(): Promise<boolean>;
	setSpeakerOn(isSpeakerOn: boolean): void;
	/** `ringback` is what a caller hears. Null stops the tone. */
	setTone(tone: "ringtone" | "ringback" | null): void;
}
