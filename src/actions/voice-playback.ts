import { sortBy } from "es-toolkit/array/sortBy";
import type { AppClient } from "@/src/client";
import { getModuleLogger } from "@/src/logger/logger";
import type { AudioPlayer, PlayerStatus } from "@/src/services/audio-player/types";
import { getMediaFileQuery } from "@/src/sync/media-cache";
import { getMessageSource, hasMedia, type MediaSource } from "@/src/utils/media-sources";
import type { Unsubscribe } from "@/src/utils/subscriptions";

const logger = getModuleLogger("voice-playback");
const PLAYBACK_RATES = [1, 1.5, 2];

interface PlaybackSession {
	path: string;
	/** Undefined while the file loads. */
	player?: AudioPlayer;
	unsubscribe: Unsubscribe;
}

/** A device plays one voice message at a time. */
const sessions = new WeakMap<AppClient, PlaybackSession>();

/** Releases the player. The position stays, so that the message can be resumed. */
export function stopVoicePlayback(client: AppClient): void {
	const session = sessions.get(client);
	if (!session) return;
	sessions.delete(client);
	session.unsubscribe();
	session.player?.release();
	client.stores.media.voicePlayback.update(session.path, { isPlaying: false });
}

/** Continues with the next message of the conversation when that is a voice message too. */
async function finishVoicePlayback(client: AppClient, { path, message }: MediaSource): Promise<void> {
	stopVoicePlayback(client);
	client.stores.media.voicePlayback.delete(path);
	if (!message) return;
	const shard = await client.stores.messageCache.openShard(message.conversationId);
	const messages = sortBy(shard.messages.getAll(), ["sequence"]);
	const nextMessage = messages.find((_, index) => messages[index - 1]?.id === message.id);
	if (nextMessage?.kind === "voice" && hasMedia(nextMessage))
		await startVoicePlayback(client, getMessageSource(nextMessage, "original"), 0);
}

async function startVoicePlayback(client: AppClient, source: MediaSource, positionMs: number): Promise<void> {
	const { cachedFiles, voicePlayback, voicePlaybackRate } = client.stores.media;
	const { path } = source;
	stopVoicePlayback(client);
	// The file leaves the cache when its message is deleted or expires.
	const unsubscribe = cachedFiles.subscribe(() => cachedFiles.get(path) ?? stopVoicePlayback(client), path);
	const session: PlaybackSession = { path, unsubscribe };
	sessions.set(client, session);
	voicePlayback.set(path, { isPlaying: true, positionMs });

	function handleStatus({ isFinished, ...playback }: PlayerStatus): void {
		if (!isFinished) voicePlayback.update(path, playback);
		else finishVoicePlayback(client, source).catch((error) => logger.info("next voice message failed", { error }));
	}

	try {
		const uri = await client.queryClient.fetchQuery(getMediaFileQuery(client, source));
		if (sessions.get(client) !== session) return;
		const player = await client.services.audioPlayer.createPlayer(uri, handleStatus);
		if (sessions.get(client) !== session) return player.release();
		session.player = player;
		player.setRate(voicePlaybackRate.get());
		player.play();
		if (positionMs > 0) await player.seekTo(positionMs);
	} catch (error) {
		if (sessions.get(client) !== session) return;
		stopVoicePlayback(client);
		throw error;
	}
}

/** Plays, pauses or resumes. */
export async function toggleVoicePlayback(client: AppClient, source: MediaSource): Promise<void> {
	const { voicePlayback } = client.stores.media;
	const { isPlaying = false, positionMs = 0 } = voicePlayback.get(source.path) ?? {};
	const session = sessions.get(client);
	if (session?.path !== source.path) return startVoicePlayback(client, source, positionMs);
	if (!session.player) return stopVoicePlayback(client);
	if (isPlaying) session.player.pause();
	else session.player.play();
	voicePlayback.update(source.path, { isPlaying: !isPlaying });
}

export async function seekVoicePlayback(client: AppClient, source: MediaSource, positionMs: number): Promise<void> {
	const session = sessions.get(client);
	if (session?.path !== source.path || !session.player) return startVoicePlayback(client, source, positionMs);
	client.stores.media.voicePlayback.update(source.path, { positionMs });
	await session.player.seekTo(positionMs);
}

export function cycleVoicePlaybackRate(client: AppClient): void {
	const { voicePlaybackRate } = client.stores.media;
	const rate = PLAYBACK_RATES.find((candidate) => candidate > voicePlaybackRate.get()) ?? 1;
	voicePlaybackRate.set(rate);
	sessions.get(client)?.player?.setRate(rate);
}
