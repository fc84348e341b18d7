import * as Audio from "expo-audio";
import type { AudioPlayerService } from "./types";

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
			play: () => player.play(),
			pause: () => player.pause(),
			seekTo: (positionMs) => player.seekTo(positionMs / 1000, 0, 0),
			setRate: (rate) => player.setPlaybackRate(rate, "high"),
			release() {
				subscription.remove();
				// No pause(): on iOS it deactivates the audio session, which a starting call may need.
				player.remove();
				player.release();
			},
		};
	},
};
