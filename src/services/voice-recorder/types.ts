import type { LocalFile } from "../files/types";
import type { Permission } from "../permission";

export interface RecorderStatus {
	/** False once the system has taken the microphone, for example for a phone call. */
	isRecording: boolean;
	durationMs: number;
	/** Current loudness, 0 to 1. */
	level: number;
}

export interface Recorder {
	getStatus(): RecorderStatus;
	/** Releases the microphone and resolves to a temporary file. */
	stop(): Promise<LocalFile & { mime: string; fileName: string }>;
}

export interface VoiceRecorderService extends Permission {
	startRecorder(): Promise<Recorder>;
}
