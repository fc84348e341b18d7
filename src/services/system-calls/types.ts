import type { Unsubscribe } from "@/src/utils/subscriptions";

export interface SystemCall {
	callId: string;
	title: string;
	hasVideo: boolean;
}

export type CallEndReason = "ended" | "unanswered" | "answeredElsewhere" | "declinedElsewhere" | "failed";

export interface SystemCallEvent {
	/** `ring` means that a push made the system ring without the app's involvement. The rest are the user's actions. */
	type: "ring" | "answer" | "end" | "mute" | "unmute";
	callId: string;
}

/** The phone's own call screen: CallKit on iOS, ConnectionService on Android. */
export interface SystemCallService {
	/** False on Android until the user enables Tern's calling account. */
	isEnabled(): Promise<boolean>;
	/** Asks for the permissions and opens the settings that `isEnabled` depends on. */
	requestAccess(): Promise<void>;
	showIncomingCall(call: SystemCall): void;
	showOutgoingCall(call: SystemCall): void;
	/** The user answered inside the app. */
	reportAnswered(callId: string): void;
	reportConnected(callId: string): void;
	reportEnded(callId: string, reason: CallEndReason): void;
	setMuted(callId: string, isMuted: boolean): void;
	setSpeakerOn(callId: string, isSpeakerOn: boolean): void;
	/** Also replays, once, the events from before JavaScript loaded. */
	onEvent(listener: (event: SystemCallEvent) => void): Unsubscribe;
	/** Reports the iPhone's PushKit token, now and whenever it changes. */
	onVoipToken(listener: (token: string) => void): Unsubscribe;
}
