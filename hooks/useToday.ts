import { useCallback, useSyncExternalStore } from "react";
import { useServices } from "@/contexts/services-context";
import { getTodayMs } from "@/src/utils/dates";
import { combineSubscriptions } from "@/src/utils/subscriptions";

const POLL_INTERVAL_MS = 60_000;

/** The start of the local day. A label such as "Today" must depend on it, or it outlives its day. */
export function useToday(): number {
	const { appState } = useServices();
	const subscribeToDay = useCallback(
		(listener: () => void) => {
			const timer = setInterval(listener, POLL_INTERVAL_MS);
			return combineSubscriptions(appState.onChange(listener), () => clearInterval(timer));
		},
		[appState],
	);
	return useSyncExternalStore(subscribeToDay, getTodayMs);
}
