import type { AppClient } from "@/src/client";
import type { AudioPlayer } from "@/src/services/audio-player/types";
import { getMediaFileQuery } from "@/src/sync/media-cache";
import type { MediaSource } from "@/src/utils/media-sources";
import type { Unsubscribe } from "@/src/utils/subscriptions";

const PLAYBACK_RATES = [1, 1.5, 2];

interface PlaybackSession {
	path: string;
	/** Undefined while the file loads. */
	player?: AudioPlayer;
	unsubscribe: Unsubscribe;
}

/** A device plays one voice message at a time. */
const sessions = new WeakMap<AppClient, PlaybackSession>();

export function stopVoicePlayback(client: AppClient): void {
	const session = sessions.get(client);
	if (!session) return;
	sessions.delete(client);
	session.unsubscribe();
	session.player?.release();
	client.stores.media.voicePlayback.delete(session.path);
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

	try {
		const uri = await client.queryClient.fetchQuery(getMediaFileQuery(client, source));
		if (sessions.get(client) !== session) return;
		const player = await client.services.audioPlayer.createPlayer(uri, ({ isFinished, ...playback }) =>
			isFinished ? stopVoicePlayback(client) : voicePlayback.update(path, playback),
		);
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
	const playback = voicePlayback.get(source.path);
	if (!playback) return startVoicePlayback(client, source, 0);
	const player = sessions.get(client)?.player;
	if (!player) return stopVoicePlayback(client);
	if (playback.isPlaying) player.pause();
	else player.play();
	voicePlayback.update(source.path, { isPlaying: !playback.isPlaying });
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
