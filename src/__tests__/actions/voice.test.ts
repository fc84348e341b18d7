import { createVoiceWav } from "@/dev/server/seed/voice-wav";
import { sendAttachment } from "@/src/actions/attachments";
import { toggleVoicePlayback } from "@/src/actions/voice-playback";
import {
	cancelVoiceRecording,
	interruptVoice,
	sendVoiceDraft,
	startVoiceRecording,
	stopVoiceRecording,
} from "@/src/actions/voice-recording";
import { getMessageSource } from "@/src/utils/media-sources";
import { createWaveform } from "@/src/utils/waveform";
import { listCachedMessages } from "../support/test-client";
import { createMediaChat, createPickedDocument, waitForMediaMessage } from "../support/test-media";
import { setUpServer } from "../support/test-server";
import { waitUntil } from "../support/wait-until";

const server = setUpServer();

/** Ana is 3 min 10 s into a recording. Changing `status` changes what her recorder reports. */
async function createRecordingChat() {
	const { ana, ben, conversationId } = await createMediaChat(server);
	const status = { isRecording: true, durationMs: 190_000, level: 0.5 };
	const stop = jest.fn((await ana.services.voiceRecorder.startRecorder()).stop);
	ana.services.voiceRecorder.startRecorder = async () => ({ getStatus: () => status, stop });
	await startVoiceRecording(ana.client, conversationId);
	await waitUntil(() => expect(ana.client.stores.media.voiceRecording.get().durationMs).toBe(190_000));
	return { ana, ben, conversationId, status, stop };
}

test.each([
	["a call rings", ({ ana }) => ana.client.stores.mediaRoom.isAudioReserved.set(true), 190_000],
	["the app goes to the background", ({ ana }) => ana.setForeground(false), 190_000],
	[
		"the system takes the microphone",
		({ status }) => Object.assign(status, { isRecording: false, durationMs: 0 }),
		190_000,
	],
	["it reaches 15 minutes", ({ status }) => Object.assign(status, { durationMs: 900_000 }), 900_000],
])("a recording becomes a draft when %s", async (_name, interruptRecording, expectedDurationMs) => {
	const chat = await createRecordingChat();
	const { media, outbox } = chat.ana.client.stores;
	interruptRecording(chat);
	await waitUntil(() => expect(media.voiceDrafts.get(chat.conversationId)?.media.durationMs).toBe(expectedDurationMs));
	expect(outbox.getAll()).toEqual([]);
});

test("a sent draft arrives with its waveform", async () => {
	const { ana, ben, conversationId } = await createRecordingChat();
	await stopVoiceRecording(ana.client);
	await sendVoiceDraft(ana.client, conversationId);
	expect((await waitForMediaMessage(ben, conversationId)).media).toMatchObject({
		kind: "voice",
		waveform: Array(32).fill(100),
	});
	expect(ana.client.stores.media.voiceDrafts.getAll()).toEqual([]);
});

test("cancelling releases the microphone and keeps nothing", async () => {
	const { ana, stop } = await createRecordingChat();
	await cancelVoiceRecording(ana.client);
	expect(stop).toHaveBeenCalledTimes(1);
	expect(await ana.blobs.listPaths()).toEqual([]);
});

test("letting go before the microphone has started still releases it", async () => {
	const { ana, conversationId } = await createMediaChat(server);
	const stop = jest.fn(async () => ({ uri: "file:///voice" }));
	ana.services.voiceRecorder.startRecorder = async () => ({ stop });
	void startVoiceRecording(ana.client, conversationId);
	expect(await stopVoiceRecording(ana.client)).toBe(false);
	expect(stop).toHaveBeenCalledTimes(1);
});

describe("playback", () => {
	/** Ben is playing the first of two voice messages. */
	async function createPlayingChat() {
		const { ana, ben, conversationId } = await createMediaChat(server);
		for (const durationMs of [2000, 1000]) {
			const file = { ...createPickedDocument(ana, createVoiceWav(durationMs)), kind: "voice" };
			await sendAttachment(ana.client, file, { conversationId });
		}
		await waitUntil(async () => expect(await listCachedMessages(ben, conversationId)).toHaveLength(2));
		const sources = (await listCachedMessages(ben, conversationId)).map((message) =>
			getMessageSource(message, "original"),
		);
		const createPlayer = jest.spyOn(ben.services.audioPlayer, "createPlayer");
		await toggleVoicePlayback(ben.client, sources[0]);
		return { client: ben.client, sources, reportStatus: createPlayer.mock.lastCall[1] };
	}

	test("resumes where it was interrupted", async () => {
		const { client, sources, reportStatus } = await createPlayingChat();
		reportStatus({ isPlaying: true, positionMs: 1200, isFinished: false });
		interruptVoice(client);
		await toggleVoicePlayback(client, sources[0]);
		expect(client.stores.media.voicePlayback.get(sources[0].path)).toEqual({ isPlaying: true, positionMs: 1200 });
	});

	test("continues with the next voice message", async () => {
		const { client, sources, reportStatus } = await createPlayingChat();
		reportStatus({ isPlaying: false, positionMs: 2000, isFinished: true });
		await waitUntil(() => expect(client.stores.media.voicePlayback.get(sources[1].path)?.isPlaying).toBe(true));
	});
});

test("a waveform is scaled to its loudest bar", () => {
	expect(createWaveform([10, 20])).toEqual([...Array(16).fill(50), ...Array(16).fill(100)]);
});

test("silence gives a flat waveform", () => {
	expect(createWaveform([0, 0, 0])).toEqual(Array(32).fill(0));
});
