import { useIsFocused } from "expo-router";
import { useClient } from "@/contexts/session-context";
import { useIsForeground } from "./useIsForeground";
import { useStoreValue } from "./useStore";

/** False while the screen is under another one, in the background, or covered by app lock. */
export function useIsScreenVisible(): boolean {
	const isFocused = useIsFocused();
	const isForeground = useIsForeground();
	const lockStatus = useStoreValue(useClient().stores.appLock.status);
	return isFocused && isForeground && lockStatus === "unlocked";
}
