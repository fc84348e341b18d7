import type { CallEndReason, SystemCall, SystemCallEvent, SystemCallService } from "@/src/services/system-calls/types";
import { createMemoryValue } from "@/src/stores/memory-value";
import type { RecordValue } from "@/src/stores/records";

interface FakeSystemCall extends SystemCall {
	state: "ringing" | "dialing" | "answered" | "connected" | CallEndReason;
	isMuted?: boolean;
}

export interface FakeSystemCallService extends SystemCallService {
	/** What the phone's call screen shows, or last showed. */
	latestCall: RecordValue<FakeSystemCall | null>;
	/** Like the phone, keeps the event until the app listens. */
	emitEvent(event: SystemCallEvent): void;
}

/** Disabled, as on an Android phone without the calling account, until `isEnabled` is replaced. */
export function createFakeSystemCallService(): FakeSystemCallService {
	const latestCall = createMemoryValue<FakeSystemCall | null>(null);
	const pendingEvents: SystemCallEvent[] = [];
	let eventListener: ((event: SystemCallEvent) => void) | undefined;

	function updateCall(callId: string, changes: Partial<FakeSystemCall>): void {
		const call = latestCall.get();
		if (call?.callId === callId) latestCall.set({ ...call, ...changes });
	}

	return {
		latestCall,
		emitEvent: (event) => (eventListener ? eventListener(event) : pendingEvents.push(event)),
		isEnabled: async () => false,
		async requestAccess() {},
		showIncomingCall: (call) => latestCall.set({ ...call, state: "ringing" }),
		showOutgoingCall: (call) => latestCall.set({ ...call, state: "dialing" }),
		reportAnswered: (callId) => updateCall(callId, { state: "answered" }),
		reportConnected: (callId) => updateCall(callId, { state: "connected" }),
		reportEnded: (callId, reason) => updateCall(callId, { state: reason }),
		setMuted: (callId, isMuted) => updateCall(callId, { isMuted }),
		setSpeakerOn() {},
		onEvent(listener) {
			eventListener = listener;
			for (const event of pendingEvents.splice(0)) listener(event);
			return () => {
				eventListener = undefined;
			};
		},
		onVoipToken: () => () => {},
	};
}
