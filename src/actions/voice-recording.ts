import { MAX_VOICE_DURATION_MS, MAX_WAVEFORM_LEVEL, type Media, WAVEFORM_LENGTH } from "@tern/protocol/media";
import type { AppClient } from "@/src/client";
import { getModuleLogger } from "@/src/logger/logger";
import type { Recorder } from "@/src/services/voice-recorder/types";
import { createId } from "@/src/utils/ids";
import { getQueuedSource } from "@/src/utils/media-sources";
import { combineSubscriptions, type Unsubscribe } from "@/src/utils/subscriptions";
import { createWaveform } from "@/src/utils/waveform";
import { stopReadingAloud } from "./assistant-speech";
import { queueAttachment } from "./attachments";
import { stopVoicePlayback } from "./voice-playback";

const logger = getModuleLogger("voice-recording");
const SAMPLE_INTERVAL_MS = 100;
/** Anything shorter is a tap on the microphone button. */
const MIN_VOICE_DURATION_MS = 500;

interface RecordingSession {
	conversationId: string;
	/** Pending while the microphone starts. */
	recorder: Promise<Recorder>;
	sampleTimer?: ReturnType<typeof setInterval>;
	levels: number[];
	durationMs: number;
}

const sessions = new WeakMap<AppClient, RecordingSession>();

function endSession(client: AppClient): RecordingSession | undefined {
	const session = sessions.get(client);
	sessions.delete(client);
	clearInterval(session?.sampleTimer);
	client.stores.media.voiceRecording.set(null);
	return session;
}

function sampleRecorder(client: AppClient, session: RecordingSession, recorder: Recorder): void {
	const { isRecording, durationMs, level } = recorder.getStatus();
	session.levels.push(level * MAX_WAVEFORM_LEVEL);
	// A recorder that the system has stopped reports a duration of 0.
	session.durationMs = Math.max(session.durationMs, durationMs);
	const waveform = session.levels.slice(-WAVEFORM_LENGTH);
	client.stores.media.voiceRecording.set({ conversationId: session.conversationId, durationMs, waveform });
	if (!isRecording || durationMs >= MAX_VOICE_DURATION_MS) interruptVoice(client);
}

/** Needs the microphone permission. */
export async function startVoiceRecording(client: AppClient, conversationId: string): Promise<void> {
	if (sessions.has(client)) return;
	stopVoicePlayback(client);
	const session: RecordingSession = {
		conversationId,
		recorder: client.services.voiceRecorder.startRecorder(),
		levels: [],
		durationMs: 0,
	};
	sessions.set(client, session);
	client.stores.media.voiceRecording.set({ conversationId, durationMs: 0, waveform: [] });
	try {
		const recorder = await session.recorder;
		if (sessions.get(client) === session)
			session.sampleTimer = setInterval(() => sampleRecorder(client, session, recorder), SAMPLE_INTERVAL_MS);
	} catch (error) {
		if (sessions.get(client) === session) endSession(client);
		throw error;
	}
}

/** Stops recording and deletes the audio. Never rejects. */
export async function cancelVoiceRecording(client: AppClient): Promise<void> {
	try {
		const recorder = await endSession(client)?.recorder;
		if (recorder) await client.services.files.deleteTemporaryFile((await recorder.stop()).uri);
	} catch (error) {
		// Android's recorder fails when it is stopped before it has received any audio.
		logger.info("cancelled recording did not stop cleanly", { error });
	}
}

/** Stops recording and saves the audio as the conversation's draft. Resolves to false when there is too little. */
export async function stopVoiceRecording(client: AppClient): Promise<boolean> {
	const session = sessions.get(client);
	if (!session || session.durationMs < MIN_VOICE_DURATION_MS) {
		await cancelVoiceRecording(client);
		return false;
	}
	endSession(client);
	const { conversationId, durationMs, levels } = session;
	const { uri, ...file } = await (await session.recorder).stop();
	const media: Media = {
		...file,
		id: createId(),
		ownerId: client.userId,
		kind: "voice",
		width: null,
		height: null,
		durationMs,
		waveform: createWaveform(levels),
	};
	await client.services.files.moveFile(uri, getQueuedSource(media).path);
	client.stores.media.voiceDrafts.set(conversationId, { conversationId, media });
	await client.stores.saveOutbox();
	return true;
}

export function deleteVoiceDraft(client: AppClient, conversationId: string): void {
	stopVoicePlayback(client);
	client.stores.media.voiceDrafts.delete(conversationId);
}

/** The draft is kept when it cannot be queued. */
export async function sendVoiceDraft(client: AppClient, conversationId: string, replyToId?: string): Promise<void> {
	const draft = client.stores.media.voiceDrafts.get(conversationId);
	if (!draft) return;
	await queueAttachment(client, draft.media, { conversationId, replyToId });
	deleteVoiceDraft(client, conversationId);
}

/** Frees the microphone and the speaker. A recording in progress becomes a draft. */
export function interruptVoice(client: AppClient): void {
	stopReadingAloud(client);
	stopVoicePlayback(client);
	stopVoiceRecording(client).catch((error) => logger.error("saving an interrupted recording failed", { error }));
}

/** Interrupts recording and playback when a call rings or the app leaves the foreground. */
export function startVoiceInterruptions(client: AppClient): Unsubscribe {
	const { appState } = client.services;
	const { isAudioReserved } = client.stores.mediaRoom;
	return combineSubscriptions(
		isAudioReserved.subscribe(() => {
			if (isAudioReserved.get()) interruptVoice(client);
		}),
		appState.onChange(() => {
			if (!appState.isForeground()) interruptVoice(client);
		}),
		() => {
			stopVoicePlayback(client);
			void cancelVoiceRecording(client);
		},
	);
}
