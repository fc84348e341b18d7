import type { Call } from "@tern/protocol/calls";
import { useClient } from "@/contexts/session-context";
import type { CurrentCall } from "@/src/stores/call-stores";
import { useRecord, useStoreValue } from "./useStore";

export interface DisplayedCall extends Call {
	phase: CurrentCall["phase"];
}

/** Includes a call that rings on the system's screen, so that the app's is already mounted at the answer. */
export function useCurrentCall(): DisplayedCall | undefined {
	const { calls } = useClient().stores;
	const currentCall = useStoreValue(calls.currentCall);
	const call = useRecord(calls.recentCalls, currentCall?.callId);
	if (!call || !currentCall) return undefined;
	return { ...call, phase: currentCall.phase };
}
