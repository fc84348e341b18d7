import { Platform } from "react-native";
import RNCallKeep from "react-native-callkeep";
import InCallManager from "react-native-incall-manager";
import { RTCAudioSession } from "react-native-webrtc";
import { findHeadsetRoute } from "./headset";
import type { CallAudioService } from "./types";

const VIBRATION_PATTERN_MS = [0, 800, 800, 800];
const UNLIMITED_SECONDS = -1;

export function createNativeCallAudioService(): CallAudioService {
	let isSpeakerSelected = false;
	let currentTone: string | null = null;

	function applyRoute(): void {
		// On each platform, the other method would also move the sound off a Bluetooth headset.
		if (Platform.OS === "ios") InCallManager.setForceSpeakerphoneOn(isSpeakerSelected);
		else InCallManager.setSpeakerphoneOn(isSpeakerSelected);
	}

	// CallKit activates the audio session some time after the answer, and resets the route when it does.
	RNCallKeep.addEventListener("didActivateAudioSession", () => {
		RTCAudioSession.audioSessionDidActivate();
		applyRoute();
	});
	RNCallKeep.addEventListener("didDeactivateAudioSession", () => RTCAudioSession.audioSessionDidDeactivate());

	return {
		startSession: () => InCallManager.start({ media: "audio" }),
		stopSession() {
			isSpeakerSelected = false;
			InCallManager.stop();
		},
		hasHeadset: async () => (await findHeadsetRoute()) !== undefined,
		setSpeakerOn(isSpeakerOn) {
			isSpeakerSelected = isSpeakerOn;
			applyRoute();
			if (isSpeakerOn) InCallManager.stopProximitySensor();
			else InCallManager.startProximitySensor();
		},
		setTone(tone) {
			if (tone === currentTone) return;
			if (currentTone === "ringtone") InCallManager.stopRingtone();
			if (currentTone === "ringback") InCallManager.stopRingback();
			if (tone === "ringtone")
				InCallManager.startRingtone("_DEFAULT_", VIBRATION_PATTERN_MS, "default", UNLIMITED_SECONDS);
			// Plays assets/sounds/incallmanager_ringback.mp3. The default on iOS is a ringtone.
			if (tone === "ringback") InCallManager.startRingback("_BUNDLE_");
			currentTone = tone;
		},
	};
}
