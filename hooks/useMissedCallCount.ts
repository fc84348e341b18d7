import { useInfiniteQuery } from "@tanstack/react-query";
import { useClient } from "@/contexts/session-context";
import { getCallHistoryQuery } from "@/src/api/call-queries";
import { isMissedCall } from "@/src/utils/calls";
import { useStoreValue } from "./useStore";

/** The calls missed since the user last opened the Calls tab. */
export function useMissedCallCount(): number {
	const client = useClient();
	const { data: calls = [] } = useInfiniteQuery(getCallHistoryQuery(client));
	const lastSeenCallAt = useStoreValue(client.stores.calls.lastSeenCallAt);
	return calls.filter((call) => call.startedAt > lastSeenCallAt && isMissedCall(call, client.userId)).length;
}
