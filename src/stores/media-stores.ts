import type { Media } from "@tern/protocol/media";
import type { Message } from "@tern/protocol/messages";
import { createStore, type Store } from "tinybase/store";
import type { FilePath } from "@/src/services/files/types";
import type { Persister } from "./persister";
import { createRecordTable, createRecordValue, type RecordTable, type RecordValue } from "./records";

const CACHE_INDEX_NAME = "media-cache";

export interface CachedFile {
	path: FilePath;
	bytes: number;
	lastUsedAtMs: number;
	/** The file is erased with this message. Absent for an avatar. */
	message?: Pick<Message, "id" | "conversationId" | "expiresAt">;
}

/** A finished recording that is neither sent nor discarded. */
export interface VoiceDraft {
	conversationId: string;
	media: Media;
}

export interface VoiceRecording {
	conversationId: string;
	durationMs: number;
	/** The latest levels, oldest first. */
	waveform: number[];
}

export interface VoicePlayback {
	isPlaying: boolean;
	positionMs: number;
}

export interface MediaStores {
	/** By path. */
	cachedFiles: RecordTable<CachedFile>;
	/** By conversation id. Saved with the outbox. */
	voiceDrafts: RecordTable<VoiceDraft>;
	/** The progress of running uploads and downloads, by path. */
	transferredBytes: RecordTable<number>;
	voiceRecording: RecordValue<VoiceRecording | null>;
	/** By path: the voice message that is playing, and those that were left unfinished. */
	voicePlayback: RecordTable<VoicePlayback>;
	voicePlaybackRate: RecordValue<number>;
}

export async function openMediaStores(persister: Persister, outboxStore: Store): Promise<MediaStores> {
	// An unreadable index loses nothing: files without an entry are deleted and downloaded again.
	const cacheIndex = await persister.openCacheStore(CACHE_INDEX_NAME);
	const memoryStore = createStore();
	return {
		cachedFiles: createRecordTable(cacheIndex.store, "files"),
		voiceDrafts: createRecordTable(outboxStore, "voiceDrafts"),
		transferredBytes: createRecordTable(memoryStore, "transferredBytes"),
		voiceRecording: createRecordValue<VoiceRecording | null>(memoryStore, "voiceRecording", null),
		voicePlayback: createRecordTable(memoryStore, "voicePlayback"),
		voicePlaybackRate: createRecordValue(memoryStore, "voicePlaybackRate", 1),
	};
}
