import { useSyncExternalStore } from "react";
import { useServices } from "@/contexts/services-context";

export function useIsForeground(): boolean {
	const { appState } = useServices();
	return useSyncExternalStore(appState.onChange, appState.isForeground);
}
