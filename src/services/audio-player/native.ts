import * as Audio from "expo-audio";
import * as KeepAwake from "expo-keep-awake";
import type { AudioPlayerService } from "./types";

const KEEP_AWAKE_TAG = "audio-player";

/** Otherwise the screen would lock during a long message and stop it. */
function setKeepAwake(isEnabled: boolean): void {
	const update = isEnabled ? KeepAwake.activateKeepAwakeAsync : KeepAwake.deactivateKeepAwake;
	// Android rejects while it has no activity, and playback works regardless.
	update(KEEP_AWAKE_TAG).catch(() => {});
}

export const nativeAudioPlayerService: AudioPlayerService = {
	async createPlayer(uri, onStatus) {
		await Audio.setAudioModeAsync({ playsInSilentMode: true, interruptionMode: "doNotMix" });
		const player = Audio.createAudioPlayer({ uri }, { updateInterval: 100 });
		const subscription = player.addListener("playbackStatusUpdate", (status) => {
			const isFinished = status.didJustFinish || Boolean(status.error);
			if (status.isLoaded || isFinished)
				onStatus({ positionMs: status.currentTime * 1000, isPlaying: status.playing, isFinished });
		});
		return {
			play() {
				player.play();
				setKeepAwake(true);
			},
			pause() {
				player.pause();
				setKeepAwake(false);
			},
			seekTo: (positionMs) => player.seekTo(positionMs / 1000, 0, 0),
			setRate: (rate) => player.setPlaybackRate(rate, "high"),
			release() {
				subscription.remove();
				setKeepAwake(false);
				// No pause(): on iOS it deactivates the audio session, which a starting call may need.
				player.remove();
				player.release();
			},
		};
	},
};
