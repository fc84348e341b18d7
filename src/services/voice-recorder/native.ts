import { clamp } from "es-toolkit/math/clamp";
import * as Audio from "expo-audio";
import { File } from "expo-file-system";
import * as KeepAwake from "expo-keep-awake";
import { Platform } from "react-native";
import type { VoiceRecorderService } from "./types";

const KEEP_AWAKE_TAG = "voice-recorder";
const SILENCE_DECIBELS = -50;

function createRecorder(): Audio.AudioRecorder {
	const { ios, android, extension, sampleRate } = Audio.RecordingPresets.HIGH_QUALITY;
	// Unlike the library's hook, the constructor takes the platform's options at the top level.
	return new Audio.AudioModule.AudioRecorder({
		...(Platform.OS === "ios" ? ios : android),
		extension,
		sampleRate,
		numberOfChannels: 1,
		bitRate: 64_000,
		isMeteringEnabled: true,
	});
}

export const nativeVoiceRecorderService: VoiceRecorderService = {
	getPermission: async () => (await Audio.getRecordingPermissionsAsync()).status,
	requestPermission: async () => (await Audio.requestRecordingPermissionsAsync()).status,
	async startRecorder() {
		// The mode is not reset afterwards: that would take the microphone from a call that interrupted the recording.
		await Audio.setAudioModeAsync({ allowsRecording: true, playsInSilentMode: true, interruptionMode: "doNotMix" });
		const recorder = createRecorder();
		try {
			await recorder.prepareToRecordAsync();
			recorder.record();
			// Otherwise the screen would lock during a hands-free recording and end it.
			await KeepAwake.activateKeepAwakeAsync(KEEP_AWAKE_TAG);
		} catch (error) {
			recorder.release();
			throw error;
		}
		return {
			getStatus() {
				const { isRecording, durationMillis, metering = SILENCE_DECIBELS } = recorder.getStatus();
				return { isRecording, durationMs: durationMillis, level: clamp(1 - metering / SILENCE_DECIBELS, 0, 1) };
			},
			async stop() {
				const { uri } = recorder;
				await recorder.stop().finally(() => {
					recorder.release();
					void KeepAwake.deactivateKeepAwake(KEEP_AWAKE_TAG);
				});
				if (!uri) throw new Error("The recorder has uri=null");
				return { uri, bytes: new File(uri).size, mime: "audio/mp4", fileName: "voice.m4a" };
			},
		};
	},
};
