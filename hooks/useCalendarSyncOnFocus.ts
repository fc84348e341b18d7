import { useFocusEffect } from "expo-router";
import { useCallback } from "react";
import { useClient } from "@/contexts/session-context";
import { syncAllCalendars } from "@/src/actions/calendar-links";
import { getModuleLogger } from "@/src/logger/logger";
import { useIsForeground } from "./useIsForeground";

const logger = getModuleLogger("planner");

/** Syncs whenever the screen comes into view, so that a change just made in a calendar app appears at once. */
export function useCalendarSyncOnFocus(): void {
	const client = useClient();
	const isForeground = useIsForeground();
	useFocusEffect(
		useCallback(() => {
			if (isForeground) syncAllCalendars(client).catch((error) => logger.info("calendar sync failed", { error }));
		}, [client, isForeground]),
	);
}
