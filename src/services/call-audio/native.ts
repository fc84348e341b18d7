import { Platform } from "react-native";
import RNCallKeep from "react-native-callkeep";
import InCallManager from "react-native-incall-manager";
import { RTCAudioSession } from "react-native-webrtc";
import { z } from "zod";
import type { CallAudioService } from "./types";

const BUILT_IN_ROUTE_TYPES = ["Phone", "Speaker"];
const VIBRATION_PATTERN_MS = [0, 800, 800, 800];
const UNLIMITED_SECONDS = -1;

/** The library declares no result for `getAudioRoutes`. */
const audioRoutesSchema = z.array(z.object({ type: z.string() })).catch([]);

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
		async hasHeadset() {
			const routes = audioRoutesSchema.parse(await RNCallKeep.getAudioRoutes().catch(() => []));
			return routes.some(({ type }) => !BUILT_IN_ROUTE_TYPES.includes(type));
		},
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
