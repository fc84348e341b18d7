import { useSyncExternalStore } from "react";

const POLL_INTERVAL_MS = 1_000;

function subscribeToClock(listener: () => void): () => void {
	const timer = setInterval(listener, POLL_INTERVAL_MS);
	return () => clearInterval(timer);
}

/** The current time in ISO 8601, rounded down to the minute. Re-renders when the minute changes. */
export function useCurrentMinute(): string {
	return useSyncExternalStore(subscribeToClock, () => new Date(Math.floor(Date.now() / 60_000) * 60_000).toISOString());
}
