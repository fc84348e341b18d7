import type { Call } from "@tern/protocol/calls";
import { useClient } from "@/contexts/session-context";
import type { CurrentCall } from "@/src/stores/call-stores";
import { useRecord, useStoreValue } from "./useStore";

export interface DisplayedCall extends Call {
	phase: Exclude<CurrentCall["phase"], "ringingOnSystem">;
}

/** The call that the app's own screens show. */
export function useCurrentCall(): DisplayedCall | undefined {
	const { calls } = useClient().stores;
	const currentCall = useStoreValue(calls.currentCall);
	const call = useRecord(calls.recentCalls, currentCall?.callId);
	if (!call || !currentCall || currentCall.phase === "ringingOnSystem") return undefined;
	return { ...call, phase: currentCall.phase };
}
