import RNCallKeep, { type EventsPayload, type InitialEvents } from "react-native-callkeep";
import { RTCAudioSession } from "react-native-webrtc";
import type { Unsubscribe } from "@/src/utils/subscriptions";
import type { SystemCallEvent } from "./types";

/** Reports the events that CallKeep stored before JavaScript loaded, then live ones. */
export function subscribeToCallKeep(listener: (event: SystemCallEvent) => void): Unsubscribe {
	function emitEvent(type: SystemCallEvent["type"], { callUUID }: { callUUID: string }): void {
		listener({ type, callId: callUUID.toLowerCase() });
	}

	function handleDisplay(payload: EventsPayload["didDisplayIncomingCall"]): void {
		if (payload.fromPushKit === "1") emitEvent("ring", payload);
	}

	function replayEvents(events: InitialEvents): void {
		RNCallKeep.clearInitialEvents();
		const declinedIds = events.map((event) => event.name === "RNCallKeepPerformEndCallAction" && event.data.callUUID);
		for (const event of events) {
			if (event.name === "RNCallKeepDidDisplayIncomingCall" && !declinedIds.includes(event.data.callUUID))
				handleDisplay(event.data);
			if (event.name === "RNCallKeepPerformAnswerCallAction") emitEvent("answer", event.data);
			if (event.name === "RNCallKeepPerformEndCallAction") emitEvent("end", event.data);
			if (event.name === "RNCallKeepDidPerformSetMutedCallAction")
				emitEvent(event.data.muted ? "mute" : "unmute", event.data);
			if (event.name === "RNCallKeepDidActivateAudioSession") RTCAudioSession.audioSessionDidActivate();
		}
	}

	const subscriptions = [
		RNCallKeep.addEventListener("didDisplayIncomingCall", handleDisplay),
		RNCallKeep.addEventListener("answerCall", (payload) => emitEvent("answer", payload)),
		RNCallKeep.addEventListener("endCall", (payload) => emitEvent("end", payload)),
		RNCallKeep.addEventListener("didPerformSetMutedCallAction", (payload) =>
			emitEvent(payload.muted ? "mute" : "unmute", payload),
		),
		// A call has no held state. Muting keeps the phone call that interrupted it private.
		RNCallKeep.addEventListener("didToggleHoldCallAction", (payload) => payload.hold && emitEvent("mute", payload)),
		// Android covers the app with its own screen when an outgoing call starts.
		RNCallKeep.addEventListener("didReceiveStartCallAction", () => RNCallKeep.backToForeground()),
	];
	void RNCallKeep.getInitialEvents().then(replayEvents);

	return () => {
		for (const subscription of subscriptions) subscription.remove();
	};
}
