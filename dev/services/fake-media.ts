import { noop } from "es-toolkit";
import type { AudioPlayerService } from "@/src/services/audio-player/types";
import type { Services } from "@/src/services/types";
import type { Recorder } from "@/src/services/voice-recorder/types";
import { createVoiceWav, getVoiceLevel } from "../server/seed/voice-wav";
import { createFakePermission, type FakeDevice } from "./fake-device";
import { type BlobStore, createFakeFileService, createMemoryBlobStore } from "./fake-files";

export type MediaServices = Pick<Services, "audioPlayer" | "files" | "mediaPicker" | "photoLibrary" | "voiceRecorder">;

const silentAudioPlayerService: AudioPlayerService = {
	createPlayer: async () => ({ play: noop, pause: noop, setRate: noop, release: noop, async seekTo() {} }),
};

/** Records a hummed tune for as long as it runs. */
function startFakeRecorder(blobs: BlobStore): Recorder {
	const startedAtMs = Date.now();
	return {
		getStatus() {
			const durationMs = Date.now() - startedAtMs;
			return { isRecording: true, durationMs, level: getVoiceLevel(durationMs / 1000) };
		},
		async stop() {
			const blob = new Blob([createVoiceWav(Date.now() - startedAtMs)]);
			return { uri: blobs.createUri(blob), bytes: blob.size, mime: "audio/wav", fileName: "voice.wav" };
		},
	};
}

export function createFakeMediaServices(device: FakeDevice, blobs = createMemoryBlobStore()): MediaServices {
	return {
		audioPlayer: silentAudioPlayerService,
		files: createFakeFileService(blobs),
		mediaPicker: { ...createFakePermission(device, "camera"), pickFiles: async () => [] },
		photoLibrary: { ...createFakePermission(device, "photos"), async saveFile() {} },
		voiceRecorder: {
			...createFakePermission(device, "microphone"),
			startRecorder: async () => startFakeRecorder(blobs),
		},
	};
}
