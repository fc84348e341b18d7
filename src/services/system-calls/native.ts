import { t } from "i18next";
import { AppRegistry, Platform } from "react-native";
import RNCallKeep, { CONSTANTS } from "react-native-callkeep";
import VoipPushNotification from "react-native-voip-push-notification";
import { findHeadsetRoute } from "../call-audio/headset";
import { subscribeToCallKeep } from "./callkeep-events";
import type { CallEndReason, SystemCallEvent, SystemCallService } from "./types";

/** Android treats a handle as a phone number and writes it to the call log, so it never identifies a user. */
const HANDLE = "Tern";
const IOS_CAPABILITIES = {
	supportsHolding: false,
	supportsDTMF: false,
	supportsGrouping: false,
	supportsUngrouping: false,
};

const END_REASON_CODES: Record<CallEndReason, number> = {
	ended: CONSTANTS.END_CALL_REASONS.REMOTE_ENDED,
	unanswered: CONSTANTS.END_CALL_REASONS.UNANSWERED,
	answeredElsewhere: CONSTANTS.END_CALL_REASONS.ANSWERED_ELSEWHERE,
	declinedElsewhere: CONSTANTS.END_CALL_REASONS.DECLINED_ELSEWHERE,
	failed: CONSTANTS.END_CALL_REASONS.FAILED,
};

/** For Android. On iOS the app delegate sets CallKeep up: see plugins/with-voip-push.js. */
function createSetupOptions(): Parameters<typeof RNCallKeep.setup>[0] {
	return {
		ios: { appName: t("common.appName") },
		android: {
			alertTitle: t("calls.systemScreen.title"),
			alertDescription: t("calls.systemScreen.instructions"),
			cancelButton: t("common.notNow"),
			okButton: t("common.openSettings"),
			additionalPermissions: [],
			foregroundService: {
				channelId: "ongoing-call",
				channelName: t("calls.inProgress"),
				notificationTitle: t("calls.inProgress"),
				notificationIcon: "ic_launcher",
			},
		},
	};
}

/** Unlike `setup`, this shows no prompt and needs no activity, so it also works in a background launch. */
function registerAndroidAccount(): void {
	RNCallKeep.registerPhoneAccount(createSetupOptions());
	RNCallKeep.registerAndroidEvents();
	RNCallKeep.setAvailable(true);
	RNCallKeep.setReachable();
	// CallKeep starts this task to load JavaScript, which has nothing further to do.
	AppRegistry.registerHeadlessTask("RNCallKeepBackgroundMessage", () => async () => {});
}

/** `toggleAudioRouteSpeaker` would go from the speaker to the earpiece even with a headset connected. */
async function selectAndroidRoute(callId: string, isSpeakerOn: boolean): Promise<void> {
	const privateRoute = (await findHeadsetRoute()) ?? "Phone";
	await RNCallKeep.setAudioRoute(callId, isSpeakerOn ? "Speaker" : privateRoute);
}

export function createNativeSystemCallService(): SystemCallService {
	let answeredCallId: string | undefined;
	let outgoingCallId: string | undefined;
	let isSystemMuted = false;
	/** CallKeep reports the app's own mute changes back to it. Acting on a late one would undo a newer change. */
	let expectedEchoes: SystemCallEvent["type"][] = [];
	if (Platform.OS === "android") registerAndroidAccount();

	function handleEvent(event: SystemCallEvent, listener: (event: SystemCallEvent) => void): void {
		if (event.type === expectedEchoes[0]) {
			expectedEchoes.shift();
			return;
		}
		if (event.type === "mute" || event.type === "unmute") isSystemMuted = event.type === "mute";
		if (event.type === "answer") {
			answeredCallId = event.callId;
			// Android keeps ringing, and stays on its own screen, until it is told otherwise.
			RNCallKeep.setCurrentCallActive(event.callId);
			RNCallKeep.backToForeground();
		}
		listener(event);
	}

	return {
		isEnabled: () => RNCallKeep.hasPhoneAccount(),
		async requestAccess() {
			// `setup` rejects when the user dismisses its prompt.
			await RNCallKeep.setup(createSetupOptions()).catch(() => {});
		},
		showIncomingCall: ({ callId, title, hasVideo }) =>
			RNCallKeep.displayIncomingCall(callId, HANDLE, title, "generic", hasVideo, { ios: IOS_CAPABILITIES }),
		showOutgoingCall({ callId, title, hasVideo }) {
			outgoingCallId = callId;
			RNCallKeep.startCall(callId, HANDLE, title, "generic", hasVideo);
		},
		reportAnswered(callId) {
			if (callId !== answeredCallId) RNCallKeep.answerIncomingCall(callId);
		},
		reportConnected(callId) {
			RNCallKeep.setCurrentCallActive(callId);
			if (callId === outgoingCallId) RNCallKeep.reportConnectedOutgoingCallWithUUID(callId);
		},
		reportEnded(callId, reason) {
			if (callId === answeredCallId || callId === outgoingCallId) {
				answeredCallId = undefined;
				isSystemMuted = false;
				expectedEchoes = [];
			}
			RNCallKeep.reportEndCallWithUUID(callId, END_REASON_CODES[reason]);
		},
		setMuted(callId, isMuted) {
			if (isMuted === isSystemMuted) return;
			isSystemMuted = isMuted;
			expectedEchoes.push(isMuted ? "mute" : "unmute");
			RNCallKeep.setMutedCall(callId, isMuted);
		},
		setSpeakerOn(callId, isSpeakerOn) {
			if (Platform.OS === "android") selectAndroidRoute(callId, isSpeakerOn).catch(() => {});
		},
		onEvent: (listener) => subscribeToCallKeep((event) => handleEvent(event, listener)),
		onVoipToken(listener) {
			if (Platform.OS !== "ios") return () => {};
			VoipPushNotification.addEventListener("register", listener);
			// The app delegate has already registered, so this repeats the "register" event with the known token.
			VoipPushNotification.registerVoipToken();
			return () => VoipPushNotification.removeEventListener("register");
		},
	};
}
